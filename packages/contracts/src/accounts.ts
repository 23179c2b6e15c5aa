import { z } from 'zod';
import { done, endpoint, listOf } from './endpoint';
import { byId, id, name, timestamp } from './fields';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
/** The name on what a deleted account leaves behind. */
export const DELETED_USER = 'Deleted user';

const badEmail = 'Enter an email address, like you@example.com.';
export const email = z
  .string(badEmail)
  .trim()
  .toLowerCase()
  .max(254, { error: badEmail, abort: true })
  .check(z.email(badEmail));

const signInCode = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email.`);

export const displayName = name(40);
export const deviceName = name(80);

export const user = z.object({
  id,
  displayName: z.string(),
  avatarKey: z.string().nullable(),
  /** Null for a shared device. */
  email: z.string().nullable(),
  /** A kiosk: it belongs to one hub, and has no account of its own to manage. */
  shared: z.boolean(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Email a sign-in code',
  open: true,
  body: z.object({ email }),
  response: done,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a code for a session. With a display name, a new address gets an account',
  open: true,
  body: z.object({
    email,
    code: signInCode,
    displayName: displayName.optional(),
    deviceName: deviceName.optional(),
  }),
  response: session,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  response: done,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  response: user,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the display name',
  body: z.object({ displayName }),
  response: user,
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account. Refused while it owns a hub that has other members',
  response: done,
});

const signedInDevice = z.object({
  id,
  deviceName: z.string(),
  createdAt: timestamp,
  /** The one that is asking. */
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;

export const listSessions = endpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: 'The devices that are signed in, this one first',
  response: listOf(signedInDevice),
});

export const removeSession = endpoint({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'Sign a device out',
  params: byId,
  response: done,
});

export const accountServerEvents = [
  /** The user's own name or picture changed: read it again. */
  z.object({ type: z.literal('profile.changed') }),
] as const;
