import type { PeerEvent } from '@goodcheck/contracts/peers';
import { findMember } from '@goodcheck/rules/access';
import { every, MINUTE } from '@goodcheck/rules/clock';
import { admits } from '@goodcheck/rules/passes';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { byType, createSignal } from '../../core/signal';
import type { LiveHub } from '../../hubs/live-hub';
import type { Link } from '../../link/link';
import type { Base } from '../../station/base';
import { perPeer, type Peer, type PeerNews, type Peers, type PeersState } from '../peers';
import { createGreeter } from './greeter';
import { createHandshake } from './handshake';
import { createLinks } from './links';
import { meetOnLan } from './meet-on-lan';
import { meetThroughServer } from './meet-through-server';
import { openWallet } from './wallet';

/** Keeps a link to each device of the live hub on this network, for as long as its pass holds. */
export async function openMesh(base: Base, cloud: Link, liveHub: LiveHub): Promise<Peers> {
  const { clock, newId, lan } = base.ports;
  const deviceId = newId();
  const wallet = await openWallet(base, cloud, liveHub);
  const news = createSignal<PeerNews>();
  const on = byType(news.listen);
  const links = createLinks(base.ports, news.emit, review);
  const exchanged = perPeer<{ told?: PeerEvent; rosterVersion: number }>(() => ({
    rosterVersion: Infinity,
  }));
  const hasCloud = () => cloud.state.getState().mode === 'cloud';
  let stopped = false;

  function credentials() {
    const own = wallet.state.getState().credentials;
    return own && !stopped && admits(own.roster, own.pass, clock.now()) ? own : undefined;
  }

  function read(): PeersState {
    const roster = credentials()?.roster;
    const inReach = [...links.made.values()]
      .filter(({ peer, isUp }) => isUp() && roster && findMember(roster, peer.userId))
      .map(({ peer }) => peer);
    return { cloud: hasCloud(), roster, inReach };
  }
  const state = createStore(read);

  function update(peer: Peer) {
    const own = credentials();
    if (!own) return;
    const known = exchanged(peer);
    const told = {
      type: 'peer.state',
      cloud: hasCloud(),
      rosterVersion: own.roster.version,
    } as const;
    if (!shallow(told, known.told)) peer.send(told);
    known.told = told;
    if (known.rosterVersion >= told.rosterVersion) return;
    known.rosterVersion = told.rosterVersion;
    peer.send({ type: 'peer.roster', roster: own.papers.roster });
  }

  function review() {
    if (stopped) return;
    const roster = credentials()?.roster;
    for (const { peer, pass, close } of links.made.values()) {
      if (roster && admits(roster, pass, clock.now())) update(peer);
      else close();
    }
    state.setState(read());
  }

  base.onStop(
    links.closeAll,
    () => (stopped = true),
    every(clock, MINUTE, review),
    wallet.state.subscribe(review),
    cloud.state.subscribe(review),
    on('peer.state', ({ peer, ...theirs }) => {
      peer.cloud = theirs.cloud;
      exchanged(peer).rosterVersion = theirs.rosterVersion;
      review();
    }),
    on('peer.roster', ({ roster }) => {
      // The server's own word is the newest, even if a restored backup has set its version back.
      if (!hasCloud()) wallet.consider(roster);
    }),
  );

  const greeter = createGreeter(clock, wallet.signer, deviceId);
  base.onStop(greeter.stop);
  const handshake = createHandshake({ deviceId, links, greeter, credentials, onVouched: update });
  meetThroughServer(base, cloud, { handshake, state, deviceKey: wallet.signer.publicKey });
  if (lan) meetOnLan(base, lan, handshake, state);
  return { deviceId, state, on };
}
