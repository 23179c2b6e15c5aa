import { createSignal } from '@goodcheck/client/core/signal';
import type { Push, PushService } from '@goodcheck/client/push/push-service';

export const PUSH_HOOK_PATH = '/dev/push';

export type PushCommand = { holding: boolean } | { push: Push };

/** Passes pushes on, holds them back or delivers made-up ones, as the dev server's hook says. */
export function createFakePush(serverUrl: string, Socket = WebSocket): PushService {
  const received = createSignal<Push>();
  const held: Push[] = [];
  let holding = false;

  function obey(command: PushCommand) {
    if ('push' in command) received.emit(command.push);
    else holding = command.holding;
    if (!holding) held.splice(0).forEach(received.emit);
  }

  return {
    onReceive: received.listen,
    register(socket) {
      const hook = new Socket(serverUrl.replace(/^http/, 'ws') + PUSH_HOOK_PATH);
      hook.onmessage = ({ data }: MessageEvent<string>) => obey(JSON.parse(data) as PushCommand);
      const stop = socket((push) => (holding ? held.push(push) : received.emit(push)));
      return () => {
        stop();
        hook.close();
      };
    },
  };
}
