import { channelsOpenTo } from '@goodcheck/rules/access';
import type { Base } from '../../station/base';
import { perPeer, type Peers } from '../peers';
import type { Claim } from './settle';

/** Follows what each peer says of its presses. Gives the function that lists those in force. */
export function followClaims(base: Base, peers: Peers, onChange: () => void): () => Claim[] {
  const { clock } = base.ports;
  const latest = perPeer<{ turn: number; claim?: Claim }>(() => ({ turn: 0 }));
  const all = () => peers.state.getState().inReach.flatMap((peer) => latest(peer).claim ?? []);

  base.onStop(
    peers.on('floor.request', ({ type, peer, ...press }) => {
      const known = latest(peer);
      const now = clock.now();
      if (known.claim?.turn === press.turn) known.claim.heardAt = now;
      const { roster } = peers.state.getState();
      if (!roster || press.turn <= known.turn) return;
      // Frames name only their transmission, so its number stays with whoever had it first.
      if (all().some(({ transmission }) => transmission === press.transmission)) return;
      const { deviceId, userId } = peer;
      const channelId =
        press.channelId ??
        channelsOpenTo(roster, userId, now).find(({ readOnly }) => !readOnly)?.id ??
        '';
      known.turn = press.turn;
      known.claim = { ...press, channelId, deviceId, userId, startedAt: now, heardAt: now };
      onChange();
    }),
    peers.on('floor.release', ({ peer, turn }) => {
      if (turn < latest(peer).turn) return;
      Object.assign(latest(peer), { turn, claim: undefined });
      onChange();
    }),
  );

  // A press that the server may refuse must not be heard by those whom the server can tell.
  return () => all().filter(({ viaServer }) => !(viaServer && peers.state.getState().cloud));
}
