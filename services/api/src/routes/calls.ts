import { listCalls } from '@goodcheck/contracts/calls';
import { readRecentCalls } from '../lib/calls/records';
import { endOverdueCalls } from '../lib/calls/watch';
import { keepWatch } from '../lib/upkeep/watch';
import type { Router } from '../plugins/router';

export function callRoutes({ app, serve, ctx }: Router): void {
  app.addHook('onClose', keepWatch(ctx, endOverdueCalls));

  serve(listCalls, async ({ caller }) => ({ items: await readRecentCalls(ctx.db, caller.userId) }));
}
