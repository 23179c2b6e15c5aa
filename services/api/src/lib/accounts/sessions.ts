import { createHash, randomBytes } from 'node:crypto';
import type { Session, SignedInDevice } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { dateIn, type Caller, type Context } from '../../context';
import { announceEndedSessions } from '../bus/announce';
import type { Sql } from '../db/database';
import { readUser } from './users';

export const MAX_SESSIONS = 100;

const hashToken = (token: string) => createHash('sha256').update(token).digest();

/** Past the limit, the user's oldest session makes room for the new one. */
export async function startSession(
  ctx: Context,
  tx: Sql,
  userId: string,
  deviceName = 'Unnamed device',
): Promise<Session> {
  const ended = await tx.rows<{ id: string }>(
    `delete from sessions where id in (
       select id from sessions where user_id = $1 order by created_at desc offset $2) returning id`,
    [userId, MAX_SESSIONS - 1],
  );
  for (const { id } of ended) announceEndedSessions(ctx, userId, [id]);
  const token = randomBytes(32).toString('base64url');
  await tx.rows(
    'insert into sessions (user_id, token_hash, device_name, created_at) values ($1, $2, $3, $4)',
    [userId, hashToken(token), deviceName, dateIn(ctx)],
  );
  return { token, user: await readUser(tx, userId) };
}

export async function identify({ db }: Context, token: string): Promise<Caller> {
  const [caller] = await db.rows<Caller>(
    `select s.id as "sessionId", u.id as "userId", u.shared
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
  await ctx.db.rows('delete from sessions where id = $1 and user_id = $2', [sessionId, userId]);
  announceEndedSessions(ctx, userId, [sessionId]);
}
