import { Refusal } from '@goodcheck/contracts/refusals';

// Browsers, Android and iOS each name the same few outcomes in their own way.
const closed = /NotAllowedError|AbortError|cancell?ed/i;
const causes: [sign: RegExp, message: string][] = [
  [/Invalid_?State/i, 'This device already has a passkey for your account.'],
  [/NoCredentials/, 'This device has no Goodcheck passkey. Use an email code.'],
  [/Biometrics must be enabled/, 'Passkeys need Face ID or Touch ID on this device.'],
];

/** Gives null for a dialog that the user closed, and otherwise refuses in the user's words. */
export function explainFailure({ name, message, code }: Error & { code?: string | number }): null {
  const report = [name, code, message].join(' ');
  if (closed.test(report)) return null;
  const [, cause] = causes.find(([sign]) => sign.test(report)) ?? [];
  throw new Refusal('passkey_refused', cause ?? 'Passkeys don’t work on this device right now.');
}
