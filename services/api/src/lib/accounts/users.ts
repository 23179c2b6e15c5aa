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

/** Holds off the user's other writes, and their deletion, until the transaction ends. */
export async function lockUser(tx: Sql, userId: string): Promise<void> {
  const [live] = await tx.rows(
    'select 1 from users where id = $1 and deleted_at is null for no key update',
    [userId],
  );
  if (!live) throw new Refusal('signed_out');
}
