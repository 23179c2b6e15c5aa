import type { User } from '@goodcheck/contracts/accounts';
import type { Context } from '../../context';
import { announceHubChange, sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { lockUser, readUser } from './users';

/**
 * The way to change what other people see of a user. `work` runs with the user and all of their
 * hubs locked, and open sockets in each of those hubs hear of it after the commit.
 */
export async function changeProfile<T>(
  ctx: Context,
  userId: string,
  work: (tx: Sql) => Promise<T>,
): Promise<T> {
  const { hubs, result } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    // Locked in order of id, so that two people who share several hubs cannot deadlock.
    const locked = await tx.rows<{ id: string }>(
      `update hubs set version = version + 1 where id in (
         select id from hubs where id in (select hub_id from memberships where user_id = $1)
         order by id for no key update)
       returning id`,
      [userId],
    );
    const hubs = await tx.rows<{ id: string; memberIds: string[] }>(
      `select hub_id as id, array_agg(user_id) as "memberIds" from memberships
       where hub_id = any($1) group by hub_id`,
      [locked.map(({ id }) => id)],
    );
    return { hubs, result: await work(tx) };
  });
  for (const { id, memberIds } of hubs) announceHubChange(ctx, id, memberIds);
  sendToUsers(ctx, [userId], { type: 'profile.changed' });
  return result;
}

export const renameUser = (ctx: Context, userId: string, displayName: string): Promise<User> =>
  changeProfile(ctx, userId, async (tx) => {
    await tx.rows('update users set display_name = $2 where id = $1', [userId, displayName]);
    return readUser(tx, userId);
  });
