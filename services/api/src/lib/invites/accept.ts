import { Refusal } from '@goodcheck/contracts/refusals';
import { findMember } from '@goodcheck/rules/access';
import { MINUTE } from '@goodcheck/rules/clock';
import { readInviteCode } from '@goodcheck/rules/invite-code';
import { limitsAt } from '@goodcheck/rules/plans';
import { dateIn, type Caller, type Context } from '../../context';
import { refundAttempt, spendAttempt } from '../accounts/attempts';
import { requirePerson } from '../accounts/users';
import { changeHub } from '../hubs/change-hub';

const wrongGuesses = { name: 'invite guess', max: 10, windowMs: 15 * MINUTE };

async function findInvite(ctx: Context, caller: Caller, typed: string) {
  requirePerson(caller);
  await spendAttempt(ctx, wrongGuesses, caller.userId);
  const [invite] = await ctx.db.rows<{ id: string; hubId: string }>(
    'select id, hub_id as "hubId" from invites where code = $1',
    [readInviteCode(typed)],
  );
  if (!invite) throw new Refusal('invite_unknown');
  await refundAttempt(ctx, wrongGuesses, caller.userId);
  return invite;
}

/** Makes the caller a member, if they are not one yet, and gives the hub's id. */
export async function joinByInvite(ctx: Context, caller: Caller, typed: string): Promise<string> {
  const { id, hubId } = await findInvite(ctx, caller, typed);
  await changeHub(ctx, caller, { hubId, least: null }, async (tx, roster) => {
    if (findMember(roster, caller.userId)) return;
    const [usable] = await tx.rows(
      `update invites i set uses = uses + 1
       where id = $1 and not revoked and expires_at > $3 and (max_uses is null or uses < max_uses)
         and not exists (
           select from removals r
           where r.hub_id = i.hub_id and r.user_id = $2 and r.hub_version > i.hub_version)
       returning 1`,
      [id, caller.userId, dateIn(ctx)],
    );
    if (!usable) throw new Refusal('invite_expired');
    if (roster.members.length >= limitsAt(roster.entitlement, ctx.clock.now()).members) {
      throw new Refusal('hub_full');
    }
    await tx.rows(
      `insert into memberships (hub_id, user_id, role, joined_at) values ($1, $2, 'member', $3)`,
      [hubId, caller.userId, dateIn(ctx)],
    );
  });
  return hubId;
}
