import type { Presence } from '@goodcheck/contracts/presence';
import { dateIn, type Context } from '../../context';
import { topics } from '../bus/announce';

/** The part of a member's presence that does not come from their sockets. */
export type Availability = Pick<Presence, 'userId' | 'lastSeen' | 'inCall' | 'busyByChoice'>;

export const readAvailability = ({ db }: Context, hubId: string): Promise<Availability[]> =>
  db.rows<Availability>(
    `select u.id as "userId", m.last_seen_at as "lastSeen", u.busy as "busyByChoice",
       exists (select from call_lines l join calls c on c.id = l.call_id
               where l.user_id = u.id and c.state = 'active') as "inCall"
     from memberships m join users u on u.id = m.user_id where m.hub_id = $1`,
    [hubId],
  );

export async function announceAvailability({ db, bus }: Context, userIds: string[]): Promise<void> {
  const hubs = await db.rows<{ id: string }>(
    'select distinct hub_id as id from memberships where user_id = any($1)',
    [userIds],
  );
  for (const { id } of hubs) bus.publish(topics.availability(id), Buffer.alloc(0));
}

export async function setBusy(ctx: Context, userId: string, busy: boolean): Promise<void> {
  await ctx.db.rows('update users set busy = $2 where id = $1', [userId, busy]);
  await announceAvailability(ctx, [userId]);
}

export async function noteSeen(ctx: Context, hubId: string, userId: string): Promise<void> {
  await ctx.db.rows('update memberships set last_seen_at = $3 where hub_id = $1 and user_id = $2', [
    hubId,
    userId,
    dateIn(ctx),
  ]);
}
