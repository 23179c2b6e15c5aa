import { DAY, every, HOUR } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';
import { endOverdueCalls } from '../calls/watch';
import { clearUnusedPhotos } from '../media/photos';
import { announceDuePlans } from '../plans/notices';
import { followRenewals } from '../plans/receipts';
import { clearOldAlerts } from '../weather/alerts';
import { startPoller } from '../weather/poller';
import { keepWatch } from './watch';

type Job = (ctx: Context) => Promise<unknown>;

const clear =
  (table: string, column: string, afterMs = 0): Job =>
  (ctx) =>
    ctx.db.rows(`delete from ${table} where ${column} < $1`, [dateIn(ctx, -afterMs)]);

const hourlyJobs: Job[] = [
  clear('sign_in_codes', 'expires_at'),
  clear('passkey_challenges', 'expires_at'),
  clear('attempts', 'resets_at'),
  clear('applied_writes', 'applied_at', 30 * DAY),
  // Until then, an old link is told that it has expired.
  clear('invites', 'expires_at', 90 * DAY),
  clear('calls', 'ended_at', 365 * DAY),
  clearUnusedPhotos,
  clearOldAlerts,
  followRenewals,
];

/** Starts all the work that no request brings about. Several servers can do it at once. */
export function startUpkeep(ctx: Context): () => Promise<unknown> {
  const watches = [
    keepWatch(ctx, announceDuePlans),
    keepWatch(ctx, endOverdueCalls),
    startPoller(ctx),
  ];
  const stopJobs = every(ctx.clock, HOUR, () => {
    for (const job of hourlyJobs)
      job(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'An upkeep job failed'));
  });
  return () => {
    stopJobs();
    return Promise.all(watches.map((stop) => stop()));
  };
}
