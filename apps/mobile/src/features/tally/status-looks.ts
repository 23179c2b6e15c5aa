import type { TallyStatus } from '@goodcheck/contracts/tally';
import type { Colour, IconName } from '../../design-system';

export const statusLooks: Record<
  TallyStatus,
  { word: string; short: string; icon: IconName; fill: Colour; ink: Colour }
> = {
  recording: { word: 'Recording', short: 'REC', icon: 'ellipse', fill: 'danger', ink: 'onAccent' },
  unknown: { word: 'Unknown', short: '?', icon: 'help', fill: 'raised', ink: 'warning' },
  standby: { word: 'Standby', short: 'STBY', icon: 'videocam', fill: 'raised', ink: 'quiet' },
};
