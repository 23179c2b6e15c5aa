import type { AudioManager } from 'react-native-audio-api';
import type { Route } from '../port';
import type { AudioSession } from './session';

export type SessionManager = Pick<
  typeof AudioManager,
  | 'setAudioSessionOptions'
  | 'setAudioSessionActivity'
  | 'observeAudioInterruptions'
  | 'addSystemEventListener'
  | 'getDevicesInfo'
  | 'setInputDevice'
>;

/** By `AVAudioSession` port. iOS lets an app choose the input, and sends the sound to match. */
const kinds: Partial<Record<string, Route['kind']>> = {
  MicrophoneBuiltIn: 'speaker',
  MicrophoneWired: 'wired',
  Headphones: 'wired',
  USBAudio: 'usb',
  BluetoothHFP: 'bluetooth',
};

const asRoutes = (ports: { id: string; name: string; category: string }[]) =>
  ports.flatMap(({ id, name, category }) => {
    const kind = kinds[category];
    return kind ? [{ id, kind, name }] : [];
  });
const isCabled = ({ kind }: Route) => kind === 'wired' || kind === 'usb';

export function createIosSession(manager: SessionManager): AudioSession {
  const setActive = (active: boolean) =>
    manager.setAudioSessionActivity(active).then(
      () => true,
      () => false,
    );

  return {
    playsDuringCalls: false,
    take() {
      // Set each time, since a call leaves options of its own behind.
      manager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'voiceChat',
        iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP', 'mixWithOthers'],
        iosAllowHaptics: true,
      });
      manager.observeAudioInterruptions(true);
      return setActive(true);
    },
    leave: () => setActive(false),
    async routes() {
      const { availableInputs, currentOutputs } = await manager.getDevicesInfo();
      const inputs = asRoutes(availableInputs);
      const cable = [...inputs, ...asRoutes(currentOutputs)].find(isCabled);
      // A cable keeps the sound from the loudspeaker, whichever microphone is chosen.
      return cable ? [cable, ...inputs.filter(({ kind }) => kind === 'bluetooth')] : inputs;
    },
    // Refused for headphones with no microphone, which iOS has chosen already.
    choose: ({ id }) => manager.setInputDevice(id).catch(() => undefined),
    onRoutes: (listener) => manager.addSystemEventListener('routeChange', listener),
    onInterruption: (listener) =>
      manager.addSystemEventListener('interruption', ({ type }) => listener(type === 'began')),
  };
}
