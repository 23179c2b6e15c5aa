import { z } from 'zod';
import { done, endpoint, listOf } from './endpoint';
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
  /** The lifetime that it was last given. */
  expiresInHours: z.int(),
  maxUses: z.int().nullable(),
  uses: z.int(),
});
export type Invite = z.infer<typeof invite>;

/** A code as people type or paste it, alone or inside a link or a share text. */
const byCode = z.object({ code: z.string().max(1000) });

const byInvite = z.object({ id, inviteId: id });

const badUses = 'Enter a number from 1 to 1,000.';
export const inviteUses = z.int(badUses).min(1, badUses).max(1000, badUses);
const hours = z
  .int()
  .min(1)
  .max(30 * 24);

export const listInvites = endpoint({
  method: 'GET',
  path: '/hubs/:id/invites',
  summary: 'The invites that can still be used, newest first',
  params: byId,
  response: listOf(invite),
});

export const createInvite = endpoint({
  method: 'POST',
  path: '/hubs/:id/invites',
  summary: 'Create an invite',
  params: byId,
  body: z.object({
    clientId,
    maxUses: inviteUses.nullish(),
    expiresInHours: hours.default(7 * 24),
  }),
  response: invite,
});

export const updateInvite = endpoint({
  method: 'PATCH',
  path: '/hubs/:id/invites/:inviteId',
  summary: 'Change an open invite’s use limit, or its expiry counted from now',
  params: byInvite,
  body: z.object({ clientId, maxUses: inviteUses.nullable(), expiresInHours: hours }).partial(),
  response: invite,
});

export const revokeInvite = endpoint({
  method: 'DELETE',
  path: '/hubs/:id/invites/:inviteId',
  summary: 'Revoke an invite',
  params: byInvite,
  response: done,
});

const invitedHub = hub.pick({ name: true, templateId: true }).extend({
  memberCount: z.int(),
  /** `joined` if the reader is a member already. */
  seat: z.enum(['free', 'full', 'joined']),
});
export type InvitedHub = z.infer<typeof invitedHub>;

export const previewInvite = endpoint({
  method: 'GET',
  path: '/invites/:code',
  summary: 'The hub that an invite leads to',
  params: byCode,
  response: invitedHub,
});

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/:code/accept',
  summary: 'Join an invite’s hub',
  params: byCode,
  response: hub,
});
