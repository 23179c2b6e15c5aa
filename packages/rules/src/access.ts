import type { Channel } from '@goodcheck/contracts/channels';
import type { Member, Role } from '@goodcheck/contracts/members';
import type { Roster } from '@goodcheck/contracts/roster';
import { limitsAt } from './plans';

/** `read` is history only. `talk` is also hearing, talking and posting. */
export type Access = 'none' | 'read' | 'talk';

export const isAdmin = (role: Role): boolean => role !== 'member';

export const findMember = (
  { members }: Pick<Roster, 'members'>,
  userId: string,
): Member | undefined => members.find((member) => member.userId === userId);

export function mayOpen(
  member: Pick<Member, 'userId' | 'role' | 'shared'>,
  channel: Pick<Channel, 'restricted' | 'memberIds'>,
): boolean {
  const listed = !member.shared && channel.memberIds.includes(member.userId);
  return !channel.restricted || listed || isAdmin(member.role);
}

/** The one access rule, for REST, socket, relay and peers alike. */
export function channelAccess(
  roster: Roster,
  userId: string,
  channelId: string,
  now: number,
): Access {
  const member = findMember(roster, userId);
  const channel = roster.channels.find(({ id }) => id === channelId);
  if (!member || !channel || !mayOpen(member, channel)) return 'none';
  return channel.order > limitsAt(roster.entitlement, now).channels ? 'read' : 'talk';
}

/** The channels that a user may open, in dial order. */
export function channelsOpenTo(roster: Roster, userId: string, now: number): Channel[] {
  return roster.channels.flatMap((channel) => {
    const access = channelAccess(roster, userId, channel.id, now);
    return access === 'none' ? [] : [{ ...channel, readOnly: access === 'read' }];
  });
}
