import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { startProxy } from '@goodcheck/test/support/proxy';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

/** Two real clients on a real server. `far` is behind a proxy. */
async function openPair(t) {
  const server = await startServer();
  const proxy = await startProxy(server.port);
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const near = await openDevice(server.url, { as: owner, hubId: hub.id });
  const far = await openDevice(proxy.url, { as: members[0], hubId: hub.id });
  t.after(async () => {
    for (const part of [near, far, proxy, server]) await part.close();
  });
  for (const { online, station } of [near, far]) {
    await online();
    await until(() => station.radio.state.getState().obstacle === null);
  }
  return { near, far, proxy };
}

const modeOf = (device) => device.station.link.state.getState().mode;

test('a talker whose packets vanish is warned by sound', async (t) => {
  const { near, far, proxy } = await openPair(t);
  far.audio.microphone.hum(700);
  far.station.radio.press('screen');
  await until(() => near.audio.speaker.heard(700));
  proxy.blackHole();
  await until(() => far.audio.speaker.tones.includes('linkLost'));
  assert.equal(far.station.radio.state.getState().transmission, null);
});

test('sound passes after each of 100 reconnections', async (t) => {
  const { near, far, proxy } = await openPair(t);
  near.station.radio.press('screen');
  for (let turn = 0; turn < 100; turn++) {
    proxy.cut();
    await until(() => modeOf(far) !== 'cloud');
    const hz = 500 + 200 * (turn % 10);
    near.audio.microphone.hum(hz);
    far.audio.speaker.forget();
    proxy.restore();
    far.ports.transceiver.command({ type: 'retry' });
    await until(() => modeOf(far) === 'cloud' && far.audio.speaker.heard(hz));
  }
});
