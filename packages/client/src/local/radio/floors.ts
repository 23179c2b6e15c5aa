import { transmissionOf } from '@goodcheck/contracts/frame';
import type { PeerEvent } from '@goodcheck/contracts/peers';
import type { ClientEvent } from '@goodcheck/contracts/realtime';
import { channelAccess } from '@goodcheck/rules/access';
import { createAlarm, every, type Cancel } from '@goodcheck/rules/clock';
import {
  isHeardOn,
  requestFloor,
  type Hold,
  type Ruling,
  type Verdict,
} from '@goodcheck/rules/floor';
import { byType } from '../../core/signal';
import type { Base } from '../../station/base';
import type { Peer, Peers } from '../peers';
import { followClaims } from './claims';
import type { Postures } from './postures';
import { settleFloors, type Claim } from './settle';

/** A claim is repeated this often, so that a lost packet delays agreement by no more. */
const BEAT_MS = 80;
/** A claim is granted once a rival's would have had this long to arrive. Its frames do not wait. */
const CONTEST_MS = 60;

export interface OwnClaim extends Claim {
  granted: boolean;
  heardBy: Set<string>;
}

/** The floor with no referee: each device says what it is pressing, and rules on all that it hears. */
export interface Floors {
  /** False if the press is refused already. */
  request: (press: ClientEvent<'floor.request'>) => boolean;
  release: (transmission?: number) => void;
  own: () => OwnClaim | undefined;
  /** Those of other devices. */
  holds: () => Hold[];
  review: () => void;
}

interface Listener {
  onVerdict: (verdict: Verdict['event']) => void;
  onChange: () => void;
}

const numbersOf = (holds: Hold[]) => holds.map(({ transmission }) => transmission).join();

export function createFloors(
  base: Base,
  peers: Peers,
  postures: Postures,
  listener: Listener,
): Floors {
  const { clock, transceiver } = base.ports;
  const { deviceId } = peers;
  const claimsOfPeers = followClaims(base, peers, review);
  const refusing = createAlarm(clock);
  let own: OwnClaim | undefined;
  let turn = 0;
  let holds: Hold[] = [];
  /** Those who have been told of the claim, and those who are sent its frames. */
  const told = new Set<Peer>();
  let listeners: Peer[] = [];
  let stopBeating: Cancel | undefined;

  const ownVerdict = (ruling?: Ruling) =>
    ruling?.verdicts.findLast((verdict) => verdict.deviceId === deviceId)?.event;

  /** Where the server is asked, it alone judges access, plan and time. */
  const ends = (verdict: Verdict['event'], { viaServer }: Claim) =>
    verdict.type !== 'floor.granted' && (!viaServer || 'talkerName' in verdict);

  function audienceOf({ channelId, allCall, viaServer }: Claim) {
    const { roster, inReach } = peers.state.getState();
    const mayHear = ({ userId }: Peer) =>
      allCall || (roster && channelAccess(roster, userId, channelId, clock.now()) === 'talk');
    return inReach.filter((peer) => mayHear(peer) && !(viaServer && peer.cloud));
  }

  function announce(claim: Claim) {
    const { transmission, latch = false, allCall = false, viaServer } = claim;
    const channelId = allCall ? null : claim.channelId;
    const event: PeerEvent = {
      type: 'floor.request',
      channelId,
      transmission,
      latch,
      allCall,
      turn,
      viaServer,
    };
    for (const peer of audienceOf(claim)) {
      if (!told.has(peer)) peer.send(event);
      told.add(peer);
      peer.toss(event);
    }
  }

  function release(transmission = own?.transmission) {
    if (!own || own.transmission !== transmission) return;
    own = undefined;
    for (const peer of told)
      for (const lane of [peer.toss, peer.send]) lane({ type: 'floor.release', turn });
    told.clear();
    review();
  }

  function shareFrames(claim: Claim | undefined) {
    const before = listeners.length;
    listeners = claim
      ? audienceOf(claim).filter((peer) => isHeardOn(claim, postures.of(peer).hears))
      : [];
    if (listeners.length !== before)
      transceiver.command({ type: 'shareFrames', peers: listeners.length });
  }

  function keepBeat(needed: boolean) {
    if (needed) stopBeating ??= every(clock, BEAT_MS, beat);
    else {
      stopBeating?.();
      stopBeating = undefined;
    }
  }

  function beat() {
    const before = numbersOf(holds);
    judge();
    if (numbersOf(holds) !== before) listener.onChange();
    if (own) announce(own);
  }

  /** A link can be lost with the mode staying Local: the last peer's, or a flapping server's. */
  function cutIfStranded({ transmission, viaServer, latch }: Claim): Verdict['event'] | undefined {
    const { cloud, inReach } = peers.state.getState();
    const isLeftAlone = inReach.length === 0 && (viaServer || told.size > 0);
    if (cloud || !(isLeftAlone || (viaServer && latch))) return undefined;
    return { type: 'floor.cut', transmission, reason: 'silence' };
  }

  function review() {
    judge();
    listener.onChange();
  }

  function judge() {
    const { roster, cloud } = peers.state.getState();
    const now = clock.now();
    const claim = own;
    const stranded = claim && cutIfStranded(claim);
    if (claim && !cloud) claim.viaServer = false;
    // Frames are reported only while somebody is sent them.
    if (claim && listeners.length === 0) claim.heardAt = now;
    const others = claimsOfPeers();
    const ruling = roster && settleFloors(claim ? [claim, ...others] : others, roster, now);
    holds = ruling?.holds.filter((hold) => hold.deviceId !== deviceId) ?? [];
    shareFrames(claim);
    const isOnAir = claim !== undefined && (!claim.viaServer || audienceOf(claim).length > 0);
    keepBeat(isOnAir || others.length > 0);

    const verdict = stranded ?? ownVerdict(ruling);
    if (claim && verdict && ends(verdict, claim)) {
      release();
      listener.onVerdict(verdict);
    } else if (
      claim &&
      verdict &&
      !claim.viaServer &&
      !claim.granted &&
      now - claim.startedAt >= CONTEST_MS
    ) {
      claim.granted = true;
      listener.onVerdict(verdict);
    }
  }

  base.onStop(
    refusing.clear,
    () => keepBeat(false),
    peers.on('floor.heard', ({ peer, transmission }) => {
      if (own?.transmission !== transmission) return;
      own.heardBy.add(peer.userId);
      listener.onChange();
    }),
    byType(transceiver.onReport)('frame', ({ frame }) => {
      if (!own || transmissionOf(frame) !== own.transmission) return;
      own.heardAt = clock.now();
      for (const peer of listeners) peer.toss(frame);
    }),
  );

  return {
    own: () => own,
    holds: () => holds,
    review,
    release,
    request({ type, transmission = 0, ...wish }) {
      release();
      const { roster, cloud: viaServer } = peers.state.getState();
      const now = clock.now();
      const press = { ...wish, transmission, deviceId, userId: base.userId };
      const claim = { ...press, turn: ++turn, viaServer, startedAt: now, heardAt: now };
      const verdict = ownVerdict(roster && requestFloor(holds, roster, press, now));
      if (verdict && ends(verdict, claim)) {
        // As from a server, the answer comes after the press that asked has run its course.
        refusing.set(0, () => listener.onVerdict(verdict));
        return false;
      }
      own = { ...claim, granted: false, heardBy: new Set() };
      announce(own);
      review();
      return true;
    },
  };
}
