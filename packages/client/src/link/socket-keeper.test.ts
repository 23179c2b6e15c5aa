import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import { HOUR, MINUTE } from '@goodcheck/rules/clock';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createFakeSockets } from '@goodcheck/test/fakes/socket';
import { createSocketKeeper } from './socket-keeper';

const hello = { type: 'hello', token: 'token', hubId: null };

function connect() {
  const clock = createManualClock();
  const { opened, openSocket } = createFakeSockets();
  const reports = [];
  const keeper = createSocketKeeper({
    clock,
    openSocket,
    report: (report) => reports.push(report),
    onFrame: () => undefined,
  });
  keeper.command({ type: 'connect', url: 'ws://radio.test', hello });
  const isDown = () => reports.at(-1)?.type === 'down';
  function timeUntil(done) {
    let ms = 0;
    for (; !done() && ms < MINUTE; ms += 10) clock.advance(10);
    return ms;
  }
  return { clock, opened, reports, keeper, isDown, timeUntil };
}

test('nothing but the hello is sent until the server is ready', () => {
  const { opened, keeper } = connect();
  keeper.command({ type: 'send', event: { type: 'floor.heard', transmission: 1 } });
  keeper.sendFrame(new Uint8Array(20));
  opened[0].accept();
  assert.deepEqual([opened[0].events, opened[0].frames], [[hello], []]);
});

test('a silent link is given up within 10 s when idle', () => {
  const { opened, isDown, timeUntil } = connect();
  opened[0].accept();
  assert.ok(timeUntil(isDown) <= 10_000);
  assert.ok(opened[0].closed);
});

test('a silent link is given up within 2 s on air, however often the key is tapped', () => {
  const { opened, keeper, isDown, timeUntil } = connect();
  opened[0].accept();
  const tap = () => {
    keeper.setOnAir(false);
    keeper.setOnAir(true);
    return isDown();
  };
  assert.ok(timeUntil(tap) <= 2000);
});

test('a link that answers stays up, on a dozen pings a minute', () => {
  const { clock, opened } = connect();
  const [socket] = opened;
  socket.accept();
  let pings = 0;
  for (let ms = 0; ms < MINUTE; ms += 100) {
    clock.advance(100);
    if (socket.events.pop()?.type !== 'ping') continue;
    pings++;
    socket.deliver({ type: 'pong' });
  }
  assert.deepEqual([pings, socket.closed], [12, false]);
});

test('attempts back off to 8 s, and a success or a retry starts them afresh', () => {
  const { opened, keeper, timeUntil } = connect();
  function fail() {
    const count = opened.length;
    opened.at(-1).hangUp();
    return timeUntil(() => opened.length > count);
  }
  const waits = Array.from({ length: 20 }, fail);
  assert.ok(waits[0] <= 400);
  assert.ok(waits.slice(5).every((ms) => ms >= 4000 && ms <= 8000));
  assert.ok(new Set(waits.slice(5)).size > 1, 'a crowd does not come back in step');

  opened.at(-1).accept();
  assert.ok(fail() <= 400);
  opened.at(-1).hangUp();
  keeper.command({ type: 'retry' });
  assert.equal(opened.at(-1).closed, false);
});

test('a retry checks a socket that seems to be up', () => {
  const { opened, keeper, isDown, timeUntil } = connect();
  opened[0].accept();
  keeper.command({ type: 'retry' });
  assert.ok(timeUntil(isDown) <= 2000);
});

test('a handshake that hangs is tried again', () => {
  const { opened, timeUntil } = connect();
  assert.ok(timeUntil(() => opened.length === 2) <= 10_000);
  assert.ok(opened[0].closed);
});

test('it stops for good when signed out or told to', () => {
  const rejected = connect();
  rejected.opened[0].hangUp(CLOSE_SIGNED_OUT);
  assert.deepEqual(rejected.reports, [{ type: 'down', signedOut: true }]);
  const stopped = connect();
  stopped.keeper.command({ type: 'disconnect' });
  for (const { clock, keeper, opened } of [rejected, stopped]) {
    keeper.command({ type: 'retry' });
    clock.advance(HOUR);
    assert.deepEqual(
      opened.map(({ closed }) => closed),
      [true],
    );
  }
});

test('frames are dropped, not queued, behind a backlog', () => {
  const { opened, keeper } = connect();
  opened[0].accept();
  opened[0].bufferedAmount = 5000;
  keeper.sendFrame(Uint8Array.of(1));
  opened[0].bufferedAmount = undefined;
  keeper.sendFrame(Uint8Array.of(2));
  assert.deepEqual(opened[0].frames, [Uint8Array.of(2)]);
});
