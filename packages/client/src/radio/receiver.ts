import { createStore } from 'zustand/vanilla';
import { byType } from '../core/signal';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import type { Cue } from './cues';
import { mixFor, tuneFor } from './listening';
import type { Conditions } from './obstacles';
import { allCaller, keepOnly, withFloor, type Traffic } from './traffic';
import type { Transmitter } from './transmitter';
import type { Tuning } from './tuner';

export interface Receiver {
  traffic: Store<Traffic>;
  /** From 0 to 1. They change ten times a second, so only a meter should watch them. */
  levels: Store<{ microphone: number; speaker: number }>;
}

interface Sources {
  link: Link;
  tuning: Store<Tuning>;
  conditions: Store<Conditions>;
  transmitter: Transmitter;
  cue: (cue: Cue) => void;
}

/** Keeps the link and the player on the right channels, and follows who is talking on them. */
export function createReceiver(base: Base, sources: Sources): Receiver {
  const { link, tuning, conditions, transmitter, cue } = sources;
  const { clock, transceiver } = base.ports;
  const traffic = createStore<Traffic>(() => ({}));
  const levels = createStore(() => ({ microphone: 0, speaker: 0 }));
  let tuned: (string | null)[] = [];
  let sentTune = '';
  let sentMix = '';

  function follow() {
    const { transmission, tail } = transmitter.state.getState();
    const mix = mixFor(tuning.getState(), conditions.getState(), transmission ?? tail);
    if (JSON.stringify(mix) !== sentMix) {
      sentMix = JSON.stringify(mix);
      transceiver.command(mix);
    }
    const tune = tuneFor(tuning.getState(), conditions.getState());
    if (JSON.stringify(tune) !== sentTune) {
      sentTune = JSON.stringify(tune);
      tuned = [tune.channelId, ...tune.monitored];
      traffic.setState(keepOnly(traffic.getState(), tuned), true);
      link.send(tune);
    }
  }

  const onReport = byType(transceiver.onReport);
  base.onStart(follow);
  base.onStop(
    tuning.subscribe(follow),
    conditions.subscribe(follow),
    transmitter.state.subscribe(follow),
    link.state.subscribe((next, previous) => {
      if (next.mode !== previous.mode) traffic.setState({}, true);
    }),
    link.on('ready', () => {
      sentTune = '';
      follow();
    }),
    link.on('floor.state', (floor) => {
      const before = traffic.getState();
      const heard = transmitter.isOwn(floor.transmission) ? { ...floor, talkerId: null } : floor;
      traffic.setState(keepOnly(withFloor(before, heard, clock.now()), tuned), true);
      if (allCaller(traffic.getState()) && !allCaller(before)) cue('allCall');
    }),
    link.on('channel.listeners', ({ channelId, listening }) =>
      traffic.setState((known) => ({ [channelId]: { ...known[channelId], listening } })),
    ),
    onReport('heard', ({ transmission }) => link.send({ type: 'floor.heard', transmission })),
    onReport('level', ({ source, level }) => levels.setState({ [source]: level })),
  );

  return { traffic, levels };
}
