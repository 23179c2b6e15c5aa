import type { Call } from '@goodcheck/contracts/calls';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Sql } from '../db/database';

const LISTED = 100;

export interface HeldCall extends Call {
  connectionIds: string[];
}

const selectCalls = (sql: Sql, rest: string, values: unknown[]) =>
  sql.rows<HeldCall>(
    `select c.id, c.kind, c.state, c.reason, h.name as "hubName",
       a.id as "callerId", a.display_name as "callerName", a.avatar_key as "callerAvatarKey",
       b.id as "calleeId", b.display_name as "calleeName", b.avatar_key as "calleeAvatarKey",
       c.started_at as "startedAt", c.answered_at as "answeredAt", c.ended_at as "endedAt",
       array(select connection_id from call_lines
             where call_id = c.id and connection_id is not null) as "connectionIds"
     from calls c join users a on a.id = c.caller_id join users b on b.id = c.callee_id
       left join hubs h on h.id = c.hub_id
     ${rest}`,
    values,
  );

/** To anyone but its two parties, a call does not exist. */
export async function readCall(sql: Sql, userId: string, callId: string): Promise<HeldCall> {
  const [call] = await selectCalls(sql, 'where c.id = $2 and $1 in (a.id, b.id)', [userId, callId]);
  if (!call) throw new Refusal('not_found', 'There is no such call.');
  return call;
}

export async function lockCall(tx: Sql, userId: string, callId: string): Promise<HeldCall> {
  await tx.rows('select from calls where id = $1 for no key update', [callId]);
  return readCall(tx, userId, callId);
}

export async function liveCallId(sql: Sql, userId: string): Promise<string | undefined> {
  const [line] = await sql.rows<{ id: string }>(
    'select call_id as id from call_lines where user_id = $1',
    [userId],
  );
  return line?.id;
}

export async function readRecentCalls(sql: Sql, userId: string): Promise<Call[]> {
  const newest = `order by started_at desc limit ${LISTED}`;
  const calls = await selectCalls(
    sql,
    `where c.id in ((select id from calls where caller_id = $1 ${newest})
         union all (select id from calls where callee_id = $1 ${newest})) ${newest}`,
    [userId],
  );
  return calls.map(({ connectionIds, ...call }) => call);
}
