import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { channelAccess } from '@goodcheck/rules/access';
import type { Base } from '../../station/base';
import { perPeer, type Peer, type Peers } from '../peers';

/** How a device is set, as far as its user is allowed. */
export interface Posture {
  userId: string;
  /** Where its dial stands. Null while its radio is off. */
  channelId: string | null;
  hears: string[];
  busy: boolean;
}

type Setting = Omit<ClientEvent<'tune'>, 'type'> & Pick<ClientEvent<'presence.set'>, 'state'>;

/** Peers are kept up to date even with the server there, so that losing it costs no time. */
export interface Postures {
  set: (event: ClientEvent<'tune' | 'presence.set'>) => void;
  /** What this device asked to hear, whether or not the roster allows it. */
  tuned: () => string[];
  own: () => Posture;
  of: (peer: Peer) => Posture;
}

const unset = (): Setting => ({ channelId: null, monitored: [], state: 'online' });
const channelsOf = ({ channelId, monitored }: Setting) =>
  channelId ? [channelId, ...monitored] : monitored;

export function sharePostures(base: Base, peers: Peers, onChange: () => void): Postures {
  const own = unset();
  const theirs = perPeer(unset);
  const sent = perPeer(() => ({ text: '' }));

  function narrowed({ channelId, monitored, state }: Setting, userId: string): Setting {
    const { roster } = peers.state.getState();
    const isOpen = (id: string) =>
      roster && channelAccess(roster, userId, id, base.ports.clock.now()) === 'talk';
    return {
      channelId: channelId && isOpen(channelId) ? channelId : null,
      monitored: monitored.filter(isOpen),
      state,
    };
  }

  function postureOf(setting: Setting, userId: string): Posture {
    const allowed = narrowed(setting, userId);
    return {
      userId,
      channelId: allowed.channelId,
      hears: channelsOf(allowed),
      busy: allowed.state === 'busy',
    };
  }

  function share() {
    for (const peer of peers.state.getState().inReach) {
      const { state, ...tuning } = narrowed(own, peer.userId);
      const text = JSON.stringify([state, tuning]);
      if (sent(peer).text === text) continue;
      sent(peer).text = text;
      peer.send({ type: 'presence.set', state });
      peer.send({ type: 'tune', ...tuning });
    }
    onChange();
  }

  base.onStop(
    peers.state.subscribe(share),
    ...(['tune', 'presence.set'] as const).map((type) =>
      peers.on(type, ({ peer, ...event }) => {
        Object.assign(theirs(peer), event);
        onChange();
      }),
    ),
  );

  return {
    set(event) {
      Object.assign(own, event);
      share();
    },
    tuned: () => channelsOf(own),
    own: () => postureOf(own, base.userId),
    of: (peer) => postureOf(theirs(peer), peer.userId),
  };
}
