import { getHub, listHubs, type Hub } from '@goodcheck/contracts/hubs';
import { Refusal } from '@goodcheck/contracts/refusals';
import { createSignal, type Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';

/** Whether something that is kept for a hub, or for one thread of it, belongs to what was lost. */
export type IsLost = (place: { hubId?: string | null; threadId?: string }) => boolean;

type HubKey = [path: string, input: { params: { id: string } }];

/** Follows each hub that this device has opened, and tells when it or a channel closes to the user. */
export function watchForLosses(
  base: Base,
  cloud: Link,
  live: Store<{ hubId: string | null }>,
): Listen<IsLost> {
  const { client, of } = base.queries;
  const losses = createSignal<IsLost>();
  const cached = client.getQueriesData<Hub>({ queryKey: [getHub.path] });
  const known = new Map(cached.flatMap(([, hub]) => (hub ? [[hub.id, hub] as const] : [])));

  function compare(hub: Hub) {
    const before = known.get(hub.id)?.channels ?? [];
    known.set(hub.id, hub);
    const gone = before.filter(({ id }) => !hub.channels.some((channel) => channel.id === id));
    if (gone.length > 0) losses.emit(({ threadId }) => gone.some(({ id }) => id === threadId));
  }

  function forget(id: string) {
    known.delete(id);
    losses.emit(({ hubId }) => hubId === id);
    client.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(id) });
    client.setQueryData(
      of(listHubs).queryKey,
      (list) => list && { items: list.items.filter((hub) => hub.id !== id) },
    );
  }

  /** The live hub is read again anyway. */
  function check(id: string) {
    if (known.has(id) && id !== live.getState().hubId)
      client.query(of(getHub, { params: { id } })).catch(() => undefined);
  }

  base.onStop(
    client.getQueryCache().subscribe((event) => {
      const [path, input] = event.query.queryKey as HubKey;
      if (event.type !== 'updated' || path !== getHub.path) return;
      const { action } = event;
      if (action.type === 'success') compare(action.data as Hub);
      if (action.type === 'error' && isGone(action.error)) forget(input.params.id);
    }),
    cloud.on('hub.changed', ({ hubId }) => check(hubId)),
    cloud.on('ready', () => [...known.keys()].forEach(check)),
  );
  return losses.listen;
}

const isGone = (error: unknown) => error instanceof Refusal && error.code === 'not_found';
