import type { Page } from '@playwright/test';

/** As if on a network of its own: the page finds no peers, so without the server it is Offline. */
export const keepApart = (page: Page): Promise<unknown> =>
  page.addInitScript(() =>
    Reflect.deleteProperty(RTCPeerConnection.prototype, 'createDataChannel'),
  );
