import { z } from 'zod';
import { done, endpoint } from './endpoint';
import { clientId, id, timestamp } from './fields';

export const role = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof role>;

export const member = z.object({
  userId: id,
  displayName: z.string(),
  avatarKey: z.string().nullable(),
  role,
  /** A kiosk rather than a person. */
  shared: z.boolean(),
  joinedAt: timestamp,
});
export type Member = z.infer<typeof member>;

const byMember = z.object({ id, userId: id });

export const setRole = endpoint({
  method: 'PATCH',
  path: '/hubs/:id/members/:userId',
  summary: 'Make a member an admin, or an admin a member',
  params: byMember,
  body: z.object({ clientId: clientId.optional(), role: role.exclude(['owner']) }),
  response: done,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/hubs/:id/members/:userId',
  summary: 'Remove a member or, with one’s own id, leave the hub',
  params: byMember,
  response: done,
});
