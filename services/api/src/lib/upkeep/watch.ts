import { createAlarm } from '@goodcheck/rules/clock';
import type { Context } from '../../context';

export const WATCH_MS = 500;

/** Runs `look` twice a second, for what falls due by the clock. Gives the way to stop. */
export function keepWatch(
  ctx: Context,
  look: (ctx: Context) => Promise<void>,
): () => Promise<void> {
  const alarm = createAlarm(ctx.clock);
  let looking = Promise.resolve();
  function lookSoon() {
    alarm.set(WATCH_MS, () => {
      looking = look(ctx)
        .catch((err: unknown) => ctx.log.warn({ err }, `${look.name} failed`))
        .then(lookSoon);
    });
  }
  lookSoon();
  return () => looking.then(alarm.clear);
}
