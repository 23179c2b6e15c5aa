import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isVoice } from '@goodcheck/client/keys/judge';
import { createKeys } from '@goodcheck/mobile/platform/keys/keys';
import { createOverlay } from '@goodcheck/mobile/platform/overlay/overlay';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { LOUDSPEAKER } from '../fakes/handset';
import { openPhoneAndPeer } from '../support/phone-and-peer';
import { startServer } from '../support/server';
import { until } from '../support/until';

const VOICE = 2400;
const server = await startServer();
after(server.close);

async function openPair(t) {
  const pair = await openPhoneAndPeer(t, server, {
    clock: server.clock,
    adapters: (handset) => ({ keys: createKeys(handset), overlay: createOverlay(handset) }),
  });
  await pair.phone.ready();
  pair.phone.audio.hum(LOUDSPEAKER, VOICE);
  return pair;
}

const broadcast = ({ handset }, action) =>
  handset.emit('onBroadcast', { action, extras: {}, key: null });
const headsetKey = ({ handset }, down) => handset.emit('onMediaKey', { code: 79, down, repeat: 0 });
const sonimKey = (phone, down) =>
  broadcast(phone, `com.sonim.intent.action.PTT_KEY_${down ? 'DOWN' : 'UP'}`);

/** Takes the wizard as far as the moment to hold the key, with the screen off. */
async function beginWizard(phone, key) {
  const wizard = phone.station.keys.startWizard();
  const now = wizard.state.getState;
  for (const down of [true, false]) key(phone, down);
  wizard.dispatch({ type: 'choose', button: now().buttons[0] });
  await until(() => isVoice(now().levelsUp));
  phone.setForeground(false);
  return { wizard, now };
}

for (const [what, key, code, mode] of [
  ['a headset key', headsetKey, 'android:79', 'hold'],
  ['Sonim’s key', sonimKey, 'broadcast:sonim', 'dedicated'],
]) {
  test(`check 11: the wizard saves ${what}, which talks after 30 minutes with the screen off`, async (t) => {
    const { phone, peer, hub, channelIsFree } = await openPair(t);
    const { wizard, now } = await beginWizard(phone, key);
    key(phone, true);
    server.clock.advance(2 * SECOND);
    await until(() => isVoice(now().levelsDown));
    key(phone, false);
    wizard.dispatch({ type: 'test', mode: now().verdict.modes[0] });
    wizard.save('Earpiece');
    wizard.close();
    const [saved] = JSON.parse(await phone.ports.storage.getItem('headsets')).profiles;
    assert.deepEqual([saved.headsetName, saved.codes, saved.mode], ['Earpiece', [code], mode]);
    assert.equal(peer.audio.speaker.heard(VOICE), false);

    for (const { station } of [phone, peer]) station.radio.tune(hub.channels[2].id);
    await until(() => peer.station.radio.traffic.getState()[hub.channels[2].id]?.listening);
    server.clock.advance(30 * MINUTE);
    await Promise.all([phone.ready(), peer.online()]);
    broadcast(phone, 'com.zello.ptt.down');
    assert.equal(phone.station.radio.state.getState().transmission, null);

    key(phone, true);
    await until(() => peer.audio.speaker.heard(VOICE));
    key(phone, false);
    await channelIsFree();
  });
}

test('the wizard rules out hold for a headset that is silent while its key is down', async (t) => {
  const { phone } = await openPair(t);
  const { now } = await beginWizard(phone, headsetKey);
  phone.audio.hum(LOUDSPEAKER, 0);
  await until(() => phone.station.radio.levels.getState().microphone === 0);
  headsetKey(phone, true);
  server.clock.advance(2 * SECOND);
  headsetKey(phone, false);
  assert.deepEqual(now().verdict, { finding: 'mutes', modes: ['toggle'] });
});

test('the floating button asks once, shows over other apps, and lets go however a touch ends', async (t) => {
  const { phone, peer, channelIsFree } = await openPair(t);
  const { system, emit } = phone.handset;
  system.overlayAllowed = false;
  phone.station.floatingButton.setWanted(true);
  assert.equal(system.overlayAllowed, true);
  assert.equal(system.overlay, null);
  phone.setForeground(false);

  const endings = [
    () => emit('onOverlayTouch', { phase: 'up' }),
    () => emit('onOverlayTouch', { phase: 'cancel' }),
    () => phone.setForeground(true),
  ];
  for (const [index, end] of endings.entries()) {
    const hz = VOICE + index * 200;
    assert.equal(system.overlay.label, '1 Production');
    phone.audio.hum(LOUDSPEAKER, hz);
    emit('onOverlayTouch', { phase: 'down' });
    assert.equal(system.overlay.label, 'Talking');
    await until(() => peer.audio.speaker.heard(hz));
    end();
    await channelIsFree();
  }
  assert.equal(system.overlay, null);
});
