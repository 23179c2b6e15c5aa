import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INVITE_ALPHABET } from '@goodcheck/contracts/invites';
import { readInviteCode } from './invite-code';

test('a code is read however people type or paste it', () => {
  for (const text of [
    'K7QM4XTD',
    ' k7qm 4xtd\n',
    'k7-qm–4x td',
    'https://radio.example/join/K7QM4XTD?from=mail',
    'goodcheck://join/k7qm4xtd',
    'Join Thermate on Goodcheck: https://radio.example/join/K7QM4XTD.',
    'they want you on the radio, code: K7QM 4XTD',
    'use K7QM-4XTD today',
  ]) {
    assert.equal(readInviteCode(text), 'K7QM4XTD', text);
  }
});

test('text without a whole code has none', () => {
  for (const text of ['', 'K7QM4XT', 'K7QM4XTDD', 'K7QM4XT0', 'https://radio.example/']) {
    assert.equal(readInviteCode(text), undefined, text);
  }
});

test('no character of a code looks like another', () => {
  assert.doesNotMatch(INVITE_ALPHABET, /[0O1IL]/);
});
