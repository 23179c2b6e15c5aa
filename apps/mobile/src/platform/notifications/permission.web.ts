import type { NotificationPermission } from './port';

const access = { granted: 'on', default: 'off', denied: 'blocked' } as const;

/** Safari on an iPhone has notifications only for pages on the home screen. */
export const notificationPermission: NotificationPermission | undefined =
  'Notification' in window
    ? {
        read: () => Promise.resolve(access[Notification.permission]),
        request: () => Notification.requestPermission(),
      }
    : undefined;
