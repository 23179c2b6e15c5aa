import type { Clock } from '@goodcheck/rules/clock';
import type { Handset } from '../handset/port';

interface Timer {
  at: number;
  run: () => void;
}

const systemTime = { now: () => Date.now(), elapsed: () => performance.now() };

/**
 * A clock whose timers are woken by the Android module, since React Native's own stop with the
 * screen. They are kept by `elapsed`, so that setting the phone's time moves none of them.
 */
export function createTickClock(handset: Handset, { now, elapsed } = systemTime): Clock {
  const timers = new Set<Timer>();
  let wakeAt = Infinity;

  function wakeFor({ at }: Timer) {
    if (at >= wakeAt) return;
    wakeAt = at;
    handset.requestTick(Math.max(0, Math.ceil(at - elapsed())));
  }

  handset.addListener('onTick', () => {
    const due = [...timers].filter(({ at }) => at <= elapsed()).sort((a, b) => a.at - b.at);
    try {
      for (const timer of due) if (timers.delete(timer)) timer.run();
    } finally {
      wakeAt = Infinity;
      timers.forEach(wakeFor);
    }
  });

  return {
    now,
    after(ms, run) {
      const timer = { at: elapsed() + ms, run };
      timers.add(timer);
      wakeFor(timer);
      return () => timers.delete(timer);
    },
  };
}
