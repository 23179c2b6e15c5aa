import type { Refusal } from '@goodcheck/contracts/refusals';

/** Counts how calls made at once ended: `done`, or by the code of their refusal. */
export async function race(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'done' : (result.reason as Refusal).code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
