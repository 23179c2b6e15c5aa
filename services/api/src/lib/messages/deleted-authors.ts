import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';

/** A deleted account's messages stay, with their photos. All else that it left in threads goes. */
export async function eraseAuthor(tx: Sql, userId: string): Promise<void> {
  for (const statement of [
    `insert into deleted_authors
     select hub_id, $1::uuid from messages where sender_id = $1
     union select hub_id, $1 from reactions join messages on id = message_id where user_id = $1`,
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
