import { conversationsOf } from '@goodcheck/client/messages/conversations';
import { threadIn, unreadOf } from '@goodcheck/client/messages/history';
import { useStore } from 'zustand';
import { useHub, useStation } from '../../shell/context';

/** In all of the live hub's threads. */
export function useUnreadCount(): number {
  const hub = useHub();
  return useStore(useStation().messages.history, (all) =>
    conversationsOf(hub, all).reduce(
      (sum, { threadId }) => sum + unreadOf(threadIn(all, threadId), all.userId).count,
      0,
    ),
  );
}
