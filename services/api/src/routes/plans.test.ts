import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { getOwnPlan, reportReceipt, startTrial } from '@goodcheck/contracts/billing';
import { createChannel, updateChannel } from '@goodcheck/contracts/channels';
import { createHub, deleteHub, getHub, transferHub } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import { DAY, HOUR } from '@goodcheck/rules/clock';
import { createFakeStore, fakeReceipt } from '@goodcheck/test/fakes/billing';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { fromRoot } from '@goodcheck/test/support/paths';
import { race } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

const clock = createJumpingClock();
const { verifyReceipt, purchases } = createFakeStore(clock);
const server = await startServer({ clock, services: { verifyReceipt } });
after(server.close);

const inDays = (days) => new Date(clock.now() + days * DAY).toISOString();
const read = ({ owner, hub }) => owner.api.call(getHub, { params: { id: hub.id } });
const trial = ({ owner, hub }, body) =>
  owner.api.call(startTrial, { params: { id: hub.id }, body });
const report = ({ owner, hub }, receipt) =>
  owner.api.call(reportReceipt, { params: { id: hub.id }, body: { receipt } });
const newHub = ({ api }) =>
  api.call(createHub, { body: { clientId: randomUUID(), name: 'Pilot' } });

async function buy(standing = {}) {
  const receipt = fakeReceipt('monthly', randomUUID());
  Object.assign(await verifyReceipt(receipt), standing);
  return receipt;
}

test('of 30 trials started at once, one starts, and none can after it ends', async () => {
  const crew = await addCrew(server);
  assert.deepEqual(await race(Array.from({ length: 30 }, () => trial(crew))), {
    done: 1,
    trial_used: 29,
  });
  clock.advance(14 * DAY - HOUR);
  const { plan, daysLeft } = await read(crew);
  assert.deepEqual([plan, daysLeft], ['trial', 1]);
  clock.advance(HOUR);
  assert.equal((await read(crew)).plan, 'free');
  await assert.rejects(trial(crew), { code: 'trial_used' });
});

