import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTrial } from '@goodcheck/contracts/billing';
import { updateChannel } from '@goodcheck/contracts/channels';
import { deleteHub } from '@goodcheck/contracts/hubs';
import { removeMember, setRole } from '@goodcheck/contracts/members';
import { DAY } from '@goodcheck/rules/clock';
import { startCluster } from '@goodcheck/test/support/cluster';
import { addPerson } from '@goodcheck/test/support/crew';
import { openSocket } from '@goodcheck/test/support/socket';
import { until } from '@goodcheck/test/support/until';

const { near, far, clock, tuneIn, close } = await startCluster();
after(close);

const freed = (socket) => socket.next('floor.state', ({ talkerId }) => talkerId === null);
const restrict = (admin, id, ...people) =>
  admin.api.call(updateChannel, {
    params: { id },
    body: { restricted: true, memberIds: people.map((person) => person.id) },
  });

/** Asserts that `deaf` gets no frame while `hearing` gets ten more. */
async function assertOnlyHeardBy(hearing, deaf) {
  await deaf.flush();
  const [heard, before] = [hearing.frames.length, deaf.frames.length];
  await until(() => hearing.frames.length > heard + 10);
  await deaf.flush();
  assert.equal(deaf.frames.length, before);
}

test('a listener taken off a channel stops hearing it, and hears it again when put back', async (t) => {
  const { a, b, c, channels } = await tuneIn(t);
  a.press(channels[0]).keepSpeaking();
  await until(() => b.frames.length);
  await restrict(a, channels[0], c);
  await freed(b);
  await assertOnlyHeardBy(c, b);

  await restrict(a, channels[0], b);
  await freed(c);
  await assertOnlyHeardBy(b, c);
});

test('a talker taken off a channel is cut, and refused after', async (t) => {
  const { a, b, c, channels } = await tuneIn(t);
  b.press(channels[0]).keepSpeaking();
  await until(() => c.frames.length);
  await restrict(a, channels[0], c);
  assert.equal((await b.next('floor.cut')).reason, 'access');
  await freed(c);
  const heard = c.frames.length;
  assert.equal((await b.press(channels[0]).verdict()).code, 'not_found');
  await c.flush();
  assert.equal(c.frames.length, heard);
});

test('monitoring a restricted channel gives no audio, talker or count', async (t) => {
  const { a, b, c, channels } = await tuneIn(t);
  await restrict(a, channels[2], c);
  await b.next('hub.changed');
  for (const member of [b, c]) await member.tune(channels[1], [channels[2]]);
  a.press(channels[2]).keepSpeaking();
  await assertOnlyHeardBy(c, b);
  assert.deepEqual(b.frames, []);
  assert.ok(!JSON.stringify(b.events).includes(channels[2]));
});

test('a stranger’s socket carries no radio, and nor does a removed member’s', async (t) => {
  const { hub, a, b, c, channels } = await tuneIn(t);
  const stranger = await openSocket(far, await addPerson(near, 'Passer-by'), hub.id);
  assert.equal(stranger.ready.hubId, null);
  a.press(channels[0], { allCall: true }).keepSpeaking();
  await until(() => b.frames.length);
  await a.api.call(removeMember, { params: { id: hub.id, userId: b.id } });
  await freed(b);

  for (const outsider of [stranger, b]) {
    outsider.send({ type: 'tune', channelId: channels[0], monitored: [] });
    assert.equal((await outsider.press(channels[0]).verdict()).code, 'not_found');
    await assertOnlyHeardBy(c, outsider);
  }
});

test('a change whose announcement is lost still reaches open sockets', async (t) => {
  const { hub, a, b, channels } = await tuneIn(t);
  b.press(channels[0]).keepSpeaking();
  await b.next('floor.granted');
  t.mock.method(near.ctx.bus, 'publish', () => undefined);
  await a.api.call(deleteHub, { params: { id: hub.id } });
  assert.equal((await b.next('floor.cut')).reason, 'access');
  await b.next('hub.changed');
});

test('a new admin can use All Call at once, and loses it in mid-call', async (t) => {
  const { hub, a, b, channels } = await tuneIn(t);
  const make = (role) =>
    a.api.call(setRole, { params: { id: hub.id, userId: b.id }, body: { role } });
  await make('admin');
  await b.next('hub.changed');
  const call = b.press(channels[0], { allCall: true });
  call.keepSpeaking();
  assert.equal((await call.verdict()).type, 'floor.granted');
  await make('member');
  assert.equal((await b.next('floor.cut')).reason, 'access');
});

test('a trial that ends by the clock ends a Latch on an open socket', async (t) => {
  const { hub, a, b, channels } = await tuneIn(t, { pro: false });
  await a.api.call(startTrial, { params: { id: hub.id } });
  await b.next('hub.changed');
  clock.advance(14 * DAY - 50_000);
  await b.next('hub.changed');
  const press = b.press(channels[0], { latch: true });
  press.keepSpeaking();
  assert.equal((await press.verdict()).type, 'floor.granted');

  clock.advance(50_000);
  assert.equal((await b.next('floor.cut')).reason, 'access');
  await b.next('hub.changed');
  assert.equal((await b.press(channels[0], { latch: true }).verdict()).code, 'plan_limit');
});
