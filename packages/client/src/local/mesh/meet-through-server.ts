import type { Greeting } from '@goodcheck/contracts/passes';
import { createAlarm, MINUTE, SECOND } from '@goodcheck/rules/clock';
import type { Store } from '../../core/store';
import type { Link } from '../../link/link';
import type { Base } from '../../station/base';
import type { PeersState } from '../peers';
import type { Handshake } from './handshake';

/** Joining again renews the pass, and has each neighbour without a link try once more. */
const REJOIN_MS = 10 * MINUTE;
const AFTER_LOSS_MS = 5 * SECOND;
const TRIES = 3;

interface Own {
  handshake: Handshake;
  state: Store<PeersState>;
  deviceKey: string;
}

/** A browser's only way to meet its neighbours, so it is done long before the server is lost. */
export function meetThroughServer(
  base: Base,
  cloud: Link,
  { handshake, state, deviceKey }: Own,
): void {
  const rejoin = createAlarm(base.ports.clock);
  const awaited = new Map<string, (answer: Greeting) => void>();
  const join = () => cloud.send({ type: 'peer.join', deviceId: handshake.deviceId, deviceKey });

  const exchangeWith = (deviceId: string) => (greeting: Greeting) =>
    new Promise<Greeting>((resolve) => {
      awaited.set(deviceId, resolve);
      cloud.send({ type: 'peer.offer', deviceId, greeting });
    });

  async function dial(deviceId: string) {
    for (let tries = 0; tries < TRIES; tries++)
      await handshake.dial(deviceId, exchangeWith(deviceId));
  }

  async function reply(deviceId: string, offer: Greeting) {
    const greeting = await handshake.answer(offer).catch(() => undefined);
    if (greeting) cloud.send({ type: 'peer.answer', deviceId, greeting });
  }

  base.onStop(
    rejoin.clear,
    cloud.on('ready', ({ hubId }) => {
      awaited.clear();
      if (hubId) join();
      else rejoin.clear();
    }),
    cloud.on('peer.pass', () => rejoin.set(REJOIN_MS, join)),
    state.subscribe(({ inReach }, before) => {
      if (inReach.length < before.inReach.length) rejoin.set(AFTER_LOSS_MS, join);
    }),
    cloud.on('peer.nearby', ({ deviceId }) => void dial(deviceId)),
    cloud.on('peer.offer', ({ deviceId, greeting }) => void reply(deviceId, greeting)),
    cloud.on('peer.answer', ({ deviceId, greeting }) => {
      awaited.get(deviceId)?.(greeting);
      awaited.delete(deviceId);
    }),
  );
}
