import type { Entitlement, Plan } from '@goodcheck/contracts/plans';
import { DAY } from './clock';

export const TRIAL_DAYS = 14;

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

export const HUB_LIMIT_REASON = `The Free plan has ${planLimits.free.ownedHubs} hub. Pro has as many as you need.`;
export const CHANNEL_LIMIT_REASON = `A hub has up to ${planLimits.free.channels} channels on Free, and ${pro.channels} on Pro.`;

/** The plan in force at `now`. Nothing has to run for a trial or a subscription to end. */
export function planAt({ trialEndsAt, proUntil }: Entitlement, now: number): Plan {
  if (now < (proUntil ?? 0)) return 'pro';
  return now < (trialEndsAt ?? 0) ? 'trial' : 'free';
}

export const limitsAt = (entitlement: Entitlement, now: number): PlanLimits =>
  planLimits[planAt(entitlement, now)];

/** When the plan in force runs out, unless it is renewed. Free never does. */
export function planEndsAt(entitlement: Entitlement, now: number): number | null {
  const { trialEndsAt: trial, proUntil: pro } = entitlement;
  return { free: null, trial, pro }[planAt(entitlement, now)];
}

export function daysLeftAt(entitlement: Entitlement, now: number): number | null {
  const end = planEndsAt(entitlement, now);
  return end === null ? null : Math.ceil((end - now) / DAY);
}
