import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signOut } from '@goodcheck/contracts/accounts';
import { CLOSE_MISUSE, CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import { MAX_EVENT_BYTES, MAX_SOCKETS } from '@goodcheck/contracts/link';
import { SECOND } from '@goodcheck/rules/clock';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addPerson, join } from '@goodcheck/test/support/crew';
import { startProxy } from '@goodcheck/test/support/proxy';
import { dialSocket, openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';
import { startSession } from '../lib/accounts/sessions';

const CLOSE_TOO_BIG = 1009;

const { near, far, clock, tuneIn, close } = await startCluster();
after(close);

async function joinThroughProxy(t, { hub, a, channels }) {
  const proxy = await startProxy(far.port);
  t.after(proxy.close);
  const person = await addPerson(near, 'Boom Operator');
  await join(a, hub.id, person);
  const socket = await openSocket(proxy, person, hub.id);
  await socket.tune(channels[0]);
  for (const each of [a, socket])
    await each.next('channel.listeners', ({ listening }) => listening === 3);
  return { proxy, socket };
}

test('a socket must begin with a good hello, and soon', async () => {
  const [forged, rude, mute] = await Promise.all([far, far, far].map(dialSocket));
  forged.send({ type: 'hello', token: 'made-up' });
  rude.send({ type: 'ping' });
  assert.equal(await forged.closed, CLOSE_SIGNED_OUT);
  assert.equal(await rude.closed, CLOSE_MISUSE);
  clock.advance(10 * SECOND);
  assert.equal(await mute.closed, CLOSE_MISUSE);
});

test('signing out closes that session’s socket, and no other', async (t) => {
  const { b } = await tuneIn(t);
  const other = await openSocket(far, await startSession(near.ctx, near.ctx.db, b.id));
  await b.api.call(signOut, {});
  assert.equal(await b.closed, CLOSE_SIGNED_OUT);
  await other.flush();
});

test('a sign-out whose announcement is lost still takes that device off the air, and no other', async (t) => {
  const { hub, a, b, channels } = await tuneIn(t);
  const other = await openSocket(far, await startSession(near.ctx, near.ctx.db, b.id), hub.id);
  t.after(other.close);
  b.press(channels[0]).keepSpeaking();
  await a.next('floor.state', ({ talkerId }) => talkerId === b.id);

  t.mock.method(near.ctx.bus, 'publish', () => undefined);
  await b.api.call(signOut, {});
  await a.next('floor.state', ({ talkerId }) => talkerId === null);
  assert.equal(await b.closed, CLOSE_SIGNED_OUT);
  await other.flush();
});

test('a user’s sockets are limited, and one that closes makes room', async () => {
  const person = await addPerson(near, 'Boom Operator');
  const sockets = [];
  while (sockets.length < MAX_SOCKETS) sockets.push(await openSocket(far, person));
  const extra = await openSocket(far, person);
  assert.equal(await Promise.race([extra.closed, extra.flush()]), CLOSE_MISUSE);

  await Promise.all(sockets.map((socket) => socket.flush().then(socket.close)));
  const later = await openSocket(far, person);
  await later.flush();
  await later.close();
});

test('a malformed event gets an error, and the socket works on', async (t) => {
  const { b, channels } = await tuneIn(t);
  for (const text of ['', '{', 'null', '[]', '{"type":"constructor"}', '['.repeat(100_000)]) {
    b.ws.send(text);
    assert.equal((await b.next('error')).code, 'invalid');
  }
  const clientId = randomUUID();
  b.send({ type: 'tune', channelId: channels[0], monitored: channels, clientId });
  const error = await b.next('error');
  assert.deepEqual([error.field, error.clientId], ['monitored', clientId]);
  assert.equal((await b.press(channels[0]).verdict()).type, 'floor.granted');
});

test('an oversized message or a flood closes its own socket while others talk on', async (t) => {
  const { hub, a, b, c, channels } = await tuneIn(t);
  a.press(channels[0]).keepSpeaking();
  c.ws.send(Buffer.alloc(MAX_EVENT_BYTES + 1));
  assert.equal(await c.closed, CLOSE_TOO_BIG);

  const flooder = await openSocket(far, c, hub.id);
  for (let sent = 0; sent < 10_000; sent++)
    flooder.send({ type: 'tune', channelId: channels[sent % 10], monitored: [] });
  assert.equal(await flooder.closed, CLOSE_MISUSE);

  const heard = b.frames.length;
  await until(() => b.frames.length > heard);
  assert.deepEqual(a.all('floor.cut'), []);
});

test('an idle link costs under 1 kB a minute, with both sides’ pings', async (t) => {
  const crew = await tuneIn(t);
  const { proxy, socket } = await joinThroughProxy(t, crew);
  let reports;
  t.after(
    await far.ctx.bus.subscribe(`seats:${crew.hub.id}`, (json) => (reports = JSON.parse(json))),
  );
  await socket.next(
    'presence.update',
    ({ userId, channelId }) => userId === socket.ready.userId && channelId,
  );
  let pings = 0;
  socket.ws.on('ping', () => pings++);
  await socket.flush();
  const before = proxy.bytesCarried();
  for (let seconds = 0; seconds < 60; seconds += 5) {
    clock.advance(5 * SECOND);
    // Jumps that outran a server's reports would make it look dead, and its devices gone.
    const jumpedTo = clock.now() - SECOND;
    await until(() => reports?.every(({ at }) => at > jumpedTo));
    await socket.flush();
  }
  assert.ok(pings >= 4);
  assert.ok(proxy.bytesCarried() - before < 1000, `${proxy.bytesCarried() - before} bytes`);
});

test('a link that dies without closing stops counting as a listener', async (t) => {
  const crew = await tuneIn(t);
  const { proxy } = await joinThroughProxy(t, crew);
  proxy.blackHole();
  for (let beat = 0; beat < 3; beat++) {
    await Promise.all([crew.a, crew.b, crew.c].map((socket) => socket.flush()));
    clock.advance(10 * SECOND);
  }
  await until(() => crew.a.all('channel.listeners').at(-1).listening === 2);
});
