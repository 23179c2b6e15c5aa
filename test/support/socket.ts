import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { readFrame, writeFrame, type Frame } from '@goodcheck/contracts/frame';
import { REALTIME_PATH } from '@goodcheck/contracts/link';
import { serverEvent, type ClientEvent, type ServerEvent } from '@goodcheck/contracts/realtime';
import { WebSocket } from 'ws';

/** Only ends a failing test. */
const LIMIT_MS = 20_000;
const FILLER = new Uint8Array(40).fill(7);

type EventType = ServerEvent['type'];
type Wish = Omit<ClientEvent<'floor.request'>, 'type' | 'channelId'>;

export interface TestPress {
  transmission: number;
  /** Sends one frame, stamped with the time since the press. */
  speak: (packet?: Uint8Array, captureMs?: number) => void;
  /** Sends frames all at once, stamped so far apart that no slow machine can make one late. */
  burst: (count: number) => void;
  /** Sends a frame every 10 ms until `release`, or until the socket closes. */
  keepSpeaking: (packet?: Uint8Array) => void;
  verdict: () => Promise<ServerEvent<'floor.granted' | 'floor.busy' | 'floor.refused'>>;
  release: () => void;
}

/** A raw client of the socket, with none of the app's logic. It checks events against the contracts. */
export interface TestSocket {
  ws: WebSocket;
  tcp: Socket;
  /** Everything received so far. */
  events: ServerEvent[];
  frames: Frame[];
  send: (event: ClientEvent) => void;
  /** The earliest such event that no call has taken yet, whether it has come or is still to come. */
  next: <T extends EventType>(
    type: T | T[],
    where?: (event: ServerEvent<T>) => unknown,
  ) => Promise<ServerEvent<T>>;
  /** Every such event so far. */
  all: <T extends EventType>(type: T) => ServerEvent<T>[];
  /** A round trip: afterwards, all that the server had already sent is here. */
  flush: () => Promise<unknown>;
  /** Waits for the server's answer, so the channel must be newly tuned and open to the user. */
  tune: (channelId: string, monitored?: string[]) => Promise<void>;
  press: (channelId: string, wish?: Wish) => TestPress;
  /** Gives the close code. */
  closed: Promise<number>;
  close: () => Promise<number>;
}

interface Target {
  url: string;
  headers?: Record<string, string>;
}

/** Waits for a WebSocket to open, and gives the connection under it. */
export async function opened(ws: WebSocket): Promise<Socket> {
  const [[answer]] = await Promise.all([
    once(ws, 'upgrade') as Promise<[IncomingMessage]>,
    once(ws, 'open'),
  ]);
  return answer.socket;
}

/** A socket that has not said hello. It closes with its server. */
export async function dialSocket({ url, headers }: Target): Promise<TestSocket> {
  const ws = new WebSocket(url.replace(/^http/, 'ws') + REALTIME_PATH, { headers });
  const events: ServerEvent[] = [];
  const untaken = new Set<ServerEvent>();
  const frames: Frame[] = [];
  const closed = new Promise<number>((resolve) => ws.on('close', resolve));
  const send = (event: ClientEvent) => ws.send(JSON.stringify(event));

  // Every error is followed by a close.
  ws.setMaxListeners(0).on('error', () => undefined);
  ws.on('message', (data: Buffer, isBinary) => {
    const frame = isBinary && readFrame(data);
    if (frame) {
      frames.push(frame);
      return;
    }
    const event = serverEvent.parse(JSON.parse(data.toString()));
    events.push(event);
    untaken.add(event);
  });

  async function next<T extends EventType>(
    type: T | T[],
    where: (event: ServerEvent<T>) => unknown = () => true,
  ) {
    const types: EventType[] = Array.isArray(type) ? type : [type];
    const signal = AbortSignal.timeout(LIMIT_MS);
    for (;;) {
      for (const event of untaken as Set<ServerEvent<T>>)
        if (types.includes(event.type) && where(event) && untaken.delete(event)) return event;
      await once(ws, 'message', { signal }).catch(() => {
        throw new Error(
          `No ${types.join(' or ')} came. The last events: ${JSON.stringify(events.slice(-5))}`,
        );
      });
    }
  }

  function press(
    channelId: string,
    { transmission = randomInt(2 ** 32), ...wish }: Wish = {},
  ): TestPress {
    const pressedAt = performance.now();
    let sequence = 0;
    let speaking: NodeJS.Timeout | undefined;
    const speak = (packet: Uint8Array = FILLER, captureMs = performance.now() - pressedAt) => {
      ws.send(writeFrame({ transmission, sequence: sequence++, captureMs, last: false, packet }));
    };
    send({ type: 'floor.request', channelId, transmission, ...wish });
    return {
      transmission,
      speak,
      burst(count) {
        for (let sent = 0; sent < count; sent++) speak(FILLER, sequence * LIMIT_MS);
      },
      keepSpeaking(packet) {
        speaking = setInterval(() => speak(packet), 10);
        void closed.then(() => clearInterval(speaking));
      },
      verdict: () =>
        next(
          ['floor.granted', 'floor.busy', 'floor.refused'],
          (event) => event.transmission === transmission,
        ),
      release() {
        clearInterval(speaking);
        send({ type: 'floor.release', channelId, transmission });
      },
    };
  }

  return {
    ws,
    tcp: await opened(ws),
    events,
    frames,
    send,
    next,
    press,
    closed,
    all: <T extends EventType>(type: T) =>
      events.filter((event): event is ServerEvent<T> => event.type === type),
    flush() {
      send({ type: 'ping' });
      return next('pong');
    },
    async tune(channelId, monitored = []) {
      const earlier = events.length;
      send({ type: 'tune', channelId, monitored });
      await next(
        'floor.state',
        (state) => state.channelId === channelId && events.includes(state, earlier),
      );
    },
    close() {
      ws.terminate();
      return closed;
    },
  };
}

/** A socket that has said hello and had its `ready`. `server` may be a proxy in front of one. */
export async function openSocket(
  server: Target,
  { token }: { token: string },
  hubId?: string,
): Promise<TestSocket & { ready: ServerEvent<'ready'> }> {
  const socket = await dialSocket(server);
  socket.send({ type: 'hello', token, hubId });
  return { ...socket, ready: await socket.next('ready') };
}
