import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { createAlarm } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import { byType, createSignal } from '../core/signal';
import type { Peers } from '../local/peers';
import { isFact } from '../local/radio/facts';
import { createLocalRadio } from '../local/radio/local-radio';
import { shareTally } from '../local/tally';
import type { Base } from '../station/base';
import type { CloudLink } from './cloud-link';
import type { Link } from './link';
import { detect, startDetection } from './mode';

function watchMode(base: Base, peers: Peers): Link['state'] {
  const { clock, onNetwork, transceiver } = base.ports;
  const alarm = createAlarm(clock);
  let detection = startDetection(clock.now());
  let onWifi = false;
  const state = createStore(() => ({ mode: detection.mode }));

  function review() {
    const { cloud, roster, inReach } = peers.state.getState();
    const canGoLocal = roster !== undefined && (onWifi || inReach.length > 0);
    detection = detect(detection, { socketUp: cloud, canGoLocal }, clock.now());
    if (detection.dueAt < Infinity) alarm.set(detection.dueAt - clock.now(), review);
    if (detection.mode !== state.getState().mode) state.setState({ mode: detection.mode });
  }

  base.onStop(
    alarm.clear,
    peers.state.subscribe(review),
    onNetwork(({ wifi }) => {
      onWifi = wifi;
      transceiver.command({ type: 'retry' });
      review();
    }),
    // Neighbours usually share an uplink, so what one finds out saves the others the wait.
    peers.on('peer.state', ({ cloud }) => {
      if (cloud !== peers.state.getState().cloud) transceiver.command({ type: 'retry' });
    }),
  );
  return state;
}

/** The server and the peers as one link. Both are used whenever they are there, whatever the mode. */
export function createCrewLink(base: Base, cloud: CloudLink, peers: Peers): Link {
  const events = createSignal<ServerEvent>();
  const state = watchMode(base, peers);
  const radio = createLocalRadio(base, peers, state, events.emit);
  const sendTally = shareTally(base, peers, events.emit);

  function send(event: ClientEvent) {
    switch (event.type) {
      case 'floor.request':
        if (!radio.request(event)) return;
        break;
      case 'floor.release':
        radio.release(event.transmission);
        break;
      case 'floor.heard':
        radio.acknowledge(event);
        break;
      case 'tune':
      case 'presence.set':
        radio.set(event);
        break;
      case 'tally.report':
      case 'tally.unlink':
        sendTally(event);
    }
    cloud.send(event);
  }

  base.onStop(
    cloud.onEvent((event) => (isFact(event) ? radio.fromServer(event) : events.emit(event))),
    // Whoever is talking when the server returns is heard far away too, from then on.
    cloud.on('ready', () => {
      const press = radio.own();
      if (!press) return;
      const { channelId, transmission, latch, allCall } = press;
      cloud.send({ type: 'floor.request', channelId, transmission, latch, allCall });
    }),
  );

  return { state, send, on: byType(events.listen) };
}
