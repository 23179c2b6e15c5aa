import { createHash, randomBytes } from 'node:crypto';
import type { Session, SignedInDevice } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { dateIn, type Caller, type Context } from '../../context';
import { announceEndedSessions, announceHubChange } from '../bus/announce';
import type { Sql } from '../db/database';
import { lockHubsAsChanged } from '../hubs/change-hub';
import { hubIdsOf } from '../hubs/read-hubs';
import { lockUser, readUser } from './users';

export const MAX_SESSIONS = 100;

const hashToken = (token: string) => createHash('sha256').update(token).digest();

/**
 * Ends the sessions of user `$1` that the condition `which` picks by `$2`. Each of the user's hubs
 * gets a new roster, which ends their passes. Gives the way to tell open sockets.
 */
async function dropSessions(
  ctx: Context,
  tx: Sql,
  which: string,
  [userId, value]: [string, unknown],
): Promise<() => void> {
  await lockUser(tx, userId);
  const ended = await tx.rows<{ id: string }>(
    `select id from sessions where user_id = $1 and ${which}`,
    [userId, value],
  );
  if (ended.length === 0) return () => undefined;
  const sessionIds = ended.map(({ id }) => id);
  const hubIds = await hubIdsOf(tx, userId);
  // Hubs are locked before the calls that go with a session, as in deleting a hub.
  await lockHubsAsChanged(tx, hubIds);
  await tx.rows('delete from sessions where id = any($1)', [sessionIds]);
  return () => {
    announceEndedSessions(ctx, userId, sessionIds);
    // Members have nothing to read again.
    for (const hubId of hubIds) announceHubChange(ctx, hubId, []);
  };
}

/** A kiosk has one session. Past the limit, the user's oldest session makes room for the new one. */
export async function startSession(
  ctx: Context,
  tx: Sql,
  userId: string,
  deviceName = 'Unnamed device',
): Promise<Session> {
  const user = await readUser(tx, userId);
  const announce = await dropSessions(
    ctx,
    tx,
    'id in (select id from sessions where user_id = $1 order by number desc offset $2)',
    [userId, user.shared ? 0 : MAX_SESSIONS - 1],
  );
  // A room that reads its roster before the commit finds the new version on its next round.
  announce();
  const token = randomBytes(32).toString('base64url');
  await tx.rows(
    'insert into sessions (user_id, token_hash, device_name, created_at) values ($1, $2, $3, $4)',
    [userId, hashToken(token), deviceName, dateIn(ctx)],
  );
  return { token, user };
}

export async function identify({ db }: Context, token: string): Promise<Caller> {
  const [caller] = await db.rows<Caller>(
    `select s.id as "sessionId", s.number as "sessionNumber", u.id as "userId", u.shared
     from sessions s join users u on u.id = s.user_id
     where s.token_hash = $1 and u.deleted_at is null`,
    [hashToken(token)],
  );
  if (!caller) throw new Refusal('signed_out');
  return caller;
}

export const readSessions = ({ db }: Context, caller: Caller): Promise<SignedInDevice[]> =>
  db.rows(
    `select id, device_name as "deviceName", created_at as "createdAt", id = $2 as current
     from sessions where user_id = $1 order by current desc, created_at desc`,
    [caller.userId, caller.sessionId],
  );

export async function endSession(ctx: Context, userId: string, sessionId: string): Promise<void> {
  const announce = await ctx.db.transaction((tx) =>
    dropSessions(ctx, tx, 'id = $2', [userId, sessionId]),
  );
  announce();
}
