import type { Hub } from '@goodcheck/contracts/hubs';
import { isAdmin } from '@goodcheck/rules/access';
import { planLimits } from '@goodcheck/rules/plans';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../core/store';
import type { LiveHub } from '../hubs/live-hub';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import { watchConditions } from './conditions';
import { createCues } from './cues';
import type { Keying, Transmission } from './keying';
import { findObstacle, type Obstacle } from './obstacles';
import { createReceiver, type Receiver } from './receiver';
import { createTransmitter } from './transmitter';
import { openTuner, type Tuner, type Tuning } from './tuner';

export interface RadioState extends Tuning, Pick<Keying, 'armed' | 'transmission' | 'setback'> {
  /** What keeps the user from talking on the active channel. */
  obstacle: Obstacle | null;
}

export interface Radio extends Receiver, Omit<Tuner, 'state'> {
  state: Store<RadioState>;
  /** `key` names what was pressed, since several may be down. `replyOn` leaves the dial alone. */
  press: (key: string, replyOn?: string) => void;
  release: (key: string) => void;
  /** Turns Latch or All Call on, where plan and role allow it. `hold` turns both off. */
  arm: (kind: Transmission['kind']) => void;
  /** In a call there is no talking, and all but All Call plays at monitor volume. */
  setInCall: (inCall: boolean) => void;
  /** Lets the sound out of the loudspeaker after a headset was lost, or before one is left. */
  allowLoudspeaker: () => void;
}

export function mayArm(hub: Hub | null, kind: Transmission['kind']): boolean {
  if (kind === 'hold') return true;
  return hub !== null && planLimits[hub.plan][kind] && (kind === 'latch' || isAdmin(hub.role));
}

export async function openRadio(base: Base, link: Link, liveHub: LiveHub): Promise<Radio> {
  const tuner = await openTuner(base, liveHub);
  const conditions = watchConditions(base, link, tuner);
  const cue = createCues(base, link, liveHub, conditions);
  const transmitter = createTransmitter(base, link, cue);
  const receiver = createReceiver(base, {
    link,
    tuning: tuner.state,
    conditions,
    transmitter,
    cue,
  });
  const { dispatch } = transmitter;

  function obstacleOn(channelId: string | undefined) {
    const channel = liveHub.state.getState().hub?.channels.find(({ id }) => id === channelId);
    return findObstacle(conditions.getState(), channel);
  }

  function read(): RadioState {
    const tuning = tuner.state.getState();
    const { armed, transmission, setback } = transmitter.state.getState();
    return { ...tuning, armed, transmission, setback, obstacle: obstacleOn(tuning.channel?.id) };
  }
  const state = createStore(read);

  /** Ends whatever is no longer possible. */
  function review() {
    const { transmission, tail, armed } = transmitter.state.getState();
    const obstacle = obstacleOn((transmission ?? tail)?.channelId ?? read().channel?.id);
    if (obstacle) dispatch({ type: 'interrupt', obstacle });
    else if (!mayArm(liveHub.state.getState().hub, armed)) dispatch({ type: 'arm', kind: 'hold' });
    state.setState(read());
  }

  base.onStop(
    transmitter.state.subscribe(() => state.setState(read())),
    tuner.state.subscribe(review),
    conditions.subscribe(review),
  );

  return {
    ...tuner,
    ...receiver,
    state,
    press(key, replyOn) {
      const channelId = replyOn ?? state.getState().channel?.id;
      const obstacle = obstacleOn(channelId);
      if (obstacle) dispatch({ type: 'blockedPress', key, obstacle });
      else if (channelId) {
        dispatch({ type: 'press', key, channelId, id: transmitter.newId(), reply: !!replyOn });
      }
    },
    release: (key) => dispatch({ type: 'release', key }),
    arm(kind) {
      if (mayArm(liveHub.state.getState().hub, kind)) dispatch({ type: 'arm', kind });
    },
    tune(channelId) {
      if (!state.getState().transmission) tuner.tune(channelId);
    },
    setInCall: (inCall) => conditions.setState({ inCall }),
    allowLoudspeaker: () => conditions.setState({ headset: false, headsetLost: false }),
  };
}
