import type { User } from '@goodcheck/contracts/accounts';
import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { touchHubsOf } from '../hubs/change-hub';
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
  const { announce, result } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    return { announce: await touchHubsOf(ctx, tx, userId), result: await work(tx) };
  });
  announce();
  sendToUsers(ctx, [userId], { type: 'profile.changed' });
  return result;
}

export const renameUser = (ctx: Context, userId: string, displayName: string): Promise<User> =>
  changeProfile(ctx, userId, async (tx) => {
    await tx.rows('update users set display_name = $2 where id = $1', [userId, displayName]);
    return readUser(tx, userId);
  });
