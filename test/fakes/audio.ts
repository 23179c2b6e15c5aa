import type { ClientPorts } from '@goodcheck/client/ports';
import { SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import { createEngine } from '@goodcheck/client/voice/engine';
import type { SoundState, Tone } from '@goodcheck/client/voice/ports';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import type { Clock } from '@goodcheck/rules/clock';
import NodeSocket from 'ws';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AUDIBLE, levelsOf, sines } from '../support/pitch';

const BLOCK_MS = 10;
const BLOCK = BLOCK_MS * SAMPLES_PER_MS;
const codec = loadWasmCodec();

export interface NodeAudio extends Pick<ClientPorts, 'transceiver' | 'sound'> {
  /** `sound.state`, for a test to deny the microphone or interrupt the speaker. */
  state: StoreApi<SoundState>;
  microphone: {
    /** Holds a pitch from now on. 0 Hz is silence, which it starts with. */
    hum: (hz: number) => void;
    /** Says this once, from the moment that the microphone is next used. */
    say: (pcm: Float32Array) => void;
  };
  /** What was played since the start, or since `forget`. */
  speaker: {
    tones: Tone[];
    /** The greatest amplitude that a pitch reached. It is hummed at `SPOKEN`. */
    level: (hz: number) => number;
    heard: (hz: number) => boolean;
    forget: () => void;
  };
}

/** Once started, calls `step` for each block of real time, until it returns false. */
function createPump(step: () => boolean): () => void {
  let timer: NodeJS.Timeout | undefined;
  return () => {
    let due = performance.now() + BLOCK_MS;
    function catchUp() {
      for (; timer && due <= performance.now(); due += BLOCK_MS) {
        if (step()) continue;
        clearInterval(timer);
        timer = undefined;
      }
    }
    // After a pause of this process, frames that came in time are read before their blocks are due.
    timer ??= setInterval(() => setImmediate(catchUp), BLOCK_MS).unref();
  };
}

/** The real engine and codec on a real socket, between a scripted microphone and a tape. */
export async function createNodeAudio(clock: Clock): Promise<NodeAudio> {
  const state = createStore<SoundState>(() => ({
    microphone: 'off',
    speaker: 'off',
    headset: false,
  }));
  const tones: Tone[] = [];
  const tape: number[] = [];
  let voice = { pcm: sines([], 0), at: 0, repeat: false };
  let keyed: number | undefined;
  let metering = false;

  const engine = createEngine({
    clock,
    codec: await codec,
    openSocket: (url) => new NodeSocket(url) as unknown as WebSocket,
    onWake: createPump(() => {
      const block = new Float32Array(BLOCK);
      const more: boolean = engine.render(block);
      tape.push(...block);
      return more;
    }),
  });
  const startMicrophone = createPump(() => {
    const block = new Float32Array(BLOCK);
    block.set(voice.pcm.subarray(voice.at, (voice.at += BLOCK)));
    if (voice.repeat) voice.at %= voice.pcm.length;
    if (state.getState().microphone === 'ready') engine.capture(block);
    return metering || keyed !== undefined;
  });
  engine.transceiver.onReport((report) => {
    if (report.type === 'unkeyed' && report.transmission === keyed) keyed = undefined;
  });
  state.subscribe(({ speaker }) => engine.setSpeaker(speaker === 'running'));

  const level = (hz: number) => Math.max(0, ...levelsOf(tape, hz));
  return {
    state,
    transceiver: {
      onReport: engine.transceiver.onReport,
      command(command) {
        if (command.type === 'tone') tones.push(command.tone);
        if (command.type === 'key') keyed = command.transmission;
        if (command.type === 'meter') metering = command.on;
        if (metering || keyed !== undefined) startMicrophone();
        engine.transceiver.command(command);
      },
    },
    sound: {
      state,
      open: () => {
        state.setState({ microphone: 'ready', speaker: 'running' });
        return Promise.resolve();
      },
      close: () => state.setState({ microphone: 'off', speaker: 'off' }),
    },
    microphone: {
      hum: (hz) => void (voice = { pcm: sines([hz], 1000), at: 0, repeat: true }),
      say: (pcm) => void (voice = { pcm, at: 0, repeat: false }),
    },
    speaker: {
      tones,
      level,
      heard: (hz) => level(hz) > AUDIBLE,
      forget: () => void (tape.length = tones.length = 0),
    },
  };
}
