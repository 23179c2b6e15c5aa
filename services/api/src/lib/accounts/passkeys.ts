import type { Session } from '@goodcheck/contracts/accounts';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import type {
  addPasskey,
  CreationOptions,
  NewCredential,
  Passkey,
  RequestOptions,
  verifyPasskey,
} from '@goodcheck/contracts/passkeys';
import { Refusal } from '@goodcheck/contracts/refusals';
import { MINUTE } from '@goodcheck/rules/clock';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { dateIn, type Context } from '../../context';
import { spendAttempt } from './attempts';
import { CHALLENGE_MS, expectations, keepChallenge, relyingParty } from './passkey-challenges';
import { startSession } from './sessions';
import { lockUser, readUser } from './users';

const MAX_PASSKEYS = 20;
/** Each is a row, and anyone may ask for one. */
const challengesPerNetwork = { name: 'passkey challenge', max: 1000, windowMs: 10 * MINUTE };

export async function offerCreation(ctx: Context, userId: string): Promise<CreationOptions> {
  const { email, displayName } = await readUser(ctx.db, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Goodcheck',
    rpID: relyingParty(ctx),
    userID: new TextEncoder().encode(userId),
    userName: email ?? displayName,
    userDisplayName: displayName,
    timeout: CHALLENGE_MS,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials: await ctx.db.rows<{ id: string }>(
      'select credential_id as id from passkeys where user_id = $1',
      [userId],
    ),
  });
  await keepChallenge(ctx, userId, options.challenge);
  return options;
}

async function readNewKey(ctx: Context, userId: string, credential: NewCredential) {
  // No attestation is asked for. To check a maker's, the library fetches addresses that it names.
  const attestation = isoBase64URL.toBuffer(credential.response.attestationObject);
  if (!['none', 'packed'].includes(decodeAttestationObject(attestation).get('fmt'))) return;
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(ctx, userId),
    response: { ...credential, clientExtensionResults: {} },
  });
  return registrationInfo?.credential;
}

export async function registerPasskey(
  ctx: Context,
  userId: string,
  { credential, deviceName }: Parsed<typeof addPasskey>['body'],
): Promise<void> {
  const refusal = new Refusal('passkey_refused', 'That passkey could not be added. Try again.');
  const key = await readNewKey(ctx, userId, credential).catch(() => undefined);
  if (key?.id !== credential.id) throw refusal;
  await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (
      (await tx.rows('select from passkeys where user_id = $1', [userId])).length >= MAX_PASSKEYS
    ) {
      throw new Refusal('invalid', `An account can have ${MAX_PASSKEYS} passkeys. Remove one.`);
    }
    const [added] = await tx.rows(
      `insert into passkeys (user_id, credential_id, public_key, counter, device_name, created_at)
       values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning 1`,
      [userId, key.id, key.publicKey, key.counter, deviceName, dateIn(ctx)],
    );
    if (!added) throw refusal;
  });
}

export async function offerSignIn(ctx: Context, ip: string): Promise<RequestOptions> {
  await spendAttempt(ctx, challengesPerNetwork, ip);
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(ctx),
    timeout: CHALLENGE_MS,
    userVerification: 'required',
  });
  await keepChallenge(ctx, null, options.challenge);
  return options;
}

export async function redeemPasskey(
  ctx: Context,
  { credential, deviceName }: Parsed<typeof verifyPasskey>['body'],
): Promise<Session> {
  const [key] = await ctx.db.rows<{
    userId: string;
    publicKey: Buffer<ArrayBuffer>;
    counter: number;
  }>(
    `select user_id as "userId", public_key as "publicKey", counter::float8
     from passkeys where credential_id = $1`,
    [credential.id],
  );
  if (!key) throw new Refusal('passkey_refused');
  const result = await verifyAuthenticationResponse({
    ...expectations(ctx, null),
    credential: { ...key, id: credential.id },
    response: { ...credential, clientExtensionResults: {} },
  }).catch(() => undefined);
  if (!result?.verified) throw new Refusal('passkey_refused');

  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, key.userId);
    const [used] = await tx.rows(
      `update passkeys set counter = greatest(counter, $2), last_used_at = $3
       where credential_id = $1 returning 1`,
      [credential.id, result.authenticationInfo.newCounter, dateIn(ctx)],
    );
    if (!used) throw new Refusal('passkey_refused');
    return startSession(ctx, tx, key.userId, deviceName);
  });
}

export const readPasskeys = ({ db }: Context, userId: string): Promise<Passkey[]> =>
  db.rows(
    `select id, device_name as "deviceName", created_at as "createdAt", last_used_at as "lastUsedAt"
     from passkeys where user_id = $1 order by created_at desc`,
    [userId],
  );

export async function forgetPasskey({ db }: Context, userId: string, id: string): Promise<void> {
  await db.rows('delete from passkeys where id = $1 and user_id = $2', [id, userId]);
}
