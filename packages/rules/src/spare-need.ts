import { captureMsOf, transmissionOf } from '@goodcheck/contracts/frame';
import { MINUTE, SECOND } from './clock';
import { createRecentPeak, type RecentPeak } from './recent-peak';

/** About as long as a player can wait for a frame. */
const HELD_MS = 100;
const RECENT_FRAMES = 400;
/** A channel, four monitored ones and an All Call. */
const STREAMS = 6;
/** One hold-up is an accident. Two this close are the link. */
const REPEAT_MS = 20 * SECOND;
/** A spare is on trial until it has saved a frame, since the fault may be on the other's link. */
const TRIAL_MS = 20 * SECOND;
const KEEP_MS = 2 * MINUTE;
/** A spare that has failed this many more frames than it has saved is only costing data. */
const PATIENCE = 100;
const REST_MS = 2 * MINUTE;

export type Path = 'main' | 'spare';

/** When its verdict changes, it gives how long from now a spare is worth having. That may be 0. */
export type SpareNeed = (frame: Uint8Array, path: Path, now: number) => number | undefined;

interface Stream {
  transmission: number;
  /** Capture time less arrival time, which is greatest for the quickest frame. */
  lead: RecentPeak;
  newestMs: number;
  mainHeld: boolean;
}

/**
 * TCP holds everything behind a lost packet for a round trip, but seldom on two sockets at once.
 * This judges, by when frames arrive, whether sending each again on a spare socket would save any.
 */
export function createSpareNeed(): SpareNeed {
  const streams: Stream[] = [];
  let heldUpAt = -Infinity;
  let restUntil = -Infinity;
  let until = -Infinity;
  let failures = 0;

  function streamOf(transmission: number): Stream {
    const known = streams.find((stream) => stream.transmission === transmission);
    if (known) return known;
    const lead = createRecentPeak(RECENT_FRAMES);
    const stream = { transmission, lead, newestMs: -1, mainHeld: false };
    if (streams.push(stream) > STREAMS) streams.shift();
    return stream;
  }

  function noteHoldUp(first: boolean, now: number) {
    const open = now < until;
    const wanted = open || (now - heldUpAt < REPEAT_MS && now >= restUntil);
    const saved = open && !first && failures === 0;
    heldUpAt = now;
    if (!open) failures = 0;
    if (wanted) until = Math.max(until, now + (saved ? KEEP_MS : TRIAL_MS));
  }

  /** In all, a frame that both sockets held adds one, and one that the spare saved takes one off. */
  function noteHeld(path: Path, first: boolean, now: number) {
    failures = Math.max(0, failures + (first ? 2 : 0) - (path === 'main' ? 1 : 0));
    if (failures <= PATIENCE) return;
    until = now;
    restUntil = now + REST_MS;
  }

  return (frame, path, now) => {
    const before = until;
    const stream = streamOf(transmissionOf(frame));
    const captureMs = captureMsOf(frame);
    stream.lead.add(captureMs - now);
    const held = now - captureMs + stream.lead.value() > HELD_MS;
    const first = captureMs > stream.newestMs;
    if (path === 'main') {
      if (held && !stream.mainHeld) noteHoldUp(first, now);
      stream.mainHeld = held;
    }
    if (held && now < until) noteHeld(path, first, now);
    stream.newestMs = Math.max(stream.newestMs, captureMs);
    return until === before ? undefined : until - now;
  };
}
