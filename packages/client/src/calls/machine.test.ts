import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isEngaged } from './call-state';
import { step } from './machine';

const calls = [
  { id: 'to grip', callerId: 'me', calleeId: 'grip' },
  { id: 'from grip', callerId: 'grip', calleeId: 'me' },
  { id: 'from medic', callerId: 'medic', calleeId: 'me' },
];
const news = fc
  .tuple(
    fc.constantFrom(...calls),
    fc.constantFrom('ringing', 'ringing', 'active', 'active', 'ended', 'missed', 'declined'),
    fc.boolean(),
  )
  .map(([call, state, here]) => {
    const live = state === 'ringing' || state === 'active';
    const held = here && (state === 'active' || (live && call.callerId === 'me'));
    const facts = { kind: 'voice', reason: null, endedAt: live ? null : 'then' };
    return {
      type: 'call.state',
      ...call,
      ...facts,
      state,
      connectionIds: held ? ['socket', 'theirs'] : [],
    };
  });
const plain = [
  'accept',
  'hangUp',
  'timeout',
  'devicesOpen',
  'cameraDenied',
  'goOnByVoice',
  'microphoneDenied',
];
const events = fc.array(
  fc.oneof(
    news,
    fc.constantFrom(...plain, 'accept', 'devicesOpen').map((type) => ({ type })),
    fc.constantFrom(
      { type: 'dial', clientId: 'invite', peer: { userId: 'grip' }, kind: 'voice' },
      { type: 'ready', connectionId: 'socket' },
      ...['connected', 'disconnected', 'failed'].map((state) => ({ type: 'path', state, now: 1 })),
    ),
  ),
  { maxLength: 40, size: 'max' },
);

function holds(check) {
  const property = fc.property(events, (sequence) => {
    let before = { userId: 'me', connectionId: 'socket', call: null, done: [] };
    const seen = [];
    for (const event of sequence) {
      const [after, ...effects] = step(before, event);
      seen.push(event);
      check({ before, after, event, effects, seen });
      before = after;
    }
  });
  fc.assert(property, { seed: 6, numRuns: 2000 });
}

test('only the user’s own act opens the microphone, and only to the person they chose', () =>
  holds(({ before, after, event, effects }) => {
    if (effects.some(({ type }) => type === 'negotiate')) assert.ok(isEngaged(before.call));
    if (!isEngaged(after.call)) return;
    if (isEngaged(before.call)) assert.equal(after.call.peer.userId, before.call.peer.userId);
    else assert.ok(event.type === 'dial' || event.type === 'accept');
  }));

test('no order of events brings back a call that the server has ended', () =>
  holds(({ after: { call }, seen }) => {
    if (call?.id && call.phase !== 'over')
      assert.ok(!seen.some(({ id, endedAt }) => id === call.id && endedAt));
  }));

test('a call that the server knows either connects or leaves the screen by itself', () =>
  holds(({ after }) => {
    if (!after.call?.id || after.call.phase === 'connected') return;
    const [late] = step(after, { type: 'timeout' });
    assert.equal(step(late, { type: 'timeout' })[0].call, null);
  }));
