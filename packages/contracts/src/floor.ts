import { z } from 'zod';
import { id, timestamp } from './fields';
import { refusalBody } from './refusals';

export const MAX_MONITORED = 4;
export const TALK_CAP_MS = 60_000;
export const LATCH_CAP_MS = 600_000;
/** A floor whose holder sends no frame for this long is freed. */
export const SILENCE_MS = 2_000;

/** Names one press. The talker picks it at random, so that frames can leave before any answer. */
const transmission = z.uint32();
const packetMs = z.literal([10, 20]);
export type PacketMs = z.infer<typeof packetMs>;

export const floorClientEvents = [
  z.object({
    type: z.literal('tune'),
    /** Null while the radio is off or cannot make sound. */
    channelId: id.nullable(),
    monitored: z.array(id).max(MAX_MONITORED),
  }),
  z.object({
    type: z.literal('floor.request'),
    channelId: id,
    /** If left out, the server picks one and names it in `floor.granted`. */
    transmission: transmission.optional(),
    latch: z.boolean().optional(),
    allCall: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('floor.release'),
    channelId: id,
    /** If given, a newer press on the same channel is left alone. */
    transmission: transmission.optional(),
  }),
  /** A receipt: this device's player is sounding the transmission. */
  z.object({ type: z.literal('floor.heard'), transmission }),
] as const;

export const floorServerEvents = [
  z.object({ type: z.literal('floor.granted'), channelId: id, transmission, limitMs: z.int() }),
  z.object({ type: z.literal('floor.busy'), channelId: id, transmission, talkerName: z.string() }),
  refusalBody.extend({ type: z.literal('floor.refused'), channelId: id, transmission }),
  /** The floor was taken from its holder. */
  z.object({
    type: z.literal('floor.cut'),
    transmission,
    reason: z.enum(['cap', 'silence', 'allCall', 'access']),
    /** The admin whose All Call took it. */
    talkerName: z.string().optional(),
  }),
  /** Sent on tuning in and on each change, always ahead of the transmission's frames. */
  z.object({
    type: z.literal('floor.state'),
    channelId: id,
    talkerId: id.nullable(),
    talkerName: z.string().optional(),
    startedAt: timestamp.optional(),
    transmission: transmission.optional(),
    allCall: z.boolean().optional(),
  }),
  /** For the talker: how many other members have sent a receipt, of how many are tuned in. */
  z.object({ type: z.literal('floor.reach'), transmission, reached: z.int(), listening: z.int() }),
  /** How many other members can hear the channel. */
  z.object({ type: z.literal('channel.listeners'), channelId: id, listening: z.int() }),
  /** The packet length to send from now on. It is 10 ms until a busy server asks for 20. */
  z.object({ type: z.literal('relay.pace'), packetMs }),
  /** This device's frames are being held up: send each on a spare socket too, for this long. */
  z.object({ type: z.literal('relay.spare'), forMs: z.number() }),
] as const;
