import { SAMPLES_PER_MS } from './codec';

const READING_SAMPLES = 100 * SAMPLES_PER_MS;
/** A quiet room and a raised voice: the two ends of the scale. */
const FLOOR_DB = -55;
const FULL_DB = -12;

export function energyOf(pcm: Float32Array): number {
  let energy = 0;
  for (let i = 0; i < pcm.length; i++) energy += (pcm[i] ?? 0) ** 2;
  return energy;
}

export interface Meter {
  add: (pcm: Float32Array) => void;
  /** The sound has ended. */
  rest: () => void;
}

/** Reads loudness from 0 to 1, ten times a second. Silence is reported once. */
export function createMeter(report: (level: number) => void): Meter {
  let energy = 0;
  let samples = 0;
  let shown = 0;

  function show(level: number) {
    if (level > 0 || shown > 0) report(level);
    shown = level;
    energy = samples = 0;
  }

  return {
    add(pcm) {
      energy += energyOf(pcm);
      samples += pcm.length;
      if (samples < READING_SAMPLES) return;
      const decibels = 10 * Math.log10(energy / samples);
      show(Math.min(1, Math.max(0, (decibels - FLOOR_DB) / (FULL_DB - FLOOR_DB))));
    },
    rest: () => show(0),
  };
}
