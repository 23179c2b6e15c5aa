import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assembleApp } from '@goodcheck/api/app';
import { RING_MS } from '@goodcheck/contracts/calls';
import { SECOND } from '@goodcheck/rules/clock';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { callOn, dial, logOf, reaches } from '@goodcheck/test/support/calls';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import WebSocket from 'ws';
import { createFakePush, PUSH_HOOK_PATH } from '../../app/fake-push';
import { pushPanel } from './push-panel';

const server = await startServer();
const { app } = await assembleApp(server.ctx.settings, { clock: createManualClock() });
const panel = pushPanel(app);
const hookUrl = await app.listen({ host: '127.0.0.1', port: 0 });
after(() => app.close().then(server.close));

async function callWithPushesHeld(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  await until(() => panel.status().includes('0 open'));
  panel.buttons['Hold pushes']();
  let toldToHold = false;
  class HookSocket extends WebSocket {
    constructor(url) {
      super(url);
      this.once('message', () => (toldToHold = true));
    }
  }
  const push = createFakePush(hookUrl, HookSocket);
  const a = await openDevice(server.url, { as: owner, hubId: hub.id });
  const b = await openDevice(server.url, { as: members[0], hubId: hub.id, push });
  t.after(() => [a, b].forEach(({ close }) => close()));
  await Promise.all([a.online(), b.online(), until(() => toldToHold)]);
  // On connecting, a device asks whether a call is ringing. This is answered behind that.
  b.station.link.send({ type: 'call.end', callId: hub.id });
  await new Promise((resolve) => b.station.link.on('error', resolve));
  b.setForeground(false);
  dial(a, b);
  return { a, b, id: await until(() => callOn(a).id) };
}

test('check 8: a call from the fake’s hook rings, and after 30 s is logged as missed', async (t) => {
  const { a, b, id } = await callWithPushesHeld(t);
  await a.station.api.http.post(hookUrl + PUSH_HOOK_PATH, { type: 'call.incoming', id });
  await reaches(b, 'incoming');
  assert.equal(b.notifier.shown()[0].kind, 'call');
  server.clock.advance(RING_MS);
  await reaches(a, 'over');
  assert.deepEqual(await logOf(b), ['missed']);
});

test('a push that comes 40 s late leaves a missed call, and does not ring', async (t) => {
  const { b } = await callWithPushesHeld(t);
  server.clock.advance(40 * SECOND);
  await until(() => b.notifier.shown().length);
  const checked = new Promise((resolve) => b.station.link.on('call.state', resolve));
  panel.buttons['Deliver pushes']();
  await checked;
  assert.equal(callOn(b), null);
  assert.ok(!b.audio.speaker.tones.includes('ring'));
  assert.deepEqual(
    b.notifier.shown().map(({ body }) => body),
    ['Missed Whisper'],
  );
});
