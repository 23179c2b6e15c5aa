import { Refusal } from '@goodcheck/contracts/refusals';
import { MINUTE } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';
import type { Sql } from '../db/database';
import { keyedHash } from './keyed-hash';

export interface AttemptLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one attempt by `who`, across all servers, and refuses it past the limit. */
export async function spendAttempt(
  ctx: Context,
  limit: AttemptLimit,
  who: string,
  sql: Sql = ctx.db,
): Promise<void> {
  const { count, resetsAt } = await sql.one<{ count: number; resetsAt: string }>(
    `insert into attempts as a (key, count, resets_at) values ($1, 1, $3)
     on conflict (key) do update set
       count = case when a.resets_at <= $2 then 1 else a.count + 1 end,
       resets_at = case when a.resets_at <= $2 then $3 else a.resets_at end
     returning count, resets_at as "resetsAt"`,
    [keyedHash(ctx, limit.name, who), dateIn(ctx), dateIn(ctx, limit.windowMs)],
  );
  if (count <= limit.max) return;
  const minutes = Math.ceil((Date.parse(resetsAt) - ctx.clock.now()) / MINUTE);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  throw new Refusal('rate_limited', `Too many tries. Try again in ${wait}.`);
}

/** Takes back an attempt that proved right, so that only wrong guesses add up. */
export async function refundAttempt(
  ctx: Context,
  limit: AttemptLimit,
  who: string,
  sql: Sql = ctx.db,
): Promise<void> {
  await sql.rows('update attempts set count = count - 1 where key = $1', [
    keyedHash(ctx, limit.name, who),
  ]);
}
