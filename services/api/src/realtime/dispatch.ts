import { id } from '@goodcheck/contracts/fields';
import { CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { parseJson } from '@goodcheck/contracts/json';
import { clientEvent, type ClientEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Context } from '../context';
import type { Connection } from './connection';
import type { Feature } from './feature';

/** For each feature. Only a database that has stopped answering lets this many gather. */
const MOST_WAITING = 2500;

const anything = z.unknown();
const withClientId = z.object({ clientId: id });

type Handler = (connection: Connection, event: ClientEvent) => unknown;

export interface Dispatcher {
  receive: (message: Buffer, isBinary: boolean) => void;
  /** Resolves when every feature has seen the connection off. */
  leave: () => Promise<unknown>;
}

/** Hands a connection's messages to the features, each in a lane of its own. */
export function createDispatcher(
  ctx: Context,
  features: Feature[],
  connection: Connection,
): Dispatcher {
  const lanes = features.map((feature) => ({ feature, inTurn: pLimit(1) }));
  const frameLanes = lanes.filter(({ feature }) => feature.frame);

  function refuse(err: unknown, input?: unknown) {
    if (!(err instanceof Refusal)) ctx.log.error({ err }, 'A socket event failed');
    const { body } = err instanceof Refusal ? err : new Refusal('server_error');
    connection.send({ type: 'error', ...body, ...withClientId.safeParse(input).data });
  }

  function run({ inTurn }: (typeof lanes)[number], task: () => unknown, input?: unknown) {
    if (inTurn.pendingCount > MOST_WAITING)
      connection.wire.close(CLOSE_TRY_AGAIN, 'Too far behind');
    return inTurn(task).catch((error: unknown) => refuse(error, input));
  }

  function receiveEvent(input: unknown) {
    const { data: event, error } = clientEvent.safeParse(input);
    if (error) {
      const [issue] = error.issues;
      refuse(new Refusal('invalid', issue?.message, issue?.path.join('.')), input);
      return;
    }
    for (const lane of lanes) {
      const handle = lane.feature.events?.[event.type] as Handler | undefined;
      if (handle) void run(lane, () => handle(connection, event), event);
    }
  }

  function receiveFrame(frame: Buffer) {
    const arrivedAt = ctx.clock.now();
    for (const lane of frameLanes) {
      const handle = () => lane.feature.frame?.(connection, frame, arrivedAt);
      if (lane.inTurn.activeCount === 0) handle();
      else void run(lane, handle);
    }
  }

  const runHook = (hook: 'arrived' | 'left') =>
    Promise.all(lanes.map((lane) => run(lane, () => lane.feature[hook]?.(connection))));

  void runHook('arrived');
  return {
    receive: (message, isBinary) =>
      isBinary ? receiveFrame(message) : receiveEvent(parseJson(anything, message.toString())),
    leave: () => runHook('left'),
  };
}
