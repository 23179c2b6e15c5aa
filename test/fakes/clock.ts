import { systemClock, type Clock } from '@goodcheck/rules/clock';

export interface MovableClock extends Clock {
  advance: (ms: number) => void;
}

interface Timer {
  at: number;
  run: () => void;
}

const firstDue = (timers: Set<Timer>, time: number) =>
  [...timers].reduce<Timer | undefined>(
    (first, timer) => (timer.at <= time && timer.at < (first?.at ?? Infinity) ? timer : first),
    undefined,
  );

/** Stands still. `advance` walks through the time, running each timer at its own moment. */
export function createManualClock(start = Date.UTC(2030, 0, 1)): MovableClock {
  const timers = new Set<Timer>();
  let time = start;
  return {
    now: () => time,
    after(ms, run) {
      const timer = { at: time + Math.max(0, ms), run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      const end = time + ms;
      for (let due = firstDue(timers, end); due; due = firstDue(timers, end)) {
        timers.delete(due);
        time = due.at;
        due.run();
      }
      time = end;
    },
  };
}

/** Runs with the real time. `advance` jumps ahead, and runs each timer that it passed, once. */
export function createJumpingClock(): MovableClock {
  const timers = new Map<Timer, () => void>();
  let offset = 0;
  const now = () => systemClock.now() + offset;

  function cancel(timer: Timer) {
    timers.get(timer)?.();
    return timers.delete(timer);
  }
  function fire(timer: Timer) {
    if (cancel(timer)) timer.run();
  }
  function schedule(timer: Timer) {
    timers.set(
      timer,
      systemClock.after(timer.at - now(), () => fire(timer)),
    );
  }

  return {
    now,
    after(ms, run) {
      const timer = { at: now() + ms, run };
      schedule(timer);
      return () => cancel(timer);
    },
    advance(ms) {
      offset += ms;
      for (const timer of [...timers.keys()].sort((a, b) => a.at - b.at)) {
        if (timer.at <= now()) fire(timer);
        else if (cancel(timer)) schedule(timer);
      }
    },
  };
}
