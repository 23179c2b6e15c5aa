import { dateIn, type Context } from '../../context';
import type { Sql } from './database';

/** What a repeat is known by. A `clientId` that comes back with another action is no repeat. */
export interface Write {
  action: string;
  clientId: string | undefined;
}

/**
 * Carries out `work` only the first time that this user sends this write, and gives its result
 * again after that. The result is stored, so it should be an id rather than a record.
 */
export async function once<T>(
  ctx: Context,
  tx: Sql,
  userId: string,
  write: Write | undefined,
  work: () => Promise<T>,
): Promise<T> {
  if (!write?.clientId) return work();

  const key = [userId, write.clientId, write.action];
  const where = 'where (user_id, client_id, action) = ($1, $2, $3)';
  const [first] = await tx.rows(
    `insert into applied_writes (user_id, client_id, action, applied_at) values ($1, $2, $3, $4)
     on conflict do nothing returning 1`,
    [...key, dateIn(ctx)],
  );
  if (!first)
    return (await tx.one<{ result: T }>(`select result from applied_writes ${where}`, key)).result;

  const result = await work();
  await tx.rows(`update applied_writes set result = $4 ${where}`, [...key, JSON.stringify(result)]);
  return result;
}
