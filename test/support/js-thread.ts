import { AsyncLocalStorage } from 'node:async_hooks';

interface Timers {
  frozen: boolean;
  overdue: Set<() => void>;
}

const current = new AsyncLocalStorage<Timers>();

// The server and other devices share this process, so only timers set by a phone's code are held.
for (const name of ['setTimeout', 'setInterval'] as const) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply(start, self, [run, ms, ...rest]: [(...rest: unknown[]) => void, number]) {
      const timers = current.getStore();
      const fire = () => run(...rest);
      const due = () => (timers?.frozen ? timers.overdue.add(fire) : fire());
      return Reflect.apply(start, self, [due, ms]) as unknown;
    },
  }) as never;
}

/** A phone's JavaScript thread: in a pocket it handles native events, but none of its timers fire. */
export function createJsThread() {
  const timers: Timers = { frozen: false, overdue: new Set() };
  const run = <T>(work: () => T) => current.run(timers, work);
  return {
    run,
    freezeTimers(frozen: boolean) {
      timers.frozen = frozen;
      if (frozen) return;
      for (const fire of timers.overdue) run(fire);
      timers.overdue.clear();
    },
  };
}
