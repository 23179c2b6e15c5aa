import { acceptInvite, createInvite } from '@goodcheck/contracts/invites';
import { readHub } from '../lib/hubs/read-hubs';
import { joinByInvite } from '../lib/invites/accept';
import { issueInvite } from '../lib/invites/issue';
import type { Router } from '../plugins/router';

export function inviteRoutes({ serve, ctx }: Router): void {
  serve(createInvite, ({ caller, ...input }) => issueInvite(ctx, caller, input));
  serve(acceptInvite, async ({ caller, params }) =>
    readHub(ctx, caller, await joinByInvite(ctx, caller, params.code)),
  );
}
