import { getOwnPlan, reportReceipt, startTrial } from '@goodcheck/contracts/billing';
import { readHub } from '../lib/hubs/read-hubs';
import { beginTrial, readOwnPlan } from '../lib/plans/own-plan';
import { redeemReceipt } from '../lib/plans/receipts';
import type { Router } from '../plugins/router';

export function planRoutes({ serve, ctx }: Router): void {
  serve(getOwnPlan, ({ caller }) => readOwnPlan(ctx, caller));
  serve(startTrial, async ({ caller, ...input }) => {
    await beginTrial(ctx, caller, input);
    return readHub(ctx, caller, input.params.id);
  });
  serve(reportReceipt, async ({ caller, ...input }) => {
    await redeemReceipt(ctx, caller, input);
    return readHub(ctx, caller, input.params.id);
  });
}
