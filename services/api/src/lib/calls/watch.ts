import { RECOVER_MS, RING_MS } from '@goodcheck/contracts/calls';
import { dateIn, type Context } from '../../context';
import { sendToConnection } from '../bus/announce';
import { abandon, announceCall, stateEvent } from './changes';
import { readCall } from './records';

export const VOUCH_MS = RECOVER_MS / 4;

/** Says that a socket is still open, or that it has just closed, which the other side is told. */
export async function vouchFor(ctx: Context, connectionId: string, open: boolean): Promise<void> {
  const [line] = await ctx.db.rows<{ userId: string; callId: string }>(
    `update call_lines set connection_id = $2, seen_at = $3 where connection_id = $1
     returning user_id as "userId", call_id as "callId"`,
    [connectionId, open ? connectionId : null, dateIn(ctx)],
  );
  if (open || !line) return;
  const call = await readCall(ctx.db, line.userId, line.callId);
  if (call.state !== 'active') return;
  for (const id of call.connectionIds) sendToConnection(ctx, id, stateEvent(ctx, call));
}

/** Ends calls that have rung out or lost an end, whichever server they began on. */
export async function endOverdueCalls(ctx: Context): Promise<void> {
  const overdue = `select id, caller_id as "callerId" from calls c
    where ended_at is null and (state = 'ringing' and started_at <= $1 or 2 > (
      select count(*) from call_lines where call_id = c.id and coalesce(seen_at > $2, true)))`;
  const limits = [dateIn(ctx, -RING_MS), dateIn(ctx, -RECOVER_MS)];

  for (const { id, callerId } of await ctx.db.rows<{ id: string; callerId: string }>(
    overdue,
    limits,
  )) {
    const ended = await ctx.db.transaction(async (tx) => {
      const [due] = await tx.rows(`${overdue} and id = $3 for no key update`, [...limits, id]);
      if (!due) return undefined;
      await abandon(ctx, tx, await readCall(tx, callerId, id));
      return readCall(tx, callerId, id);
    });
    if (ended) await announceCall(ctx, ended);
  }
}
