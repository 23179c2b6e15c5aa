import { createAlarm } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import { byType } from '../core/signal';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import type { Cue } from './cues';
import { idle, nextDeadline, stepKeying, type Keying, type KeyingEvent } from './keying';

const answers = [
  'floor.granted',
  'floor.busy',
  'floor.refused',
  'floor.cut',
  'floor.reach',
] as const;
/** More presses than can be waiting for their answers at once. */
const REMEMBERED_IDS = 64;

export interface Transmitter {
  state: Store<Keying>;
  dispatch: (event: KeyingEvent) => void;
  /** A name for the next press. */
  newId: () => number;
  /** Whether a recent transmission came from this device. */
  isOwn: (id: number | undefined) => boolean;
}

/** Runs the keying rules against the real link, voice engine and clock. */
export function createTransmitter(base: Base, link: Link, cue: (cue: Cue) => void): Transmitter {
  const { clock, transceiver, randomBytes } = base.ports;
  const state = createStore(() => idle);
  const alarm = createAlarm(clock);
  let dueAt = Infinity;
  let ownIds: number[] = [];

  /** The timer decides when a deadline has come, so setting the clock back puts none off. */
  function wakeAt(deadline: number, now: number) {
    if (deadline === dueAt) return;
    dueAt = deadline;
    if (deadline === Infinity) alarm.clear();
    else
      alarm.set(deadline - now, () => {
        dueAt = Infinity;
        dispatch({ type: 'deadline' }, Math.max(deadline, clock.now()));
      });
  }

  function dispatch(event: KeyingEvent, now = clock.now()) {
    const [next, ...effects] = stepKeying(state.getState(), event, now);
    wakeAt(nextDeadline(next), now);
    state.setState(next);
    for (const effect of effects) {
      if (effect.type === 'key') ownIds = [...ownIds, effect.transmission].slice(-REMEMBERED_IDS);
      if (effect.type === 'send') link.send(effect.event);
      else if (effect.type === 'cue') cue(effect.cue);
      else transceiver.command(effect);
    }
  }

  base.onStop(
    alarm.clear,
    () => {
      state.setState(idle);
      transceiver.command({ type: 'unkey', drain: false });
    },
    byType(transceiver.onReport)('unkeyed', dispatch),
    ...answers.map((type) => link.on(type, dispatch)),
  );

  return {
    state,
    dispatch,
    newId: () => randomBytes(4).reduce((id, byte) => id * 256 + byte, 0),
    isOwn: (id) => ownIds.some((own) => own === id),
  };
}
