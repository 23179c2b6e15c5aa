import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { channelAccess } from '@goodcheck/rules/access';
import type { Base } from '../station/base';
import { directPeers, perPeer, type Peers } from './peers';

/** Carries cameras' reports between peers. Gives the function that sends this device's own. */
export function shareTally(
  base: Base,
  peers: Peers,
  emit: (event: ServerEvent) => void,
): (event: ClientEvent<'tally.report' | 'tally.unlink'>) => void {
  const linked = perPeer<{ cameraId?: string }>(() => ({}));

  base.onStop(
    peers.on('tally.report', ({ peer, ...report }) => {
      linked(peer).cameraId = report.cameraId;
      emit({ ...report, type: 'tally.state', reporterId: peer.userId });
    }),
    peers.on('tally.unlink', ({ peer }) => {
      const { cameraId } = linked(peer);
      if (cameraId) emit({ type: 'tally.unlinked', cameraId, reporterId: peer.userId });
    }),
  );

  return (event) => {
    const state = peers.state.getState();
    for (const peer of directPeers(state)) {
      const isHidden = (channelId: string | null) =>
        !state.roster ||
        channelAccess(state.roster, peer.userId, channelId ?? '', base.ports.clock.now()) ===
          'none';
      peer.send(
        event.type === 'tally.report' && isHidden(event.channelId)
          ? { ...event, channelId: null }
          : event,
      );
    }
  };
}
