import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createChannel, deleteChannel, updateChannel } from '@goodcheck/contracts/channels';
import {
  createHub,
  deleteHub,
  getHub,
  listHubs,
  transferHub,
  updateHub,
} from '@goodcheck/contracts/hubs';
import { removeMember, setRole } from '@goodcheck/contracts/members';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { race } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';

const server = await startServer();
after(server.close);

const dialOf = (hub) => hub.channels.map(({ order, name }) => `${order} ${name}`);

test('a template is cut to the plan’s channel limit', async () => {
  const free = await addCrew(server, ['Key Grip']);
  const pro = await addCrew(server, [], { pro: true });
  assert.deepEqual(dialOf(free.hub), ['1 Production', '2 Camera']);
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

test('a bad name is refused at its field, and names are counted as people see them', async () => {
  const { hub, owner } = await addCrew(server);
  const writes = [
    [createHub, hub.id, 60],
    [updateHub, hub.id, 60],
    [createChannel, hub.id, 30],
    [updateChannel, hub.channels[0].id, 30],
  ];
  for (const [endpoint, id, max] of writes) {
    const send = (name) =>
      owner.api.call(endpoint, { params: { id }, body: { clientId: randomUUID(), name } });
    for (const name of ['', '  ', '\u200b', 'x'.repeat(max + 1), 'a\0b', '\ud800', null]) {
      await assert.rejects(send(name), { status: 400, field: 'name' });
    }
    const longest = '👷🏽‍♀️'.repeat(max);
    if (endpoint.method === 'PATCH') assert.equal((await send(longest)).name, longest);
  }
});

test('a location is set and cleared whole', async () => {
  const { hub, owner } = await addCrew(server);
  const patch = (body) => owner.api.call(updateHub, { params: { id: hub.id }, body });
  await patch({ lat: 0, lon: -118.3 });
  const renamed = await patch({ name: 'Second Unit' });
  assert.deepEqual([renamed.lat, renamed.lon], [0, -118.3]);
  for (const body of [{ lat: 34 }, { lat: 34, lon: null }, { lat: 91, lon: 0 }]) {
    await assert.rejects(patch(body), { status: 400 });
  }
  assert.equal((await patch({ lat: null, lon: null })).lat, null);
});

test('of 30 hubs made at once on Free, one is made', async () => {
  const { api } = await addPerson(server, 'Producer');
  const make = () => api.call(createHub, { body: { clientId: randomUUID(), name: 'Pilot' } });
  assert.deepEqual(await race(Array.from({ length: 30 }, make)), { done: 1, plan_limit: 29 });
});

test('of 30 channels added at once by two admins, one takes the last place', async () => {
  const { hub, owner, members } = await addCrew(server, ['Second AD']);
  const params = { id: hub.id };
  await owner.api.call(setRole, {
    params: { ...params, userId: members[0].id },
    body: { role: 'admin' },
  });
  await owner.api.call(deleteChannel, { params: { id: hub.channels[0].id } });
  const add = (_, at) =>
    (at % 2 ? owner : members[0]).api.call(createChannel, {
      params,
      body: { clientId: randomUUID(), name: 'Grip' },
    });
  assert.deepEqual(await race(Array.from({ length: 30 }, add)), { done: 1, plan_limit: 29 });
  assert.deepEqual(dialOf(await owner.api.call(getHub, { params })), ['1 Camera', '2 Grip']);
});

test('moving and deleting channels leaves no gap on the dial, and the last one stays', async () => {
  const { hub, owner } = await addCrew(server, [], { pro: true });
  const remove = ({ id }) => owner.api.call(deleteChannel, { params: { id } });
  const [production, camera, grip, ...rest] = hub.channels;
  await Promise.all(rest.map(remove));
  await owner.api.call(updateChannel, { params: { id: grip.id }, body: { order: 1 } });
  await remove(production);
  assert.deepEqual(dialOf(await owner.api.call(getHub, { params: { id: hub.id } })), [
    '1 Grip',
    '2 Camera',
  ]);
  assert.deepEqual(await race([camera, grip].map(remove)), { done: 1, invalid: 1 });
});

test('a restricted channel shows only to those listed, who must be members', async () => {
  const { hub, owner, members } = await addCrew(server, ['First AC', 'Key Grip']);
  const restrict = (memberIds) =>
    owner.api.call(updateChannel, {
      params: { id: hub.channels[1].id },
      body: { restricted: true, memberIds },
    });
  const dial = async ({ api }) => dialOf(await api.call(getHub, { params: { id: hub.id } }));
  await restrict([members[0].id, members[0].id]);
  await assert.rejects(restrict([randomUUID()]), { status: 400, field: 'memberIds' });
  assert.deepEqual(await dial(members[0]), ['1 Production', '2 Camera']);
  assert.deepEqual(await dial(members[1]), ['1 Production']);

  await members[0].api.call(removeMember, { params: { id: hub.id, userId: members[0].id } });
  await join(owner, hub.id, members[0]);
  assert.deepEqual(await dial(members[0]), ['1 Production']);
});

test('a write sent again with its clientId changes nothing', async () => {
  const { hub, owner, members } = await addCrew(server, ['Second AD']);
  const params = { id: hub.id, userId: members[0].id };
  await owner.api.call(deleteChannel, { params: { id: hub.channels[1].id } });
  const writes = [
    [updateHub, params, { name: 'Old' }, { name: 'New' }],
    [setRole, params, { role: 'admin' }, { role: 'member' }],
    [updateChannel, { id: hub.channels[0].id }, { restricted: false }, { restricted: true }],
    [createChannel, params, { name: 'Grip' }],
    [transferHub, params, { userId: members[0].id }],
  ];
  for (const [endpoint, params, first, later] of writes) {
    const input = { params, body: { clientId: randomUUID(), ...first } };
    await owner.api.call(endpoint, input);
    if (later) await owner.api.call(endpoint, { params, body: later });
    const before = await owner.api.call(getHub, { params: { id: hub.id } });
    await owner.api.call(endpoint, input);
    assert.deepEqual(await owner.api.call(getHub, { params: { id: hub.id } }), before);
  }
});

test('the owner cannot be removed or demoted, and leaves only after a transfer', async () => {
  const { hub, owner, members } = await addCrew(server, ['Second AD']);
  const [heir] = members;
  const params = { id: hub.id, userId: owner.id };
  await owner.api.call(setRole, {
    params: { id: hub.id, userId: heir.id },
    body: { role: 'admin' },
  });
  await assert.rejects(heir.api.call(setRole, { params, body: { role: 'member' } }), {
    status: 403,
  });
  for (const { api } of [heir, owner])
    await assert.rejects(api.call(removeMember, { params }), { status: 403 });

  const handed = await owner.api.call(transferHub, { params, body: { userId: heir.id } });
  assert.deepEqual([handed.ownerId, handed.role], [heir.id, 'admin']);
  await assert.rejects(owner.api.call(deleteHub, { params }), { code: 'owner_only' });
  await owner.api.call(removeMember, { params });
  assert.deepEqual((await owner.api.call(listHubs)).items, []);
});

test('transfers cannot give someone on Free a second hub, even all at once', async () => {
  const heir = await addPerson(server, 'Producer');
  const crews = await Promise.all(Array.from({ length: 5 }, () => addCrew(server)));
  for (const { owner, hub } of crews) await join(owner, hub.id, heir);
  const outcomes = await race([
    ...crews.map(({ owner, hub }) =>
      owner.api.call(transferHub, { params: { id: hub.id }, body: { userId: heir.id } }),
    ),
    heir.api.call(createHub, { body: { clientId: randomUUID(), name: 'Pilot' } }),
  ]);
  assert.equal(outcomes.done, 1);
  assert.equal(outcomes.forbidden + (outcomes.plan_limit ?? 0), 5);
});
