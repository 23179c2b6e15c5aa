import type { Context } from '@goodcheck/api/context';
import { startSession } from '@goodcheck/api/lib/accounts/sessions';
import { readHub, readHubList } from '@goodcheck/api/lib/hubs/read-hubs';
import type { Session } from '@goodcheck/contracts/accounts';
import type { Hub } from '@goodcheck/contracts/hubs';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { LOGIN_PATH, loginRoles } from '../logins';
import { accountOf } from './demo-hub';

/** A session for a role, with the hub to open first. */
export async function logIn(ctx: Context, role: string): Promise<Session & { hub?: Hub }> {
  const caller = await accountOf(ctx, role);
  const [first] = await readHubList(ctx, caller);
  const hub = first && (await readHub(ctx, caller, first.id));
  return { ...(await startSession(ctx, ctx.db, caller.userId, 'Test login')), hub };
}

export function serveTestLogins(app: FastifyInstance, ctx: Context): void {
  app.post<{ Params: { role: string } }>(
    `${LOGIN_PATH}/:role`,
    { schema: { params: z.object({ role: z.enum(loginRoles) }) } },
    ({ params }) => logIn(ctx, params.role),
  );
}
