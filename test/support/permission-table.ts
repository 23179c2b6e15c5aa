import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, test } from 'node:test';
import type { InputArgs } from '@goodcheck/client/core/api';
import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import { API_PREFIX, type Endpoint, type Input } from '@goodcheck/contracts/endpoint';
import { clientEvent } from '@goodcheck/contracts/realtime';
import { refusalBody, type Refusal } from '@goodcheck/contracts/refusals';
import { setScene } from './permission-scene';
import { startServer, type TestServer } from './server';
import { dialSocket, type TestSocket } from './socket';

type Scene = Awaited<ReturnType<typeof setScene>>;
type Who = keyof Scene['callers'];
type Turn = Scene & { caller: Scene['callers'][Who] };
/** Who is turned down, and with which code. A caller who is not named must succeed. */
type Refused = Partial<Record<Who, string>>;

const outcomeOf = (request: Promise<unknown>) =>
  request.then(
    () => 'ok',
    (error: unknown) => (error as Refusal).code,
  );

/** Starts a server, and gives the kinds of row. Each row is a test, on a scene of its own. */
export async function openPermissionTable() {
  const unlisted = new Set<string>(clientEvent.options.map(({ shape }) => shape.type.value));
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: TestServer['app'] }).fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && method !== 'OPTIONS') unlisted.add(`${String(method)} ${url}`);
    });
  });
  const server = await startServer();
  after(server.close);

  function row(name: string, refused: Refused, attempt: (turn: Turn) => Promise<string>) {
    unlisted.delete(name);
    void test(name, async () => {
      const scene = await setScene(server);
      const outcomes: Record<string, string> = {};
      for (const [who, caller] of Object.entries(scene.callers)) {
        const outcome = await attempt({ ...scene, caller });
        if (outcome !== 'ok') outcomes[who] = outcome;
      }
      assert.deepEqual(outcomes, refused);
    });
  }

  return {
    server,
    /** The routes and client events that no row has named. */
    unlisted,

    /** `input` is made anew for each caller, so it may create what the route will use up. */
    route: <E extends Endpoint>(
      endpoint: E,
      refused: Refused,
      input?: (turn: Turn) => Input<E> | Promise<Input<E>>,
    ) =>
      row(`${endpoint.method} ${API_PREFIX}${endpoint.path}`, refused, async (turn) => {
        const args = [await input?.(turn)] as InputArgs<E>;
        return outcomeOf(turn.caller.api.call(endpoint, ...args));
      }),

    /** For a route that is not in the contracts, or does not speak JSON. */
    request: (name: string, refused: Refused, send: (turn: Turn) => Promise<unknown>) =>
      row(name, refused, (turn) => outcomeOf(send(turn))),

    /** `send` gives the server's answer, or whether the event had its effect. If not, it was `ignored`. */
    event: (type: string, refused: Refused, send: (socket: TestSocket, turn: Turn) => unknown) =>
      row(type, refused, async (turn) => {
        const socket = await dialSocket(server);
        socket.send({ type: 'hello', token: turn.caller.token, hubId: turn.id });
        const greeting = await Promise.race([socket.closed, socket.next('ready')]);
        if (greeting === CLOSE_SIGNED_OUT) return 'signed_out';
        const answer = await send(socket, turn);
        await socket.close();
        return answer ? (refusalBody.safeParse(answer).data?.code ?? 'ok') : 'ignored';
      }),
  };
}
