import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import type { Cancel } from '@goodcheck/rules/clock';
import type { Context } from '../context';
import { topics } from '../lib/bus/announce';
import { readRosterWithSessions } from '../lib/hubs/roster';
import { createRefresher } from './refresher';

const SETTLE_MS = 250;
/** Deletion is a hub's last change. */
export const GONE_VERSION = Number.MAX_SAFE_INTEGER;

export interface LiveRoster {
  reload: () => Promise<void>;
  /** Gives a read that is under way a moment to end, but never waits on an absent database. */
  settled: () => Promise<void>;
  close: Cancel;
}

/** A hub that is gone reads as one in which nobody may do anything. */
export const readRosterOrEmpty = (ctx: Context, hubId: string): Promise<Roster> =>
  readRosterWithSessions(ctx.db, hubId).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const entitlement = { trialEndsAt: null, proUntil: null };
    return { hubId, version: GONE_VERSION, entitlement, members: [], channels: [] };
  });

/** Reads a hub's roster whenever a change is announced, so that talking needs no database. */
export async function followRoster(
  ctx: Context,
  hubId: string,
  onRead: (roster: Roster) => void,
): Promise<LiveRoster> {
  const { refresh: reload, underWay } = createRefresher(() =>
    readRosterOrEmpty(ctx, hubId).then(onRead),
  );

  return {
    reload,
    async settled() {
      const reading = underWay();
      if (reading) await Promise.any([reading, sleep(SETTLE_MS)]);
    },
    close: await ctx.bus.subscribe(topics.roster(hubId), () => {
      reload().catch((err: unknown) => ctx.log.warn({ err }, 'A roster could not be read'));
    }),
  };
}
