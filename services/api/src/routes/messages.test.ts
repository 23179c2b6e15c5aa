import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteMe } from '@goodcheck/contracts/accounts';
import { updateChannel } from '@goodcheck/contracts/channels';
import { listHubs } from '@goodcheck/contracts/hubs';
import { removeMember } from '@goodcheck/contracts/members';
import {
  addReaction,
  listChanges,
  listChannelMessages,
  listThreadMessages,
  listThreads,
  markRead,
  removeReaction,
  searchMessages,
} from '@goodcheck/contracts/messages';
import { MINUTE } from '@goodcheck/rules/clock';
import { addCrew, addPerson, join } from '@goodcheck/test/support/crew';
import { post } from '@goodcheck/test/support/messages';
import { duringDeletion } from '@goodcheck/test/support/race';
import { startServer } from '@goodcheck/test/support/server';
import { openSocket } from '@goodcheck/test/support/socket';

const server = await startServer();
after(server.close);

async function setUp(options) {
  const { hub, owner, members } = await addCrew(server, ['Key Grip', 'First AC'], options);
  const [grip, ac] = members;
  return { hub, owner, grip, ac, params: { id: hub.id }, channelId: hub.channels[0].id };
}
const texts = ({ items }) => items.map(({ text }) => text);

test('a message is stored and told once, however often and by whichever way it is sent', async () => {
  const { hub, owner, grip, channelId } = await setUp();
  const [sender, reader] = await Promise.all(
    [grip, owner].map((who) => openSocket(server, who, hub.id)),
  );
  const body = { clientId: randomUUID(), channelId, text: ' <b>Flying in</b> ' };
  sender.send({ type: 'message.send', ...body });
  const [first, second] = await Promise.all([post(grip, hub.id, body), post(grip, hub.id, body)]);
  assert.deepEqual(second, first);
  assert.deepEqual(await reader.next('message.new'), { type: 'message.new', ...first });

  const again = await openSocket(server, grip, hub.id);
  again.send({ type: 'message.send', ...body });
  assert.equal((await again.next('message.new')).id, first.id);
  await reader.flush();
  assert.equal(reader.all('message.new').length, 1);
  assert.deepEqual(
    texts(
      await owner.api.call(listChannelMessages, {
        params: { id: channelId },
        query: { cursor: '' },
      }),
    ),
    ['<b>Flying in</b>'],
  );
});

test('a thread pages both ways with no gap and no overlap', async () => {
  const { hub, grip, channelId } = await setUp();
  const socket = await openSocket(server, grip, hub.id);
  const sent = Array.from({ length: 55 }, (_, at) => `${at}`);
  for (const text of sent)
    socket.send({ type: 'message.send', clientId: randomUUID(), channelId, text });
  await socket.next('message.new', ({ text }) => text === '54');

  const page = (query) =>
    grip.api.call(listThreadMessages, { params: { id: hub.id, threadId: channelId }, query });
  const newest = await page({});
  const older = await page({ cursor: newest.next });
  assert.deepEqual([...texts(newest), ...texts(older)].reverse(), sent);
  const oldest = await page({ toward: 'newer' });
  const newer = await page({ toward: 'newer', cursor: oldest.next });
  assert.deepEqual([...texts(newer), ...texts(oldest)].reverse(), sent);
  assert.deepEqual([older.next, newer.next], [undefined, undefined]);
  await assert.rejects(page({ cursor: '1e99' }), { code: 'invalid', field: 'cursor' });
});

test('bad input is refused at its field', async () => {
  const { hub, owner, grip, channelId } = await setUp();
  assert.ok(await post(grip, hub.id, { channelId, text: '👍🏽'.repeat(2000) }));
  for (const [body, field] of [
    [{ channelId, text: 'x'.repeat(2001) }, 'text'],
    [{ channelId, text: ' \n' }, 'text'],
    [{ channelId, text: 'a\0b' }, 'text'],
    [{ text: 'Where to?' }, 'channelId'],
    [{ channelId, toUserId: owner.id, text: 'Both' }, 'channelId'],
    [{ toUserId: grip.id, text: 'Myself' }, 'toUserId'],
  ]) {
    await assert.rejects(post(grip, hub.id, body), { code: 'invalid', field });
  }
});

