import { z } from 'zod';
import { done, endpoint } from './endpoint';
import { byId, clientId, id, name } from './fields';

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

/** The colour that a new channel starts with. */
export const unusedColour = (others: Pick<Channel, 'colour'>[]): ChannelColour =>
  channelColour.options.find((each) => others.every(({ colour }) => colour !== each)) ?? 'orange';

/** What an admin chooses about a channel. */
export const channelSettings = z.object({
  name: name(30),
  colour: channelColour,
  /** The channels between its old number and this one move along by one. */
  order: z.int().min(1),
  restricted: z.boolean(),
  memberIds: z.array(id).max(100),
});
export type ChannelSettings = z.infer<typeof channelSettings>;

export const createChannel = endpoint({
  method: 'POST',
  path: '/hubs/:id/channels',
  summary: 'Add a channel, by default at the end of the dial',
  params: byId,
  body: channelSettings.partial().extend({ clientId, name: channelSettings.shape.name }),
  response: channel,
});

export const updateChannel = endpoint({
  method: 'PATCH',
  path: '/channels/:id',
  summary: 'Change a channel’s name, colour, number or access',
  params: byId,
  body: channelSettings.extend({ clientId }).partial(),
  response: channel,
});

export const deleteChannel = endpoint({
  method: 'DELETE',
  path: '/channels/:id',
  summary: 'Delete a channel and its messages',
  params: byId,
  response: done,
});
