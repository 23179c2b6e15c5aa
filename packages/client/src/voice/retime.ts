import { SAMPLES_PER_MS } from './codec';
import { energyOf } from './meter';

const OVERLAP = 4 * SAMPLES_PER_MS;
const MIN_SHIFT = SAMPLES_PER_MS;
/** The pitch period of the deepest voice. */
const MAX_SHIFT = 14 * SAMPLES_PER_MS;
/** Speech has little energy at the top, so comparing every fourth sample is enough. */
const STRIDE = 4;
/** A seam this far below the voice, as a share of its power, is not heard. */
const CLEAN_SEAM = 0.02;

/** Nearer to its time than this, sound is left alone. */
export const TOLERANCE_MS = 2;
/** With this much sound in hand, any voice can be shortened. */
export const RETIME_SAMPLES = MAX_SHIFT + OVERLAP;

/** The shift that best lays the sound over itself, and the power of what then differs. */
function findSeam(pcm: Float32Array, longest: number) {
  let best = { shift: 1, mismatch: Infinity };
  for (let shift = longest; shift >= MIN_SHIFT; shift--) {
    let sum = 0;
    for (let i = 0; i < OVERLAP; i += STRIDE) sum += ((pcm[i] ?? 0) - (pcm[i + shift] ?? 0)) ** 2;
    const mismatch = (sum * STRIDE) / OVERLAP;
    if (mismatch / shift < best.mismatch / best.shift) best = { shift, mismatch };
  }
  return best;
}

/** Plays up to `leave`, then fades across to `resume`, which may be before or after it. */
function splice(pcm: Float32Array, leave: number, resume: number): Float32Array {
  const result = new Float32Array(leave + pcm.length - resume);
  result.set(pcm.subarray(0, leave));
  result.set(pcm.subarray(resume), leave);
  for (let i = 0; i < OVERLAP; i++) {
    const share = i / OVERLAP;
    result[leave + i] = (1 - share) * (pcm[leave + i] ?? 0) + share * (pcm[resume + i] ?? 0);
  }
  return result;
}

/**
 * Moves a voice towards its proper time without changing its pitch, by cutting or repeating a
 * pitch period or part of a pause. It waits for a place where that cannot be heard, and grows less
 * choosy the further behind it is and the longer it has waited.
 */
export function createRetimer(): (pcm: Float32Array, behindMs: number) => Float32Array {
  let power = 0;
  let impatience = 0;
  return (pcm, behindMs) => {
    power = Math.max(power * 0.99, energyOf(pcm) / pcm.length);
    const offMs = Math.abs(behindMs);
    if (offMs < TOLERANCE_MS) {
      impatience = 0;
      return pcm;
    }
    impatience += offMs / 20;
    // Cutting too much would starve the player. Repeating too much is only cut again later.
    const wanted = behindMs > 0 ? Math.floor(behindMs * SAMPLES_PER_MS) : Infinity;
    const { shift, mismatch } = findSeam(pcm, Math.min(wanted, MAX_SHIFT, pcm.length - OVERLAP));
    if (mismatch > power * CLEAN_SEAM * (1 + impatience)) return pcm;
    impatience = 0;
    return behindMs > 0 ? splice(pcm, 0, shift) : splice(pcm, shift, 0);
  };
}
