import { systemClock } from '@goodcheck/rules/clock';

/** An input that the page handled longer ago than this is not what keyed the radio. */
const CAUSE_MS = 100;

/** A busy page hears of a press late. This tells when the one now being handled really happened. */
export function watchPressTime(): () => number {
  let last = { happenedAt: 0, handledAt: -Infinity };
  const note = ({ timeStamp }: Event) => {
    last = { happenedAt: timeStamp, handledAt: performance.now() };
  };
  for (const type of ['pointerdown', 'keydown']) addEventListener(type, note, { capture: true });
  return () => {
    const now = performance.now();
    return systemClock.now() - (now - last.handledAt < CAUSE_MS ? now - last.happenedAt : 0);
  };
}
