import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createSilentTransceiver } from '@goodcheck/test/fakes/silent-transceiver';
import { createFakeWifi } from '@goodcheck/test/fakes/wifi';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { modeOf, peersOf, visitHub } from '@goodcheck/test/support/local';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

test('of two presses within 5 ms, 200 times, one is granted and heard, and the other is told who won', async (t) => {
  const server = await startServer();
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer']);
  const visits = await Promise.all(
    [owner, ...members].map((person) => visitHub(server.url, person, hub.id)),
  );
  await server.close();
  const clock = createManualClock(Date.now());
  const wifi = createFakeWifi(clock);
  wifi.air.longestDelayMs = 10;
  const devices = await Promise.all(
    visits.map((stored) =>
      openDevice(server.url, {
        ...stored,
        ...wifi.addHost().ports,
        clock,
        transceiver: createSilentTransceiver(clock),
      }),
    ),
  );
  for (const { close } of devices) t.after(close);
  await until(
    () =>
      devices.every((each) => modeOf(each) === 'local' && peersOf(each).length === 2) ||
      clock.advance(500),
  );
  const [a, b] = devices.map(({ station }) => station.radio);
  const { played } = devices[2].ports.transceiver;

  const wins = [0, 0];
  for (let round = 0; round < 200; round++) {
    played.clear();
    a.press('key');
    clock.advance(round % 6);
    b.press('key');
    clock.advance(100);
    const states = [a, b].map(({ state }) => state.getState());
    const won = states.findIndex(({ transmission }) => transmission?.phase === 'granted');
    assert.deepEqual([...played], [states[won].transmission.id]);
    assert.equal(states[1 - won].setback.text, `Channel busy: ${['First AD', 'Key Grip'][won]}`);
    wins[won]++;
    for (const radio of [a, b]) radio.release('key');
    clock.advance(100);
  }
  assert.ok(Math.min(...wins) > 10);
});
