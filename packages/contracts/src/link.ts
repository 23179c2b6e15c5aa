import { z } from 'zod';
import { id } from './fields';
import { refusalBody } from './refusals';

export const REALTIME_PATH = '/v1/realtime';

/** A larger message closes the socket. */
export const MAX_EVENT_BYTES = 256 * 1024;
/** For one user, on one server. */
export const MAX_SOCKETS = 100;

export const linkClientEvents = [
  /** Without a hub, or with one that the user is not in, the socket carries no radio. */
  z.object({
    type: z.literal('hello'),
    token: z.string().max(200),
    hubId: id.nullish(),
    /** The `connectionId` of this device's main socket, whose frames this one may send again. */
    spareOf: id.optional(),
  }),
  z.object({ type: z.literal('ping') }),
] as const;

export const linkServerEvents = [
  z.object({ type: z.literal('ready'), connectionId: id, userId: id, hubId: id.nullable() }),
  z.object({ type: z.literal('pong') }),
  /** Its name, place, plan, channels or members changed, or it is gone: read it again. */
  z.object({ type: z.literal('hub.changed'), hubId: id }),
  /** An event was refused. `clientId` is that event's, if it had one. */
  refusalBody.extend({ type: z.literal('error'), clientId: id.optional() }),
] as const;
