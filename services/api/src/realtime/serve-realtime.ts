import websocket from '@fastify/websocket';
import { CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { MAX_EVENT_BYTES, REALTIME_PATH } from '@goodcheck/contracts/link';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { attend } from './attend';
import { featureMakers } from './features';
import { createRooms } from './rooms';

/** `closeTimeout` is how long a client has to answer a close before it is cut off. */
const socketOptions = { maxPayload: MAX_EVENT_BYTES, closeTimeout: 2000 };

export async function serveRealtime(app: FastifyInstance, ctx: Context): Promise<void> {
  const features = featureMakers.map((make) => make(ctx));
  const rooms = createRooms(ctx, (room) => {
    for (const feature of features) feature.roomChanged?.(room);
  });
  const attended = new Set<Promise<void>>();

  function closeAll(reason: string) {
    for (const socket of app.websocketServer.clients) socket.close(CLOSE_TRY_AGAIN, reason);
  }

  await app.register(websocket, {
    options: socketOptions,
    // ws has already begun to close the socket, with a code that names the fault.
    errorHandler: (err) => ctx.log.debug({ err }, 'A socket broke the protocol'),
    async preClose() {
      closeAll('The server is stopping');
      await Promise.all(attended);
      rooms.close();
    },
  });
  // A client that reconnects catches up on all it missed. One left connected would never know.
  ctx.bus.onLost(() => closeAll('The server is not ready'));

  app.get(REALTIME_PATH, { websocket: true }, async (socket) => {
    const attending = attend(ctx, features, rooms, socket);
    attended.add(attending);
    await attending;
    attended.delete(attending);
  });
}
