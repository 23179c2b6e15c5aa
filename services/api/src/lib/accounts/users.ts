import type { User } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Caller } from '../../context';
import type { Sql } from '../db/database';

export const readUser = (sql: Sql, userId: string): Promise<User> =>
  sql.one(
    `select id, email, shared, display_name as "displayName", avatar_key as "avatarKey",
       created_at as "createdAt"
     from users where id = $1`,
    [userId],
  );

/** Refuses a shared device, and gives a person's user id. */
export function requirePerson({ shared, userId }: Caller): string {
  if (shared) throw new Refusal('shared_device');
  return userId;
}

/**
 * Holds off the user's other writes, and their deletion, until the transaction ends. Users are locked
 * before hubs, and two of them in order of id, so that no two transactions wait on each other.
 */
export async function lockUser(tx: Sql, userId: string, otherUserId = userId): Promise<void> {
  const live = await tx.rows<{ id: string }>(
    'select id from users where id in ($1, $2) and deleted_at is null order by id for no key update',
    [userId, otherUserId],
  );
  if (!live.some(({ id }) => id === userId)) throw new Refusal('signed_out');
}
