import { BITRATE, SAMPLE_RATE, SAMPLES_PER_MS, type Codec } from '@goodcheck/client/voice/codec';
import { MAX_FRAME_BYTES } from '@goodcheck/contracts/frame';

/** Converts the first `count` items of `from` into at most `room` of `to`, and says how many. */
type Conversion = (from: ArrayBuffer, count: number, to: ArrayBuffer, room: number) => number;

/** Our C++ module, in `modules/opus`. */
export interface OpusModule {
  createEncoder: (sampleRate: number, bitrate: number) => Conversion;
  /** Given no bytes, its conversion conceals a loss of `room` samples. */
  createDecoder: (sampleRate: number) => Conversion;
}

export function createNativeCodec(opus: OpusModule): Codec {
  const pcm = new Float32Array(20 * SAMPLES_PER_MS);
  const packet = new Uint8Array(MAX_FRAME_BYTES);
  // The native state is freed when its conversion is collected.
  const close = () => undefined;

  return {
    createEncoder() {
      const convert = opus.createEncoder(SAMPLE_RATE, BITRATE);
      return {
        close,
        encode(samples) {
          pcm.set(samples);
          return packet.subarray(
            0,
            convert(pcm.buffer, samples.length, packet.buffer, packet.length),
          );
        },
      };
    },
    createDecoder() {
      const convert = opus.createDecoder(SAMPLE_RATE);
      const decode = (bytes: number, room: number) =>
        pcm.subarray(0, convert(packet.buffer, bytes, pcm.buffer, room));
      return {
        close,
        conceal: (samples) => decode(0, samples),
        decode(bytes) {
          packet.set(bytes);
          return decode(bytes.length, pcm.length);
        },
      };
    },
  };
}
