import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelAccess, channelsOpenTo } from './access';

const roster = {
  entitlement: { trialEndsAt: 1000, proUntil: null },
  members: [
    { userId: 'admin', role: 'admin' },
    { userId: 'listed', role: 'member' },
    { userId: 'other', role: 'member' },
    { userId: 'kiosk', role: 'member', shared: true },
  ],
  channels: [
    { id: 'open', order: 1, restricted: false, memberIds: [] },
    { id: 'closed', order: 2, restricted: true, memberIds: ['listed', 'kiosk', 'stranger'] },
    { id: 'third', order: 3, restricted: false, memberIds: [] },
  ],
};

test('a restricted channel is for admins and listed people only', () => {
  const users = ['admin', 'listed', 'other', 'kiosk', 'stranger'];
  assert.deepEqual(
    users.map((userId) => channelAccess(roster, userId, 'closed', 0)),
    ['talk', 'talk', 'none', 'none', 'none'],
  );
});

test('channels past the second turn read-only the moment a trial ends', () => {
  assert.equal(channelAccess(roster, 'admin', 'third', 999), 'talk');
  assert.deepEqual(
    channelsOpenTo(roster, 'other', 1000).map(({ id, readOnly }) => [id, readOnly]),
    [
      ['open', false],
      ['third', true],
    ],
  );
});
