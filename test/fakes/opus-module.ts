import type { Codec } from '@goodcheck/client/voice/codec';
import type { OpusModule } from '@goodcheck/mobile/platform/audio/phone/opus';

/** Stands in for the C++ module, with another build of libopus behind the same calls. */
export const createFakeOpusModule = (codec: Codec): OpusModule => ({
  createEncoder() {
    const encoder = codec.createEncoder();
    return (from, count, to, room) => {
      const packet = encoder.encode(new Float32Array(from, 0, count));
      new Uint8Array(to, 0, room).set(packet);
      return packet.length;
    };
  },
  createDecoder() {
    const decoder = codec.createDecoder();
    return (from, count, to, room) => {
      const pcm = count ? decoder.decode(new Uint8Array(from, 0, count)) : decoder.conceal(room);
      new Float32Array(to, 0, room).set(pcm);
      return pcm.length;
    };
  },
});
