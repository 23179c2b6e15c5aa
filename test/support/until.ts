import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until `read` gives something truthy, and returns it. The limit only ends a failing test. */
export async function until<T>(
  read: () => T | Promise<T>,
  limitMs = 20_000,
): Promise<NonNullable<T>> {
  const deadline = performance.now() + limitMs;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Never became true: ${read.toString()}`);
    await sleep(10);
  }
}
