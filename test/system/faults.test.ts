import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { CLOSE_MISUSE, CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { glob } from 'tinyglobby';
import { holdsMarkedPacket, markedPacket } from '../support/audio-traces';
import { run } from '../support/command';
import { addFullHubs, gather } from '../support/crowd';
import { proxyDatabase, startProxy } from '../support/proxy';
import { startRedis } from '../support/redis';
import { startServer } from '../support/server';
import { startServerProcess } from '../support/server-process';
import { openSocket } from '../support/socket';
import { until } from '../support/until';

const MB = 1024 * 1024;
/** Ten minutes of 10 ms packets. */
const LATCH_FRAMES = 60_000;

await run('npm', ['run', '--silent', 'build', '-w', '@goodcheck/api']);
const seed = await startServer();
const redis = await startRedis();
after(() => Promise.all([seed.close(), redis.close()]));
const crews = await addFullHubs(seed, 50);

async function startNode(t, env = {}) {
  const node = await startServerProcess(seed, { REDIS_URL: redis.url, ...env });
  t.after(() => node.stop());
  return node;
}

/** Presses until the floor is granted, and talks on. */
const takeFloor = (socket, channelId) =>
  until(async () => {
    const press = socket.press(channelId, { latch: true });
    press.keepSpeaking(markedPacket());
    if ((await press.verdict()).type === 'floor.granted') return press;
    press.release();
  });

async function hear(listeners, frames = 10) {
  for (const listener of listeners) listener.frames.length = 0;
  await until(() => listeners.every((listener) => listener.frames.length >= frames), 60_000);
}

/** The load: full hubs, each with its owner talking on the first server. */
async function talkOn(nodes, hubs = 5) {
  const rooms = await Promise.all(crews.slice(0, hubs).map((crew) => gather(crew, ...nodes)));
  const presses = await Promise.all(
    rooms.map(({ talker, channelId }) => takeFloor(talker, channelId)),
  );
  const listeners = rooms.flatMap((room) => room.listeners);
  await hear(listeners);
  return { rooms, presses, listeners };
}

/** Sends messages until its socket closes. `assertKept` looks for each one that was acknowledged. */
async function keepWriting({ talker, listeners, channelId }) {
  const timer = setInterval(
    () => talker.send({ type: 'message.send', clientId: randomUUID(), channelId, text: 'Copy' }),
    100,
  );
  void talker.closed.then(() => clearInterval(timer));
  for (const reader of [talker, listeners.at(-1)]) await reader.next('message.new');
  return async function assertKept() {
    const ids = talker.all('message.new').map(({ id }) => id);
    const rows = await seed.ctx.db.rows('select from messages where id = any($1)', [ids]);
    assert.equal(rows.length, ids.length);
  };
}

test('when a server is killed, its floors come free and talk goes on on the other', async (t) => {
  const [doomed, other] = await Promise.all([startNode(t), startNode(t)]);
  const { rooms } = await talkOn([doomed, other]);
  const assertKept = await keepWriting(rooms[0]);

  const killedAt = performance.now();
  await doomed.stop('SIGKILL');
  await Promise.all(
    rooms.map(async ({ channelId, listeners }, index) => {
      await takeFloor(await openSocket(other, crews[index].owner, crews[index].hub.id), channelId);
      await hear(listeners.slice(-10), 1);
    }),
  );
  t.diagnostic(`Talk was back after ${Math.round(performance.now() - killedAt)} ms`);

  await assertKept();
  await until(() => rooms[0].listeners.at(-1).all('channel.listeners').at(-1).listening === 9);
});

test('on SIGTERM a server lets its transmissions end, then exits', async (t) => {
  const [leaving, other] = await Promise.all([startNode(t), startNode(t)]);
  const { presses, listeners } = await talkOn([leaving, other]);
  const exited = leaving.stop('SIGTERM');
  await until(async () => !(await leaving.isReady()));
  await hear(listeners, 100);
  for (const press of presses) press.release();
  assert.equal(await exited, 0);
});

for (const fault of ['cut', 'blackHole']) {
  test(`when Redis is lost (${fault}), devices are told, and no floor sticks after`, async (t) => {
    const proxy = await startProxy(redis.port);
    t.after(proxy.close);
    const env = { REDIS_URL: `redis://127.0.0.1:${proxy.port}` };
    const nodes = await Promise.all([startNode(t, env), startNode(t, env)]);
    const { rooms, listeners } = await talkOn(nodes);
    const assertKept = await keepWriting(rooms[0]);

    proxy[fault]();
    for (const listener of listeners) assert.equal(await listener.closed, CLOSE_TRY_AGAIN);
    assert.equal(await nodes[0].isReady(), false);
    const headers = { authorization: `Bearer ${crews[0].owner.token}` };
    assert.equal((await fetch(`${nodes[0].url}/v1/me`, { headers })).status, 200);
    await until(async () => (await nodes[0].metric('goodcheck_sockets')) === 0);

    proxy.restore();
    for (const node of nodes) await until(node.isReady);
    await talkOn(nodes);
    await assertKept();
  });
}

test('when PostgreSQL is cut, floors change hands and messages are refused, not lost', async (t) => {
  const postgres = await proxyDatabase(seed.ctx.settings.DATABASE_URL);
  t.after(postgres.close);
  const env = { DATABASE_URL: postgres.databaseUrl };
  const { rooms, presses } = await talkOn(
    await Promise.all([startNode(t, env), startNode(t, env)]),
  );
  const { channelId, talker, listeners } = rooms[0];
  const assertKept = await keepWriting(rooms[0]);

  postgres.cut();
  await talker.next('error', ({ code, clientId }) => code === 'server_error' && clientId);
  presses[0].release();
  await takeFloor(listeners.pop(), channelId);
  await hear([talker, ...listeners], 100);

  const acknowledged = talker.all('message.new').length;
  postgres.restore();
  await until(() => talker.all('message.new').length > acknowledged);
  await assertKept();
});

test('a stalled listener and a flooding socket cost the others nothing, and no memory', async (t) => {
  const node = await startNode(t);
  const proxy = await startProxy(node.port);
  t.after(proxy.close);
  const { rooms, listeners } = await talkOn([node]);
  const [{ hub, members }] = crews;
  await (await openSocket(proxy, members[0], hub.id)).tune(rooms[0].channelId);
  const flooder = await openSocket(node, members[1], hub.id);
  const before = await node.liveBytes();

  proxy.stall();
  for (let sent = 0; sent < 10_000; sent++) flooder.press(hub.channels[1].id);
  assert.equal(await flooder.closed, CLOSE_MISUSE);
  await until(async () => (await node.metric('goodcheck_frames_skipped_total')) > 300);
  await hear(listeners);
  assert.deepEqual(
    rooms.flatMap(({ talker }) => talker.all('floor.cut')),
    [],
  );
  assert.ok((await node.liveBytes()) - before < 6 * MB);
});

test('1,000 clients reconnect at once, again and again, and memory stays flat', async (t) => {
  const nodes = await Promise.all([startNode(t), startNode(t)]);
  const sizes = [];
  while (sizes.length < 4) {
    const rooms = await Promise.all(crews.map((crew) => gather(crew, ...nodes)));
    await takeFloor(rooms.at(-1).talker, rooms.at(-1).channelId);
    await hear(rooms.at(-1).listeners);
    await Promise.all(
      rooms
        .flatMap(({ talker, listeners }) => [talker, ...listeners])
        .map((socket) => socket.close()),
    );
    await until(async () => (await nodes[0].metric('goodcheck_hubs')) === 0);
    sizes.push(await nodes[0].liveBytes());
  }
  t.diagnostic(
    `Live MB after each round: ${sizes.map((size) => (size / MB).toFixed(1)).join(', ')}`,
  );
  // A thousand departures are still being written down for a moment after the last room closes.
  await until(async () => (await nodes[0].liveBytes()) - Math.min(...sizes) < 3 * MB);
});

test('a busy server asks even another’s talkers for 20 ms packets, until it is calm', async (t) => {
  const [busy, quiet] = await Promise.all([startNode(t), startNode(t)]);
  const distant = await openSocket(quiet, crews[0].owner, crews[0].hub.id);
  const rooms = await Promise.all(crews.slice(0, 27).map((crew) => gather(crew, busy)));
  await until(() => {
    for (const { talker, channelId } of rooms) talker.press(channelId, { transmission: 1 });
    return distant.all('relay.pace').length;
  });
  assert.equal((await distant.next('relay.pace')).packetMs, 20);
  assert.equal((await distant.next('relay.pace')).packetMs, 10);
});

/** On each channel of a hub, a latched talker on the first server and a listener on either. */
function latchEveryChannel({ hub, owner, members }, nodes) {
  const people = [owner, ...members];
  return hub.channels.map(async ({ id }, index) => {
    const talker = await openSocket(nodes[0], people[2 * index], hub.id);
    const listener = await openSocket(nodes[index % 2], people[2 * index + 1], hub.id);
    await Promise.all([talker.tune(id), listener.tune(id)]);
    return { talker, listener, latch: () => talker.press(id, { latch: true }) };
  });
}

async function readAll(folders) {
  const files = await Promise.all(
    folders.map((cwd) => glob('**', { cwd, absolute: true, dot: true })),
  );
  return Buffer.concat(await Promise.all(files.flat().map((file) => readFile(file))));
}

test('after ten minutes’ worth of talk, no audio is in the database, Redis, the logs or on disk', async (t) => {
  const env = { LOG_LEVEL: 'debug' };
  const nodes = await Promise.all([startNode(t, env), startNode(t, env)]);
  const pairs = await Promise.all(
    crews.slice(-6).flatMap((crew) => latchEveryChannel(crew, nodes)),
  );
  async function readPlaces() {
    await redis.command('save');
    return {
      database: execFileSync('pg_dump', [seed.ctx.settings.DATABASE_URL], { maxBuffer: 100 * MB }),
      // Its append-only file has every write, even of a key that is gone again.
      redis: await readAll([redis.folder]),
      logs: Buffer.concat(nodes.map((node) => node.logs())),
      disk: await readAll(nodes.map(({ folder }) => folder)),
    };
  }
  const before = await readPlaces();

  const presses = pairs.map(({ latch }) => latch());
  const heard = () => pairs.reduce((sum, { listener }) => sum + listener.frames.length, 0);
  let captureMs = 0;
  // As fast as the relay goes, in rounds stamped so far apart that no slow machine makes one late.
  await until(async () => {
    captureMs += 20_000;
    for (const { speak } of presses)
      for (let ms = 0; ms < 200; ms += 10) speak(markedPacket(), captureMs + ms);
    await Promise.all(pairs.map(({ talker, listener }) => talker.flush().then(listener.flush)));
    return heard() >= LATCH_FRAMES;
  }, 120_000);
  for (const { folder } of nodes) assert.deepEqual(await readdir(folder), []);
  for (const { release } of presses) release();
  for (const { talker } of pairs) await talker.flush();
  await Promise.all(pairs.flatMap(({ talker, listener }) => [talker.close(), listener.close()]));
  for (const node of nodes) await until(async () => (await node.metric('goodcheck_hubs')) === 0);

  const places = await readPlaces();
  assert.ok(pairs.every(({ listener }) => holdsMarkedPacket(listener.frames.at(-1).packet)));
  assert.ok(places.database.includes(crews.at(-1).hub.id));
  assert.ok(places.redis.includes(`goodcheck:floors:${crews.at(-1).hub.id}`));
  assert.ok(places.logs.length > 0);
  for (const [place, bytes] of Object.entries(places)) {
    assert.ok(!holdsMarkedPacket(bytes), `Audio was found in: ${place}`);
    // Audio that was compressed or encrypted shows no mark, but takes 30 bytes or more a frame.
    const grown = (gzipSync(bytes).length - gzipSync(before[place]).length) / heard();
    t.diagnostic(`${place}: ${grown.toFixed(2)} bytes for each of ${heard()} frames`);
    assert.ok(grown < 5, `As much as audio would take was added to: ${place}`);
  }
});
