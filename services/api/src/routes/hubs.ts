import { createChannel, deleteChannel, updateChannel } from '@goodcheck/contracts/channels';
import {
  createHub,
  deleteHub,
  getHub,
  listHubs,
  transferHub,
  updateHub,
} from '@goodcheck/contracts/hubs';
import { removeMember, setRole } from '@goodcheck/contracts/members';
import { addChannel, dropChannel, editChannel } from '../lib/channels/channels';
import { addHub } from '../lib/hubs/add-hub';
import { dropHub, editHub } from '../lib/hubs/manage-hub';
import { readHub, readHubList } from '../lib/hubs/read-hubs';
import { changeRole, endMembership, handOverHub } from '../lib/members/members';
import type { Router } from '../plugins/router';

export function hubRoutes({ serve, ctx }: Router): void {
  serve(listHubs, async ({ caller }) => ({ items: await readHubList(ctx, caller) }));
  serve(createHub, async ({ caller, body }) =>
    readHub(ctx, caller, await addHub(ctx, caller, body)),
  );
  serve(getHub, ({ caller, params }) => readHub(ctx, caller, params.id));
  serve(updateHub, async ({ caller, ...input }) => {
    await editHub(ctx, caller, input);
    return readHub(ctx, caller, input.params.id);
  });
  serve(deleteHub, ({ caller, params }) => dropHub(ctx, caller, params.id));

  serve(setRole, ({ caller, ...input }) => changeRole(ctx, caller, input));
  serve(removeMember, ({ caller, params }) => endMembership(ctx, caller, params));
  serve(transferHub, async ({ caller, ...input }) => {
    await handOverHub(ctx, caller, input);
    return readHub(ctx, caller, input.params.id);
  });

  serve(createChannel, ({ caller, ...input }) => addChannel(ctx, caller, input));
  serve(updateChannel, ({ caller, ...input }) => editChannel(ctx, caller, input));
  serve(deleteChannel, ({ caller, params }) => dropChannel(ctx, caller, params.id));
}
