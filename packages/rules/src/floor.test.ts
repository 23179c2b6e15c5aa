import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LATCH_CAP_MS, SILENCE_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import fc from 'fast-check';
import { channelAccess } from './access';
import {
  floorState,
  isHeardOn,
  releaseFloor,
  renewFloors,
  requestFloor,
  reviewFloors,
} from './floor';

const pro = {
  entitlement: { trialEndsAt: null, proUntil: Infinity },
  members: [
    { userId: 'ad', role: 'owner', displayName: 'First AD' },
    { userId: 'pm', role: 'admin', displayName: 'Production Manager' },
    { userId: 'grip', role: 'member', displayName: 'Key Grip' },
    { userId: 'gaffer', role: 'member', displayName: 'Gaffer' },
  ],
  channels: [
    { id: 'one', order: 1, restricted: false, memberIds: [] },
    { id: 'closed', order: 2, restricted: true, memberIds: ['grip'] },
    { id: 'three', order: 3, restricted: false, memberIds: [] },
  ],
};
const free = { ...pro, entitlement: { trialEndsAt: null, proUntil: null } };

let numbers = 0;
const pressBy = (userId, channelId, more = {}) => ({
  deviceId: userId,
  userId,
  channelId,
  transmission: ++numbers,
  ...more,
});
const holding = (...presses) =>
  presses.reduce((holds, press) => requestFloor(holds, pro, press, 0).holds, []);
const summary = ({ verdicts }) =>
  verdicts.map(({ deviceId, event }) =>
    [deviceId, event.type, event.code ?? event.reason, event.talkerName].filter(Boolean).join(' '),
  );

test('a channel has one talker, and the next is told who', () => {
  const holds = holding(pressBy('grip', 'one'));
  const answerTo = (press) => summary(requestFloor(holds, pro, press, 1));
  assert.deepEqual(answerTo(pressBy('gaffer', 'one')), ['gaffer floor.busy Key Grip']);
  assert.deepEqual(answerTo(pressBy('grip', 'one', { deviceId: 'tablet' })), [
    'tablet floor.busy Key Grip',
  ]);
  assert.deepEqual(answerTo(pressBy('gaffer', 'three')), ['gaffer floor.granted']);
});

test('listeners are told when a transmission began, and nothing new while it lasts', () => {
  const press = pressBy('grip', 'one');
  const told = floorState(holding(press), pro, 'one');
  assert.equal(told.startedAt, '1970-01-01T00:00:00.000Z');
  const { holds } = requestFloor(renewFloors(holding(press), ['grip'], 500), pro, press, 900);
  assert.deepEqual(floorState(holds, pro, 'one'), told);
});

test('a press is refused for access, role and plan before anyone is named as its talker', () => {
  const holds = holding(pressBy('grip', 'closed'));
  for (const [roster, press, code] of [
    [pro, pressBy('gaffer', 'closed'), 'not_found'],
    [pro, pressBy('stranger', 'one'), 'not_found'],
    [pro, pressBy('gaffer', 'one', { allCall: true }), 'admins_only'],
    [pro, pressBy('ad', 'one', { allCall: true, latch: true }), 'invalid'],
    [pro, pressBy('gaffer', 'one', { transmission: holds[0].transmission }), 'invalid'],
    [free, pressBy('ad', 'three'), 'read_only'],
    [free, pressBy('ad', 'one', { allCall: true }), 'plan_limit'],
    [free, pressBy('ad', 'one', { latch: true }), 'plan_limit'],
  ]) {
    const ruling = requestFloor(holds, roster, press, 1);
    assert.deepEqual(summary(ruling), [`${press.deviceId} floor.refused ${code}`]);
    assert.deepEqual(ruling.holds, holds);
  }
});

test('a hold ends at 60 s, a Latch at 10 min, and either after 2 s without frames', () => {
  for (const [latch, cap] of [
    [false, TALK_CAP_MS],
    [true, LATCH_CAP_MS],
  ]) {
    const holds = holding(pressBy('grip', 'one', { latch }));
    const speakingAt = (now) => summary(reviewFloors(renewFloors(holds, ['grip'], now), pro, now));
    assert.deepEqual(speakingAt(cap - 1), []);
    assert.deepEqual(speakingAt(cap), ['grip floor.cut cap']);
    assert.deepEqual(summary(reviewFloors(holds, pro, SILENCE_MS - 1)), []);
    assert.deepEqual(summary(reviewFloors(holds, pro, SILENCE_MS)), ['grip floor.cut silence']);
  }
});

