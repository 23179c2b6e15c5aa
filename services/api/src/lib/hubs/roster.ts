import type { Member, Role } from '@goodcheck/contracts/members';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { findMember, isAdmin } from '@goodcheck/rules/access';
import type { Sql } from '../db/database';
import { ENTITLEMENT_OF_H } from '../plans/entitlement';

/** Reads a roster in one statement, so that its parts agree. Refuses if the hub is gone. */
async function selectRoster(sql: Sql, hubId: string, moreColumns = ''): Promise<Roster> {
  const [roster] = await sql.rows<Roster>(
    `select h.id as "hubId", h.version,
       ${ENTITLEMENT_OF_H} as entitlement,
       array(
         select json_build_object(
           'userId', u.id, 'displayName', u.display_name, 'avatarKey', u.avatar_key,
           'role', m.role, 'shared', u.shared,
           'joinedAt', to_char(m.joined_at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
         from memberships m join users u on u.id = m.user_id
         where m.hub_id = h.id order by m.joined_at, u.id) as members,
       array(
         select json_build_object(
           'id', c.id, 'hubId', c.hub_id, 'name', c.name, 'colour', c.colour,
           'order', c.position, 'restricted', c.restricted,
           'memberIds', array(select user_id from channel_access where channel_id = c.id order by 1))
         from channels c where c.hub_id = h.id order by c.position) as channels
       ${moreColumns}
     from hubs h where h.id = $1`,
    [hubId],
  );
  if (!roster) throw new Refusal('not_found');
  return roster;
}

export const readRoster = (sql: Sql, hubId: string): Promise<Roster> => selectRoster(sql, hubId);

/** The roster that the server signs for Local mode. */
export const readRosterWithSessions = (sql: Sql, hubId: string): Promise<Roster> =>
  selectRoster(
    sql,
    hubId,
    `, (select json_object_agg(u.id, json_build_object(
          'begun', u.sessions_begun,
          'live', array(select number from sessions where user_id = u.id order by 1)))
        from memberships m join users u on u.id = m.user_id where m.hub_id = h.id) as sessions`,
  );

/** Refuses a user below the role `least`. To a stranger, the hub does not exist. */
export function requireRole(roster: Roster, userId: string, least: Role): Member {
  const member = findMember(roster, userId);
  if (!member) throw new Refusal('not_found');
  if (least === 'admin' && !isAdmin(member.role)) throw new Refusal('admins_only');
  if (least === 'owner' && member.role !== 'owner') throw new Refusal('owner_only');
  return member;
}

export const memberIdsOf = ({ members }: Roster): string[] => members.map(({ userId }) => userId);
