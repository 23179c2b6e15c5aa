import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { loopOf, readFrames } from '@goodcheck/api/lib/radar/frames';
import { readAnswer } from '@goodcheck/api/lib/weather/answer';
import { reconcile } from '@goodcheck/api/lib/weather/events';
import { requiresAck, worstFirst } from '@goodcheck/rules/weather';

const { SAMPLES_DIR } = process.env;
const withSamples = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

function sample(number) {
  const folder = join(SAMPLES_DIR, 'nws');
  const name = readdirSync(folder).find(
    (file) => parseInt(file) === number && !file.includes('headers'),
  );
  return readFileSync(join(folder, name), 'utf8');
}

const messagesIn = (number) => readAnswer(200, sample(number)).messages;
const lastSent = (messages) => Math.max(...messages.map(({ sent }) => sent));
const eventsIn = (number) => reconcile([], messagesIn(number), lastSent(messagesIn(number)));
const alertsIn = (number) =>
  eventsIn(number)
    .map(({ bulletin }) => bulletin)
    .sort(worstFirst);
const utc = (time) => new Date(time).toISOString();

for (const [number, events, acks] of [
  [1, 0, 0],
  [2, 2, 1],
  [3, 1, 0],
  [4, 1, 0],
  [5, 3, 3],
  [7, 3, 1],
  [9, 2, 0],
  [10, 2, 1],
  [11, 7, 0],
  [12, 3, 3],
  [13, 1, 1],
  [14, 2, 2],
  [15, 16, 5],
  [16, 2, 0],
  [17, 4, 2],
  [18, 1, 1],
]) {
  test(`sample ${number} holds ${events} events, ${acks} to acknowledge`, withSamples, () => {
    const alerts = alertsIn(number);
    assert.equal(alerts.length, events);
    assert.equal(alerts.filter(({ severity }) => requiresAck(severity)).length, acks);
  });
}

test('real alerts end when their hazard does', withSamples, () => {
  assert.equal(alertsIn(2)[0].ends, utc('2024-07-20T20:00-07:00'));
  assert.match(alertsIn(4)[0].ends, /-01-13T/);
  assert.equal(alertsIn(13)[0].ends, utc('2026-09-24T00:15-10:00'));
  const { bulletin } = eventsIn(17).find(({ vtec }) => vtec.endsWith('0016'));
  assert.ok(bulletin.expires < bulletin.onset);
  assert.match(bulletin.ends, /-10-11T15:00/);
});

test('sample 5 shows the tornado warning first', withSamples, () => {
  assert.deepEqual(
    alertsIn(5).map(({ event, polygons }) => `${event} ${polygons.length}`),
    ['Tornado Warning 1', 'Tornado Watch 0', 'Severe Thunderstorm Warning 1'],
  );
});

test('sample 6 replays as four events, and the first lasts to 17:15', withSamples, () => {
  const messages = messagesIn(6);
  const end = Date.parse('2026-12-10T17:15-05:00');
  let events = [];
  for (const now of new Set([...messages.map(({ sent }) => sent), end].sort())) {
    const out = messages.filter(({ sent }) => sent <= now);
    const active = out.filter(
      (one) => one.sent === lastSent(out.filter(({ vtec }) => vtec === one.vtec)),
    );
    events = reconcile(events, active, now);
    assert.equal(events.find(({ vtec }) => vtec === 'KGSP.TO.W.0017').live, now < end);
  }
  assert.deepEqual([messages.length, events.length], [16, 4]);
  const expiry = messages.find(({ standing }) => standing === 'lapsing');
  assert.deepEqual(reconcile([], [expiry], expiry.sent), []);
});

test('the cancel of sample 7, alone, ends its event', withSamples, () => {
  const cancel = messagesIn(7).find(({ standing }) => standing === 'over');
  const events = reconcile(eventsIn(7), [cancel], cancel.sent);
  assert.equal(events.find(({ vtec }) => vtec === cancel.vtec).live, false);
});

test('sample 8 is a failure, and 19 and 20 are places not covered', withSamples, () => {
  assert.throws(() => messagesIn(8), /features/);
  assert.equal(readAnswer(400, sample(19)).covered, false);
  assert.equal(readAnswer(404, sample(20)).covered, false);
});

test('real radar capabilities give their 60 frames', withSamples, () => {
  const frames = readFrames(readFileSync(join(SAMPLES_DIR, 'radar/mrms-capabilities.xml'), 'utf8'));
  assert.equal(frames.length, 60);
  assert.equal(frames[0], '2026-09-26T13:49:53.000Z');
  assert.equal(loopOf(frames).at(-1), '2026-09-26T15:47:47.000Z');
});
