import { DELETED_USER } from '@goodcheck/contracts/accounts';
import type { Output } from '@goodcheck/contracts/endpoint';
import { message, type listThreads, type Message } from '@goodcheck/contracts/messages';
import { threadIdOf } from '@goodcheck/rules/threads';
import { z } from 'zod';

/** How many of a hub's newest messages a device saves, and how many changes it catches up on. */
const RECENT = 500;

const unread = z.object({ count: z.int(), mentioned: z.boolean() });
export type Unread = z.infer<typeof unread>;

const thread = z.object({
  /** All that this device knows of, oldest first. */
  messages: z.array(message),
  /** From this `seq` on, none is missing. */
  from: z.int(),
  readSeq: z.int(),
  /** What is unread up to the `seq` in `through`, since the device may not hold all of that. */
  counted: unread.extend({ through: z.int() }).nullable(),
  peerName: z.string().nullable(),
});
export type Thread = z.infer<typeof thread>;

/** One user's copy of a hub's messages. The functions below give a new copy, and change none. */
export const history = z.object({
  hubId: z.string().nullable(),
  userId: z.string(),
  /** The server has been heard at least once. */
  listed: z.boolean(),
  /** Every change up to here has been taken in. */
  cursor: z.int(),
  threads: z.record(z.string(), thread),
  deletedUserIds: z.array(z.string()),
});
export type History = z.infer<typeof history>;

/** A stretch of `seq`, with both ends included. */
export interface Span {
  from: number;
  to: number;
}

export const emptyHistory = (hubId: string | null, userId: string): History => ({
  hubId,
  userId,
  listed: false,
  cursor: 0,
  threads: {},
  deletedUserIds: [],
});

/** Of a thread that it does not know, a device will still get all that follows its cursor. */
export const threadIn = ({ threads, cursor }: History, threadId: string): Thread =>
  threads[threadId] ?? {
    messages: [],
    from: cursor + 1,
    readSeq: 0,
    counted: null,
    peerName: null,
  };

const withThread = (all: History, threadId: string, change: Partial<Thread>): History => ({
  ...all,
  threads: { ...all.threads, [threadId]: { ...threadIn(all, threadId), ...change } },
});

const withEachThread = (all: History, change: (thread: Thread) => Partial<Thread>): History =>
  Object.entries(all.threads).reduce((next, [id, each]) => withThread(next, id, change(each)), all);

/** Searched from the end, where nearly every message belongs. */
const countUpTo = (messages: Message[], seq: number) =>
  messages.findLastIndex((each) => each.seq <= seq) + 1;

export const messagesIn = ({ messages }: Thread, { from, to }: Span): Message[] =>
  messages.slice(countUpTo(messages, from - 1), countUpTo(messages, to));

function anonymised(original: Message, deletedUserIds: string[]): Message {
  const gone = (userId: string) => deletedUserIds.includes(userId);
  return {
    ...original,
    senderName: gone(original.senderId) ? DELETED_USER : original.senderName,
    reactions: original.reactions.filter(({ userId }) => !gone(userId)),
  };
}

/** Messages may come in any order, and any number of times. The newest copy of each stays. */
export function withMessages(all: History, incoming: Message[]): History {
  const changed = new Map<string, Message[]>();
  for (const next of incoming.filter(({ hubId }) => hubId === all.hubId)) {
    const threadId = threadIdOf(next, all.userId);
    const messages = changed.get(threadId) ?? [...threadIn(all, threadId).messages];
    const at = countUpTo(messages, next.seq - 1);
    const held = messages[at]?.seq === next.seq ? messages[at] : undefined;
    if (held && held.revision >= next.revision) continue;
    messages.splice(at, held ? 1 : 0, anonymised(next, all.deletedUserIds));
    changed.set(threadId, messages);
  }
  return [...changed].reduce((next, [id, messages]) => withThread(next, id, { messages }), all);
}

export const reachesNewest = (span: Span, { from }: Thread): boolean => span.to + 1 >= from;

/** Notes that no message of `span` is missing. */
export function withSpan(all: History, threadId: string, span: Span): History {
  const known = threadIn(all, threadId);
  const longer = reachesNewest(span, known) && span.from < known.from;
  return longer ? withThread(all, threadId, { from: span.from }) : all;
}

export const withRead = (all: History, threadId: string, readSeq: number): History =>
  readSeq > threadIn(all, threadId).readSeq
    ? withThread(all, threadId, { readSeq, counted: null })
    : all;

export const withoutThreads = (all: History, isGone: (threadId: string) => boolean): History => ({
  ...all,
  threads: Object.fromEntries(Object.entries(all.threads).filter(([id]) => !isGone(id))),
});

function withDeletedUsers(all: History, userIds: string[]): History {
  const added = userIds.filter((userId) => !all.deletedUserIds.includes(userId));
  if (added.length === 0) return all;
  return withEachThread(
    { ...all, deletedUserIds: [...all.deletedUserIds, ...added] },
    ({ messages }) => ({ messages: messages.map((each) => anonymised(each, added)) }),
  );
}

/**
 * Takes in the server's list, asked for at the cursor `since`. Threads that are not on it go. A copy
 * that is far behind, or ahead of a server that was restored, starts again from the recent changes.
 */
export function withThreadList(
  all: History,
  list: Output<typeof listThreads>,
  since: number,
): History {
  const earliest = Math.max(0, list.cursor - RECENT);
  const usable = since >= earliest && since <= list.cursor;
  const kept: History = usable ? all : { ...all, cursor: earliest, threads: {} };
  const threads = list.items.map(({ id, last, readSeq, ...told }): [string, Thread] => {
    const known = threadIn(kept, id);
    const counted = { through: last.seq, count: told.unread, mentioned: told.mentioned };
    const read = known.readSeq > readSeq ? {} : { readSeq, counted };
    return [
      id,
      { ...known, ...read, from: Math.min(known.from, last.seq), peerName: told.peerName },
    ];
  });
  const begunSince = Object.entries(kept.threads).filter(([, { messages }]) =>
    messages.some(({ seq }) => seq > list.cursor),
  );
  const listed = {
    ...kept,
    listed: true,
    threads: Object.fromEntries([...begunSince, ...threads]),
  };
  return withMessages(
    withDeletedUsers(listed, list.deletedUserIds),
    list.items.map(({ last }) => last),
  );
}

export function unreadOf(known: Thread, userId: string): Unread {
  const { through, count, mentioned } = known.counted ?? {
    through: known.readSeq,
    count: 0,
    mentioned: false,
  };
  const since = messagesIn(known, { from: through + 1, to: Infinity }).filter(
    ({ senderId }) => senderId !== userId,
  );
  return {
    count: count + since.length,
    mentioned: mentioned || since.some(({ mentions }) => mentions.includes(userId)),
  };
}

export const isOvergrown = ({ threads }: History): boolean =>
  Object.values(threads).reduce((held, { messages }) => held + messages.length, 0) > 2 * RECENT;

/** What is worth saving: the hub's recent messages, and each thread's last. */
export function trimmed(all: History): History {
  const newestOf = (each: Thread, from: number) => messagesIn(each, { from, to: Infinity });
  const seqs = Object.values(all.threads)
    .flatMap((each) => newestOf(each, each.from).map(({ seq }) => seq))
    .sort((a, b) => b - a);
  return withEachThread(all, (each) => {
    const through = each.messages.at(-1)?.seq ?? 0;
    const from = Math.max(each.from, Math.min(seqs[RECENT - 1] ?? 0, through));
    return {
      from,
      messages: newestOf(each, from),
      counted: { ...unreadOf(each, all.userId), through },
    };
  });
}
