/** All sound in the engine is mono at this rate, as floats from -1 to 1. */
export const SAMPLE_RATE = 48_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const BITRATE = 32_000;

export interface Encoder {
  /** Takes exactly 10 or 20 ms. The packet need only last until the next call. */
  encode: (pcm: Float32Array) => Uint8Array;
  close: () => void;
}

/** What it returns need only last until the next call. */
export interface Decoder {
  /** Throws if the packet is not Opus. */
  decode: (packet: Uint8Array) => Float32Array;
  /** Invents sound in place of a missing packet. `samples` is a multiple of 2.5 ms, up to 20 ms. */
  conceal: (samples: number) => Float32Array;
  close: () => void;
}

/** libopus: mono, `SAMPLE_RATE`, `BITRATE`, OPUS_APPLICATION_RESTRICTED_LOWDELAY. */
export interface Codec {
  createEncoder: () => Encoder;
  createDecoder: () => Decoder;
}
