import type { TallyStatus } from '@goodcheck/contracts/tally';
import type { Colour, IconName } from '../../design-system';

export const statusLooks: Record<
  TallyStatus,
  { word: string; icon: IconName; fill: Colour; ink: Colour }
> = {
  recording: { word: 'Recording', icon: 'ellipse', fill: 'danger', ink: 'onAccent' },
  unknown: { word: 'Unknown', icon: 'help-circle', fill: 'raised', ink: 'warning' },
  standby: { word: 'Standby', icon: 'videocam', fill: 'raised', ink: 'quiet' },
};
