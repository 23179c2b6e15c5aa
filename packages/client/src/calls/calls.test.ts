import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { RECOVER_MS } from '@goodcheck/contracts/calls';
import { createHub } from '@goodcheck/contracts/hubs';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { createFakePeerConnection } from '@goodcheck/test/fakes/peer-connection';
import { callOn, dial, logOf, reaches } from '@goodcheck/test/support/calls';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { startProxy } from '@goodcheck/test/support/proxy';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

/** `b` is behind a proxy. */
async function openPair(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
  const proxy = await startProxy(server.port);
  const network = { hasRoute: true };
  t.after(proxy.close);

  async function open(as, { url } = server) {
    const paths = [];
    const device = await openDevice(url, {
      as,
      hubId: hub.id,
      clock: createJumpingClock(),
      createPeerConnection(configuration) {
        const connection = createFakePeerConnection(configuration, () => network.hasRoute);
        // Those of Local mode have no policy.
        if (configuration.bundlePolicy) paths.push(connection);
        return connection;
      },
    });
    t.after(device.close);
    await device.online();
    return { ...device, paths };
  }
  const [a, b] = await Promise.all([open(owner), open(members[0], proxy)]);
  const both = (phase) => Promise.all([reaches(a, phase), reaches(b, phase)]);

  async function answered(kind?) {
    dial(a, b, kind);
    await reaches(b, 'incoming');
    b.station.calls.accept();
  }
  async function cutOff() {
    proxy.cut();
    await until(() => b.station.link.state.getState().mode !== 'cloud');
  }
  return { a, b, both, answered, cutOff, proxy, network, secondOfB: () => open(members[0]) };
}

test('a call takes the devices from the radio, and hanging up gives everything back', async (t) => {
  const { a, b, both, answered } = await openPair(t);
  await answered('video');
  await both('connected');
  assert.deepEqual(b.callMedia.inUse(), ['audio', 'video']);
  assert.equal(b.station.radio.state.getState().obstacle, 'inCall');
  b.station.calls.flipCamera();
  await until(() => b.station.calls.media.getState().facing === 'environment');

  a.station.calls.hangUp();
  await both('over');
  assert.deepEqual([...a.callMedia.inUse(), ...b.callMedia.inUse()], []);
  assert.equal(b.paths.at(-1).connectionState, 'closed');
  assert.equal(b.station.radio.state.getState().obstacle, null);
  assert.deepEqual(await logOf(b), ['ended']);
});

test('two who dial each other get one call, by voice unless both wanted video', async (t) => {
  const { a, b, both } = await openPair(t);
  dial(a, b, 'video');
  dial(b, a, 'voice');
  await both('connected');
  assert.deepEqual(a.callMedia.inUse(), ['audio']);
  assert.deepEqual(await logOf(a), ['active']);
});

test('cancelling stops the ring, even before the server has answered the invite', async (t) => {
  const { a, b, proxy } = await openPair(t);
  proxy.stall();
  dial(b, a);
  await reaches(b, 'waiting');
  b.station.calls.hangUp();
  proxy.restore();
  await until(async () => (await logOf(a))[0] === 'missed');
  await until(() => callOn(a)?.phase !== 'incoming');
});

test('every device rings, on whichever hub, and the first answer stops the rest', async (t) => {
  const { a, b, both, secondOfB } = await openPair(t);
  const laptop = await secondOfB();
  const body = { clientId: randomUUID(), name: 'Night Shoot' };
  laptop.station.liveHub.open((await b.station.api.call(createHub, { body })).id);
  dial(a, b);
  assert.equal((await reaches(laptop, 'incoming')).hubName, 'Harbor Lights');
  await reaches(b, 'incoming');
  b.station.calls.accept();
  await both('connected');
  await until(() => callOn(laptop)?.phase !== 'incoming');
  assert.deepEqual(laptop.callMedia.inUse(), []);
});

