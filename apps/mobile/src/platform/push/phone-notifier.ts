import { createSignal } from '@goodcheck/client/core/signal';
import type {
  NotificationPress,
  Notifier,
  SystemNotification,
} from '@goodcheck/client/push/notifier';
import { RING_MS } from '@goodcheck/contracts/calls';
import type * as NotifyKit from 'react-native-notify-kit';

export type NotifierLibrary = Pick<
  typeof NotifyKit,
  'default' | 'AndroidCategory' | 'AndroidImportance' | 'AndroidVisibility' | 'EventType'
>;

const channelNames = { call: 'Calls', alert: 'Weather alerts', message: 'Messages, missed calls' };
const openApp = { id: 'open', launchActivity: 'default' };

/** On Android the library reads titles and bodies as HTML. */
export const escapeHtml = (text: string): string =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function createPhoneNotifier(library: NotifierLibrary, android: boolean): Notifier {
  const { default: notifications, AndroidVisibility: Visibility, EventType } = library;
  const presses = createSignal<NotificationPress>();
  const asText = android ? escapeHtml : String;
  let work = Promise.resolve();

  const ringing: NotifyKit.NotificationAndroid = {
    category: library.AndroidCategory.CALL,
    fullScreenAction: openApp,
    lightUpScreen: true,
    ongoing: true,
    timeoutAfter: RING_MS,
    actions: [
      { title: 'Decline', pressAction: { id: 'decline' } },
      { title: 'Accept', pressAction: { ...openApp, id: 'accept' } },
    ],
  };

  async function display({ id, kind, title, body }: SystemNotification) {
    const channelId = await notifications.createChannel({
      id: kind,
      name: channelNames[kind],
      importance: library.AndroidImportance.HIGH,
    });
    await notifications.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      android: {
        channelId,
        smallIcon: 'notification_icon',
        pressAction: openApp,
        visibility: kind === 'message' ? Visibility.PRIVATE : Visibility.PUBLIC,
        lightUpScreen: kind === 'alert',
        ...(kind === 'call' && ringing),
      },
    });
  }

  /** A withdrawal must not overtake the notification that it is for. */
  function inTurn(step: () => Promise<void>) {
    work = work.then(step, step);
  }

  function report({ type, detail: { notification, pressAction } }: NotifyKit.Event) {
    if (!notification?.id) return;
    const { id } = notification;
    if (type === EventType.PRESS) presses.emit({ id, action: 'open' });
    if (type === EventType.ACTION_PRESS)
      presses.emit({ id, action: pressAction?.id === 'accept' ? 'accept' : 'decline' });
  }
  notifications.onForegroundEvent(report);
  notifications.onBackgroundEvent((event) => Promise.resolve(event).then(report));

  return {
    show: (notification) => inTurn(() => display(notification)),
    withdraw: (id) => inTurn(() => notifications.cancelNotification(id)),
    onPress: presses.listen,
  };
}
