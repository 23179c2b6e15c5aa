import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expoEnv, preparePublic } from '@goodcheck/mobile/scripts/prepare-public';
import { fromRoot } from '@goodcheck/test/support/paths';
import { SetupError } from '@goodcheck/test/support/setup-error';
import { until } from '@goodcheck/test/support/until';

const START_LIMIT_MS = 300_000;

async function bundleFirstPage(url: string): Promise<void> {
  const page = await until(() => fetch(url).catch(() => undefined), START_LIMIT_MS);
  const script = /<script src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1] ?? '';
  // Asked for in parts, Metro answers at once, so a slow machine meets no time limit.
  const bundle = await fetch(new URL(script, url), { headers: { accept: 'multipart/mixed' } });
  await bundle.arrayBuffer();
}

/** Starts Metro on the dev entry, for as long as this process lives, and waits for the first bundle. */
export async function startBundler(port: number, serverUrl: string): Promise<void> {
  const cwd = fromRoot('dev');
  await preparePublic(cwd);
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const metro = spawn(
    process.execPath,
    [expo, 'start', '--web', '--localhost', '--port', String(port)],
    {
      cwd,
      env: { ...process.env, ...expoEnv, EXPO_PUBLIC_SERVER_URL: serverUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.once('exit', () => metro.kill());

  const failure = once(metro, 'exit').then(() => {
    throw new SetupError('The bundler stopped. Its reason is above.');
  });
  await Promise.race([bundleFirstPage(`http://localhost:${port}`), failure]);
}
