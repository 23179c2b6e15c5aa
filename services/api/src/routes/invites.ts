import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
  updateInvite,
} from '@goodcheck/contracts/invites';
import { readHub } from '../lib/hubs/read-hubs';
import { joinByInvite, readInvitedHub } from '../lib/invites/accept';
import { editInvite, issueInvite, readOpenInvites, withdrawInvite } from '../lib/invites/issue';
import type { Router } from '../plugins/router';

export function inviteRoutes({ serve, ctx }: Router): void {
  serve(listInvites, async ({ caller, params }) => ({
    items: await readOpenInvites(ctx, caller, params.id),
  }));
  serve(createInvite, ({ caller, ...input }) => issueInvite(ctx, caller, input));
  serve(updateInvite, ({ caller, ...input }) => editInvite(ctx, caller, input));
  serve(revokeInvite, ({ caller, params }) => withdrawInvite(ctx, caller, params));
  serve(previewInvite, ({ caller, params }) => readInvitedHub(ctx, caller, params.code));
  serve(acceptInvite, async ({ caller, params }) =>
    readHub(ctx, caller, await joinByInvite(ctx, caller, params.code)),
  );
}
