import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { before, test } from 'node:test';
import { BITRATE, SAMPLE_RATE, SAMPLES_PER_MS } from '@goodcheck/client/voice/codec';
import { loadWasmCodec } from '@goodcheck/client/voice/wasm-codec';
import { fromRoot } from '../support/paths';
import { AUDIBLE, levelsOf, sines, SPOKEN } from '../support/pitch';

// Expo's plugins are CommonJS, and know their own folder only when they are required.
const { fetchLibopus } = createRequire(import.meta.url)('../../apps/mobile/plugins/with-libopus');

const build = fromRoot('.cache/opus');
const pitches = [300, 700, 1500, 3100];
const spoken = sines(pitches, 200);
const wasm = await loadWasmCodec();

const transcode = (mode, samples, input) =>
  execFileSync(`${build}/transcode`, [mode, SAMPLE_RATE, BITRATE, samples], {
    input,
    stdio: 'pipe',
  });

const phone = {
  encode(pcm, samples) {
    const bytes = transcode('encode', samples, pcm);
    const packets = [];
    for (let at = 0; at < bytes.length; at += 1 + bytes[at]) {
      packets.push(bytes.subarray(at + 1, at + 1 + bytes[at]));
    }
    return packets;
  },
  decode(packets, samples) {
    const input = Uint8Array.from(packets.flatMap((packet) => [packet.length, ...packet]));
    return new Float32Array(Uint8Array.from(transcode('decode', samples, input)).buffer);
  },
};

const web = {
  encode(pcm, samples) {
    const encoder = wasm.createEncoder();
    return Array.from({ length: pcm.length / samples }, (_, i) =>
      encoder.encode(pcm.slice(i * samples, (i + 1) * samples)).slice(),
    );
  },
  decode(packets) {
    const decoder = wasm.createDecoder();
    return packets.flatMap((packet) => [...decoder.decode(packet)]);
  },
};

before(() => {
  fetchLibopus();
  execFileSync('cmake', ['-S', fromRoot('test/system/opus'), '-B', build, `-DROOT=${fromRoot()}`]);
  execFileSync('cmake', ['--build', build, '--parallel', '2'], { stdio: 'pipe' });
});

for (const [way, from, to] of [
  ['a phone to the web', phone, web],
  ['the web to a phone', web, phone],
]) {
  for (const ms of [10, 20]) {
    test(`${ms} ms packets carry every pitch from ${way}`, () => {
      const samples = ms * SAMPLES_PER_MS;
      const heard = to.decode(from.encode(spoken, samples), samples);
      assert.equal(heard.length, spoken.length);
      for (const hz of pitches) {
        assert.ok(Math.abs(Math.max(...levelsOf(heard, hz)) - SPOKEN) < 0.06, `${hz} Hz`);
      }
      assert.ok(Math.max(...levelsOf(heard, 2200)) < AUDIBLE);
    });
  }
}

test('a phone fills a lost packet with the sound before it', () => {
  const samples = 10 * SAMPLES_PER_MS;
  const heard = phone.decode([...web.encode(spoken, samples).slice(0, 10), []], samples);
  assert.equal(heard.length, 11 * samples);
  assert.ok(Math.max(...heard.subarray(-samples)) > SPOKEN / 2);
});

test('a phone refuses a packet that is not Opus', () => {
  assert.throws(() => phone.decode([[0xff, 0xff, 0xff]], 960), /corrupted stream/);
});
