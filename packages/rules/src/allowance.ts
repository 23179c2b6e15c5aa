import { SECOND, type Clock } from './clock';

/** Gives the function that pays for a message, if it can: one, and one more for each kilobyte. */
export function createAllowance(
  clock: Clock,
  { most, perSecond }: { most: number; perSecond: number },
): (bytes: number) => boolean {
  let left = most;
  let countedAt = clock.now();
  return (bytes) => {
    const now = clock.now();
    left = Math.min(most, left + (Math.max(0, now - countedAt) * perSecond) / SECOND);
    countedAt = now;
    const cost = 1 + bytes / 1024;
    if (cost > left) return false;
    left -= cost;
    return true;
  };
}
