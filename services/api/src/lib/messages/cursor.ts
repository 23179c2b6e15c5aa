import { Refusal } from '@goodcheck/contracts/refusals';
import type { Sql } from '../db/database';

async function cursorFrom(sql: Sql, statement: string, hubId: string): Promise<number> {
  const [hub] = await sql.rows<{ cursor: number }>(statement, [hubId]);
  if (!hub) throw new Refusal('not_found');
  return hub.cursor;
}

/** Every change up to this cursor is visible to whatever is read afterwards. */
export const readCursor = (sql: Sql, hubId: string): Promise<number> =>
  cursorFrom(sql, 'select cursor from hubs where id = $1', hubId);

/** Numbers a change, and holds off the hub's other changes, to its roster too, until the commit. */
export const takeCursor = (tx: Sql, hubId: string): Promise<number> =>
  cursorFrom(tx, 'update hubs set cursor = cursor + 1 where id = $1 returning cursor', hubId);
