import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLateCheck, LATE_MS, MAX_FRAME_BYTES, readFrame, writeFrame } from './frame';

const u32 = fc.integer({ min: 0, max: 2 ** 32 - 1 });

test('a frame reads back as it was written, wherever it lies in a buffer', () => {
  const frames = fc.record({
    transmission: u32,
    sequence: fc.nat(2 ** 16 - 1),
    captureMs: u32,
    last: fc.boolean(),
    packet: fc.uint8Array({ minLength: 1, maxLength: 500 }),
  });
  fc.assert(
    fc.property(frames, (frame) => {
      const shifted = Uint8Array.of(9, ...writeFrame(frame)).subarray(1);
      assert.deepEqual(readFrame(shifted), { ...frame });
    }),
    { seed: 1 },
  );
});

test('an empty, oversized or unknown frame is not read', () => {
  const of = (bytes) =>
    writeFrame({
      transmission: 1,
      sequence: 0,
      captureMs: 0,
      last: false,
      packet: new Uint8Array(bytes),
    });
  assert.equal(readFrame(new Uint8Array()), undefined);
  assert.equal(readFrame(of(0)), undefined);
  assert.equal(readFrame(of(MAX_FRAME_BYTES)), undefined);
  assert.equal(readFrame(of(40).fill(2, 0, 1)), undefined);
});

/** The capture times of the late frames in ten seconds, on clocks that are years apart. */
function lateFrames(delayAt) {
  const isLate = createLateCheck();
  const times = Array.from({ length: 1000 }, (_, i) => i * 10);
  return times.filter((ms) => isLate(ms, 1.9e12 + ms + delayAt(ms)));
}

test('jitter within the limit makes no frame late', () => {
  assert.deepEqual(
    lateFrames((ms) => 300 + ((ms * 7) % LATE_MS)),
    [],
  );
});

test('what a stall held back is late, and what follows is not', () => {
  const late = lateFrames((ms) => (ms >= 2000 && ms < 5000 ? 5000 - ms : 0));
  assert.deepEqual([late[0], late.at(-1), late.length], [2000, 4790, 280]);
});

test('a route that has become slower is accepted after a second', () => {
  const late = lateFrames((ms) => (ms >= 2000 ? 400 : 0));
  assert.deepEqual([late[0], late.at(-1)], [2000, 2990]);
});

test('a growing backlog is never accepted', () => {
  assert.equal(lateFrames((ms) => ms / 2).length, 1000 - 41);
});
