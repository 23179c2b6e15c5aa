import type { TaskLock } from '@goodcheck/client/kiosk/port';
import type { Handset } from '../handset/port';

const levels = { none: 'off', pinned: 'pinned', locked: 'full' } as const;

export const createTaskLock = (handset: Handset): TaskLock => ({
  engage() {
    // Android refuses while the app is not in front, and is asked again when it is.
    if (handset.lockTaskMode() === 'none') handset.setLockTask(true).catch(() => undefined);
  },
  release: () => void handset.setLockTask(false),
  level: () => levels[handset.lockTaskMode()],
});
