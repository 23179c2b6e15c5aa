import type { MessagePage } from '@goodcheck/contracts/messages';
import { parseQuery } from '@goodcheck/rules/search';
import type { Sql } from '../db/database';
import { readCursor } from '../messages/cursor';
import { READABLE_THREADS, type Reader } from '../messages/readable';
import { pageOf, selectMessages } from '../messages/select';
import { toTsquery } from './text-search';

const PAGE = 30;
/** How far back, in steps of the hub's cursor, messages are read in order and tested one by one. */
const RECENT = 5000;

/**
 * A common word fills its page from the recent messages. Only if those fall short is the index
 * asked, since it gives all matches at once and in no order. `offset 0` keeps the planner from
 * walking all of history instead.
 */
export async function search(
  sql: Sql,
  reader: Reader,
  { q, cursor }: { q: string; cursor?: number },
): Promise<MessagePage> {
  const [hubId] = reader;
  const query = parseQuery(q);
  if (query.length === 0) return { items: [] };
  const before = cursor ?? (await readCursor(sql, hubId)) + 1;
  const rows = await selectMessages(
    sql,
    `with readable as (select id from ${READABLE_THREADS} t),
       recent as (
         select id, thread_id, tokens from messages where hub_id = $1 and seq < $5 and seq >= $6
         order by seq desc limit ${RECENT}),
       indexed as (
         select id, thread_id, seq from messages where $6 > 0 and tokens @@ $4::tsquery offset 0)
     select * from messages where id = any(array(
       select id from recent where tokens @@ $4 and thread_id = any(array(table readable))
       union all (
         select id from indexed where seq < $6 and thread_id = any(array(table readable))
         order by seq desc limit ${PAGE + 1})
       limit ${PAGE + 1}))`,
    [...reader, toTsquery(hubId, query), before, before - RECENT],
  );
  return pageOf(rows, PAGE);
}
