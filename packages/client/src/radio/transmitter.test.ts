import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTrial } from '@goodcheck/contracts/billing';
import { createChannel } from '@goodcheck/contracts/channels';
import { LATCH_CAP_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import { DAY } from '@goodcheck/rules/clock';
import { addCrew, join } from '@goodcheck/test/support/crew';
import { sines } from '@goodcheck/test/support/pitch';
import { startProxy } from '@goodcheck/test/support/proxy';
import { openRadio } from '@goodcheck/test/support/radios';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

/** A, the owner, reaches the server through a proxy. B is a member. */
async function pair(t, { pro = true } = {}) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro });
  const proxy = await startProxy(server.port);
  const a = await openRadio(t, proxy, { as: owner, hubId: hub.id });
  const b = await openRadio(t, server, { as: members[0], hubId: hub.id });
  t.after(proxy.close);
  const send = t.mock.method(a.transceiver, 'command');
  const sentByA = (type) =>
    send.mock.calls.filter((call) => call.arguments[0].event?.type === type).length;
  return { a, b, hub, owner, proxy, sentByA };
}

const granted = (device) => until(() => device.now().transmission?.phase === 'granted');
const falls = (device) => until(() => device.trafficOn().last && !device.trafficOn().talker);
function tap({ radio }) {
  radio.press('screen');
  radio.release('screen');
}

test('300 key-downs and a key-up are one request and one release', async (t) => {
  const { a, b, sentByA } = await pair(t);
  for (let i = 0; i < 300; i++) a.radio.press('key');
  await granted(a);
  a.radio.release('key');
  await falls(b);
  assert.deepEqual([sentByA('floor.request'), sentByA('floor.release')], [1, 1]);
});

test('after 50 fast taps the floor is free, and B can answer', async (t) => {
  const { a, b, sentByA } = await pair(t);
  let grants = 0;
  a.station.link.on('floor.granted', () => grants++);
  for (let i = 0; i < 50; i++) tap(a);
  await until(() => grants === 50 && sentByA('floor.release') === 50);
  await falls(b);
  b.microphone.hum(700);
  b.radio.press('key');
  await until(() => a.speaker.heard(700));
});

test('two keys make one transmission, which lasts until both are up', async (t) => {
  const { a, sentByA } = await pair(t);
  a.radio.press('screen');
  a.radio.press('headset');
  a.radio.release('screen');
  assert.ok(a.now().transmission);
  a.radio.release('headset');
  assert.equal(a.now().transmission, null);
  assert.equal(sentByA('floor.request'), 1);
});

test('the talker sees whom they reach, and cannot turn the dial', async (t) => {
  const { a, hub } = await pair(t);
  await until(() => a.trafficOn().listening === 1);
  a.radio.press('key');
  await until(() => a.now().transmission.reach?.reached === 1);
  a.radio.tune(hub.channels[1].id);
  assert.equal(a.now().channel.order, 1);
  assert.equal(a.trafficOn().talker, undefined);
});

for (const [kind, capMs, goAhead] of [
  ['hold', TALK_CAP_MS, 'granted'],
  ['latch', LATCH_CAP_MS, 'latched'],
]) {
  test(`a ${kind} is warned 10 s before its cap, is cut off, and needs a fresh press`, async (t) => {
    const { a, b } = await pair(t);
    a.radio.arm(kind);
    a.radio.press('key');
    await granted(a);
    const { startedAt, endsAt } = a.now().transmission;
    assert.equal(endsAt - startedAt, capMs);
    a.clock.advance(endsAt - 10_000 - a.clock.now());
    assert.equal(a.now().transmission.phase, 'warned');
    a.clock.advance(10_000);
    a.radio.press('key');
    assert.equal(a.now().transmission, null);
    assert.equal(a.now().setback.text, 'Time limit reached');
    assert.deepEqual(a.speaker.tones, [goAhead, 'tenSecondsLeft', 'cutOff']);
    assert.equal(new Set(a.vibrations.map(String)).size, 3);
    await falls(b);
    assert.equal(a.station.link.state.getState().mode, 'cloud');
    a.radio.release('key');
    a.radio.press('key');
    await granted(a);
  });
}

test('setting the clock back neither lengthens a Latch nor skips its warning', async (t) => {
  const { a } = await pair(t);
  a.radio.arm('latch');
  a.radio.press('key');
  await granted(a);
  const { now } = a.clock;
  a.clock.now = () => now() - DAY;
  a.radio.release('key');
  a.clock.advance(LATCH_CAP_MS - 10_000);
  assert.equal(a.now().transmission.phase, 'warned');
  a.clock.advance(10_000);
  assert.equal(a.now().transmission, null);
});

test('a change of hub ends Latch, which is not heard on the new one', async (t) => {
  const { a, b, owner, sentByA } = await pair(t);
  const other = await addCrew(server, [], { pro: true });
  await join(other.owner, other.hub.id, owner);
  a.radio.arm('latch');
  tap(a);
  await granted(a);
  a.station.liveHub.remember(other.hub);
  a.station.liveHub.open(other.hub.id);
  await falls(b);
  await until(() => a.trafficOn());
  assert.deepEqual(
    [a.now().transmission, a.now().armed, sentByA('floor.request')],
    [null, 'hold', 1],
  );
});

