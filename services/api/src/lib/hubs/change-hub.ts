import type { Role } from '@goodcheck/contracts/members';
import type { Roster } from '@goodcheck/contracts/roster';
import type { Caller, Context } from '../../context';
import { lockUser } from '../accounts/users';
import { announceHubChange } from '../bus/announce';
import type { Sql } from '../db/database';
import { once, type Write } from '../db/once';
import { memberIdsOf, readRoster, requireRole } from './roster';

interface Change {
  hubId: string;
  /** The lowest role that may make it. Null for joining, which is for strangers. */
  least: Role | null;
  write?: Write;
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
  { hubId, least, write, otherUserId }: Change,
  work: (tx: Sql, roster: Roster) => Promise<T>,
): Promise<T> {
  const told: string[] = [];
  const result = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId, otherUserId);
    return once(ctx, tx, userId, write, async () => {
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

export async function lockHubsAsChanged(tx: Sql, hubIds: string[]): Promise<void> {
  // In order of id, so that two people who share several hubs cannot deadlock.
  await tx.rows(
    `update hubs set version = version + 1
     where id in (select id from hubs where id = any($1) order by id for no key update)`,
    [hubIds],
  );
}

/** Locks several hubs as changed. Gives the way to tell their members, for after the commit. */
export async function touchHubs(ctx: Context, tx: Sql, hubIds: string[]): Promise<() => void> {
  await lockHubsAsChanged(tx, hubIds);
  const hubs = await tx.rows<{ id: string; memberIds: string[] }>(
    `select hub_id as id, array_agg(user_id) as "memberIds" from memberships
     where hub_id = any($1) group by hub_id`,
    [hubIds],
  );
  return () => {
    for (const { id, memberIds } of hubs) announceHubChange(ctx, id, memberIds);
  };
}
