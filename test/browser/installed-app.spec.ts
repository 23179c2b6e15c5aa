import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServiceWorker } from '@goodcheck/mobile/scripts/build-service-worker';
import { addCrew } from '../support/crew';
import { fromRoot } from '../support/paths';
import { expect, test } from './fixtures';

const installed = (page) =>
  expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
    .toBe('activated');

test('the app can be installed, opens with no server, and caches no answer of the API', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({ as: owner, hubId: hub.id, serviceWorkers: 'allow' });
  await installed(page);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Each test's browser profile is a private one, where nothing installs.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(hub.name);

  await server.stop();
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await expect(page.getByRole('button', { name: hub.name })).toBeVisible();
  await expect(page.getByLabel('Network: Offline')).toBeVisible();

  const answered = page.waitForResponse(`**/v1/hubs/${hub.id}`);
  await server.start();
  await expect(page.getByLabel('Network: Cloud')).toBeVisible();
  expect((await answered).fromServiceWorker()).toBe(false);
  expect((await page.goto(`${server.url}/v1/openapi.json`)).fromServiceWorker()).toBe(false);
});

const onOwnCopy = test.extend({
  serverOptions: async ({ serverOptions }, use) => {
    const webRoot = await mkdtemp(join(tmpdir(), 'goodcheck-release-'));
    await cp(fromRoot('apps/mobile/dist'), webRoot, {
      recursive: true,
      filter: (file) => !file.endsWith('.br'),
    });
    await use({ ...serverOptions, services: { webRoot } });
    await rm(webRoot, { recursive: true });
  },
});

onOwnCopy('a new release waits for Restart, or for the next opening', async ({ server, open }) => {
  const { owner } = await addCrew(server);
  const page = await open({ as: owner, path: '/settings', serviceWorkers: 'allow' });
  const settings = page.getByRole('heading', { name: 'Settings' });
  const restart = page.getByRole('button', { name: 'A new version is ready' });
  await installed(page);

  async function release(title) {
    await expect(settings).toBeVisible();
    const file = join(server.ctx.webRoot, 'index.html');
    await writeFile(
      file,
      (await readFile(file, 'utf8')).replace(/<title>[^<]*/, `<title>${title}`),
    );
    await buildServiceWorker(server.ctx.webRoot);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(restart).toBeVisible();
    await expect(page).not.toHaveTitle(title);
  }

  await release('Second');
  await restart.click();
  await expect(page).toHaveTitle('Second');
  await release('Third');
  await page.reload();
  await expect(page).toHaveTitle('Third');
  await expect(settings).toBeVisible();
});
