import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateChannel } from '@goodcheck/contracts/channels';
import { addCrew, join } from '@goodcheck/test/support/crew';
import { SPOKEN } from '@goodcheck/test/support/pitch';
import { startProxy } from '@goodcheck/test/support/proxy';
import { openRadio } from '@goodcheck/test/support/radios';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import { MONITOR_VOLUME } from './tuner';

const server = await startServer();
after(server.close);

const HZ = 700;

/** A, the owner, hums on channel 2. B is on channel 1 and monitors 2. */
async function monitoring(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer'], { pro: true });
  const side = hub.channels[1];
  const a = await openRadio(t, server, { as: owner, hubId: hub.id });
  const b = await openRadio(t, server, { as: members[0], hubId: hub.id });
  a.radio.tune(side.id);
  b.radio.monitor(side.id);
  a.microphone.hum(HZ);
  a.radio.press('key');
  await playsAt(b, HZ, MONITOR_VOLUME);
  return { a, b, hub, side, owner, members };
}

/** Waits until a stretch of the speaker's sound has the pitch at that volume. */
function playsAt({ speaker, clock }, hz, volume) {
  return until(async () => {
    speaker.forget();
    await new Promise((resolve) => clock.after(120, resolve));
    return Math.abs(speaker.level(hz) / SPOKEN - volume) < 0.03 + volume * 0.15;
  });
}

test('lowering one monitored channel leaves the other, and survives a restart', async (t) => {
  const { b, hub, side, members } = await monitoring(t);
  const c = await openRadio(t, server, { as: members[1], hubId: hub.id });
  c.radio.tune(hub.channels[2].id);
  c.microphone.hum(1100);
  c.radio.press('key');
  b.radio.monitor(hub.channels[2].id);
  b.radio.monitor(side.id, 0.2);
  await playsAt(b, HZ, 0.2);
  await playsAt(b, 1100, MONITOR_VOLUME);

  b.close();
  const { storage, secrets } = b.ports;
  await playsAt(await openRadio(t, server, { storage, secrets }), HZ, 0.2);
});

test('a monitored channel plays in full on the dial, and a fifth is not taken', async (t) => {
  const { b, hub, side } = await monitoring(t);
  b.radio.tune(side.id);
  await playsAt(b, HZ, 1);
  for (const { id } of hub.channels.slice(4)) b.radio.monitor(id);
  assert.deepEqual(
    b.now().monitored.map(({ channel }) => channel.order),
    [2, 5, 6, 7],
  );
});

test('a reply goes out on its chip’s channel, and leaves the dial and Latch alone', async (t) => {
  const { a, b, side } = await monitoring(t);
  a.radio.release('key');
  await until(() => b.trafficOn(side).last?.name === 'First AD');
  b.microphone.hum(900);
  b.radio.arm('latch');
  b.radio.press('chip', side.id);
  await until(() => a.speaker.heard(900));
  b.radio.release('chip');
  assert.deepEqual(
    [b.now().transmission, b.now().channel.order, b.now().armed],
    [null, 1, 'latch'],
  );
});

test('talking mutes other channels, unless there is a headset', async (t) => {
  const { b } = await monitoring(t);
  b.radio.press('key');
  await playsAt(b, HZ, 0);
  b.state.setState({ headset: true });
  await playsAt(b, HZ, MONITOR_VOLUME);
});

test('a lost headset leaves the loudspeaker silent until it is chosen', async (t) => {
  const { b } = await monitoring(t);
  b.state.setState({ headset: true });
  b.state.setState({ headset: false });
  await playsAt(b, HZ, 0);
  assert.deepEqual([b.now().obstacle, b.vibrations.length], ['headsetLost', 1]);
  b.radio.allowLoudspeaker();
  await playsAt(b, HZ, MONITOR_VOLUME);
});

test('in a call there is no talking, the radio is quiet, and All Call is loud', async (t) => {
  const { a, b, side } = await monitoring(t);
  b.radio.tune(side.id);
  b.radio.setInCall(true);
  b.radio.press('key');
  assert.deepEqual([b.now().transmission, b.now().setback.text], [null, 'You are in a call']);
  await playsAt(b, HZ, MONITOR_VOLUME);
  a.radio.release('key');
  a.radio.arm('allCall');
  a.radio.press('key');
  await playsAt(b, HZ, 1);
});

test('a radio that is off or suspended does not count as listening', async (t) => {
  const { a, b } = await monitoring(t);
  b.radio.setOn(false);
  assert.equal(b.state.getState().microphone, 'off');
  await until(() => a.trafficOn().listening === 0);
  b.radio.setOn(true);
  await until(() => a.trafficOn().listening === 1);
  b.state.setState({ speaker: 'suspended' });
  await until(() => a.trafficOn().listening === 0);
});

test('a saved monitored channel that gets restricted leaves no sound, chip or name', async (t) => {
  const { b, side, owner } = await monitoring(t);
  const restrict = (restricted) =>
    owner.api.call(updateChannel, { params: { id: side.id }, body: { restricted, memberIds: [] } });
  b.close();
  await restrict(true);

  const { storage, secrets } = b.ports;
  const back = await openRadio(t, server, { storage, secrets });
  const channels = () => back.station.liveHub.state.getState().hub.channels.length;
  await until(() => channels() === 9);
  assert.deepEqual([back.now().monitored, back.trafficOn(side)], [[], undefined]);
  await restrict(false);
  await until(() => channels() === 10);
  assert.deepEqual([back.now().monitored, back.speaker.heard(HZ)], [[], false]);
});

test('losing the active channel moves the dial, and says so', async (t) => {
  const { b, side, owner } = await monitoring(t);
  b.radio.tune(side.id);
  await owner.api.call(updateChannel, { params: { id: side.id }, body: { restricted: true } });
  await until(() => b.now().channel.order === 1);
  assert.equal(
    b.client.notices.state.getState().notice.text,
    `${side.name} is no longer open to you. You are on ${b.now().channel.name}.`,
  );
  assert.equal(b.trafficOn(side), undefined);
});

test('a lost link and its return are announced, and a change of hub is not', async (t) => {
  const { hub, owner } = await addCrew(server);
  const other = await addCrew(server);
  await join(other.owner, other.hub.id, owner);
  const proxy = await startProxy(server.port);
  const a = await openRadio(t, proxy, { as: owner, hubId: hub.id });
  t.after(proxy.close);
  a.radio.tune(hub.channels[1].id);

  for (const [hubId, order] of [
    [other.hub.id, 1],
    [hub.id, 2],
  ]) {
    a.station.liveHub.open(hubId);
    await until(() => a.now().channel?.hubId === hubId && a.trafficOn());
    assert.equal(a.now().channel.order, order);
    a.clock.advance(1000);
  }
  proxy.cut();
  await until(() => a.speaker.tones.length === 1);
  proxy.restore();
  await until(() => a.speaker.tones.length === 2);
  assert.deepEqual(a.speaker.tones, ['linkLost', 'linkBack']);
});
