import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createApi } from '@goodcheck/client/core/api';
import {
  deleteMe,
  getMe,
  listSessions,
  removeSession,
  requestCode,
  updateMe,
  verifyCode,
} from '@goodcheck/contracts/accounts';
import { getHub, listHubs, transferHub } from '@goodcheck/contracts/hubs';
import { acceptInvite, createInvite } from '@goodcheck/contracts/invites';
import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { MAX_SESSIONS, startSession } from '../lib/accounts/sessions';

const server = await startServer();
after(server.close);
const { ctx } = server;

test('a bad name is refused at its field, and an emoji counts as one character', async () => {
  const { api } = await addPerson(server, 'Key Grip');
  const rename = (displayName) => api.call(updateMe, { body: { displayName } });
  for (const name of ['', '  ', 'x'.repeat(41), 'a\0b'])
    await assert.rejects(rename(name), { code: 'invalid', field: 'displayName' });
  assert.equal((await rename('👷🏽‍♀️'.repeat(40))).displayName, '👷🏽‍♀️'.repeat(40));
});

test('people who share several hubs can all change their names at once', async () => {
  const crews = await Promise.all([addCrew(server), addCrew(server), addCrew(server)]);
  const owners = crews.map(({ owner }) => owner);
  for (const { owner, hub } of crews) await join(owner, hub.id, ...owners);
  await Promise.all(
    owners.map(({ api }) => api.call(updateMe, { body: { displayName: 'Gaffer' } })),
  );
  for (const { owner, hub } of crews) {
    const { members } = await owner.api.call(getHub, { params: { id: hub.id } });
    assert.deepEqual(
      members.map(({ displayName }) => displayName),
      ['Gaffer', 'Gaffer', 'Gaffer'],
    );
  }
});

test('only its own user can sign a device out, and its socket then closes', async () => {
  const person = await addPerson(server, 'Key Grip');
  const stranger = await addPerson(server, 'Stranger');
  const lost = await startSession(ctx, ctx.db, person.id, 'Lost phone');
  const socket = await openSocket(server, lost);
  const { items } = await person.api.call(listSessions);
  assert.deepEqual(
    items.map(({ deviceName, current }) => [deviceName, current]),
    [
      ['Test device', true],
      ['Lost phone', false],
    ],
  );

  const params = { id: items[1].id };
  await stranger.api.call(removeSession, { params });
  await createApi(server.url, lost).call(getMe);
  await socket.flush();

  await person.api.call(removeSession, { params });
  assert.equal(await socket.closed, CLOSE_SIGNED_OUT);
  await assert.rejects(createApi(server.url, lost).call(getMe), { status: 401 });
  await person.api.call(getMe);
});

test('one sign-in too many ends the oldest session, and only that user’s', async () => {
  const bystander = await addPerson(server, 'Gaffer');
  const person = await addPerson(server, 'Key Grip');
  const socket = await openSocket(server, person);
  for (let count = 1; count < MAX_SESSIONS; count++) await startSession(ctx, ctx.db, person.id);
  await person.api.call(getMe);

  const newest = createApi(server.url, await startSession(ctx, ctx.db, person.id));
  assert.equal(await socket.closed, CLOSE_SIGNED_OUT);
  await assert.rejects(person.api.call(getMe), { status: 401 });
  assert.equal((await newest.call(listSessions)).items.length, MAX_SESSIONS);
  await bystander.api.call(getMe);
});

test('a deleted account leaves its hubs, and its address starts afresh', async () => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const [{ api, email, id }] = members;
  const [own, colleague] = await Promise.all([
    openSocket(server, members[0], hub.id),
    openSocket(server, owner, hub.id),
  ]);
  const verify = (displayName?) =>
    server.api.call(verifyCode, {
      body: { email, code: server.mailbox.codeFor(email), displayName },
    });
  await server.api.call(requestCode, { body: { email } });

  await api.call(deleteMe);
  assert.equal(await own.closed, CLOSE_SIGNED_OUT);
  await colleague.next('hub.changed');
  assert.equal((await owner.api.call(getHub, { params: { id: hub.id } })).members.length, 1);
  await assert.rejects(api.call(getMe), { status: 401 });
  await assert.rejects(verify(), { code: 'code_expired' });

  await server.api.call(requestCode, { body: { email } });
  await assert.rejects(verify(), { code: 'no_account' });
  const fresh = await verify('Key Grip');
  assert.notEqual(fresh.user.id, id);
  assert.deepEqual((await createApi(server.url, fresh).call(listHubs)).items, []);
});

test('no table keeps the name, address or lone hub of a deleted account', async () => {
  const { hub, owner } = await addCrew(server);
  await owner.api.call(updateMe, { body: { displayName: 'Boom Operator' } });
  const everything = async () =>
    (await ctx.db.one(`select schema_to_xml('public', false, false, '') as text`)).text;
  const traces = ['Boom Operator', owner.email, hub.id];
  const before = await everything();
  assert.ok(traces.every((trace) => before.includes(trace)));

  await owner.api.call(deleteMe);
  const left = await everything();
  assert.deepEqual(
    traces.filter((trace) => left.includes(trace)),
    [],
  );
});

test('an owner with a crew must transfer the hub first', async () => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const params = { id: hub.id };
  await assert.rejects(owner.api.call(deleteMe), { code: 'owns_hubs', message: /Harbor Lights/ });
  await owner.api.call(transferHub, { params, body: { userId: members[0].id } });
  await owner.api.call(deleteMe);
  assert.equal((await members[0].api.call(getHub, { params })).role, 'owner');
});

test('of a join and the owner’s deletion at once, exactly one goes through', async () => {
  for (let round = 0; round < 5; round++) {
    const { hub, owner } = await addCrew(server);
    const joiner = await addPerson(server, 'Key Grip');
    const { code } = await owner.api.call(createInvite, {
      params: { id: hub.id },
      body: { clientId: randomUUID() },
    });
    const both = await Promise.allSettled([
      joiner.api.call(acceptInvite, { params: { code } }),
      owner.api.call(deleteMe),
    ]);
    assert.deepEqual(both.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    assert.ok(both.every(({ reason }) => reason?.code !== 'server_error'));
  }
});
