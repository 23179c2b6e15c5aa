import type { Cancel } from '@goodcheck/rules/clock';
import pLimit from 'p-limit';
import type { Bus } from './bus';

export interface SharedValue<T> {
  /** `change` runs again if another server got in first, so it must have no effects. */
  update: (change: (value: T) => T) => Promise<void>;
  close: Cancel;
}

/**
 * A small JSON value that any server may change, and whose changes all see in the same order.
 * Left alone for a minute, it may go back to `empty`.
 */
export async function shareValue<T>(
  bus: Bus,
  topic: string,
  empty: T,
  onChange: (value: T) => void,
): Promise<SharedValue<T>> {
  const inTurn = pLimit(1);
  const parse = (text: string) => (text ? (JSON.parse(text) as T) : empty);
  let latest = '';

  async function attempt(change: (value: T) => T, expected: string): Promise<void> {
    const next = JSON.stringify(change(parse(expected)));
    const found = await bus.compareAndSet(topic, expected, next);
    if (found !== expected) await attempt(change, found);
  }

  return {
    update: (change) => inTurn(() => attempt(change, latest)),
    close: await bus.subscribe(topic, (message) => {
      latest = message.toString();
      onChange(parse(latest));
    }),
  };
}
