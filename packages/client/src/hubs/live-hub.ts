import { getOwnPlan } from '@goodcheck/contracts/billing';
import { getHub, listHubs, type Hub } from '@goodcheck/contracts/hubs';
import { listInvites } from '@goodcheck/contracts/invites';
import type { Roster } from '@goodcheck/contracts/roster';
import { findMember } from '@goodcheck/rules/access';
import { hubView } from '@goodcheck/rules/hub-view';
import { QueryObserver } from '@tanstack/query-core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Api } from '../core/api';
import type { Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import { watchForLosses, type IsLost } from './losses';

export const chosenHub = z.object({ hubId: z.string().nullable().catch(null) });

interface LiveHubState {
  hubId: string | null;
  /** Null until the chosen hub has been read once on this device. */
  hub: Hub | null;
  /** That first reading is under way. */
  opening: boolean;
}

/** The one hub that the radio is on. */
export interface LiveHub {
  state: Store<LiveHubState>;
  open: (hubId: string) => void;
  /** Takes in a hub that a write has just returned. */
  remember: (hub: Hub) => void;
  /** Makes a change to a hub, and resolves once the screens' data shows it. */
  change: Api['call'];
  /** Takes in a newer roster that a peer has brought. */
  adopt: (roster: Roster) => void;
  /** The user has lost a hub or a channel, live or not. Whoever keeps anything of it lets that go. */
  onLoss: Listen<IsLost>;
}

export function createLiveHub(
  base: Base,
  chosen: StoreApi<z.infer<typeof chosenHub>>,
  cloud: Link,
): LiveHub {
  const { api, queries, notices } = base;
  const hubQuery = (id: string) => queries.of(getHub, { params: { id } });
  const options = () => {
    const { hubId } = chosen.getState();
    return { ...hubQuery(hubId ?? ''), enabled: hubId !== null };
  };
  const observer = new QueryObserver(queries.client, options());
  const reread = () => queries.refresh(getHub, listHubs, listInvites, getOwnPlan);
  const read = () => {
    const { hubId } = chosen.getState();
    const { data: hub = null, isFetched } = observer.getCurrentResult();
    return { hubId, hub, opening: hubId !== null && !isFetched };
  };
  const state = createStore<LiveHubState>(read);
  const onLoss = watchForLosses(base, cloud, chosen);

  base.onStop(
    onLoss((isLost) => {
      const { hubId, hub } = state.getState();
      if (!isLost({ hubId })) return;
      chosen.setState({ hubId: null });
      if (hub) notices.show({ tone: 'warning', text: `You are no longer in ${hub.name}.` });
    }),
    observer.subscribe(() => {
      if (!shallow(read(), state.getState())) state.setState(read());
    }),
    chosen.subscribe(() => {
      observer.setOptions(options());
      state.setState(read());
    }),
    cloud.on('hub.changed', () => void reread()),
  );

  return {
    state,
    onLoss,
    open: (hubId) => chosen.setState({ hubId }),
    remember(hub) {
      queries.client.setQueryData(hubQuery(hub.id).queryKey, hub);
      void queries.refresh(listHubs, getOwnPlan);
    },
    adopt(roster) {
      const member = findMember(roster, base.userId);
      const view = member && hubView(roster, member, base.ports.clock.now());
      queries.client.setQueryData(
        hubQuery(roster.hubId).queryKey,
        (hub) => hub && { ...hub, ...view },
      );
    },
    async change(endpoint, ...input) {
      const result = await api.call(endpoint, ...input);
      await reread();
      return result;
    },
  };
}
