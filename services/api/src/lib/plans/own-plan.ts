import type { OwnPlan, startTrial, Subscription } from '@goodcheck/contracts/billing';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import { DAY } from '@goodcheck/rules/clock';
import { daysLeftAt, planAt, TRIAL_DAYS } from '@goodcheck/rules/plans';
import { dateIn, type Caller, type Context } from '../../context';
import { lockUser } from '../accounts/users';
import type { Sql } from '../db/database';
import { once, type Write } from '../db/once';
import { hubIdsOf } from '../hubs/read-hubs';
import { readRoster, requireRole } from '../hubs/roster';
import { readEntitlement } from './entitlement';
import { announcePlan, notePlanChange } from './notices';

export async function readOwnPlan({ db, clock }: Context, { userId }: Caller): Promise<OwnPlan> {
  const [entitlement, hubIds, [subscription = null]] = await Promise.all([
    readEntitlement(db, userId),
    hubIdsOf(db, userId, 'owner'),
    db.rows<Subscription>(
      `select status, current_period_end as "currentPeriodEnd" from subscriptions
       where user_id = $1 and provider_customer_id is not null
       order by status = 'canceled', current_period_end desc limit 1`,
      [userId],
    ),
  ]);
  return {
    plan: planAt(entitlement, clock.now()),
    daysLeft: daysLeftAt(entitlement, clock.now()),
    trialUsed: entitlement.trialEndsAt !== null,
    subscription,
    hubIds,
  };
}

/** A plan is asked for through one hub, by its owner, and applies to all that they own. */
export async function changeOwnPlan(
  ctx: Context,
  { userId }: Caller,
  hubId: string,
  write: Write,
  work: (tx: Sql) => Promise<void>,
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    requireRole(await readRoster(tx, hubId), userId, 'owner');
    await once(ctx, tx, userId, write, () => work(tx));
    await notePlanChange(tx, userId);
  });
  await announcePlan(ctx, userId);
}

export function beginTrial(
  ctx: Context,
  caller: Caller,
  { params, body }: Parsed<typeof startTrial>,
): Promise<void> {
  const write = { action: 'begin trial', clientId: body?.clientId };
  return changeOwnPlan(ctx, caller, params.id, write, async (tx) => {
    const [begun] = await tx.rows(
      'update users set trial_ends_at = $2 where id = $1 and trial_ends_at is null returning 1',
      [caller.userId, dateIn(ctx, TRIAL_DAYS * DAY)],
    );
    if (!begun) throw new Refusal('trial_used');
  });
}
