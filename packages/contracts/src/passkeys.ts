import { z } from 'zod';
import { deviceName, session } from './accounts';
import { done, endpoint, listOf } from './endpoint';
import { byId, id, timestamp } from './fields';

const passkey = z.object({
  id,
  /** The device that it was made on. */
  deviceName: z.string(),
  createdAt: timestamp,
  lastUsedAt: timestamp.nullable(),
});
export type Passkey = z.infer<typeof passkey>;

// WebAuthn's JSON forms, cut down to the parts that every browser and phone supports.
const bytes = z.string().regex(/^[\w-]+$/, 'Use base64url, without padding.');
const publicKey = z.literal('public-key');
const requirement = z.enum(['required', 'preferred', 'discouraged']).optional();

const creationOptions = z.object({
  challenge: bytes,
  timeout: z.int().optional(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: bytes, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: z.string(), id: bytes })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirement,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirement,
    })
    .optional(),
});
export type CreationOptions = z.infer<typeof creationOptions>;

const requestOptions = z.object({
  challenge: bytes,
  timeout: z.int().optional(),
  rpId: z.string().optional(),
  userVerification: requirement,
});
export type RequestOptions = z.infer<typeof requestOptions>;

const credential = z.object({ id: bytes.max(1400), rawId: bytes, type: publicKey });

const newCredential = credential.extend({
  response: z.object({ clientDataJSON: bytes, attestationObject: bytes.max(10_000) }),
});
export type NewCredential = z.infer<typeof newCredential>;

const signedCredential = credential.extend({
  response: z.object({ clientDataJSON: bytes, authenticatorData: bytes, signature: bytes }),
});
export type SignedCredential = z.infer<typeof signedCredential>;

export const startPasskeySignIn = endpoint({
  method: 'POST',
  path: '/auth/passkey/options',
  summary: 'A challenge for signing in with a passkey',
  open: true,
  response: requestOptions,
});

export const verifyPasskey = endpoint({
  method: 'POST',
  path: '/auth/passkey/verify',
  summary: 'Trade a signed challenge for a session',
  open: true,
  body: z.object({ credential: signedCredential, deviceName: deviceName.optional() }),
  response: session,
});

export const startPasskeyCreation = endpoint({
  method: 'POST',
  path: '/me/passkeys/options',
  summary: 'A challenge for making a passkey',
  response: creationOptions,
});

export const addPasskey = endpoint({
  method: 'POST',
  path: '/me/passkeys',
  summary: 'Register a new passkey',
  body: z.object({ credential: newCredential, deviceName }),
  response: done,
});

export const listPasskeys = endpoint({
  method: 'GET',
  path: '/me/passkeys',
  summary: 'The user’s passkeys',
  response: listOf(passkey),
});

export const removePasskey = endpoint({
  method: 'DELETE',
  path: '/me/passkeys/:id',
  summary: 'Remove a passkey',
  params: byId,
  response: done,
});
