import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TALK_CAP_MS } from '@goodcheck/contracts/floor';
import { createFakeBluetooth, createPeripheral } from '@goodcheck/test/fakes/bluetooth';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createMemoryStorage } from '@goodcheck/test/fakes/storage';
import { addCrew } from '@goodcheck/test/support/crew';
import { openRadio } from '@goodcheck/test/support/radios';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import { createSignal } from '../core/signal';

const server = await startServer();
after(server.close);

/** A device that starts with this profile saved. `presses` counts its transmissions. */
async function openWith(t, profile, ...buttons) {
  const { hub, owner } = await addCrew(server, [], { pro: true });
  const storage = createMemoryStorage();
  const whole = {
    headsetName: 'Kit',
    keyName: 'Key',
    codes: ['a', 'b'],
    deviceId: null,
    ...profile,
  };
  await storage.setItem('headsets', JSON.stringify({ profiles: [whole] }));
  const signals = createSignal();
  const clock = createManualClock();
  const device = await openRadio(t, server, {
    as: owner,
    hubId: hub.id,
    storage,
    clock,
    keys: { builtIn: [], claim() {}, onKey: signals.listen },
    bluetooth: createFakeBluetooth(...buttons),
  });
  const presses = new Set();
  device.radio.state.subscribe(({ transmission }) => transmission && presses.add(transmission.id));
  /** `A` is key a going down, `a` is it going up, and a dot is 50 ms. Gives whether it is on air. */
  function play(script) {
    for (const sign of script) {
      const code = sign.toLowerCase();
      if (sign === '.') clock.advance(50);
      else signals.emit({ code, name: code, kind: 'plain', down: sign !== code });
    }
    return device.now().transmission !== null;
  }
  return { ...device, clock, presses, play };
}

for (const mode of ['hold', 'toggle']) {
  test(`${mode}: 300 repeats of a key that arrives by two paths are one press`, async (t) => {
    const { play, presses } = await openWith(t, { mode });
    assert.equal(play(`AB..........${'A.'.repeat(300)}`), true);
    assert.equal(play('ab'), mode === 'toggle');
    assert.equal(presses.size, 1);
  });
}

test('a key that was not enrolled does nothing', async (t) => {
  const { play } = await openWith(t, { mode: 'hold' });
  assert.equal(play('C'), false);
  assert.equal(play('Ac'), true);
});

test('toggle: each tap counts once, even if it is echoed or never released', async (t) => {
  const { play } = await openWith(t, { mode: 'toggle' });
  for (const tap of ['Aa.Bb....', `A${'.'.repeat(25)}`]) {
    assert.deepEqual([play(tap), play(tap)], [true, false]);
  }
});

test('toggle: it stops at the cap, and the next tap talks again', async (t) => {
  const { play, clock } = await openWith(t, { mode: 'toggle' });
  play('Aa');
  clock.advance(TALK_CAP_MS);
  assert.deepEqual([play(''), play('Aa')], [false, true]);
});

test('toggle: with Latch on, one tap starts and one tap ends', async (t) => {
  const { play, radio } = await openWith(t, { mode: 'toggle' });
  radio.arm('latch');
  assert.deepEqual([play('Aa....'), play('Aa....'), play('Aa')], [true, false, true]);
});

for (const mode of ['dedicated', 'toggle']) {
  test(`${mode}: a Bluetooth button works once it wakes, and lets go when it is switched off`, async (t) => {
    const button = createPeripheral('aina', 'Voice Responder');
    button.setOn(false);
    const profile = { mode, codes: ['bluetooth:aina'], deviceId: 'aina' };
    const { play, clock } = await openWith(t, profile, button);
    button.setOn(true);
    clock.advance(2000);
    await until(button.subscribed);

    button.send('82');
    assert.equal(play(''), false);
    ['01', '81'].forEach(button.send);
    assert.equal(play(''), true);
    button.setOn(false);
    assert.equal(play(''), false);
  });
}

test('in the wizard no key talks until the test, and one that is left unsaved is dropped', async (t) => {
  const button = createPeripheral('pryme', 'PTT-Z');
  const { play, clock, now, station } = await openWith(t, { mode: 'hold' }, button);
  const wizard = station.keys.startWizard();
  wizard.listenTo(button);
  await until(button.subscribed);
  assert.equal(play('A....'), false);
  ['01', '00'].forEach(button.send);
  wizard.dispatch({ type: 'choose', button: wizard.state.getState().buttons[0] });
  button.send('01');
  clock.advance(2000);
  button.send('00');

  wizard.dispatch({ type: 'test', mode: 'dedicated' });
  button.send('01');
  await until(() => now().transmission.phase === 'granted');
  button.send('00');
  assert.equal(wizard.state.getState().passed, true);

  wizard.close();
  assert.equal(button.subscribed(), false);
  assert.equal(play('A'), true);
});
