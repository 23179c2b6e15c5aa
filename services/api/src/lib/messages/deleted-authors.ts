import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';

/** SQL for the hubs where user `$1` has sent a message or reacted. */
const WRITTEN_IN = `(select hub_id from messages where sender_id = $1
  union select hub_id from reactions join messages on id = message_id where user_id = $1)`;

/** The hubs in whose threads a user has left anything, whether or not they are still a member. */
export async function hubIdsOfAuthor(sql: Sql, userId: string): Promise<string[]> {
  const hubs = await sql.rows<{ id: string }>(
    `select hub_id as id from threads join read_marks on thread_id = id where user_id = $1
     union ${WRITTEN_IN}`,
    [userId],
  );
  return hubs.map(({ id }) => id);
}

/** A deleted account's messages stay, with their photos. All else that it left in threads goes. */
export async function eraseAuthor(tx: Sql, userId: string): Promise<void> {
  for (const statement of [
    `insert into deleted_authors select hub_id, $1 from ${WRITTEN_IN} hubs`,
    'delete from reactions where user_id = $1',
    'delete from read_marks where user_id = $1',
    'update users set avatar_key = null where id = $1',
    `delete from photos
     where uploader_id = $1 and not exists (select from messages where image_key = key)`,
  ]) {
    await tx.rows(statement, [userId]);
  }
}

/** Tells each hub where the account had written, which it may have left long ago. */
export async function announceDeletedAuthor(ctx: Context, userId: string): Promise<void> {
  const members = await ctx.db.rows<{ id: string }>(
    'select m.user_id as id from deleted_authors d join memberships m using (hub_id) where d.user_id = $1',
    [userId],
  );
  sendToUsers(
    ctx,
    members.map(({ id }) => id),
    { type: 'author.deleted', userId },
  );
}
