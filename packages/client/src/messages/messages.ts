import { addReaction, removeReaction, type Message } from '@goodcheck/contracts/messages';
import type { Cancel } from '@goodcheck/rules/clock';
import { threadIdOf } from '@goodcheck/rules/threads';
import { explain } from '../core/notices';
import type { Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import { runCourier } from '../local/messages/courier';
import { openNearby, type Nearby } from '../local/messages/nearby';
import type { Peers } from '../local/peers';
import type { Base } from '../station/base';
import { openDrafts, type Drafts } from './drafts';
import { withMessages, type History } from './history';
import { createInbox, type Inbox } from './inbox';
import { openOutbox, type Outbox } from './outbox';
import { createPhotos, type Photos } from './photos';
import { openSavedHistory } from './saved-history';
import { createSearch, type Search } from './search';
import { createThreadView, type ThreadView } from './thread-view';

export interface Messages {
  /** The live hub's. */
  history: Store<History>;
  inbox: Pick<Inbox, 'state' | 'catchUp'>;
  outbox: Outbox;
  /** What peers have sent, and the server has not yet. */
  nearby: Nearby['state'];
  drafts: Drafts;
  photos: Photos;
  search: Search;
  view: (place: { hubId: string; threadId: string; at?: number }) => ThreadView;
  /** Until cancelled, a thread's newest end is on screen: it is read whenever the app is in front. */
  watch: (threadId: string) => Cancel;
  /** Until cancelled, older messages stay in memory, since the user may be reading them. */
  hold: () => Cancel;
  toggleReaction: (message: Message, emoji: string) => Promise<void>;
  /**
   * Each new message from someone else, once: live from any of the user's hubs, and after an outage
   * what the live hub missed. `onScreen` is true if the user is looking at its thread.
   */
  onArrival: Listen<{ message: Message; threadId: string; onScreen: boolean }>;
}

export async function openMessages(
  base: Base,
  link: Link,
  liveHub: LiveHub,
  peers: Peers,
): Promise<Messages> {
  const { api, userId } = base;
  let holds = 0;
  const history = await openSavedHistory(base, liveHub, () => holds > 0);
  const take = (message: Message) => history.setState((all) => withMessages(all, [message]));
  const inbox = createInbox(base, link, history);
  const photos = createPhotos(base);
  const outbox = await openOutbox(base, link, liveHub, photos, take);
  const nearby = await openNearby(base, peers, liveHub, history, inbox);
  runCourier(base, peers, outbox);
  const watched = new Set<{ threadId: string }>();

  const threadsOnScreen = () =>
    base.ports.isInFront() ? [...watched].map(({ threadId }) => threadId) : [];
  function readWatched() {
    for (const { read } of [inbox, nearby]) threadsOnScreen().forEach(read);
  }
  base.onStop(
    history.subscribe(readWatched),
    nearby.state.subscribe(readWatched),
    base.ports.onForeground(readWatched),
  );

  return {
    history,
    inbox,
    photos,
    outbox,
    nearby: nearby.state,
    drafts: await openDrafts(base, liveHub),
    search: createSearch(api, link, history),
    view: (place) => createThreadView(api, history, place),
    watch(threadId) {
      const watcher = { threadId };
      watched.add(watcher);
      readWatched();
      return () => watched.delete(watcher);
    },
    hold() {
      holds++;
      return () => holds--;
    },
    async toggleReaction({ id, reactions }, emoji) {
      const chosen = reactions.some((each) => each.userId === userId && each.emoji === emoji);
      try {
        take(await api.call(chosen ? removeReaction : addReaction, { params: { id, emoji } }));
      } catch (error) {
        base.notices.show({ tone: 'warning', text: explain(error) });
      }
    },
    onArrival: (listener) =>
      nearby.onNew((message) => {
        const threadId = threadIdOf(message, userId);
        const here = message.hubId === history.getState().hubId;
        listener({ message, threadId, onScreen: here && threadsOnScreen().includes(threadId) });
      }),
  };
}
