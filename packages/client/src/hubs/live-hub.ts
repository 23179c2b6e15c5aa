import { getHub, listHubs, type Hub } from '@goodcheck/contracts/hubs';
import { Refusal } from '@goodcheck/contracts/refusals';
import { QueryObserver } from '@tanstack/query-core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';

export const chosenHub = z.object({ hubId: z.string().nullable().catch(null) });

interface LiveHubState {
  hubId: string | null;
  /** Null until the chosen hub has been read once on this device. */
  hub: Hub | null;
}

/** The one hub that the radio is on. */
export interface LiveHub {
  state: Store<LiveHubState>;
  open: (hubId: string) => void;
  /** Takes in a hub that a write has just returned. */
  remember: (hub: Hub) => void;
}

export function createLiveHub(
  base: Base,
  chosen: StoreApi<z.infer<typeof chosenHub>>,
  cloud: Link,
): LiveHub {
  const { queries, notices } = base;
  const hubQuery = (id: string) => queries.of(getHub, { params: { id } });
  const options = () => {
    const { hubId } = chosen.getState();
    return { ...hubQuery(hubId ?? ''), enabled: hubId !== null };
  };
  const observer = new QueryObserver(queries.client, options());
  const read = () => ({ ...chosen.getState(), hub: observer.getCurrentResult().data ?? null });
  const state = createStore<LiveHubState>(read);

  function leave({ hubId, hub }: LiveHubState) {
    if (hubId === null) return;
    chosen.setState({ hubId: null });
    queries.client.removeQueries({ queryKey: hubQuery(hubId).queryKey });
    if (hub) notices.show({ tone: 'warning', text: `You are no longer in ${hub.name}.` });
  }

  base.onStop(
    observer.subscribe(({ data, error }) => {
      if (error instanceof Refusal && error.code === 'not_found') leave(state.getState());
      else if (data !== state.getState().hub) state.setState(read());
    }),
    chosen.subscribe(() => {
      observer.setOptions(options());
      state.setState(read());
    }),
    cloud.on('hub.changed', () => void queries.refresh(getHub, listHubs)),
  );

  return {
    state,
    open: (hubId) => chosen.setState({ hubId }),
    remember(hub) {
      queries.client.setQueryData(hubQuery(hub.id).queryKey, hub);
      void queries.refresh(listHubs);
    },
  };
}
