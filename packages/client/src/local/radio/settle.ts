import type { Roster } from '@goodcheck/contracts/roster';
import { requestFloor, reviewFloors, type Hold, type Ruling } from '@goodcheck/rules/floor';

/** A press that some device is making. Its times are by the clock of whoever holds this record. */
export interface Claim extends Hold {
  turn: number;
  viaServer: boolean;
}

/**
 * All Call comes last, so that it cuts the others off. Then the server's talker goes first, since
 * listeners far away hear that one, and then the lower of the numbers that the presses drew.
 */
const byRank = (a: Claim, b: Claim) =>
  Number(a.allCall ?? false) - Number(b.allCall ?? false) ||
  Number(b.viaServer) - Number(a.viaServer) ||
  a.transmission - b.transmission;

/**
 * Rules on the claims as a server would have, had they reached it in order of rank. Neither clocks
 * nor the order of arrival go into a rank, so all devices that know the same claims agree.
 */
export function settleFloors(claims: Claim[], roster: Roster, now: number): Ruling {
  const { holds: standing, verdicts } = reviewFloors([...claims].sort(byRank), roster, now);
  const ruling: Ruling = { holds: [], verdicts };
  for (const claim of standing) {
    const next = requestFloor(ruling.holds, roster, claim, now);
    ruling.holds = next.holds;
    ruling.verdicts.push(...next.verdicts);
  }
  return ruling;
}
