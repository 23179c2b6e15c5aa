import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LATCH_CAP_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import fc from 'fast-check';
import { idle, nextDeadline, stepKeying } from './keying';

const KEYS = ['screen', 'space', 'headset'];
const key = fc.constantFrom(...KEYS);
const obstacle = fc.constantFrom('offline', 'inCall', 'headsetLost');
const move = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
/** Answers can be for the latest press or for earlier ones. */
const answer = (type, fields = {}) =>
  move(type, { age: fc.constantFrom(0, 0, 0, 1, 2), ...fields });

const moves = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: move('press', { key, channelId: fc.constantFrom('a', 'b'), reply: fc.boolean() }),
    },
    { weight: 4, arbitrary: move('release', { key }) },
    { weight: 2, arbitrary: move('arm', { kind: fc.constantFrom('hold', 'latch', 'allCall') }) },
    { weight: 2, arbitrary: move('wait', { ms: fc.constantFrom(5, 3000, 51_000, 595_000) }) },
    { weight: 2, arbitrary: answer('floor.granted') },
    move('blockedPress', { key, obstacle }),
    move('interrupt', { obstacle }),
    answer('unkeyed'),
    answer('floor.busy', { talkerName: fc.constant('Key Grip') }),
    answer('floor.cut', { reason: fc.constantFrom('cap', 'silence', 'allCall', 'access') }),
  ),
  { minLength: 30, maxLength: 120 },
);

/** Plays the part of the voice engine, the link and the clock, and checks each effect as it comes. */
function createWorld() {
  const world = {
    state: idle,
    now: 0,
    requests: [],
    floors: new Set(),
    down: new Set(),
    microphone: 'closed',
  };

  function apply(event) {
    const fresh = event.type === 'press' && !world.down.has(event.key);
    if (event.key) world.down[event.type === 'release' ? 'delete' : 'add'](event.key);
    const [state, ...effects] = stepKeying(world.state, event, world.now);
    world.state = state;
    for (const effect of effects) {
      if (effect.type === 'unkey') world.microphone = effect.drain ? 'draining' : 'closed';
      if (effect.type === 'key') {
        assert.ok(fresh, 'only a fresh press opens the microphone');
        assert.deepEqual([...world.floors], [effect.transmission], 'behind its one request');
        world.microphone = 'open';
      }
      if (effect.event?.type === 'floor.request') {
        assert.ok(!(effect.event.latch && effect.event.allCall));
        assert.ok(!event.reply || !(effect.event.latch || effect.event.allCall));
        world.requests.push({ ...effect.event, at: world.now });
        world.floors.add(effect.event.transmission);
      }
      if (effect.event?.type === 'floor.release') {
        if (event.type === 'unkeyed') world.microphone = 'closed';
        assert.equal(world.microphone, 'closed', 'a floor is kept until the last frame');
        assert.ok(world.floors.delete(effect.event.transmission), 'and released once');
      }
    }
    assert.equal(world.microphone === 'open', state.transmission !== null, 'on air is never a lie');
    if (event.type === 'floor.busy') assert.ok(effects.some(({ cue }) => cue === 'refused'));
    if (event.type === 'interrupt')
      assert.deepEqual([world.microphone, state.armed], ['closed', 'hold']);
    if (state.transmission && !world.requests.at(-1).latch) assert.ok(world.down.size > 0);
  }

  function play({ age, ...event }) {
    const capOf = (request) => (request?.latch ? LATCH_CAP_MS : TALK_CAP_MS);
    if (event.type === 'wait') {
      const end = world.now + event.ms;
      while (nextDeadline(world.state) <= end) {
        world.now = Math.max(world.now, nextDeadline(world.state));
        apply({ type: 'deadline' });
      }
      world.now = end;
      const latest = world.requests.at(-1);
      if (world.microphone === 'open') assert.ok(end - latest.at < capOf(latest));
      return;
    }
    const id = world.requests.length;
    const transmission = id - 1 - age;
    apply({ ...event, id, transmission, limitMs: capOf(world.requests[transmission]) });
  }

  return { world, play };
}

test('no order of keys, answers and interruptions leaves a microphone open or a floor held', () => {
  fc.assert(
    fc.property(moves, (moves) => {
      const { world, play } = createWorld();
      moves.forEach(play);
      for (const key of KEYS) play({ type: 'release', key });
      play({ type: 'arm', kind: 'hold' });
      play({ type: 'unkeyed', age: 0 });
      play({ type: 'wait', ms: 5000 });
      assert.deepEqual([world.state, world.microphone, world.floors.size], [idle, 'closed', 0]);
    }),
    { seed: 20_300_101, numRuns: 500 },
  );
});
