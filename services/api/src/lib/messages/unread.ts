import type { Channel } from '@goodcheck/contracts/channels';
import type { Output } from '@goodcheck/contracts/endpoint';
import type { Role } from '@goodcheck/contracts/members';
import type { listThreads, ThreadSummary } from '@goodcheck/contracts/messages';
import { mayOpen } from '@goodcheck/rules/access';
import { threadIdOf } from '@goodcheck/rules/threads';
import type { Caller, Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { readCursor } from './cursor';
import { IS_READABLE, READABLE_THREADS, readMessageAs, type Reader } from './readable';
import { selectMessages } from './select';

/** Counting stops here, so that a thread costs the same however long it has been left. */
const MAX_UNREAD = 100;

/** SQL that adds to each thread `t` the `mark` of user `$2` on it, and what is `unread`. */
const JOIN_UNREAD = `
  cross join lateral (
    select coalesce(max(seq), 0) as seq from read_marks where thread_id = t.id and user_id = $2) mark
  cross join lateral (
    select count(*)::int, min(seq) as first
    from (select seq, sent_at from messages
          where thread_id = t.id and seq > mark.seq and sender_id <> $2
          order by seq desc limit ${MAX_UNREAD}) newest
    where sent_at >= (select joined_at from memberships where hub_id = t.hub_id and user_id = $2)) unread`;

type ChannelRow = Pick<Channel, 'id' | 'restricted' | 'memberIds'> & { role: Role };

/** By hub id. A hub with no thread for the user is left out. */
export async function countUnread(
  sql: Sql,
  { userId, shared }: Caller,
  hubIds: string[],
): Promise<Map<string, number>> {
  // Whole rosters would cost several times as much as the counting.
  const channels = await sql.rows<ChannelRow>(
    `select c.id, c.restricted, m.role,
       array(select user_id from channel_access where channel_id = c.id and c.restricted) as "memberIds"
     from memberships m join threads t using (hub_id) join channels c on c.id = t.channel_id
     where m.user_id = $1`,
    [userId],
  );
  const open = channels.filter((channel) =>
    mayOpen({ userId, shared, role: channel.role }, channel),
  );
  const hubs = await sql.rows<{ id: string; total: number }>(
    `select t.hub_id as id, sum(unread.count)::int as total from threads t ${JOIN_UNREAD}
     where t.hub_id = any($1) and ${IS_READABLE} group by t.hub_id`,
    [hubIds, userId, open.map(({ id }) => id)],
  );
  return new Map(hubs.map(({ id, total }) => [id, total]));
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
     from ${READABLE_THREADS} t ${JOIN_UNREAD}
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
  const message = await readMessageAs(ctx, ctx.db, userId, messageId);
  const { hubId, seq } = message;
  await ctx.db.rows(
    `insert into read_marks as mark
     select t.id, $2, seq from messages m join threads t on t.id = thread_id
     where m.id = $1 for key share of t
     on conflict (thread_id, user_id) do update set seq = greatest(mark.seq, excluded.seq)`,
    [messageId, userId],
  );
  const threadId = threadIdOf(message, userId);
  sendToUsers(ctx, [userId], { type: 'thread.read', hubId, threadId, seq });
}
