import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
  updateInvite,
} from '@goodcheck/contracts/invites';
import { removeMember } from '@goodcheck/contracts/members';
import { HOUR, MINUTE } from '@goodcheck/rules/clock';
import { addCrew, addPerson } from '@goodcheck/test/support/crew';
import { race } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';

const server = await startServer();
after(server.close);

const invite = ({ owner, hub }, terms = {}) =>
  owner.api.call(createInvite, {
    params: { id: hub.id },
    body: { clientId: randomUUID(), ...terms },
  });
const openInvites = async ({ owner, hub }) =>
  (await owner.api.call(listInvites, { params: { id: hub.id } })).items;
const accept = ({ api }, code) => api.call(acceptInvite, { params: { code } });
const preview = ({ api }, code) => api.call(previewInvite, { params: { code } });
const dayPlayers = (count) =>
  Promise.all(Array.from({ length: count }, () => addPerson(server, 'Day Player')));

test('an invite shows its hub first, however it is typed, and joining twice uses it once', async () => {
  const crew = await addCrew(server);
  const { code, url } = await invite(crew);
  const [guest] = await dayPlayers(1);
  const spaced = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  for (const typed of [spaced, url, `Join Harbor Lights on Goodcheck: ${url}.`]) {
    assert.deepEqual(await preview(guest, typed), {
      name: 'Harbor Lights',
      templateId: 'film',
      memberCount: 1,
      seat: 'free',
    });
  }
  assert.deepEqual(await race([accept(guest, spaced), accept(guest, url)]), { done: 2 });
  assert.equal((await preview(guest, code)).seat, 'joined');
  assert.equal((await openInvites(crew))[0].uses, 1);
});

test('of 30 people taking the last seat at once, one gets in', async () => {
  const crew = await addCrew(server, ['Key Grip', 'Gaffer', 'First AC']);
  const { code } = await invite(crew);
  const people = await dayPlayers(30);
  assert.deepEqual(await race(people.map((person) => accept(person, code))), {
    done: 1,
    hub_full: 29,
  });
  assert.equal((await openInvites(crew))[0].uses, 1);
});

test('a use limit holds when everyone joins at once', async () => {
  const crew = await addCrew(server, [], { pro: true });
  const { code } = await invite(crew, { maxUses: 2 });
  const people = await dayPlayers(8);
  assert.deepEqual(await race(people.map((person) => accept(person, code))), {
    done: 2,
    invite_expired: 6,
  });
  assert.ok((await openInvites(crew)).every((open) => open.code !== code));
});

test('an invite ends at its expiry or when revoked, and new terms keep its code', async () => {
  const crew = await addCrew(server);
  const [guest] = await dayPlayers(1);
  const short = await invite(crew, { expiresInHours: 1 });
  const extended = await invite(crew, { expiresInHours: 1 });
  const revoked = await invite(crew);
  const at = ({ id }) => ({ id: crew.hub.id, inviteId: id });
  await crew.owner.api.call(updateInvite, { params: at(extended), body: { expiresInHours: 24 } });
  await crew.owner.api.call(revokeInvite, { params: at(revoked) });
  server.clock.advance(HOUR);

  for (const ended of [short, revoked]) {
    await assert.rejects(preview(guest, ended.code), { status: 410 });
    await assert.rejects(accept(guest, ended.code), { status: 410 });
    await assert.rejects(
      crew.owner.api.call(updateInvite, { params: at(ended), body: { expiresInHours: 24 } }),
      { status: 404 },
    );
  }
  assert.equal((await accept(guest, extended.code)).id, crew.hub.id);
});

test('an admin of one hub cannot touch another’s invite, even with a used clientId', async () => {
  const [ours, theirs] = await Promise.all([addCrew(server), addCrew(server)]);
  const params = { id: ours.hub.id, inviteId: (await invite(theirs)).id };
  await assert.rejects(ours.owner.api.call(updateInvite, { params, body: {} }), { status: 404 });
  await assert.rejects(ours.owner.api.call(revokeInvite, { params }), { status: 404 });

  const body = { clientId: randomUUID() };
  await invite(ours, body);
  await assert.rejects(ours.owner.api.call(updateInvite, { params, body }), { status: 404 });
});

test('an invite sent again with its clientId is the same invite', async () => {
  const crew = await addCrew(server);
  const terms = { clientId: randomUUID() };
  assert.deepEqual(await invite(crew, terms), await invite(crew, terms));
});

test('a removed member needs a new invite, and one who left does not', async () => {
  const crew = await addCrew(server, ['Key Grip', 'Gaffer']);
  const [removed, left] = crew.members;
  const { code } = await invite(crew);
  await crew.owner.api.call(removeMember, { params: { id: crew.hub.id, userId: removed.id } });
  await left.api.call(removeMember, { params: { id: crew.hub.id, userId: left.id } });

  await assert.rejects(accept(removed, code), { code: 'invite_expired' });
  await accept(left, code);
  assert.equal((await accept(removed, (await invite(crew)).code)).members.length, 3);
});

test('wrong guesses are limited for a while, for the guesser only', async () => {
  const { code } = await invite(await addCrew(server));
  const [guesser, other] = await dayPlayers(2);
  const guesses = Array.from({ length: 12 }, () => preview(guesser, 'AAAAAAAA'));
  assert.deepEqual(await race(guesses), { invite_unknown: 10, rate_limited: 2 });
  await assert.rejects(accept(guesser, code), { status: 429 });
  await accept(other, code);
  server.clock.advance(15 * MINUTE);
  await accept(guesser, code);
});
