import { randomUUID } from 'node:crypto';
import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Cancel } from '@goodcheck/rules/clock';
import type { Caller, Context } from '../context';
import { identify } from '../lib/accounts/sessions';
import { topics } from '../lib/bus/announce';
import type { Room } from './room';
import type { Rooms } from './rooms';
import type { Wire } from './wire';

/** One signed-in device on this server. */
export interface Connection {
  id: string;
  /** A device's second socket. It is there for speech, and is told nothing more. */
  isSpare: boolean;
  /** Whose speech it carries: its own id, or that of the socket for which it is the spare. */
  deviceId: string;
  caller: Caller;
  ip: string;
  wire: Wire;
  send: (event: ServerEvent) => void;
  /** The hub named in `hello`, for as long as the user is a member of it. */
  room?: Room;
  /** What the device asked to hear, whether or not it may. */
  tuning: Pick<ClientEvent<'tune'>, 'channelId' | 'monitored'>;
  /** The channels of `tuning` that it may hear now. */
  hears: string[];
}

export function requireRoom({ room }: Connection): Room {
  if (!room) throw new Refusal('not_found', 'This socket is on none of your hubs.');
  return room;
}

/** Answers `hello`. What must be undone when the socket closes goes on `undo`, even if this fails. */
export async function connect(
  ctx: Context,
  rooms: Rooms,
  wire: Wire,
  ip: string,
  { token, hubId, spareOf }: ClientEvent<'hello'>,
  undo: Cancel[],
): Promise<Connection> {
  const caller = await identify(ctx, token);
  const { userId, sessionId } = caller;
  const id = randomUUID();
  const isSpare = spareOf !== undefined;

  // `ready` is the first thing that a client hears, and nothing after the subscriptions is lost.
  let early: (string | Buffer)[] | undefined = [];
  const sendText = (text: string | Buffer) => {
    if (early) early.push(text);
    else if (!isSpare) wire.sendText(text);
  };
  const connection: Connection = {
    id,
    isSpare,
    deviceId: spareOf ?? id,
    caller,
    ip,
    wire,
    send: (event) => sendText(JSON.stringify(event)),
    tuning: { channelId: null, monitored: [] },
    hears: [],
  };

  undo.push(await ctx.bus.subscribe(topics.user(userId), sendText));
  undo.push(await ctx.bus.subscribe(topics.connection(id), sendText));
  undo.push(
    await ctx.bus.subscribe(topics.sessions(userId), (ended) => {
      if (ended.includes(sessionId)) wire.close(CLOSE_SIGNED_OUT, 'Signed out');
    }),
  );
  // The session may have ended before that subscription began.
  await identify(ctx, token);
  if (hubId) undo.push(await rooms.enter(hubId, connection));

  const held = early;
  early = undefined;
  const ready: ServerEvent = {
    type: 'ready',
    connectionId: id,
    userId,
    hubId: connection.room?.hubId ?? null,
  };
  wire.sendText(JSON.stringify(ready));
  held.forEach(sendText);
  return connection;
}
