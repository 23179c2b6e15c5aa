import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getMe, signOut, updateMe } from '@goodcheck/contracts/accounts';
import { listHubs } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import { MINUTE, systemClock } from '@goodcheck/rules/clock';
import { createJumpingClock } from '@goodcheck/test/fakes/clock';
import { createFakeWifi } from '@goodcheck/test/fakes/wifi';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { openDevice } from '@goodcheck/test/support/device';
import { post } from '@goodcheck/test/support/messages';
import { startProxy } from '@goodcheck/test/support/proxy';
import { restarted } from '@goodcheck/test/support/restart';
import { startServer } from '@goodcheck/test/support/server';
import { until } from '@goodcheck/test/support/until';
import { QueryObserver } from '@tanstack/query-core';
import { openClient, SESSION_KEY } from './client';
import { createSignal } from './core/signal';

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

test('a sign-out with no server stops the other tabs, which write nothing back', async (t) => {
  const { client, hub, owner, ports, traces } = await onRadio(t);
  const changes = createSignal();
  const { storage, secrets } = ports;
  const tab = await open(t, { storage, secrets, onOtherTab: changes.listen });
  await post(owner, hub.id, { channelId: hub.channels[0].id, text: 'Wrap' });
  await until(() => tab.station.messages.history.getState().cursor === 1);
  await server.stop();
  t.after(server.start);

  await client.signOut();
  changes.emit();
  await until(() => stationOf(tab.client) === null);
  assert.deepEqual(traces(), []);
});

test('signing out in mid-transmission leaves no timer, listener or open microphone', async (t) => {
  const { hub, owner } = await addCrew(server, [], { pro: true });
  const held = new Set();
  function hold(cancel) {
    const release = () => held.delete(release) && cancel?.();
    held.add(release);
    return release;
  }
  function after(ms, run) {
    const release = hold(systemClock.after(ms, () => [release(), run()]));
    return release;
  }
  const wifi = createFakeWifi(systemClock);
  t.after(wifi.close);
  const { client, station, audio } = await open(t, {
    ...wifi.addHost().ports,
    as: owner,
    hubId: hub.id,
    clock: { ...systemClock, after },
    onNetwork: () => hold(),
    onOtherTab: () => hold(),
    keys: { builtIn: [], claim: () => undefined, onKey: () => hold() },
  });
  await open(t, { ...wifi.addHost().ports, as: owner, hubId: hub.id });
  await until(() => station.peers.state.getState().inReach.length === 1);
  await until(() => station.radio.state.getState().obstacle === null);
  station.radio.arm('latch');
  station.radio.press('key');
  await until(() => audio.speaker.tones.includes('latched'));

  await client.signOut();
  assert.equal(audio.sound.state.getState().microphone, 'off');
  client.close();
  assert.equal(held.size, 0);
});

for (const where of ['on it', 'on another hub', 'offline, on another hub']) {
  test(`a member who is removed from a hub while ${where} keeps nothing of it`, async (t) => {
    const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer']);
    const other = await addCrew(server);
    await join(other.owner, other.hub.id, members[0]);
    const uplink = await startProxy(server.port);
    const device = await openDevice(uplink.url, { as: members[0], hubId: hub.id });
    t.after(() => Promise.all([device.close(), uplink.close()]));
    const { messages, liveHub, queries } = device.station;
    const place = { hubId: hub.id, threadId: hub.channels[0].id };
    await post(owner, hub.id, { channelId: place.threadId, text: 'Gate code' });
    await queries.client.query(queries.of(listHubs));
    messages.drafts.keep({ ...place, text: 'Half typed', pickedIds: [] });
    const photo = { jpeg: new ArrayBuffer(3), width: 1, height: 1 };
    await messages.outbox.send({ ...place, direct: false, text: 'Never sent', photo });
    const pass = `"${hub.id}":{"serverKey"`;
    const secrets = ['Gaffer', '"memberCount":3', 'Gate code', 'Half typed', 'Never sent', pass];
    function kept() {
      device.setForeground(true);
      return secrets.filter((text) => stored(device.ports).includes(text));
    }
    await until(() => kept().length === secrets.length);

    if (where !== 'on it') liveHub.open(other.hub.id);
    await device.online();
    if (where.startsWith('offline')) uplink.cut();
    await owner.api.call(removeMember, { params: { id: hub.id, userId: members[0].id } });
    uplink.restore();
    await until(() => kept().length + device.ports.photoFiles.files.size === 0);
  });
}

test('a full device says so, and still tunes and sends', async (t) => {
  const { client, station, hub, ports } = await onRadio(t);
  t.mock.method(ports.storage, 'setItem', () => Promise.reject(new Error('Full')));
  t.mock.method(ports.photoFiles, 'remove', () => Promise.reject(new Error('Full')));
  const threadId = hub.channels[1].id;
  station.radio.tune(threadId);
  assert.match((await until(() => client.notices.state.getState().notice)).text, /Can’t save/);
  assert.equal(station.radio.state.getState().channel.id, threadId);
  await station.messages.outbox.send({ hubId: hub.id, threadId, direct: false, text: 'Here' });
  await until(() => station.messages.outbox.state.getState().queue.length === 0);
});

test('the app opens whatever private item is damaged', async (t) => {
  const device = await onRadio(t);
  device.close();
  const { items } = device.ports.storage;
  for (const key of [...items.keys(), 'private/outbox']) items.set(key, '[{"cut');
  const again = await restarted(device);
  t.after(again.close);
  again.station.liveHub.open(device.hub.id);
  await again.online();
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
