import { listThreadMessages, type Paging } from '@goodcheck/contracts/messages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../core/api';
import { explain } from '../core/notices';
import type { Store } from '../core/store';
import {
  reachesNewest,
  threadIn,
  withMessages,
  withSpan,
  type History,
  type Span,
  type Thread,
} from './history';

type Direction = Paging['toward'];

interface ViewState {
  /** Set while the view is somewhere in the past, with messages missing between it and the newest. */
  excerpt: Span | null;
  /** The messages around the opening place are still on their way. */
  opening: boolean;
  /** Why the last page could not be read. */
  error: string | null;
}

/** One screen's unbroken stretch of a thread, which grows at either end. */
export interface ThreadView {
  state: Store<ViewState>;
  /** Fetches what is around the opening place, if the device lacks it. */
  open: () => Promise<void>;
  extend: (toward: Direction) => Promise<void>;
}

/** The stretch on screen. It ends in `Infinity` when it takes in new messages. */
export const spanShown = (thread: Thread, excerpt: Span | null): Span =>
  excerpt && !reachesNewest(excerpt, thread) ? excerpt : { from: thread.from, to: Infinity };

export const hasMore = ({ from, to }: Span, toward: Direction): boolean =>
  toward === 'older' ? from > 1 : to < Infinity;

/** Opens at the message whose `seq` is `at`, or at the newest. */
export function createThreadView(
  api: Api,
  history: StoreApi<History>,
  { hubId, threadId, at = Infinity }: { hubId: string; threadId: string; at?: number },
): ThreadView {
  const thread = () => threadIn(history.getState(), threadId);
  const opening = at < thread().from;
  const state = createStore<ViewState>(() => ({
    excerpt: opening ? { from: at, to: at - 1 } : null,
    opening,
    error: null,
  }));
  const span = () => spanShown(thread(), state.getState().excerpt);
  const busy = new Set<Direction>();

  async function fetchPage(toward: Direction) {
    const end = toward === 'older' ? 'from' : 'to';
    const cursor = span()[end];
    const { items, next } = await api.call(listThreadMessages, {
      params: { id: hubId, threadId },
      query: { toward, cursor: `${cursor}` },
    });
    // The page joins on only if that end is still where it was.
    if (hubId !== history.getState().hubId || cursor !== span()[end]) return;
    const grown = { ...span(), [end]: Number(next ?? (toward === 'older' ? 0 : Infinity)) };
    history.setState((all) => withSpan(withMessages(all, items), threadId, grown));
    state.setState({ excerpt: reachesNewest(grown, thread()) ? null : grown, error: null });
  }

  async function extend(toward: Direction) {
    if (busy.has(toward) || !hasMore(span(), toward)) return;
    busy.add(toward);
    await fetchPage(toward).catch((error: unknown) => state.setState({ error: explain(error) }));
    busy.delete(toward);
  }

  return {
    state,
    extend,
    async open() {
      if (!opening) return;
      await extend('newer');
      // With no server, the newest messages are better than none.
      if (state.getState().error) state.setState({ excerpt: null });
      else await extend('older');
      state.setState({ opening: false });
    },
  };
}
