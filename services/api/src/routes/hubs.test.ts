import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createHub, getHub, listHubs } from '@goodcheck/contracts/hubs';
import { addCrew, addPerson } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';

const server = await startServer();
after(server.close);

test('a template is cut to the plan’s channel limit', async () => {
  const free = await addCrew(server, ['Key Grip']);
  const pro = await addCrew(server, [], { pro: true });
  assert.deepEqual(
    free.hub.channels.map(({ order, name }) => `${order} ${name}`),
    ['1 Production', '2 Camera'],
  );
  assert.equal(pro.hub.channels.length, 10);
});

test('a hub sent again with its clientId is the same hub', async () => {
  const { api } = await addPerson(server, 'Producer');
  const input = { body: { clientId: randomUUID(), name: ' Night  Shoot ' } };
  const [first, second] = await Promise.all([
    api.call(createHub, input),
    api.call(createHub, input),
  ]);
  assert.equal(first.id, second.id);
  assert.deepEqual(
    (await api.call(listHubs)).items.map(({ name }) => name),
    ['Night Shoot'],
  );
});

test('to a stranger a hub does not exist', async () => {
  const { hub } = await addCrew(server);
  const stranger = await addPerson(server, 'Stranger');
  await assert.rejects(stranger.api.call(getHub, { params: { id: hub.id } }), {
    code: 'not_found',
  });
});

test('a bad name is refused at its field', async () => {
  const { api } = await addPerson(server, 'Producer');
  for (const name of ['', 'x'.repeat(61), 'a\0b']) {
    await assert.rejects(api.call(createHub, { body: { clientId: randomUUID(), name } }), {
      code: 'invalid',
      field: 'name',
    });
  }
});
