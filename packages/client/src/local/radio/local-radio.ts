import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import type { Link } from '../../link/link';
import type { Base } from '../../station/base';
import { directPeers, type Peers } from '../peers';
import { createEarpiece } from './earpiece';
import { factsOf, type Fact } from './facts';
import { createFloors, type Floors } from './floors';
import { createMerger } from './merger';
import { sharePostures, type Postures } from './postures';

/** Does among peers what the server's relay does, and answers with the same events. */
export interface LocalRadio
  extends Pick<Floors, 'request' | 'release' | 'own'>, Pick<Postures, 'set'> {
  acknowledge: (receipt: ClientEvent<'floor.heard'>) => void;
  fromServer: (fact: Fact) => void;
}

export function createLocalRadio(
  base: Base,
  peers: Peers,
  network: Link['state'],
  emit: (event: ServerEvent) => void,
): LocalRadio {
  const postures = sharePostures(base, peers, () => floors.review());
  const floors = createFloors(base, peers, postures, { onVerdict: emit, onChange: brief });
  const steer = createEarpiece(base, peers);
  const holdOf = (transmission?: number) =>
    floors.holds().find((hold) => hold.transmission === transmission);
  const merger = createMerger(base.ports.clock, (fact) => {
    if (fact.type === 'floor.state') steer(fact, holdOf(fact.transmission) !== undefined);
    emit(fact);
  });

  function brief() {
    const { roster, cloud } = peers.state.getState();
    const others = directPeers(peers.state.getState()).map(postures.of);
    const holds = floors.holds();
    const peersCount = network.getState().mode === 'local' || others.length + holds.length > 0;
    const near =
      roster && peersCount
        ? factsOf({ roster, self: postures.own(), others, holds, claim: floors.own() })
        : [];
    merger.update({ near, tuned: postures.tuned(), cloud });
  }

  // A change of mode makes the radio and presence forget what they knew. This must come after that.
  base.onStart(() =>
    base.onStop(
      network.subscribe(() => {
        floors.review();
        merger.repeat();
      }),
    ),
  );

  return {
    ...floors,
    set: postures.set,
    acknowledge(receipt) {
      const talker = holdOf(receipt.transmission)?.deviceId;
      peers.state
        .getState()
        .inReach.find(({ deviceId }) => deviceId === talker)
        ?.send(receipt);
    },
    fromServer(fact) {
      merger.fromServer(fact);
      brief();
    },
  };
}
