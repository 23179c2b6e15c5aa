import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createFakeHandset } from '@goodcheck/test/fakes/handset';
import fc from 'fast-check';
import { createTickClock } from './tick-clock';

const overTick = (hardware) =>
  createTickClock(createFakeHandset(hardware), { now: hardware.now, elapsed: hardware.now });

test('timers fire when a plain clock would fire them, however they are set and cancelled', () => {
  const step = fc.record({
    ms: fc.nat(500),
    again: fc.nat(50),
    cancel: fc.boolean(),
    wait: fc.nat(200),
  });

  function play(steps, wrap) {
    const hardware = createManualClock(0);
    const clock = wrap(hardware);
    const fired = {};
    for (const [index, { ms, again, cancel, wait }] of steps.entries()) {
      const stop = clock.after(ms, () =>
        clock.after(again, () => (fired[index] ??= []).push(clock.now())),
      );
      hardware.advance(wait);
      if (cancel) stop();
    }
    hardware.advance(1000);
    return fired;
  }

  fc.assert(
    fc.property(fc.array(step), (steps) =>
      assert.deepEqual(
        play(steps, overTick),
        play(steps, (plain) => plain),
      ),
    ),
    { seed: 4 },
  );
});

test('a timer that throws stops no other', (t) => {
  const hardware = createManualClock(0);
  const clock = overTick(hardware);
  const later = t.mock.fn();
  clock.after(10, () => assert.fail('broken'));
  clock.after(10, later);
  assert.throws(() => hardware.advance(10), /broken/);
  hardware.advance(1);
  assert.equal(later.mock.callCount(), 1);
});
