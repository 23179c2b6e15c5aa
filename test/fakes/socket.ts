import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';

/** The server's end of a socket that a client has opened. */
export interface FarEnd {
  events: ClientEvent[];
  frames: Uint8Array[];
  closed: boolean;
  bufferedAmount: number;
  /** Opens the socket and answers its hello. */
  accept: () => void;
  deliver: (message: ServerEvent | Uint8Array) => void;
  hangUp: (code?: number) => void;
}

interface Handlers {
  onopen?: () => void;
  onmessage?: (event: { data: string | ArrayBuffer }) => void;
  onclose?: (event: { code: number }) => void;
}

/** Sockets with no network under them, for tests that run on a manual clock. */
export function createFakeSockets(): { opened: FarEnd[]; openSocket: () => WebSocket } {
  const opened: FarEnd[] = [];
  return {
    opened,
    openSocket() {
      const socket: FarEnd &
        Handlers & { send: (data: string | Uint8Array) => void; close: () => void } = {
        events: [],
        frames: [],
        closed: false,
        bufferedAmount: 0,
        send(data) {
          if (typeof data === 'string') socket.events.push(JSON.parse(data) as ClientEvent);
          else socket.frames.push(data);
        },
        close: () => void (socket.closed = true),
        accept() {
          socket.onopen?.();
          socket.deliver({
            type: 'ready',
            connectionId: 'connection',
            userId: 'user',
            hubId: null,
          });
        },
        deliver: (message) =>
          socket.onmessage?.({
            data: message instanceof Uint8Array ? message.slice().buffer : JSON.stringify(message),
          }),
        hangUp: (code = 1006) => socket.onclose?.({ code }),
      };
      opened.push(socket);
      return socket as unknown as WebSocket;
    },
  };
}
