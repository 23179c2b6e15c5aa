import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientId, id, timestamp } from './fields';
import { hub } from './hubs';
import { plan } from './plans';

const subscription = z.object({
  status: z.enum(['trialing', 'active', 'past_due', 'canceled']),
  currentPeriodEnd: timestamp,
});
export type Subscription = z.infer<typeof subscription>;

const ownPlan = z.object({
  plan,
  /** By the server's clock, rounded up. Null on Free. */
  daysLeft: z.int().nullable(),
  trialUsed: z.boolean(),
  /** The latest from a store. Pro without one is the operator's grant. */
  subscription: subscription.nullable(),
  /** The hubs that the plan covers: those that the user owns. */
  hubIds: z.array(id),
});
export type OwnPlan = z.infer<typeof ownPlan>;

export const getOwnPlan = endpoint({
  method: 'GET',
  path: '/me/plan',
  summary: 'The user’s own plan, trial and subscription',
  response: ownPlan,
});

export const startTrial = endpoint({
  method: 'POST',
  path: '/hubs/:id/trial',
  summary: 'Start the owner’s one free trial of Pro',
  params: byId,
  body: z.object({ clientId: clientId.optional() }).nullish(),
  response: hub,
});

export const reportReceipt = endpoint({
  method: 'POST',
  path: '/hubs/:id/receipts',
  summary: 'Have a store’s receipt verified, and set the owner’s subscription from it',
  params: byId,
  body: z.object({
    clientId: clientId.optional(),
    receipt: z
      .string()
      .max(32_000)
      .regex(/^[ -~\s]+$/, 'That is not a store’s receipt.'),
  }),
  response: hub,
});
