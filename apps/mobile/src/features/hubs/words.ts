import type { Hub } from '@goodcheck/contracts/hubs';
import type { Role } from '@goodcheck/contracts/members';
import type { Plan } from '@goodcheck/contracts/plans';
import { planLimits } from '@goodcheck/rules/plans';

export const roleNames: Record<Role, string> = { owner: 'Owner', admin: 'Admin', member: 'Member' };
export const planNames: Record<Plan, string> = { free: 'Free', trial: 'Pro trial', pro: 'Pro' };

export const seatsTaken = ({ members, plan }: Hub): string =>
  `${members.length} of ${planLimits[plan].members} members`;
