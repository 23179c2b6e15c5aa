import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { EARPIECE, LOUDSPEAKER } from '@goodcheck/test/fakes/handset';
import { openPhoneAndPeer } from '@goodcheck/test/support/phone-and-peer';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const BLUETOOTH = { id: 10, type: 7, name: 'Speaker mic' };
const USB_C = { id: 11, type: 22, name: 'USB headset' };
const AUDIOFOCUS_LOSS = -1;

let server;
before(async () => (server = await startServer()));
after(() => server.close());

for (const headset of [BLUETOOTH, USB_C]) {
  test(`only the microphone of a ${headset.name} is heard, also after it reconnects`, async (t) => {
    const { phone, peer, phoneSays } = await openPhoneAndPeer(t, server);
    phone.audio.hum(LOUDSPEAKER, 3000);

    // Android gives a device a new id each time that it connects.
    for (const [device, hz] of [
      [headset, 2400],
      [{ ...headset, id: 20 }, 2700],
    ]) {
      phone.audio.hum(device, hz);
      phone.plug(device);
      await until(() => phone.handset.system.outputId === device.id);
      await phoneSays(hz);
      phone.unplug(device);
      await until(() => phone.station.radio.state.getState().obstacle === 'headsetLost');
    }
    assert.equal(peer.audio.speaker.heard(3000), false);
  });
}

test('a headset lost mid-burst leaves the loudspeaker silent, and its return restores it', async (t) => {
  const { phone, peer } = await openPhoneAndPeer(t, server);
  const { radio } = phone.station;
  phone.plug(BLUETOOTH);
  phone.setForeground(false);
  peer.audio.microphone.hum(2400);
  peer.station.radio.press('test');
  await until(() => phone.audio.heard(BLUETOOTH, 2400));

  phone.unplug(BLUETOOTH);
  await until(() => radio.state.getState().obstacle === 'headsetLost');
  assert.equal(phone.vibrations.length, 1);
  await until(() => phone.notifications.service.body === 'Headset disconnected');
  const { id } = radio.state.getState().channel;
  await until(() => !peer.station.radio.traffic.getState()[id].listening);

  peer.audio.microphone.hum(2700);
  phone.plug(BLUETOOTH);
  await until(() => phone.audio.heard(BLUETOOTH, 2700));
  assert.equal(radio.state.getState().obstacle, null);
  assert.equal(phone.audio.heard(LOUDSPEAKER, 2400), false);
});

test('a chosen route stands until a new headset comes, and choosing raises no alarm', async (t) => {
  const { phone, peerSays } = await openPhoneAndPeer(t, server);
  const { audioRoutes, handset } = phone;
  phone.plug(BLUETOOTH);
  await until(() => handset.system.outputId === BLUETOOTH.id);

  phone.station.radio.allowLoudspeaker();
  audioRoutes.choose(audioRoutes.state.getState().routes.find(({ kind }) => kind === 'earpiece'));
  phone.unplug(BLUETOOTH);
  await peerSays(2400, EARPIECE);
  assert.deepEqual(phone.vibrations, []);

  phone.plug(USB_C);
  await peerSays(2700, USB_C);
});

test('a phone call ends Latch, none of it is sent, and the radio comes back after it', async (t) => {
  const { phone, peer, peerSays, channelIsFree } = await openPhoneAndPeer(t, server);
  const { radio } = phone.station;
  phone.plug(BLUETOOTH);
  phone.setForeground(false);
  phone.audio.hum(BLUETOOTH, 2400);
  phone.run(() => {
    radio.arm('latch');
    radio.press('test');
    radio.release('test');
  });
  await until(() => peer.audio.speaker.heard(2400));

  phone.setPhoneCall(true);
  phone.audio.hum(BLUETOOTH, 3000);
  phone.audio.hum({ id: null }, 3000);
  await channelIsFree();
  assert.equal(phone.audio.isRecording(), false);

  phone.setPhoneCall(false);
  await peerSays(2700, BLUETOOTH);
  assert.equal(phone.audio.isRecording(), true);
  assert.equal(radio.state.getState().transmission, null);
  assert.equal(radio.state.getState().armed, 'hold');
  assert.equal(peer.audio.speaker.heard(3000), false);
});

test('opening the app during a phone call leaves the devices to the call', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  phone.setPhoneCall(true);
  await phone.ports.sound.open();
  assert.equal(phone.station.radio.state.getState().obstacle, 'interrupted');
  assert.equal(phone.audio.isRecording() || phone.audio.isPlaying(), false);
});

test('a video in another app does not stop the radio', async (t) => {
  const { phone, peerSays } = await openPhoneAndPeer(t, server);
  phone.setForeground(false);
  phone.handset.emit('onAudioFocus', { change: AUDIOFOCUS_LOSS });
  await peerSays(2400);
  assert.equal(phone.station.radio.state.getState().obstacle, null);
});

test('a call borrows the microphone while the radio plays on, and gives it back', async (t) => {
  const { phone, peerSays, phoneSays } = await openPhoneAndPeer(t, server);
  await phone.ports.sound.lend(true);
  assert.equal(phone.audio.isRecording(), false);
  await peerSays(2400);

  await phone.ports.sound.lend(false);
  phone.audio.hum(LOUDSPEAKER, 2700);
  await phoneSays(2700);
});

test('a microphone that fails in a pocket is opened again', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  const { state } = phone.ports.sound;
  phone.setForeground(false);
  phone.audio.system.broken = true;
  await until(() => state.getState().microphone === 'missing');
  phone.audio.system.broken = false;
  await until(() => state.getState().microphone === 'ready');
  assert.equal(phone.audio.isRecording(), true);
});

test('a refused microphone is asked for once, leaves hearing alone, and works once allowed', async (t) => {
  const { phone, peerSays } = await openPhoneAndPeer(t, server, { microphone: 'Denied' });
  phone.setForeground(false);
  phone.setForeground(true);
  await peerSays(2400);
  assert.equal(phone.audio.system.questions, 1);
  assert.equal(phone.notifications.service.microphone, false);

  phone.audio.system.permission = 'Granted';
  phone.setForeground(true);
  await phone.ready();
});

test('with the radio off, an alert sounds from the loudspeaker, also after a phone call', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  const { sound } = phone.ports;
  phone.setPhoneCall(true);
  sound.close();
  await until(() => sound.state.getState().speaker === 'off');
  // Android tells only an app that still wants the focus that the call is over.
  phone.handset.system.phoneCall = false;

  phone.station.notifications.sound('alert');
  await until(() => phone.chimedAt.length > 0);
  assert.deepEqual(phone.chimedAt, [LOUDSPEAKER.id]);
  assert.equal(phone.audio.isRecording(), false);
});
