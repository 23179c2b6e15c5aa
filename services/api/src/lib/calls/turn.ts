import { createHmac } from 'node:crypto';
import type { IceServer } from '@goodcheck/contracts/calls';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import type { Context } from '../../context';

/** Enough to open a relay. A call that needs another later is given new credentials. */
const VALID_MS = 10 * MINUTE;

/** Credentials in the form that coturn's `use-auth-secret` checks. */
export function iceServersFor({ settings, clock }: Context, callId: string): IceServer[] {
  const { TURN_URL: urls, TURN_SECRET: secret } = settings;
  if (!urls || !secret) return [];
  const username = `${Math.floor((clock.now() + VALID_MS) / SECOND)}:${callId}`;
  return [
    { urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') },
  ];
}
