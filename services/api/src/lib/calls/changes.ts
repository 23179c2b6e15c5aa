import { RING_MS, type Call } from '@goodcheck/contracts/calls';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import { dateIn, type Caller, type Context } from '../../context';
import { sendToUsers } from '../bus/announce';
import type { Sql } from '../db/database';
import { announceAvailability } from '../presence/availability';
import type { HeldCall } from './records';
import { iceServersFor } from './turn';

/** The socket that an event came on. */
export interface Device {
  id: string;
  caller: Caller;
}

export const isRinging = ({ clock }: Context, call: Call): boolean =>
  call.state === 'ringing' && clock.now() < Date.parse(call.startedAt) + RING_MS;

/** Gives the user's end of a call to this device. False if it has none, or another session has it. */
export async function holdLine(
  ctx: Context,
  tx: Sql,
  { id, caller }: Device,
  callId: string,
): Promise<boolean> {
  const held = await tx.rows(
    `update call_lines set session_id = $3, connection_id = $4, seen_at = $5
     where user_id = $1 and call_id = $2 and coalesce(session_id, $3) = $3 returning 1`,
    [caller.userId, callId, caller.sessionId, id, dateIn(ctx)],
  );
  return held.length > 0;
}

export async function pickUp(ctx: Context, tx: Sql, device: Device, call: Call): Promise<void> {
  await holdLine(ctx, tx, device, call.id);
  await tx.rows(`update calls set state = 'active', kind = $2, answered_at = $3 where id = $1`, [
    call.id,
    call.kind,
    dateIn(ctx),
  ]);
}

export async function closeCall(
  ctx: Context,
  tx: Sql,
  { id, state, reason }: Pick<Call, 'id' | 'state' | 'reason'>,
): Promise<void> {
  await tx.rows(
    `with freed as (delete from call_lines where call_id = $1)
     update calls set state = $2, reason = $3, ended_at = $4 where id = $1`,
    [id, state, reason, dateIn(ctx)],
  );
}

/** For a call that nobody hung up. */
export function abandon(ctx: Context, tx: Sql, call: Call): Promise<void> {
  const { id } = call;
  if (call.state === 'active') return closeCall(ctx, tx, { id, state: 'ended', reason: 'lost' });
  return closeCall(ctx, tx, { id, state: 'missed', reason: isRinging(ctx, call) ? 'lost' : null });
}

export const stateEvent = (ctx: Context, call: HeldCall): ServerEvent<'call.state'> => ({
  type: 'call.state',
  ...call,
  iceServers: call.state === 'active' ? iceServersFor(ctx, call.id) : [],
});

export async function announceCall(ctx: Context, call: HeldCall): Promise<void> {
  const { connectionIds, ...record } = call;
  const { callerId, calleeId } = call;
  if (call.state === 'ringing') {
    sendToUsers(ctx, [callerId], stateEvent(ctx, call));
    sendToUsers(ctx, [calleeId], { type: 'call.incoming', ...record });
  } else sendToUsers(ctx, [calleeId, callerId], stateEvent(ctx, call));
  if (call.answeredAt) await announceAvailability(ctx, [callerId, calleeId]);
}
