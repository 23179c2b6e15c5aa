import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { createFakeBluetooth, createPeripheral } from '@goodcheck/test/fakes/bluetooth';
import { addCrew } from '@goodcheck/test/support/crew';
import { startProxy } from '@goodcheck/test/support/proxy';
import { openRadio } from '@goodcheck/test/support/radios';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

const [ROLL, CUT] = ['02 D5 20', '02 D5 00'];
const tallyOf = (device) => device.station.tally.state.getState();
const sees = (device, text) =>
  until(
    () =>
      tallyOf(device)
        .cameras.map(({ label, status }) => `${label} ${status}`)
        .join() === text,
  );

async function linkCamera(t, watchFrom = server) {
  const { hub, owner, members } = await addCrew(server, ['First AC']);
  const camera = createPeripheral('sony', 'ILME-FX3');
  const bluetooth = createFakeBluetooth(camera);
  const assistant = await openRadio(t, server, { as: members[0], hubId: hub.id, bluetooth });
  const watcher = await openRadio(t, watchFrom, { as: owner, hubId: hub.id });
  const { id, name } = camera;
  await assistant.station.linkedCamera.pair({ id, name }, { label: 'A Cam', channelId: null });
  await until(camera.subscribed);
  camera.send(ROLL);
  await sees(watcher, 'A Cam recording');
  return { camera, assistant, watcher };
}

test('the hub follows a camera through a take, a new label, a lost link and its unlinking', async (t) => {
  const { camera, assistant, watcher } = await linkCamera(t);
  assert.equal(tallyOf(watcher).recording, true);
  camera.send(CUT);
  await sees(watcher, 'A Cam standby');
  assert.equal(tallyOf(watcher).recording, false);
  assistant.station.linkedCamera.remap({ label: 'Steadicam', channelId: null });
  await sees(watcher, 'Steadicam standby');
  camera.setOn(false);
  await sees(watcher, 'Steadicam unknown');
  assistant.station.linkedCamera.unlink();
  await sees(watcher, '');
});

test('a camera is unknown while its reporter is gone, and linked again after a restart', async (t) => {
  const { camera, assistant, watcher } = await linkCamera(t);
  assistant.close();
  await sees(watcher, 'A Cam unknown');

  const { storage, secrets, bluetooth } = assistant.ports;
  await openRadio(t, server, { storage, secrets, bluetooth });
  await until(camera.subscribed);
  camera.send(CUT);
  await sees(watcher, 'A Cam standby');
});

test('a device that goes offline doubts every camera until it is back', async (t) => {
  const proxy = await startProxy(server.port);
  t.after(proxy.close);
  const { watcher } = await linkCamera(t, proxy);
  proxy.cut();
  await sees(watcher, 'A Cam unknown');
  proxy.restore();
  await sees(watcher, 'A Cam recording');
});

test('a camera that is unlinked offline is gone from that device', async (t) => {
  const { assistant } = await linkCamera(t);
  await server.stop();
  t.after(server.start);
  await until(() => assistant.now().obstacle === 'offline');
  assistant.station.linkedCamera.unlink();
  assert.deepEqual(tallyOf(assistant).cameras, []);
});

test('a camera whose reports stop turns unknown, and is later forgotten', async (t) => {
  const { hub, owner } = await addCrew(server);
  const watcher = await openRadio(t, server, { as: owner, hubId: hub.id });
  const reporter = await openSocket(server, owner, hub.id);
  t.after(reporter.close);
  const camera = { cameraId: randomUUID(), label: 'B Cam', channelId: null };
  reporter.send({ type: 'tally.report', ...camera, status: 'recording' });
  await sees(watcher, 'B Cam recording');

  watcher.clock.advance(12 * SECOND);
  assert.equal(tallyOf(watcher).cameras[0].status, 'unknown');
  watcher.clock.advance(10 * MINUTE);
  assert.deepEqual(tallyOf(watcher).cameras, []);
});
