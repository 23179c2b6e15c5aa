import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { floorState, isHeardOn, type Hold } from '@goodcheck/rules/floor';
import type { Connection } from '../connection';
import type { RoomState } from '../room';
import type { Seat } from '../seats';

type Fact = ServerEvent<'floor.state' | 'channel.listeners' | 'floor.reach' | 'relay.pace'>;

const told = new WeakMap<Connection, Map<string, Fact>>();

/** Worked out once for each set of seats, however many devices are briefed from it. */
const audiences = new WeakMap<Seat[], Map<string, Set<string>>>();

function usersByChannel(seats: Seat[]): Map<string, Set<string>> {
  const known = audiences.get(seats);
  if (known) return known;
  const users = new Map<string, Set<string>>();
  for (const { userId, hears } of seats)
    for (const channelId of hears)
      users.set(channelId, (users.get(channelId) ?? new Set()).add(userId));
  audiences.set(seats, users);
  return users;
}

/** All that one device should now know about the radio. */
function factsFor(
  { id, caller, hears }: Connection,
  { roster, seats, busy }: RoomState,
  holds: Hold[],
  heardBy?: Set<string>,
): Fact[] {
  const users = usersByChannel(seats);
  const othersOn = (channelId: string) =>
    [...(users.get(channelId) ?? [])].filter((userId) => userId !== caller.userId);

  const facts = hears.flatMap((channelId): Fact[] => [
    floorState(holds, roster, channelId),
    { type: 'channel.listeners', channelId, listening: othersOn(channelId).length },
  ]);

  const hold = holds.find(({ deviceId }) => deviceId === id);
  if (hold) {
    const channelIds = [...users.keys()].filter((channelId) => isHeardOn(hold, [channelId]));
    const audience = [...new Set(channelIds.flatMap(othersOn))];
    facts.push({
      type: 'floor.reach',
      transmission: hold.transmission,
      reached: audience.filter((userId) => heardBy?.has(userId)).length,
      listening: audience.length,
    });
  }
  if (busy) facts.push({ type: 'relay.pace', packetMs: 20 });
  return facts;
}

/** Sends a device whatever has changed since it was last told. */
export function brief(
  connection: Connection,
  room: RoomState,
  holds: Hold[],
  heardBy?: Set<string>,
): void {
  const before = told.get(connection) ?? new Map<string, Fact>();
  const facts = factsFor(connection, room, holds, heardBy);
  const now = new Map(facts.map((fact) => [JSON.stringify(fact), fact]));
  told.set(connection, now);

  for (const fact of before.values()) {
    if (fact.type === 'relay.pace' && !room.busy) connection.send({ ...fact, packetMs: 10 });
    // A device that no longer hears a channel would never learn that its talker had finished.
    if (fact.type === 'floor.state' && fact.talkerId && !connection.hears.includes(fact.channelId))
      connection.send(floorState([], room.roster, fact.channelId));
  }
  for (const [text, fact] of now) if (!before.has(text)) connection.send(fact);
}
