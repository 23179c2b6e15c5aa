import { getMe, requestCode, signOut, verifyCode } from '@goodcheck/contracts/accounts';
import { endSession } from '../lib/accounts/sessions';
import { redeemCode, sendCode } from '../lib/accounts/sign-in-codes';
import { readUser } from '../lib/accounts/users';
import type { Router } from '../plugins/router';

export function accountRoutes({ serve, ctx }: Router): void {
  serve(requestCode, ({ body }) => sendCode(ctx, body.email));
  serve(verifyCode, ({ body }) => redeemCode(ctx, body));
  serve(signOut, ({ caller }) => endSession(ctx, caller.userId, caller.sessionId));
  serve(getMe, ({ caller }) => readUser(ctx.db, caller.userId));
}
