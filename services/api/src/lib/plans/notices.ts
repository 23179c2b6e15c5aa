import { DAY } from '@goodcheck/rules/clock';
import { planEndsAt } from '@goodcheck/rules/plans';
import { dateIn, type Context } from '../../context';
import type { Sql } from '../db/database';
import { touchHubs } from '../hubs/change-hub';
import { hubIdsOf } from '../hubs/read-hubs';
import { pollSoon } from '../weather/sites';
import { readEntitlement } from './entitlement';

/** Has the members of a user's hubs told that the plan changed, by whichever server looks first. */
export async function notePlanChange(tx: Sql, userId: string): Promise<void> {
  await tx.rows(
    `insert into plan_notices (user_id, due_at) values ($1, '-infinity')
     on conflict (user_id) do update set due_at = excluded.due_at`,
    [userId],
  );
}

export async function announcePlan(ctx: Context, userId: string): Promise<void> {
  const announce = await ctx.db.transaction(async (tx) => {
    await tx.rows('select from users where id = $1 for no key update', [userId]);
    const now = ctx.clock.now();
    const end = planEndsAt(await readEntitlement(tx, userId), now);
    // Next when the days left fall by one. The last such moment is the plan's end.
    const due = end === null ? null : new Date(now + ((end - now) % DAY || DAY));
    await tx.rows('update plan_notices set due_at = $2 where user_id = $1', [userId, due]);
    const hubIds = await hubIdsOf(tx, userId, 'owner');
    const announce = await touchHubs(ctx, tx, hubIds);
    await pollSoon(tx, hubIds);
    return announce;
  });
  announce();
}

/**
 * Tells open screens of what no request brought about: the clock's work, and the operator's.
 * Limits do not wait for it, since they are worked out at each use.
 */
export async function announceDuePlans(ctx: Context): Promise<void> {
  const due = await ctx.db.rows<{ id: string }>(
    'select user_id as id from plan_notices where due_at <= $1 order by due_at',
    [dateIn(ctx)],
  );
  for (const { id } of due) await announcePlan(ctx, id);
}
