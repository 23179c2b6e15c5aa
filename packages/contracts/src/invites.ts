import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientId, id, timestamp } from './fields';
import { hub } from './hubs';

/** No two of these look alike: 0, 1, 2, 5, 8, B, I, L, O, S, U and Z are left out. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTVWXY';
export const INVITE_LENGTH = 8;

const invite = z.object({
  id,
  hubId: id,
  code: z.string(),
  url: z.string(),
  expiresAt: timestamp,
  maxUses: z.int().nullable(),
  uses: z.int(),
});
export type Invite = z.infer<typeof invite>;

/** A code as people type or paste it, alone or inside a link or a share text. */
const byCode = z.object({ code: z.string().max(1000) });

export const createInvite = endpoint({
  method: 'POST',
  path: '/hubs/:id/invites',
  summary: 'Create an invite',
  params: byId,
  body: z.object({
    clientId,
    maxUses: z.int().min(1).max(1000).nullish(),
    expiresInHours: z
      .int()
      .min(1)
      .max(30 * 24)
      .default(7 * 24),
  }),
  response: invite,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/:code/accept',
  summary: 'Join an invite’s hub',
  params: byCode,
  response: hub,
});
