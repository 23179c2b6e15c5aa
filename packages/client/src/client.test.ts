import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getMe, signOut, updateMe } from '@goodcheck/contracts/accounts';
import { MINUTE } from '@goodcheck/rules/clock';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import { QueryObserver } from '@tanstack/query-core';
import { openClient, SESSION_KEY } from './client';

const server = await startServer();
after(server.close);

const stored = ({ storage, secrets }) =>
  [...storage.items.values(), ...secrets.items.values()].join();
const stationOf = (client) => client.state.getState().station;

async function open(t, options) {
  const device = await openDevice(server.url, options);
  t.after(device.close);
  return device;
}

async function onRadio(t) {
  const { hub, owner } = await addCrew(server);
  const device = await open(t, { as: owner, hubId: hub.id });
  await device.online();
  await until(() => stored(device.ports).includes(hub.name));
  const traces = () =>
    [hub.name, hub.id, owner.email, owner.token].filter((trace) =>
      stored(device.ports).includes(trace),
    );
  return { ...device, hub, owner, traces };
}

test('with the server away, a stored session opens on cached data, and can sign out', async (t) => {
  const { hub, ports, close, traces } = await onRadio(t);
  close();
  await server.stop();
  t.after(server.start);

  const { client, station } = await open(t, { storage: ports.storage, secrets: ports.secrets });
  assert.equal(station.liveHub.state.getState().hub.name, hub.name);
  await assert.rejects(station.api.call(getMe), { code: 'unreachable' });
  assert.equal(stationOf(client), station);

  await client.signOut();
  assert.deepEqual(traces(), []);
});

test('signing out ends the session and erases all but the device’s preferences', async (t) => {
  const { client, owner, ports, traces } = await onRadio(t);
  client.preferences.setState({ theme: 'light' });
  await client.signOut();
  await until(() =>
    owner.api.call(getMe).then(
      () => false,
      ({ status }) => status === 401,
    ),
  );
  assert.deepEqual(traces(), []);
  assert.match(stored(ports), /"theme":"light"/);
});

test('a session that is ended elsewhere is erased here, with a notice', async (t) => {
  const { client, owner, traces } = await onRadio(t);
  await owner.api.call(signOut);
  await until(() => traces().length === 0);
  assert.equal(stationOf(client), null);
  assert.equal(client.notices.state.getState().notice.text, 'You have been signed out.');
});

test('a tab that learns late of its sign-out takes up the newer session', async (t) => {
  const { client, owner, ports } = await onRadio(t);
  const { token, user } = await addPerson(server, 'Key Grip');
  await ports.secrets.setItem(SESSION_KEY, JSON.stringify({ token, user }));
  await owner.api.call(signOut);
  await until(() => stationOf(client)?.userId === user.id);
  assert.ok(stored(ports).includes(token));
});

test('damaged storage opens signed out, with the usual preferences', async (t) => {
  const { ports, close } = await open(t, { as: await addPerson(server, 'Key Grip') });
  close();
  await ports.secrets.setItem(SESSION_KEY, '{"token":');
  await ports.storage.setItem('preferences', 'null');
  const client = await openClient(ports);
  assert.equal(stationOf(client), null);
  assert.equal(client.preferences.getState().theme, 'dark');
});

test('the wait for a code survives a restart, for as long as the code does', async (t) => {
  const person = await addPerson(server, 'Key Grip');
  const clock = createJumpingClock();
  const { client, ports } = await open(t, { as: person, clock });
  await client.signOut();
  await client.emailSignIn.sendCode(person.email);

  const soon = await openClient(ports);
  t.after(soon.close);
  assert.ok(soon.emailSignIn.state.getState().sentAt);
  clock.advance(10 * MINUTE);
  const late = await openClient(ports);
  assert.deepEqual(late.emailSignIn.state.getState(), { email: person.email, sentAt: null });

  await soon.signIn(await soon.emailSignIn.verify(server.mailbox.codeFor(person.email)));
  assert.equal(stationOf(soon).userId, person.id);
  await soon.signOut();
  assert.ok(!stored(ports).includes(person.email));
});

test('a new name reaches the user’s own devices, and colleagues in every hub', async (t) => {
  const colleagues = [await onRadio(t), await onRadio(t)];
  const { owner, station } = await onRadio(t);
  for (const colleague of colleagues) await join(colleague.owner, colleague.hub.id, owner);
  const allSee = (name) =>
    colleagues.every(
      ({ station }) => station.liveHub.state.getState().hub.members[1]?.displayName === name,
    );
  await until(() => allSee('First AD'));
  const ownScreen = new QueryObserver(station.queries.client, station.queries.of(getMe));
  ownScreen.subscribe(() => undefined);
  await ownScreen.refetch();

  await owner.api.call(updateMe, { body: { displayName: 'Line Producer' } });
  await until(() => allSee('Line Producer'));
  await until(() => ownScreen.getCurrentResult().data.displayName === 'Line Producer');
});
