import { z } from 'zod';
import { id } from './fields';
import { roster } from './roster';

export const PASS_DAYS = 7;

const hex = (bytes: number) => z.hex().length(2 * bytes);
/** Ed25519, as is each signature. */
const publicKey = hex(32);

/** JSON text with its signature. The text is passed on as it is, so that the signature holds. */
const signed = (maxLength: number) =>
  z.object({ text: z.string().max(maxLength), signature: hex(64) });
export type Signed = z.infer<ReturnType<typeof signed>>;

/** The server's word that a device's key is a member's. What the member may do is in the roster. */
export const pass = z.object({
  hubId: id,
  userId: id,
  deviceKey: publicKey,
  /** The pass ends with this session of the user. One that a device has stored may name none. */
  sessionNumber: z.int().optional(),
  /** The user was a member in this version. */
  rosterVersion: z.int(),
  expiresAt: z.number(),
});
export type Pass = z.infer<typeof pass>;
const signedPass = signed(500);

/** The roster that every member carries. A channel's tags mean nothing without that channel's id. */
export const veiledRoster = roster.extend({
  channels: z.array(
    z.object({
      tag: z.string(),
      order: z.int(),
      restricted: z.boolean(),
      memberTags: z.array(z.string()),
    }),
  ),
});
export type VeiledRoster = z.infer<typeof veiledRoster>;
export const signedRoster = signed(48_000);

/** All that a device needs from the server to do without it. */
export const papers = z.object({ serverKey: publicKey, pass: signedPass, roster: signedRoster });
export type Papers = z.infer<typeof papers>;

/** An offer or an answer, from one device to another. A device takes a new id each time it starts. */
export const description = z.object({
  type: z.enum(['offer', 'answer']),
  sdp: z.string(),
  from: id,
  to: id,
});
export type Description = z.infer<typeof description>;

/** A description, signed with the key that the pass names. */
export const greeting = z.object({ pass: signedPass, description: signed(12_000) });
export type Greeting = z.infer<typeof greeting>;

const introduction = { deviceId: id, greeting };

export const passClientEvents = [
  /** Asks for a pass, and to be made known to the hub's other devices on the same network. */
  z.object({ type: z.literal('peer.join'), deviceId: id, deviceKey: publicKey }),
  /** `deviceId` is the receiver's. If that device is not on this network, nothing happens. */
  z.object({ type: z.literal('peer.offer'), ...introduction }),
  z.object({ type: z.literal('peer.answer'), ...introduction }),
] as const;

/** Only for a socket that has sent `peer.join`. Each `deviceId` is the other device's. */
export const passServerEvents = [
  papers.extend({ type: z.literal('peer.pass') }),
  z.object({ type: z.literal('peer.roster'), roster: signedRoster }),
  z.object({ type: z.literal('peer.nearby'), deviceId: id }),
  z.object({ type: z.literal('peer.offer'), ...introduction }),
  z.object({ type: z.literal('peer.answer'), ...introduction }),
] as const;
