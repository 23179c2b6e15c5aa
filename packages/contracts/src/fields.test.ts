import assert from 'node:assert/strict';
import { test } from 'node:test';
import { name } from './fields';

const complaint = (text) => name(5).safeParse(text).error?.issues[0].message;

test('a name loses stray spaces and is composed', () => {
  assert.equal(name(20).parse('  Gru\u0301a \t uno\n'), 'Grúa uno');
});

test('a name is counted in characters as people see them', () => {
  assert.equal(complaint('👨‍👩‍👧‍👦'.repeat(5)), undefined);
  assert.equal(complaint('🇲🇽'.repeat(6)), 'Use at most 5 characters.');
  assert.equal(complaint(`a${'\u0301'.repeat(500)}`), 'Use at most 5 characters.');
});

test('a name must show something', () => {
  for (const blank of ['', '   ', '\u200b\u200d']) assert.equal(complaint(blank), 'Enter a name.');
});

test('a name holds no control character or broken surrogate', () => {
  for (const text of ['a\0b', 'a\u202eb', 'a\ud800']) assert.match(complaint(text), /control/);
});
