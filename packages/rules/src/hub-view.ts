import type { Hub } from '@goodcheck/contracts/hubs';
import type { Member } from '@goodcheck/contracts/members';
import type { Roster } from '@goodcheck/contracts/roster';
import { channelsOpenTo } from './access';
import { daysLeftAt, planAt } from './plans';

/** As much of a member's view of a hub as its roster decides. */
export function hubView(roster: Roster, { userId, role }: Member, now: number) {
  const { entitlement, members } = roster;
  const { trialEndsAt } = entitlement;
  return {
    role,
    plan: planAt(entitlement, now),
    trialEndsAt: trialEndsAt === null ? null : new Date(trialEndsAt).toISOString(),
    daysLeft: daysLeftAt(entitlement, now),
    channels: channelsOpenTo(roster, userId, now),
    members,
  } satisfies Partial<Hub>;
}
