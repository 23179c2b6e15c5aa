export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Cancel = () => void;

/** The only source of time for logic, so that a test or a phone's native tick can drive it. */
export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
  /** `ms` is at most 24 days, the limit of the system's timers. */
  after: (ms: number, run: () => void) => Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Runs `run` each `ms` until cancelled. */
export function every(clock: Clock, ms: number, run: () => void): Cancel {
  const tick = () => {
    cancel = clock.after(ms, tick);
    run();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}

export interface Alarm {
  /** Replaces whatever was set before. */
  set: (ms: number, run: () => void) => void;
  clear: Cancel;
}

export function createAlarm(clock: Clock): Alarm {
  let cancel: Cancel | undefined;
  return {
    set(ms, run) {
      cancel?.();
      cancel = clock.after(ms, run);
    },
    clear: () => cancel?.(),
  };
}