async function assertHidden(message, person) {
  const params = { id: message.hubId };
  const threadId = message.channelId ?? message.senderId;
  for (const { items } of await Promise.all([
    person.api.call(listThreads, { params }),
    person.api.call(listChanges, { params, query: {} }),
    person.api.call(searchMessages, { params, query: { q: message.text } }),
    person.api.call(listThreadMessages, { params: { ...params, threadId }, query: {} }),
  ])) {
    assert.deepEqual(items, []);
  }
  assert.equal((await person.api.call(listHubs)).items[0].unread, 0);
  for (const endpoint of [addReaction, markRead]) {
    await assert.rejects(person.api.call(endpoint, { params: { id: message.id, emoji: '👍' } }), {
      code: 'not_found',
    });
  }
}

test('a restricted channel gives no event, unread count, mention or search hit', async () => {
  const { hub, owner, grip, ac, channelId } = await setUp();
  const socket = await openSocket(server, grip, hub.id);
  const before = await post(owner, hub.id, { channelId, text: 'Budget', mentions: [grip.id] });
  await owner.api.call(updateChannel, {
    params: { id: channelId },
    body: { restricted: true, memberIds: [ac.id] },
  });
  const since = await post(owner, hub.id, {
    channelId,
    text: 'Budget',
    mentions: [grip.id, ac.id],
  });

  assert.deepEqual(since.mentions, [ac.id]);
  await assertHidden(before, grip);
  await assert.rejects(post(grip, hub.id, { channelId, text: 'Hello?' }), { code: 'not_found' });
  await assert.rejects(
    grip.api.call(listChannelMessages, { params: { id: channelId }, query: {} }),
    { code: 'not_found' },
  );
  await socket.flush();
  assert.deepEqual(
    socket.all('message.new').map(({ id }) => id),
    [before.id],
  );
});

test('a direct message is for its two people alone, and needs a shared hub', async () => {
  const { hub, owner, grip, ac, params } = await setUp();
  const message = await post(grip, hub.id, {
    toUserId: ac.id,
    text: 'Lunch',
    mentions: [owner.id],
  });
  await assertHidden(message, owner);
  const [thread] = (await ac.api.call(listThreads, { params })).items;
  assert.deepEqual([thread.id, thread.peerName, thread.last], [grip.id, 'Key Grip', message]);
  const stranger = await addPerson(server, 'Stranger');
  await assert.rejects(post(grip, hub.id, { toUserId: stranger.id, text: 'Hi' }), {
    code: 'not_found',
  });
});

test('a channel past the plan’s limit can be read, and takes no message or reaction', async () => {
  const { hub, owner, grip } = await setUp({ pro: true });
  const channelId = hub.channels[2].id;
  const { id } = await post(grip, hub.id, { channelId, text: 'Kept' });
  await server.ctx.db.rows('update users set pro_until = null where id = $1', [owner.id]);
  assert.deepEqual(
    texts(await grip.api.call(listChannelMessages, { params: { id: channelId }, query: {} })),
    ['Kept'],
  );
  await assert.rejects(post(grip, hub.id, { channelId, text: 'More' }), { code: 'read_only' });
  await assert.rejects(grip.api.call(addReaction, { params: { id, emoji: '👍' } }), {
    code: 'read_only',
  });
});

test('unread counts what others sent since joining, and a read mark never moves back', async () => {
  const { hub, owner, params, channelId } = await setUp();
  await post(owner, hub.id, { channelId, text: 'Before' });
  server.clock.advance(MINUTE);
  const medic = await addPerson(server, 'Set Medic');
  await join(owner, hub.id, medic);
  const mention = await post(owner, hub.id, {
    channelId,
    text: '@Set Medic',
    mentions: [medic.id],
  });
  await post(medic, hub.id, { channelId, text: 'Here' });
  const last = await post(owner, hub.id, { channelId, text: 'Thanks' });

  async function afterReading(message) {
    if (message) await medic.api.call(markRead, { params: { id: message.id } });
    const [{ unread, mentioned }] = (await medic.api.call(listThreads, { params })).items;
    assert.equal((await medic.api.call(listHubs)).items[0].unread, unread);
    return [unread, mentioned];
  }
  assert.deepEqual(await afterReading(), [2, true]);
  assert.deepEqual(await afterReading(mention), [1, false]);
  assert.deepEqual(await afterReading(last), [0, false]);
  assert.deepEqual(await afterReading(mention), [0, false]);
});

