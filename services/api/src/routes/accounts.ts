import {
  deleteMe,
  getMe,
  listSessions,
  removeSession,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from '@goodcheck/contracts/accounts';
import { renameUser } from '../lib/accounts/change-profile';
import { deleteAccount } from '../lib/accounts/delete-account';
import { endSession, readSessions } from '../lib/accounts/sessions';
import { redeemCode, sendCode } from '../lib/accounts/sign-in-codes';
import { readUser, requirePerson } from '../lib/accounts/users';
import type { Router } from '../plugins/router';

export function accountRoutes({ serve, ctx }: Router): void {
  serve(requestCode, ({ body, ip }) => sendCode(ctx, body.email, ip));
  serve(verifyCode, ({ body, ip }) => redeemCode(ctx, body, ip));
  serve(signOut, ({ caller }) => endSession(ctx, caller.userId, caller.sessionId));
  serve(getMe, ({ caller }) => readUser(ctx.db, caller.userId));
  serve(updateMe, ({ caller, body }) => renameUser(ctx, requirePerson(caller), body.displayName));
  serve(deleteMe, ({ caller }) => deleteAccount(ctx, requirePerson(caller)));
  serve(listSessions, async ({ caller }) => ({ items: await readSessions(ctx, caller) }));
  serve(removeSession, ({ caller, params }) => endSession(ctx, requirePerson(caller), params.id));
}