test('a press at the instant of connecting, with a slow grant, arrives whole', async (t) => {
  const { a, b, proxy } = await pair(t);
  const pitches = [600, 900, 1200];
  proxy.cut();
  await until(() => a.now().obstacle === 'offline');
  tap(a);
  assert.equal(a.now().setback.text, 'No connection');
  assert.ok(a.speaker.tones.includes('refused'));

  a.microphone.say(sines(pitches, 100));
  a.station.link.state.subscribe(({ mode }) => mode === 'cloud' && a.radio.press('key'));
  proxy.restore();
  proxy.delay(75);
  await until(() => pitches.every(b.speaker.heard));
});

test('a burst that is over before its refusal arrives is still told so', async (t) => {
  const { a, b, proxy } = await pair(t);
  b.radio.press('key');
  await granted(b);
  proxy.delay(150);
  tap(a);
  await until(() => a.now().setback?.text === 'Channel busy: Key Grip');
  assert.deepEqual(a.speaker.tones, ['refused']);
});

test('a talker whose packets vanish is warned, and their floor is freed', async (t) => {
  const { a, b, proxy } = await pair(t);
  a.radio.press('key');
  await granted(a);
  proxy.blackHole();
  await until(() => a.speaker.tones.includes('linkLost'));
  assert.equal(a.now().transmission, null);
  await falls(b);
});

test('Latch stays on air hands-free until the next tap', async (t) => {
  const { a, b } = await pair(t);
  a.microphone.hum(700);
  a.radio.arm('latch');
  tap(a);
  await until(() => b.speaker.heard(700));
  assert.equal(a.now().transmission.kind, 'latch');
  tap(a);
  await falls(b);
  assert.equal(a.now().armed, 'latch');
});

const upsets = {
  'a call': ({ a }, on) => a.radio.setInCall(on),
  'a phone call': ({ a }, on) => a.state.setState({ speaker: on ? 'interrupted' : 'running' }),
  'a lost link': ({ proxy }, on) => (on ? proxy.cut() : proxy.restore()),
  'a lost headset': ({ a }, on) => a.state.setState({ headset: !on }),
  'the power switch': ({ a }, on) => a.radio.setOn(!on),
};
for (const [upset, set] of Object.entries(upsets)) {
  test(`${upset} ends Latch for good, and the radio hears again afterwards`, async (t) => {
    const crew = await pair(t);
    const { a, b } = crew;
    a.state.setState({ headset: true });
    a.radio.arm('latch');
    tap(a);
    await granted(a);
    set(crew, true);
    await falls(b);
    await until(() => a.now().obstacle);
    set(crew, false);
    b.microphone.hum(1400);
    b.radio.press('key');
    await until(() => a.trafficOn()?.talker && a.speaker.heard(1400));
    assert.deepEqual([a.now().transmission, a.now().armed], [null, 'hold']);
  });
}

test('All Call displaces a talker by name, and is used up by one transmission', async (t) => {
  const { a, b, hub } = await pair(t);
  b.radio.arm('allCall');
  assert.equal(b.now().armed, 'hold');
  b.radio.tune(hub.channels[4].id);
  b.radio.press('key');
  await granted(b);
  a.microphone.hum(700);
  a.radio.arm('allCall');
  a.radio.press('key');
  await until(() => b.now().setback?.text === 'Cut off by All Call: First AD');
  await until(() => b.speaker.heard(700));
  assert.ok(b.speaker.tones.includes('cutOff'));
  a.radio.release('key');
  assert.equal(a.now().armed, 'hold');
  await falls(b);
  assert.equal(b.now().transmission, null);
});

test('with sounds off, the go-ahead is only felt and a refusal is still heard', async (t) => {
  const { a, b } = await pair(t);
  for (const { client } of [a, b]) client.preferences.setState({ sounds: false });
  a.radio.press('key');
  await granted(a);
  b.radio.press('key');
  await until(() => b.now().setback);
  assert.deepEqual([a.speaker.tones, a.vibrations.length, b.speaker.tones], [[], 1, ['refused']]);
});

test('when a trial ends, Latch turns off and the third channel is read-only', async (t) => {
  const { a, hub, owner } = await pair(t, { pro: false });
  a.radio.arm('latch');
  assert.equal(a.now().armed, 'hold');
  await owner.api.call(startTrial, { params: { id: hub.id } });
  const body = { clientId: randomUUID(), name: 'Stunts' };
  await owner.api.call(createChannel, { params: { id: hub.id }, body });
  const third = await until(() => a.station.liveHub.state.getState().hub.channels[2]);
  a.radio.arm('latch');
  assert.equal(a.now().armed, 'latch');

  server.clock.advance(15 * DAY);
  await until(() => a.now().armed === 'hold');
  a.radio.tune(third.id);
  await until(() => a.now().obstacle === 'readOnly');
  tap(a);
  assert.equal(a.now().setback.text, 'This channel is read-only');
});
