import { z } from 'zod';
import { clientId, id } from './fields';
import { floorClientEvents } from './floor';
import { messageClientEvents } from './messages';
import { signedRoster } from './passes';
import { presenceClientEvents } from './presence';
import { tallyClientEvents } from './tally';

export const MAX_NEARBY_PHOTO_BYTES = 2 * 1024 * 1024;

const [tune, floorRequest, , floorHeard] = floorClientEvents;
const [messageSend] = messageClientEvents;

/** Counts a device's presses, since news of them can arrive twice and out of order. */
const turn = z.int().positive();
const side = z.int().positive();

/** What a device tells a peer. Most of it is what it would have told the server. */
export const peerEvent = z.discriminatedUnion('type', [
  /** First on each link, and again on each change. `cloud`: its socket to the server is up. */
  z.object({ type: z.literal('peer.state'), cloud: z.boolean(), rosterVersion: z.int() }),
  z.object({ type: z.literal('peer.roster'), roster: signedRoster }),
  tune,
  /** Repeated for as long as the press lasts. */
  floorRequest.required().extend({
    /** Null for All Call, which may be made from a channel that the peer must not know of. */
    channelId: id.nullable(),
    turn,
    /** The server was asked too, and decides for every device that can reach it. */
    viaServer: z.boolean(),
  }),
  z.object({ type: z.literal('floor.release'), turn }),
  floorHeard,
  ...presenceClientEvents,
  ...tallyClientEvents,
  z.object({
    ...messageSend.shape,
    /** In place of a time, since two devices' clocks may differ. */
    ageMs: z.uint32(),
    photo: z
      .object({ width: side, height: side, bytes: side.max(MAX_NEARBY_PHOTO_BYTES) })
      .nullable(),
  }),
  /** Asks for a photo's bytes from here on. One binary message answers, or `photo.gone`. */
  z.object({ type: z.literal('photo.next'), clientId, from: z.uint32() }),
  z.object({ type: z.literal('photo.gone') }),
  /** The message is stored, with its photo. */
  z.object({ type: z.literal('message.received'), clientId }),
]);

type AnyPeerEvent = z.infer<typeof peerEvent>;
export type PeerEvent<T extends AnyPeerEvent['type'] = AnyPeerEvent['type']> = Extract<
  AnyPeerEvent,
  { type: T }
>;
