import type { Entitlement } from '@goodcheck/contracts/plans';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Database } from '../db/database';
import { readEntitlement, settlePro } from './entitlement';
import { notePlanChange } from './notices';

/** Sets the operator's grant of Pro, or ends it with null. A store's subscription is left alone. */
export function setGrant(db: Database, email: string, until: Date | null): Promise<Entitlement> {
  return db.transaction(async (tx) => {
    const [user] = await tx.rows<{ id: string }>(
      'select id from users where email = $1 for no key update',
      [email],
    );
    if (!user) throw new Refusal('no_account');
    await tx.rows('delete from subscriptions where user_id = $1 and provider_customer_id is null', [
      user.id,
    ]);
    if (until) {
      await tx.rows(
        `insert into subscriptions (user_id, status, current_period_end) values ($1, 'active', $2)`,
        [user.id, until],
      );
    }
    await settlePro(tx, user.id);
    await notePlanChange(tx, user.id);
    return readEntitlement(tx, user.id);
  });
}
