import type { Message } from '@goodcheck/contracts/messages';
import type { Roster } from '@goodcheck/contracts/roster';
import { channelAccess, findMember, type Access } from './access';

/** Where a message is: in a channel, or between two people. */
export type Place = Pick<Message, 'channelId' | 'dmPeerIds'>;

/** A user knows a thread by its channel's id, or by the other person's. */
export const threadIdOf = ({ channelId, dmPeerIds }: Place, userId: string): string =>
  channelId ?? dmPeerIds?.find((peerId) => peerId !== userId) ?? userId;

/** A direct thread is open to its two people alone, whatever anyone's role. */
export function threadAccess(roster: Roster, userId: string, place: Place, now: number): Access {
  if (place.channelId) return channelAccess(roster, userId, place.channelId, now);
  return place.dmPeerIds?.includes(userId) && findMember(roster, userId) ? 'talk' : 'none';
}

export const readersOf = (roster: Roster, place: Place, now: number): string[] =>
  roster.members
    .map(({ userId }) => userId)
    .filter((userId) => threadAccess(roster, userId, place, now) !== 'none');
