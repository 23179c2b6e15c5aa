import type { Presence } from '@goodcheck/contracts/presence';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openSavedStore, type Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';

const savedChoice = z.object({
  busy: z.boolean().catch(false),
  /** The server has yet to confirm it. */
  unsent: z.boolean().catch(false),
});

export interface CrewPresence {
  /** The live hub's members by user id, as far as the link has told of them. */
  state: Store<Partial<Record<string, Presence>>>;
  choice: Store<{ busy: boolean }>;
  setBusy: (busy: boolean) => void;
}

export async function openPresence(
  base: Base,
  link: Link,
  liveHub: LiveHub,
): Promise<CrewPresence> {
  const state = createStore<Record<string, Presence>>(() => ({}));
  const choice = await openSavedStore(base.storage, 'presence', savedChoice);

  const sendChoice = () =>
    link.send({ type: 'presence.set', state: choice.getState().busy ? 'busy' : 'online' });

  function followOwn({ busyByChoice }: Presence) {
    const { busy, unsent } = choice.getState();
    if (!unsent || busy === busyByChoice) choice.setState({ busy: busyByChoice, unsent: false });
  }

  base.onStop(
    link.on('presence.update', ({ type, ...presence }) => {
      if (presence.hubId !== liveHub.state.getState().hubId) return;
      state.setState({ [presence.userId]: presence });
      if (presence.userId === base.userId && presence.mode === 'cloud') followOwn(presence);
    }),
    link.state.subscribe(({ mode }, before) => {
      if (mode === before.mode) return;
      if (mode === 'local' || choice.getState().unsent) sendChoice();
    }),
    liveHub.state.subscribe((next, before) => {
      if (next.hubId !== before.hubId) state.setState({}, true);
    }),
  );

  return {
    state,
    choice,
    setBusy(busy) {
      choice.setState({ busy, unsent: true });
      sendChoice();
    },
  };
}
