import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createApi } from '@goodcheck/client/core/api';
import { deleteMe, getMe, listSessions } from '@goodcheck/contracts/accounts';
import { updateChannel } from '@goodcheck/contracts/channels';
import {
  createHub,
  deleteHub,
  getHub,
  listHubs,
  transferHub,
  updateHub,
} from '@goodcheck/contracts/hubs';
import { createInvite } from '@goodcheck/contracts/invites';
import { createKiosk, endKiosk } from '@goodcheck/contracts/kiosk';
import { removeMember, setRole } from '@goodcheck/contracts/members';
import { listChannelMessages, searchMessages, sendMessage } from '@goodcheck/contracts/messages';
import { addCrew } from '@goodcheck/test/support/crew';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';
import { startSession } from '../lib/accounts/sessions';

const server = await startServer();
after(server.close);

const toHub = ({ id }, body) => ({ params: { id }, body: { clientId: randomUUID(), ...body } });
const refused = (call, code) => assert.rejects(call, { code });

async function crewWithKiosk() {
  const { hub, owner, members } = await addCrew(server, ['Key Grip'], { pro: true });
  const request = toHub(hub, { name: ' Gate  2 ' });
  const session = await owner.api.call(createKiosk, request);
  const kiosk = { ...session, id: session.user.id, api: createApi(server.url, session) };
  const names = async () =>
    (await owner.api.call(getHub, toHub(hub))).members.map(({ displayName }) => displayName);
  return { hub, owner, grip: members[0], kiosk, request, names };
}

test('a kiosk takes a seat, and ending it frees the seat and keeps its name on its messages', async () => {
  const { hub, owner, kiosk, names } = await crewWithKiosk();
  const [channel] = hub.channels;
  assert.deepEqual(await names(), ['First AD', 'Key Grip', 'Gate 2']);
  await kiosk.api.call(sendMessage, toHub(hub, { channelId: channel.id, text: 'Truck is here' }));

  await kiosk.api.call(endKiosk);
  assert.deepEqual(await names(), ['First AD', 'Key Grip']);
  await refused(kiosk.api.call(getMe), 'signed_out');
  const { items } = await owner.api.call(listChannelMessages, { params: channel });
  assert.equal(items[0].senderName, 'Gate 2');
});

test('only an admin makes a kiosk, only with a free seat, and only a kiosk can end one', async () => {
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'Gaffer', 'Medic', 'Driver']);
  await refused(members[0].api.call(createKiosk, toHub(hub, { name: 'Gate' })), 'admins_only');
  await refused(owner.api.call(createKiosk, toHub(hub, { name: 'Gate' })), 'hub_full');
  await refused(owner.api.call(endKiosk), 'forbidden');
});

test('a kiosk’s token is refused admin and account routes, and it can never be made an admin', async () => {
  const { hub, owner, grip, kiosk } = await crewWithKiosk();
  for (const endpoint of [updateHub, createInvite, createKiosk]) {
    await refused(kiosk.api.call(endpoint, toHub(hub, { name: 'Mine' })), 'admins_only');
  }
  await refused(kiosk.api.call(deleteHub, { params: hub }), 'owner_only');
  await refused(kiosk.api.call(createHub, toHub(hub, { name: 'Mine' })), 'shared_device');
  await refused(kiosk.api.call(deleteMe), 'shared_device');
  await refused(
    kiosk.api.call(removeMember, { params: { ...hub, userId: grip.id } }),
    'shared_device',
  );

  const promotion = { params: { ...hub, userId: kiosk.id }, body: { role: 'admin' } };
  await refused(owner.api.call(setRole, promotion), 'shared_device');
  await refused(owner.api.call(transferHub, toHub(hub, { userId: kiosk.id })), 'shared_device');
});

test('a kiosk gets nothing of restricted channels, or of the admin’s messages, hubs and devices', async (t) => {
  const { hub, owner, grip, kiosk } = await crewWithKiosk();
  const [open, closed] = hub.channels;
  await owner.api.call(createHub, toHub(hub, { name: 'Next Job' }));
  await owner.api.call(updateChannel, {
    params: closed,
    body: { restricted: true, memberIds: [] },
  });
  for (const [text, to] of Object.entries({
    'rates for all': { channelId: open.id },
    'rates for keys': { channelId: closed.id },
    'rates for you': { toUserId: grip.id },
  })) {
    await owner.api.call(sendMessage, toHub(hub, { text, ...to }));
  }

  const list = async (endpoint, field, input) =>
    (await kiosk.api.call(endpoint, input)).items.map((item) => item[field]);
  const search = { params: hub, query: { q: 'rates' } };
  assert.deepEqual(await list(searchMessages, 'text', search), ['rates for all']);
  assert.deepEqual(await list(listHubs, 'name'), ['Harbor Lights']);
  assert.deepEqual(await list(listSessions, 'current'), [true]);
  assert.equal((await kiosk.api.call(getMe)).email, null);
  await refused(kiosk.api.call(listChannelMessages, { params: closed }), 'not_found');

  const socket = await openSocket(server, kiosk, hub.id);
  t.after(socket.close);
  assert.equal((await socket.press(closed.id).verdict()).type, 'floor.refused');
  assert.equal((await socket.press(open.id).verdict()).type, 'floor.granted');
});

test('a set-up whose answer was lost can be sent again, but only from the same session', async () => {
  const { owner, kiosk, request, names } = await crewWithKiosk();
  const again = await owner.api.call(createKiosk, request);
  assert.equal(again.user.id, kiosk.id);
  assert.equal((await names()).length, 3);
  await refused(kiosk.api.call(getMe), 'signed_out');

  const elsewhere = createApi(server.url, await startSession(server.ctx, server.ctx.db, owner.id));
  await refused(elsewhere.call(createKiosk, request), 'forbidden');
});

test('a clientId that one kind of write has used does not stand for another', async () => {
  const { hub, owner } = await addCrew(server);
  const input = { params: { id: hub.id }, body: { clientId: randomUUID(), name: 'Gate' } };
  await owner.api.call(updateHub, input);
  assert.equal((await owner.api.call(createKiosk, input)).user.displayName, 'Gate');
});
