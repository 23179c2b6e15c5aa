import type { Channel } from '@goodcheck/contracts/channels';
import type { Hub } from '@goodcheck/contracts/hubs';
import type { Member } from '@goodcheck/contracts/members';
import { mayOpen } from '@goodcheck/rules/access';
import type { History } from './history';

/** A thread with who and what it is about. */
export interface Conversation {
  threadId: string;
  title: string;
  /** Left out for a direct thread. */
  channel?: Channel;
  /** The other person, while they are in the hub. */
  peer?: Member;
  /** Those who can read it, the user among them. */
  readers: Member[];
  /** Why nobody can post here. */
  closed?: string;
}

/** Undefined for a thread that the user cannot open. */
export function conversationOf(
  hub: Hub,
  { threads, userId }: History,
  threadId: string,
): Conversation | undefined {
  const channel = hub.channels.find(({ id }) => id === threadId);
  if (channel) {
    return {
      threadId,
      title: channel.name,
      channel,
      readers: hub.members.filter((member) => mayOpen(member, channel)),
      closed: channel.readOnly ? 'This channel is read-only on the Free plan.' : undefined,
    };
  }
  const readers = hub.members.filter((member) => [userId, threadId].includes(member.userId));
  const peer = readers.find((member) => member.userId !== userId);
  const title = peer?.displayName ?? threads[threadId]?.peerName;
  if (!title) return undefined;
  return {
    threadId,
    title,
    peer,
    readers,
    closed: peer ? undefined : 'This person has left the hub.',
  };
}

/** The latest first, after any that are `inHand`. Channels with no messages follow in dial order. */
export function conversationsOf(hub: Hub, all: History, inHand: string[] = []): Conversation[] {
  const lastSeq = (threadId: string) => all.threads[threadId]?.messages.at(-1)?.seq ?? 0;
  const latest = Object.keys(all.threads).sort((a, b) => lastSeq(b) - lastSeq(a));
  return [...new Set([...inHand, ...latest, ...hub.channels.map(({ id }) => id)])].flatMap(
    (threadId) => conversationOf(hub, all, threadId) ?? [],
  );
}
