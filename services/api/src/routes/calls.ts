import { listCalls } from '@goodcheck/contracts/calls';
import { readRecentCalls } from '../lib/calls/records';
import type { Router } from '../plugins/router';

export function callRoutes({ serve, ctx }: Router): void {
  serve(listCalls, async ({ caller }) => ({ items: await readRecentCalls(ctx.db, caller.userId) }));
}
