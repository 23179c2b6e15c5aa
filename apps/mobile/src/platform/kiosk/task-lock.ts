import type { TaskLock } from '@goodcheck/client/kiosk/port';
import type { Handset } from '../handset/port';

const levels = { none: 'off', pinned: 'pinned', locked: 'full' } as const;

export const createTaskLock = (handset: Handset): TaskLock => ({
  engage() {
    if (handset.lockTaskMode() === 'none') void handset.setLockTask(true);
  },
  release: () => void handset.setLockTask(false),
  level: () => levels[handset.lockTaskMode()],
});
