import type { Push } from '@goodcheck/client/push/push-service';
import type { FastifyInstance } from 'fastify';
import { PUSH_HOOK_PATH, type PushCommand } from '../../app/fake-push';
import type { Panel } from './dev-page';

/** Serves the fake push service's hook. A POST to it delivers its body to every open app. */
export function pushPanel(app: FastifyInstance): Panel {
  const apps = new Set<{ send: (text: string) => void }>();
  let holding = false;

  function tell(command: PushCommand) {
    for (const socket of apps) socket.send(JSON.stringify(command));
  }
  function hold(on: boolean) {
    holding = on;
    tell({ holding });
  }

  app.get(PUSH_HOOK_PATH, { websocket: true }, (socket) => {
    apps.add(socket.on('close', () => apps.delete(socket)));
    tell({ holding });
  });
  app.post<{ Body: Push }>(PUSH_HOOK_PATH, ({ body }) => {
    tell({ push: body });
    return { apps: apps.size };
  });

  return {
    title: 'Push',
    status: () =>
      `Pushes are ${holding ? 'held back from' : 'delivered to'} ${apps.size} open apps. Hold them, call from a second tab, and deliver them late.`,
    buttons: { 'Hold pushes': () => hold(true), 'Deliver pushes': () => hold(false) },
  };
}
