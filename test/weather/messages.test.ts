import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAnswer } from '@goodcheck/api/lib/weather/answer';
import { reconcile } from '@goodcheck/api/lib/weather/events';
import { HOUR } from '@goodcheck/rules/clock';
import fc from 'fast-check';
import { cancellation, update, vtec, warning } from '../../dev/server/weather/bulletins';

const NOW = Date.UTC(2030, 5, 1, 12);

const read = (...features) => readAnswer(200, JSON.stringify({ features })).messages;
const messagesOf = (answer) => read(...answer.map((properties) => ({ properties })));
/** A hub's events after these answers, one poll each. */
const eventsAfter = (...answers) =>
  answers.reduce((known, answer) => reconcile(known, messagesOf(answer), NOW), []);
const liveAfter = (...answers) => eventsAfter(...answers).map(({ live }) => live);

test('one bad feature does not spoil an answer, and odd fields are tolerated', () => {
  const odd = { headline: null, description: null, ends: null, onset: null, severity: 'Dire' };
  const messages = read(
    null,
    { properties: warning(NOW, { expires: 'soon' }) },
    {
      geometry: { type: 'Polygon', coordinates: [[[1]]] },
      properties: warning(NOW, { ...odd, expires: '2030-06-01T15:45:00-05:00', novel: 1 }),
    },
  );
  assert.equal(messages.length, 1);
  const { ends, severity, headline, polygons } = messages[0].bulletin;
  assert.deepEqual(
    [ends, severity, headline, polygons],
    ['2030-06-01T20:45:00.000Z', 'Unknown', 'Severe Thunderstorm Warning', []],
  );
});

test('hard wraps go, and paragraphs and lists stay', () => {
  const description = 'Strong\nwinds.\n\n* WHAT...Gusts\n  to 60.\n- Trees\n- Tents';
  assert.equal(
    messagesOf([warning(NOW, { description })])[0].bulletin.description,
    'Strong winds.\n\n* WHAT...Gusts to 60.\n- Trees\n- Tents',
  );
});

test('no failure passes for "no alerts" or for "not covered"', () => {
  for (const [status, body] of [
    [403, '<html>Access Denied</html>'],
    [200, '<html>Maintenance</html>'],
    [200, JSON.stringify({ properties: warning(NOW) })],
    [200, '{"features":[{"properties":{}}]}'],
    [400, '{"detail":"Unknown parameter"}'],
    [404, '{}'],
    [500, '{"features":[]}'],
  ])
    assert.throws(() => readAnswer(status, body), body);
});

test('tests, exercises, cancellations and all-clears raise nothing', () => {
  for (const changes of [
    ...['Test', 'Exercise', 'System', 'Draft'].map((status) => ({ status })),
    ...['CAN', 'UPG', 'EXP'].map((action) => ({ parameters: vtec(action) })),
    { messageType: 'Cancel' },
    { urgency: 'Past' },
    { response: 'AllClear' },
    { ends: new Date(NOW - 1).toISOString() },
  ])
    assert.deepEqual(eventsAfter([warning(NOW, changes)]), [], JSON.stringify(changes));
});

test('VTEC tells events apart, even where one refers to the other', () => {
  const watch = warning(NOW, { parameters: vtec('NEW', 1, 'SV.A') });
  const first = update(NOW, watch, { parameters: vtec('NEW', 1) });
  const [extended, second] = [vtec('EXA', 1), vtec('NEW', 2)].map((parameters) =>
    warning(NOW, { parameters }),
  );
  assert.equal(eventsAfter([watch], [first], [extended, second]).length, 3);
  assert.equal(eventsAfter([warning(NOW), warning(NOW)]).length, 2);
});

test('an event lives through a partial cancel, and a cached copy does not undo a whole one', () => {
  const first = warning(NOW);
  const cancel = cancellation(NOW, first);
  assert.deepEqual(liveAfter([first], [cancel, update(NOW, first)]), [true]);
  assert.deepEqual(liveAfter([first], [first, cancel]), [false]);
  assert.deepEqual(liveAfter([first], [cancel], [first]), [false]);
});

test('a notice of expiry leaves the warning until its end', () => {
  const [first, last] = ['NEW', 'EXP'].map((action) => warning(NOW, { parameters: vtec(action) }));
  const events = eventsAfter([first], [last], [last]);
  assert.equal(events[0].live, true);
  assert.equal(reconcile(events, messagesOf([last]), NOW + HOUR)[0].live, false);
});

test('an alert ends after two answers without it, and is the same event if it returns', () => {
  const storm = [warning(NOW)];
  assert.deepEqual(liveAfter(storm, [], storm, []), [true]);
  assert.deepEqual(liveAfter(storm, [], []), [false]);
  assert.deepEqual(liveAfter(storm, [], [], storm), [true]);
});

test('a chain of updates is one event with the last one’s words, in any order', () => {
  const chain = [warning(NOW)];
  while (chain.length < 6) chain.push(update(NOW, chain.at(-1)));
  fc.assert(
    fc.property(fc.shuffledSubarray(chain, { minLength: 6 }), fc.nat(5), (answer, seen) => {
      const events = eventsAfter([chain[seen]], answer);
      assert.deepEqual(
        events.map(({ bulletin }) => bulletin.id),
        [chain.at(-1).id],
      );
    }),
    { seed: 7 },
  );
});
