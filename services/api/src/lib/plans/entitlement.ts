import type { Entitlement } from '@goodcheck/contracts/plans';
import type { Sql } from '../db/database';

/** SQL for the {@link Entitlement} of the `users` row named `u`. */
const ENTITLEMENT_OF_U = `json_build_object(
  'trialEndsAt', floor(extract(epoch from u.trial_ends_at) * 1000),
  'proUntil', floor(extract(epoch from u.pro_until) * 1000))`;

/** SQL for that of the `hubs` row named `h`, which is its owner's. */
export const ENTITLEMENT_OF_H = `(
  select ${ENTITLEMENT_OF_U} from memberships o join users u on u.id = o.user_id
  where o.hub_id = h.id and o.role = 'owner')`;

export async function readEntitlement(sql: Sql, userId: string): Promise<Entitlement> {
  const row = await sql.one<{ entitlement: Entitlement }>(
    `select ${ENTITLEMENT_OF_U} as entitlement from users u where id = $1`,
    [userId],
  );
  return row.entitlement;
}

/** Works out again, from a user's subscriptions and grant, how long they have Pro. */
export async function settlePro(tx: Sql, userId: string): Promise<void> {
  await tx.rows(
    `update users set pro_until = (
       select max(current_period_end) from subscriptions
       where user_id = $1 and status in ('active', 'past_due'))
     where id = $1`,
    [userId],
  );
}
