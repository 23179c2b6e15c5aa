import { shallow } from 'zustand/vanilla/shallow';
import { isEngaged } from '../calls/call-state';
import type { Calls } from '../calls/calls';
import type { LiveHub } from '../hubs/live-hub';
import { obstacleText } from '../radio/obstacles';
import type { Radio } from '../radio/radio';
import type { Base } from '../station/base';

/** What the system shows while the radio is on. */
export interface Duty {
  title: string;
  text: string;
  /** Whether the user has allowed the microphone. */
  microphone: boolean;
}

/** Keeps the app running behind others and with the screen off, until it is given null. */
export type BackgroundService = (duty: Duty | null) => void;

/** Runs the background service for as long as the radio is on, or a call lasts. */
export function keepOnDuty(base: Base, liveHub: LiveHub, radio: Radio, calls: Calls): void {
  const { backgroundService, sound } = base.ports;
  let shown: Duty | null = null;

  function read(): Duty | null {
    const { hub } = liveHub.state.getState();
    const { on, channel, obstacle } = radio.state.getState();
    const { microphone } = sound.state.getState();
    const { call } = calls.state.getState();
    // Until it is prepared, a call may not yet have been allowed the microphone.
    if (isEngaged(call) && call?.phase !== 'preparing')
      return { title: 'Goodcheck', text: obstacleText.inCall, microphone: true };
    if (!on || !hub) return null;
    return {
      title: channel ? `${channel.name} · ${hub.name}` : hub.name,
      text: obstacle ? obstacleText[obstacle] : 'Radio is on',
      microphone: microphone === 'ready' || microphone === 'missing',
    };
  }

  function show(duty: Duty | null) {
    if (!shallow(duty, shown)) backgroundService?.(duty);
    shown = duty;
  }
  const follow = () => show(read());

  base.onStart(follow);
  base.onStop(() => show(null), radio.state.subscribe(follow), calls.state.subscribe(follow));
}
