import { createSignal } from '@goodcheck/client/core/signal';
import type { Keys, KeySignal } from '@goodcheck/client/keys/port';
import type { Handset, KeyPress } from '../handset/port';
import { androidKey, keyCodesOf, NAVIGATION_KEYS } from './android-keys';
import { broadcastKeys } from './makers';

const broadcasts = Object.entries(broadcastKeys).map(([id, key]) => ({
  ...key,
  code: `broadcast:${id}`,
}));

/** iOS has no `handset`, and tells an app of no key at all. */
export function createKeys(handset: Handset | null): Keys {
  const { emit, listen } = createSignal<KeySignal>();

  function onPress({ code, down, repeat }: KeyPress) {
    if (NAVIGATION_KEYS.includes(code) || (down && repeat > 0)) return;
    emit({ ...androidKey(code), down });
  }
  handset?.addListener('onKey', onPress);
  handset?.addListener('onMediaKey', onPress);
  handset?.addListener('onBroadcast', (broadcast) => {
    for (const { code, name, actions, read } of broadcasts) {
      const down = actions.includes(broadcast.action) ? read(broadcast) : undefined;
      if (down !== undefined) emit({ code, name, kind: 'dedicated', down });
    }
  });

  return {
    builtIn: [],
    onKey: listen,
    claim(codes) {
      const all = codes === 'all';
      const keyCodes = all ? [] : codes.flatMap(keyCodesOf);
      // Any app can send these broadcasts, so only those that the user enrolled are listened for.
      const wanted = broadcasts.filter(({ code }) => all || codes.includes(code));
      handset?.setKeptKeys(keyCodes);
      void handset?.setMediaKeys(all || keyCodes.some((code) => androidKey(code).kind === 'media'));
      void handset?.setBroadcasts(
        wanted.flatMap(({ actions }) => actions),
        wanted.flatMap(({ category }) => category ?? []),
      );
    },
  };
}
