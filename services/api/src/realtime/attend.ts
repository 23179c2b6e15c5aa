import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { CLOSE_MISUSE, CLOSE_SIGNED_OUT, CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { parseJson } from '@goodcheck/contracts/json';
import { clientEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import { SECOND, type Cancel } from '@goodcheck/rules/clock';
import type { Context } from '../context';
import { connect } from './connection';
import { createDispatcher, type Dispatcher } from './dispatch';
import type { Feature } from './feature';
import type { Rooms } from './rooms';
import { openWire, type Wire } from './wire';

const HELLO_WITHIN_MS = 10 * SECOND;

export interface Visit {
  wire: Wire;
  /** Resolves once the socket has closed and nothing of it is left. */
  over: Promise<void>;
}

/** Sees one socket through its life. */
export function attend(
  ctx: Context,
  features: Feature[],
  rooms: Rooms,
  socket: WebSocket,
  { socket: tcp, ip }: { socket: Socket; ip: string },
): Visit {
  const undo: Cancel[] = [];
  let queue: Promise<Dispatcher | undefined> | undefined;

  const wire = openWire(socket, tcp, ctx.clock, (message, isBinary) => {
    queue =
      queue?.then((dispatcher) => {
        dispatcher?.receive(message, isBinary);
        // One event for each turn of the event loop, so that a burst holds up no other socket.
        return isBinary ? dispatcher : nextTurn(dispatcher);
      }) ?? greet(message);
  });
  const turnAway = () => wire.close(CLOSE_MISUSE, 'Begin with hello {token, hubId}');
  const stopWaiting = ctx.clock.after(HELLO_WITHIN_MS, turnAway);

  async function greet(message: Buffer) {
    stopWaiting();
    const hello = parseJson(clientEvent, message.toString());
    try {
      if (hello?.type === 'hello')
        return createDispatcher(ctx, features, await connect(ctx, rooms, wire, ip, hello, undo));
      turnAway();
    } catch (err) {
      if (err instanceof Refusal && err.code === 'signed_out') {
        wire.close(CLOSE_SIGNED_OUT, 'Signed out');
      } else {
        ctx.log.warn({ err }, 'A socket could not be let in');
        wire.close(CLOSE_TRY_AGAIN, 'The server is not ready');
      }
    }
    return undefined;
  }

  async function seeOff() {
    stopWaiting();
    await (await queue)?.leave();
    for (const step of undo) step();
  }

  return { wire, over: new Promise((resolve) => socket.once('close', resolve)).then(seeOff) };
}
