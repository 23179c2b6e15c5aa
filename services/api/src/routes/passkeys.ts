import {
  addPasskey,
  listPasskeys,
  removePasskey,
  startPasskeyCreation,
  startPasskeySignIn,
  verifyPasskey,
} from '@goodcheck/contracts/passkeys';
import {
  forgetPasskey,
  offerCreation,
  offerSignIn,
  readPasskeys,
  redeemPasskey,
  registerPasskey,
} from '../lib/accounts/passkeys';
import { requirePerson } from '../lib/accounts/users';
import type { Router } from '../plugins/router';

export function passkeyRoutes({ serve, ctx }: Router): void {
  serve(startPasskeySignIn, ({ ip }) => offerSignIn(ctx, ip));
  serve(verifyPasskey, ({ body }) => redeemPasskey(ctx, body));
  serve(startPasskeyCreation, ({ caller }) => offerCreation(ctx, requirePerson(caller)));
  serve(addPasskey, ({ caller, body }) => registerPasskey(ctx, requirePerson(caller), body));
  serve(listPasskeys, async ({ caller }) => ({ items: await readPasskeys(ctx, caller.userId) }));
  serve(removePasskey, ({ caller, params }) =>
    forgetPasskey(ctx, requirePerson(caller), params.id),
  );
}
