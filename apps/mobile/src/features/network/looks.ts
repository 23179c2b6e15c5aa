import type { NetworkMode } from '@goodcheck/client/link/link';
import type { Accent, IconName } from '../../design-system';

export const modeLooks: Record<NetworkMode, { label: string; icon: IconName; colour: Accent }> = {
  cloud: { label: 'Cloud', icon: 'cloud-done', colour: 'good' },
  local: { label: 'Local', icon: 'wifi', colour: 'info' },
  offline: { label: 'Offline', icon: 'cloud-offline', colour: 'warning' },
};
