import { randomInt } from 'node:crypto';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  type createInvite,
  type Invite,
  type revokeInvite,
  type updateInvite,
} from '@goodcheck/contracts/invites';
import { Refusal } from '@goodcheck/contracts/refusals';
import { HOUR } from '@goodcheck/rules/clock';
import { dateIn, type Caller, type Context } from '../../context';
import type { Sql } from '../db/database';
import { changeHub } from '../hubs/change-hub';
import { readRoster, requireRole } from '../hubs/roster';

const MAX_OPEN_INVITES = 200;

/** SQL that holds for an invite that can still be used at the time in `$2`. */
export const IS_OPEN = 'not revoked and expires_at > $2 and (max_uses is null or uses < max_uses)';

const newCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

async function selectInvites(ctx: Context, sql: Sql, where: string, values: unknown[]) {
  const rows = await sql.rows<Omit<Invite, 'url'>>(
    `select id, hub_id as "hubId", code, expires_at as "expiresAt",
       lifetime_hours as "expiresInHours", max_uses as "maxUses", uses
     from invites where ${where} order by hub_version desc`,
    values,
  );
  return rows.map((row) => ({ ...row, url: `${ctx.settings.PUBLIC_URL}/join/${row.code}` }));
}

const openInvites = (ctx: Context, sql: Sql, hubId: string) =>
  selectInvites(ctx, sql, `hub_id = $1 and ${IS_OPEN}`, [hubId, dateIn(ctx)]);

/** Checks the role itself, since a write that is sent again skips its own check. */
async function readInvite(ctx: Context, { userId }: Caller, hubId: string, id: string) {
  requireRole(await readRoster(ctx.db, hubId), userId, 'admin');
  const [invite] = await selectInvites(ctx, ctx.db, 'hub_id = $1 and id = $2', [hubId, id]);
  if (!invite) throw new Refusal('not_found');
  return invite;
}

export async function readOpenInvites(
  ctx: Context,
  caller: Caller,
  hubId: string,
): Promise<Invite[]> {
  requireRole(await readRoster(ctx.db, hubId), caller.userId, 'admin');
  return openInvites(ctx, ctx.db, hubId);
}

export async function issueInvite(
  ctx: Context,
  caller: Caller,
  { params, body: { clientId, maxUses, expiresInHours: hours } }: Parsed<typeof createInvite>,
): Promise<Invite> {
  const write = { action: 'issue invite', clientId };
  const change = { hubId: params.id, least: 'admin', write } as const;
  const id = await changeHub(ctx, caller, change, async (tx, { hubId, version }) => {
    if ((await openInvites(ctx, tx, hubId)).length >= MAX_OPEN_INVITES) {
      throw new Refusal('invalid', `A hub can have ${MAX_OPEN_INVITES} open invites. Revoke one.`);
    }
    for (;;) {
      const [made] = await tx.rows<{ id: string }>(
        `insert into invites (hub_id, code, hub_version, expires_at, lifetime_hours, max_uses)
         values ($1, $2, $3, $4, $5, $6) on conflict (code) do nothing returning id`,
        [hubId, newCode(), version, dateIn(ctx, hours * HOUR), hours, maxUses],
      );
      if (made) return made.id;
    }
  });
  return readInvite(ctx, caller, params.id, id);
}

export async function editInvite(
  ctx: Context,
  caller: Caller,
  { params, body: { clientId, maxUses, expiresInHours: hours } }: Parsed<typeof updateInvite>,
): Promise<Invite> {
  const { id: hubId, inviteId } = params;
  const write = { action: 'edit invite', clientId };
  await changeHub(ctx, caller, { hubId, least: 'admin', write }, async (tx) => {
    const invite = (await openInvites(ctx, tx, hubId)).find(({ id }) => id === inviteId);
    if (!invite) throw new Refusal('not_found', 'That invite is no longer open.');
    if (maxUses && maxUses <= invite.uses) {
      throw new Refusal('invalid', `Enter more than the ${invite.uses} used so far.`, 'maxUses');
    }
    if (maxUses !== undefined) {
      await tx.rows('update invites set max_uses = $2 where id = $1', [inviteId, maxUses]);
    }
    if (hours) {
      await tx.rows('update invites set expires_at = $2, lifetime_hours = $3 where id = $1', [
        inviteId,
        dateIn(ctx, hours * HOUR),
        hours,
      ]);
    }
  });
  return readInvite(ctx, caller, hubId, inviteId);
}

export function withdrawInvite(
  ctx: Context,
  caller: Caller,
  { id: hubId, inviteId }: Parsed<typeof revokeInvite>['params'],
): Promise<void> {
  return changeHub(ctx, caller, { hubId, least: 'admin' }, async (tx) => {
    const [found] = await tx.rows(
      'update invites set revoked = true where id = $1 and hub_id = $2 returning 1',
      [inviteId, hubId],
    );
    if (!found) throw new Refusal('not_found');
  });
}
