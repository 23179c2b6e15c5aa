import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Roster } from '@goodcheck/contracts/roster';
import { floorState, isHeardOn, type Hold, type Press } from './floor';

export type RadioFact = ServerEvent<'floor.state' | 'channel.listeners' | 'floor.reach'>;

interface Listener {
  userId: string;
  hears: string[];
}

interface Reader extends Listener {
  /** What this device is sending, and the users who have played some of it. */
  press?: Press;
  heardBy?: Set<string>;
}

/** Worked out once for each list, however many devices are told from it. */
const audiences = new WeakMap<Listener[], Map<string, Set<string>>>();

function usersByChannel(listeners: Listener[]): Map<string, Set<string>> {
  const known = audiences.get(listeners);
  if (known) return known;
  const users = new Map<string, Set<string>>();
  for (const { userId, hears } of listeners)
    for (const channelId of hears)
      users.set(channelId, (users.get(channelId) ?? new Set()).add(userId));
  audiences.set(listeners, users);
  return users;
}

/** All that one device should now know of who is talking, and who is listening. */
export function radioFacts(
  { userId: self, hears, press, heardBy }: Reader,
  { roster, holds, listeners }: { roster: Roster; holds: Hold[]; listeners: Listener[] },
): RadioFact[] {
  const users = usersByChannel(listeners);
  const othersOn = (channelId: string) =>
    [...(users.get(channelId) ?? [])].filter((userId) => userId !== self);

  const facts = hears.flatMap((channelId): RadioFact[] => [
    floorState(holds, roster, channelId),
    { type: 'channel.listeners', channelId, listening: othersOn(channelId).length },
  ]);
  if (!press) return facts;

  const channelIds = [...users.keys()].filter((channelId) => isHeardOn(press, [channelId]));
  const audience = [...new Set(channelIds.flatMap(othersOn))];
  const reached = audience.filter((userId) => heardBy?.has(userId)).length;
  const { transmission } = press;
  return [...facts, { type: 'floor.reach', transmission, reached, listening: audience.length }];
}
