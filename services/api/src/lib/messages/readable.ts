import { channelsOpenTo } from '@goodcheck/rules/access';
import type { Context } from '../../context';
import { readRoster, requireRole } from '../hubs/roster';

/** SQL for the rows of `threads` that a user may read. It takes {@link readerOf} as `$1` to `$3`. */
export const READABLE_THREADS = `(
  select * from threads where hub_id = $1 and ($2 = any(dm_peer_ids) or channel_id = any($3)))`;

export type Reader = [hubId: string, userId: string, channelIds: string[]];

/** Refuses anyone who is not a member. */
export async function readerOf(ctx: Context, userId: string, hubId: string): Promise<Reader> {
  const roster = await readRoster(ctx.db, hubId);
  requireRole(roster, userId, 'member');
  return [hubId, userId, channelsOpenTo(roster, userId, ctx.clock.now()).map(({ id }) => id)];
}
