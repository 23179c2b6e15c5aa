import { Application, createDecoder, createEncoder } from 'libopus-wasm';
import { BITRATE, SAMPLE_RATE, SAMPLES_PER_MS, type Codec } from './codec';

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

/** WebAssembly is compiled on first use, which must not be in the middle of the first word. */
function rehearse(codec: Codec): Codec {
  const [encoder, decoder] = [codec.createEncoder(), codec.createDecoder()];
  const sweep = new Float32Array(10 * SAMPLES_PER_MS).map((_, i) => Math.sin(i ** 2 / 500) / 2);
  for (let i = 0; i < 3; i++) decoder.decode(encoder.encode(sweep));
  decoder.conceal(sweep.length);
  encoder.close();
  decoder.close();
  return codec;
}

/** libopus for browsers and Node. */
export async function loadWasmCodec(): Promise<Codec> {
  const takeEncoder = await keepReady(() =>
    createEncoder({ ...FORMAT, application: Application.RestrictedLowDelay, bitrate: BITRATE }),
  );
  const takeDecoder = await keepReady(() => createDecoder(FORMAT));
  return rehearse({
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
  });
}
