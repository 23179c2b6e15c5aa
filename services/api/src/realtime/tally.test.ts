import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { updateChannel } from '@goodcheck/contracts/channels';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addPerson } from '@goodcheck/test/support/crew';
import { openSocket } from '@goodcheck/test/support/socket';

const { far, tuneIn, close } = await startCluster();
after(close);

const report = (changes) => ({
  type: 'tally.report',
  cameraId: randomUUID(),
  label: 'A Cam',
  channelId: null,
  status: 'recording',
  ...changes,
});

test('a report reaches the hub and whoever connects later, and is unknown once its socket closes', async (t) => {
  const { hub, a, b } = await tuneIn(t);
  const sent = report();
  const state = { ...sent, type: 'tally.state', reporterId: a.id };
  a.send(sent);
  assert.deepEqual(await b.next('tally.state'), state);

  const late = await openSocket(far, b, hub.id);
  t.after(late.close);
  assert.deepEqual(await late.next('tally.state'), state);

  await a.close();
  for (const socket of [b, late]) {
    assert.deepEqual(await socket.next('tally.state'), { ...state, status: 'unknown' });
  }
});

test('a camera’s restricted channel is named only to those who may open it', async (t) => {
  const { channels, a, b, c } = await tuneIn(t);
  const body = { restricted: true, memberIds: [c.id] };
  await a.api.call(updateChannel, { params: { id: channels[1] }, body });
  a.send(report({ channelId: channels[1] }));
  assert.equal((await b.next('tally.state')).channelId, null);
  assert.equal((await c.next('tally.state')).channelId, channels[1]);
});

test('a socket speaks for one camera', async (t) => {
  const { a, b } = await tuneIn(t);
  const first = report();
  a.send(first);
  a.send(report());
  assert.equal((await b.next('tally.unlinked')).cameraId, first.cameraId);
});

test('a stranger can neither report to a hub nor see its cameras', async (t) => {
  const { hub, a, b } = await tuneIn(t);
  const stranger = await openSocket(far, await addPerson(far, 'Stranger'), hub.id);
  t.after(stranger.close);
  stranger.send(report({ label: 'Forged' }));
  assert.equal((await stranger.next('error')).code, 'not_found');
  a.send(report());
  assert.equal((await b.next('tally.state')).label, 'A Cam');
  await stranger.flush();
  assert.deepEqual(stranger.all('tally.state'), []);
});
