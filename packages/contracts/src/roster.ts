import { z } from 'zod';
import { channel } from './channels';
import { id } from './fields';
import { member } from './members';
import { entitlement } from './plans';

/** All that decides who may do what in one hub. */
export const roster = z.object({
  hubId: id,
  /** Rises with each change. */
  version: z.int(),
  /** The owner's. */
  entitlement,
  members: z.array(member),
  channels: z.array(channel.omit({ readOnly: true })),
});
export type Roster = z.infer<typeof roster>;
