import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { updateMe } from '@goodcheck/contracts/accounts';
import { updateChannel } from '@goodcheck/contracts/channels';
import { getHub } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import { channelAccess } from '@goodcheck/rules/access';
import { DAY } from '@goodcheck/rules/clock';
import { admits, createSigner, isSignedBy, unveil } from '@goodcheck/rules/passes';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addCrew, addSession } from '@goodcheck/test/support/crew';
import { addFullHubs } from '@goodcheck/test/support/crowd';
import { openSocket } from '@goodcheck/test/support/socket';
import { MAX_SESSIONS } from '../lib/accounts/sessions';

const { near, far, clock, close } = await startCluster({ TRUST_PROXY: 'loopback' });
after(close);

async function joinFrom(address, { url }, person, hub) {
  const socket = await openSocket({ url, headers: { 'x-forwarded-for': address } }, person, hub.id);
  const deviceId = randomUUID();
  const signer = createSigner(randomBytes(32).toString('hex'));
  socket.send({ type: 'peer.join', deviceId, deviceKey: signer.publicKey });
  const papers = await socket.next('peer.pass');
  const greeting = { pass: papers.pass, description: signer.sign({}) };
  return { ...socket, ...papers, deviceId, greeting };
}

test('every server signs with one key, and a pass lasts a week or until its member is removed', async () => {
  const { hub, owner, members } = await addCrew(near, ['Key Grip']);
  const a = await joinFrom('203.0.113.1', near, owner, hub);
  const b = await joinFrom('203.0.113.1', far, members[0], hub);
  assert.ok(isSignedBy(a.serverKey, b.pass) && isSignedBy(a.serverKey, b.roster));
  const [pass, roster] = [b.pass, a.roster].map(({ text }) => JSON.parse(text));
  assert.equal(pass.userId, members[0].id);
  assert.equal(admits(roster, pass, clock.now() + 6.9 * DAY), true);
  assert.equal(admits(roster, pass, clock.now() + 7 * DAY), false);

  await owner.api.call(removeMember, { params: { id: hub.id, userId: pass.userId } });
  const { roster: newer } = await a.next('peer.roster');
  assert.equal(admits(JSON.parse(newer.text), pass, clock.now()), false);
});

test('the largest roster fits its limit, and ends the pass of a session that made room', async () => {
  const [{ hub, owner, members }] = await addFullHubs(near, 1);
  const memberIds = members.map(({ id }) => id);
  const displayName = `"${'\u0301'.repeat(15)}`.repeat(40);
  for (const { api } of [owner, ...members]) await api.call(updateMe, { body: { displayName } });
  for (const { id } of hub.channels)
    await owner.api.call(updateChannel, { params: { id }, body: { restricted: true, memberIds } });
  const { db } = near.ctx;
  const userIds = [owner.id, ...memberIds];
  await db.rows('update users set sessions_begun = 1000000 where id = any($1)', [userIds]);
  await db.rows(
    `insert into sessions (user_id, token_hash, device_name, created_at)
     select id, uuid_send(gen_random_uuid()), 'Spare', now()
     from unnest($1::uuid[]) id, generate_series(2, $2)`,
    [userIds, MAX_SESSIONS],
  );
  const a = await joinFrom('203.0.113.1', near, owner, hub);
  const pass = JSON.parse((await joinFrom('203.0.113.1', far, members[0], hub)).pass.text);
  assert.equal(admits(JSON.parse(a.roster.text), pass, clock.now()), true);

  await addSession(near, members[0]);
  const { roster: newer } = await a.next('peer.roster');
  assert.equal(admits(JSON.parse(newer.text), pass, clock.now()), false);
});

test('a roster tells who may open a restricted channel only to those who know of it', async () => {
  const { hub, owner, members } = await addCrew(near, ['Key Grip', 'Gaffer']);
  const [inside, outside] = members;
  const { id, name } = hub.channels[1];
  await owner.api.call(updateChannel, {
    params: { id },
    body: { restricted: true, memberIds: [inside.id] },
  });
  const { text } = (await joinFrom('203.0.113.1', near, outside, hub)).roster;
  assert.ok(!text.includes(id) && !text.includes(name));
  assert.ok(!JSON.stringify(JSON.parse(text).channels).includes(inside.id));

  const { channels } = await inside.api.call(getHub, { params: { id: hub.id } });
  const roster = unveil(JSON.parse(text), channels);
  assert.deepEqual(
    [owner, inside, outside].map((person) => channelAccess(roster, person.id, id, clock.now())),
    ['talk', 'talk', 'none'],
  );
});

for (const [first, same, elsewhere] of [
  ['203.0.113.1', '::ffff:203.0.113.1', '203.0.113.2'],
  ['2001:db8:0:1::a', '2001:db8:0:1::b', '2001:db8:0:2::a'],
  ['192.168.1.20', '192.168.1.21', '203.0.113.1'],
]) {
  test(`${first} is introduced to ${same}, and not to ${elsewhere} or another hub`, async () => {
    const { hub, owner, members } = await addCrew(near, ['Key Grip', 'Gaffer']);
    const other = await addCrew(near);
    const away = await joinFrom(elsewhere, near, members[1], hub);
    const stranger = await joinFrom(first, near, other.owner, other.hub);
    const a = await joinFrom(first, near, owner, hub);
    const b = await joinFrom(same, far, members[0], hub);
    assert.equal((await a.next('peer.nearby')).deviceId, b.deviceId);

    for (const { deviceId } of [away, stranger, b])
      a.send({ type: 'peer.offer', deviceId, greeting: a.greeting });
    const offer = { type: 'peer.offer', deviceId: a.deviceId, greeting: a.greeting };
    assert.deepEqual(await b.next('peer.offer'), offer);
    b.send({ type: 'peer.answer', deviceId: a.deviceId, greeting: b.greeting });
    assert.equal((await a.next('peer.answer')).deviceId, b.deviceId);
    for (const socket of [away, stranger]) {
      await socket.flush();
      assert.deepEqual([...socket.all('peer.nearby'), ...socket.all('peer.offer')], []);
    }
  });
}
