import { SAMPLE_RATE, SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';

/** The amplitude at which tests speak. */
export const SPOKEN = 0.4;
/** A pitch above this amplitude was played, and one below it is noise. */
export const AUDIBLE = 0.03;

/** Each pitch in turn, for `eachMs`. 0 Hz is a pause. */
export function sines(pitches: number[], eachMs: number): Float32Array {
  const each = eachMs * SAMPLES_PER_MS;
  return Float32Array.from({ length: pitches.length * each }, (_, i) => {
    const hz = pitches[Math.floor(i / each)] ?? 0;
    return SPOKEN * Math.sin((2 * Math.PI * hz * (i % each)) / SAMPLE_RATE);
  });
}

/**
 * The amplitude of one pitch through 48 kHz sound: a 40 ms reading every 10 ms. It tells apart
 * pitches 50 Hz from each other. Browser tests run it in the page, so it refers to nothing outside.
 */
export function levelsOf(pcm: ArrayLike<number>, hz: number): number[] {
  const [rate, length, step] = [48_000, 1920, 480];
  const hann = Array.from({ length }, (_, i) => 1 - Math.cos((2 * Math.PI * i) / length));
  const turn = 2 * Math.cos((2 * Math.PI * hz) / rate);
  const levels = [];
  for (let start = 0; start + length <= pcm.length; start += step) {
    let last = 0;
    let before = 0;
    for (let i = 0; i < length; i++) {
      const next = (pcm[start + i] ?? 0) * (hann[i] ?? 0) + turn * last - before;
      before = last;
      last = next;
    }
    levels.push((2 * Math.sqrt(Math.abs(last ** 2 + before ** 2 - turn * last * before))) / length);
  }
  return levels;
}
