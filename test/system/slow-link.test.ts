import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCrew } from '../support/crew';
import { startProxy } from '../support/proxy';
import { openRadio } from '../support/radios';
import { startServer } from '../support/server';
import { until } from '../support/until';

const HALF_THE_VOICE_RATE = 2500;
const PITCH_MS = 5000;
/** A minute's worth. The pitch that is heard tells when it was spoken. */
const PITCHES = Array.from({ length: 12 }, (_, step) => 600 + 100 * step);
const LIVE_PITCH = 450;

test('a listener throttled for a minute holds nobody up, and hears no backlog after', async (t) => {
  const server = await startServer();
  const proxy = await startProxy(server.port);
  t.after(() => Promise.all([proxy.close(), server.close()]));
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer'], { pro: true });
  const talker = await openRadio(t, server, { as: owner, hubId: hub.id });
  const quick = await openRadio(t, server, { as: members[0], hubId: hub.id });
  const slow = await openRadio(t, proxy, { as: members[1], hubId: hub.id });

  await talker.online();
  proxy.throttle(HALF_THE_VOICE_RATE);
  talker.radio.arm('latch');
  talker.radio.press('screen');
  for (const hz of PITCHES) {
    quick.speaker.forget();
    talker.microphone.hum(hz);
    await sleep(PITCH_MS);
    await until(() => quick.speaker.heard(hz));
  }

  slow.speaker.forget();
  const trickled = proxy.bytesCarried();
  proxy.restore();
  talker.microphone.hum(LIVE_PITCH);
  await until(() => slow.speaker.heard(LIVE_PITCH));
  assert.deepEqual(PITCHES.slice(0, -1).filter(slow.speaker.heard), []);
  // Had the other half of the speech been queued anywhere, as much again would have come first.
  assert.ok(proxy.bytesCarried() - trickled < trickled / 2, 'A backlog was delivered');
});
