import { z } from 'zod';
import { channel } from './channels';
import { id } from './fields';
import { member } from './members';
import { entitlement } from './plans';

/** A user's sessions are numbered from 1 to `begun`. Those that are not `live` have ended. */
const sessionNumbers = z.object({ begun: z.int(), live: z.array(z.int()) });
export type SessionNumbers = z.infer<typeof sessionNumbers>;

/** All that decides who may do what in one hub. */
export const roster = z.object({
  hubId: id,
  /** Rises with each change. */
  version: z.int(),
  /** The owner's. */
  entitlement,
  members: z.array(member),
  channels: z.array(channel.omit({ readOnly: true })),
  /** By member. Only passes are judged by it, so a roster that is read for less goes without. */
  sessions: z.record(id, sessionNumbers).optional(),
});
export type Roster = z.infer<typeof roster>;
