import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findMatches, parseQuery } from './search';
import { tokenize } from './search-tokens';

const found = (query, text) =>
  findMatches(text, parseQuery(query)).map(({ start, end }) => text.slice(start, end));

test('a query finds what a person would expect, and marks it in the original', () => {
  for (const [query, text, marked] of [
    ['sandb', 'More sandbags to the crane', ['sandbags']],
    ['dollies', 'The dolly is level', ['dolly']],
    ['box', 'Two apple boxes', ['boxes']],
    ['grua', 'Grúa en el andén'.normalize('NFD'), ['Grúa'.normalize('NFD')]],
    ['ANDEN', 'Grúa en el andén', ['andén']],
    ['equipe', 'Toute l’équipe', ['l’équipe']],
    ['lodz', 'Truck from Łódź', ['Łódź']],
    ['12-A', 'Door 12A is open', ['12', 'A']],
    ['12-A', 'Door 112A is open', []],
    ['10-2', 'Back in 10-20 minutes', []],
    ['stage 3 north', 'north door of stage no. 3', ['north', 'stage', '3']],
    ['B roll', 'roll the B cart over', []],
    ['hi-hat', 'Bring the hihat', ['hihat']],
    ['ΦΩΣ', 'περισσότερο φως', ['φως']],
    ['كاميرا', 'هذه كَامِيرَا', ['كَامِيرَا']],
    ['कैमरा', 'कैमरा तैयार है', ['कैमरा']],
    ['กล้อง', 'เอากล้องมา', ['ก', 'ล้', 'อ', 'ง']],
    ['照明', 'LED照明を消して', ['照', '明']],
    ['조명', '조명을 꺼'.normalize('NFD'), ['조'.normalize('NFD'), '명'.normalize('NFD')]],
    ['❤', 'wrap ❤️👏🏿', ['❤']],
    ['"', 'a "quoted" word', []],
  ]) {
    assert.deepEqual(found(query, text), marked, `${query} in ${text}`);
  }
});

test('any token of a message finds that message', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), (text) =>
      tokenize(text).every(({ start, end }) => found(text.slice(start, end), text).length > 0),
    ),
    { seed: 5, numRuns: 300 },
  );
});
