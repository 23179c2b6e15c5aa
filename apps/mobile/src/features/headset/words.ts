import type { Finding } from '@goodcheck/client/keys/judge';
import type { KeyMode } from '@goodcheck/client/keys/profiles';
import type { IconName } from '../../design-system';

export const modeWords: Record<KeyMode, { name: string; icon: IconName; how: string }> = {
  hold: { name: 'Hold', icon: 'hand-left', how: 'Hold to talk, let go to stop.' },
  toggle: { name: 'Toggle', icon: 'toggle', how: 'Press to talk, again to stop.' },
  dedicated: { name: 'Dedicated key', icon: 'radio', how: 'Hold to talk, like a walkie.' },
};

export const findingWords: Record<Finding, string> = {
  dedicated: 'This key is made for talking.',
  holds: 'This button reports both press and release.',
  noHold: 'This button did not report being held.',
  mutes: 'The microphone goes silent while this button is down, so holding it would send no sound.',
  unproven:
    'With the screen off, the phone may keep a long press for its assistant. To use Hold safely, check again with the screen off.',
};

/** A key's codes without their sources: "F9", or "228, sonim". */
export const showCodes = (codes: string[]): string =>
  codes.map((code) => code.slice(code.indexOf(':') + 1)).join(', ');
