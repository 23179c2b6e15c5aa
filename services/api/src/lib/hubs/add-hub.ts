import { channelColour } from '@goodcheck/contracts/channels';
import type { Parsed } from '@goodcheck/contracts/endpoint';
import type { createHub } from '@goodcheck/contracts/hubs';
import { Refusal } from '@goodcheck/contracts/refusals';
import { templates } from '@goodcheck/contracts/templates';
import { HUB_LIMIT_REASON, limitsAt } from '@goodcheck/rules/plans';
import { dateIn, type Caller, type Context } from '../../context';
import { lockUser, requirePerson } from '../accounts/users';
import { once } from '../db/once';
import { readEntitlement } from '../plans/entitlement';
import { hubIdsOf } from './read-hubs';

/** Creates a hub from a template, and gives its id. */
export function addHub(
  ctx: Context,
  caller: Caller,
  { clientId, name, templateId }: Parsed<typeof createHub>['body'],
): Promise<string> {
  const userId = requirePerson(caller);
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    return once(ctx, tx, userId, { action: 'add hub', clientId }, async () => {
      const limits = limitsAt(await readEntitlement(tx, userId), ctx.clock.now());
      if ((await hubIdsOf(tx, userId, 'owner')).length >= limits.ownedHubs) {
        throw new Refusal('plan_limit', HUB_LIMIT_REASON);
      }
      const { id } = await tx.one<{ id: string }>(
        'insert into hubs (name, template_id, created_at) values ($1, $2, $3) returning id',
        [name, templateId, dateIn(ctx)],
      );
      await tx.rows(
        `insert into memberships (hub_id, user_id, role, joined_at) values ($1, $2, 'owner', $3)`,
        [id, userId, dateIn(ctx)],
      );
      await tx.rows(
        `insert into channels (hub_id, name, colour, position)
         select $1, name, ($3::text[])[position], position
         from unnest($2::text[]) with ordinality as template (name, position)`,
        [
          id,
          templates[templateId ?? 'blank'].channels.slice(0, limits.channels),
          channelColour.options,
        ],
      );
      return id;
    });
  });
}
