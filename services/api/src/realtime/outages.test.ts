import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_TRY_AGAIN } from '@goodcheck/contracts/close-codes';
import { addCrew } from '@goodcheck/test/support/crew';
import { freePort } from '@goodcheck/test/support/ports';
import { createDatabase } from '@goodcheck/test/support/postgres';
import { proxyDatabase } from '@goodcheck/test/support/proxy';
import { startServer } from '@goodcheck/test/support/server';
import { dialSocket, openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

async function start(t, env = {}) {
  const database = await createDatabase();
  const postgres = await proxyDatabase(database.url);
  const server = await startServer({ env: { DATABASE_URL: postgres.databaseUrl, ...env } });
  t.after(async () => {
    await server.close();
    await postgres.close();
    await database.drop();
  });
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const [a, b] = await Promise.all(
    [owner, ...members].map((who) => openSocket(server, who, hub.id)),
  );
  return { server, postgres, hub, owner, a, b, channelId: hub.channels[0].id };
}

test('people who are connected keep talking while PostgreSQL is away', async (t) => {
  const { server, postgres, hub, owner, a, b, channelId } = await start(t);
  const health = async (check) => (await fetch(`${server.url}/health/${check}`)).status;
  assert.equal(await health('ready'), 200);

  postgres.stall();
  await b.tune(channelId);
  for (const fault of [postgres.stall, postgres.cut]) {
    fault();
    assert.deepEqual([await health('live'), await health('ready')], [200, 503]);
    a.press(channelId).burst(10);
    await until(() => b.frames.length === 10 && b.frames.splice(0));
  }

  const newcomer = await dialSocket(server);
  newcomer.send({ type: 'hello', token: owner.token, hubId: hub.id });
  assert.equal(await newcomer.closed, CLOSE_TRY_AGAIN);
  postgres.restore();
  await until(async () => (await health('ready')) === 200);
  await openSocket(server, owner, hub.id);
});

test('a stopping server sends idle devices away, and lets a transmission end', async (t) => {
  const { server, hub, owner, a, b, channelId } = await start(t);
  const idle = await openSocket(server, owner, hub.id);
  await b.tune(channelId);
  const press = a.press(channelId);
  press.keepSpeaking();
  await press.verdict();

  const stopped = server.app.close();
  assert.equal(await idle.closed, CLOSE_TRY_AGAIN);
  const heard = b.frames.length;
  await until(() => b.frames.length > heard + 30);
  press.release();
  await b.next('floor.state', ({ talkerId }) => talkerId === null);
  assert.deepEqual(await Promise.all([a.closed, b.closed]), [CLOSE_TRY_AGAIN, CLOSE_TRY_AGAIN]);
  await stopped;
});

test('metrics are served off the public port, and name nobody', async (t) => {
  const port = await freePort();
  const { server, a, b, channelId } = await start(t, { METRICS_PORT: String(port) });
  await b.tune(channelId);
  a.press(channelId).burst(3);
  await until(() => b.frames.length === 3);

  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  assert.match(text, /^goodcheck_sockets 2$/m);
  assert.match(text, /^goodcheck_frames_sent_total 3$/m);
  assert.match(text, /route="\/v1\/invites\/:code\/accept"/);
  assert.doesNotMatch(text, /[0-9a-f]{8}-[0-9a-f]{4}|@|First AD|Harbor/);
  assert.equal((await fetch(`${server.url}/metrics`)).status, 404);
});
