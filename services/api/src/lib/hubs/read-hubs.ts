import type { Hub, HubSummary } from '@goodcheck/contracts/hubs';
import type { Role } from '@goodcheck/contracts/members';
import type { Entitlement } from '@goodcheck/contracts/plans';
import { Refusal } from '@goodcheck/contracts/refusals';
import { hubView } from '@goodcheck/rules/hub-view';
import { planAt } from '@goodcheck/rules/plans';
import type { Caller, Context } from '../../context';
import type { Sql } from '../db/database';
import { countUnread } from '../messages/unread';
import { ENTITLEMENT_OF_H } from '../plans/entitlement';
import { readRoster, requireRole } from './roster';

type HubRow = Pick<Hub, 'id' | 'name' | 'ownerId' | 'lat' | 'lon' | 'templateId' | 'createdAt'>;

export async function readHub(
  { db, clock }: Context,
  { userId }: Caller,
  hubId: string,
): Promise<Hub> {
  const [roster, [row]] = await Promise.all([
    readRoster(db, hubId),
    db.rows<HubRow>(
      `select h.id, name, lat, lon, template_id as "templateId", created_at as "createdAt",
         o.user_id as "ownerId"
       from hubs h join memberships o on o.hub_id = h.id and o.role = 'owner' where h.id = $1`,
      [hubId],
    ),
  ]);
  if (!row) throw new Refusal('not_found');
  return { ...row, ...hubView(roster, requireRole(roster, userId, 'member'), clock.now()) };
}

export async function readHubList(ctx: Context, caller: Caller): Promise<HubSummary[]> {
  const rows = await ctx.db.rows<
    Omit<HubSummary, 'plan' | 'unread'> & { entitlement: Entitlement }
  >(
    `select h.id, h.name, h.template_id as "templateId", m.role, ${ENTITLEMENT_OF_H} as entitlement,
       (select count(*)::int from memberships where hub_id = h.id) as "memberCount"
     from memberships m
     join hubs h on h.id = m.hub_id
     where m.user_id = $1 order by m.joined_at desc`,
    [caller.userId],
  );
  const hubIds = rows.map(({ id }) => id);
  const unread = await countUnread(ctx.db, caller, hubIds);
  return rows.map(({ entitlement, ...row }) => ({
    ...row,
    plan: planAt(entitlement, ctx.clock.now()),
    unread: unread.get(row.id) ?? 0,
  }));
}

/** All of a user's hubs, or only those where they have `role`. */
export async function hubIdsOf(sql: Sql, userId: string, role?: Role): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>(
    'select hub_id as id from memberships where user_id = $1 and role = coalesce($2, role) order by 1',
    [userId, role],
  );
  return rows.map(({ id }) => id);
}
