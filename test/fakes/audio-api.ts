import { SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import type { AudioLibrary, BufferEnd } from '@goodcheck/mobile/platform/audio/phone/library';
import { AUDIBLE, levelsOf, sines } from '../support/pitch';

export const BLOCK_MS = 10;
const BLOCK = BLOCK_MS * SAMPLES_PER_MS;

interface Endpoint {
  id: number;
}
type Recording = (event: { buffer: { getChannelData: () => Float32Array } }) => void;

/**
 * Stands in for react-native-audio-api. Each output has a tape and a microphone of its own, and
 * `routedTo` says which is in use. Nothing moves until `step` is called, once for each block.
 */
export function createFakeAudioApi(routedTo: () => number | null) {
  const system = { permission: 'Undetermined', answer: 'Granted', questions: 0, broken: false };
  const tapes = new Map<number | null, number[]>();
  const hums = new Map<number | null, Float32Array>();
  const speakers = new Set<AudioContext>();
  const recorders = new Set<AudioRecorder>();
  let position = 0;

  class AudioContext {
    private queue: { bufferId: string; pcm: Float32Array }[] = [];
    private buffers = 0;
    private source = {
      onBufferEnded: null as ((event: BufferEnd) => void) | null,
      connect: () => undefined,
      start: () => undefined,
      clearBuffers: () => (this.queue = []),
      enqueueBuffer: ({ pcm }: { pcm: Float32Array }) => {
        const bufferId = String(this.buffers++);
        this.queue.push({ bufferId, pcm: pcm.slice() });
        return bufferId;
      },
    };
    destination = {};
    createBufferQueueSource = () => this.source;
    createBufferSource = () => ({ connect: () => undefined, start: () => undefined });
    resume = () => Promise.resolve(speakers.add(this));
    close = () => Promise.resolve(speakers.delete(this));

    createBuffer(channels: number, length: number) {
      const pcm = new Float32Array(channels * length);
      return { pcm, copyToChannel: (samples: Float32Array) => pcm.set(samples) };
    }

    play() {
      const next = this.queue.shift();
      if (!next) return;
      const tape = tapes.get(routedTo()) ?? [];
      tape.push(...next.pcm);
      tapes.set(routedTo(), tape);
      this.source.onBufferEnded?.({ ...next, isLastBufferInQueue: this.queue.length === 0 });
    }
  }

  class AudioRecorder {
    hear: Recording | undefined;
    fail: (() => void) | undefined;
    onAudioReady = (_format: object, hear: Recording) => (this.hear = hear);
    clearOnAudioReady = () => (this.hear = undefined);
    onError = (fail: () => void) => (this.fail = fail);
    clearOnError = () => (this.fail = undefined);
    stop = () => Promise.resolve(recorders.delete(this));

    start() {
      if (!system.broken) recorders.add(this);
      return Promise.resolve({ status: system.broken ? 'error' : 'success' });
    }
  }

  const AudioManager = {
    checkRecordingPermissions: () => Promise.resolve(system.permission),
    requestRecordingPermissions() {
      system.questions++;
      return Promise.resolve((system.permission = system.answer));
    },
  };

  return {
    library: { AudioContext, AudioRecorder, AudioManager } satisfies AudioLibrary,
    system,
    isPlaying: () => speakers.size > 0,
    isRecording: () => recorders.size > 0,
    hum: ({ id }: Endpoint, hz: number) => void hums.set(id, sines([hz], 1000)),
    heard: ({ id }: Endpoint, hz: number) =>
      levelsOf(tapes.get(id) ?? [], hz).some((level) => level > AUDIBLE),
    forget: () => tapes.clear(),
    step() {
      position = (position + BLOCK) % (1000 * SAMPLES_PER_MS);
      const pcm =
        hums.get(routedTo())?.slice(position, position + BLOCK) ?? new Float32Array(BLOCK);
      for (const speaker of speakers) speaker.play();
      for (const recorder of recorders) {
        if (system.broken) recorder.fail?.();
        else recorder.hear?.({ buffer: { getChannelData: () => pcm } });
      }
    },
  };
}
