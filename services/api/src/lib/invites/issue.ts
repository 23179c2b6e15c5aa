import { randomInt } from 'node:crypto';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  type createInvite,
  type Invite,
} from '@goodcheck/contracts/invites';
import { Refusal } from '@goodcheck/contracts/refusals';
import { HOUR } from '@goodcheck/rules/clock';
import { dateIn, type Caller, type Context } from '../../context';
import { changeHub } from '../hubs/change-hub';

const newCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

export async function issueInvite(
  ctx: Context,
  caller: Caller,
  { params, body }: Parsed<typeof createInvite>,
): Promise<Invite> {
  const change = { hubId: params.id, least: 'admin', clientId: body.clientId } as const;
  const id = await changeHub(ctx, caller, change, async (tx, { hubId, version }) => {
    for (;;) {
      const [made] = await tx.rows<{ id: string }>(
        `insert into invites (hub_id, code, hub_version, expires_at, max_uses)
         values ($1, $2, $3, $4, $5) on conflict (code) do nothing returning id`,
        [hubId, newCode(), version, dateIn(ctx, body.expiresInHours * HOUR), body.maxUses],
      );
      if (made) return made.id;
    }
  });
  const [invite] = await ctx.db.rows<Invite>(
    `select id, hub_id as "hubId", code, $2 || code as url, expires_at as "expiresAt",
       max_uses as "maxUses", uses
     from invites where id = $1`,
    [id, `${ctx.settings.PUBLIC_URL}/join/`],
  );
  if (!invite) throw new Refusal('not_found');
  return invite;
}
