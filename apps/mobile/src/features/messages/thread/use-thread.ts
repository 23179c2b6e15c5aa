import { isIn } from '@goodcheck/client/messages/drafts';
import { messagesIn, threadIn, unreadOf } from '@goodcheck/client/messages/history';
import { rowsOf } from '@goodcheck/client/messages/rows';
import { hasMore, spanShown } from '@goodcheck/client/messages/thread-view';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../../shell/context';

/**
 * A thread's rows, opened at the message `seq`, or else at the first unread one. What arrives while
 * the user has scrolled `away` from the newest stays unread.
 */
export function useThread(threadId: string, seq: number | undefined, away: boolean) {
  const { messages, userId } = useStation();
  const hubId = useHub().id;
  const thread = threadIn(useStore(messages.history), threadId);
  const { queue } = useStore(messages.outbox.state);
  const nearby = useStore(messages.nearby).messages;

  const unread = unreadOf(thread, userId).count;
  const [unreadFrom] = useState(() => (unread > 0 ? thread.readSeq + 1 : undefined));
  const [at, setAt] = useState(seq ?? unreadFrom);
  const view = useMemo(
    () => messages.view({ hubId, threadId, at }),
    [messages, hubId, threadId, at],
  );
  useEffect(() => void view.open(), [view]);
  useEffect(() => messages.hold(), [messages]);

  const { excerpt, opening, error } = useStore(view.state);
  const { from, to } = spanShown(thread, excerpt);
  const hasNewer = hasMore({ from, to }, 'newer');
  const rows = useMemo(() => {
    const follows = hasNewer ? () => false : isIn({ hubId, threadId });
    const stored = messagesIn(thread, { from, to });
    return rowsOf(stored, queue.filter(follows), { userId, unreadFrom }, nearby.filter(follows));
  }, [thread, from, to, hasNewer, queue, nearby, hubId, threadId, userId, unreadFrom]);

  const watching = useIsFocused() && !hasNewer && !away;
  useEffect(
    () => (watching ? messages.watch(threadId) : undefined),
    [watching, messages, threadId],
  );

  return {
    rows,
    unread,
    /** Changes when the rows start again from another place. */
    at,
    opening,
    error,
    hasOlder: hasMore({ from, to }, 'older'),
    hasNewer,
    loadOlder: () => void view.extend('older'),
    loadNewer: () => void view.extend('newer'),
    reopenAtNewest: () => setAt(undefined),
  };
}
