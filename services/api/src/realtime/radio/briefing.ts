import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { floorState, type Hold } from '@goodcheck/rules/floor';
import { radioFacts, type RadioFact } from '@goodcheck/rules/radio-facts';
import type { Connection } from '../connection';
import type { RoomState } from '../room';

type Fact = RadioFact | ServerEvent<'relay.pace'>;

const told = new WeakMap<Connection, Map<string, Fact>>();

function factsFor(
  { id, caller, hears }: Connection,
  { roster, seats, busy }: RoomState,
  holds: Hold[],
  heardBy?: Set<string>,
): Fact[] {
  const press = holds.find(({ deviceId }) => deviceId === id);
  const reader = { userId: caller.userId, hears, press, heardBy };
  const facts = radioFacts(reader, { roster, holds, listeners: seats });
  return busy ? [...facts, { type: 'relay.pace', packetMs: 20 }] : facts;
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
