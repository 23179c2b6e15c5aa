import { LATE_MS, type Frame } from '@goodcheck/contracts/frame';
import { createRecentPeak, type RecentPeak } from '@goodcheck/rules/recent-peak';
import { SAMPLES_PER_MS, type Decoder } from './codec';
import { createRetimer, RETIME_SAMPLES, TOLERANCE_MS } from './retime';

/** Kept in hand beyond the worst recent jitter. */
const MARGIN_MS = 6;
/** How far back "recent" reaches. */
const RECENT_FRAMES = 400;
/** Assumed until some is measured: what two devices' own sound blocks cause on a perfect link. */
const FIRST_JITTER_MS = 16;
/** The most that is ever kept in hand, which leaves a slow network under 200 ms in all. */
const MAX_HOLD_MS = 110;
/** Sound that has fallen further behind than this is skipped, not hurried. */
export const MAX_BACKLOG_MS = MAX_HOLD_MS + LATE_MS;
/** Past this, invented speech is worse than silence. */
const MAX_CONCEAL_MS = 120;
const CONCEAL_MS = 10;
const SILENT_MS = new Float32Array(SAMPLES_PER_MS);

/** How unevenly frames have lately arrived. It outlives a transmission, so the next starts right. */
export const createJitterGauge = (): RecentPeak => createRecentPeak(RECENT_FRAMES, FIRST_JITTER_MS);

export interface Playout {
  /** Gaps in the speech, and how long they lasted in all. */
  underruns: number;
  concealedMs: number;
}

export interface JitterBuffer {
  /** Takes frames in any order, and more than once. */
  push: (frame: Frame) => void;
  pull: (block: Float32Array) => void;
  status: () => 'waiting' | 'playing' | 'finished';
  /** How long it is since a new frame came. */
  starvedMs: () => number;
  playout: () => Playout;
}

/**
 * Plays one transmission as early as its frames allow. Its only clock is the sound that has been
 * pulled, so it also takes up the speaker's own unevenness, and drift between the two devices.
 */
export function createJitterBuffer(decoder: Decoder, jitter: RecentPeak): JitterBuffer {
  const retime = createRetimer();
  const seen = new Uint8Array(2 ** 16);
  /** Capture time less arrival time, which is greatest for the quickest frame. */
  const lead = createRecentPeak(RECENT_FRAMES);
  /** The reverse, for the slowest. It counts once enough frames have come to go by. */
  const lag = createRecentPeak(RECENT_FRAMES, Infinity);
  const playout: Playout = { underruns: 0, concealedMs: 0 };
  let queue: Frame[] = [];
  let live = false;
  let pushedAt = 0;
  let played: Frame | undefined;
  let gapMs = 0;
  let pulled = 0;
  let pcm: Float32Array = new Float32Array(0);

  const now = () => pulled / SAMPLES_PER_MS;
  /** How long ago the frame would have come, had it been as quick as any. */
  const ageOf = (frame: Frame) => now() - frame.captureMs + lead.value();
  const follows = (frame: Frame) => frame.sequence - 1 === played?.sequence;

  function decode(frame: Frame): Float32Array {
    played = queue.shift();
    try {
      return decoder.decode(frame.packet);
    } catch {
      return fillGap();
    }
  }

  function fillGap(): Float32Array {
    if (!played) return SILENT_MS;
    const filler =
      played.last || gapMs >= MAX_CONCEAL_MS
        ? SILENT_MS
        : decoder.conceal(CONCEAL_MS * SAMPLES_PER_MS);
    gapMs += filler.length / SAMPLES_PER_MS;
    return filler;
  }

  function nextSound(): Float32Array {
    if (queue[0] && ageOf(queue[0]) > MAX_BACKLOG_MS) {
      queue = queue.filter((frame) => ageOf(frame) <= LATE_MS);
      // Even the newest of a backlog may be stale. One more frame will show that it is not.
      live = false;
    }
    const [frame, second] = queue;
    if (!frame || !live) return fillGap();
    const jitterMs = Math.min(jitter.value(), lead.value() + lag.value());
    const behindMs = ageOf(frame) - Math.min(jitterMs + MARGIN_MS, MAX_HOLD_MS);
    if (behindMs < 0 && !follows(frame)) return fillGap();

    if (gapMs > 0) playout.underruns += 1;
    playout.concealedMs += gapMs;
    gapMs = 0;
    let sound = decode(frame);
    if (behindMs >= TOLERANCE_MS && sound.length < RETIME_SAMPLES && second && follows(second)) {
      sound = join(sound.slice(), decode(second));
    }
    return retime(sound, behindMs);
  }

  return {
    push(frame) {
      if (seen[frame.sequence]) return;
      seen[frame.sequence] = 1;
      live = true;
      pushedAt = now();
      lead.add(frame.captureMs - now());
      lag.add(now() - frame.captureMs);
      jitter.add(ageOf(frame));
      if (played && frame.sequence < played.sequence) return;
      let at = queue.length;
      while ((queue[at - 1]?.sequence ?? -1) > frame.sequence) at--;
      queue.splice(at, 0, frame);
    },
    pull(block) {
      for (let at = 0; at < block.length;) {
        if (pcm.length === 0) pcm = nextSound();
        const part = pcm.subarray(0, block.length - at);
        block.set(part, at);
        pcm = pcm.subarray(part.length);
        at += part.length;
        pulled += part.length;
      }
    },
    status() {
      if (!played) return 'waiting';
      return played.last && gapMs > 0 ? 'finished' : 'playing';
    },
    starvedMs: () => now() - pushedAt,
    playout: () => playout,
  };
}

function join(first: Float32Array, second: Float32Array): Float32Array {
  const both = new Float32Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}
