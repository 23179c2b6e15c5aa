import type { Chime } from '@goodcheck/client/push/notifier';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import { startTone, TONES } from '@goodcheck/client/voice/tones';
import { SECOND, type Clock } from '@goodcheck/rules/clock';
import { openAudioContext } from './audio-context';

export const createChime =
  (clock: Clock): Chime =>
  (tone) => {
    const lengthMs = TONES[tone].notes.reduce((sum, [, ms]) => sum + ms, 0);
    const samples = new Float32Array(lengthMs * SAMPLES_PER_MS);
    startTone(tone)(samples);

    const context = openAudioContext();
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(samples, 0);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    source.start();
    clock.after(lengthMs + SECOND / 2, () => void context.close());
  };
