import { every, HOUR, type Cancel } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';
import { clearUnusedPhotos } from '../media/photos';
import { followRenewals } from '../plans/receipts';
import { clearOldAlerts } from '../weather/alerts';

/** Each job clears away what has outlived its use, and is safe to run on several servers at once. */
const jobs: ((ctx: Context) => Promise<unknown>)[] = [
  (ctx) => ctx.db.rows('delete from sign_in_codes where expires_at < $1', [dateIn(ctx)]),
  (ctx) => ctx.db.rows('delete from passkey_challenges where expires_at < $1', [dateIn(ctx)]),
  (ctx) => ctx.db.rows('delete from attempts where resets_at < $1', [dateIn(ctx)]),
  followRenewals,
  clearUnusedPhotos,
  clearOldAlerts,
];

export const startUpkeep = (ctx: Context): Cancel =>
  every(ctx.clock, HOUR, () => {
    for (const job of jobs)
      job(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'An upkeep job failed'));
  });
