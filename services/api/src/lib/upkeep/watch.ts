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
  let failing = false;

  const lookSoon = () => alarm.set(WATCH_MS, () => void (looking = lookNow()));

  async function lookNow() {
    try {
      await look(ctx);
      failing = false;
    } catch (err) {
      if (!failing) ctx.log.warn({ err }, `${look.name} is failing`);
      failing = true;
    }
    lookSoon();
  }

  lookSoon();
  return () => looking.then(alarm.clear);
}
