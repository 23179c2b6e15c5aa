import type { Message } from '@goodcheck/contracts/messages';
import { MINUTE } from '@goodcheck/rules/clock';
import type { Unsent } from './queue';

/** Messages from one sender this close together share one heading. */
const RUN_MS = 5 * MINUTE;

type Content = Pick<Message, 'senderId' | 'clientId' | 'text' | 'mentions' | 'imageSize'> & {
  /** Epoch milliseconds. */
  at: number;
} & (
    | { status: 'sent' | 'nearby'; message: Message }
    | { status: 'queued' | 'failed'; unsent: Unsent }
  );

/** A message as a thread shows it, with what stands above it. */
export type Row = Content & {
  /** The same before and after the server has it. */
  key: string;
  startsDay: boolean;
  startsUnread: boolean;
  startsRun: boolean;
};

export const keyOf = ({ senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>) =>
  `${senderId}/${clientId}`;
const contentOf = (message: Message, status: 'sent' | 'nearby'): Content => ({
  ...message,
  status,
  at: Date.parse(message.sentAt),
  message,
});
const dayOf = (at: number) => new Date(at).setHours(0, 0, 0, 0);

interface Reader {
  userId: string;
  /** Messages from others from this `seq` on were unread when the thread was opened. */
  unreadFrom?: number;
}

/** The server's messages in its order, then the user's and peers' that it does not have yet. */
export function rowsOf(
  messages: Message[],
  waiting: Unsent[],
  { userId, unreadFrom = Infinity }: Reader,
  nearby: Message[] = [],
): Row[] {
  const shown = new Set(waiting.length + nearby.length > 0 ? messages.map(keyOf) : []);
  const unstored = [
    ...waiting.map((unsent): Content => {
      const status = unsent.failure ? 'failed' : 'queued';
      return { ...unsent, senderId: userId, at: unsent.queuedAt, status, unsent };
    }),
    ...nearby.map((message) => contentOf(message, 'nearby')),
  ].filter((content) => !shown.has(keyOf(content)) && shown.add(keyOf(content)));
  const contents = [
    ...messages.map((message) => contentOf(message, 'sent')),
    ...unstored.sort((a, b) => a.at - b.at),
  ];
  const firstUnread = messages.findIndex(
    ({ seq, senderId }) => seq >= unreadFrom && senderId !== userId,
  );
  let latestDay = -Infinity;
  return contents.map((content, index) => {
    const before = contents[index - 1];
    const day = dayOf(content.at);
    const startsDay = day > latestDay;
    latestDay = Math.max(latestDay, day);
    const startsUnread = index === firstUnread;
    const continues =
      before?.senderId === content.senderId &&
      before.status === content.status &&
      'message' in content &&
      content.at - before.at < RUN_MS;
    const startsRun = startsDay || startsUnread || !continues;
    return { ...content, key: keyOf(content), startsDay, startsUnread, startsRun };
  });
}

/** Each emoji on a message with those who chose it, in the order of first use. */
export function reactionsByEmoji({ reactions }: Message): { emoji: string; userIds: string[] }[] {
  return [...new Set(reactions.map(({ emoji }) => emoji))].map((emoji) => ({
    emoji,
    userIds: reactions.filter((each) => each.emoji === emoji).map(({ userId }) => userId),
  }));
}
