import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDevice } from '@goodcheck/test/support/device';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import { seedDemoHub } from './demo-hub';
import { startResponder } from './responder';
import { logIn } from './test-logins';

test('someone alone on any channel of the demo hub hears an answer', async (t) => {
  const server = await startServer();
  await seedDemoHub(server.ctx);
  t.after(await startResponder(server.ctx, server.url));
  const { hub, ...as } = await logIn(server.ctx, 'Key Grip');
  const { station, audio, online, close } = await openDevice(server.url, { as, hubId: hub?.id });
  t.after(close);
  t.after(server.close);

  const { id } = (await online()).channels[8];
  const traffic = () => station.radio.traffic.getState()[id];
  station.radio.tune(id);
  await until(() => traffic()?.listening === 1);
  station.radio.press('screen');
  await until(() => audio.speaker.tones.includes('granted'));
  station.radio.release('screen');

  await until(() => audio.speaker.heard(400));
  assert.equal((await until(() => traffic().last)).name, 'Base Camp');
});
