import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { limitsAt } from '@goodcheck/rules/plans';
import { dateIn, type Context } from '../../context';
import type { Sql } from '../db/database';

export const hasFreeSeat = ({ clock }: Context, { members, entitlement }: Roster): boolean =>
  members.length < limitsAt(entitlement, clock.now()).members;

/** Adds a plain member, inside `changeHub`, or refuses if the hub is full. */
export async function seatMember(
  ctx: Context,
  tx: Sql,
  roster: Roster,
  userId: string,
): Promise<void> {
  if (!hasFreeSeat(ctx, roster)) throw new Refusal('hub_full');
  await tx.rows(
    `insert into memberships (hub_id, user_id, role, joined_at) values ($1, $2, 'member', $3)`,
    [roster.hubId, userId, dateIn(ctx)],
  );
}
