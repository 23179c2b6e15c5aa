import type { Refusal } from '@goodcheck/contracts/refusals';
import type { TestServer } from './server';
import { until } from './until';

/** Counts how calls made at once ended: `done`, or by the code of their refusal. */
export async function race(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'done' : (result.reason as Refusal).code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Runs `act` while a deletion is under way, and commits that once `act` has to wait for it. */
export async function duringDeletion<T>(
  { ctx: { db } }: Pick<TestServer, 'ctx'>,
  [table, column, id]: [string, string, string],
  act: () => Promise<T>,
): Promise<T> {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { acting } = await db.transaction(async (tx) => {
    await tx.rows(`delete from ${table} where ${column} = $1`, [id]);
    const acting = act();
    await until(async () => (await db.rows(waiting)).length);
    return { acting };
  });
  return acting;
}
