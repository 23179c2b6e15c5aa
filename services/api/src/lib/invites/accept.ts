import type { InvitedHub } from '@goodcheck/contracts/invites';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { findMember } from '@goodcheck/rules/access';
import { MINUTE } from '@goodcheck/rules/clock';
import { readInviteCode } from '@goodcheck/rules/invite-code';
import { dateIn, type Caller, type Context } from '../../context';
import { refundAttempt, spendAttempt } from '../accounts/attempts';
import { requirePerson } from '../accounts/users';
import type { Sql } from '../db/database';
import { changeHub } from '../hubs/change-hub';
import { readRoster } from '../hubs/roster';
import { hasFreeSeat, seatMember } from '../members/seats';
import { IS_OPEN } from './issue';

const wrongGuesses = { name: 'invite guess', max: 10, windowMs: 15 * MINUTE };

interface Found extends Pick<InvitedHub, 'name' | 'templateId'> {
  id: string;
  hubId: string;
}

async function findInvite(ctx: Context, caller: Caller, typed: string) {
  requirePerson(caller);
  await spendAttempt(ctx, wrongGuesses, caller.userId);
  const [invite] = await ctx.db.rows<Found>(
    `select i.id, h.id as "hubId", h.name, h.template_id as "templateId"
     from invites i join hubs h on h.id = i.hub_id where code = $1`,
    [readInviteCode(typed)],
  );
  if (!invite) throw new Refusal('invite_unknown');
  await refundAttempt(ctx, wrongGuesses, caller.userId);
  return invite;
}

/** Refuses an invite that is no longer good for this user. */
async function seatFor(
  ctx: Context,
  sql: Sql,
  { userId }: Caller,
  inviteId: string,
  roster: Roster,
): Promise<InvitedHub['seat']> {
  if (findMember(roster, userId)) return 'joined';
  const [usable] = await sql.rows(
    `select 1 from invites i where id = $1 and ${IS_OPEN} and not exists (
       select from removals r
       where r.hub_id = i.hub_id and r.user_id = $3 and r.hub_version > i.hub_version)`,
    [inviteId, dateIn(ctx), userId],
  );
  if (!usable) throw new Refusal('invite_expired');
  return hasFreeSeat(ctx, roster) ? 'free' : 'full';
}

export async function readInvitedHub(
  ctx: Context,
  caller: Caller,
  typed: string,
): Promise<InvitedHub> {
  const { id, hubId, ...hub } = await findInvite(ctx, caller, typed);
  const roster = await readRoster(ctx.db, hubId);
  const seat = await seatFor(ctx, ctx.db, caller, id, roster);
  return { ...hub, memberCount: roster.members.length, seat };
}

/** Makes the caller a member, if they are not one yet, and gives the hub's id. */
export async function joinByInvite(ctx: Context, caller: Caller, typed: string): Promise<string> {
  const { id, hubId } = await findInvite(ctx, caller, typed);
  await changeHub(ctx, caller, { hubId, least: null }, async (tx, roster) => {
    const seat = await seatFor(ctx, tx, caller, id, roster);
    if (seat === 'joined') return;
    await seatMember(ctx, tx, roster, caller.userId);
    await tx.rows('update invites set uses = uses + 1 where id = $1', [id]);
  });
  return hubId;
}
