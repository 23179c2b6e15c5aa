import { isDeepStrictEqual } from 'node:util';
import { CLOSE_SIGNED_OUT } from '@goodcheck/contracts/close-codes';
import type { Roster } from '@goodcheck/contracts/roster';
import { channelAccess, findMember } from '@goodcheck/rules/access';
import type { Cancel } from '@goodcheck/rules/clock';
import { sessionHasEnded } from '@goodcheck/rules/passes';
import type { Context } from '../context';
import type { Connection } from './connection';
import { followRoster, readRosterOrEmpty } from './live-roster';
import { openAir, type Air } from './radio/air';
import { shareSeats, type Seating } from './seats';

export interface RoomState extends Seating {
  hubId: string;
  /** Kept current, so that it can be used with no database. */
  roster: Roster;
  /** The hub's devices on this server. */
  connections: Set<Connection>;
}

/** A hub as this server sees it, for as long as one of its devices is connected here. */
export interface Room extends RoomState {
  air: Air;
  /** Does nothing if the user is not a member. */
  admit: (connection: Connection) => Promise<void>;
  dismiss: (connection: Connection) => void;
  tune: (connection: Connection, tuning: Connection['tuning']) => void;
  /** Lets a change that was made just now reach `roster`. */
  settled: () => Promise<void>;
  /** Acts on a change whose announcement never came. */
  catchUp: () => Promise<void>;
}

export interface RoomHost {
  isBusy: () => boolean;
  onChange: (room: Room) => void;
}

/** What must be undone to close the room goes on `undo`, even if this fails. */
export async function openRoom(
  ctx: Context,
  host: RoomHost,
  hubId: string,
  undo: Cancel[],
): Promise<Room> {
  const { clock } = ctx;
  const connections = new Set<Connection>();
  const state: RoomState = {
    hubId,
    roster: await readRosterOrEmpty(ctx, hubId),
    connections,
    seats: [],
    busy: false,
    spread: false,
  };
  let known: Promise<void> | undefined;

  const air = await openAir(ctx, state, undo);
  const seats = await shareSeats(ctx, hubId, connections, host.isBusy, (seating) => {
    const same = seating.busy === state.busy && isDeepStrictEqual(seating.seats, state.seats);
    Object.assign(state, seating);
    if (!same) announce();
  });
  undo.push(seats.close);
  const roster = await followRoster(ctx, hubId, (read) => {
    state.roster = read;
    enforce();
  });
  undo.push(roster.close);

  function announce() {
    if (connections.size > 0) host.onChange(room);
  }

  function audible({ caller, tuning: { channelId, monitored } }: Connection) {
    const wanted = new Set(channelId ? [channelId, ...monitored] : []);
    return [...wanted].filter(
      (id) => channelAccess(state.roster, caller.userId, id, clock.now()) === 'talk',
    );
  }

  function dismiss(connection: Connection) {
    connection.room = undefined;
    if (connections.delete(connection)) seats.report();
  }

  function enforce() {
    for (const connection of connections) connection.hears = audible(connection);
    air.enforce();
    for (const connection of connections) {
      const { caller, wire } = connection;
      if (!findMember(state.roster, caller.userId)) dismiss(connection);
      // Makes up for a sign-out whose announcement was lost.
      if (sessionHasEnded(state.roster, caller)) wire.close(CLOSE_SIGNED_OUT, 'Signed out');
    }
    seats.report();
    announce();
  }

  const room: Room = Object.assign(state, {
    air,
    dismiss,
    settled: roster.settled,
    async admit(connection: Connection) {
      const isMember = () => findMember(state.roster, connection.caller.userId);
      await (isMember() ? roster.settled() : roster.reload());
      if (!isMember()) return;
      connection.room = room;
      connections.add(connection);
      seats.report();
      // Servers pass a hub's speech to each other only once they know of each other's devices.
      if (connections.size === 1) known = seats.reported();
      await known;
    },
    tune(connection: Connection, tuning: Connection['tuning']) {
      connection.tuning = tuning;
      connection.hears = audible(connection);
      air.brief(connection);
      seats.report();
    },
    async catchUp() {
      const present = [...connections];
      await roster.reload();
      for (const connection of present) connection.send({ type: 'hub.changed', hubId });
    },
  });
  return room;
}
