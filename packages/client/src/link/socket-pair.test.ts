import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sequenceOf, writeFrame } from '@goodcheck/contracts/frame';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { createManualClock } from '@goodcheck/test/fakes/clock';
import { createFakeSockets } from '@goodcheck/test/fakes/socket';
import fc from 'fast-check';
import { createSocketPair } from './socket-pair';

const tune = (channelId) => ({ type: 'tune', channelId, monitored: [] });
const frameOf = (transmission, sequence) =>
  writeFrame({ transmission, sequence, captureMs: 10 * sequence, packet: Uint8Array.of(1) });

/** Each says whether a socket is held up as a frame is sent. */
const clean = () => false;
const lossy = (sequence, socket) => (sequence + 50 * socket) % 100 >= 84;
const bunched = (sequence) => sequence % 100 >= 70;

function openPair() {
  const clock = createManualClock();
  const { opened, openSocket } = createFakeSockets();
  const reports = [];
  let arrivals = new Map();
  let transmission = 0;
  const pair = createSocketPair({
    clock,
    openSocket,
    report: (report) => reports.push(report),
    onFrame(frame) {
      if (!arrivals.has(sequenceOf(frame))) arrivals.set(sequenceOf(frame), clock.now());
    },
  });
  const live = () => opened.filter(({ closed }) => !closed);

  function step(ms) {
    clock.advance(ms);
    for (const socket of live()) {
      if (socket.events.length === 0) socket.accept();
      socket.deliver({ type: 'pong' });
    }
  }

  pair.command({ type: 'connect', url: 'ws://radio.test', hello: { type: 'hello', token: 't' } });
  step(0);
  pair.command({ type: 'send', event: tune('main') });

  return {
    ...pair,
    opened,
    live,
    reports,
    wait(ms) {
      for (let waited = 0; waited < ms; waited += SECOND) step(SECOND);
    },
    /** Gives how long each frame took, by the quicker socket. */
    hear(ms, isHeld) {
      const start = clock.now();
      const queues = new Map();
      arrivals = new Map();
      transmission++;
      for (let sequence = 0; sequence <= ms / 10; sequence++, step(10))
        for (const [index, socket] of live().entries()) {
          const queue = queues.get(socket) ?? [];
          queues.set(socket, queue);
          queue.push(frameOf(transmission, sequence));
          if (!isHeld(sequence, index)) queue.splice(0).forEach(socket.deliver);
        }
      return [...arrivals].map(([sequence, at]) => at - start - 10 * sequence);
    },
  };
}

test('a clean link has one socket, even after a stall', () => {
  const { hear, opened } = openPair();
  hear(MINUTE, (sequence) => sequence > 300 && sequence < 400);
  assert.equal(opened.length, 1);
});

test('with 1% of packets lost at random, under 1% of frames come too late to play', () => {
  const lostAt = (seed) =>
    new Set(fc.sample(fc.noBias(fc.nat(6000)), { seed, numRuns: 60 }).flatMap(heldFrom));
  const heldFrom = (first) => Array.from({ length: 15 }, (_, after) => first + after);
  fc.assert(
    fc.property(fc.noBias(fc.nat()), fc.noBias(fc.nat()), (...seeds) => {
      const held = seeds.map(lostAt);
      const delays = openPair().hear(MINUTE, (sequence, socket) => held[socket].has(sequence));
      assert.ok(delays.filter((ms) => ms <= 110).length > 0.99 * 6000);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('the spare follows the dial and repeats frames, but carries no other event', () => {
  const { hear, live, command, sendFrame, reports } = openPair();
  hear(3 * SECOND, lossy);
  const [main, spare] = live();
  command({ type: 'send', event: tune('side') });
  command({ type: 'send', event: { type: 'floor.request', channelId: 'side' } });
  sendFrame(frameOf(9, 0));
  assert.deepEqual(spare.events, [
    { type: 'hello', token: 't', spareOf: 'connection' },
    tune('main'),
    tune('side'),
  ]);
  assert.deepEqual([main.frames, spare.frames], [[frameOf(9, 0)], [frameOf(9, 0)]]);

  spare.deliver({ type: 'hub.changed', hubId: 'hub' });
  spare.hangUp();
  assert.deepEqual(
    reports.map(({ event }) => event.type),
    ['ready'],
  );
});

test('the spare goes once the link is good', () => {
  const { hear, wait, live } = openPair();
  hear(5 * SECOND, lossy);
  hear(MINUTE, clean);
  assert.equal(live().length, 2);
  wait(MINUTE);
  assert.equal(live().length, 1);
});

test('a spare that has saved nothing goes after 20 s', () => {
  const { hear, live } = openPair();
  hear(2 * SECOND, lossy);
  assert.equal(live().length, 2);
  hear(20 * SECOND, clean);
  assert.equal(live().length, 1);
});

test('a device is never played its own speech', () => {
  const { hear, sendFrame } = openPair();
  sendFrame(frameOf(1, 0));
  assert.deepEqual(hear(SECOND, clean), []);
});

test('a talker keeps a spare for as long as the server asks', () => {
  const { wait, live } = openPair();
  live()[0].deliver({ type: 'relay.spare', forMs: MINUTE });
  wait(MINUTE - SECOND);
  assert.equal(live().length, 2);
  wait(SECOND);
  assert.equal(live().length, 1);
});

test('a spare that is held up whenever the main socket is, is given up', () => {
  const { hear, opened, live } = openPair();
  hear(MINUTE, bunched);
  assert.deepEqual([opened.length, live().length], [2, 1]);
});

test('a server that is or was just busy is given no spare, and none outlives its main socket', () => {
  const { hear, wait, live, command } = openPair();
  hear(3 * SECOND, lossy);
  live()[0].deliver({ type: 'relay.pace', packetMs: 20 });
  hear(3 * SECOND, lossy);
  assert.equal(live().length, 1);
  live()[0].deliver({ type: 'relay.pace', packetMs: 10 });
  hear(3 * SECOND, lossy);
  assert.equal(live().length, 1);
  wait(4 * MINUTE);
  hear(3 * SECOND, lossy);
  assert.equal(live().length, 2);
  command({ type: 'disconnect' });
  assert.equal(live().length, 0);
});
