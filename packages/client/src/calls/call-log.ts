import { listCalls, type Call } from '@goodcheck/contracts/calls';
import { z } from 'zod';
import { openSavedStore, type Store } from '../core/store';
import type { Link } from '../link/link';
import type { Notifications } from '../push/notifications';
import type { Base } from '../station/base';
import { isMissedBy } from './call-state';
import { callNames } from './ringer';

const NOTIFICATION_ID = 'missed call';

const seenCalls = z.object({
  /** When the newest call that the user has seen listed was started. */
  seenUpTo: z.string().catch(''),
});

export interface CallLog {
  state: Store<z.infer<typeof seenCalls>>;
  markSeen: (newest: Call) => void;
}

/** Keeps the list of calls fresh, and tells of missed ones. */
export async function openCallLog(
  base: Base,
  link: Link,
  notifications: Notifications,
): Promise<CallLog> {
  const state = await openSavedStore(base.storage, 'calls', seenCalls);

  base.onStop(
    link.on('call.state', (call) => {
      if (!call.endedAt) return;
      void base.queries.refresh(listCalls);
      if (!isMissedBy(call, base.userId)) return;
      notifications.raise({
        id: NOTIFICATION_ID,
        kind: 'message',
        title: call.callerName,
        body: `Missed ${callNames[call.kind]}`,
        opens: { tab: 'Calls' },
      });
    }),
  );

  return {
    state,
    markSeen({ startedAt }) {
      state.setState({ seenUpTo: startedAt });
      notifications.withdraw(NOTIFICATION_ID);
    },
  };
}
