import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import { test } from 'node:test';
import * as accounts from '@goodcheck/contracts/accounts';
import * as billing from '@goodcheck/contracts/billing';
import * as calls from '@goodcheck/contracts/calls';
import * as channels from '@goodcheck/contracts/channels';
import * as hubs from '@goodcheck/contracts/hubs';
import * as invites from '@goodcheck/contracts/invites';
import * as kiosks from '@goodcheck/contracts/kiosk';
import * as media from '@goodcheck/contracts/media';
import * as members from '@goodcheck/contracts/members';
import * as messages from '@goodcheck/contracts/messages';
import * as passkeys from '@goodcheck/contracts/passkeys';
import * as radar from '@goodcheck/contracts/radar';
import * as weather from '@goodcheck/contracts/weather';
import { createAuthenticator } from '@goodcheck/test/fakes/authenticator';
import { openPermissionTable } from '@goodcheck/test/support/permission-table';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';
import sharp from 'sharp';

const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
  .jpeg()
  .toBuffer();
const { server, route, request, event, unlisted } = await openPermissionTable();

// Each row is tried with no session (nobody), and as a stranger, a removed member, a kiosk, a member,
// an admin and the owner. Its rule names who is turned down, and how. All others must succeed.
const anyone = {};
const signedIn = { nobody: 'signed_out' };
const people = { ...signedIn, kiosk: 'shared_device' };
const crew = { ...signedIn, stranger: 'not_found', removed: 'not_found' };
const admins = { ...crew, kiosk: 'admins_only', member: 'admins_only' };
const owner = { ...crew, kiosk: 'owner_only', member: 'owner_only', admin: 'owner_only' };
/** For the scene's restricted channel, which does not exist for those outside it. */
const insiders = { ...crew, kiosk: 'not_found', member: 'not_found' };
const each = (callers, code) => ({
  ...Object.fromEntries(callers.map((who) => [who, code])),
  ...signedIn,
});
/** For an event that the server drops without a word. */
const quietly = (rule) => each(Object.keys(rule), 'ignored');

const onHub =
  (body?) =>
  ({ id }) => ({ params: { id }, body: body && { clientId: newId(), ...body } });
const unknownId = () => ({ params: { id: newId() } });

for (const path of [
  '/health/live',
  '/health/ready',
  '/v1/openapi.json',
  '/.well-known/apple-app-site-association',
  '/.well-known/assetlinks.json',
]) {
  request(`GET ${path}`, anyone, ({ caller }) => caller.api.http.get(server.url + path));
}

const newAddress = () => ({ body: { email: `${newId()}@crew.test` } });
route(accounts.requestCode, anyone, newAddress);
route(accounts.verifyCode, anyone, async () => {
  const { body } = newAddress();
  await server.api.call(accounts.requestCode, { body });
  return { body: { ...body, code: server.mailbox.codeFor(body.email), displayName: 'Gaffer' } };
});
route(accounts.signOut, signedIn);
route(accounts.getMe, signedIn);
route(accounts.updateMe, people, () => ({ body: { displayName: 'Gaffer' } }));
route(accounts.deleteMe, { ...people, owner: 'owns_hubs' });
route(accounts.listSessions, signedIn);
route(accounts.removeSession, people, unknownId);

async function newPasskey({ api }, key = createAuthenticator(server.url)) {
  const options = await api.call(passkeys.startPasskeyCreation).catch(() => ({ challenge: '' }));
  return { body: { credential: key.create(options), deviceName: 'iPhone' } };
}
route(passkeys.startPasskeySignIn, anyone);
route(passkeys.verifyPasskey, anyone, async (scene) => {
  const key = createAuthenticator(server.url);
  await scene.owner.api.call(passkeys.addPasskey, await newPasskey(scene.owner, key));
  return { body: { credential: key.sign(await server.api.call(passkeys.startPasskeySignIn)) } };
});
route(passkeys.startPasskeyCreation, people);
route(passkeys.addPasskey, people, ({ caller }) => newPasskey(caller));
route(passkeys.listPasskeys, signedIn);
route(passkeys.removePasskey, people, unknownId);

route(hubs.listHubs, signedIn);
route(hubs.createHub, people, () => ({ body: { clientId: newId(), name: 'Night Shoot' } }));
route(hubs.getHub, crew, onHub());
route(hubs.updateHub, admins, onHub({ name: 'Night Shoot' }));
route(hubs.deleteHub, owner, onHub());
route(hubs.transferHub, owner, (scene) => onHub({ userId: scene.callers.admin.id })(scene));

const onMember =
  (body?) =>
  async ({ id, newMember }) => ({ params: { id, userId: (await newMember()).id }, body });
route(members.setRole, admins, onMember({ role: 'admin' }));
route(members.removeMember, { ...admins, ...people }, onMember());
route(members.removeMember, { ...crew, ...people, owner: 'forbidden' }, ({ id, caller }) => ({
  params: { id, userId: caller.id },
}));

