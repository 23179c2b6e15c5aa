import { randomUUID } from 'node:crypto';
import { dateIn, type Caller, type Context } from '@goodcheck/api/context';
import { addHub } from '@goodcheck/api/lib/hubs/add-hub';
import { editHub } from '@goodcheck/api/lib/hubs/manage-hub';
import { setGrant } from '@goodcheck/api/lib/plans/grants';
import { DAY } from '@goodcheck/rules/clock';
import { demoRoles } from '../logins';
import { seedConversations } from './demo-conversations';

/** The crew member who answers a radio check. */
export const RESPONDER = 'Base Camp';

const addressOf = (role: string) => `${role.toLowerCase().replace(' ', '.')}@example.com`;

/** The account of a role, made if it is missing or was deleted. */
export async function accountOf(ctx: Context, role: string): Promise<Caller> {
  const { id } = await ctx.db.one<{ id: string }>(
    `insert into users (email, display_name, created_at) values ($1, $2, $3)
     on conflict (email) do update set email = $1 returning id`,
    [addressOf(role), role, dateIn(ctx)],
  );
  return { userId: id, sessionId: randomUUID(), sessionNumber: 1, shared: false };
}

/** Fills an empty database with one Pro hub and its crew. */
export async function seedDemoHub(ctx: Context): Promise<void> {
  const [seeded] = await ctx.db.rows('select 1 from users limit 1');
  if (seeded) return;

  const [ownerRole, ...roles] = demoRoles;
  const owner = await accountOf(ctx, ownerRole);
  await setGrant(ctx.db, addressOf(ownerRole), dateIn(ctx, 3650 * DAY));
  const hubId = await addHub(ctx, owner, {
    clientId: randomUUID(),
    name: 'Harbor Lights',
    templateId: 'film',
  });
  for (const role of [...roles, RESPONDER]) {
    const { userId } = await accountOf(ctx, role);
    await ctx.db.rows(
      `insert into memberships (hub_id, user_id, role, joined_at) values ($1, $2, 'member', $3)`,
      [hubId, userId, dateIn(ctx)],
    );
  }
  await editHub(ctx, owner, { params: { id: hubId }, body: { lat: 34.1808, lon: -118.309 } });
  await seedConversations(ctx, hubId);
}
