import { parseJson } from '@goodcheck/contracts/json';
import type { Pass } from '@goodcheck/contracts/passes';
import { peerEvent } from '@goodcheck/contracts/peers';
import { createAllowance } from '@goodcheck/rules/allowance';
import { SECOND } from '@goodcheck/rules/clock';
import type { ClientPorts } from '../../ports';
import type { Peer, PeerNews } from '../peers';
import { openWire, type Lane, type Wire } from './wire';

export const HANDSHAKE_MS = 10 * SECOND;
/** Three devices for each member of a full hub. */
const MOST_LINKS = 60;
/** For each lane. Photos both ways take 500 messages a second, and a whole outbox comes at once. */
const ALLOWANCE = { most: 5000, perSecond: 1000 };

export interface PeerLink {
  peer: Peer;
  pass: Pass;
  isUp: () => boolean;
  close: () => void;
}

/** A link in the making. */
export interface Attempt {
  wire: Wire;
  /** Names whoever has proved to be at the other end. Its first word then makes the link. */
  vouch: (pass: Pass) => Peer;
  close: () => void;
}

/** At most one link, and one attempt, for each device. An attempt that succeeds replaces the link. */
export interface Links {
  made: ReadonlyMap<string, PeerLink>;
  attempts: ReadonlyMap<string, Attempt>;
  /** `onOver` runs when the attempt has made its link, or failed to. */
  attempt: (deviceId: string, onOver?: () => void) => Attempt;
  closeAll: () => void;
}

export function createLinks(
  { clock, createPeerConnection }: ClientPorts,
  onNews: (news: PeerNews) => void,
  onChange: () => void,
): Links {
  const made = new Map<string, PeerLink>();
  const attempts = new Map<string, Attempt>();

  function attempt(deviceId: string, onOver?: () => void): Attempt {
    attempts.get(deviceId)?.close();
    if (made.size + attempts.size >= MOST_LINKS) throw new Error('Too many links');
    const spend = {
      sure: createAllowance(clock, ALLOWANCE),
      quick: createAllowance(clock, ALLOWANCE),
    };
    let link: PeerLink | undefined;

    function settle() {
      stopWaiting();
      onOver?.();
      return attempts.get(deviceId) === begun && attempts.delete(deviceId);
    }

    function close() {
      const wasMade = link !== undefined && made.get(deviceId) === link && made.delete(deviceId);
      if (settle() || wasMade) wire.close();
      if (wasMade) onChange();
    }

    function onData(lane: Lane, data: string | Uint8Array) {
      if (!link) return;
      if (lane === 'sure' && settle()) {
        made.get(deviceId)?.close();
        made.set(deviceId, link);
      }
      if (made.get(deviceId) !== link) return;
      if (!spend[lane](typeof data === 'string' ? data.length : 0)) {
        // A gap in the sure lane would go unnoticed, whereas a new link is told everything again.
        if (lane === 'sure') close();
        return;
      }
      const news =
        typeof data === 'string'
          ? parseJson(peerEvent, data)
          : ({ type: lane === 'quick' ? 'frame' : 'photo.part', bytes: data } as const);
      if (news) onNews({ ...news, peer: link.peer });
    }

    const sendOn =
      (lane: Lane): Peer['send'] =>
      (message) =>
        wire.send(lane, 'type' in message ? JSON.stringify(message) : message);

    // With no STUN or TURN server, a link can only be made across the local network.
    const wire = openWire(createPeerConnection({ iceServers: [] }), {
      onData,
      onChange,
      onEnd: close,
    });
    const stopWaiting = clock.after(HANDSHAKE_MS, close);
    const begun: Attempt = {
      wire,
      close,
      vouch(pass) {
        const { userId } = pass;
        const peer = {
          deviceId,
          userId,
          cloud: false,
          send: sendOn('sure'),
          toss: sendOn('quick'),
        };
        link = { peer, pass, isUp: wire.isUp, close };
        return peer;
      },
    };
    attempts.set(deviceId, begun);
    return begun;
  }

  return {
    made,
    attempts,
    attempt,
    closeAll() {
      for (const { close } of [...attempts.values(), ...made.values()]) close();
    },
  };
}
