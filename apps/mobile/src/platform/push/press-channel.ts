/** Where the service worker tells the open pages which notification was pressed. */
export const PRESS_CHANNEL = 'notification-presses';
