import { isMissedBy } from '@goodcheck/client/calls/call-state';
import { listCalls } from '@goodcheck/contracts/calls';
import { useStore } from 'zustand';
import { useStation } from '../../shell/context';
import { useEndpoint } from '../../shell/use-endpoint';

/** Missed calls that the user has not yet seen listed. */
export function useMissedCount(): number {
  const { callLog, userId } = useStation();
  const { seenUpTo } = useStore(callLog.state);
  const calls = useEndpoint(listCalls).data?.items ?? [];
  return calls.filter((call) => isMissedBy(call, userId) && call.startedAt > seenUpTo).length;
}
