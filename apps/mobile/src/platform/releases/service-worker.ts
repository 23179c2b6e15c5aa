// Each release has a cache of its own, filled once. Nothing else is cached, so no API answer can be.

import { PRESS_CHANNEL } from '../push/press-channel';

/** From the build. */
declare const RELEASE: { name: string; files: string[] };

interface WorkerEvent {
  request: Request;
  notification: Notification;
  waitUntil: (work: Promise<unknown>) => void;
  respondWith: (response: Promise<Response>) => void;
}
/** The project's types are a page's, which cannot be loaded together with a worker's. */
const worker = self as unknown as {
  addEventListener: (type: string, listener: (event: WorkerEvent) => void) => void;
  skipWaiting: () => Promise<void>;
  clients: {
    claim: () => Promise<void>;
    matchAll: () => Promise<{ focus: () => Promise<unknown> }[]>;
    openWindow: (url: string) => Promise<unknown>;
  };
};

const serverPaths = /^\/(v1|health|\.well-known)\//;

async function install() {
  const cache = await caches.open(RELEASE.name);
  // One at a time, since the radio is on and shares the link and the browser's network thread.
  for (const file of RELEASE.files) await cache.add(file);
  await worker.skipWaiting();
}

async function activate() {
  // The last release stays, for pages that are still open on it and have yet to load some part.
  const older = (await caches.keys()).filter((name) => name !== RELEASE.name).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
  await worker.clients.claim();
}

async function answer(request: Request) {
  const file = request.mode === 'navigate' ? '/index.html' : request.url;
  const saved =
    (await caches.match(file, { ignoreVary: true, cacheName: RELEASE.name })) ??
    (await caches.match(file, { ignoreVary: true }));
  return saved ?? fetch(request);
}

async function openFrom(notification: Notification) {
  notification.close();
  new BroadcastChannel(PRESS_CHANNEL).postMessage(notification.tag);
  const [page] = await worker.clients.matchAll();
  await (page ? page.focus() : worker.clients.openWindow('/'));
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(activate()));
worker.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === location.origin && !serverPaths.test(pathname))
    event.respondWith(answer(event.request));
});
worker.addEventListener('notificationclick', (event) =>
  event.waitUntil(openFrom(event.notification)),
);
