import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { every, SECOND, type Cancel } from '@goodcheck/rules/clock';
import type { Context } from '../context';
import { shareValue } from '../lib/bus/shared-value';
import type { Connection } from './connection';
import { createRefresher } from './refresher';

/** Each hub picks its own, so that hubs which came together do not hold up the relay together. */
const REPORT_MS = [2 * SECOND, 3 * SECOND] as const;
/** A server that misses three reports is taken for dead, and its devices for gone. */
const STALE_MS = 3 * REPORT_MS[1];
/** Changes that follow a report this closely, as when a dial spins, go out together in the next. */
const GATHER_MS = 25;

/** A device that is on a hub, on whichever server. */
export interface Seat {
  connectionId: string;
  userId: string;
  /** Where its dial stands. Null while its radio is off. */
  channelId: string | null;
  /** That channel and the monitored ones. */
  hears: string[];
}

export interface Seating {
  /** The hub's devices on all servers. */
  seats: Seat[];
  /** Whether any of those servers is busy. */
  busy: boolean;
  /** Whether any of them is another than this one. */
  spread: boolean;
}

interface Report {
  serverId: string;
  at: number;
  seats: Seat[];
  busy: boolean;
}

function seatOf({ id, caller, tuning, hears }: Connection): Seat {
  const channelId = hears.find((heard) => heard === tuning.channelId) ?? null;
  return { connectionId: id, userId: caller.userId, channelId, hears };
}

/** Each server reports its own devices on a hub, and whether it is busy, and learns of all. */
export async function shareSeats(
  { bus, clock, log }: Context,
  hubId: string,
  here: Set<Connection>,
  isBusy: () => boolean,
  onChange: (seating: Seating) => void,
): Promise<{ report: () => void; reported: () => Promise<void> | undefined; close: Cancel }> {
  const serverId = randomUUID();
  const { update, close } = await shareValue<Report[]>(bus, `seats:${hubId}`, [], (reports) =>
    onChange({
      seats: reports.flatMap(({ seats }) => seats),
      busy: reports.some(({ busy }) => busy),
      spread: reports.some((report) => report.serverId !== serverId),
    }),
  );

  let gathering: Promise<void> | undefined;
  const { refresh, underWay } = createRefresher(async () => {
    await gathering;
    await update((reports) => {
      const at = clock.now();
      const kept = reports.filter((old) => old.serverId !== serverId && at - old.at < STALE_MS);
      const seats = [...here].filter(({ isSpare }) => !isSpare).map(seatOf);
      if (here.size > 0) kept.push({ serverId, at, seats, busy: isBusy() });
      return kept.sort((a, b) => a.serverId.localeCompare(b.serverId));
    }).catch((err: unknown) => log.debug({ err }, 'Seats could not be reported'));
    gathering = sleep(GATHER_MS);
  });

  const report = () => void refresh();
  const stopReporting = every(clock, randomInt(...REPORT_MS), report);

  return {
    report,
    reported: underWay,
    close() {
      stopReporting();
      close();
    },
  };
}
