import { randomUUID } from 'node:crypto';
import { messagesIn, threadIn } from '@goodcheck/client/messages/history';
import { sendMessage, type Message, type NewMessage } from '@goodcheck/contracts/messages';
import type { Person } from './crew';
import type { Device } from './device';
import type { TestServer } from './server';

/** Sends a message straight to the server. */
export const post = (
  { api }: Pick<Person, 'api'>,
  hubId: string,
  body: Partial<NewMessage>,
): Promise<Message> =>
  api.call(sendMessage, { params: { id: hubId }, body: { clientId: randomUUID(), ...body } });

/** The unbroken stretch of a thread that a device would show. */
export function shownOn({ station }: Device, threadId: string): Message[] {
  const thread = threadIn(station.messages.history.getState(), threadId);
  return messagesIn(thread, { from: thread.from, to: Infinity });
}

/** Follows a hub's first message with "Take 2" and so on, until its thread has `count`. */
export async function fillThread(
  { ctx }: TestServer,
  first: Message,
  count: number,
): Promise<void> {
  await ctx.db.rows(
    `with counted as (update hubs set cursor = $3 where id = $2)
     insert into messages (hub_id, thread_id, seq, revision, sender_id, client_id, text, mentions, tokens, sent_at)
     select hub_id, thread_id, n, n, sender_id, gen_random_uuid(), 'Take ' || n, '{}', '', sent_at
     from messages, generate_series(2, $3) n where id = $1`,
    [first.id, first.hubId, count],
  );
}
