import type { Session } from '@goodcheck/contracts/accounts';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import type { createKiosk } from '@goodcheck/contracts/kiosk';
import { Refusal } from '@goodcheck/contracts/refusals';
import { dateIn, type Caller, type Context } from '../../context';
import { endSession, startSession } from '../accounts/sessions';
import { changeHub } from '../hubs/change-hub';
import { seatMember } from '../members/seats';

export async function addKiosk(
  ctx: Context,
  caller: Caller,
  { params: { id: hubId }, body: { clientId, name, deviceName } }: Parsed<typeof createKiosk>,
): Promise<Session> {
  const change = { hubId, least: 'admin', write: { action: 'add kiosk', clientId } } as const;
  const made = await changeHub(ctx, caller, change, async (tx, roster) => {
    const { id } = await tx.one<{ id: string }>(
      'insert into users (display_name, shared, created_at) values ($1, true, $2) returning id',
      [name, dateIn(ctx)],
    );
    await seatMember(ctx, tx, roster, id);
    return { userId: id, bySessionId: caller.sessionId };
  });
  // A repeat is for a lost answer. From any other session it would open the kiosk's private messages.
  if (made.bySessionId !== caller.sessionId) throw new Refusal('forbidden');
  return ctx.db.transaction((tx) => startSession(ctx, tx, made.userId, deviceName));
}

/** The user's row stays, so that the kiosk's messages keep its name. */
export async function retireKiosk(ctx: Context, caller: Caller): Promise<void> {
  const { userId, sessionId, shared } = caller;
  if (!shared) throw new Refusal('forbidden', 'This device is not a kiosk.');
  const [seat] = await ctx.db.rows<{ hubId: string }>(
    'select hub_id as "hubId" from memberships where user_id = $1',
    [userId],
  );
  if (seat) {
    await changeHub(ctx, caller, { ...seat, least: 'member' }, (tx) =>
      tx.rows('delete from memberships where user_id = $1', [userId]),
    );
  }
  await endSession(ctx, userId, sessionId);
}
