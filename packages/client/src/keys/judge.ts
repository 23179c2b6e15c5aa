import type { Key } from './port';
import type { KeyMode } from './profiles';

/** A press shorter than this, when a hold was asked for, means that the key cannot report one. */
export const HOLD_MS = 1500;
/** A microphone level that is speech rather than a muted line. */
const VOICE_LEVEL = 0.2;

/** It takes three readings, since a key's own click can make one or two. */
export const isVoice = (levels: number[]): boolean =>
  levels.filter((level) => level >= VOICE_LEVEL).length >= 3;

/** What happened when the user was asked to hold a key and speak. */
export interface HoldTrial {
  kind: Key['kind'];
  /** Null if the press or its release never arrived. */
  heldMs: number | null;
  screenOff: boolean;
  /** The microphone's readings with the key up, and with it down. */
  levelsUp: number[];
  levelsDown: number[];
}

export type Finding = 'dedicated' | 'holds' | 'noHold' | 'mutes' | 'unproven';

export interface Verdict {
  finding: Finding;
  /** The modes that would work, best first. */
  modes: [KeyMode, ...KeyMode[]];
}

export function judge({ kind, heldMs, screenOff, levelsUp, levelsDown }: HoldTrial): Verdict {
  if (heldMs === null || heldMs < HOLD_MS) return { finding: 'noHold', modes: ['toggle'] };
  // Many wired headsets signal a press by shorting the microphone.
  if (isVoice(levelsUp) && !isVoice(levelsDown)) {
    return { finding: 'mutes', modes: ['toggle'] };
  }
  if (kind === 'dedicated') return { finding: 'dedicated', modes: ['dedicated', 'toggle'] };
  if (kind === 'media' && !screenOff) return { finding: 'unproven', modes: ['toggle', 'hold'] };
  return { finding: 'holds', modes: ['hold', 'toggle'] };
}