test('a reaction counts once, is caught up on, and must be one emoji', async () => {
  const { hub, owner, grip, params, channelId } = await setUp();
  const { id, revision } = await post(owner, hub.id, { channelId, text: 'That is a wrap' });
  const react = (endpoint, emoji) => grip.api.call(endpoint, { params: { id, emoji } });
  for (const emoji of ['❤', '❤️', '👍🏽', '🎬']) await react(addReaction, emoji);
  await react(removeReaction, '🎬');
  const { items } = await owner.api.call(listChanges, { params, query: { cursor: `${revision}` } });
  assert.deepEqual(
    items.flatMap(({ reactions }) => reactions.map(({ emoji }) => emoji)),
    ['❤️', '👍🏽'],
  );
  for (const emoji of ['a', '7', '👍👍'])
    await assert.rejects(react(addReaction, emoji), { code: 'invalid' });
});

test('a deleted account leaves its messages with no name, and no reactions', async () => {
  const { hub, owner, grip, params } = await setUp();
  const { id } = await post(grip, hub.id, { toUserId: owner.id, text: 'Last day' });
  await grip.api.call(addReaction, { params: { id, emoji: '👍' } });
  await grip.api.call(deleteMe);
  const { items, deletedUserIds } = await owner.api.call(listThreads, { params });
  const [{ peerName, last }] = items;
  assert.deepEqual(
    [peerName, last.senderName, last.text, last.reactions],
    ['Deleted user', 'Deleted user', 'Last day', []],
  );
  assert.deepEqual(deletedUserIds, [grip.id]);
});

test('what others wrote to a deleted account stays as they wrote it', async () => {
  const { hub, owner, grip, params, channelId } = await setUp();
  const text = '@Key Grip flag the window';
  const sent = await post(owner, hub.id, { channelId, text, mentions: [grip.id] });
  await grip.api.call(deleteMe);
  const { items } = await owner.api.call(searchMessages, { params, query: { q: 'key grip' } });
  assert.deepEqual(items, [sent]);
});

test('a message sent again shows nothing more to a sender who can no longer read it', async () => {
  const { hub, owner, grip, channelId } = await setUp();
  const body = { clientId: randomUUID(), channelId, text: 'Flying in' };
  const { id } = await post(grip, hub.id, body);
  await owner.api.call(updateChannel, { params: { id: channelId }, body: { restricted: true } });
  await owner.api.call(addReaction, { params: { id, emoji: '👍' } });
  await assert.rejects(post(grip, hub.id, body), { code: 'not_found' });
});

test('the hub list counts each hub’s unread messages apart', async () => {
  const [first, second, quiet] = await Promise.all([setUp(), setUp(), setUp()]);
  const { grip } = first;
  for (const { owner, hub } of [second, quiet]) await join(owner, hub.id, grip);
  for (const { owner, hub, channelId } of [first, second])
    await post(owner, hub.id, { channelId, text: 'Rolling' });
  for (const toUserId of [grip.id, second.ac.id])
    await post(second.owner, second.hub.id, { toUserId, text: 'Lunch' });

  const { items } = await grip.api.call(listHubs);
  assert.deepEqual(
    [first, second, quiet].map(({ hub }) => items.find(({ id }) => id === hub.id).unread),
    [1, 2, 0],
  );
});

test('marking a channel read while it is being deleted is no error', async () => {
  const { hub, owner, grip, channelId } = await setUp();
  const { id } = await post(owner, hub.id, { channelId, text: 'Wrap' });
  const mark = () => grip.api.call(markRead, { params: { id } });
  assert.deepEqual(await duringDeletion(server, ['channels', 'id', channelId], mark), {});
});

test('an account can be deleted at the same moment as a hub that it wrote in and left', async () => {
  const { hub, grip, channelId } = await setUp();
  await post(grip, hub.id, { channelId, text: 'Wrap' });
  await grip.api.call(removeMember, { params: { id: hub.id, userId: grip.id } });
  await duringDeletion(server, ['hubs', 'id', hub.id], () => grip.api.call(deleteMe));
  await assert.rejects(grip.api.call(listHubs), { code: 'signed_out' });
});
