import type { Output } from '@goodcheck/contracts/endpoint';
import type { listChanges, MessagePage, Paging } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Context } from '../../context';
import { hubIdOfChannel } from '../channels/channels';
import type { Sql } from '../db/database';
import { readCursor } from './cursor';
import { READABLE_THREADS, readerOf, type Reader } from './readable';
import { pageOf, selectMessages } from './select';

const HISTORY_PAGE = 50;
const CHANGES_PAGE = 250;

/** A thread that the reader cannot open looks like one that nobody has written in. */
export async function readThread(
  sql: Sql,
  reader: Reader,
  threadId: string,
  { cursor, toward }: Paging,
): Promise<MessagePage> {
  const [beyond, order] =
    toward === 'older' ? (['<', 'seq desc'] as const) : (['>', 'seq'] as const);
  const rows = await selectMessages(
    sql,
    `select * from messages
     where ($5::int is null or seq ${beyond} $5) and thread_id = (
       select id from ${READABLE_THREADS} t
       where channel_id = $4 or ($4 = any(dm_peer_ids) and $4 <> $2))
     order by ${order} limit ${HISTORY_PAGE + 1}`,
    [...reader, threadId, cursor],
    order,
  );
  const { items, next } = pageOf(rows, HISTORY_PAGE);
  return { items: toward === 'older' ? items : items.reverse(), next };
}

export async function readChannelHistory(
  ctx: Context,
  userId: string,
  channelId: string,
  paging: Paging,
): Promise<MessagePage> {
  const reader = await readerOf(ctx, userId, await hubIdOfChannel(ctx.db, channelId));
  const [, , openChannelIds] = reader;
  if (!openChannelIds.includes(channelId)) throw new Refusal('not_found');
  return readThread(ctx.db, reader, channelId, paging);
}

export async function readChanges(
  sql: Sql,
  reader: Reader,
  since = 0,
): Promise<Output<typeof listChanges>> {
  const [hubId] = reader;
  const latest = await readCursor(sql, hubId);
  const rows = await selectMessages(
    sql,
    `select * from messages
     where hub_id = $1 and revision > $4
       and thread_id = any(array(select id from ${READABLE_THREADS} t))
     order by revision limit ${CHANGES_PAGE + 1}`,
    [...reader, since],
    'revision',
  );
  const page = pageOf(rows, CHANGES_PAGE, 'revision');
  return { ...page, cursor: Number(page.next ?? latest) };
}
