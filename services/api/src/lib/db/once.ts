import type { Sql } from './database';

/**
 * Carries out `work` only the first time that this user sends this `clientId`, and gives its result
 * again after that. The result is stored, so it should be an id rather than a record.
 */
export async function once<T>(
  tx: Sql,
  userId: string,
  clientId: string | undefined,
  work: () => Promise<T>,
): Promise<T> {
  if (clientId === undefined) return work();
  const key = [userId, clientId];
  const where = 'where user_id = $1 and client_id = $2';
  const [first] = await tx.rows(
    'insert into applied_writes (user_id, client_id) values ($1, $2) on conflict do nothing returning 1',
    key,
  );
  if (!first)
    return (await tx.one<{ result: T }>(`select result from applied_writes ${where}`, key)).result;
  const result = await work();
  await tx.rows(`update applied_writes set result = $3 ${where}`, [...key, JSON.stringify(result)]);
  return result;
}
