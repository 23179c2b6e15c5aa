import type { Message } from '@goodcheck/contracts/messages';
import { Refusal } from '@goodcheck/contracts/refusals';
import { readersOf, threadAccess } from '@goodcheck/rules/threads';
import type { Context } from '../../context';
import { lockUser } from '../accounts/users';
import { sendToUsers } from '../bus/announce';
import { readRoster } from '../hubs/roster';
import { takeCursor } from './cursor';
import { readMessage } from './select';

/** From one person, on one message. */
const MAX_REACTIONS = 20;

export async function setReaction(
  ctx: Context,
  userId: string,
  { id, emoji }: { id: string; emoji: string },
  on: boolean,
): Promise<Message> {
  const { message, readers } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const before = await readMessage(tx, id);
    const revision = await takeCursor(tx, before.hubId);
    const roster = await readRoster(tx, before.hubId);
    const access = threadAccess(roster, userId, before, ctx.clock.now());
    if (access !== 'talk') throw new Refusal(access === 'read' ? 'read_only' : 'not_found');

    const others = before.reactions.filter(
      (each) => each.userId === userId && each.emoji !== emoji,
    );
    if (on && others.length >= MAX_REACTIONS) {
      throw new Refusal('invalid', `Use at most ${MAX_REACTIONS} reactions on one message.`);
    }
    const key = [id, userId, emoji];
    await (on
      ? tx.rows('insert into reactions values ($1, $2, $3, $4) on conflict do nothing', [
          ...key,
          revision,
        ])
      : tx.rows('delete from reactions where (message_id, user_id, emoji) = ($1, $2, $3)', key));
    await tx.rows('update messages set revision = $2 where id = $1', [id, revision]);
    return {
      message: await readMessage(tx, id),
      readers: readersOf(roster, before, ctx.clock.now()),
    };
  });
  sendToUsers(ctx, readers, { type: 'message.changed', ...message });
  return message;
}
