import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Context } from '../../context';
import { sendToConnection } from '../bus/announce';
import type { Sql } from '../db/database';
import {
  announceCall,
  closeCall,
  holdLine,
  isRinging,
  pickUp,
  stateEvent,
  type Device,
} from './changes';
import { liveCallId, lockCall, readCall, type HeldCall } from './records';

/** `change` says whether it did anything. If not, the device is behind, and it alone is told. */
async function changeCall(
  ctx: Context,
  { id, caller: { userId } }: Device,
  namedId: string | undefined,
  change: (tx: Sql, call: HeldCall) => Promise<boolean>,
): Promise<void> {
  const callId = namedId ?? (await liveCallId(ctx.db, userId));
  if (!callId) throw new Refusal('not_found', 'You are not in a call.');
  const { changed, call } = await ctx.db.transaction(async (tx) => ({
    changed: await change(tx, await lockCall(tx, userId, callId)),
    call: await readCall(tx, userId, callId),
  }));
  if (changed) await announceCall(ctx, call);
  else sendToConnection(ctx, id, stateEvent(ctx, call));
}

export const answerCall = (
  ctx: Context,
  device: Device,
  { callId, accept = true }: ClientEvent<'call.answer'>,
): Promise<void> =>
  changeCall(ctx, device, callId, async (tx, call) => {
    if (call.calleeId !== device.caller.userId)
      throw new Refusal('forbidden', 'You can’t answer your own call.');
    if (!isRinging(ctx, call)) return false;
    if (accept) await pickUp(ctx, tx, device, call);
    else await closeCall(ctx, tx, { ...call, state: 'declined' });
    return true;
  });

export const endCall = (
  ctx: Context,
  device: Device,
  { callId, reason }: ClientEvent<'call.end'>,
): Promise<void> =>
  changeCall(ctx, device, callId, async (tx, call) => {
    const { id } = call;
    if (call.state === 'active') {
      // Declining on one device must not end what another has just answered.
      if (!(await holdLine(ctx, tx, device, id))) return false;
      await closeCall(ctx, tx, { id, state: 'ended', reason: reason ?? null });
    } else if (!isRinging(ctx, call)) return false;
    else if (call.callerId === device.caller.userId)
      await closeCall(ctx, tx, { id, state: 'missed', reason: reason ?? 'cancelled' });
    else await closeCall(ctx, tx, { id, state: 'declined', reason: reason ?? null });
    return true;
  });

export const resumeCall = (ctx: Context, device: Device, callId: string): Promise<void> =>
  changeCall(ctx, device, callId, async (tx, { state, callerId }) => {
    if (state === 'active') return holdLine(ctx, tx, device, callId);
    if (callerId === device.caller.userId) await holdLine(ctx, tx, device, callId);
    return false;
  });

export async function checkCall(ctx: Context, device: Device, callId?: string): Promise<void> {
  const { userId } = device.caller;
  const id = callId ?? (await liveCallId(ctx.db, userId));
  if (!id) return;
  const call = await readCall(ctx.db, userId, id);
  const wanted = call.state === 'ringing' ? isRinging(ctx, call) : callId !== undefined;
  if (wanted) sendToConnection(ctx, device.id, stateEvent(ctx, call));
}

export async function passSignal(
  ctx: Context,
  device: Device,
  signal: ClientEvent<'call.signal'>,
): Promise<void> {
  const { state, connectionIds } = await readCall(ctx.db, device.caller.userId, signal.callId);
  if (state !== 'active' || !connectionIds.includes(device.id))
    throw new Refusal('forbidden', 'This device is not in that call.');
  for (const id of connectionIds) if (id !== device.id) sendToConnection(ctx, id, signal);
}
