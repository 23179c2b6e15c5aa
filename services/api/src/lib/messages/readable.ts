import type { Message } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import { channelsOpenTo } from '@goodcheck/rules/access';
import { threadAccess } from '@goodcheck/rules/threads';
import type { Context } from '../../context';
import type { Sql } from '../db/database';
import { readRoster, requireRole } from '../hubs/roster';
import { readMessage } from './select';

/** SQL: whether user `$2`, who may open the channels `$3`, may read a row of `threads`. */
export const IS_READABLE = '($2 = any(dm_peer_ids) or channel_id = any($3))';

/** SQL for the rows of `threads` that a user may read. It takes {@link readerOf} as `$1` to `$3`. */
export const READABLE_THREADS = `(select * from threads where hub_id = $1 and ${IS_READABLE})`;

export type Reader = [hubId: string, userId: string, channelIds: string[]];

/** Refuses anyone who is not a member. */
export async function readerOf(ctx: Context, userId: string, hubId: string): Promise<Reader> {
  const roster = await readRoster(ctx.db, hubId);
  requireRole(roster, userId, 'member');
  return [hubId, userId, channelsOpenTo(roster, userId, ctx.clock.now()).map(({ id }) => id)];
}

/** To anyone who cannot open its thread, a message does not exist. */
export async function readMessageAs(
  { clock }: Context,
  sql: Sql,
  userId: string,
  messageId: string,
): Promise<Message> {
  const message = await readMessage(sql, messageId);
  const roster = await readRoster(sql, message.hubId);
  if (threadAccess(roster, userId, message, clock.now()) === 'none') throw new Refusal('not_found');
  return message;
}
