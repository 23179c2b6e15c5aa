import { createHub, getHub, listHubs } from '@goodcheck/contracts/hubs';
import { addHub } from '../lib/hubs/add-hub';
import { readHub, readHubList } from '../lib/hubs/read-hubs';
import type { Router } from '../plugins/router';

export function hubRoutes({ serve, ctx }: Router): void {
  serve(listHubs, async ({ caller }) => ({ items: await readHubList(ctx, caller) }));
  serve(createHub, async ({ caller, body }) =>
    readHub(ctx, caller, await addHub(ctx, caller, body)),
  );
  serve(getHub, ({ caller, params }) => readHub(ctx, caller, params.id));
}
