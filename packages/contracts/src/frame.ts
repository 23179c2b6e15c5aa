/**
 * An audio frame is one binary message: this header, big-endian, then one mono Opus packet.
 *
 *   0 version u8 | 1 flags u8 | 2 transmission u32 | 6 sequence u16 | 8 capture time u32
 */
const VERSION = 1;
const LAST_FLAG = 1;
const HEADER_BYTES = 12;

/** Room for 20 ms at about 200 kbit/s, several times what speech needs. */
export const MAX_FRAME_BYTES = 512;
/** A frame held up for longer than this on its way is dropped. */
export const LATE_MS = 200;
/** A delay that holds steady for this long is a slower route, not a backlog. */
const STEADY_MS = 1000;

export interface Frame {
  transmission: number;
  /** Counts the transmission's frames from 0. The longest Latch has 60,000. */
  sequence: number;
  /** When the packet's first sample was spoken, in milliseconds since the key went down. */
  captureMs: number;
  /** Nothing follows in this transmission. */
  last: boolean;
  packet: Uint8Array;
}

export function writeFrame(frame: Frame): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + frame.packet.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, VERSION);
  view.setUint8(1, frame.last ? LAST_FLAG : 0);
  view.setUint32(2, frame.transmission);
  view.setUint16(6, frame.sequence);
  view.setUint32(8, frame.captureMs);
  bytes.set(frame.packet, HEADER_BYTES);
  return bytes;
}

// The relay calls the next four for every frame, so they allocate nothing.
export const isFrame = (bytes: Uint8Array): boolean =>
  bytes.length > HEADER_BYTES && bytes.length <= MAX_FRAME_BYTES && bytes[0] === VERSION;
export const transmissionOf = (frame: Uint8Array): number => numberAt(frame, 2, 4);
export const sequenceOf = (frame: Uint8Array): number => numberAt(frame, 6, 2);
export const captureMsOf = (frame: Uint8Array): number => numberAt(frame, 8, 4);

function numberAt(bytes: Uint8Array, start: number, length: number): number {
  let value = 0;
  for (let at = start; at < start + length; at++) value = value * 256 + (bytes[at] ?? 0);
  return value;
}

/** Undefined if the bytes are not a frame. */
export function readFrame(bytes: Uint8Array): Frame | undefined {
  if (!isFrame(bytes)) return undefined;
  return {
    transmission: transmissionOf(bytes),
    sequence: sequenceOf(bytes),
    captureMs: captureMsOf(bytes),
    last: (numberAt(bytes, 1, 1) & LAST_FLAG) !== 0,
    packet: bytes.subarray(HEADER_BYTES),
  };
}

export type IsLate = (captureMs: number, now: number) => boolean;

/**
 * Judges the frames of one transmission. Each is compared with the quickest so far, so the offset
 * between the talker's clock and the caller's cancels out.
 */
export function createLateCheck(): IsLate {
  let quickest = Infinity;
  let slow: { since: number; transit: number } | undefined;
  return (captureMs, now) => {
    const transit = now - captureMs;
    quickest = Math.min(quickest, transit);
    if (transit - quickest > LATE_MS) {
      if (!slow || Math.abs(transit - slow.transit) > LATE_MS / 2) slow = { since: now, transit };
      if (now - slow.since < STEADY_MS) return true;
      quickest = transit;
    }
    slow = undefined;
    return false;
  };
}
