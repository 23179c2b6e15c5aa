/** `full` needs a managed device. `pinned` is screen pinning, which a gesture can end. */
export type LockLevel = 'full' | 'pinned' | 'off';

/** The system's way to keep a device in this app. */
export interface TaskLock {
  /** Does nothing if the app is already locked, or is not in front. */
  engage: () => void;
  release: () => void;
  level: () => LockLevel;
}
