import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { searchMessages } from '@goodcheck/contracts/messages';
import { findMatches, parseQuery } from '@goodcheck/rules/search';
import { addCrew } from '@goodcheck/test/support/crew';
import { post } from '@goodcheck/test/support/messages';
import { startServer } from '@goodcheck/test/support/server';
import fc from 'fast-check';

const server = await startServer();
after(server.close);

async function setUp() {
  const { hub, owner } = await addCrew(server);
  async function search(q, cursor) {
    const { items, next } = await owner.api.call(searchMessages, {
      params: { id: hub.id },
      query: { q, cursor },
    });
    return [...items.map(({ text }) => text), ...(next ? await search(q, next) : [])];
  }
  return {
    hub,
    search,
    say: (text) => post(owner, hub.id, { channelId: hub.channels[0].id, text }),
  };
}

test('accents match in either Unicode form, and no punctuation causes an error', async () => {
  const { say, search } = await setUp();
  const forms = ['NFC', 'NFD'].map((form) => 'Grúa en el andén'.normalize(form));
  for (const text of forms) await say(text);
  for (const q of ['grua', 'ANDEN']) assert.deepEqual(await search(q), forms.toReversed());
  for (const q of ['12-A', '50%', "'", '"', '\\', 'a:* & !(b', '\0', '', 'x'.repeat(200)]) {
    assert.deepEqual(await search(q), [], q);
  }
  await assert.rejects(search('x'.repeat(201)), { code: 'invalid', field: 'q' });
});

test('a word that unfolds into thousands of letters is stored and found', async () => {
  const { say, search } = await setUp();
  const ligatures = '\uFDFA'.repeat(64);
  await say(ligatures);
  assert.deepEqual(await search(ligatures), [ligatures]);
});

test('the server finds just what a device would, among recent and old messages alike', async () => {
  const { hub, say, search } = await setUp();
  const word = fc.constantFrom(
    ...'a B cam cams camera 10 1 100 sc stand cstand c é d’eau 照 明 👍'.split(' '),
  );
  const phrase = (maxLength) =>
    fc
      .array(fc.tuple(word, fc.constantFrom(' ', ' ', '-', '.')), { minLength: 1, maxLength })
      .map((parts) => parts.flat().join('').trim());
  const texts = fc.sample(phrase(10), { seed: 7, numRuns: 70 }).map((text) => `${text} over`);
  for (const text of texts) {
    await say(text);
    await server.ctx.db.rows('update hubs set cursor = cursor + 400 where id = $1', [hub.id]);
  }
  for (const q of ['over', ...fc.sample(phrase(3), { seed: 8, numRuns: 60 })]) {
    const expected = texts.filter((text) => findMatches(text, parseQuery(q)).length > 0);
    assert.deepEqual(await search(q), expected.reverse(), q);
  }
});