const newChannel = (scene) =>
  scene.owner.api.call(channels.createChannel, onHub({ name: 'Stunts' })(scene));
route(channels.createChannel, admins, onHub({ name: 'Stunts' }));
route(channels.updateChannel, admins, ({ channelId }) => ({
  params: { id: channelId },
  body: { name: 'Stunts' },
}));
route(channels.deleteChannel, admins, async (scene) => ({ params: await newChannel(scene) }));

const onInvite =
  (body?) =>
  async ({ id, newInvite }) => ({ params: { id, inviteId: (await newInvite()).id }, body });
const invited = { ...people, removed: 'invite_expired' };
route(invites.listInvites, admins, onHub());
route(invites.createInvite, admins, onHub({}));
route(invites.updateInvite, admins, onInvite({ maxUses: 5 }));
route(invites.revokeInvite, admins, onInvite());
route(invites.previewInvite, invited, ({ oldInvite }) => ({ params: oldInvite }));
route(invites.acceptInvite, invited, ({ oldInvite }) => ({ params: oldInvite }));

route(billing.getOwnPlan, signedIn);
route(billing.startTrial, owner, onHub());
route(billing.reportReceipt, { ...owner, owner: 'receipt_refused' }, onHub({ receipt: 'made up' }));

const notKiosks = ['stranger', 'removed', 'member', 'admin', 'owner'];
route(kiosks.createKiosk, admins, onHub({ name: 'Gate' }));
route(kiosks.endKiosk, each(notKiosks, 'forbidden'));

const text = 'Rolling';
const post = ({ owner, id }, body) => owner.api.call(messages.sendMessage, onHub(body)({ id }));
const upload = async ({ api }) =>
  (await api.http.post('/media', jpeg, { headers: { 'content-type': 'image/jpeg' } })).data;

route(messages.listThreads, crew, onHub());
route(messages.listChanges, crew, onHub());
route(messages.searchMessages, crew, ({ id }) => ({ params: { id }, query: { q: text } }));
route(messages.sendMessage, crew, async (scene) =>
  onHub({ toUserId: (await scene.newMember()).id, text })(scene),
);
route(messages.listThreadMessages, crew, ({ id, channelId }) => ({
  params: { id, threadId: channelId },
}));
request(
  'GET /v1/hubs/:id/threads/:threadId/messages',
  { ...crew, kiosk: 'empty', member: 'empty' },
  async (scene) => {
    const { id, caller, restrictedId: threadId } = scene;
    await post(scene, { channelId: threadId, text });
    const { items } = await caller.api.call(messages.listThreadMessages, {
      params: { id, threadId },
    });
    if (items.length === 0) throw { code: 'empty' };
  },
);
route(media.setAvatar, people, () => ({ body: { imageKey: null } }));
request('POST /v1/media', signedIn, ({ caller }) => upload(caller));
for (const [readers, channel] of [
  [crew, 'channelId'],
  [insiders, 'restrictedId'],
]) {
  const onMessage = async (scene) => ({
    params: { ...(await post(scene, { channelId: scene[channel], text })), emoji: '👍' },
  });
  route(messages.sendMessage, readers, (scene) =>
    onHub({ channelId: scene[channel], text })(scene),
  );
  route(messages.listChannelMessages, readers, (scene) => ({ params: { id: scene[channel] } }));
  route(messages.markRead, readers, onMessage);
  route(messages.addReaction, readers, onMessage);
  route(messages.removeReaction, readers, onMessage);
  request('GET /v1/media/:key', readers, async (scene) => {
    const { imageKey } = await post(scene, {
      channelId: scene[channel],
      ...(await upload(scene.owner)),
    });
    return scene.caller.api.http.get(`/media/${imageKey}`);
  });
}

/** The radio answers in order, so by this refusal it has dealt with all that came before. */
const settle = (socket) => socket.press(newId()).verdict();

async function tune(socket, channelId) {
  socket.send({ type: 'tune', channelId, monitored: [] });
  await settle(socket);
  return socket.all('floor.state').at(-1);
}

async function talk(socket, channelId, wish?) {
  const press = socket.press(channelId, wish);
  const verdict = await press.verdict();
  press.release();
  await settle(socket);
  return verdict;
}

/** Sends an event about another member's transmission, and tells what it did to it. */
async function meddle(socket, type, scene) {
  const { id: channelId } = await newChannel(scene);
  const talker = await openSocket(server, await scene.newMember(), scene.id);
  const { transmission, verdict, keepSpeaking, release } = talker.press(channelId);
  keepSpeaking();
  await verdict();
  if (await tune(socket, channelId)) await talker.next('floor.reach', ({ listening }) => listening);
  socket.send({ type, channelId, transmission });
  await settle(socket);
  await talker.tune(channelId);
  const [{ talkerId }] = talker.all('floor.state');
  release();
  await settle(talker);
  return {
    freed: talkerId === null,
    heard: talker.all('floor.reach').some(({ reached }) => reached > 0),
  };
}

