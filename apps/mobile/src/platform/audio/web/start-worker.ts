import type { TransceiverReport } from '@goodcheck/client/voice/ports';
import { SECOND, type Clock } from '@goodcheck/rules/clock';
import { WORKER_URL, type TellWorker } from './messages';

const RETRY_MS = 2 * SECOND;

/** Messages wait until the Worker has started, which on a poor network may take several tries. */
export function startWorker(clock: Clock, report: (report: TransceiverReport) => void): TellWorker {
  const waiting: Parameters<TellWorker>[] = [];
  let started: Worker | undefined;

  const tell: TellWorker = (message, transfer = []) => {
    if (started) started.postMessage(message, transfer);
    else waiting.push([message, transfer]);
  };

  function attempt() {
    const worker = new Worker(WORKER_URL, { type: 'module' });
    worker.onerror = () => {
      worker.terminate();
      clock.after(RETRY_MS, attempt);
    };
    worker.onmessage = () => {
      started = worker;
      worker.onerror = null;
      worker.onmessage = ({ data }: MessageEvent<TransceiverReport>) => report(data);
      for (const message of waiting.splice(0)) tell(...message);
    };
  }

  attempt();
  return tell;
}
