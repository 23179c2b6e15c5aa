import type { MessagePage } from '@goodcheck/contracts/messages';
import { parseQuery } from '@goodcheck/rules/search';
import type { Sql } from '../db/database';
import { readCursor } from '../messages/cursor';
import { READABLE_THREADS, type Reader } from '../messages/readable';
import { pageOf, selectMessages } from '../messages/select';
import { SHELF_STEPS, shelfOf, toTsquery } from './text-search';

const PAGE = 30;

/**
 * Looks through the hub's shelves, newest first, until the page is full. `offset 0` keeps the
 * planner on the index, where it might walk all of history instead.
 */
export async function search(
  sql: Sql,
  reader: Reader,
  { q, cursor }: { q: string; cursor?: number },
): Promise<MessagePage> {
  const [hubId] = reader;
  const query = parseQuery(q);
  if (query.length === 0) return { items: [] };
  const before = Math.min(cursor ?? Infinity, (await readCursor(sql, hubId)) + 1);
  const byShelf = Array.from({ length: Math.ceil(before / SHELF_STEPS) }, (_, back) =>
    toTsquery(shelfOf(hubId, before - 1 - back * SHELF_STEPS), query),
  );
  const rows = await selectMessages(
    sql,
    `select * from messages where id = any(array(
       select id from unnest($4::tsquery[]) as words, lateral (
         select id from (select id, seq, thread_id from messages where tokens @@ words offset 0) hit
         where seq < $5 and thread_id = any(array(select id from ${READABLE_THREADS} t))
         order by seq desc) found
       limit ${PAGE + 1}))`,
    [...reader, byShelf, before],
  );
  return pageOf(rows, PAGE);
}
