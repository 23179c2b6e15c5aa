import type { Parsed } from '@goodcheck/contracts/endpoint';
import type { transferHub } from '@goodcheck/contracts/hubs';
import type { Member, removeMember, Role, setRole } from '@goodcheck/contracts/members';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Roster } from '@goodcheck/contracts/roster';
import { findMember } from '@goodcheck/rules/access';
import { limitsAt } from '@goodcheck/rules/plans';
import type { Caller, Context } from '../../context';
import { requirePerson } from '../accounts/users';
import type { Sql } from '../db/database';
import { changeHub } from '../hubs/change-hub';
import { hubIdsOf } from '../hubs/read-hubs';
import { readEntitlement } from '../plans/entitlement';

function requireNonOwner(roster: Roster, userId: string): Member {
  const member = findMember(roster, userId);
  if (!member) throw new Refusal('not_found', 'That person is not in this hub.');
  if (member.role === 'owner') {
    throw new Refusal('forbidden', 'The owner must first transfer the hub to another member.');
  }
  return member;
}

async function giveRole(tx: Sql, hubId: string, member: Caller | Member, role: Role) {
  if (member.shared && role !== 'member') {
    throw new Refusal('shared_device', 'A shared device can’t run a hub.');
  }
  await tx.rows('update memberships set role = $3 where hub_id = $1 and user_id = $2', [
    hubId,
    member.userId,
    role,
  ]);
}

export function changeRole(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId, userId }, body: { clientId, role } }: Parsed<typeof setRole>,
): Promise<void> {
  const write = { action: 'change role', clientId };
  return changeHub(ctx, caller, { hubId, least: 'admin', write }, (tx, roster) =>
    giveRole(tx, hubId, requireNonOwner(roster, userId), role),
  );
}

/** Whoever leaves may come back by an old invite. Whoever is removed may not. */
export function endMembership(
  ctx: Context,
  caller: Caller,
  { id: hubId, userId }: Parsed<typeof removeMember>['params'],
): Promise<void> {
  requirePerson(caller);
  const leaving = userId === caller.userId;
  const least = leaving ? 'member' : 'admin';
  return changeHub(ctx, caller, { hubId, least }, async (tx, roster) => {
    requireNonOwner(roster, userId);
    await tx.rows('delete from memberships where hub_id = $1 and user_id = $2', [hubId, userId]);
    if (leaving) return;
    await tx.rows(
      `insert into removals (hub_id, user_id, hub_version) values ($1, $2, $3)
       on conflict (hub_id, user_id) do update set hub_version = $3`,
      [hubId, userId, roster.version],
    );
  });
}

export function handOverHub(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId }, body: { clientId, userId } }: Parsed<typeof transferHub>,
): Promise<void> {
  const write = { action: 'hand over hub', clientId };
  const change = { hubId, least: 'owner', write, otherUserId: userId } as const;
  return changeHub(ctx, caller, change, async (tx, roster) => {
    const heir = requireNonOwner(roster, userId);
    const { ownedHubs } = limitsAt(await readEntitlement(tx, userId), ctx.clock.now());
    if ((await hubIdsOf(tx, userId, 'owner')).length >= ownedHubs) {
      // Not `plan_limit`, which would offer the caller an upgrade that cannot help.
      throw new Refusal(
        'forbidden',
        `${heir.displayName} already owns a hub, and needs Pro to own another.`,
      );
    }
    await giveRole(tx, hubId, caller, 'admin');
    await giveRole(tx, hubId, heir, 'owner');
  });
}
