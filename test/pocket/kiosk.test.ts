import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openClient, SESSION_KEY } from '@goodcheck/client/client';
import { getMe } from '@goodcheck/contracts/accounts';
import { getHub } from '@goodcheck/contracts/hubs';
import { createKiosk, kioskPin } from '@goodcheck/contracts/kiosk';
import { createTaskLock } from '@goodcheck/mobile/platform/kiosk/task-lock';
import { DAY, MINUTE, SECOND } from '@goodcheck/rules/clock';
import { createManualClock } from '../fakes/clock';
import { createFakeHandset } from '../fakes/handset';
import { addCrew } from '../support/crew';
import { openDevice } from '../support/device';
import { post, shownOn } from '../support/messages';
import { startProxy } from '../support/proxy';
import { startServer } from '../support/server';
import { until } from '../support/until';

const PIN = '48151623';
const server = await startServer();
after(server.close);

/** An admin's Android phone, just turned into a kiosk. `restart` gives the client that it opens. */
async function startKiosk(t) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip']);
  const network = await startProxy(server.port);
  t.after(network.close);
  const handset = createFakeHandset();
  const taskLock = createTaskLock(handset);
  const device = await openDevice(network.url, { as: owner, hubId: hub.id, taskLock });
  let { client } = device;
  t.after(() => client.close());
  await device.online();

  const body = { clientId: randomUUID(), name: 'Gate 2' };
  const session = await owner.api.call(createKiosk, { params: hub, body });
  await client.kiosk.start(session, hub.id, PIN);

  async function restart(clock = createManualClock()) {
    client.close();
    handset.system.lockTask = false;
    return (client = await openClient({ ...device.ports, clock }));
  }
  const seats = async () => (await members[0].api.call(getHub, { params: hub })).members.length;
  return {
    ...device,
    hub,
    owner,
    grip: members[0],
    session,
    network,
    handset,
    taskLock,
    restart,
    seats,
  };
}

const readAll = async (store) =>
  (await Promise.all((await store.getAllKeys()).map(store.getItem))).join();

test('a PIN is 4 to 8 digits, however they were typed', () => {
  assert.equal(kioskPin.parse(' 00 ４２'), '0042');
  for (const bad of ['123', '123456789', '12a4', '']) assert.ok(kioskPin.safeParse(bad).error);
});

test('a kiosk replaces the admin’s session, and keeps neither it nor the PIN', async (t) => {
  const { client, ports, owner, session } = await startKiosk(t);
  assert.equal(client.state.getState().station.userId, session.user.id);
  await until(() =>
    owner.api.call(getMe).then(
      () => false,
      ({ code }) => code === 'signed_out',
    ),
  );
  const stored = (await readAll(ports.storage)) + (await readAll(ports.secrets));
  for (const secret of [PIN, owner.token, owner.email]) assert.ok(!stored.includes(secret));
});

test('a set-up that was cut short does not resume the admin’s session', async (t) => {
  const { ports, owner, restart } = await startKiosk(t);
  await ports.secrets.setItem(
    SESSION_KEY,
    JSON.stringify({ token: owner.token, user: owner.user }),
  );
  const client = await restart();
  assert.equal(client.state.getState().station, null);
  assert.ok(!(await readAll(ports.secrets)).includes(owner.token));
});

test('a kiosk writes under its own name, gets direct messages, and can be rung', async (t) => {
  const { client, hub, grip, session } = await startKiosk(t);
  const kiosk = client.state.getState();
  const caller = await openDevice(server.url, { as: grip, hubId: hub.id });
  t.after(caller.close);
  await caller.online();
  const threadId = hub.channels[0].id;
  await kiosk.station.messages.outbox.send({
    hubId: hub.id,
    threadId,
    direct: false,
    text: 'Truck',
  });
  assert.equal((await until(() => shownOn(caller, threadId)[0])).senderName, 'Gate 2');
  await post(grip, hub.id, { toUserId: session.user.id, text: 'Let it in' });
  await until(() => shownOn(kiosk, grip.id).length === 1);
  caller.station.calls.dial({ ...session.user, userId: session.user.id }, 'voice');
  await until(() => kiosk.station.calls.state.getState().call?.phase === 'incoming');
});

test('a kiosk survives a restart, and says how firmly it is locked', async (t) => {
  const { hub, session, handset, taskLock, restart } = await startKiosk(t);
  assert.equal(taskLock.level(), 'pinned');
  handset.system.deviceOwner = true;
  const client = await restart();
  assert.equal(taskLock.level(), 'full');
  assert.equal(client.kiosk.state.getState().userId, session.user.id);
  assert.equal(client.state.getState().station.liveHub.state.getState().hubId, hub.id);
});

test('wrong PINs bring longer waits, which neither a restart nor a new date skips', async (t) => {
  const { restart } = await startKiosk(t);
  for (let tries = 0; tries < 3; tries++) {
    await assert.rejects((await restart()).kiosk.end('0000'), { field: 'pin' });
  }
  const clock = createManualClock(createManualClock().now() + 30 * DAY);
  const { kiosk } = await restart(clock);
  const waits = [];
  for (let tries = 0; tries < 8; tries++) {
    const wait = kiosk.state.getState().retryAt - clock.now();
    waits.push(wait / MINUTE);
    clock.advance(wait - 1);
    await assert.rejects(kiosk.end(PIN), { code: 'rate_limited' });
    clock.advance(1);
    await assert.rejects(kiosk.end('0000'), { field: 'pin' });
  }
  assert.deepEqual(waits, [0.5, 1, 2, 4, 8, 16, 30, 30]);

  clock.advance(30 * MINUTE);
  const rested = await restart();
  await rested.kiosk.end(PIN);
  assert.equal(rested.kiosk.state.getState().userId, null);
});

test('the PIN ends a kiosk offline, and its seat is freed when the server is back', async (t) => {
  const { client, ports, session, network, taskLock, restart, seats } = await startKiosk(t);
  network.cut();
  await client.kiosk.end(PIN);
  assert.equal(client.state.getState().station, null);
  assert.equal(taskLock.level(), 'off');

  const clock = createManualClock();
  assert.equal((await restart(clock)).kiosk.state.getState().userId, null);
  assert.equal(await seats(), 3);
  network.restore();
  await until(async () => {
    clock.advance(30 * SECOND);
    return !(await readAll(ports.secrets)).includes(session.token);
  });
  assert.equal(await seats(), 2);
});

test('a kiosk whose session is gone stays locked until the PIN', async (t) => {
  const { client, session, taskLock, restart } = await startKiosk(t);
  await client.signOut();
  const { kiosk } = await restart();
  assert.equal(kiosk.state.getState().userId, session.user.id);
  await kiosk.end(PIN);
  assert.equal(taskLock.level(), 'off');
});
