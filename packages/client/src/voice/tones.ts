import { SAMPLE_RATE, SAMPLES_PER_MS } from './codec';
import type { Tone } from './ports';

// One pentatonic scale, high enough for a phone's loudspeaker, so that overlapping tones agree.
const [REST, G4, A4, C5, D5, E5, G5, A5, C6, D6, E6, G6] = [
  0, 392, 440, 523, 587, 659, 784, 880, 1047, 1175, 1319, 1568,
] as const;

type Note = readonly [hz: number, ms: number];

/** Rising is good news and falling is bad. `granted` is brief and soft: the microphone is live. */
// prettier-ignore
export const TONES: Record<Tone, { volume: number; notes: Note[] }> = {
  granted: { volume: 0.14, notes: [[D6, 30], [G6, 45]] },
  refused: { volume: 0.3, notes: [[G4, 90], [REST, 40], [G4, 140]] },
  tenSecondsLeft: { volume: 0.16, notes: [[C6, 40], [REST, 60], [C6, 40], [REST, 60], [C6, 40]] },
  cutOff: { volume: 0.3, notes: [[A5, 90], [A4, 280]] },
  linkLost: { volume: 0.28, notes: [[G5, 120], [D5, 120], [G4, 240]] },
  linkBack: { volume: 0.2, notes: [[C5, 80], [E5, 80], [G5, 160]] },
  local: { volume: 0.2, notes: [[E5, 90], [A5, 90], [E5, 160]] },
  latched: { volume: 0.14, notes: [[D6, 30], [G6, 45], [REST, 35], [G6, 70]] },
  allCall: { volume: 0.2, notes: [[E6, 50], [C6, 50], [E6, 70]] },
  message: { volume: 0.14, notes: [[A5, 60], [E6, 180]] },
  ring: { volume: 0.3, notes: [[G5, 120], [C6, 120], [E6, 220], [REST, 100], [G5, 120], [C6, 120], [E6, 300]] },
  ringback: { volume: 0.12, notes: [[A4, 380], [REST, 180], [A4, 380]] },
  alert: { volume: 0.5, notes: [[E6, 200], [A5, 200], [E6, 200], [A5, 200], [E6, 200], [A5, 300]] },
};

const ATTACK = 4 * SAMPLES_PER_MS;

/** Adds the tone's next samples to `block`, and says whether there are more. */
export type Chime = (block: Float32Array) => boolean;

/** Made as it plays, so that a long tone never holds up the sound thread. */
export function startTone(tone: Tone): Chime {
  const { volume, notes } = TONES[tone];
  let index = 0;
  let at = 0;
  return (block) => {
    for (let i = 0, note = notes[index]; note && i < block.length; i++, note = notes[index]) {
      const length = note[1] * SAMPLES_PER_MS;
      const phase = (2 * Math.PI * note[0] * at) / SAMPLE_RATE;
      const envelope = Math.min(1, at / ATTACK) * (1 - (at / length) ** 2);
      const wave = Math.sin(phase) + 0.2 * Math.sin(2 * phase);
      block[i] = (block[i] ?? 0) + volume * envelope * wave;
      at = (at + 1) % length;
      if (at === 0) index++;
    }
    return index < notes.length;
  };
}
