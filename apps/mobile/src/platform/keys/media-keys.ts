import type { Keys, KeySignal } from '@goodcheck/client/keys/port';

const buttons: { code: string; name: string; actions: MediaSessionAction[] }[] = [
  { code: 'media:play-pause', name: 'Play/pause button', actions: ['play', 'pause'] },
  { code: 'media:next', name: 'Next button', actions: ['nexttrack'] },
  { code: 'media:previous', name: 'Previous button', actions: ['previoustrack'] },
];

/** Six seconds of 16-bit mono silence. A browser takes anything shorter for a sound effect. */
function silentWav() {
  const rate = 8000;
  const samples = new Int16Array(6 * rate);
  const size = samples.byteLength;
  const format = [Uint16Array.of(1, 1), Uint32Array.of(rate, 2 * rate), Uint16Array.of(2, 16)];
  const header = ['RIFF', Uint32Array.of(36 + size), 'WAVEfmt ', Uint32Array.of(16), ...format];
  return new Blob([...header, 'data', Uint32Array.of(size), samples], { type: 'audio/wav' });
}

/**
 * A browser's media session, which hears a headset's buttons from behind other windows. They go only
 * to a page that is playing a track, so a silent one loops while any is claimed. None reports a hold.
 */
export function createMediaKeys(emit: (signal: KeySignal) => void): Keys['claim'] {
  const track = Object.assign(new Audio(), { loop: true });
  // Refused until the user has touched the page, and tried again then.
  const play = () => void track.play().catch(() => undefined);

  return (codes) => {
    const wanted = buttons.filter(({ code }) => codes === 'all' || codes.includes(code));
    for (const button of buttons) {
      const { actions, ...key } = button;
      const tap = () => [true, false].forEach((down) => emit({ ...key, kind: 'media', down }));
      for (const action of actions) {
        navigator.mediaSession.setActionHandler(action, wanted.includes(button) ? tap : null);
      }
    }
    if (wanted.length > 0) {
      track.src ||= URL.createObjectURL(silentWav());
      addEventListener('pointerup', play);
      play();
    } else {
      removeEventListener('pointerup', play);
      track.pause();
    }
  };
}
