import type { Socket } from 'node:net';
import { API_PREFIX } from '@goodcheck/contracts/endpoint';
import type { FastifyInstance } from 'fastify';
import type { Panel } from './dev-page';

export function cloudPanel(app: FastifyInstance): Panel {
  let cut = false;
  const links = new Set<Socket>();
  // The push hook's sockets are spared, since they would not come back.
  app.websocketServer.on('connection', (_, { url, socket }) => {
    if (url?.startsWith(API_PREFIX)) links.add(socket.once('close', () => links.delete(socket)));
  });
  app.addHook('onRequest', ({ url, socket }, _reply, done) => {
    if (cut && url.startsWith(API_PREFIX)) socket.destroy();
    else done();
  });
  return {
    title: 'Cloud',
    status: () =>
      cut
        ? 'Cut. Tabs that were open on one hub carry on in Local mode, until they are reloaded.'
        : 'Up. To try Local mode, open the same hub in two tabs, then cut it.',
    buttons: {
      'Cut the cloud'() {
        cut = true;
        for (const socket of links) socket.destroy();
      },
      'Restore the cloud': () => (cut = false),
    },
  };
}
