import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { createAlarm, type Clock } from '@goodcheck/rules/clock';
import type { SocketCommand, SocketReport } from '../voice/ports';

/** Silence before a ping, and the wait for any answer. A dead link shows in 9 s, or 1.8 s on air. */
const IDLE = { quietMs: 5000, answerMs: 4000 };
const ON_AIR = { quietMs: 300, answerMs: 1500 };
const HANDSHAKE_MS = 8000;
const FIRST_RETRY_MS = 400;
const LAST_RETRY_MS = 8000;
/** About 200 ms of speech. Behind more than this, a frame would be too late to be of use. */
const BACKLOG_BYTES = 1200;

export interface SocketKeeperOptions {
  clock: Clock;
  openSocket: (url: string) => WebSocket;
  report: (report: SocketReport) => void;
  onFrame: (frame: Uint8Array) => void;
}

export interface SocketKeeper {
  command: (command: SocketCommand) => void;
  sendFrame: (frame: Uint8Array<ArrayBuffer>) => void;
  /** While on air the link is checked more often, so that a talker soon learns it is gone. */
  setOnAir: (onAir: boolean) => void;
}

/** Keeps one socket to the server alive: heartbeats, and reconnection with jittered backoff. */
export function createSocketKeeper(options: SocketKeeperOptions): SocketKeeper {
  const { clock, openSocket, report, onFrame } = options;
  const alarm = createAlarm(clock);
  let target: { url: string; hello: ClientEvent<'hello'> } | undefined;
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  let heardAt = 0;
  let answerBy = Infinity;
  let pace = IDLE;

  function send(event: ClientEvent) {
    if (ready) socket?.send(JSON.stringify(event));
  }

  function hangUp(signedOut = false) {
    alarm.clear();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    ready = false;
    answerBy = Infinity;
    report({ type: 'down', signedOut });
  }

  function lose(closeCode?: number) {
    const signedOut = closeCode === CLOSE_SIGNED_OUT;
    if (signedOut) target = undefined;
    hangUp(signedOut);
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS);
    if (target) alarm.set(ceiling * (0.5 + Math.random() / 2), dial);
  }

  function probe(answerMs: number) {
    // Asking again must not put off the verdict on an earlier ping.
    if (answerBy <= clock.now() + answerMs) return;
    answerBy = clock.now() + answerMs;
    send({ type: 'ping' });
    alarm.set(answerMs, lose);
  }

  function watch() {
    const quietMs = Math.max(0, clock.now() - heardAt);
    if (quietMs >= pace.quietMs || answerBy < Infinity) probe(pace.answerMs);
    else alarm.set(pace.quietMs - quietMs, watch);
  }

  function receive({ data }: MessageEvent<string | ArrayBuffer>) {
    heardAt = clock.now();
    if (answerBy < Infinity) {
      answerBy = Infinity;
      watch();
    }
    if (typeof data !== 'string') {
      onFrame(new Uint8Array(data));
      return;
    }
    const event = JSON.parse(data) as ServerEvent;
    if (event.type === 'ready') {
      ready = true;
      failures = 0;
      watch();
    }
    if (event.type !== 'pong') report({ type: 'event', event });
  }

  function dial() {
    if (!target) return;
    const hello = JSON.stringify(target.hello);
    socket = openSocket(target.url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => socket?.send(hello);
    socket.onmessage = receive;
    socket.onclose = ({ code }) => lose(code);
    // Every error is followed by a close.
    socket.onerror = () => undefined;
    alarm.set(HANDSHAKE_MS, lose);
  }

  return {
    command(command) {
      if (command.type === 'send') {
        send(command.event);
        return;
      }
      if (command.type !== 'retry') {
        hangUp();
        target = command.type === 'connect' ? command : undefined;
      }
      failures = 0;
      if (!socket) dial();
      else if (ready) probe(ON_AIR.answerMs);
    },
    sendFrame(frame) {
      // React Native's socket has no bufferedAmount, and must still send.
      if (ready && socket && !(socket.bufferedAmount > BACKLOG_BYTES)) socket.send(frame);
    },
    setOnAir(onAir) {
      pace = onAir ? ON_AIR : IDLE;
      if (ready && onAir) watch();
    },
  };
}
