import type { Presence } from '@goodcheck/contracts/presence';
import { channelAccess } from '@goodcheck/rules/access';
import { every, MINUTE, type Cancel } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../context';
import { topics } from '../lib/bus/announce';
import {
  noteSeen,
  readAvailability,
  setBusy,
  type Availability,
} from '../lib/presence/availability';
import type { Connection } from './connection';
import type { Feature } from './feature';
import { createRefresher } from './refresher';
import type { Room } from './room';

/** Keeps "last seen" near the truth when a server dies without seeing its sockets off. */
const NOTE_SEEN_MS = 5 * MINUTE;

interface Board {
  /** Tells this server's devices whatever has changed for them. */
  tell: () => void;
  reload: () => void;
}

function createBoard(ctx: Context, room: Room): Board {
  const told = new WeakMap<Connection, Map<string, string>>();
  const seenHere = new Map<string, string>();
  let members: Availability[] = [];
  let seated = room.seats;
  let readAtVersion = 0;

  function presenceOf({ lastSeen, ...member }: Availability): Presence {
    const seats = room.seats.filter(({ userId }) => userId === member.userId);
    // A device's seat is shared a moment after it arrives.
    const here = [...room.connections].some(({ caller }) => caller.userId === member.userId);
    const state = member.inCall || member.busyByChoice ? 'busy' : 'online';
    return {
      ...member,
      hubId: room.hubId,
      state: here || seats.length > 0 ? state : 'offline',
      lastSeen: seenHere.get(member.userId) ?? lastSeen,
      mode: 'cloud',
      channelId: seats.find(({ channelId }) => channelId)?.channelId ?? null,
    };
  }

  function tellOne(connection: Connection, everyone: Presence[]) {
    const before = told.get(connection);
    const now = new Map<string, string>();
    const canOpen = (channelId: string) =>
      channelAccess(room.roster, connection.caller.userId, channelId, ctx.clock.now()) !== 'none';
    for (const presence of everyone) {
      const { userId, state, inCall, busyByChoice, lastSeen } = presence;
      const channelId =
        presence.channelId && canOpen(presence.channelId) ? presence.channelId : null;
      now.set(userId, [state, channelId, inCall, busyByChoice, lastSeen === null].join());
      if (now.get(userId) !== before?.get(userId))
        connection.send({ type: 'presence.update', ...presence, channelId });
    }
    told.set(connection, now);
  }

  function tell() {
    const now = dateIn(ctx).toISOString();
    for (const { userId } of [...seated, ...room.seats]) seenHere.set(userId, now);
    seated = room.seats;
    const everyone = members.map(presenceOf);
    for (const connection of room.connections) tellOne(connection, everyone);
    if (readAtVersion !== room.roster.version) reload();
  }

  const { refresh } = createRefresher(async () => {
    const { version } = room.roster;
    members = await readAvailability(ctx, room.hubId);
    readAtVersion = version;
    tell();
  });

  function reload() {
    refresh().catch((err: unknown) => ctx.log.debug({ err }, 'Presence could not be read'));
  }

  return { tell, reload };
}

export function presenceFeature(ctx: Context): Feature {
  const boards = new WeakMap<Room, Board>();
  const farewells = new WeakMap<Connection, Cancel[]>();

  return {
    events: {
      'presence.set': ({ caller }, { state }) => setBusy(ctx, caller.userId, state === 'busy'),
    },
    async arrived(connection) {
      const { room, caller } = connection;
      if (!room) return;
      const board = boards.get(room) ?? createBoard(ctx, room);
      boards.set(room, board);
      const note = () =>
        noteSeen(ctx, room.hubId, caller.userId).catch((err: unknown) =>
          ctx.log.debug({ err }, 'A visit could not be noted'),
        );
      farewells.set(connection, [
        await ctx.bus.subscribe(topics.availability(room.hubId), () => board.reload()),
        every(ctx.clock, NOTE_SEEN_MS, () => void note()),
        () => void note(),
      ]);
      void note().then(board.reload);
    },
    roomChanged: (room) => boards.get(room)?.tell(),
    left(connection) {
      for (const step of farewells.get(connection) ?? []) step();
    },
  };
}
