import type { PacketMs } from '@goodcheck/contracts/floor';
import { writeFrame } from '@goodcheck/contracts/frame';
import { createAlarm, type Clock } from '@goodcheck/rules/clock';
import { SAMPLES_PER_MS, type Codec, type Encoder } from './codec';

/** What was spoken just before the key came up is still this far inside the device. */
const TAIL_MS = 80;
/** How long to wait for that tail from a microphone that has stopped. */
const TAIL_WAIT_MS = 250;

interface SenderOptions {
  clock: Clock;
  codec: Codec;
  onFrame: (frame: Uint8Array<ArrayBuffer>) => void;
  onUnkeyed: (transmission: number) => void;
}

export interface Sender {
  key: (transmission: number) => void;
  unkey: (drain: boolean) => void;
  isKeyed: () => boolean;
  setPace: (packetMs: PacketMs) => void;
  /** Ignored unless keyed. */
  capture: (pcm: Float32Array) => void;
}

interface Press {
  transmission: number;
  encoder?: Encoder;
  sequence: number;
  captureMs: number;
  /** The next packet's sound, of which `filled` samples have come. */
  pcm: Float32Array;
  filled: number;
  endMs: number;
}

/** Turns the microphone into frames while the key is down. */
export function createSender({ clock, codec, onFrame, onUnkeyed }: SenderOptions): Sender {
  const tailWait = createAlarm(clock);
  let packetMs: PacketMs = 10;
  let press: Press | undefined;

  const room = new Float32Array(20 * SAMPLES_PER_MS);
  const emptyPacket = () => ({
    pcm: room.fill(0).subarray(0, packetMs * SAMPLES_PER_MS),
    filled: 0,
  });

  function finish() {
    if (!press) return;
    const { transmission, encoder } = press;
    press = undefined;
    tailWait.clear();
    encoder?.close();
    onUnkeyed(transmission);
  }

  function send(from: Press, last: boolean) {
    const { transmission, sequence, captureMs, pcm } = from;
    from.encoder ??= codec.createEncoder();
    const packet = from.encoder.encode(pcm);
    from.sequence += 1;
    from.captureMs += pcm.length / SAMPLES_PER_MS;
    Object.assign(from, emptyPacket());
    onFrame(writeFrame({ transmission, sequence, captureMs, last, packet }));
    if (last) finish();
  }

  return {
    key(transmission) {
      finish();
      press = { transmission, sequence: 0, captureMs: 0, endMs: Infinity, ...emptyPacket() };
    },
    unkey(drain) {
      const ending = press;
      if (!drain) finish();
      else if (ending?.endMs === Infinity) {
        ending.endMs = ending.captureMs + TAIL_MS;
        tailWait.set(TAIL_WAIT_MS, () => send(ending, true));
      }
    },
    isKeyed: () => press !== undefined,
    setPace(ms) {
      packetMs = ms;
    },
    capture(pcm) {
      for (let at = 0; press && at < pcm.length;) {
        const part = pcm.subarray(at, at + press.pcm.length - press.filled);
        press.pcm.set(part, press.filled);
        press.filled += part.length;
        at += part.length;
        if (press.filled === press.pcm.length) send(press, press.captureMs >= press.endMs);
      }
    },
  };
}
