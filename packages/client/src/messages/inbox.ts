import { listHubs } from '@goodcheck/contracts/hubs';
import { listChanges, listThreads, markRead, type Message } from '@goodcheck/contracts/messages';
import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { threadIdOf } from '@goodcheck/rules/threads';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { explain } from '../core/notices';
import { isPassing, retryDelayMs } from '../core/retry';
import { createSignal, type Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import {
  messagesIn,
  threadIn,
  unreadOf,
  withMessages,
  withRead,
  withThreadList,
  type History,
} from './history';

/** A step of the cursor that no event brought is usually a message for other people. */
const GAP_CHECK_MS = 5 * SECOND;

/** Keeps the history level with the server: by events while the socket is up, by cursor after. */
export interface Inbox {
  /** Why the last catch-up failed. */
  state: Store<{ error: string | null }>;
  catchUp: () => void;
  /** Marks all of a thread as read, here at once and on the server when it can be reached. */
  read: (threadId: string) => void;
  /** Unread messages from others, each when it first reaches this device. */
  onNew: Listen<Message>;
}

export function createInbox(base: Base, link: Link, history: StoreApi<History>): Inbox {
  const { api, queries, userId } = base;
  const state = createStore<{ error: string | null }>(() => ({ error: null }));
  const arrivals = createSignal<Message>();
  const alarm = createAlarm(base.ports.clock);
  /** Raised to give up on the catch-up that is under way, which may hang on a dead connection. */
  let round = 0;
  let failures = 0;
  /** No catch-up is under way or due. */
  let idle = false;
  /** The highest revision that an event has brought since the last catch-up began. */
  let heard = 0;
  /** What a catch-up has found new, by id. It is told in order at the end. */
  const missed = new Map<string, Message>();
  /** The hub has just been opened. What came while it was not live was told then. */
  let entering = false;

  function isNew(message: Message) {
    const all = history.getState();
    if (message.senderId === userId) return false;
    if (message.hubId !== all.hubId) return true;
    const { seq } = message;
    const thread = threadIn(all, threadIdOf(message, userId));
    return seq > thread.readSeq && messagesIn(thread, { from: seq, to: seq }).length === 0;
  }

  function sendReadMark(threadId: string) {
    const thread = threadIn(history.getState(), threadId);
    const last = thread.messages.findLast(({ seq }) => seq <= thread.readSeq);
    // A mark that is lost is sent again by the next catch-up.
    if (last) api.call(markRead, { params: { id: last.id } }).catch(() => undefined);
  }

  async function fetchMissed(id: string, current: () => boolean) {
    const { cursor: since, listed } = history.getState();
    const note = (messages: Message[]) => {
      for (const each of messages)
        if (listed && each.seq > since && isNew(each)) missed.set(each.id, each);
    };

    const list = await api.call(listThreads, { params: { id } });
    if (!current()) return;
    note(list.items.filter(({ unread }) => unread > 0).map(({ last }) => last));
    history.setState((all) => withThreadList(all, list, since));
    for (const { id: threadId, readSeq } of list.items) {
      if (threadIn(history.getState(), threadId).readSeq > readSeq) sendReadMark(threadId);
    }

    for (let { cursor } = history.getState(); cursor < list.cursor;) {
      const page = await api.call(listChanges, { params: { id }, query: { cursor: `${cursor}` } });
      if (!current()) return;
      note(page.items);
      cursor = page.cursor;
      history.setState((all) => ({ ...withMessages(all, page.items), cursor }));
    }
    failures = 0;
    state.setState({ error: null });
    if (!entering) [...missed.values()].sort((a, b) => a.seq - b.seq).forEach(arrivals.emit);
    missed.clear();
    entering = false;
    idle = true;
    checkForGap();
  }

  function checkForGap() {
    if (!idle || heard <= history.getState().cursor) return;
    idle = false;
    alarm.set(GAP_CHECK_MS, catchUp);
  }

  function abandon() {
    round++;
    idle = false;
    heard = 0;
    alarm.clear();
  }

  function catchUp() {
    abandon();
    const { hubId } = history.getState();
    if (hubId === null) return;
    const own = round;
    const current = () => own === round && hubId === history.getState().hubId;
    fetchMissed(hubId, current).catch((error: unknown) => {
      if (!current()) return;
      state.setState({ error: explain(error) });
      if (isPassing(error)) alarm.set(retryDelayMs(failures++), catchUp);
    });
  }

  function receive({ type, ...message }: Message & { type: string }) {
    const fresh = type === 'message.new' && isNew(message);
    if (message.hubId === history.getState().hubId) {
      history.setState((all) => ({
        ...withMessages(all, [message]),
        cursor: message.revision === all.cursor + 1 ? message.revision : all.cursor,
      }));
      heard = Math.max(heard, message.revision);
      checkForGap();
    }
    if (fresh) arrivals.emit(message);
  }

  base.onStart(catchUp);
  base.onStop(
    abandon,
    link.on('ready', catchUp),
    link.on('author.deleted', catchUp),
    link.on('hub.changed', ({ hubId }) => {
      if (hubId === history.getState().hubId) catchUp();
    }),
    history.subscribe((next, previous) => {
      if (next.hubId === previous.hubId) return;
      entering = true;
      catchUp();
    }),
    link.on('message.new', receive),
    link.on('message.changed', receive),
    link.on('thread.read', ({ hubId, threadId, seq }) => {
      history.setState((all) => (hubId === all.hubId ? withRead(all, threadId, seq) : all));
      void queries.refresh(listHubs);
    }),
    link.on('message.new', () => void queries.refresh(listHubs)),
  );

  return {
    state,
    catchUp,
    onNew: arrivals.listen,
    read(threadId) {
      const thread = threadIn(history.getState(), threadId);
      const last = thread.messages.at(-1);
      if (!last || unreadOf(thread, userId).count === 0) return;
      history.setState((all) => withRead(all, threadId, last.seq));
      sendReadMark(threadId);
    },
  };
}
