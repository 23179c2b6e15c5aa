import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LATCH_CAP_MS, SILENCE_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import { startCluster } from '@goodcheck/test/support/cluster';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

const { far, clock, tuneIn, close } = await startCluster();
after(close);

const freed = (socket) => socket.next('floor.state', ({ talkerId }) => talkerId === null);

test('of two who press together, 200 times, one is heard and the other gets their name', async (t) => {
  const { a, b, c, channels } = await tuneIn(t);
  for (let round = 0; round < 200; round++) {
    const rivals = round % 2 ? [a, b] : [b, a];
    const presses = rivals.map((rival) => rival.press(channels[0]));
    for (const press of presses) press.burst(2);
    const verdicts = await Promise.all(presses.map((press) => press.verdict()));
    const winner = verdicts.findIndex(({ type }) => type === 'floor.granted');
    assert.equal(verdicts[1 - winner].talkerName, rivals[winner].user.displayName);

    for (const press of presses) press.release();
    await freed(c);
    const { transmission } = presses[winner];
    assert.deepEqual(
      c.frames.splice(0).map((frame) => frame.transmission),
      [transmission, transmission],
    );
  }
});

test('50 fast taps are all heard, and leave the floor free', async (t) => {
  const { a, b, channels } = await tuneIn(t);
  for (let tap = 0; tap < 50; tap++) {
    const press = a.press(channels[0]);
    press.burst(1);
    press.release();
  }
  for (let tap = 0; tap < 50; tap++) await freed(b);
  assert.equal(b.frames.length, 50);
  assert.equal((await b.press(channels[0]).verdict()).type, 'floor.granted');
});

test('a request and a release need only a channel', async (t) => {
  const {
    a,
    b,
    channels: [channelId],
  } = await tuneIn(t);
  a.send({ type: 'floor.request', channelId });
  a.send({ type: 'floor.release', channelId });
  const { transmission } = await a.next('floor.granted');
  const { startedAt, ...state } = await b.next('floor.state');
  assert.ok(Date.parse(startedAt));
  assert.deepEqual(state, {
    type: 'floor.state',
    channelId,
    talkerId: a.id,
    talkerName: 'First AD',
    transmission,
    allCall: false,
  });
  await freed(a);
  assert.deepEqual(a.all('floor.cut'), []);
});

test('a closed socket frees its floor without the wait for silence', async (t) => {
  const { a, b, channels } = await tuneIn(t);
  await a.press(channels[0]).verdict();
  const now = clock.now();
  t.mock.method(clock, 'now', () => now);
  await a.close();
  await freed(b);
});

test('2 s without frames frees the floor, and later frames go nowhere', async (t) => {
  const { a, b, channels } = await tuneIn(t);
  const stale = a.press(channels[0]);
  await stale.verdict();
  clock.advance(SILENCE_MS);
  assert.equal((await a.next('floor.cut')).reason, 'silence');
  await freed(b);

  stale.burst(5);
  const fresh = a.press(channels[0]);
  fresh.burst(1);
  assert.equal((await until(() => b.frames[0])).transmission, fresh.transmission);
});

test('the server cuts a hold at 60 s and a Latch at 10 min, and keeps the socket', async (t) => {
  const { a, b, channels } = await tuneIn(t);
  for (const [latch, cap] of [
    [false, TALK_CAP_MS],
    [true, LATCH_CAP_MS],
  ]) {
    const press = a.press(channels[0], { latch });
    press.keepSpeaking();
    assert.equal((await press.verdict()).limitMs, cap);
    clock.advance(cap);
    assert.equal((await a.next('floor.cut')).reason, 'cap');
    await freed(b);
    await Promise.all([a.flush(), b.flush()]);
  }
});

test('All Call displaces a talker, is heard once by everyone, and keeps others off', async (t) => {
  const { hub, a, b, c, channels } = await tuneIn(t);
  const otherAdmin = await openSocket(far, a, hub.id);
  await b.tune(channels[3]);
  await c.tune(channels[4], channels.slice(5, 9));
  const displaced = b.press(channels[3]);
  displaced.keepSpeaking();
  await displaced.verdict();

  const call = a.press(channels[0], { allCall: true });
  call.keepSpeaking();
  assert.deepEqual(await b.next('floor.cut'), {
    type: 'floor.cut',
    transmission: displaced.transmission,
    reason: 'allCall',
    talkerName: 'First AD',
  });
  assert.equal((await c.press(channels[4]).verdict()).talkerName, 'First AD');
  assert.equal(
    (await otherAdmin.press(channels[1], { allCall: true }).verdict()).type,
    'floor.busy',
  );
  await until(() => b.frames.length > 5);
  call.release();
  await freed(b);

  await until(() => c.frames.length >= b.frames.length);
  assert.deepEqual(c.frames, b.frames);
  assert.equal(new Set(c.frames.map(({ sequence }) => sequence)).size, c.frames.length);
  assert.ok(c.frames.every(({ transmission }) => transmission === call.transmission));
});

test('a talker learns how many people are listening, and how many were reached', async (t) => {
  const { hub, a, b, c, channels } = await tuneIn(t);
  const secondDevice = await openSocket(far, b, hub.id);
  await secondDevice.tune(channels[1], [channels[0]]);
  const press = a.press(channels[0]);
  press.keepSpeaking();
  const { transmission } = press;
  const reach = (reached, listening) => ({ type: 'floor.reach', transmission, reached, listening });
  assert.deepEqual(await a.next('floor.reach'), reach(0, 2));

  await until(() => secondDevice.frames.length);
  for (const device of [b, b, secondDevice]) device.send({ type: 'floor.heard', transmission });
  assert.deepEqual(await a.next('floor.reach'), reach(1, 2));

  c.send({ type: 'tune', channelId: null, monitored: [] });
  c.send({ type: 'floor.heard', transmission });
  assert.deepEqual(await a.next('floor.reach'), reach(1, 1));
  assert.equal(a.all('channel.listeners').at(-1).listening, 1);
});
