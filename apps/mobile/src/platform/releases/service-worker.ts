import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The build lists them. Nothing else is ever cached, so no answer of the API can be. */
declare const RELEASE_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// The page that installed it may lose its network before it has loaded all of its parts.
clientsClaim();
precacheAndRoute(RELEASE_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(v1|health|\.well-known)\//],
  }),
);

addEventListener('message', ({ data }: MessageEvent<{ type: string }>) => {
  if (data.type === 'SKIP_WAITING') void skipWaiting();
});
