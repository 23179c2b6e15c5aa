import { every, HOUR, systemClock } from '@goodcheck/rules/clock';
import { Workbox } from 'workbox-window';
import { createStore } from 'zustand/vanilla';
import type { Releases } from './port';

/** Starts the service worker, which keeps a whole release on the device. It needs a built app. */
export function watchReleases(): Releases | undefined {
  // Absent from private windows, and without HTTPS.
  if (!('serviceWorker' in navigator)) return undefined;
  const worker = new Workbox('/service-worker.js');
  const state = createStore(() => ({ waiting: false }));
  const registered = worker.register().catch(() => undefined);

  async function restart() {
    if (!(await registered)?.waiting) {
      location.reload();
      return;
    }
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  }

  worker.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    // The app is only just opening, so there is nothing to interrupt.
    if (wasWaitingBeforeRegister) void restart();
    else state.setState({ waiting: true });
  });
  // A browser looks for a release when a page opens, and a dispatcher's page stays open for days.
  every(systemClock, HOUR, () => void worker.update().catch(() => undefined));

  return { state, restart: () => void restart() };
}
