import type { Output } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Bulletin, listAcks, Severity } from '@goodcheck/contracts/weather';
import { isAdmin } from '@goodcheck/rules/access';
import { dateIn, type Caller, type Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import { readRoster, requireRole } from '../hubs/roster';

/** The events at the user's hubs that have this id, or whose latest bulletin has. */
async function eventsNamed({ db }: Context, { userId }: Caller, id: string) {
  const rows = await db.rows<{ eventId: string; hubId: string; bulletin: Bulletin }>(
    `select id as "eventId", hub_id as "hubId", bulletin from alerts join memberships using (hub_id)
     where user_id = $1 and (id::text = lower($2) or $2 = any(message_ids))`,
    [userId, id],
  );
  // Whoever read an earlier bulletin, or the watch before a warning, has not read this one.
  return rows.filter(({ eventId, bulletin }) => eventId === id.toLowerCase() || bulletin.id === id);
}

/** `seen` is the severity that the member read, which a queued acknowledgment may have fallen behind. */
export async function acknowledge(
  ctx: Context,
  caller: Caller,
  id: string,
  seen?: Severity,
): Promise<void> {
  const { userId } = caller;
  const events = await eventsNamed(ctx, caller, id);
  if (events.length === 0) throw new Refusal('not_found');
  for (const { eventId, hubId } of events) {
    const [recorded] = await ctx.db.rows(
      `insert into alert_acks as k (alert_id, hub_id, user_id, severity, acked_at)
       select a.id, hub_id, m.user_id, least(a.severity, $3), $4
       from memberships m join alerts a using (hub_id)
       where a.id = $1 and m.user_id = $2 for key share
       on conflict (alert_id, user_id) do update set severity = excluded.severity, acked_at = $4
         where k.severity < excluded.severity
       returning alert_id`,
      [eventId, userId, seen, dateIn(ctx)],
    );
    if (!recorded) continue;
    const { members } = await readRoster(ctx.db, hubId);
    const adminIds = members.filter(({ role }) => isAdmin(role)).map((admin) => admin.userId);
    sendToUsers(ctx, [userId, ...adminIds], { type: 'alert.acked', eventId, userId });
  }
}

export async function readAcks(
  ctx: Context,
  caller: Caller,
  eventId: string,
): Promise<Output<typeof listAcks>> {
  const [event] = await eventsNamed(ctx, caller, eventId);
  if (!event) throw new Refusal('not_found');
  requireRole(await readRoster(ctx.db, event.hubId), caller.userId, 'admin');
  return {
    items: await ctx.db.rows(
      `select k.user_id as "userId", k.acked_at as "ackedAt"
       from alert_acks k join alerts a on a.id = k.alert_id and k.severity >= a.severity
       where a.id = $1 order by k.acked_at`,
      [event.eventId],
    ),
  };
}
