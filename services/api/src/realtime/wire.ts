import { randomInt } from 'node:crypto';
import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import { CLOSE_MISUSE } from '@goodcheck/contracts/close-codes';
import { createAllowance } from '@goodcheck/rules/allowance';
import { every, SECOND, type Clock } from '@goodcheck/rules/clock';

const HEARTBEAT_MS = 10 * SECOND;
const MISSED_HEARTBEATS = 2;

/** A talker sends about 105 messages a second. */
const ALLOWANCE = { most: 2000, perSecond: 400 };
const UNSENT_BYTES = 1024 * 1024;

/** Each socket picks its own, so that a crowd's answers do not all come at once. */
const FRAMES_BETWEEN_PINGS = [50, 100] as const;
/** A listener is behind once a ping is this overdue, with this many frames queued after it. */
const BEHIND = { ms: 400, frames: 20 };

/** One client's socket, kept from costing the others anything if it is dead, slow or flooding. */
export interface Wire {
  sendText: (text: string | Buffer) => void;
  /** In one write. False if the listener is behind, and so goes without. */
  sendFrames: (frames: Buffer[], now: number) => boolean;
  close: (code: number, reason: string) => void;
}

export function openWire(
  socket: WebSocket,
  tcp: Socket,
  clock: Clock,
  onMessage: (message: Buffer, isBinary: boolean) => void,
): Wire {
  const spend = createAllowance(clock, ALLOWANCE);
  const framesBetweenPings = randomInt(...FRAMES_BETWEEN_PINGS);
  let missedHeartbeats = 0;
  let pingedAt: number | undefined;
  let framesSincePing = 0;
  let bestRoundTripMs: number | undefined;

  const isClogged = () => socket.bufferedAmount > UNSENT_BYTES;

  function ping() {
    pingedAt = clock.now();
    framesSincePing = 0;
    socket.ping();
  }

  function afford(message: Buffer): boolean {
    missedHeartbeats = 0;
    if (!spend(message.length)) {
      socket.close(CLOSE_MISUSE, 'Too many messages');
      socket.pause();
    }
    return socket.readyState === socket.OPEN;
  }

  const stopHeartbeat = every(clock, HEARTBEAT_MS, () => {
    if (missedHeartbeats++ >= MISSED_HEARTBEATS) socket.terminate();
    else if (pingedAt === undefined) ping();
  });
  socket.on('close', stopHeartbeat);
  socket.on('message', (message: Buffer, isBinary) => {
    if (afford(message)) onMessage(message, isBinary);
  });
  socket.on('ping', afford);
  socket.on('pong', (message) => {
    // Each pong lets more frames out, and a client that reads nothing can still send one.
    if (isClogged()) socket.terminate();
    if (!afford(message) || pingedAt === undefined) return;
    bestRoundTripMs = Math.min(bestRoundTripMs ?? Infinity, Math.max(0, clock.now() - pingedAt));
    pingedAt = undefined;
  });
  ping();

  return {
    sendText(text) {
      if (isClogged()) socket.terminate();
      else socket.send(text, { binary: false });
    },
    // The kernel would queue minutes of speech before `bufferedAmount` showed any. A ping waits in
    // that same queue, so its answer tells how far the listener has really got.
    sendFrames(frames, now) {
      const overdueMs = now - (pingedAt ?? now) - (bestRoundTripMs ?? 0);
      if (overdueMs > BEHIND.ms && framesSincePing >= BEHIND.frames) return false;
      tcp.cork();
      for (const frame of frames) socket.send(frame);
      framesSincePing += frames.length;
      if (framesSincePing >= framesBetweenPings && pingedAt === undefined) ping();
      tcp.uncork();
      return true;
    },
    close: (code, reason) => socket.close(code, reason),
  };
}
