import type { TransceiverCommand } from '@goodcheck/client/voice/ports';

/** Built from this folder by scripts/prepare-public.mts. */
export const WORKER_URL = '/generated/voice/worker.js';
export const WORKLET_URL = '/generated/voice/worklet.js';

export type ProcessorName = 'speaker' | 'microphone';

/** From the page to the Worker. Sound then flows between the Worker and the devices directly. */
export type WorkerMessage =
  | Exclude<TransceiverCommand, { type: 'key' }>
  /** Sending begins from `pressedAt`, which is already past. */
  | { type: 'key'; transmission: number; pressedAt: number }
  | { type: 'microphone'; source: ReadableStream<AudioData> | MessagePort }
  | { type: 'player'; port: MessagePort }
  | { type: 'speaker'; running: boolean };

export type TellWorker = (message: WorkerMessage, transfer?: Transferable[]) => void;
