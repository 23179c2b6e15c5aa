import type { Output } from '@goodcheck/contracts/endpoint';
import type { Role } from '@goodcheck/contracts/members';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { listAcks, Severity } from '@goodcheck/contracts/weather';
import { isAdmin } from '@goodcheck/rules/access';
import { dateIn, type Caller, type Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import { readRoster, requireRole } from '../hubs/roster';

async function rosterBehind(ctx: Context, { userId }: Caller, alertId: string, least: Role) {
  const [alert] = await ctx.db.rows<{ hubId: string }>(
    'select hub_id as "hubId" from alerts where id = $1',
    [alertId],
  );
  if (!alert) throw new Refusal('not_found');
  const roster = await readRoster(ctx.db, alert.hubId);
  requireRole(roster, userId, least);
  return roster;
}

/** `seen` is the severity that the member read, which a queued acknowledgment may have fallen behind. */
export async function acknowledge(
  ctx: Context,
  caller: Caller,
  alertId: string,
  seen?: Severity,
): Promise<void> {
  const { userId } = caller;
  const { members } = await rosterBehind(ctx, caller, alertId, 'member');
  const [recorded] = await ctx.db.rows(
    `insert into alert_acks as k (alert_id, hub_id, user_id, severity, acked_at)
     select a.id, hub_id, m.user_id, least(a.severity, $3), $4
     from alerts a join memberships m using (hub_id)
     where a.id = $1 and m.user_id = $2 for key share
     on conflict (alert_id, user_id) do update set severity = excluded.severity, acked_at = $4
       where k.severity < excluded.severity
     returning alert_id`,
    [alertId, userId, seen, dateIn(ctx)],
  );
  if (!recorded) return;
  const adminIds = members.filter(({ role }) => isAdmin(role)).map((admin) => admin.userId);
  sendToUsers(ctx, [userId, ...adminIds], { type: 'alert.acked', alertId, userId });
}

export async function readAcks(
  ctx: Context,
  caller: Caller,
  alertId: string,
): Promise<Output<typeof listAcks>> {
  await rosterBehind(ctx, caller, alertId, 'admin');
  return {
    items: await ctx.db.rows(
      `select k.user_id as "userId", k.acked_at as "ackedAt"
       from alert_acks k join alerts a on a.id = k.alert_id and k.severity >= a.severity
       where a.id = $1 order by k.acked_at`,
      [alertId],
    ),
  };
}
