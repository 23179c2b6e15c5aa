import type { Radio } from '../radio/radio';
import type { KeySignal } from './port';
import type { HeadsetProfile } from './profiles';

/** Two codes that go down this close together are one press, arriving by two paths. */
export const SAME_PRESS_MS = 120;
/** A held key repeats sooner than this. A later down is a new press, whose release never came. */
const REPEAT_MS = 1000;

/** What the radio knows a key as. */
export const sourceOf = (codes: string[]): string => codes.join();

export interface BoundKey {
  /** Ignores other keys. */
  feed: (signal: KeySignal, now: number) => void;
  /** Lets go of the radio, in any mode. */
  release: () => void;
}

/** Turns one key's raw signals into presses and releases of the radio. */
export function bindKey(
  radio: Radio,
  { codes, mode }: Pick<HeadsetProfile, 'codes' | 'mode'>,
): BoundKey {
  const name = sourceOf(codes);
  const release = () => radio.release(name);
  let last = { code: '', at: -Infinity, held: false };

  function feed({ code, down }: KeySignal, now: number) {
    if (!codes.includes(code)) return;
    if (!down) {
      last.held = false;
      if (mode !== 'toggle') release();
      return;
    }
    const since = Math.abs(now - last.at);
    const echo = last.held ? since < REPEAT_MS : code !== last.code && since < SAME_PRESS_MS;
    last = { code: echo ? last.code : code, at: now, held: true };
    if (echo) return;
    if (mode === 'toggle') {
      const talking = radio.state.getState().transmission?.heldBy.includes(name);
      // Also after a refusal or a cut-off, so that the next press talks rather than being spent.
      release();
      if (talking) return;
    }
    radio.press(name);
  }

  return { feed, release };
}
