import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isHeardOn } from '@goodcheck/rules/floor';
import fc from 'fast-check';
import { settleFloors } from './settle';

const channelIds = ['one', 'two', 'three'];
const roster = {
  entitlement: { trialEndsAt: null, proUntil: Infinity },
  members: ['admin', 'member'].map((role) => ({ userId: role, displayName: role, role })),
  channels: channelIds.map((id, at) => ({ id, order: at + 1, restricted: false, memberIds: [] })),
};

const press = fc.record({
  userId: fc.constantFrom('admin', 'member'),
  channelId: fc.constantFrom(...channelIds),
  transmission: fc.nat(),
  allCall: fc.constantFrom(false, false, false, true),
  viaServer: fc.boolean(),
});

/** The winners, as judged by a device whose clock reads `now`, and which heard the presses in this order. */
function winnersOf(presses, now) {
  const claims = presses.map((each, at) => ({
    ...each,
    deviceId: `${each.transmission}`,
    startedAt: now - 100 + at,
    heardAt: now,
  }));
  const { holds, verdicts } = settleFloors(claims, roster, now);
  for (const { deviceId } of claims) {
    const { event } = verdicts.findLast((verdict) => verdict.deviceId === deviceId);
    assert.equal(
      event.type === 'floor.granted',
      holds.some((hold) => hold.deviceId === deviceId),
    );
  }
  return channelIds.map((id) =>
    holds.filter((hold) => isHeardOn(hold, [id])).map(({ transmission }) => transmission),
  );
}

test('devices agree on one talker for each channel, whatever their clocks and the order of arrival', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(press, { selector: ({ transmission }) => transmission }),
      fc.nat(),
      (presses, skew) => {
        const winners = winnersOf(presses, 1000);
        assert.deepEqual(winnersOf(presses.toReversed(), 1000 + skew), winners);
        const allowed = presses.filter(({ allCall, userId }) => !allCall || userId === 'admin');
        channelIds.forEach((id, at) => {
          const rivals = allowed.filter((each) => isHeardOn(each, [id]));
          const weight = ({ allCall, viaServer }) => 2 * allCall + viaServer;
          const won = rivals.filter(({ transmission }) => winners[at].includes(transmission));
          assert.deepEqual(won.map(weight), rivals.map(weight).sort().slice(-1));
        });
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});
