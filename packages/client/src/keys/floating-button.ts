import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { openSavedStore, type Store } from '../core/store';
import type { Radio } from '../radio/radio';
import type { Base } from '../station/base';
import type { OverlayFace } from './port';

const SOURCE = 'floating button';

const savedChoice = z.object({ wanted: z.boolean().catch(false) });

/** The talk button over other apps. It shows while the radio is on and the app is not in front. */
export interface FloatingButton {
  state: Store<{ wanted: boolean; allowed: boolean }>;
  /** Turning it on asks for the system's permission, if need be. */
  setWanted: (wanted: boolean) => void;
}

function faceOf(radio: Radio): OverlayFace | null {
  const { on, channel, transmission, obstacle } = radio.state.getState();
  if (!on || !channel) return null;
  if (transmission) return { look: 'talking', label: 'Talking' };
  const talker = radio.traffic.getState()[channel.id]?.talker;
  if (talker) return { look: 'listening', label: talker.name };
  if (obstacle) return { look: 'blocked', label: 'Can’t talk' };
  return { look: 'ready', label: `${channel.order} ${channel.name}` };
}

/** Null where apps cannot draw over each other. */
export async function openFloatingButton(base: Base, radio: Radio): Promise<FloatingButton | null> {
  const { overlay, storage, isInFront, onForeground } = base.ports;
  if (!overlay) return null;
  const saved = await openSavedStore(storage, 'floating-button', savedChoice);
  const read = () => ({ ...saved.getState(), allowed: overlay.allowed() });
  const state = createStore(read);
  let shown: OverlayFace | null = null;

  const follow = () => {
    const { wanted, allowed } = state.getState();
    const face = wanted && allowed && !isInFront() ? faceOf(radio) : null;
    if (shallow(face, shown)) return;
    shown = face;
    overlay.show(face);
    if (!face) radio.release(SOURCE);
  };

  base.onStop(
    () => overlay.show(null),
    overlay.onTouch((down) => (down ? radio.press(SOURCE) : radio.release(SOURCE))),
    // The permission is given and taken in the system's settings, while the app is away.
    onForeground(() => state.setState(read())),
    saved.subscribe(() => state.setState(read())),
    state.subscribe(follow),
    radio.state.subscribe(follow),
    radio.traffic.subscribe(follow),
  );

  return {
    state,
    setWanted(wanted) {
      saved.setState({ wanted });
      if (wanted && !overlay.allowed()) overlay.requestPermission();
    },
  };
}
