import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateChannel } from '@goodcheck/contracts/channels';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addPerson, join } from '@goodcheck/test/support/crew';
import { openSocket } from '@goodcheck/test/support/socket';

const { near, far, clock, tuneIn, close } = await startCluster();
after(close);

const sees = (reader, { id }, expected) =>
  reader.next(
    'presence.update',
    (update) =>
      update.userId === id && Object.entries(expected).every(([key, is]) => update[key] === is),
  );

test('members see each other come, tune, turn busy and go', async (t) => {
  const { hub, channels, a, b } = await tuneIn(t);
  await sees(a, b, { state: 'online', channelId: channels[0], mode: 'cloud' });
  await b.tune(channels[2]);
  await sees(a, b, { channelId: channels[2] });
  b.send({ type: 'presence.set', state: 'busy' });
  await sees(a, b, { state: 'busy', inCall: false });

  const leftAt = clock.now();
  await b.close();
  const gone = await sees(a, b, { state: 'offline', busyByChoice: true });
  assert.ok(Date.parse(gone.lastSeen) >= leftAt);

  const medic = await addPerson(near, 'Set Medic');
  await join(a, hub.id, medic);
  await sees(a, medic, { state: 'offline', lastSeen: null });
  const newcomer = await openSocket(far, medic, hub.id);
  assert.ok((await sees(newcomer, b, { state: 'offline' })).lastSeen);
});

test('a restricted channel is named only to those who can open it', async (t) => {
  const { channels, a, b } = await tuneIn(t);
  await a.api.call(updateChannel, { params: { id: channels[1] }, body: { restricted: true } });
  await a.tune(channels[1]);
  await sees(a, a, { channelId: channels[1] });
  a.send({ type: 'presence.set', state: 'busy' });
  await sees(b, a, { state: 'busy', channelId: null });
  assert.ok(b.all('presence.update').every(({ channelId }) => channelId !== channels[1]));
});
