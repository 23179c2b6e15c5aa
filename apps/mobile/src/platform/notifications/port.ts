/**
 * `noFullScreen`: allowed, but a call may not take over the lock screen.
 * `blocked`: refused in a browser, whose settings a page cannot open.
 */
export type NotificationAccess = 'on' | 'noFullScreen' | 'off' | 'blocked';

export interface NotificationPermission {
  read: () => Promise<NotificationAccess>;
  /** Asks the user, or opens the system's settings where asking would not help. */
  request: () => Promise<unknown>;
}
