import { z } from 'zod';
import { id } from './fields';

/** Names rather than values, since each theme has its own readable shade of each. */
export const channelColour = z.enum([
  'orange',
  'blue',
  'yellow',
  'green',
  'violet',
  'red',
  'teal',
  'lime',
  'pink',
  'sand',
]);
export type ChannelColour = z.infer<typeof channelColour>;

export const channel = z.object({
  id,
  hubId: id,
  name: z.string(),
  colour: channelColour,
  /** Its number on the dial, from 1. The same for every member. */
  order: z.int(),
  restricted: z.boolean(),
  /** Who may open it while it is restricted, besides the admins. */
  memberIds: z.array(id),
  /** Past the plan's limit: its history can be read, and nobody can talk or post. */
  readOnly: z.boolean(),
});
export type Channel = z.infer<typeof channel>;
