import { SAME_PRESS_MS } from './bind-key';
import { judge, type Verdict } from './judge';
import type { Key, KeySignal } from './port';
import type { KeyMode } from './profiles';

/** Readings this soon after a press still hold sound from before it. */
const SETTLE_MS = 300;
const KEPT_READINGS = 10;
const LISTED_BUTTONS = 6;

/** A physical button, with every code that it sends. */
export interface FoundButton extends Omit<Key, 'code'> {
  codes: string[];
}

export type WizardState =
  /** The user presses each button. The one pressed last comes first. */
  | { step: 'buttons'; buttons: FoundButton[]; pressedAt: number }
  /** The user speaks, then holds the chosen button and goes on speaking. */
  | {
      step: 'hold';
      button: FoundButton;
      press: { at: number; screenOff: boolean } | null;
      levelsUp: number[];
      levelsDown: number[];
    }
  | { step: 'mode'; button: FoundButton; verdict: Verdict }
  /** The button talks on the real channel. It has `passed` once it began and ended a transmission. */
  | { step: 'test'; button: FoundButton; mode: KeyMode; passed: boolean };

export type WizardStep<Name extends WizardState['step']> = Extract<WizardState, { step: Name }>;

export type WizardChoice =
  | { type: 'restart' }
  | { type: 'choose'; button: FoundButton }
  /** The hold never arrived, or never ended. */
  | { type: 'noHold' }
  | { type: 'test'; mode: KeyMode };

export type WizardEvent =
  | WizardChoice
  | { type: 'key'; signal: KeySignal; screenOff: boolean }
  | { type: 'level'; level: number }
  | { type: 'transmitted' };

export const firstStep: WizardState = { step: 'buttons', buttons: [], pressedAt: -Infinity };

function notePress(
  state: WizardStep<'buttons'>,
  { code, name, kind }: Key,
  now: number,
): WizardState {
  const same = state.buttons.filter(
    ({ codes }, i) => codes.includes(code) || (i === 0 && now - state.pressedAt < SAME_PRESS_MS),
  );
  const paths = [...same, { name, kind, codes: [code] }];
  const best = paths.find((path) => path.kind !== 'plain') ?? { name, kind };
  const button = { ...best, codes: [...new Set(paths.flatMap(({ codes }) => codes))] };
  const others = state.buttons.filter((other) => !same.includes(other));
  return { ...state, buttons: [button, ...others].slice(0, LISTED_BUTTONS), pressedAt: now };
}

function conclude(
  { button, press, ...levels }: WizardStep<'hold'>,
  heldMs: number | null,
): WizardState {
  const trial = { ...levels, kind: button.kind, heldMs, screenOff: press?.screenOff ?? false };
  return { step: 'mode', button, verdict: judge(trial) };
}

const loudest = (levels: number[]) => levels.sort((a, b) => b - a).slice(0, KEPT_READINGS);

function stepHold(state: WizardStep<'hold'>, event: WizardEvent, now: number): WizardState {
  const { button, press, levelsUp, levelsDown } = state;
  if (event.type === 'noHold') return conclude(state, null);
  if (event.type === 'level') {
    if (!press) return { ...state, levelsUp: loudest([...levelsUp, event.level]) };
    if (now - press.at < SETTLE_MS) return state;
    return { ...state, levelsDown: loudest([...levelsDown, event.level]) };
  }
  if (event.type !== 'key' || !button.codes.includes(event.signal.code)) return state;
  if (event.signal.down)
    return { ...state, press: press ?? { at: now, screenOff: event.screenOff } };
  return press ? conclude(state, now - press.at) : state;
}

/** The Headset Wizard: an event and the time in, its next state out. */
export function stepWizard(state: WizardState, event: WizardEvent, now: number): WizardState {
  if (event.type === 'restart') return firstStep;
  if (event.type === 'choose') {
    return { step: 'hold', button: event.button, press: null, levelsUp: [], levelsDown: [] };
  }
  switch (state.step) {
    case 'buttons':
      return event.type === 'key' && event.signal.down
        ? notePress(state, event.signal, now)
        : state;
    case 'hold':
      return stepHold(state, event, now);
    case 'mode':
      if (event.type !== 'test' || !state.verdict.modes.includes(event.mode)) return state;
      return { step: 'test', button: state.button, mode: event.mode, passed: false };
    case 'test':
      return event.type === 'transmitted' ? { ...state, passed: true } : state;
  }
}
