import { getOwnPlan, reportReceipt, startTrial } from '@goodcheck/contracts/billing';
import { readHub } from '../lib/hubs/read-hubs';
import { watchPlans } from '../lib/plans/notices';
import { beginTrial, readOwnPlan } from '../lib/plans/own-plan';
import { redeemReceipt } from '../lib/plans/receipts';
import type { Router } from '../plugins/router';

export function planRoutes({ app, serve, ctx }: Router): void {
  app.addHook('onClose', watchPlans(ctx));

  serve(getOwnPlan, ({ caller }) => readOwnPlan(ctx, caller));
  serve(startTrial, async ({ caller, params, body }) => {
    await beginTrial(ctx, caller, { hubId: params.id, clientId: body?.clientId });
    return readHub(ctx, caller, params.id);
  });
  serve(reportReceipt, async ({ caller, ...input }) => {
    await redeemReceipt(ctx, caller, input);
    return readHub(ctx, caller, input.params.id);
  });
}
