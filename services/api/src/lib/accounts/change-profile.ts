import type { User } from '@goodcheck/contracts/accounts';
import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { touchHubs } from '../hubs/change-hub';
import { hubIdsOf } from '../hubs/read-hubs';
import { lockUser, readUser } from './users';

/**
 * The way to change what other people see of a user. `work` runs with the user and all of their
 * hubs locked, and open sockets in each of those hubs hear of it after the commit.
 */
export async function changeProfile(
  ctx: Context,
  userId: string,
  work: (tx: Sql) => Promise<unknown>,
): Promise<User> {
  const { announce, user } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const announce = await touchHubs(ctx, tx, await hubIdsOf(tx, userId));
    await work(tx);
    return { announce, user: await readUser(tx, userId) };
  });
  announce();
  sendToUsers(ctx, [userId], { type: 'profile.changed' });
  return user;
}

export const renameUser = (ctx: Context, userId: string, displayName: string): Promise<User> =>
  changeProfile(ctx, userId, (tx) =>
    tx.rows('update users set display_name = $2 where id = $1', [userId, displayName]),
  );
