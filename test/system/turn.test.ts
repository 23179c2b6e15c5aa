import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { chromium, expect as impatient } from '@playwright/test';
import { AUDIBLE, hum, levelNow, wireSound } from '../browser/sound';
import config from '../playwright.config';
import { run } from '../support/command';
import { addCrew } from '../support/crew';
import { fromRoot } from '../support/paths';
import { freePort } from '../support/ports';
import { startServer } from '../support/server';

const expect = impatient.configure({ timeout: 60_000 });
await run('npm', ['run', '--silent', 'build', '-w', '@goodcheck/mobile'], { stdio: 'ignore' });
const browser = await chromium.launch(config.use.launchOptions);
after(() => browser.close());

/** coturn on loopback, set up as the operator's manual says. */
async function startCoturn(t, flags) {
  const manual = await readFile(fromRoot('docs/operations.md'), 'utf8');
  const [, documented] = /```ini\n([^`]*use-auth-secret[^`]*)```/.exec(manual);
  const folder = await mkdtemp(join(tmpdir(), 'goodcheck-turn-'));
  await writeFile(join(folder, 'turnserver.conf'), documented);
  const port = await freePort();
  const here = `-c turnserver.conf -L 127.0.0.1 -E 127.0.0.1 -p ${port} --no-tls --no-dtls -l stdout --pidfile pid --db users`;
  const coturn = spawn('turnserver', [...here.split(' '), ...flags], {
    cwd: folder,
    stdio: 'ignore',
  });
  await once(coturn, 'spawn');
  t.after(async () => {
    coturn.kill('SIGKILL');
    await rm(folder, { recursive: true });
  });
  return {
    TURN_URL: `turn:127.0.0.1:${port}`,
    TURN_SECRET: /static-auth-secret=(.+)/.exec(documented)[1],
  };
}

/** Two pages that may use no route but the relay. */
async function callThrough(t, env) {
  const server = await startServer({ env, services: { webRoot: fromRoot('apps/mobile/dist') } });
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const pages = [];
  for (const { token, user } of [owner, ...members]) {
    const page = await browser.newPage({ permissions: ['microphone'], serviceWorkers: 'block' });
    t.after(() => page.close());
    await page.addInitScript(`
      // tsx wraps the functions that wireSound sends to the page in a helper of this name.
      window.__name = (fn) => fn;
      localStorage.session = JSON.stringify(${JSON.stringify({ token, user })});
      localStorage['private/hub'] = '{"hubId":"${hub.id}"}';
      const relayOnly = (configuration) => ({ ...configuration, iceTransportPolicy: 'relay' });
      window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) { super(relayOnly(configuration)); }
        setConfiguration(configuration) { super.setConfiguration(relayOnly(configuration)); }
      };`);
    await wireSound(page);
    await page.goto(`${server.url}/people`);
    pages.push(page);
  }
  t.after(server.close);
  const [a, b] = pages;
  await expect(a.getByText('On the radio · 2')).toBeVisible();
  await a.getByRole('button', { name: 'Whisper Key Grip' }).click();
  await b.getByRole('button', { name: 'Accept' }).click();
  return pages;
}

test('a call connects relay-only through coturn, with sound both ways', async (t) => {
  const onLoopback = ['--allow-loopback-peers', '--allowed-peer-ip=127.0.0.1'];
  const [a, b] = await callThrough(t, await startCoturn(t, onLoopback));
  await Promise.all([hum(a, 700), hum(b, 950)]);
  await expect.poll(() => levelNow(b, 700)).toBeGreaterThan(AUDIBLE);
  await expect.poll(() => levelNow(a, 950)).toBeGreaterThan(AUDIBLE);
});

test('as documented, coturn does not relay to its own machine, and the caller is told why', async (t) => {
  const [a] = await callThrough(t, await startCoturn(t, []));
  await expect(a.getByText('There is no route between your two networks')).toBeVisible();
});
