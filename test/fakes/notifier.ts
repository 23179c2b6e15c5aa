import { createSignal } from '@goodcheck/client/core/signal';
import type { NotificationPress, SystemNotification } from '@goodcheck/client/push/notifier';

/** A notification tray. */
export function createFakeNotifier() {
  const tray = new Map<string, SystemNotification>();
  const presses = createSignal<NotificationPress>();
  return {
    show: (notification: SystemNotification) => void tray.set(notification.id, notification),
    withdraw: (id: string) => void tray.delete(id),
    onPress: presses.listen,
    press: presses.emit,
    shown: () => [...tray.values()],
  };
}
