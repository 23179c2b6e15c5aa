import { DELETED_USER } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { dateIn, type Context } from '../../context';
import { announceEndedSessions } from '../bus/announce';
import type { Sql } from '../db/database';
import { touchHubs } from '../hubs/change-hub';
import { hubIdsOf } from '../hubs/read-hubs';
import { announceDeletedAuthor, eraseAuthor, hubIdsOfAuthor } from '../messages/deleted-authors';
import { lockUser } from './users';

/** A statement whose `$1` is the user's id, or a function for what takes more than one. */
type Erasure = string | ((tx: Sql, userId: string) => Promise<unknown>);

/** Everything that goes with an account, in order. A feature that stores personal data adds to it. */
const erasures: Erasure[] = [
  'delete from passkeys where user_id = $1',
  'delete from passkey_challenges where user_id = $1',
  'delete from sign_in_codes where email = (select email from users where id = $1)',
  'delete from applied_writes where user_id = $1',
  'delete from removals where user_id = $1',
  'delete from subscriptions where user_id = $1',
  'delete from plan_notices where user_id = $1',
  `delete from hubs where id in (select hub_id from memberships where user_id = $1 and role = 'owner')`,
  'delete from memberships where user_id = $1',
  // After the hubs, since their messages would keep their photos.
  eraseAuthor,
];

async function requireNoCrewLeftBehind(tx: Sql, userId: string): Promise<void> {
  const hubs = await tx.rows<{ name: string }>(
    `select h.name from hubs h join memberships o on o.hub_id = h.id
     where o.user_id = $1 and o.role = 'owner'
       and exists (select from memberships where hub_id = h.id and user_id <> $1)
     order by h.name`,
    [userId],
  );
  if (hubs.length === 0) return;
  const names = new Intl.ListFormat('en').format(hubs.map(({ name }) => name));
  throw new Refusal('owns_hubs', `Transfer ownership of ${names} first.`);
}

/** The user's row stays, emptied, as the sender of the messages that others still have. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  const { announce, sessionIds } = await ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const hubIds = [...(await hubIdsOf(tx, userId)), ...(await hubIdsOfAuthor(tx, userId))];
    const announce = await touchHubs(ctx, tx, hubIds);
    await requireNoCrewLeftBehind(tx, userId);
    for (const erase of erasures) {
      await (typeof erase === 'string' ? tx.rows(erase, [userId]) : erase(tx, userId));
    }
    await tx.rows(
      `update users set email = null, display_name = $2, avatar_key = null, busy = false,
         trial_ends_at = null, pro_until = null, deleted_at = $3
       where id = $1`,
      [userId, DELETED_USER, dateIn(ctx)],
    );
    const ended = await tx.rows<{ id: string }>(
      'delete from sessions where user_id = $1 returning id',
      [userId],
    );
    return { announce, sessionIds: ended.map(({ id }) => id) };
  });
  announce();
  announceEndedSessions(ctx, userId, sessionIds);
  await announceDeletedAuthor(ctx, userId);
}