event('GET /v1/realtime', signedIn, (socket) => socket.all('ready')[0]);
event('hello', quietly(crew), (socket) => socket.all('ready')[0].hubId);
event('ping', signedIn, (socket) => socket.flush());
event('tune', quietly(crew), (socket, { channelId }) => tune(socket, channelId));
event('tune', quietly(insiders), (socket, { restrictedId }) => tune(socket, restrictedId));
event('floor.request', crew, (socket, { channelId }) => talk(socket, channelId));
event('floor.request', insiders, (socket, { restrictedId }) => talk(socket, restrictedId));
event('floor.request', admins, (socket, { channelId }) =>
  talk(socket, channelId, { allCall: true }),
);
event(
  'floor.release',
  quietly({ ...owner, owner: 'ignored' }),
  async (socket, scene) => (await meddle(socket, 'floor.release', scene)).freed,
);
event(
  'floor.heard',
  quietly(crew),
  async (socket, scene) => (await meddle(socket, 'floor.heard', scene)).heard,
);

const answerTo = (socket, sent, type) => {
  socket.send(sent);
  return socket.next([type, 'error'], ({ cameraId }) => !cameraId || cameraId === sent.cameraId);
};
const write = (socket, channelId) =>
  answerTo(socket, { type: 'message.send', clientId: newId(), channelId, text }, 'message.new');
event('message.send', crew, (socket, { channelId }) => write(socket, channelId));
event('message.send', insiders, (socket, { restrictedId }) => write(socket, restrictedId));

const camera = { label: 'A cam', channelId: null, status: 'standby' };
const report = (socket) =>
  answerTo(socket, { type: 'tally.report', cameraId: newId(), ...camera }, 'tally.state');
event('tally.report', crew, report);
event('tally.unlink', crew, async (socket) => {
  const linked = await report(socket);
  return linked.code
    ? linked
    : answerTo(socket, { ...linked, type: 'tally.unlink' }, 'tally.unlinked');
});

event('presence.set', signedIn, (socket, { caller }) => {
  socket.send({ type: 'presence.set', state: 'busy' });
  const query = 'select from users where id = $1 and busy';
  return until(async () => (await server.ctx.db.rows(query, [caller.id])).length);
});

const ring = async (socket, { newMember }) => {
  const invite = { type: 'call.invite', clientId: newId(), calleeId: (await newMember()).id };
  return answerTo(socket, { ...invite, kind: 'voice' }, 'call.state');
};
route(calls.listCalls, signedIn);
event('call.invite', crew, ring);
// Not even the owner has any part in a call between two others.
const outsiders = { ...insiders, admin: 'not_found', owner: 'not_found' };
for (const type of ['call.answer', 'call.end', 'call.check', 'call.resume', 'call.signal']) {
  event(type, outsiders, async (socket, scene) => {
    const { id } = await ring(await openSocket(server, await scene.newMember()), scene);
    return answerTo(socket, { type, callId: id }, 'call.state');
  });
}

const joinPeers = (socket) =>
  answerTo(
    socket,
    { type: 'peer.join', deviceId: newId(), deviceKey: '0'.repeat(64) },
    'peer.pass',
  );
event('peer.join', crew, joinPeers);
for (const type of ['peer.offer', 'peer.answer']) {
  event(type, crew, async (socket, { id, owner }) => {
    const { pass, code } = await joinPeers(socket);
    const neighbour = await openSocket(server, owner, id);
    const { pass: description } = await joinPeers(neighbour);
    const { deviceId = newId() } = code ? {} : await socket.next('peer.nearby');
    socket.send({ type, deviceId, greeting: { pass: pass ?? description, description } });
    return code ? socket.next('error') : neighbour.next(type);
  });
}

async function onAlert({ id }) {
  const alert = await server.ctx.db.one(
    `with site as (insert into weather_sites values ($1, '34,-118', 'infinity') on conflict do nothing)
     insert into alerts values (gen_random_uuid(), $1, null, '{}', '{}', 0, false, 'Severe', now(), '{}')
     returning id, id as "eventId"`,
    [id],
  );
  return { params: alert };
}
route(weather.listOwnAlerts, signedIn);
route(weather.listAlerts, crew, onHub());
route(weather.acknowledgeAlert, crew, onAlert);
route(weather.listAcks, admins, onAlert);
// The scene's hub has no location, and only its crew is told so.
const unplaced = { ...each(['kiosk', 'member', 'admin', 'owner'], 'no_radar'), ...crew };
route(radar.getRadar, unplaced, onHub());
route(radar.getRadarTile, unplaced, ({ id }) => ({ params: { id, time: '2030-01-01T00:00:00Z' } }));

test('the table has every route and every client event', () => assert.deepEqual([...unlisted], []));
