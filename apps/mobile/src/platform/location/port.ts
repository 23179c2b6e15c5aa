import type { Place } from '@goodcheck/contracts/weather';

/** Reads this device's position once, asking for permission if it must. */
export type Locate = () => Promise<
  { place: Place; accuracyM: number | null } | 'denied' | 'failed'
>;