test('asking again for the same press does not restart its time', () => {
  const press = pressBy('grip', 'one');
  const { verdicts } = requestFloor(holding(press), pro, press, 1500);
  assert.equal(verdicts[0].event.limitMs, TALK_CAP_MS - 1500);
});

test('a late release leaves the next press alone, and nobody releases for another', () => {
  const first = pressBy('grip', 'one');
  const holds = holding(first, pressBy('grip', 'one'));
  assert.equal(releaseFloor(holds, 'grip', first).length, 1);
  assert.equal(releaseFloor(holds, 'grip', { channelId: 'three' }).length, 1);
  assert.equal(releaseFloor(holds, 'gaffer').length, 1);
  assert.equal(releaseFloor(holds, 'grip', { channelId: 'one' }).length, 0);
});

test('All Call takes every channel, busy or not, and refuses all other presses', () => {
  const before = holding(pressBy('grip', 'closed'), pressBy('gaffer', 'one', { latch: true }));
  const ruling = requestFloor(before, pro, pressBy('ad', 'one', { allCall: true }), 1);
  assert.deepEqual(summary(ruling), [
    'grip floor.cut allCall First AD',
    'gaffer floor.cut allCall First AD',
    'ad floor.granted',
  ]);
  for (const { id } of pro.channels) assert.equal(floorState(ruling.holds, pro, id).talkerId, 'ad');
  for (const allCall of [true, false])
    assert.deepEqual(
      summary(requestFloor(ruling.holds, pro, pressBy('pm', 'three', { allCall }), 2)),
      ['pm floor.busy First AD'],
    );
});

test('the end of Pro cuts what needed it, and nothing else', () => {
  const holds = holding(
    pressBy('grip', 'closed'),
    pressBy('gaffer', 'three'),
    pressBy('pm', 'one', { latch: true }),
  );
  assert.deepEqual(summary(reviewFloors(holds, free, 1)), [
    'gaffer floor.cut access',
    'pm floor.cut access',
  ]);
});

test('no order of presses, releases and disconnects gives two talkers or a stuck floor', () => {
  const step = fc.record({
    act: fc.constantFrom('press', 'press', 'release', 'speak', 'close', 'vanish', 'wait', 'plan'),
    userId: fc.constantFrom('ad', 'pm', 'grip', 'gaffer'),
    device: fc.nat(1),
    channelId: fc.constantFrom('one', 'closed', 'three'),
    mode: fc.constantFrom({}, {}, { latch: true }, { allCall: true }),
    transmission: fc.nat(12),
    ms: fc.constantFrom(1, 700, SILENCE_MS, TALK_CAP_MS),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      // What each device believes, going only by what it did and what it was told.
      const onAir = new Map();
      const vanished = new Set();
      let holds = [];
      let roster = pro;
      let now = 0;

      function obey(ruling, press) {
        holds = ruling.holds;
        for (const { deviceId, event } of ruling.verdicts) {
          if (event.type === 'floor.granted') onAir.set(deviceId, press);
          else onAir.delete(deviceId);
        }
      }

      for (const { act, userId, device, channelId, mode, transmission, ms } of steps) {
        const deviceId = userId + device;
        const press = { deviceId, userId, channelId, transmission, ...mode };
        if (vanished.has(deviceId)) continue;
        if (act === 'press') obey(requestFloor(holds, roster, press, now), press);
        if (act === 'release') holds = releaseFloor(holds, deviceId, onAir.get(deviceId) ?? press);
        if (act === 'close') holds = releaseFloor(holds, deviceId);
        if (act === 'release' || act === 'close') onAir.delete(deviceId);
        if (act === 'speak') holds = renewFloors(holds, [deviceId], now);
        if (act === 'vanish') vanished.add(deviceId);
        if (act === 'wait') now += ms;
        if (act === 'plan') roster = roster === pro ? free : pro;
        obey(reviewFloors(holds, roster, now));

        assert.deepEqual(holds.map((hold) => hold.deviceId).sort(), [...onAir.keys()].sort());
        for (const { id } of roster.channels) {
          const talkers = [...onAir.values()].filter((talker) => isHeardOn(talker, [id]));
          assert.ok(talkers.length <= 1);
          assert.equal(floorState(holds, roster, id).talkerId, talkers[0]?.userId ?? null);
          for (const talker of talkers)
            assert.equal(channelAccess(roster, talker.userId, id, now), 'talk');
        }
      }
      assert.deepEqual(reviewFloors(holds, roster, now + SILENCE_MS).holds, []);
    }),
    { seed: 20, numRuns: 400 },
  );
});