test('a ring, an answer and a hang-up each outlive a dropped socket', async (t) => {
  const { a, b, both, cutOff, proxy } = await openPair(t);
  await cutOff();
  dial(b, a);
  assert.match(b.client.notices.state.getState().notice.text, /^Calls need/);
  dial(a, b);
  await until(() => callOn(a).id);
  proxy.restore();
  await reaches(b, 'incoming');

  await cutOff();
  b.station.calls.accept();
  proxy.restore();
  await both('connected');

  await cutOff();
  b.station.calls.hangUp();
  proxy.restore();
  await until(async () => (await logOf(a))[0] === 'ended');
});

test('one side knows at once that the other’s socket has gone, and that it is back', async (t) => {
  const { a, both, answered, cutOff, proxy } = await openPair(t);
  await answered();
  await both('connected');
  await cutOff();
  await until(() => callOn(a).peerAway);
  proxy.restore();
  await until(() => !callOn(a).peerAway);
  assert.equal(callOn(a).phase, 'connected');
});

test('a call finds a new route after a change of network, or ends as lost', async (t) => {
  const { a, b, both, answered, cutOff, proxy, network } = await openPair(t);
  const loseRoute = () => [a, b].forEach(({ paths }) => paths.at(-1).become('disconnected'));
  await answered();
  const [{ connectedAt }] = await both('connected');
  await cutOff();
  loseRoute();
  await both('reconnecting');
  proxy.restore();
  assert.equal((await both('connected'))[0].connectedAt, connectedAt);

  network.hasRoute = false;
  loseRoute();
  b.ports.clock.advance(RECOVER_MS);
  assert.equal((await reaches(a, 'over')).outcome, 'lost');
});

for (const [outcome, arrange] of Object.entries({
  no_route: ({ network }) => (network.hasRoute = false),
  no_microphone: ({ b }) => b.callMedia.denied.add('audio'),
})) {
  test(`the caller is told of ${outcome}`, async (t) => {
    const pair = await openPair(t);
    arrange(pair);
    await pair.answered();
    assert.equal((await reaches(pair.a, 'over')).outcome, outcome);
  });
}

test('a call rings with the radio off, and only vibrates while a camera records', async (t) => {
  const { a, b } = await openPair(t);
  b.station.radio.setOn(false);
  dial(a, b);
  await reaches(b, 'incoming');
  b.station.calls.hangUp();
  assert.equal(b.chimes.splice(0)[0], 'ring');
  assert.equal((await reaches(a, 'over')).outcome, 'declined');

  const camera = { cameraId: randomUUID(), label: 'A Cam', channelId: null };
  a.station.link.send({ type: 'tally.report', ...camera, status: 'recording' });
  await until(() => b.station.tally.state.getState().recording);
  b.vibrations.length = 0;
  dial(a, b);
  await until(() => b.vibrations.length);
  assert.deepEqual(b.chimes, []);
});

test('a ring ends a latch', async (t) => {
  const { a, b } = await openPair(t);
  const { radio } = b.station;
  await until(() => !radio.state.getState().obstacle);
  radio.arm('latch');
  radio.press('screen');
  radio.release('screen');
  await until(() => b.audio.speaker.tones.includes('latched'));
  dial(a, b);
  await reaches(b, 'incoming');
  assert.equal(radio.state.getState().transmission, null);
});

test('a headset button pressed during a ring does not latch', async (t) => {
  const { a, b } = await openPair(t);
  const { radio } = b.station;
  await until(() => !radio.state.getState().obstacle);
  radio.arm('latch');
  dial(a, b);
  await reaches(b, 'incoming');
  radio.press('headset');
  radio.release('headset');
  assert.equal(radio.state.getState().transmission, null);
});

test('busy that was set offline reaches the server and the user’s other devices', async (t) => {
  const { a, b, cutOff, proxy, secondOfB } = await openPair(t);
  const laptop = await secondOfB();
  await until(() => b.station.presence.state.getState()[a.station.userId]?.state === 'online');
  await cutOff();
  assert.equal(b.station.presence.state.getState()[a.station.userId].state, 'offline');
  b.station.presence.setBusy(true);
  proxy.restore();
  await until(() => laptop.station.presence.choice.getState().busy);
  dial(a, b);
  assert.equal((await reaches(a, 'over')).outcome, 'busy');
});
