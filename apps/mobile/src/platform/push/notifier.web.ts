import { createSignal } from '@goodcheck/client/core/signal';
import type { NotificationPress, Notifier } from '@goodcheck/client/push/notifier';
import { notificationPermission } from '../notifications/permission';
import { PRESS_CHANNEL } from './press-channel';

/** Through the service worker, since a phone's browser lets no page show one by itself. */
export function createNotifier(): Notifier {
  const presses = createSignal<NotificationPress>();
  let work = Promise.resolve();

  function inTurn(use: (worker: ServiceWorkerRegistration) => Promise<void>) {
    const step = async () => {
      if ((await notificationPermission?.read()) === 'on')
        await use(await navigator.serviceWorker.ready);
    };
    work = work.then(step, step);
  }

  new BroadcastChannel(PRESS_CHANNEL).onmessage = ({ data: id }: MessageEvent<string>) =>
    presses.emit({ id, action: 'open' });

  return {
    show: ({ id: tag, kind, title, body }) =>
      inTurn((worker) =>
        worker.showNotification(title, {
          tag,
          body,
          icon: '/icons/round-192.png',
          silent: true,
          requireInteraction: kind !== 'message',
        }),
      ),
    withdraw: (tag) =>
      inTurn(async (worker) => {
        for (const shown of await worker.getNotifications({ tag })) shown.close();
      }),
    onPress: presses.listen,
  };
}
