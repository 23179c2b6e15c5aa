import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe, signOut } from '@goodcheck/contracts/accounts';
import { listCalls, RECOVER_MS } from '@goodcheck/contracts/calls';
import { removeMember } from '@goodcheck/contracts/members';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addCrew } from '@goodcheck/test/support/crew';
import { duringDeletion } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

const { near, tuneIn, close } = await startCluster();
after(close);

const offer = { description: { type: 'offer', sdp: 'v=0', round: 1 } };
const invite = (from, to, clientId = randomUUID()) =>
  from.send({ type: 'call.invite', clientId, calleeId: to.id, kind: 'voice' });
const reaches = (socket, state) => socket.next('call.state', (call) => call.state === state);
const logOf = async ({ api }) => (await api.call(listCalls)).items;

async function connect(caller, callee) {
  invite(caller, callee);
  callee.send({ type: 'call.answer', callId: (await callee.next('call.incoming')).id });
  await reaches(callee, 'active');
  return reaches(caller, 'active');
}

test('a call rings, is answered, carries signals and ends, and a third member sees only "busy"', async (t) => {
  const { a, b, c } = await tuneIn(t);
  const { id: callId, iceServers } = await connect(a, b);
  assert.deepEqual(iceServers, []);
  a.send({ type: 'call.signal', callId, ...offer });
  assert.deepEqual((await b.next('call.signal')).description, offer.description);

  await c.next('presence.update', ({ userId, state }) => userId === b.id && state === 'busy');
  assert.ok(c.events.every(({ type }) => !type.startsWith('call.')));
  assert.deepEqual(await logOf(c), []);
  invite(c, b);
  assert.equal((await reaches(c, 'declined')).reason, 'busy');

  b.send({ type: 'call.end', callId });
  await reaches(a, 'ended');
  await until(
    () => c.all('presence.update').findLast(({ userId }) => userId === b.id).state === 'online',
  );
  assert.deepEqual(
    (await logOf(b)).map(({ state }) => state),
    ['declined', 'ended'],
  );
});

test('two people who ring each other at once get one call', async (t) => {
  const { a, b } = await tuneIn(t);
  invite(a, b);
  invite(b, a);
  const [first, second] = await Promise.all([reaches(a, 'active'), reaches(b, 'active')]);
  assert.equal(first.id, second.id);
  assert.equal((await logOf(a)).length, 1);
});

test('an invite sent twice makes one call, which its caller can neither answer nor add to', async (t) => {
  const { a, b, c } = await tuneIn(t);
  const clientId = randomUUID();
  invite(a, b, clientId);
  invite(a, b, clientId);
  const { id: callId } = await reaches(a, 'ringing');
  assert.equal((await reaches(a, 'ringing')).id, callId);
  a.send({ type: 'call.answer', callId });
  a.send({ type: 'call.signal', callId, ...offer });
  invite(a, c);
  invite(a, a);
  for (const code of ['forbidden', 'forbidden', 'in_call', 'invalid'])
    assert.equal((await a.next('error')).code, code);
  assert.equal((await logOf(a)).length, 1);
});

test('someone who has set themselves busy is not rung', async (t) => {
  const { a, b } = await tuneIn(t);
  b.send({ type: 'presence.set', state: 'busy' });
  await a.next('presence.update', ({ busyByChoice }) => busyByChoice);
  invite(a, b);
  assert.equal((await reaches(b, 'declined')).reason, 'busy');
  assert.deepEqual(b.all('call.incoming'), []);
});

test('a call moves to a new socket, on any server', async (t) => {
  const { a, b } = await tuneIn(t);
  const { id: callId } = await connect(a, b);
  await b.close();
  assert.equal((await reaches(a, 'active')).connectionIds.length, 1);
  const back = await openSocket(near, b);
  back.send({ type: 'call.resume', callId });
  await reaches(a, 'active');
  a.send({ type: 'call.signal', callId, ...offer });
  assert.equal((await back.next('call.signal')).callId, callId);
});

for (const [how, leave] of Object.entries({
  'is removed from the hub': ({ hub, a, b }) =>
    a.api.call(removeMember, { params: { id: hub.id, userId: b.id } }),
  'signs out': ({ b }) => b.api.call(signOut),
  'deletes their account': ({ b }) => b.api.call(deleteMe),
})) {
  test(`a call ends when one party ${how}`, async (t) => {
    const crew = await tuneIn(t);
    await connect(crew.a, crew.b);
    await leave(crew);
    assert.equal((await reaches(crew.a, 'ended')).reason, 'lost');
  });
}

async function onOwnServer(t, names, env?) {
  const server = await startServer({ env });
  t.after(server.close);
  const { owner, members } = await addCrew(server, names);
  const dialIn = () =>
    Promise.all(
      [owner, ...members].map(async (one) => ({ ...one, ...(await openSocket(server, one)) })),
    );
  return { server, dialIn };
}

test('ringing someone who is being removed at that moment is refused', async (t) => {
  const { a, b } = await tuneIn(t);
  const refusal = await duringDeletion(near, ['memberships', 'user_id', b.id], () => {
    invite(a, b);
    return a.next('error');
  });
  assert.equal(refusal.code, 'not_found');
});

test('a restart leaves no call ringing and nobody busy', async (t) => {
  const { server, dialIn } = await onOwnServer(t, ['Key Grip', 'Gaffer', 'Set Medic']);
  const [a, b, c, d] = await dialIn();
  await connect(a, b);
  invite(c, d);
  await d.next('call.incoming');
  await server.stop();
  await server.start();
  server.clock.advance(RECOVER_MS);
  await until(async () => (await logOf(b))[0].state === 'ended');
  await until(async () => (await logOf(d))[0].state === 'missed');
  const [first, , , last] = await dialIn();
  assert.equal((await connect(first, last)).calleeName, 'Set Medic');
});

test('relay credentials come only with an answer, and last ten minutes', async (t) => {
  const env = { TURN_URL: 'turn:127.0.0.1:3478, turns:127.0.0.1', TURN_SECRET: 'shared' };
  const { server, dialIn } = await onOwnServer(t, ['Key Grip'], env);
  const [a, b] = await dialIn();
  const [{ urls, username, credential }] = (await connect(a, b)).iceServers;
  assert.deepEqual(urls, ['turn:127.0.0.1:3478', 'turns:127.0.0.1']);
  assert.equal(credential, createHmac('sha1', 'shared').update(username).digest('base64'));
  assert.equal(Math.ceil((parseInt(username) * SECOND - server.clock.now()) / MINUTE), 10);
  assert.deepEqual((await reaches(a, 'ringing')).iceServers, []);
});
