import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RING_MS } from '@goodcheck/contracts/calls';
import { routeCall } from '@goodcheck/mobile/platform/call-media/route-call';
import { callOn, dial, logOf, reaches } from '@goodcheck/test/support/calls';
import { openPhoneAndPeer } from '@goodcheck/test/support/phone-and-peer';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

async function ringLockedPhone(t) {
  const pair = await openPhoneAndPeer(t, server);
  const { phone, peer } = pair;
  await phone.ready();
  phone.setForeground(false);
  dial(peer, phone);
  return { ...pair, ring: await until(() => phone.notifications.tray.get('call')) };
}

test('check 8: a Whisper wakes a locked Android phone, and after 30 s is logged as missed', async (t) => {
  const { phone, peer, ring } = await ringLockedPhone(t);
  assert.equal(`${ring.title}: ${ring.body}`, 'First AD: Incoming Whisper');
  assert.equal(ring.android.fullScreenAction.launchActivity, 'default');
  assert.equal(ring.android.lightUpScreen, true);
  assert.equal(phone.handset.system.showWhenLocked, true);
  assert.equal(callOn(phone).phase, 'incoming');

  server.clock.advance(RING_MS);
  assert.equal((await reaches(peer, 'over')).outcome, 'missed');
  await until(() => [...phone.notifications.tray.keys()].join() === 'missed call');
  assert.equal(phone.handset.system.showWhenLocked, false);
  assert.deepEqual(await logOf(phone), ['missed']);
});

test('a call is accepted from its notification, and the radio talks again afterwards', async (t) => {
  const { phone, peer, peerSays } = await ringLockedPhone(t);
  phone.run(() => phone.notifications.press('call', 'accept'));
  await reaches(phone, 'connected');
  phone.station.radio.setOn(false);
  await until(() => phone.notifications.service?.body === 'You are in a call');
  assert.equal(phone.notifications.service.microphone, true);

  phone.station.radio.setOn(true);
  peer.station.calls.hangUp();
  await phone.ready();
  await peerSays(700);
});

test('a Whisper goes to the earpiece, and the radio gets its loudspeaker back', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  const route = () => phone.audioRoutes.state.getState().current.kind;
  const headset = { id: 40, type: 3, name: 'Headset' };
  await phone.ready();
  const hangUp = routeCall(phone.audioRoutes, null, 'voice');
  assert.equal(route(), 'earpiece');
  phone.plug(headset);
  await until(() => route() === 'wired');
  phone.unplug(headset);
  await until(() => route() === 'earpiece');
  hangUp();
  assert.equal(route(), 'speaker');
});

test('the screen goes dark at the ear only while a voice call is on the earpiece', async (t) => {
  const { phone } = await openPhoneAndPeer(t, server);
  const { state, choose } = phone.audioRoutes;
  let dark;
  const proximity = { setDarkAtEar: (on) => (dark = on) };
  function isDarkOn(kind) {
    choose(state.getState().routes.find((route) => route.kind === kind));
    return dark;
  }
  await phone.ready();

  const hangUp = routeCall(phone.audioRoutes, proximity, 'voice');
  assert.deepEqual([dark, isDarkOn('speaker'), isDarkOn('earpiece')], [true, false, true]);
  hangUp();
  assert.equal(isDarkOn('earpiece'), false);
  routeCall(phone.audioRoutes, proximity, 'video');
  assert.equal(dark, false);
});
