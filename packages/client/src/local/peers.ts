import type { PeerEvent } from '@goodcheck/contracts/peers';
import type { Roster } from '@goodcheck/contracts/roster';
import type { ListenByType } from '../core/signal';
import type { Store } from '../core/store';

/** Another device of the live hub, at the far end of one encrypted link. */
export interface Peer {
  deviceId: string;
  /** Proven by its pass. */
  userId: string;
  cloud: boolean;
  /** Arrives, and in order. Bytes are a part of a photo. */
  send: (message: PeerEvent | Uint8Array) => void;
  /** Arrives soon or never. Bytes are an audio frame. */
  toss: (message: PeerEvent | Uint8Array) => void;
}

export interface PeersState {
  /** This device's own socket is up. */
  cloud: boolean;
  /** The live hub's, while this device holds a valid pass for it. */
  roster: Roster | undefined;
  inReach: Peer[];
}

export type PeerNews = (
  PeerEvent | { type: 'frame'; bytes: Uint8Array } | { type: 'photo.part'; bytes: Uint8Array }
) & { peer: Peer };

export interface Peers {
  deviceId: string;
  state: Store<PeersState>;
  on: ListenByType<PeerNews>;
}

/** The peers that the server does not join this device to, since one of the two has lost it. */
export const directPeers = ({ cloud, inReach }: PeersState): Peer[] =>
  inReach.filter((peer) => !(cloud && peer.cloud));

/** What a part remembers of each peer. It starts afresh with each new link. */
export function perPeer<T>(start: () => T): (peer: Peer) => T {
  const known = new WeakMap<Peer, T>();
  return (peer) => {
    const value = known.get(peer) ?? start();
    known.set(peer, value);
    return value;
  };
}
