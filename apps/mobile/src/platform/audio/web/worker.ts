import { createTransceiver, type TransceiverCore } from '@goodcheck/client/voice/transceiver';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import { systemClock } from '@goodcheck/rules/clock';
import type { WorkerMessage } from './messages';

let player: MessagePort | undefined;

async function readTrack(track: ReadableStream<AudioData>, capture: TransceiverCore['capture']) {
  const reader = track.getReader();
  for (let block = await reader.read(); !block.done; block = await reader.read()) {
    const pcm = new Float32Array(block.value.numberOfFrames);
    block.value.copyTo(pcm, { planeIndex: 0, format: 'f32-planar' });
    block.value.close();
    capture(pcm);
  }
}

function handle({ command, capture, setSpeaker }: TransceiverCore, message: WorkerMessage) {
  switch (message.type) {
    case 'microphone':
      if (message.source instanceof ReadableStream) void readTrack(message.source, capture);
      else message.source.onmessage = ({ data }: MessageEvent<Float32Array>) => capture(data);
      break;
    case 'player':
      player?.close();
      player = message.port;
      break;
    case 'speaker':
      setSpeaker(message.running);
      break;
    default:
      command(message);
  }
}

const loading = loadWasmCodec().then((codec) =>
  createTransceiver({
    codec,
    clock: systemClock,
    openSocket: (url) => new WebSocket(url),
    play: (command) => player?.postMessage(command),
    report: (report) => postMessage(report),
  }),
);

onmessage = async ({ data }: MessageEvent<WorkerMessage>) => handle(await loading, data);
