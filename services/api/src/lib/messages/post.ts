import type { Message, NewMessage } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { findMember } from '@goodcheck/rules/access';
import { readersOf, threadAccess, type Place } from '@goodcheck/rules/threads';
import { dateIn, type Context } from '../../context';
import { lockUser } from '../accounts/users';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { readRoster } from '../hubs/roster';
import { requireOwnPhoto } from '../media/photos';
import { shelfOf, toTsvector } from '../search/text-search';
import { takeCursor } from './cursor';
import { readMessageAs } from './readable';
import { readMessage } from './select';

function placeOf(roster: Roster, userId: string, input: NewMessage, now: number): Place {
  const { channelId = null, toUserId } = input;
  const place = { channelId, dmPeerIds: toUserId ? [userId, toUserId].sort() : null };
  const access = threadAccess(roster, userId, place, now);
  if (access === 'none') throw new Refusal('not_found', 'You can no longer post here.');
  if (access === 'read') throw new Refusal('read_only');
  if (toUserId === userId) throw new Refusal('invalid', 'Choose someone else.', 'toUserId');
  if (toUserId && !findMember(roster, toUserId)) {
    throw new Refusal('not_found', 'That person is not in this hub.');
  }
  return place;
}

async function threadAt(tx: Sql, hubId: string, { channelId, dmPeerIds }: Place): Promise<number> {
  const values = [hubId, channelId, dmPeerIds];
  const [found] = await tx.rows<{ id: number }>(
    'select id from threads where hub_id = $1 and (channel_id = $2 or dm_peer_ids = $3)',
    values,
  );
  const add =
    'insert into threads (hub_id, channel_id, dm_peer_ids) values ($1, $2, $3) returning id';
  return (found ?? (await tx.one<{ id: number }>(add, values))).id;
}

/**
 * Stores a message and tells its readers, for REST and socket alike. One that was stored before
 * comes back as a `repeat`, and nobody is told twice.
 */
export async function postMessage(
  ctx: Context,
  userId: string,
  hubId: string,
  input: NewMessage,
): Promise<{ message: Message; repeat: boolean }> {
  const { clientId, text, imageKey, mentions = [] } = input;
  const { message, readers } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [stored] = await tx.rows<{ id: string }>(
      'select id from messages where sender_id = $1 and client_id = $2',
      [userId, clientId],
    );
    if (stored) return { message: await readMessageAs(ctx, tx, userId, stored.id) };

    const seq = await takeCursor(tx, hubId);
    const roster = await readRoster(tx, hubId);
    const place = placeOf(roster, userId, input, ctx.clock.now());
    const readers = readersOf(roster, place, ctx.clock.now());
    if (imageKey) await requireOwnPhoto(tx, userId, imageKey);
    const { id } = await tx.one<{ id: string }>(
      `insert into messages
         (hub_id, thread_id, seq, revision, sender_id, client_id, text, image_key, mentions, tokens, sent_at)
       values ($1, $2, $3, $3, $4, $5, nullif($6, ''), $7, $8, $9, $10) returning id`,
      [
        hubId,
        await threadAt(tx, hubId, place),
        seq,
        userId,
        clientId,
        text,
        imageKey,
        [...new Set(mentions)].filter((mentioned) => readers.includes(mentioned)),
        toTsvector(shelfOf(hubId, seq), text ?? ''),
        dateIn(ctx),
      ],
    );
    return { message: await readMessage(tx, id), readers };
  });
  if (readers) sendToUsers(ctx, readers, { type: 'message.new', ...message });
  return { message, repeat: !readers };
}
