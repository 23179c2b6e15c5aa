import { SAMPLE_RATE, SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import type { Engine } from '@goodcheck/client/voice/engine';
import type { AudioLibrary } from './library';

const BLOCK_SAMPLES = 10 * SAMPLES_PER_MS;
/** The engine shares its thread with the screens, so this many blocks ride out a busy moment. */
const QUEUED_BLOCKS = 4;

export interface Speaker {
  /** There is sound to play. */
  wake: () => void;
  /** Drops what is queued, so that sound meant for a headset does not come out elsewhere. */
  flush: () => void;
  close: () => Promise<unknown>;
}

/** Each block that ends asks for the next, so the hardware sets the pace and no timer is needed. */
export async function openSpeaker(
  { AudioContext }: AudioLibrary,
  render: Engine['render'],
): Promise<Speaker> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const source = context.createBufferQueueSource();
  // The queue copies what it is given, so one buffer serves.
  const buffer = context.createBuffer(1, BLOCK_SAMPLES, SAMPLE_RATE);
  const block = new Float32Array(BLOCK_SAMPLES);
  const queued = new Set<string>();
  let sounding = false;

  function enqueue() {
    buffer.copyToChannel(block, 0);
    queued.add(source.enqueueBuffer(buffer));
  }

  function wake() {
    sounding = true;
    // Filling the queue with speech would take it faster than it arrives.
    block.fill(0);
    while (queued.size < QUEUED_BLOCKS) enqueue();
  }

  function close() {
    source.onBufferEnded = null;
    queued.clear();
    return context.close();
  }

  source.onBufferEnded = ({ bufferId }) => {
    if (!queued.delete(bufferId) || !sounding) return;
    sounding = render(block);
    enqueue();
  };
  source.connect(context.destination);
  // The library's default offset fails its own range check.
  source.start(0, 0);
  await context.resume().catch(async (error: unknown) => {
    // The library holds the listener, and so the stream, which each retry would add to.
    await close();
    throw error;
  });
  // The engine may have been in the middle of a sound when the last speaker closed.
  wake();

  return {
    wake,
    flush() {
      source.clearBuffers();
      queued.clear();
      wake();
    },
    close,
  };
}
