import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { updateChannel } from '@goodcheck/contracts/channels';
import { MINUTE } from '@goodcheck/rules/clock';
import { openPhoneAndPeer } from '@goodcheck/test/support/phone-and-peer';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

test('the service shows the channel, as text, and follows it from a pocket', async (t) => {
  const { phone, hub, owner } = await openPhoneAndPeer(t, server);
  const channel = hub.channels[1];
  await phone.ready();
  phone.station.radio.tune(channel.id);
  await until(() => phone.notifications.service.title === `${channel.name} · Harbor Lights`);

  phone.setForeground(false);
  await owner.api.call(updateChannel, { params: { id: channel.id }, body: { name: 'G&E <b>' } });
  await until(() => phone.notifications.service.title.startsWith('G&#38;E &#60;b&#62;'));
  assert.equal(phone.notifications.questions, 1);
});

for (const [ending, end] of Object.entries({
  'turning the radio off': (phone) => phone.station.radio.setOn(false),
  'signing out': (phone) => phone.client.signOut(),
})) {
  test(`${ending} lets go of the service, the locks, the sound and the notice after a restart`, async (t) => {
    const { phone } = await openPhoneAndPeer(t, server);
    const { system } = phone.handset;
    await phone.ready();
    assert.ok(system.awake && system.voiceMode);
    assert.match(system.restartNotice, /Tap to resume/);

    await end(phone);
    await until(() => !phone.notifications.service && !system.awake && !system.voiceMode);
    assert.equal(phone.audio.isRecording() || phone.audio.isPlaying(), false);
    assert.equal(system.restartNotice, null);
  });
}

test('the service waits for the app to be in front before it starts', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  phone.station.radio.setOn(false);
  await until(() => !phone.notifications.service && !phone.audio.isRecording());

  phone.setForeground(false);
  phone.station.radio.setOn(true);
  await until(() => phone.audio.isRecording());
  assert.equal(phone.notifications.service, null);
  phone.setForeground(true);
  await phone.ready();
});

test('two hours dark, with timers frozen, a phone hears every burst and is never offline', async (t) => {
  const { phone, peer, peerSays } = await openPhoneAndPeer(t, server, { clock: server.clock });
  const modes = new Set();
  phone.station.link.state.subscribe(({ mode }) => modes.add(mode));
  phone.setForeground(false);
  const timer = t.mock.fn();
  phone.run(() => setTimeout(timer, 0));

  for (const minutes of [1, 47, 9, 33, 30]) {
    server.clock.advance(minutes * MINUTE);
    phone.audio.forget();
    await peer.online();
    await peerSays(2000 + minutes * 50);
  }
  assert.equal(modes.has('offline'), false);
  assert.equal(timer.mock.callCount(), 0);
});

test('a phone in a pocket finds a restarted server by its native tick', async (t) => {
  const { phone, peer, peerSays } = await openPhoneAndPeer(t, server);
  await phone.ready();
  phone.setForeground(false);
  await server.stop();
  await until(() => phone.notifications.service.body === 'No connection');

  await server.start();
  await Promise.all([phone.online(), peer.online()]);
  await peerSays(2400);
  assert.equal(phone.notifications.service.body, 'Radio is on');
});
