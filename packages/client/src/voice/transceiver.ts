import { createSignal } from '../core/signal';
import { createSocketKeeper, type SocketKeeperOptions } from '../link/socket-keeper';
import type { Transceiver, TransceiverReport } from './ports';

export function createTransceiver(
  options: Pick<SocketKeeperOptions, 'clock' | 'openSocket'>,
): Transceiver {
  const reports = createSignal<TransceiverReport>();
  const socket = createSocketKeeper({ ...options, report: reports.emit, onFrame: () => undefined });
  return {
    onReport: reports.listen,
    command(command) {
      switch (command.type) {
        case 'connect':
        case 'disconnect':
        case 'retry':
        case 'send':
          socket.command(command);
      }
    },
  };
}