test('a trial needs no body, and one sent again with its clientId is not lengthened', async () => {
  const { hub, owner } = await addCrew(server);
  const response = await fetch(`${server.url}/v1/hubs/${hub.id}/trial`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}` },
  });
  assert.equal((await response.json()).daysLeft, 14);

  const crew = await addCrew(server);
  const body = { clientId: randomUUID() };
  const first = await trial(crew, body);
  clock.advance(DAY);
  assert.equal((await trial(crew, body)).trialEndsAt, first.trialEndsAt);
});

test('a plan stays with its user when a hub is transferred or deleted', async () => {
  const crew = await addCrew(server, ['Second AD']);
  const { owner, hub, members } = crew;
  await trial(crew);
  const handed = await owner.api.call(transferHub, {
    params: { id: hub.id },
    body: { userId: members[0].id },
  });
  assert.equal(handed.plan, 'free');
  await assert.rejects(trial(crew), { code: 'owner_only' });
  await owner.api.call(deleteHub, { params: { id: (await newHub(owner)).id } });
  assert.equal((await newHub(owner)).plan, 'trial');
});

test('a downgrade deletes nothing: order picks the live channels, and joins wait for a seat', async () => {
  const crew = await addCrew(server, ['Key Grip', 'Gaffer', 'First AC', 'Set Medic']);
  const { owner, hub, members } = crew;
  const [sixth, seventh] = await Promise.all(
    ['Transpo', 'Locations'].map((name) => addPerson(server, name)),
  );
  const params = { id: hub.id };
  const live = ({ channels }) =>
    channels.filter(({ readOnly }) => !readOnly).map(({ name }) => name);
  await trial(crew);
  await newHub(sixth);
  await join(owner, hub.id, sixth);
  const grip = await owner.api.call(createChannel, {
    params,
    body: { clientId: randomUUID(), name: 'Grip' },
  });

  clock.advance(15 * DAY);
  const free = await read(crew);
  assert.deepEqual([free.channels.length, free.members.length], [3, 6]);
  assert.deepEqual(live(free), ['Production', 'Camera']);
  await owner.api.call(updateChannel, { params: { id: grip.id }, body: { order: 2 } });
  assert.deepEqual(live(await read(crew)), ['Production', 'Grip']);

  for (const { id: userId } of members.slice(0, 2)) {
    await assert.rejects(join(owner, hub.id, seventh), { code: 'hub_full' });
    await owner.api.call(removeMember, { params: { ...params, userId } });
  }
  await join(owner, hub.id, seventh);
});

test('a trial’s start, and its end by the clock alone, reach an open socket', async () => {
  const crew = await addCrew(server, ['Key Grip']);
  const socket = await openSocket(server, crew.members[0], crew.hub.id);
  await trial(crew);
  await socket.next('hub.changed');
  clock.advance(15 * DAY);
  await socket.next('hub.changed');
  assert.equal(
    (await socket.press(crew.hub.channels[0].id, { latch: true }).verdict()).type,
    'floor.refused',
  );
});

test('a made-up receipt grants nothing, nor does another account’s', async () => {
  const [buyer, other] = await Promise.all([addCrew(server), addCrew(server)]);
  const receipt = await buy();
  assert.equal((await report(buyer, receipt)).plan, 'pro');
  for (const bad of [receipt, 'made up', '{"status":"active"}', 'a\0b', '']) {
    await assert.rejects(report(other, bad), { status: 400 });
  }
  assert.equal((await read(other)).plan, 'free');
});

test('a server with no verifier refuses every receipt', async (t) => {
  const plain = await startServer({ env: { DATABASE_URL: server.ctx.settings.DATABASE_URL } });
  t.after(plain.close);
  await assert.rejects(report(await addCrew(plain), await buy()), { code: 'receipt_refused' });
});

test('past due keeps Pro until the period ends, and a refund ends it at once', async () => {
  const [late, refunded] = await Promise.all([addCrew(server), addCrew(server)]);
  const overdue = await buy({ status: 'past_due', currentPeriodEnd: inDays(3) });
  assert.equal((await report(late, overdue)).plan, 'pro');
  assert.equal((await late.owner.api.call(getOwnPlan)).subscription.status, 'past_due');
  clock.advance(3 * DAY);
  assert.equal((await report(late, overdue)).plan, 'free');

  const receipt = await buy();
  await report(refunded, receipt);
  purchases.get(receipt).status = 'canceled';
  assert.equal((await report(refunded, receipt)).plan, 'free');
});

test('a store’s trial is the one trial', async () => {
  const [storeFirst, oursFirst] = await Promise.all([addCrew(server), addCrew(server)]);
  const storeTrial = () => buy({ status: 'trialing', currentPeriodEnd: inDays(14) });
  assert.equal((await report(storeFirst, await storeTrial())).plan, 'trial');
  await assert.rejects(trial(storeFirst), { code: 'trial_used' });

  await trial(oursFirst);
  clock.advance(15 * DAY);
  assert.equal((await report(oursFirst, await storeTrial())).plan, 'free');
});

test('a renewal is picked up with no word from the app', async () => {
  const crew = await addCrew(server);
  const receipt = await buy();
  await report(crew, receipt);
  purchases.get(receipt).currentPeriodEnd = inDays(60);
  clock.advance(30 * DAY - HOUR);
  await until(async () => (await read(crew)).daysLeft === 31);
});

test('the operator’s command grants and ends Pro, and open sockets hear of it', async () => {
  const crew = await addCrew(server);
  const socket = await openSocket(server, crew.owner, crew.hub.id);
  const pro = (...args) =>
    promisify(execFile)('node', ['--import', 'tsx', fromRoot('services/api/src/pro.ts'), ...args], {
      env: { ...process.env, DATABASE_URL: server.ctx.settings.DATABASE_URL },
    });

  assert.match(
    (await pro('grant', crew.owner.email.toUpperCase(), '3650')).stdout,
    /pro plan until/,
  );
  await socket.next('hub.changed');
  assert.equal((await read(crew)).plan, 'pro');
  await Promise.all([
    pro('end', crew.owner.email),
    assert.rejects(pro('end', 'nobody@crew.test'), /no account for this address/),
  ]);
  await socket.next('hub.changed');
  assert.equal((await read(crew)).plan, 'free');
});
