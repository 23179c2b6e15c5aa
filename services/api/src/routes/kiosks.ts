import { createKiosk, endKiosk } from '@goodcheck/contracts/kiosk';
import { addKiosk, retireKiosk } from '../lib/kiosks/kiosks';
import type { Router } from '../plugins/router';

export function kioskRoutes({ serve, ctx }: Router): void {
  serve(createKiosk, ({ caller, ...input }) => addKiosk(ctx, caller, input));
  serve(endKiosk, ({ caller }) => retireKiosk(ctx, caller));
}
