import { every, HOUR, systemClock } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import type { Releases } from './port';

/** Starts the service worker, which keeps a whole release on the device. It needs a built app. */
export function watchReleases(): Releases | undefined {
  // Absent without HTTPS, and from some private windows.
  if (!('serviceWorker' in navigator)) return undefined;
  const { serviceWorker } = navigator;
  const state = createStore(() => ({ waiting: false }));

  let installed = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    state.setState({ waiting: installed });
    installed = true;
  });

  // With no network this fails, and the release on the device carries on.
  const fetchRelease = () =>
    void serviceWorker
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  addEventListener('load', fetchRelease);
  every(systemClock, HOUR, fetchRelease);

  return { state, restart: () => location.reload() };
}
