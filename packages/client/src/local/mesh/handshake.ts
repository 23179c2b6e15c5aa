import type { Greeting } from '@goodcheck/contracts/passes';
import type { Peer } from '../peers';
import type { Greeter } from './greeter';
import type { Attempt, Links } from './links';
import type { Credentials } from './wallet';

type Exchange = (offer: Greeting) => Promise<Greeting>;

/** One offer and one answer make a link, whether the server carries them or a TCP socket does. */
export interface Handshake {
  deviceId: string;
  isLinked: (deviceId: string) => boolean;
  /** Does nothing if that device is linked, or about to be. Resolves once it has a link or has failed. */
  dial: (deviceId: string, exchange: Exchange) => Promise<void>;
  /** Undefined if this device's own offer is to be used. Rejects what is not a member's offer. */
  answer: (offer: Greeting) => Promise<Greeting | undefined>;
}

interface Parts {
  deviceId: string;
  links: Links;
  greeter: Greeter;
  /** This device's own, while they are valid. */
  credentials: () => Credentials | undefined;
  onVouched: (peer: Peer) => void;
}

export function createHandshake(parts: Parts): Handshake {
  const { deviceId, links, greeter, credentials, onVouched } = parts;
  const offered = new WeakSet<Attempt>();
  const isLinked = (other: string) => links.made.get(other)?.isUp() ?? false;

  async function offerTo(to: string, exchange: Exchange, onOver: () => void) {
    const own = credentials();
    if (!own || to === deviceId || isLinked(to) || links.attempts.has(to)) {
      onOver();
      return;
    }
    let attempt: Attempt | undefined;
    try {
      attempt = links.attempt(to, onOver);
      offered.add(attempt);
      const offer = await greeter.write(own, {
        type: 'offer',
        sdp: await attempt.wire.offer(),
        to,
      });
      const { from, pass, sdp } = await greeter.read(own, 'answer', await exchange(offer));
      if (from !== to) throw new Error('Another device answered');
      onVouched(attempt.vouch(pass));
      await attempt.wire.accept(sdp);
    } catch {
      attempt?.close();
      onOver();
    }
  }

  return {
    deviceId,
    isLinked,
    dial: (to, exchange) => new Promise((resolve) => void offerTo(to, exchange, resolve)),
    async answer(offer) {
      const own = credentials();
      if (!own) return undefined;
      const { from, pass, sdp } = await greeter.read(own, 'offer', offer);
      const { deviceKey } = links.made.get(from)?.pass ?? pass;
      if (deviceKey !== pass.deviceKey) throw new Error('That id is another device’s');
      // Of two offers that cross, the one from the lower id goes ahead.
      const rival = links.attempts.get(from);
      if (!credentials() || (rival && offered.has(rival) && deviceId < from)) return undefined;
      const { wire, vouch } = links.attempt(from);
      onVouched(vouch(pass));
      return greeter.write(own, { type: 'answer', sdp: await wire.answer(sdp), to: from });
    },
  };
}
