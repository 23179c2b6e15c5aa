import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { detect, startDetection } from './mode';

/** Each change of mode as `[time, mode]`, from signs given as `[time, socketUp, canGoLocal]`. */
function modesAfter(signs) {
  let detection = startDetection(0);
  const changes = [];
  signs.forEach(([at, socketUp, canGoLocal = true], index) => {
    const until = signs[index + 1]?.[0] ?? Infinity;
    for (let now = at; now < until; now = detection.dueAt) {
      const { mode } = detection;
      detection = detect(detection, { socketUp, canGoLocal }, now);
      if (detection.mode !== mode) changes.push([now, detection.mode]);
    }
  });
  return changes;
}

test('a drop is Offline at once and Local after 2 s, and the socket’s return is Cloud at once', () => {
  assert.deepEqual(
    modesAfter([
      [100, true],
      [5000, false],
      [60_000, true],
    ]).join(' '),
    '100,cloud 5000,offline 7000,local 60000,cloud',
  );
});

test('a cold start goes to Local, for as long as there is Wi-Fi', () => {
  assert.equal(
    modesAfter([
      [0, false],
      [9000, false, false],
      [9500, false],
    ]).join(' '),
    '2000,local 9000,offline 9500,local',
  );
});

test('a flapping socket leaves the radio in Local until it has held for 5 s', () => {
  const flaps = [10, 11, 14, 16, 17, 18, 20].map((second, at) => [second * 1000, at % 2 === 0]);
  assert.equal(
    modesAfter([[0, false], ...flaps]).join(' '),
    '2000,local 10000,cloud 11000,local 25000,cloud',
  );
});

test('whatever went before, steady signs give their mode within 5 s', () => {
  const sign = fc.tuple(fc.integer({ min: 1, max: 40_000 }), fc.boolean(), fc.boolean());
  fc.assert(
    fc.property(fc.array(sign, { minLength: 1 }), (steps) => {
      let now = 0;
      const changes = modesAfter(steps.map(([gap, ...signs]) => [(now += gap), ...signs]));
      const [, socketUp, canGoLocal] = steps.at(-1);
      const [at, mode] = changes.at(-1) ?? [0, 'offline'];
      assert.equal(mode, socketUp ? 'cloud' : canGoLocal ? 'local' : 'offline');
      assert.ok(at <= now + 5000);
    }),
    { seed: 8, numRuns: 500 },
  );
});
