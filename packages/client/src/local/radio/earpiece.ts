import { isFrame, transmissionOf } from '@goodcheck/contracts/frame';
import type { ServerEvent } from '@goodcheck/contracts/realtime';
import type { Base } from '../../station/base';
import { perPeer, type Peer, type Peers } from '../peers';

/** Frames can overtake their claim. This many wait for it, by sender. */
const MOST_EARLY = 16;

type Floor = ServerEvent<'floor.state'>;

/**
 * Hands peers' frames to the voice engine, each only if its sender is the talker whose name is
 * shown. Gives the function that takes each floor that is shown.
 */
export function createEarpiece(base: Base, peers: Peers): (floor: Floor, isPeers: boolean) => void {
  const { transceiver } = base.ports;
  /** Kept after the release, which can overtake the last frames. */
  const lastTaken = new Map<string, Floor>();
  const early = perPeer<Uint8Array[]>(() => []);
  let hasSteered = false;

  function take(peer: Peer, frame: Uint8Array) {
    const isSenders = ({ talkerId, transmission }: Floor) =>
      talkerId === peer.userId && transmission === transmissionOf(frame);
    if ([...lastTaken.values()].some(isSenders)) transceiver.command({ type: 'frame', frame });
    else if (early(peer).push(frame) > MOST_EARLY) early(peer).shift();
  }

  base.onStop(
    peers.on('frame', ({ peer, bytes }) => {
      if (isFrame(bytes)) take(peer, bytes);
    }),
  );

  return (floor, isPeers) => {
    if (floor.talkerId) lastTaken.set(floor.channelId, floor);
    // The engine follows the server by itself. Once told otherwise, it needs the last word from here.
    hasSteered ||= isPeers;
    if (!hasSteered) return;
    transceiver.command({ type: 'floor', state: floor });
    for (const peer of peers.state.getState().inReach)
      if (peer.userId === floor.talkerId)
        for (const frame of early(peer).splice(0)) take(peer, frame);
  };
}
