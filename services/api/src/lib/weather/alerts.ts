import type { Output } from '@goodcheck/contracts/endpoint';
import { Refusal } from '@goodcheck/contracts/refusals';
import type {
  Alert,
  Bulletin,
  listAlerts,
  listOwnAlerts,
  WeatherStatus,
} from '@goodcheck/contracts/weather';
import { DAY, MINUTE, SECOND } from '@goodcheck/rules/clock';
import { limitsAt } from '@goodcheck/rules/plans';
import { requiresAck, WEATHER_LIMIT_REASON, worstFirst } from '@goodcheck/rules/weather';
import { dateIn, type Caller, type Context } from '../../context';
import { readRoster, requireRole } from '../hubs/roster';
import { S_HAS_WEATHER } from './sites';

/** A list is stale once its poll is this late, even if nothing has failed. */
const OVERDUE_MS = 5 * MINUTE;
/** Offices use an event's number again the next year, so ended events are not kept long. */
const KEPT_MS = 7 * DAY;

type Row = Pick<Alert, 'eventId' | 'hubId' | 'hubName' | 'site'> & {
  bulletin: Bulletin;
  /** The members who have not acknowledged it. */
  awaited: string[];
};

export const readActiveAlerts = (ctx: Context, hubIds: string[]): Promise<Row[]> =>
  ctx.db.rows<Row>(
    `select a.id as "eventId", h.id as "hubId", h.name as "hubName", a.bulletin,
       json_build_object('lat', h.lat, 'lon', h.lon) as site,
       array(
         select user_id from memberships where hub_id = h.id
         except select user_id from alert_acks where alert_id = a.id and severity >= a.severity
       ) as awaited
     from alerts a join hubs h on h.id = a.hub_id
     where a.hub_id = any($2) and a.live and a.ends_at > $1
     order by a.id`,
    [dateIn(ctx), hubIds],
  );

export const alertFor = (userId: string, { bulletin, awaited, ...row }: Row): Alert => ({
  ...row,
  ...bulletin,
  requiresAck: requiresAck(bulletin.severity),
  acked: !awaited.includes(userId),
});

export async function readOwnAlerts(
  ctx: Context,
  { userId }: Caller,
  onlyHubId?: string,
): Promise<Output<typeof listOwnAlerts>> {
  const freshFor = ctx.settings.WEATHER_POLL_SECONDS * SECOND + OVERDUE_MS;
  const hubs = await ctx.db.rows<WeatherStatus>(
    `select hub_id as "hubId", checked_at as "checkedAt", covered,
       case when covered and checked_at < $4 then checked_at else stale_since end as "staleSince"
     from weather_sites s join memberships m using (hub_id)
     where m.user_id = $2 and hub_id = coalesce($3, hub_id) and ${S_HAS_WEATHER}`,
    [dateIn(ctx), userId, onlyHubId, dateIn(ctx, -freshFor)],
  );
  const rows = await readActiveAlerts(
    ctx,
    hubs.map(({ hubId }) => hubId),
  );
  const items = rows.map((row) => alertFor(userId, row)).sort(worstFirst);
  return { items, hubs, now: dateIn(ctx).toISOString() };
}

/** Refuses all but the members of a hub whose plan has weather. */
export async function requireWeather(ctx: Context, caller: Caller, hubId: string): Promise<void> {
  const roster = await readRoster(ctx.db, hubId);
  requireRole(roster, caller.userId, 'member');
  if (!limitsAt(roster.entitlement, ctx.clock.now()).weather)
    throw new Refusal('plan_limit', WEATHER_LIMIT_REASON);
}

export async function readHubAlerts(
  ctx: Context,
  caller: Caller,
  hubId: string,
): Promise<Output<typeof listAlerts>> {
  await requireWeather(ctx, caller, hubId);
  const { items, hubs } = await readOwnAlerts(ctx, caller, hubId);
  return { hubId, checkedAt: null, staleSince: null, covered: true, ...hubs[0], items };
}

export const clearOldAlerts = (ctx: Context): Promise<unknown> =>
  ctx.db.rows('delete from alerts where ends_at < $1', [dateIn(ctx, -KEPT_MS)]);
