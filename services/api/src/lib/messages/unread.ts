import type { Output } from '@goodcheck/contracts/endpoint';
import type { listThreads, ThreadSummary } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import { threadAccess, threadIdOf } from '@goodcheck/rules/threads';
import type { Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { readRoster } from '../hubs/roster';
import { readCursor } from './cursor';
import { READABLE_THREADS, type Reader } from './readable';
import { readMessage, selectMessages } from './select';

/** Counting stops here, so that a thread costs the same however long it has been left. */
const MAX_UNREAD = 100;

/** SQL for each readable thread `t`, with the reader's `mark` on it and what is `unread`. */
const THREADS_WITH_UNREAD = `${READABLE_THREADS} t
  cross join lateral (
    select coalesce(max(seq), 0) as seq from read_marks where thread_id = t.id and user_id = $2) mark
  cross join lateral (
    select count(*)::int, min(seq) as first
    from (select seq, sent_at from messages
          where thread_id = t.id and seq > mark.seq and sender_id <> $2
          order by seq desc limit ${MAX_UNREAD}) newest
    where sent_at >= (select joined_at from memberships where hub_id = $1 and user_id = $2)) unread`;

export async function countUnread(sql: Sql, reader: Reader): Promise<number> {
  const { total } = await sql.one<{ total: number }>(
    `select coalesce(sum(unread.count), 0)::int as total from ${THREADS_WITH_UNREAD}`,
    reader,
  );
  return total;
}

export async function readThreadList(
  sql: Sql,
  reader: Reader,
): Promise<Output<typeof listThreads>> {
  const [hubId, userId] = reader;
  const cursor = await readCursor(sql, hubId);
  const threads = await sql.rows<Omit<ThreadSummary, 'id' | 'last'> & { lastId: string }>(
    `select last.id as "lastId", unread.count as unread,
       coalesce(unread.first - 1, last.seq) as "readSeq",
       (select display_name from users where id = any(t.dm_peer_ids) and id <> $2) as "peerName",
       exists (select from messages where thread_id = t.id and seq > mark.seq
               and mentions <> '{}' and $2 = any(mentions) and sender_id <> $2) as mentioned
     from ${THREADS_WITH_UNREAD}
     cross join lateral (
       select id, seq from messages where thread_id = t.id order by seq desc limit 1) last`,
    reader,
  );
  const [lasts, deleted] = await Promise.all([
    selectMessages(sql, 'select * from messages where id = any($1)', [
      threads.map(({ lastId }) => lastId),
    ]),
    sql.rows<{ id: string }>('select user_id as id from deleted_authors where hub_id = $1', [
      hubId,
    ]),
  ]);
  const items = lasts.flatMap((last) => {
    const thread = threads.find(({ lastId }) => lastId === last.id);
    return thread ? [{ ...thread, id: threadIdOf(last, userId), last }] : [];
  });
  return { items, cursor, deletedUserIds: deleted.map(({ id }) => id) };
}

/** A mark only moves forward, whichever of the user's devices speaks last. */
export async function markThreadRead(
  ctx: Context,
  userId: string,
  messageId: string,
): Promise<void> {
  const message = await readMessage(ctx.db, messageId);
  const { hubId, seq } = message;
  if (threadAccess(await readRoster(ctx.db, hubId), userId, message, ctx.clock.now()) === 'none') {
    throw new Refusal('not_found');
  }
  await ctx.db.rows(
    `insert into read_marks as mark select thread_id, $2, seq from messages where id = $1
     on conflict (thread_id, user_id) do update set seq = greatest(mark.seq, excluded.seq)`,
    [messageId, userId],
  );
  const threadId = threadIdOf(message, userId);
  sendToUsers(ctx, [userId], { type: 'thread.read', hubId, threadId, seq });
}
