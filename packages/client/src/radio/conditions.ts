import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Link } from '../link/link';
import type { Base } from '../station/base';
import type { Conditions } from './obstacles';
import type { Tuner } from './tuner';

const HEADSET_LOST_VIBRATION = [200, 80, 200, 80, 200];

/** Gathers what the radio depends on, and keeps the sound devices open while it is on. */
export function watchConditions(base: Base, link: Link, tuner: Tuner): StoreApi<Conditions> {
  const { sound, vibrate, onForeground } = base.ports;
  const conditions = createStore<Conditions>(() => ({
    ...sound.state.getState(),
    mode: link.state.getState().mode,
    on: tuner.state.getState().on,
    inCall: false,
    headsetLost: false,
  }));

  function power() {
    if (conditions.getState().on) void sound.open();
    else sound.close();
  }

  base.onStart(power);
  base.onStop(
    sound.close,
    link.state.subscribe(({ mode }) => conditions.setState({ mode })),
    tuner.state.subscribe(({ on }, before) => {
      if (on === before.on) return;
      conditions.setState({ on, headsetLost: false });
      power();
    }),
    sound.state.subscribe((devices) => {
      const { on, headset, headsetLost } = conditions.getState();
      const justLost = on && headset && !devices.headset;
      conditions.setState({
        ...devices,
        headsetLost: justLost || (headsetLost && !devices.headset),
      });
      if (justLost) vibrate(HEADSET_LOST_VIBRATION);
    }),
    // The user may be back from allowing the microphone in the system's settings.
    onForeground((inFront) => {
      if (inFront) power();
    }),
  );

  return conditions;
}
