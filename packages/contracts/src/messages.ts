import { z } from 'zod';
import { done, endpoint, listOf } from './endpoint';
import { byId, clientId, countCharacters, id, timestamp, UNITS_PER_CHARACTER } from './fields';

export const MAX_MESSAGE_CHARACTERS = 2000;
export const MAX_QUERY_LENGTH = 200;

const tooLong = 'Use at most 2,000 characters.';
export const messageText = z
  .string()
  .trim()
  .max(MAX_MESSAGE_CHARACTERS * UNITS_PER_CHARACTER, { error: tooLong, abort: true })
  .refine((text) => !/[\0\p{Cs}]/u.test(text), 'Remove the hidden control character.')
  .refine((text) => countCharacters(text) <= MAX_MESSAGE_CHARACTERS, tooLong);

const notEmoji = 'React with one emoji.';
const emoji = z
  .string()
  .max(UNITS_PER_CHARACTER, { error: notEmoji, abort: true })
  .regex(/^(\p{Extended_Pictographic}|\p{Regional_Indicator}{2}|[\d#*]\uFE0F?\u20E3)/u, notEmoji)
  .refine((text) => countCharacters(text) === 1, notEmoji)
  // Keyboards differ on whether a heart carries the selector that draws it in colour.
  .overwrite((text) => text.replace(/^\P{Emoji_Presentation}$/u, '$&\uFE0F'));

export const message = z.object({
  id,
  hubId: id,
  channelId: id.nullable(),
  /** The two people of a direct message. */
  dmPeerIds: z.array(id).nullable(),
  senderId: id,
  senderName: z.string(),
  text: z.string().nullable(),
  imageKey: id.nullable(),
  imageSize: z.object({ width: z.int(), height: z.int() }).nullable(),
  mentions: z.array(id),
  /** Oldest first. */
  reactions: z.array(z.object({ userId: id, emoji: z.string() })),
  clientId,
  /** A message is `queued` or `failed` only on its sender's device. */
  status: z.literal('sent'),
  sentAt: timestamp,
  /** The hub's cursor when it was stored, which orders messages. */
  seq: z.int(),
  /** The hub's cursor when it last changed. Of two copies, the higher is the newer. */
  revision: z.int(),
});
export type Message = z.infer<typeof message>;

const newMessage = z
  .object({
    clientId,
    channelId: id.nullish(),
    toUserId: id.nullish(),
    text: messageText.nullish(),
    imageKey: id.nullish(),
    /** Anyone who cannot read the message is left out. */
    mentions: z.array(id).max(100).optional(),
  })
  .refine(({ channelId, toUserId }) => !channelId !== !toUserId, {
    error: 'Give either a channelId or a toUserId.',
    path: ['channelId'],
  })
  .refine(({ text, imageKey }) => Boolean(text) || Boolean(imageKey), {
    error: 'Write a message or add a photo.',
    path: ['text'],
  });
export type NewMessage = z.infer<typeof newMessage>;

const threadSummary = z.object({
  /** The channel's id, or the other person's. */
  id,
  /** The other person's name, even if they have left. Null for a channel. */
  peerName: z.string().nullable(),
  last: message,
  /** Counted up to 100, among those that others sent since the reader joined. */
  unread: z.int(),
  /** The counted messages are those with a higher `seq`. */
  readSeq: z.int(),
  /** An unread message mentions the reader. */
  mentioned: z.boolean(),
});
export type ThreadSummary = z.infer<typeof threadSummary>;

const badCursor = 'Use the `next` of the page before as the cursor.';
/** An empty one, as in `?cursor=`, is the same as none. */
const cursor = z
  .string()
  .regex(/^\d{0,9}$/, badCursor)
  .transform((digits) => (digits ? Number(digits) : undefined))
  .optional();

const page = listOf(message);
export type MessagePage = z.infer<typeof page>;

const paging = z.object({ cursor, toward: z.enum(['older', 'newer']).default('older') });
export type Paging = z.infer<typeof paging>;

export const sendMessage = endpoint({
  method: 'POST',
  path: '/hubs/:id/messages',
  summary: 'Send a message to a channel or to one member',
  params: byId,
  body: newMessage,
  response: message,
});

export const listThreads = endpoint({
  method: 'GET',
  path: '/hubs/:id/threads',
  summary: 'The channels and direct threads that have messages, and the hub’s cursor',
  params: byId,
  response: listOf(threadSummary).extend({
    cursor: z.int(),
    /** Deleted accounts that wrote or reacted here. Their names and reactions are gone. */
    deletedUserIds: z.array(id),
  }),
});

export const listThreadMessages = endpoint({
  method: 'GET',
  path: '/hubs/:id/threads/:threadId/messages',
  summary: 'The messages of a channel or a direct thread on one side of a `seq`, newest first',
  params: byId.extend({ threadId: id }),
  query: paging,
  response: page,
});

export const listChannelMessages = endpoint({
  method: 'GET',
  path: '/channels/:id/messages',
  summary: 'A channel’s messages, newest first',
  params: byId,
  query: paging,
  response: page,
});

export const listChanges = endpoint({
  method: 'GET',
  path: '/hubs/:id/changes',
  summary: 'The messages sent or changed since a cursor, oldest change first, and the new cursor',
  params: byId,
  query: z.object({ cursor }),
  response: page.extend({ cursor: z.int() }),
});

export const searchMessages = endpoint({
  method: 'GET',
  path: '/hubs/:id/search',
  summary: 'Search all that the user may read in a hub, newest first',
  params: byId,
  query: z.object({
    q: z.string().max(MAX_QUERY_LENGTH, `Search for at most ${MAX_QUERY_LENGTH} characters.`),
    cursor,
  }),
  response: page,
});

export const markRead = endpoint({
  method: 'POST',
  path: '/messages/:id/read',
  summary: 'Mark a thread as read up to this message',
  params: byId,
  response: done,
});

const reaction = {
  path: '/messages/:id/reactions/:emoji',
  params: byId.extend({ emoji }),
  response: message,
};
export const addReaction = endpoint({ ...reaction, method: 'PUT', summary: 'React to a message' });
export const removeReaction = endpoint({
  ...reaction,
  method: 'DELETE',
  summary: 'Take a reaction back',
});

export const messageClientEvents = [
  /** Goes to the socket's hub. It is answered by `message.new`, or by `error`. */
  newMessage.safeExtend({ type: z.literal('message.send') }),
] as const;

/** These reach each of a user's sockets, whichever hub it is on. */
export const messageServerEvents = [
  message.extend({ type: z.literal('message.new') }),
  /** Its reactions changed. */
  message.extend({ type: z.literal('message.changed') }),
  /** The user read a thread, on this device or another. */
  z.object({ type: z.literal('thread.read'), hubId: id, threadId: id, seq: z.int() }),
  /** An account is gone, and its name and reactions with it. */
  z.object({ type: z.literal('author.deleted'), userId: id }),
] as const;
