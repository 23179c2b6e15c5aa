import { z } from 'zod';

export const plan = z.enum(['free', 'trial', 'pro']);
export type Plan = z.infer<typeof plan>;

/** What a user has been granted, in epoch milliseconds. The plan follows from it and the clock. */
export const entitlement = z.object({
  trialEndsAt: z.number().nullable(),
  proUntil: z.number().nullable(),
});
export type Entitlement = z.infer<typeof entitlement>;
