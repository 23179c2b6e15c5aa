import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateChannel } from '@goodcheck/contracts/channels';
import { markRead } from '@goodcheck/contracts/messages';
import { addCrew, join } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { post } from '@goodcheck/test/support/messages';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

async function setUp(t, ports) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const device = await openDevice(server.url, { as: members[0], hubId: hub.id, ...ports });
  t.after(device.close);
  await device.online();
  await until(() => device.station.messages.history.getState().listed);
  const say = (body) => post(owner, hub.id, body);
  return { ...device, hub, owner, grip: members[0], channelId: hub.channels[0].id, say };
}

test('mentions and direct messages notify, lead to their thread, and go when the app is opened', async (t) => {
  const { hub, owner, grip, channelId, say, notifier, station, ...device } = await setUp(t);
  device.setForeground(false);
  await say({ channelId, text: 'Lunch is at one' });
  await say({ channelId, text: '@Key Grip to set', mentions: [grip.id] });
  await say({ toUserId: grip.id, text: 'Got a minute?' });
  await until(() => notifier.shown().length === 2);
  assert.deepEqual(
    notifier.shown().map(({ title, body }) => `${title}: ${body}`),
    ['First AD mentioned you: @Key Grip to set', 'First AD: Got a minute?'],
  );
  assert.ok(device.audio.speaker.tones.includes('message'));

  notifier.press({ id: notifier.shown()[1].id, action: 'open' });
  const { destination } = station.notifications.tapped.getState();
  assert.deepEqual(destination, { hubId: hub.id, threadId: owner.id });
  device.setForeground(true);
  assert.deepEqual(notifier.shown(), []);
});

test('a message only vibrates while a camera records', async (t) => {
  const { grip, say, station, vibrations, chimes, audio } = await setUp(t);
  const camera = { cameraId: crypto.randomUUID(), label: 'A Cam', channelId: null };
  station.link.send({ type: 'tally.report', ...camera, status: 'recording' });
  await until(() => station.tally.state.getState().recording);
  vibrations.length = 0;
  await say({ toUserId: grip.id, text: 'Got a minute?' });
  await until(() => vibrations.length);
  assert.ok(![...chimes, ...audio.speaker.tones].includes('message'));
});

test('an app that starts out of sight notifies, and takes that back with a restricted channel', async (t) => {
  const { owner, grip, channelId, say, notifier, station } = await setUp(t, {
    isInFront: () => false,
  });
  station.messages.watch(channelId);
  await say({ channelId, text: '@Key Grip to set', mentions: [grip.id] });
  await until(() => notifier.shown().length === 1);
  await owner.api.call(updateChannel, { params: { id: channelId }, body: { restricted: true } });
  await until(() => notifier.shown().length === 0);
});

test('a message from another hub is not announced again when that hub is opened', async (t) => {
  const { hub, grip, say, station, online } = await setUp(t);
  const other = await addCrew(server);
  await join(other.owner, other.hub.id, grip);
  station.liveHub.open(other.hub.id);
  await online();
  const told = [];
  station.messages.onArrival(({ message }) => told.push(message.text));
  await say({ toUserId: grip.id, text: 'Come back' });
  await until(() => told.length > 0);
  station.liveHub.open(hub.id);
  await until(() => station.messages.history.getState().cursor === 1);
  assert.deepEqual(told, ['Come back']);
});

test('a thread that is read on another device leaves this one’s notifications', async (t) => {
  const { grip, say, notifier, setForeground } = await setUp(t);
  setForeground(false);
  const { id } = await say({ toUserId: grip.id, text: 'Got a minute?' });
  await until(() => notifier.shown().length === 1);
  await grip.api.call(markRead, { params: { id } });
  await until(() => notifier.shown().length === 0);
});
