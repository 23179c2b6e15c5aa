import { createSignal } from '@goodcheck/client/core/signal';
import type { NotificationPress, Notifier } from '@goodcheck/client/push/notifier';
import { notificationPermission } from '../notifications/permission';
import { PRESS_CHANNEL } from './press-channel';

/** Through the service worker once there is one, since a phone's browser allows no other way. */
export function createNotifier(): Notifier {
  const presses = createSignal<NotificationPress>();
  const shownByPage = new Map<string, Notification>();
  let work = Promise.resolve();

  function inTurn(step: (worker?: ServiceWorkerRegistration) => Promise<void>) {
    const run = async () => {
      if ((await notificationPermission?.read()) === 'on')
        await step(await navigator.serviceWorker.getRegistration());
    };
    work = work.then(run, run);
  }

  new BroadcastChannel(PRESS_CHANNEL).onmessage = ({ data: id }: MessageEvent<string>) =>
    presses.emit({ id, action: 'open' });

  return {
    show: ({ id, kind, title, body }) =>
      inTurn(async (worker) => {
        const requireInteraction = kind !== 'message';
        const options = {
          tag: id,
          body,
          icon: '/icons/round-192.png',
          silent: true,
          requireInteraction,
        };
        if (worker?.active) return worker.showNotification(title, options);
        const notification = new Notification(title, options);
        shownByPage.set(id, notification);
        notification.onclick = () => {
          window.focus();
          presses.emit({ id, action: 'open' });
        };
      }),
    withdraw: (id) =>
      inTurn(async (worker) => {
        shownByPage.get(id)?.close();
        shownByPage.delete(id);
        for (const shown of (await worker?.getNotifications({ tag: id })) ?? []) shown.close();
      }),
    onPress: presses.listen,
  };
}
