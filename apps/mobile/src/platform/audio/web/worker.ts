import { createTransceiver } from '@goodcheck/client/voice/transceiver';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import { systemClock } from '@goodcheck/rules/clock';
import type { WorkerMessage } from './messages';

/** As much as a listener's player will catch up on. */
const REWIND_MS = 250;

const unsent: { pcm: Float32Array; at: number }[] = [];
let player: MessagePort | undefined;

const { command, capture, isKeyed, setSpeaker } = createTransceiver({
  codec: await loadWasmCodec(),
  clock: systemClock,
  openSocket: (url) => new WebSocket(url),
  play: (order) => player?.postMessage(order),
  report: (report) => postMessage(report),
});

function hear(pcm: Float32Array) {
  const now = systemClock.now();
  if (!isKeyed()) unsent.push({ pcm: pcm.slice(), at: now });
  while (unsent[0] && unsent[0].at < now - REWIND_MS) unsent.shift();
  capture(pcm);
}

async function readTrack(track: ReadableStream<AudioData>) {
  const reader = track.getReader();
  let pcm = new Float32Array(0);
  for (let block = await reader.read(); !block.done; block = await reader.read()) {
    const { numberOfFrames } = block.value;
    if (pcm.length !== numberOfFrames) pcm = new Float32Array(numberOfFrames);
    block.value.copyTo(pcm, { planeIndex: 0, format: 'f32-planar' });
    block.value.close();
    hear(pcm);
  }
}

onmessage = ({ data: message }: MessageEvent<WorkerMessage>) => {
  switch (message.type) {
    case 'key':
      command(message);
      for (const { pcm, at } of unsent.splice(0)) if (at >= message.pressedAt) capture(pcm);
      break;
    case 'microphone':
      if (message.source instanceof ReadableStream) void readTrack(message.source);
      else message.source.onmessage = ({ data }: MessageEvent<Float32Array>) => hear(data);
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
};

postMessage('started');
