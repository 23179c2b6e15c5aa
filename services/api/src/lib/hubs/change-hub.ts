import type { Role } from '@goodcheck/contracts/members';
import type { Roster } from '@goodcheck/contracts/roster';
import type { Caller, Context } from '../../context';
import { lockUser } from '../accounts/users';
import { announceHubChange } from '../bus/announce';
import type { Sql } from '../db/database';
import { once } from '../db/once';
import { memberIdsOf, readRoster, requireRole } from './roster';

interface Change {
  hubId: string;
  /** The lowest role that may make it. Null for joining, which is for strangers. */
  least: Role | null;
  clientId?: string;
  /** Another user whose own limits the change depends on. */
  otherUserId?: string;
}

/**
 * The way that every change to a hub is made. `work` runs under the hub's row lock, with the roster
 * as it stands, so limits hold under races. Open sockets hear of it after the commit.
 */
export async function changeHub<T>(
  ctx: Context,
  { userId }: Caller,
  { hubId, least, clientId, otherUserId }: Change,
  work: (tx: Sql, roster: Roster) => Promise<T>,
): Promise<T> {
  const told: string[] = [];
  const result = await ctx.db.transaction(async (tx) => {
    // Users are locked before hubs, and in one order, so that no two changes wait on each other.
    if (otherUserId) {
      await tx.rows('select from users where id in ($1, $2) order by id for no key update', [
        userId,
        otherUserId,
      ]);
    }
    await lockUser(tx, userId);
    return once(tx, userId, clientId, async () => {
      await tx.rows('update hubs set version = version + 1 where id = $1', [hubId]);
      const roster = await readRoster(tx, hubId);
      if (least) requireRole(roster, userId, least);
      told.push(userId, ...memberIdsOf(roster));
      return work(tx, roster);
    });
  });
  if (told.length > 0) announceHubChange(ctx, hubId, told);
  return result;
}
