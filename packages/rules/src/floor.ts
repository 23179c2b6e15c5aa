import { LATCH_CAP_MS, SILENCE_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { channelAccess, findMember, isAdmin } from './access';
import { limitsAt } from './plans';

export interface Press {
  /** A floor belongs to one of a user's devices. */
  deviceId: string;
  userId: string;
  channelId: string;
  transmission: number;
  latch?: boolean;
  allCall?: boolean;
}

/** A press that was granted. A hub's holds are all there is to know about its floors. */
export interface Hold extends Press {
  startedAt: number;
  /** When its frames were last known to be flowing. */
  heardAt: number;
}

/** What one device is told about its own press. */
export interface Verdict {
  deviceId: string;
  event: ServerEvent<'floor.granted' | 'floor.busy' | 'floor.refused' | 'floor.cut'>;
}

export interface Ruling {
  holds: Hold[];
  verdicts: Verdict[];
}

const capOf = ({ latch }: Press) => (latch ? LATCH_CAP_MS : TALK_CAP_MS);

const nameOf = (roster: Roster, { userId }: Press) => findMember(roster, userId)?.displayName ?? '';

/** Whether a press is heard on any of these channels. All Call takes every one. */
export const isHeardOn = (press: Press, channelIds: string[]): boolean =>
  press.allCall ? channelIds.length > 0 : channelIds.includes(press.channelId);

function objectionTo(press: Press, roster: Roster, now: number): Refusal | undefined {
  const member = findMember(roster, press.userId);
  const access = channelAccess(roster, press.userId, press.channelId, now);
  const limits = limitsAt(roster.entitlement, now);
  if (!member || access === 'none') return new Refusal('not_found');
  if (access === 'read') return new Refusal('read_only');
  if (press.allCall) {
    if (!isAdmin(member.role)) return new Refusal('admins_only', 'Only an admin can use All Call.');
    if (!limits.allCall) return new Refusal('plan_limit', 'All Call needs the Pro plan.');
    if (press.latch) return new Refusal('invalid', 'All Call can’t be latched.');
  }
  if (press.latch && !limits.latch) return new Refusal('plan_limit', 'Latch needs the Pro plan.');
  return undefined;
}

function cut(
  { deviceId, transmission }: Hold,
  reason: ServerEvent<'floor.cut'>['reason'],
  by?: { talkerName: string },
): Verdict {
  return { deviceId, event: { type: 'floor.cut', transmission, reason, ...by } };
}

/** Cuts each hold that is no longer allowed, has run to its cap, or has fallen silent. */
export function reviewFloors(holds: Hold[], roster: Roster, now: number): Ruling {
  const ruling: Ruling = { holds: [], verdicts: [] };
  for (const hold of holds) {
    if (objectionTo(hold, roster, now)) ruling.verdicts.push(cut(hold, 'access'));
    else if (now - hold.startedAt >= capOf(hold)) ruling.verdicts.push(cut(hold, 'cap'));
    else if (now - hold.heardAt >= SILENCE_MS) ruling.verdicts.push(cut(hold, 'silence'));
    else ruling.holds.push(hold);
  }
  return ruling;
}

/** Decides a press. It ends the device's earlier one; the same press again keeps its start. */
export function requestFloor(before: Hold[], roster: Roster, press: Press, now: number): Ruling {
  const { deviceId, channelId, transmission } = press;
  const { holds, verdicts } = reviewFloors(before, roster, now);
  const others = releaseFloor(holds, deviceId);
  const answer = (event: Verdict['event'], after = others): Ruling => ({
    holds: after,
    verdicts: [...verdicts, { deviceId, event }],
  });
  const refuse = ({ body }: Refusal) =>
    answer({ type: 'floor.refused', channelId, transmission, ...body });

  const objection = objectionTo(press, roster, now);
  if (objection) return refuse(objection);

  const rival = others.find((hold) =>
    press.allCall ? hold.allCall : isHeardOn(hold, [channelId]),
  );
  if (rival)
    return answer({
      type: 'floor.busy',
      channelId,
      transmission,
      talkerName: nameOf(roster, rival),
    });

  // Frames name only their transmission, so a borrowed number would speak on another's channel.
  if (others.some((hold) => hold.transmission === transmission))
    return refuse(new Refusal('invalid', 'That transmission number is in use. Press again.'));

  const repeated = holds.find((hold) => hold.transmission === transmission);
  const { startedAt, heardAt } = repeated ?? { startedAt: now, heardAt: now };
  const hold = { ...press, startedAt, heardAt };
  const limitMs = Math.round(startedAt + capOf(press) - now);
  if (press.allCall)
    verdicts.push(
      ...others.map((other) => cut(other, 'allCall', { talkerName: nameOf(roster, press) })),
    );
  return answer(
    { type: 'floor.granted', channelId, transmission, limitMs },
    press.allCall ? [hold] : [...others, hold],
  );
}

/** Ends a device's hold: whichever it has, or only the one that `only` describes. */
export function releaseFloor(
  holds: Hold[],
  deviceId: string,
  only: Partial<Pick<Press, 'channelId' | 'transmission'>> = {},
): Hold[] {
  return holds.filter((hold) => {
    const { channelId = hold.channelId, transmission = hold.transmission } = only;
    const isMeant = isHeardOn(hold, [channelId]) && hold.transmission === transmission;
    return !(hold.deviceId === deviceId && isMeant);
  });
}

/** Notes that these devices' frames are still flowing. */
export const renewFloors = (holds: Hold[], deviceIds: string[], now: number): Hold[] =>
  holds.map((hold) => (deviceIds.includes(hold.deviceId) ? { ...hold, heardAt: now } : hold));

/** What a channel's listeners are told. */
export function floorState(
  holds: Hold[],
  roster: Roster,
  channelId: string,
): ServerEvent<'floor.state'> {
  const hold = holds.find((held) => isHeardOn(held, [channelId]));
  if (!hold) return { type: 'floor.state', channelId, talkerId: null };
  return {
    type: 'floor.state',
    channelId,
    talkerId: hold.userId,
    talkerName: nameOf(roster, hold),
    startedAt: new Date(hold.startedAt).toISOString(),
    transmission: hold.transmission,
    allCall: hold.allCall ?? false,
  };
}
