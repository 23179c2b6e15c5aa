import { z } from 'zod';
import { endpoint, listOf } from './endpoint';
import { clientId, id, timestamp } from './fields';

export const RING_MS = 30_000;
/** How long a call waits for a socket, or for a path between the two devices, to come back. */
export const RECOVER_MS = 20_000;

const kind = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof kind>;

/** What only a device can know. */
const fault = z.enum(['no_route', 'no_microphone', 'lost']);
export type CallFault = z.infer<typeof fault>;

const call = z.object({
  id,
  callerId: id,
  callerName: z.string(),
  callerAvatarKey: z.string().nullable(),
  calleeId: id,
  calleeName: z.string(),
  calleeAvatarKey: z.string().nullable(),
  /** A hub that the two share. Null once it is deleted. */
  hubName: z.string().nullable(),
  kind,
  state: z.enum(['ringing', 'active', 'ended', 'missed', 'declined']),
  /** Null where `state` says it all. */
  reason: z.enum(['busy', 'cancelled', ...fault.options]).nullable(),
  startedAt: timestamp,
  answeredAt: timestamp.nullable(),
  endedAt: timestamp.nullable(),
});
export type Call = z.infer<typeof call>;

export const listCalls = endpoint({
  method: 'GET',
  path: '/calls',
  summary: 'The user’s last 100 calls in all hubs, newest first',
  response: listOf(call),
});

const iceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServer>;

const signal = z.object({
  description: z
    .object({
      type: z.enum(['offer', 'answer']),
      sdp: z.string().max(64 * 1024),
      /** Counts the offers from 1. An answer repeats its offer's. */
      round: z.int(),
    })
    .optional(),
  candidate: z
    .object({
      candidate: z.string().max(1024),
      sdpMid: z.string().max(64).nullish(),
      sdpMLineIndex: z.int().nullish(),
    })
    .optional(),
});
export type CallSignal = z.infer<typeof signal>;

/** Passes between the two sockets that hold an active call. The caller makes every offer. */
const signalEvent = signal.extend({ type: z.literal('call.signal'), callId: id });

export const callClientEvents = [
  /** Inviting someone who is ringing the user answers their call. */
  z.object({ type: z.literal('call.invite'), clientId, calleeId: id, kind }),
  /** A user has one call at a time, so this and `call.end` need not name it. */
  z.object({
    type: z.literal('call.answer'),
    callId: id.optional(),
    accept: z.boolean().optional(),
  }),
  /** Cancels, declines or hangs up. */
  z.object({ type: z.literal('call.end'), callId: id.optional(), reason: fault.optional() }),
  /** Asks for the `call.state` of that call or, with no id, of one that is ringing the user. */
  z.object({ type: z.literal('call.check'), callId: id.optional() }),
  /** Moves a device's call to its new socket. Both sides get `call.state`, and negotiate afresh. */
  z.object({ type: z.literal('call.resume'), callId: id }),
  signalEvent,
] as const;

export const callServerEvents = [
  call.extend({ type: z.literal('call.incoming') }),
  call.extend({
    type: z.literal('call.state'),
    /** The sockets that hold the call. The user's other devices stay out of it. */
    connectionIds: z.array(id),
    /** Empty unless the call is active and the server has a TURN relay. */
    iceServers: z.array(iceServer),
  }),
  signalEvent,
] as const;
