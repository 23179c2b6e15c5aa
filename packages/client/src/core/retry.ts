import { Refusal } from '@goodcheck/contracts/refusals';
import { SECOND } from '@goodcheck/rules/clock';

/** Whether the same request may work later. Any other failure is for good. */
export const isPassing = (error: unknown): boolean =>
  error instanceof Refusal && (error.status >= 500 || error.code === 'rate_limited');

export const retryDelayMs = (failures: number): number =>
  Math.min(250 * 2 ** failures, 30 * SECOND);
