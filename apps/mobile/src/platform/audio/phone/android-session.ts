import type { Handset } from '../../handset/port';
import type { Route } from '../port';
import type { AudioSession } from './session';

const AUDIOFOCUS_LOSS_TRANSIENT = -2;

/** By `AudioDeviceInfo` type. */
const kinds: Partial<Record<number, Route['kind']>> = {
  1: 'earpiece',
  2: 'speaker',
  3: 'wired', // headset
  4: 'wired', // headphones
  7: 'bluetooth', // hands-free
  11: 'usb', // any audio device
  22: 'usb', // headset
  23: 'bluetooth', // hearing aid
  26: 'bluetooth', // LE Audio
};

export function createAndroidSession(handset: Handset): AudioSession {
  return {
    playsDuringCalls: true,
    take: () => Promise.resolve(handset.setVoiceMode(true)),
    leave() {
      handset.setAudioOutput(null);
      handset.setVoiceMode(false);
      return Promise.resolve();
    },
    routes: () =>
      Promise.resolve(
        handset.audioOutputs().flatMap(({ id, type, name }) => {
          const kind = kinds[type];
          return kind ? [{ id: String(id), kind, name }] : [];
        }),
      ),
    choose({ id }) {
      handset.setAudioOutput(Number(id));
      return Promise.resolve();
    },
    onRoutes: (listener) => handset.addListener('onAudioOutputs', listener),
    // A call borrows the focus. A music or video app takes it for good, and must not stop the radio.
    onInterruption: (listener) =>
      handset.addListener('onAudioFocus', ({ change }) =>
        listener(change === AUDIOFOCUS_LOSS_TRANSIENT),
      ),
  };
}
