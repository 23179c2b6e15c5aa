import { z } from 'zod';
import { id, timestamp } from './fields';

const presence = z.object({
  userId: id,
  hubId: id,
  state: z.enum(['online', 'busy', 'offline']),
  /** Null for a member who has never been on the hub. */
  lastSeen: timestamp.nullable(),
  /** Whether the server says so, or a peer. */
  mode: z.enum(['cloud', 'local']),
  /** Null with the radio off, and also for a reader who cannot open that channel. */
  channelId: id.nullable(),
  /** The two ways to be busy. */
  inCall: z.boolean(),
  busyByChoice: z.boolean(),
});
export type Presence = z.infer<typeof presence>;

export const presenceClientEvents = [
  /** Holds on all of the user's devices and hubs, until it is set again. */
  z.object({ type: z.literal('presence.set'), state: z.enum(['online', 'busy']) }),
] as const;

export const presenceServerEvents = [
  /** One for each member after `ready`, and then one for each change. */
  presence.extend({ type: z.literal('presence.update') }),
] as const;
