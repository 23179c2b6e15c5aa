import { createSignal } from '@goodcheck/client/core/signal';
import type { Key, Keys, KeySignal } from '@goodcheck/client/keys/port';
import { createMediaKeys } from './media-keys';

/** The wizard leaves these to the page, so that it can be worked by keyboard. */
const NAVIGATION = /^(Tab|Enter|Escape|Space|Shift|Arrow)/;
/** Only keys that cannot edit text talk from inside a text field. */
const NOT_FOR_TYPING = /^(F\d|Media|Pause|ScrollLock)/;

const inTextField = ({ target }: KeyboardEvent) =>
  target instanceof HTMLElement && target.matches('input, textarea');

/** `MediaPlayPause` is "Media Play Pause key", and `KeyB` is "B key". */
const keyOf = (id: string): Key => ({
  code: `keyboard:${id}`,
  name: `${id.replace(/^(Key|Digit)/, '').replace(/([a-z])([A-Z\d])/g, '$1 $2')} key`,
  kind: 'plain',
});

/** Keyboards, foot switches, which act as keyboards, and a headset's media buttons. */
export function createKeys(): Keys {
  const { emit, listen } = createSignal<KeySignal>();
  const claimMediaKeys = createMediaKeys(emit);
  const held = new Set<string>();
  let claimed: string[] | 'all' = [];

  function release(id: string) {
    held.delete(id);
    emit({ ...keyOf(id), down: false });
  }

  function wanted(event: KeyboardEvent, id: string) {
    if (inTextField(event) && !NOT_FOR_TYPING.test(id)) return false;
    if (event.metaKey || event.repeat) return false;
    return claimed === 'all' ? !NAVIGATION.test(id) : claimed.includes(keyOf(id).code);
  }

  function onKey(event: KeyboardEvent) {
    // Some media keys come with no code.
    const id = event.code || event.key;
    const down = event.type === 'keydown';
    // A Mac sends no key-up while Command is down.
    if (event.metaKey) held.forEach(release);
    if (held.has(id)) {
      if (!down) release(id);
    } else if (down && wanted(event, id)) {
      held.add(id);
      emit({ ...keyOf(id), down });
    } else {
      return;
    }
    // Or Space would also press whichever button has the focus.
    event.preventDefault();
    event.stopPropagation();
  }

  addEventListener('keydown', onKey, true);
  addEventListener('keyup', onKey, true);
  // The key-up will go to another window.
  addEventListener('blur', () => held.forEach(release));

  return {
    builtIn: ['keyboard:Space'],
    onKey: listen,
    claim(codes) {
      claimed = codes;
      claimMediaKeys(codes);
    },
  };
}
