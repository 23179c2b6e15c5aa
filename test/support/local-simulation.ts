import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SILENCE_MS } from '@goodcheck/contracts/floor';
import { HOUR, MINUTE, SECOND, type Clock } from '@goodcheck/rules/clock';
import { createManualClock } from '../fakes/clock';
import { createSilentTransceiver } from '../fakes/silent-transceiver';
import { createFakeWifi } from '../fakes/wifi';
import { addFullHubs } from './crowd';
import { openDevice } from './device';
import { modeOf, peersOf, rowsOn, visitHub } from './local';
import { startProxy } from './proxy';
import { startServer } from './server';
import { until } from './until';

const SETTLE_MS = 300;
const AIR = { loss: 0.05, longestDelayMs: 40 };

/** Park and Miller's generator. */
const seeded = (seed: number) => () => (seed = (seed * 48271) % 2147483647) / 2147483647;

/**
 * A full hub of real clients starts cold with no server. In each scene the Wi-Fi splits, several
 * devices press and write at once, and the parts are joined again while they talk.
 */
export async function simulateLocalCrew(
  t: TestContext,
  { seed, scenes }: { seed: number; scenes: number },
): Promise<void> {
  const server = await startServer();
  const uplink = await startProxy(server.port);
  uplink.cut();
  const [crew] = await addFullHubs(server, 1);
  assert.ok(crew);
  const hubId = crew.hub.id;
  const channelIds = crew.hub.channels.slice(0, 2).map(({ id }) => id);

  const random = seeded(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const time = createManualClock(Date.now());
  const wifi = createFakeWifi(time, random);
  Object.assign(wifi.air, AIR);

  async function start(stored: Awaited<ReturnType<typeof visitHub>>, channelId = '') {
    const skewMs = below(12 * HOUR) - 6 * HOUR;
    const clock: Clock = { now: () => time.now() + skewMs, after: time.after };
    const [host, transceiver] = [wifi.addHost(), createSilentTransceiver(clock)];
    const device = await openDevice(uplink.url, {
      ...stored,
      ...host.ports,
      clock,
      transceiver,
      randomBytes: (length) => Uint8Array.from({ length }, () => below(256)),
      newId: () => `${10_000_000 + below(9e7)}-0000-4000-8000-000000000000`,
    });
    const { radio } = device.station;
    radio.tune(channelId);
    const sending = () => radio.state.getState().transmission?.id;
    const hearing = () => radio.traffic.getState()[channelId]?.talker?.transmission;
    return { ...device, host, channelId, radio, sending, hearing, played: transceiver.played };
  }
  const visits = await Promise.all(
    [crew.owner, ...crew.members].map((person) => visitHub(server.url, person, hubId)),
  );
  const devices: Awaited<ReturnType<typeof start>>[] = [];
  for (const stored of visits) devices.push(await start(stored, channelIds[devices.length % 2]));
  t.after(async () => {
    for (const device of devices) device.close();
    await Promise.all([uplink.close(), server.close()]);
  });

  async function run(ms: number) {
    for (let left = ms; left > 0; left -= 50) {
      time.advance(Math.min(left, 50));
      await nextTurn();
    }
  }

  async function meshAgain() {
    const isWhole = () =>
      devices.every(
        (each) => modeOf(each) === 'local' && peersOf(each).length === devices.length - 1,
      );
    for (let waited = 0; !isWhole(); waited += SECOND) {
      assert.ok(waited < 2 * MINUTE, 'every device links to every other');
      await run(SECOND);
    }
  }

  function assertOneTalker(pressing: typeof devices) {
    for (const device of devices) {
      const rivals = pressing.filter(
        (each) => each.host.island === device.host.island && each.channelId === device.channelId,
      );
      const onAir = rivals.flatMap((each) => each.sending() ?? []);
      assert.equal(onAir.length, Math.min(1, rivals.length), 'one press of each group goes on');
      assert.equal(device.sending() ?? device.hearing(), onAir[0], 'all of a group agree on it');
      const heard = device.hearing();
      assert.ok(heard === undefined || device.played.has(heard), 'and are sent its frames');
    }
  }

  const written = new Map(channelIds.map((id): [string, string[]] => [id, []]));
  async function writeSome() {
    for (const { station, channelId: threadId } of devices.filter(() => random() < 0.15)) {
      const texts = written.get(threadId) ?? [];
      const text = `${station.userId} ${texts.length}`;
      texts.push(text);
      await station.messages.outbox.send({ hubId, threadId, direct: false, text });
    }
  }

  await meshAgain();
  await run(SECOND);
  for (let scene = 1; scene <= scenes; scene++) {
    const islands = 1 + below(3);
    for (const { host } of devices) host.island = below(islands);
    await writeSome();
    const pressing = devices.filter(() => random() < 0.4);
    for (const { radio } of pressing) time.after(random() * 5, () => radio.press('key'));
    await run(SETTLE_MS);
    assertOneTalker(pressing);

    for (const { host } of devices) host.island = 0;
    await run(SETTLE_MS);
    assertOneTalker(pressing);
    for (const loser of pressing.filter((each) => !each.sending()))
      assert.match(loser.radio.state.getState().setback?.text ?? '', /^Channel busy: ./);

    // Half of the crew never gets the release.
    for (const { host } of devices) host.island = below(2);
    for (const { radio } of pressing) radio.release('key');
    await run(SILENCE_MS + SETTLE_MS);
    assert.ok(
      devices.every((each) => !each.sending() && !each.hearing()),
      'no floor sticks',
    );

    // Now and then the split lasts until the links have failed.
    await writeSome();
    if (scene % 6 === 0) await run(20 * SECOND);
    for (const { host } of devices) host.island = 0;
    await meshAgain();
    await run(SECOND);
  }

  const bySender = (texts: (string | null)[]) =>
    texts.map(String).sort((a, b) => a.slice(0, 36).localeCompare(b.slice(0, 36)));
  function assertAllShown() {
    for (const [threadId, texts] of written)
      for (const device of devices)
        assert.deepEqual(
          bySender(rowsOn(device, threadId).map(({ text }) => text)),
          bySender(texts),
        );
  }
  assertAllShown();

  uplink.restore();
  for (const { ports } of devices) ports.transceiver.command({ type: 'retry' });
  await until(async () => {
    await run(100);
    return devices.every((device) =>
      channelIds.flatMap((id) => rowsOn(device, id)).every(({ status }) => status === 'sent'),
    );
  }, 2 * MINUTE);
  assertAllShown();
  const stored = await server.ctx.db.rows('select from messages');
  assert.equal(stored.length, [...written.values()].flat().length);
}
