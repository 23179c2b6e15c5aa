import { createSignal } from '@goodcheck/client/core/signal';
import type { ClientPorts } from '@goodcheck/client/ports';
import type { TransceiverReport } from '@goodcheck/client/voice/ports';
import type { Clock } from '@goodcheck/rules/clock';
import { createChime } from '../push/chime';
import { createSoundDevices } from './web/devices';
import { watchPressTime } from './web/press-time';
import { startWorker } from './web/start-worker';

/** The page only wires things up: no sample, and none of the socket's frames, passes through it. */
export function createAudio(clock: Clock): Pick<ClientPorts, 'transceiver' | 'sound' | 'chime'> {
  const reports = createSignal<TransceiverReport>();
  const tell = startWorker(clock, reports.emit);
  const pressTime = watchPressTime();
  return {
    transceiver: {
      command: (command) =>
        tell(command.type === 'key' ? { ...command, pressedAt: pressTime() } : command),
      onReport: reports.listen,
    },
    chime: createChime(clock),
    sound: createSoundDevices(tell, reports.emit),
  };
}
