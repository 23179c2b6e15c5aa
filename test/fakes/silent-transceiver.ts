import { createSignal } from '@goodcheck/client/core/signal';
import { createSocketKeeper } from '@goodcheck/client/link/socket-keeper';
import type { Transceiver, TransceiverReport } from '@goodcheck/client/voice/ports';
import { transmissionOf, writeFrame } from '@goodcheck/contracts/frame';
import { every, systemClock, type Cancel, type Clock } from '@goodcheck/rules/clock';
import NodeSocket from 'ws';

const PACKET_MS = 20;

/** A real socket on real time, with no sound: it sends empty frames by `clock`, and notes what it gets. */
export function createSilentTransceiver(clock: Clock): Transceiver & { played: Set<number> } {
  const reports = createSignal<TransceiverReport>();
  const played = new Set<number>();
  const socket = createSocketKeeper({
    clock: systemClock,
    openSocket: (url) => new NodeSocket(url) as unknown as WebSocket,
    report: reports.emit,
    onFrame: () => undefined,
  });
  let keyed: { transmission: number; stop: Cancel } | undefined;

  return {
    played,
    onReport: reports.listen,
    command(command) {
      switch (command.type) {
        case 'key': {
          const { transmission } = command;
          const frame = writeFrame({
            transmission,
            sequence: 0,
            captureMs: 0,
            last: false,
            packet: new Uint8Array(1),
          });
          keyed = {
            transmission,
            stop: every(clock, PACKET_MS, () => reports.emit({ type: 'frame', frame })),
          };
          break;
        }
        case 'unkey': {
          const ended = keyed;
          ended?.stop();
          if (ended) clock.after(PACKET_MS, () => reports.emit({ ...ended, type: 'unkeyed' }));
          break;
        }
        case 'frame':
          played.add(transmissionOf(command.frame));
          break;
        case 'connect':
        case 'disconnect':
        case 'retry':
        case 'send':
          socket.command(command);
      }
    },
  };
}
