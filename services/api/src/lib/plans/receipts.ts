import type { reportReceipt } from '@goodcheck/contracts/billing';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import { DAY, MINUTE } from '@goodcheck/rules/clock';
import { dateIn, type Caller, type Context } from '../../context';
import { spendAttempt } from '../accounts/attempts';
import { lockUser } from '../accounts/users';
import type { Sql } from '../db/database';
import { readRoster, requireRole } from '../hubs/roster';
import { settlePro } from './entitlement';
import { notePlanChange } from './notices';
import { changeOwnPlan } from './own-plan';
import type { Purchase } from './verifier';

const reports = { name: 'receipt', max: 30, windowMs: 15 * MINUTE };

async function savePurchase(tx: Sql, userId: string, receipt: string, purchase: Purchase) {
  const { providerCustomerId, status, currentPeriodEnd } = purchase;
  const [saved] = await tx.rows(
    `insert into subscriptions as s (user_id, provider_customer_id, receipt, status, current_period_end)
     values ($1, $2, $3, $4, $5)
     on conflict (provider_customer_id) do update
       set receipt = $3, status = $4, current_period_end = $5 where s.user_id = $1
     returning 1`,
    [userId, providerCustomerId, receipt, status, currentPeriodEnd],
  );
  if (!saved) throw new Refusal('receipt_refused', 'That purchase belongs to another account.');
  if (status === 'trialing') {
    // A store's trial is the user's one trial, so it never adds to an earlier one.
    await tx.rows('update users set trial_ends_at = coalesce(trial_ends_at, $2) where id = $1', [
      userId,
      currentPeriodEnd,
    ]);
  }
  await settlePro(tx, userId);
}

export async function redeemReceipt(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId }, body: { clientId, receipt } }: Parsed<typeof reportReceipt>,
): Promise<void> {
  requireRole(await readRoster(ctx.db, hubId), caller.userId, 'owner');
  await spendAttempt(ctx, reports, caller.userId);
  const purchase = await ctx.verifyReceipt?.(receipt);
  if (!purchase) throw new Refusal('receipt_refused');
  await changeOwnPlan(ctx, caller, hubId, { action: 'redeem receipt', clientId }, (tx) =>
    savePurchase(tx, caller.userId, receipt, purchase),
  );
}

/** Asks the store again around each period's end, so that a renewal needs nothing of the owner. */
export async function followRenewals(ctx: Context): Promise<void> {
  const ending = await ctx.db.rows<{ userId: string; receipt: string }>(
    `select user_id as "userId", receipt from subscriptions
     where receipt is not null and status <> 'canceled' and current_period_end between $1 and $2`,
    [dateIn(ctx, -60 * DAY), dateIn(ctx, DAY)],
  );
  for (const { userId, receipt } of ending) {
    try {
      const purchase = await ctx.verifyReceipt?.(receipt);
      if (!purchase) continue;
      await ctx.db.transaction(async (tx) => {
        await lockUser(tx, userId);
        await savePurchase(tx, userId, receipt, purchase);
        await notePlanChange(tx, userId);
      });
    } catch (err) {
      ctx.log.warn({ err }, 'A subscription could not be checked');
    }
  }
}
