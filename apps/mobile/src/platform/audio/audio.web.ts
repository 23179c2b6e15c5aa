import { createSignal } from '@goodcheck/client/core/signal';
import type { ClientPorts } from '@goodcheck/client/ports';
import type { TransceiverReport } from '@goodcheck/client/voice/ports';
import { createSoundDevices } from './web/devices';
import { WORKER_URL, type TellWorker } from './web/messages';

/** The page only wires things up: no frame and no sample passes through its thread. */
export function createAudio(): Pick<ClientPorts, 'transceiver' | 'sound'> {
  const reports = createSignal<TransceiverReport>();
  const worker = new Worker(WORKER_URL, { type: 'module' });
  worker.onmessage = ({ data }: MessageEvent<TransceiverReport>) => reports.emit(data);
  const tell: TellWorker = (message, transfer = []) => worker.postMessage(message, transfer);
  return {
    transceiver: { command: (command) => tell(command), onReport: reports.listen },
    sound: createSoundDevices(tell, reports.emit),
  };
}
