import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStation } from '../../shell/context';

/** The mode, and the other members whom this device reaches with no server. */
export function useNetwork() {
  const { link, peers, userId } = useStation();
  const { mode } = useStore(link.state);
  const inReach = useStore(
    peers.state,
    useShallow((state) =>
      [...new Set(state.inReach.map((peer) => peer.userId))].filter((id) => id !== userId),
    ),
  );
  return { mode, inReach, alone: mode === 'local' && inReach.length === 0 };
}
