import type { Message, MessagePage } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Sql } from '../db/database';

/** Reads as messages the rows of the `messages` table that the statement `source` gives. */
export const selectMessages = (
  sql: Sql,
  source: string,
  values: unknown[],
  order: 'seq desc' | 'seq' | 'revision' = 'seq desc',
): Promise<Message[]> =>
  sql.rows(
    `with m as (${source})
     select m.id, m.hub_id as "hubId", t.channel_id as "channelId", t.dm_peer_ids as "dmPeerIds",
       m.sender_id as "senderId", m.text, m.image_key as "imageKey", m.mentions,
       m.client_id as "clientId", 'sent' as status, m.sent_at as "sentAt", m.seq, m.revision,
       (select display_name from users where id = m.sender_id) as "senderName",
       (select json_build_object('width', width, 'height', height)
        from photos where key = m.image_key) as "imageSize",
       array(
         select json_build_object('userId', user_id, 'emoji', emoji)
         from reactions r where message_id = m.id order by r.seq) as reactions
     from m join threads t on t.id = m.thread_id order by m.${order}`,
    values,
  );

export async function readMessage(sql: Sql, messageId: string): Promise<Message> {
  const [message] = await selectMessages(sql, 'select * from messages where id = $1', [messageId]);
  if (!message) throw new Refusal('not_found');
  return message;
}

/** A page from rows that were read with a limit of `size` + 1, which shows whether more follow. */
export function pageOf(rows: Message[], size: number, by: 'seq' | 'revision' = 'seq'): MessagePage {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? items.at(-1)?.[by].toString() : undefined };
}
