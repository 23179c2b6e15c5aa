import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMentions, suggestMentions } from './mentions';

const people = ['Key', 'Key Grip', 'Régisseur'].map((name) => ({
  userId: name,
  displayName: name,
}));
const ids = (found) => found.map(({ userId }) => userId);

test('a mention is a whole name after an @, in any letter case', () => {
  assert.deepEqual(
    ids(findMentions('@key grip, ask @Key (not @Keys or lost@key.example)', people)),
    ['Key Grip', 'Key'],
  );
});

test('the picker offers those with a word that starts as typed, until the name is done', () => {
  const offered = (typed) => ids(suggestMentions(typed, people).people);
  assert.deepEqual(offered('Ask @'), ['Key', 'Key Grip', 'Régisseur']);
  assert.deepEqual(offered('Ask @gr'), ['Key Grip']);
  assert.deepEqual(offered('@REGI'), ['Régisseur']);
  assert.deepEqual(['@Key Grip ', 'mail@', 'Key'].flatMap(offered), []);
});
