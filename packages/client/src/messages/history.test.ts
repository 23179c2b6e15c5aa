import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@goodcheck/rules/clock';
import fc from 'fast-check';
import { emptyHistory, threadIn, trimmed, unreadOf, withMessages } from './history';
import { rowsOf } from './rows';

const NOON = new Date(2030, 0, 1, 12).getTime();
const empty = emptyHistory('hub', 'me');
const message = (seq, { at = NOON, ...more } = {}) => ({
  ...{ hubId: 'hub', channelId: 'grip', senderId: 'them', clientId: `${seq}`, status: 'sent' },
  ...{ seq, revision: seq, mentions: [], reactions: [], sentAt: new Date(at).toISOString() },
  ...more,
});

test('copies that come in any order, any number of times, leave the newest of each in order', () => {
  const copy = fc.record({ seq: fc.integer({ min: 1, max: 12 }), revision: fc.nat(5) });
  fc.assert(
    fc.property(fc.array(fc.array(copy)), (batches) => {
      const all = batches.reduce(
        (next, batch) =>
          withMessages(
            next,
            batch.map((each) => message(each.seq, each)),
          ),
        empty,
      );
      const sorted = batches.flat().sort((a, b) => a.seq - b.seq || a.revision - b.revision);
      const pair = ({ seq, revision }) => [seq, revision];
      assert.deepEqual(threadIn(all, 'grip').messages.map(pair), [...new Map(sorted.map(pair))]);
    }),
    { seed: 3 },
  );
});

test('what is saved is bounded, and keeps each thread’s last line and unread count', () => {
  const busy = Array.from({ length: 900 }, (_, at) => message(at + 3));
  const quiet = [
    message(1, { channelId: 'art', mentions: ['me'] }),
    message(2, { channelId: 'art' }),
  ];
  const { art, grip } = trimmed(withMessages(empty, [...quiet, ...busy])).threads;
  assert.deepEqual(
    [grip.messages.length, grip.from, art.messages.length, art.from],
    [500, 403, 1, 2],
  );
  assert.deepEqual(unreadOf(art, 'me'), { count: 2, mentioned: true });
});

test('rows start days, runs and the unread part, and show a stored message only once', () => {
  const stored = [
    message(1),
    message(2, { at: NOON + MINUTE }),
    message(3, { at: NOON + 2 * MINUTE }),
    message(4, { at: NOON + DAY, senderId: 'me' }),
  ];
  const waiting = ['4', '5'].map((clientId) => ({ clientId, queuedAt: NOON + DAY }));
  assert.deepEqual(
    rowsOf(stored, waiting, { userId: 'me', unreadFrom: 3 }).map((row) =>
      [row.status, ...['startsDay', 'startsUnread', 'startsRun'].filter((flag) => row[flag])].join(
        ' ',
      ),
    ),
    [
      'sent startsDay startsRun',
      'sent',
      'sent startsUnread startsRun',
      'sent startsDay startsRun',
      'queued startsRun',
    ],
  );
});
