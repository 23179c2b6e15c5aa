import websocket from '@fastify/websocket';
import { CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { MAX_EVENT_BYTES, REALTIME_PATH } from '@goodcheck/contracts/link';
import { TALK_CAP_MS } from '@goodcheck/contracts/floor';
import { every, type Cancel } from '@goodcheck/rules/clock';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { attend, type Visit } from './attend';
import { featureMakers } from './features';
import { createRooms } from './rooms';

const DRAIN_ROUND_MS = 100;

const socketOptions = {
  maxPayload: MAX_EVENT_BYTES,
  /** How long a client has to answer a close before it is cut off. */
  closeTimeout: 2000,
};

export async function serveRealtime(app: FastifyInstance, ctx: Context): Promise<void> {
  const features = featureMakers.map((make) => make(ctx));
  const rooms = createRooms(ctx, (room) => {
    for (const feature of features) feature.roomChanged?.(room);
  });
  const visits = new Set<Visit>();
  let stopDraining: Cancel | undefined;

  /** Sends each device away as soon as it is neither talking nor hearing speech. */
  function drain(deadline: number) {
    const spared = new Set(
      ctx.clock.now() < deadline ? rooms.engaged().map(({ wire }) => wire) : [],
    );
    for (const { wire } of visits)
      if (!spared.has(wire)) wire.close(CLOSE_TRY_AGAIN, 'The server is stopping');
  }

  await app.register(websocket, {
    options: socketOptions,
    // ws has already begun to close the socket, with a code that names the fault.
    errorHandler: (err) => ctx.log.debug({ err }, 'A socket broke the protocol'),
    preClose(done) {
      const deadline = ctx.clock.now() + TALK_CAP_MS;
      stopDraining = every(ctx.clock, DRAIN_ROUND_MS, () => drain(deadline));
      drain(deadline);
      done();
    },
  });
  app.addHook('onClose', async () => {
    await Promise.all([...visits].map(({ over }) => over));
    stopDraining?.();
    rooms.close();
  });

  // A client that reconnects catches up on all it missed. One left connected would never know.
  ctx.bus.onLost(() => {
    for (const { wire } of visits) wire.close(CLOSE_TRY_AGAIN, 'The server is not ready');
  });

  app.get(REALTIME_PATH, { websocket: true }, async (socket, request) => {
    const visit = attend(ctx, features, rooms, socket, request);
    visits.add(visit);
    ctx.metrics.sockets.inc();
    await visit.over;
    visits.delete(visit);
    ctx.metrics.sockets.dec();
  });
}
