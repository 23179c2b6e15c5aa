import { every, type Cancel } from '@goodcheck/rules/clock';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Connection } from './connection';
import { GONE_VERSION } from './live-roster';
import { isBusy } from './radio/pace';
import { openRoom, type Room } from './room';

const ROUND_MS = 500;

export interface Rooms {
  /** The devices that are talking, or being sent speech. */
  engaged: () => Connection[];
  /** Puts a member's connection in the hub's room, and gives the way out. */
  enter: (hubId: string, connection: Connection) => Promise<Cancel>;
  close: Cancel;
}

interface Lease {
  opening: Promise<Room>;
  holders: number;
  undo: Cancel[];
}

/** Opens a room for a hub's first device on this server, and closes it behind the last. */
export function createRooms(ctx: Context, onChange: (room: Room) => void): Rooms {
  const leases = new Map<string, Lease>();
  const all = new Set<Room>();
  const comparing = pLimit(1);
  let busy = false;

  const engaged = () =>
    [...all].flatMap(({ connections, air }) => [...connections].filter(air.engages));

  function open(hubId: string): Lease {
    const undo: Cancel[] = [() => leases.delete(hubId)];
    const opening = openRoom(ctx, { isBusy: () => busy, onChange }, hubId, undo).then((room) => {
      all.add(room);
      undo.push(() => all.delete(room));
      return room;
    });
    const lease = { opening, holders: 0, undo };
    leases.set(hubId, lease);
    return lease;
  }

  /** Makes up for an announcement that was lost, or a read that failed. */
  async function compareVersions() {
    const rooms = [...all];
    const rows = await ctx.db.rows<{ id: string; version: number }>(
      'select id, version from hubs where id = any($1)',
      [rooms.map(({ hubId }) => hubId)],
    );
    const versions = new Map(rows.map(({ id, version }) => [id, version]));
    await Promise.all(
      rooms.map(async (room) => {
        await room.settled();
        if (room.roster.version < (versions.get(room.hubId) ?? GONE_VERSION)) await room.catchUp();
      }),
    );
  }

  function makeRound() {
    const load = engaged().length;
    busy = isBusy(busy, load);
    ctx.metrics.engaged.set(load);
    ctx.metrics.busy.set(Number(busy));
    ctx.metrics.hubs.set(all.size);
    if (all.size > 0 && comparing.activeCount === 0)
      comparing(compareVersions).catch((err: unknown) =>
        ctx.log.debug({ err }, 'Rosters could not be compared'),
      );
  }

  return {
    engaged,
    async enter(hubId, connection) {
      const lease = leases.get(hubId) ?? open(hubId);
      lease.holders++;
      const leave = () => {
        connection.room?.dismiss(connection);
        if (--lease.holders === 0) for (const step of lease.undo) step();
      };
      try {
        await (await lease.opening).admit(connection);
        return leave;
      } catch (error) {
        leave();
        throw error;
      }
    },
    close: every(ctx.clock, ROUND_MS, makeRound),
  };
}
