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

// This list replaces Playwright's own. The first two are address-bar popups, which cost a second of
// CPU for each window; the rest would call out, search the network or disturb automation.
const unwanted = `WebUIOmniboxPopup WebUIOmniboxAimPopup
  MediaRouter OptimizationHints LensOverlay NetworkTimeServiceQuerying AimEnabled PreconnectToSearch
  HttpsUpgrades HttpsFirstBalancedModeAutoEnable PaintHolding DestroyProfileOnBrowserClose
  AvoidUnnecessaryBeforeUnloadCheckSync`.split(/\s+/);

export const chromiumFlags = [
  '--autoplay-policy=no-user-gesture-required',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${unwanted.join()}`,
];
