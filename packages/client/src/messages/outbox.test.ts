import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '@goodcheck/rules/clock';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { addCrew } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { shownOn } from '@goodcheck/test/support/messages';
import { cameraPhoto } from '@goodcheck/test/support/photos';
import { startProxy } from '@goodcheck/test/support/proxy';
import { restarted } from '@goodcheck/test/support/restart';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';

const server = await startServer();
after(server.close);

const photoOf = (bytes) => ({ jpeg: new Uint8Array(bytes).buffer, width: 64, height: 48 });

/** A sends through a link that can fail, and B reads. */
async function setUp(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const threadId = hub.channels[0].id;
  const proxy = await startProxy(server.port);
  const clock = createJumpingClock();
  let a = await openDevice(proxy.url, { as: members[0], hubId: hub.id, clock });
  const b = await openDevice(server.url, { as: owner, hubId: hub.id });
  t.after(() => Promise.all([a.close(), b.close(), proxy.close()]));
  await Promise.all([a.online(), b.online()]);
  const queue = () => a.station.messages.outbox.state.getState().queue;
  const texts = (device) => shownOn(device, threadId).map(({ text }) => text);
  return {
    hub,
    proxy,
    clock,
    queue,
    a: () => a,
    send: (text, photo, device = a) =>
      device.station.messages.outbox.send({ hubId: hub.id, threadId, direct: false, text, photo }),
    restart: async () => (a = await restarted(a)),
    reconnect() {
      proxy.restore();
      a.setForeground(true);
    },
    async bothShow(expected) {
      await until(() => queue().every(({ failure }) => failure));
      await until(() => [a, b].every((device) => texts(device).length >= expected.length));
      assert.deepEqual([texts(a), texts(b)], [expected, expected]);
      return shownOn(b, threadId);
    },
  };
}

test('twenty texts queued offline arrive in order after a restart, over a flapping link', async (t) => {
  const { proxy, send, restart, reconnect, queue, a, bothShow } = await setUp(t);
  const numbers = Array.from({ length: 20 }, (_, at) => `${at + 1}`);
  proxy.cut();
  for (const text of numbers) await send(text);
  await restart();
  assert.equal(queue().length, 20);
  a().station.messages.outbox.state.subscribe(({ queue }) => {
    if (queue.length % 6 !== 1) return;
    setImmediate(() => {
      proxy.cut();
      reconnect();
    });
  });
  reconnect();
  await bothShow(numbers);
});

test('a message whose reply is lost shows once on both sides', async (t) => {
  const { hub, proxy, send, reconnect, queue, bothShow } = await setUp(t);
  const { db } = server.ctx;
  await db.transaction(async (tx) => {
    await tx.rows('select from hubs where id = $1 for update', [hub.id]);
    await send('Once');
    const heldUp =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await until(async () => (await db.rows(heldUp)).length);
    proxy.cut();
  });
  await until(
    async () => (await db.rows('select from messages where hub_id = $1', [hub.id])).length,
  );
  assert.equal(queue().length, 1);
  reconnect();
  await bothShow(['Once']);
});

test('a refused photo fails with its reason, and holds up nothing', async (t) => {
  const { send, queue, a, bothShow } = await setUp(t);
  await send('', photoOf([1, 2, 3]));
  await send('After it');
  await bothShow(['After it']);
  assert.deepEqual(
    queue().map(({ failure }) => failure),
    ['Send the photo as a JPEG.'],
  );
  a().station.messages.outbox.remove(queue()[0].clientId);
  await until(() => a().ports.photoFiles.files.size === 0);
});

test('a photo queued offline is sent once after a restart', async (t) => {
  const { proxy, send, restart, reconnect, a, bothShow } = await setUp(t);
  proxy.cut();
  await send('The mark', photoOf(await cameraPhoto(64, 48)));
  await restart();
  reconnect();
  const [{ imageSize }] = await bothShow(['The mark']);
  assert.deepEqual(imageSize, { width: 64, height: 48 });
  await until(() => a().ports.photoFiles.files.size === 0);
});

test('after 24 hours a message fails, and waits to be retried', async (t) => {
  const { proxy, clock, send, restart, reconnect, queue, a, bothShow } = await setUp(t);
  proxy.cut();
  await send('Stale');
  clock.advance(DAY - HOUR);
  await send('Fresh');
  assert.equal(queue()[0].failure, undefined);
  clock.advance(HOUR);
  await until(() => queue()[0].failure);
  await restart();
  reconnect();
  await bothShow(['Fresh']);
  a().station.messages.outbox.retry(queue()[0]);
  await bothShow(['Fresh', 'Stale']);
});

test('two tabs keep each other’s drafts, and bring back none that was cleared', async (t) => {
  const { proxy, restart, a } = await setUp(t);
  const { storage, secrets } = a().ports;
  const { id: hubId, channels, members } = await a().online();
  const [first, second] = channels.map(({ id }) => id);
  async function type({ station }, threadId, text) {
    const before = storage.items.get('private/drafts');
    station.messages.drafts.keep({ hubId, threadId, text, pickedIds: [] });
    await until(() => storage.items.get('private/drafts') !== before);
  }
  await type(a(), first, 'Cleared');
  const otherTab = await openDevice(proxy.url, { storage, secrets });
  t.after(otherTab.close);
  await type(otherTab, first, '');
  await type(otherTab, second, 'One');
  await type(a(), members[1].userId, 'Two');
  await restart();
  const { drafts } = a().station.messages.drafts.state.getState();
  assert.deepEqual(
    drafts.map(({ text }) => text),
    ['One', 'Two'],
  );
});

test('two tabs that queue offline and close lose nothing', async (t) => {
  const { proxy, send, restart, reconnect, a, bothShow } = await setUp(t);
  proxy.cut();
  const { storage, secrets } = a().ports;
  const otherTab = await openDevice(proxy.url, { storage, secrets });
  await send('One', undefined, otherTab);
  otherTab.close();
  await send('Two');
  await restart();
  // By then the closed tabs' last requests have been cut as well.
  await until(() => a().station.messages.inbox.state.getState().error);
  reconnect();
  await bothShow(['One', 'Two']);
});
