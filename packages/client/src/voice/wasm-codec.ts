import { Application, createDecoder, createEncoder } from 'libopus-wasm';
import { BITRATE, SAMPLE_RATE, type Codec } from './codec';

const FORMAT = { channels: 1, sampleRate: SAMPLE_RATE } as const;
/** More than can start in one moment: a channel, four monitored ones and an All Call. */
const SPARES = 8;

/** The library makes its coders asynchronously and sound cannot wait, so some are kept ready. */
async function keepReady<T>(make: () => Promise<T>): Promise<() => T> {
  const spares: T[] = await Promise.all(Array.from({ length: SPARES }, make));
  return () => {
    const spare = spares.pop();
    if (!spare) throw new Error('Too many Opus streams began at once');
    void make().then((made) => spares.push(made));
    return spare;
  };
}

/** libopus for browsers and Node. */
export async function loadWasmCodec(): Promise<Codec> {
  const takeEncoder = await keepReady(() =>
    createEncoder({ ...FORMAT, application: Application.RestrictedLowDelay, bitrate: BITRATE }),
  );
  const takeDecoder = await keepReady(() => createDecoder(FORMAT));
  return {
    createEncoder() {
      const encoder = takeEncoder();
      return {
        encode: (pcm) => encoder.encodeFloat(pcm, { frameSize: pcm.length }),
        close: () => encoder.free(),
      };
    },
    createDecoder() {
      const decoder = takeDecoder();
      return {
        decode: (packet) => decoder.decodeFloat(packet),
        conceal: (samples) => decoder.decodePacketLossFloat(samples),
        close: () => decoder.free(),
      };
    },
  };
}
