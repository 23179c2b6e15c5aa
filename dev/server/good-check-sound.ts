interface Sound {
  ms: number;
  /** The three resonances of the mouth that it glides to, in Hz. */
  formants: [number, number, number];
  pitch?: number;
  voice?: number;
  hiss?: number;
}

const words: Sound[] = [
  { ms: 50, formants: [220, 1500, 2200], pitch: 125, voice: 0.25 },
  { ms: 15, formants: [300, 1500, 2200], hiss: 0.5 }, // g
  { ms: 130, formants: [450, 1080, 2300], pitch: 135, voice: 1 }, // oo
  { ms: 35, formants: [320, 1600, 2600], pitch: 128, voice: 0.7 },
  { ms: 50, formants: [200, 1700, 2700], pitch: 115, voice: 0.15 }, // d
  { ms: 50, formants: [2400, 3200, 4600] },
  { ms: 95, formants: [2400, 3200, 4600], hiss: 0.8 }, // ch
  { ms: 30, formants: [450, 1950, 2650], pitch: 165, hiss: 0.15 },
  { ms: 70, formants: [580, 1800, 2500], pitch: 150, voice: 1 }, // e
  { ms: 75, formants: [560, 1900, 2450], pitch: 105, voice: 0.8 },
  { ms: 75, formants: [1800, 2100, 3000] },
  { ms: 30, formants: [1800, 2100, 3000], hiss: 0.5 }, // ck
  { ms: 60, formants: [1800, 2100, 3000] },
];

const PEAK = 0.5;

/** The words "good check", from a buzz and a hiss through three moving resonators. */
export function goodCheckSound(sampleRate: number): Float32Array {
  const glide = (from: number, to: number, ms: number) =>
    from + ((to - from) * 1000) / (ms * sampleRate);
  const resonators = [1, -0.7, 0.4].map((gain) => ({ gain, hz: 500, last: 0, beforeLast: 0 }));
  const now = { pitch: 125, voice: 0, hiss: 0, phase: 0 };
  const samples: number[] = [];

  for (const { ms, formants, pitch = now.pitch, voice = 0, hiss = 0 } of words) {
    for (let left = (ms * sampleRate) / 1000; left > 0; left--) {
      now.pitch = glide(now.pitch, pitch, 40);
      now.voice = glide(now.voice, voice, 6);
      now.hiss = glide(now.hiss, hiss, 6);
      now.phase = (now.phase + now.pitch / sampleRate) % 1;
      const source = now.voice * (now.phase - 0.5) + now.hiss * (Math.random() - 0.5) * 0.5;
      const damping = Math.exp((-Math.PI * (90 + 600 * now.hiss)) / sampleRate);

      let sum = 0;
      resonators.forEach((resonator, at) => {
        resonator.hz = glide(resonator.hz, formants[at] ?? 0, 12);
        const turn = (2 * Math.PI * resonator.hz) / sampleRate;
        const ring =
          2 * damping * Math.cos(turn) * resonator.last - damping ** 2 * resonator.beforeLast;
        resonator.beforeLast = resonator.last;
        resonator.last = ring + source * (1 - damping) * Math.sin(turn);
        sum += resonator.gain * resonator.last;
      });
      samples.push(sum);
    }
  }

  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Float32Array.from(samples, (sample) => (sample * PEAK) / loudest);
}
