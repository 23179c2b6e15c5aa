import type { Session } from '@goodcheck/contracts/accounts';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { storedFor } from '../support/crew';
import { fromRoot } from '../support/paths';
import { startServer, type ServerOptions, type TestServer } from '../support/server';

export { expect };

export const sizes = {
  compact: { width: 320, height: 480 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};

export interface OpenOptions extends BrowserContextOptions {
  /** Starts signed in as this person. */
  as?: Session;
  /** Starts on this hub's Radio. */
  hubId?: string;
  path?: string;
  /** Opens the app here in place of the server's own address: through a proxy, say. */
  origin?: string;
  /** What the device has stored already, by key. */
  stored?: Record<string, unknown>;
  /** Runs before the page loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Which entry point's web build is served. */
  entry: 'product' | 'dev';
  serverOptions: ServerOptions;
  server: TestServer;
  /** Opens the app on a new device. An uncaught error on any of them fails the test. */
  open: (options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  entry: ['product', { option: true }],
  serverOptions: [{}, { option: true }],

  server: async ({ entry, serverOptions }, use) => {
    const webRoot = fromRoot(entry === 'dev' ? 'dev' : 'apps/mobile', 'dist');
    const server = await startServer({
      ...serverOptions,
      services: { webRoot, ...serverOptions.services },
    });
    await use(server);
    await server.close();
  },

  open: async ({ browser, server, entry }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];

    await use(
      async ({ as, hubId, path = '/', origin = server.url, stored, prepare, ...device } = {}) => {
        const context = await browser.newContext({
          viewport: sizes.phone,
          permissions: ['microphone', 'camera'],
          serviceWorkers: 'block',
          ...device,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
        const items = { ...storedFor(as, hubId), ...stored };
        await page.addInitScript(
          ({ items, perTab }) => {
            if (!location.protocol.startsWith('http') || sessionStorage.getItem('prepared')) return;
            sessionStorage.setItem('prepared', 'yes');
            for (const [key, value] of Object.entries(items)) {
              (perTab ? sessionStorage : localStorage).setItem(key, JSON.stringify(value));
            }
          },
          { items, perTab: entry === 'dev' },
        );
        await prepare?.(page);
        await page.goto(origin + path);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
