import type { User } from '@goodcheck/contracts/accounts';
import type { Context } from '../../context';
import { changeProfile } from '../accounts/change-profile';
import { requireOwnPhoto } from './photos';

export const changeAvatar = (ctx: Context, userId: string, key: string | null): Promise<User> =>
  changeProfile(ctx, userId, async (tx) => {
    if (key) await requireOwnPhoto(tx, userId, key);
    await tx.rows('update users set avatar_key = $2 where id = $1', [userId, key]);
  });
