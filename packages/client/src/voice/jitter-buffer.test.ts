import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLES_PER_MS } from './codec';
import { createJitterBuffer, createJitterGauge, MAX_BACKLOG_MS } from './jitter-buffer';

const HZ = 170;
const STEP = (2 * Math.PI * HZ) / 1000 / SAMPLES_PER_MS;

/**
 * Plays `count` frames of one steady pitch. `delaysOf(sequence)` gives the delay of each copy that
 * arrives. The decoder here is exact, so that whatever is wrong in the output is the buffer's doing.
 */
function play({
  count,
  delaysOf,
  packetMs = 10,
  blockSamples = 128,
  jitter = createJitterGauge(),
}) {
  const arrivals = Array.from({ length: count }, (_, sequence) => {
    const captureMs = sequence * packetMs;
    const frame = { sequence, captureMs, last: sequence === count - 1, packet: [sequence] };
    return delaysOf(sequence).map((delay) => ({ at: captureMs + delay, frame }));
  })
    .flat()
    .sort((a, b) => a.at - b.at);

  let now = 0;
  const played = [];
  const size = packetMs * SAMPLES_PER_MS;
  const decoder = {
    decode([sequence]) {
      played.push({ sequence, delay: now - sequence * packetMs });
      return new Float32Array(size).map((_, i) => Math.sin(STEP * (sequence * size + i)));
    },
    conceal: (samples) => new Float32Array(samples),
  };
  const buffer = createJitterBuffer(decoder, jitter);
  const blocks = [];
  for (let next = 0; now < (arrivals.at(-1)?.at ?? 0) + 500; now += blockSamples / SAMPLES_PER_MS) {
    while (arrivals[next]?.at <= now) buffer.push(arrivals[next++].frame);
    blocks.push(new Float32Array(blockSamples));
    buffer.pull(blocks.at(-1));
  }
  return { played, blocks, status: buffer.status(), ...buffer.playout() };
}

const device = { packetMs: fc.constantFrom(10, 20), blockSamples: fc.constantFrom(128, 512, 960) };
const listOf = (item) => fc.array(item, { minLength: 1, maxLength: 80, size: 'max' });
const check = (shape, holds) =>
  fc.assert(fc.property(fc.record({ ...device, ...shape }), holds), { seed: 2, numRuns: 40 });

test('under any loss, order and repetition, frames play once, in order, and never stale', () => {
  check({ copies: listOf(fc.array(fc.nat(900), { maxLength: 3 })) }, ({ copies, ...rest }) => {
    const { played } = play({ ...rest, count: copies.length, delaysOf: (n) => copies[n] });
    const sequences = played.map(({ sequence }) => sequence);
    assert.deepEqual(
      sequences,
      [...new Set(sequences)].sort((a, b) => a - b),
    );
    for (const { sequence, delay } of played) {
      assert.ok(delay - Math.min(...copies[sequence]) <= MAX_BACKLOG_MS + 40);
    }
  });
});

test('nothing is lost from frames that come in order, however unevenly', () => {
  check({ delays: listOf(fc.nat(200)) }, ({ delays, ...rest }) => {
    let before = 0;
    const inOrder = delays.map((ms) => (before = Math.max(ms, before - rest.packetMs)));
    const { played, status } = play({
      ...rest,
      count: delays.length,
      delaysOf: (n) => [inOrder[n]],
    });
    assert.deepEqual([played.length, status], [delays.length, 'finished']);
  });
});

test('an even link plays with no gap, and waits little longer than one block', () => {
  check({ delay: fc.nat(300) }, ({ delay, ...rest }) => {
    const { played, underruns } = play({ ...rest, count: 60, delaysOf: () => [delay] });
    assert.equal(underruns, 0);
    assert.ok(played.at(-1).delay - delay <= rest.blockSamples / SAMPLES_PER_MS + 25);
  });
});

test('a slower copy of every frame changes nothing', () => {
  check({ lag: fc.nat(200) }, ({ lag, ...rest }) => {
    const once = play({ ...rest, count: 30, delaysOf: () => [5] });
    const twice = play({ ...rest, count: 30, delaysOf: () => [5, 5 + lag] });
    assert.deepEqual(twice.played, once.played);
  });
});

test('a lost frame is concealed, and delays nothing after it', () => {
  const result = play({ count: 100, delaysOf: (n) => (n === 50 ? [] : [0]) });
  assert.deepEqual([result.underruns, result.concealedMs], [1, 10]);
  assert.ok(Math.abs(result.played[51].delay - result.played[49].delay) < 3);
});

test('jitter learned in one transmission spares the next, and is unlearned when it stops', () => {
  const jitter = createJitterGauge();
  const bunched = (n) => [70 - 10 * ((n + 7) % 8)];
  assert.ok(play({ jitter, count: 100, delaysOf: bunched }).underruns > 0);
  assert.equal(play({ jitter, count: 100, delaysOf: bunched }).underruns, 0);
  assert.ok(play({ jitter, count: 600, delaysOf: () => [0] }).played.at(-1).delay < 14);
});

test('clocks that drift either way cause no gap, no click and no growing delay', () => {
  for (const drift of [-0.002, 0.002]) {
    const { played, blocks, underruns } = play({
      count: 1000,
      delaysOf: (n) => [50 + 10 * n * drift],
    });
    assert.equal(underruns, 0);
    assert.ok(played.at(-1).delay - (50 + 10_000 * drift) < 20);
    const sound = blocks.slice(0, -400).flatMap((block) => [...block]);
    assert.ok(sound.every((sample, i) => i === 0 || Math.abs(sample - sound[i - 1]) < 1.5 * STEP));
  }
});
