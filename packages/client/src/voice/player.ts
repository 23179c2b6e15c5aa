import { readFrame } from '@goodcheck/contracts/frame';
import { SAMPLES_PER_MS, type Codec, type Decoder } from './codec';
import { createJitterBuffer, createJitterGauge, type JitterBuffer } from './jitter-buffer';
import { createMeter } from './meter';
import type { Tone, VoiceReport } from './ports';
import { startTone, type Chime } from './tones';

/** A change of volume takes up to 5 ms, so that it does not click. */
const GAIN_STEP = 1 / (5 * SAMPLES_PER_MS);
/** A transmission that was cut off has no last frame. */
const ABANDON_MS = 2000;
/** Above this, several voices at once are squeezed and not clipped. */
const KNEE = 0.85;
const REMEMBERED = 16;

export type PlayerCommand =
  | { type: 'frame'; frame: Uint8Array; gain: number }
  | { type: 'gain'; transmission: number; gain: number }
  | { type: 'tone'; tone: Tone }
  /** The speaker has stopped, and nothing that is waiting may be heard when it starts again. */
  | { type: 'clear' };

export interface Player {
  command: (command: PlayerCommand) => void;
  /** Fills `block`, and says whether there is more to play. */
  render: (block: Float32Array) => boolean;
}

interface Voice {
  decoder: Decoder;
  buffer: JitterBuffer;
  gain: number;
  wantedGain: number;
}

/** Mixes the transmissions and tones that are sounding. It runs wherever the speaker pulls from. */
export function createPlayer(codec: Codec, report: (report: VoiceReport) => void): Player {
  const jitter = createJitterGauge();
  const meter = createMeter((level) => report({ type: 'level', source: 'speaker', level }));
  const voices = new Map<number, Voice>();
  const chimes = new Map<Tone, Chime>();
  /** Played to the end. Copies of their frames may still come by a slower transport. */
  const finished: number[] = [];
  let solo = new Float32Array(0);

  function take(bytes: Uint8Array, gain: number) {
    const frame = readFrame(bytes);
    if (!frame || finished.includes(frame.transmission)) return;
    let voice = voices.get(frame.transmission);
    if (!voice) {
      const decoder = codec.createDecoder();
      voice = { decoder, buffer: createJitterBuffer(decoder, jitter), gain, wantedGain: gain };
      voices.set(frame.transmission, voice);
    }
    voice.buffer.push(frame);
  }

  function drop({ decoder, buffer }: Voice, transmission: number) {
    voices.delete(transmission);
    decoder.close();
    if (voices.size === 0) meter.rest();
    report({ type: 'played', transmission, ...buffer.playout() });
  }

  function mixIn(block: Float32Array, voice: Voice, transmission: number) {
    const { buffer, wantedGain } = voice;
    const before = buffer.status();
    buffer.pull(solo);
    let { gain } = voice;
    for (let i = 0; i < block.length; i++) {
      gain = Math.min(gain + GAIN_STEP, Math.max(gain - GAIN_STEP, wantedGain));
      block[i] = (block[i] ?? 0) + gain * (solo[i] ?? 0);
    }
    voice.gain = gain;

    const status = buffer.status();
    if (before === 'waiting' && status !== 'waiting') report({ type: 'heard', transmission });
    if (status === 'finished' && finished.push(transmission) > REMEMBERED) finished.shift();
    if (status === 'finished' || gain === 0 || buffer.starvedMs() > ABANDON_MS) {
      drop(voice, transmission);
    }
  }

  const isSounding = () => voices.size + chimes.size > 0;

  return {
    command(command) {
      switch (command.type) {
        case 'frame':
          take(command.frame, command.gain);
          break;
        case 'gain': {
          const voice = voices.get(command.transmission);
          if (voice) voice.wantedGain = command.gain;
          break;
        }
        case 'tone':
          if (!chimes.has(command.tone)) chimes.set(command.tone, startTone(command.tone));
          break;
        case 'clear':
          chimes.clear();
          voices.forEach(drop);
      }
    },
    render(block) {
      block.fill(0);
      if (!isSounding()) return false;
      if (solo.length !== block.length) solo = new Float32Array(block.length);
      for (const [transmission, voice] of voices) mixIn(block, voice, transmission);
      if (voices.size > 0) meter.add(block);
      for (const [tone, chime] of chimes) if (!chime(block)) chimes.delete(tone);
      limit(block);
      return isSounding();
    },
  };
}

function limit(block: Float32Array) {
  for (let i = 0; i < block.length; i++) {
    const sample = block[i] ?? 0;
    const over = Math.abs(sample) - KNEE;
    if (over > 0) block[i] = Math.sign(sample) * (KNEE + (1 - KNEE) * Math.tanh(over / (1 - KNEE)));
  }
}
