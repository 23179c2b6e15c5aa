import type { Key } from '@goodcheck/client/keys/port';

/** Over Bluetooth one button sends play and pause by turns, so these three are one key. */
const PLAY_PAUSE = [85, 126, 127];

/** Home, Back, the arrows, Select, Power, Tab, Enter and Recents: the phone needs them to get about. */
export const NAVIGATION_KEYS = [3, 4, 19, 20, 21, 22, 23, 26, 61, 66, 187];

const known: Record<number, Omit<Key, 'code'>> = {
  24: { name: 'Volume up', kind: 'plain' },
  25: { name: 'Volume down', kind: 'plain' },
  27: { name: 'Camera key', kind: 'plain' },
  79: { name: 'Headset button', kind: 'media' },
  85: { name: 'Play/pause button', kind: 'media' },
  86: { name: 'Stop button', kind: 'media' },
  87: { name: 'Next button', kind: 'media' },
  88: { name: 'Previous button', kind: 'media' },
  89: { name: 'Rewind button', kind: 'media' },
  90: { name: 'Fast-forward button', kind: 'media' },
  228: { name: 'Sonim PTT key', kind: 'dedicated' },
  230: { name: 'PTT key', kind: 'dedicated' },
  1015: { name: 'XCover side key', kind: 'dedicated' },
  1079: { name: 'XCover top key', kind: 'dedicated' },
};

export function androidKey(keyCode: number): Key {
  const first = PLAY_PAUSE.includes(keyCode) ? 85 : keyCode;
  return { code: `android:${first}`, name: `Key ${first}`, kind: 'plain', ...known[first] };
}

/** The key codes behind one of our codes. None, if it is not an Android key's. */
export function keyCodesOf(code: string): number[] {
  const keyCode = Number(/^android:(\d+)$/.exec(code)?.[1]);
  if (Number.isNaN(keyCode)) return [];
  return PLAY_PAUSE.includes(keyCode) ? PLAY_PAUSE : [keyCode];
}
