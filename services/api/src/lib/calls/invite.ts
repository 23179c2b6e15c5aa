import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { Refusal } from '@goodcheck/contracts/refusals';
import { MINUTE } from '@goodcheck/rules/clock';
import { dateIn, type Context } from '../../context';
import { spendAttempt } from '../accounts/attempts';
import { lockUser } from '../accounts/users';
import type { Sql } from '../db/database';
import { once } from '../db/once';
import { resumeCall } from './calls';
import {
  abandon,
  announceCall,
  closeCall,
  holdLine,
  isRinging,
  pickUp,
  type Device,
} from './changes';
import { liveCallId, lockCall, readCall, type HeldCall } from './records';

const invites = { name: 'call-invites', max: 30, windowMs: MINUTE };

type Invite = ClientEvent<'call.invite'> & {
  /** The hub that the caller is on. */
  hubId: string | undefined;
};

/** Neither the hub nor either membership can go until the transaction ends. */
async function sharedHubId(tx: Sql, userId: string, { calleeId, hubId }: Invite): Promise<string> {
  const [hub] = await tx.rows<{ id: string }>(
    `select id from hubs join memberships a on a.hub_id = id join memberships b on b.hub_id = id
     where a.user_id = $1 and b.user_id = $2 order by id = $3 desc limit 1 for key share`,
    [userId, calleeId, hubId],
  );
  if (!hub) throw new Refusal('not_found', 'You can call only people who share a hub with you.');
  return hub.id;
}

/** Deals with a call that the user already has. Gives its id if this invite answers it. */
async function settleEarlier(ctx: Context, tx: Sql, device: Device, invite: Invite) {
  const { userId } = device.caller;
  const callId = await liveCallId(tx, userId);
  const call = callId && (await lockCall(tx, userId, callId));
  if (!call || call.endedAt) return undefined;
  if (call.callerId === invite.calleeId && isRinging(ctx, call)) {
    // Video only if both asked for it.
    await pickUp(ctx, tx, device, invite.kind === 'video' ? call : { ...call, kind: 'voice' });
    return call.id;
  }
  const [leftBehind] = await tx.rows(
    'select from call_lines where user_id = $1 and session_id is not null and connection_id is null',
    [userId],
  );
  if (!leftBehind) throw new Refusal('in_call');
  await abandon(ctx, tx, call);
  return call.id;
}

async function ring(ctx: Context, tx: Sql, device: Device, invite: Invite): Promise<string> {
  const { userId } = device.caller;
  const { calleeId, kind } = invite;
  const hubId = await sharedHubId(tx, userId, invite);
  const { id, busy } = await tx.one<{ id: string; busy: boolean }>(
    `insert into calls (hub_id, caller_id, callee_id, kind, state, started_at)
     values ($1, $2, $3, $4, 'ringing', $5)
     returning id, (select busy from users where id = $3)
       or exists (select from call_lines where user_id = $3) as busy`,
    [hubId, userId, calleeId, kind, dateIn(ctx)],
  );
  if (busy) await closeCall(ctx, tx, { id, state: 'declined', reason: 'busy' });
  else {
    await tx.rows(
      'insert into call_lines (call_id, hub_id, user_id) values ($1, $2, $3), ($1, $2, $4)',
      [id, hubId, userId, calleeId],
    );
    await holdLine(ctx, tx, device, id);
  }
  return id;
}

export async function inviteToCall(ctx: Context, device: Device, invite: Invite): Promise<void> {
  const { userId } = device.caller;
  if (invite.calleeId === userId) throw new Refusal('invalid', 'You can’t call yourself.');
  await spendAttempt(ctx, invites, userId);
  const changed: HeldCall[] = [];

  const callId = await ctx.db.transaction(async (tx) => {
    // Two people who ring each other at once take turns here.
    await lockUser(tx, userId, invite.calleeId);
    return once(ctx, tx, userId, { action: 'call', clientId: invite.clientId }, async () => {
      const earlierId = await settleEarlier(ctx, tx, device, invite);
      if (earlierId) changed.push(await readCall(tx, userId, earlierId));
      if (changed[0]?.state === 'active') return changed[0].id;
      const id = await ring(ctx, tx, device, invite);
      changed.push(await readCall(tx, userId, id));
      return id;
    });
  });

  for (const call of changed) await announceCall(ctx, call);
  // An invite is sent again when its answer was lost with a socket.
  if (changed.length === 0) await resumeCall(ctx, device, callId);
}
