import { existsSync } from 'node:fs';
import which from 'which';
import { SetupError } from './setup-error';

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (path && existsSync(path)) return path;
  throw new SetupError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its file.');
}
