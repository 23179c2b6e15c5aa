import { CLOSE_MISUSE, CLOSE_SIGNED_OUT, CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { clientEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import { SECOND, type Cancel } from '@goodcheck/rules/clock';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { connect } from './connection';
import { createDispatcher, parseJson, type Dispatcher } from './dispatch';
import type { Feature } from './feature';
import type { Rooms } from './rooms';
import { openWire } from './wire';

const HELLO_WITHIN_MS = 10 * SECOND;

/** Sees one socket through its life, and resolves when nothing of it is left. */
export async function attend(
  ctx: Context,
  features: Feature[],
  rooms: Rooms,
  socket: WebSocket,
): Promise<void> {
  const undo: Cancel[] = [];
  let greeted: Promise<Dispatcher | undefined> | undefined;

  const wire = openWire(socket, ctx.clock, (message, isBinary) => {
    if (greeted) void greeted.then((dispatcher) => dispatcher?.receive(message, isBinary));
    else greeted = greet(message);
  });
  const turnAway = () => wire.close(CLOSE_MISUSE, 'Begin with hello {token, hubId}');
  const stopWaiting = ctx.clock.after(HELLO_WITHIN_MS, turnAway);

  async function greet(message: Buffer) {
    stopWaiting();
    const { data: hello } = clientEvent.safeParse(parseJson(message));
    try {
      if (hello?.type === 'hello')
        return createDispatcher(ctx, features, await connect(ctx, rooms, wire, hello, undo));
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

  await new Promise((resolve) => socket.once('close', resolve));
  stopWaiting();
  await (await greeted)?.leave();
  for (const step of undo) step();
}
