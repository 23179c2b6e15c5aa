import type { Entitlement, Plan } from '@goodcheck/contracts/plans';

export interface PlanLimits {
  ownedHubs: number;
  channels: number;
  members: number;
  allCall: boolean;
  latch: boolean;
  weather: boolean;
}

const pro = {
  ownedHubs: Infinity,
  channels: 10,
  members: 20,
  allCall: true,
  latch: true,
  weather: true,
};

export const planLimits: Record<Plan, PlanLimits> = {
  free: { ownedHubs: 1, channels: 2, members: 5, allCall: false, latch: false, weather: false },
  trial: pro,
  pro,
};

/** The plan in force at `now`. Nothing has to run for a trial or a subscription to end. */
export function planAt({ trialEndsAt, proUntil }: Entitlement, now: number): Plan {
  if (now < (proUntil ?? 0)) return 'pro';
  return now < (trialEndsAt ?? 0) ? 'trial' : 'free';
}

export const limitsAt = (entitlement: Entitlement, now: number): PlanLimits =>
  planLimits[planAt(entitlement, now)];
