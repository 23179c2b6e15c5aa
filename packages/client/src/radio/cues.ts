import { createAlarm } from '@goodcheck/rules/clock';
import type { Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import type { Tone } from '../voice/ports';
import { canHear, type Conditions } from './obstacles';

/** Each cue is a tone of the same name, and a vibration that can be told apart in a pocket. */
const vibrations = {
  granted: [20],
  latched: [20, 60, 20],
  allCall: [60, 40, 60, 40, 160],
  refused: [70, 50, 70, 50, 70],
  tenSecondsLeft: [120, 120, 120],
  cutOff: [400],
  linkLost: [300, 100, 300],
  linkBack: [40, 60, 120],
  local: [120, 60, 40],
} satisfies Partial<Record<Tone, number[]>>;
export type Cue = keyof typeof vibrations;

const courtesies: Cue[] = ['granted', 'linkBack'];
const modeCues = { cloud: 'linkBack', local: 'local', offline: 'linkLost' } as const;
/** A change of network that undoes itself this quickly is not announced. */
const SETTLE_MS = 600;

/** Gives the function that plays a cue, and announces changes of network by itself. */
export function createCues(
  base: Base,
  link: Link,
  liveHub: LiveHub,
  conditions: Store<Conditions>,
): (cue: Cue) => void {
  const { clock, transceiver, vibrate } = base.ports;
  const settling = createAlarm(clock);
  /** What the user believes of the network. Nothing, until a hub's first connection. */
  let announced: Cue | undefined;

  function play(cue: Cue) {
    if (cue === 'linkLost') announced = cue;
    if (conditions.getState().on) vibrate(vibrations[cue]);
    const wanted = base.preferences.getState().sounds || !courtesies.includes(cue);
    if (wanted && canHear(conditions.getState())) transceiver.command({ type: 'tone', tone: cue });
  }

  base.onStop(
    settling.clear,
    liveHub.state.subscribe((next, previous) => {
      if (next.hubId !== previous.hubId) announced = undefined;
    }),
    link.state.subscribe(({ mode }) => {
      const cue = modeCues[mode];
      if (mode !== 'offline') announced ??= cue;
      settling.set(SETTLE_MS, () => {
        if (!announced || announced === cue) return;
        announced = cue;
        play(cue);
      });
    }),
  );

  return play;
}
