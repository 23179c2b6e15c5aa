import { withNearbyUnread } from '@goodcheck/client/local/messages/nearby';
import { conversationsOf } from '@goodcheck/client/messages/conversations';
import { isIn } from '@goodcheck/client/messages/drafts';
import { threadIn, unreadOf } from '@goodcheck/client/messages/history';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../shell/context';

/** In all of the live hub's threads. */
export function useUnreadCount(): number {
  const hub = useHub();
  const { history, nearby } = useStation().messages;
  const heard = useStore(nearby).messages;
  return useStore(history, (all) =>
    conversationsOf(
      hub,
      all,
      heard.map(({ threadId }) => threadId),
    ).reduce((sum, { threadId }) => {
      const stored = unreadOf(threadIn(all, threadId), all.userId);
      return (
        sum +
        withNearbyUnread(stored, heard.filter(isIn({ hubId: hub.id, threadId })), all.userId).count
      );
    }, 0),
  );
}
