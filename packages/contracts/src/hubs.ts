import { z } from 'zod';
import { channel } from './channels';
import { done, endpoint, listOf } from './endpoint';
import { byId, clientId, id, name, timestamp } from './fields';
import { member, role } from './members';
import { plan } from './plans';
import { templateId } from './templates';

export const hubName = name(60);

/** A hub as one member sees it. */
export const hub = z.object({
  id,
  name: z.string(),
  ownerId: id,
  plan,
  trialEndsAt: timestamp.nullable(),
  /** Of the plan, by the server's clock, rounded up. Null on Free. */
  daysLeft: z.int().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  templateId: templateId.nullable(),
  createdAt: timestamp,
  /** The reader's own. */
  role,
  /** Only those that the reader may open, in dial order. */
  channels: z.array(channel),
  members: z.array(member),
});
export type Hub = z.infer<typeof hub>;

const hubSummary = hub
  .pick({ id: true, name: true, plan: true, role: true, templateId: true })
  .extend({
    memberCount: z.int(),
    /** Messages, counted up to 100 in each thread. */
    unread: z.int(),
  });
export type HubSummary = z.infer<typeof hubSummary>;

export const listHubs = endpoint({
  method: 'GET',
  path: '/hubs',
  summary: 'The hubs that the user belongs to',
  response: listOf(hubSummary),
});

export const createHub = endpoint({
  method: 'POST',
  path: '/hubs',
  summary: 'Create a hub, with as many of its template’s channels as the plan allows',
  body: z.object({ clientId, name: hubName, templateId: templateId.nullish() }),
  response: hub,
});

export const getHub = endpoint({
  method: 'GET',
  path: '/hubs/:id',
  summary: 'A hub with its plan, channels and members',
  params: byId,
  response: hub,
});

const degrees = (what: string, max: number) => {
  const error = `Enter a ${what} from -${max} to ${max}.`;
  return z.number(error).min(-max, error).max(max, error).nullish();
};

export const updateHub = endpoint({
  method: 'PATCH',
  path: '/hubs/:id',
  summary: 'Rename a hub, or set or clear its location',
  params: byId,
  body: z
    .object({
      clientId: clientId.optional(),
      name: hubName.optional(),
      lat: degrees('latitude', 90),
      lon: degrees('longitude', 180),
    })
    .refine(({ lat, lon }) => typeof lat === typeof lon, 'Give latitude and longitude together.'),
  response: hub,
});

export const transferHub = endpoint({
  method: 'POST',
  path: '/hubs/:id/transfer',
  summary: 'Make another member the owner. The old owner stays as an admin',
  params: byId,
  body: z.object({ clientId: clientId.optional(), userId: id }),
  response: hub,
});

export const deleteHub = endpoint({
  method: 'DELETE',
  path: '/hubs/:id',
  summary: 'Delete a hub and everything in it',
  params: byId,
  response: done,
});
