import { z } from 'zod';
import { id, timestamp } from './fields';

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
