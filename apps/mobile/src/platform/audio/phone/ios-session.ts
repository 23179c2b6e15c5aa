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

/** The earpiece shares its microphone with the loudspeaker, so its id is that one's with this mark. */
const EARPIECE = 'earpiece:';

export function createIosSession(manager: SessionManager, hasEarpiece: boolean): AudioSession {
  let loud = true;
  let atEarpiece = false;

  const configure = (toSpeaker: boolean) =>
    manager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'voiceChat',
      iosOptions: [
        'allowBluetoothHFP',
        'mixWithOthers',
        ...(toSpeaker ? ['defaultToSpeaker' as const] : []),
      ],
      iosAllowHaptics: true,
    });

  /** As it connects, a call sets options of its own, which move the sound to the earpiece. */
  async function stayLoud() {
    const { currentOutputs } = await manager.getDevicesInfo();
    const wasThere = atEarpiece;
    atEarpiece = currentOutputs.some(({ category }) => category === 'Receiver');
    // The library applies only options that differ from those it was last given.
    if (loud && atEarpiece && !wasThere) [false, true].forEach(configure);
  }
  manager.addSystemEventListener('routeChange', () => void stayLoud());

  const withEarpiece = (route: Route): Route[] =>
    route.kind === 'speaker' && hasEarpiece
      ? [route, { ...route, id: EARPIECE + route.id, kind: 'earpiece' }]
      : [route];

  const setActive = (active: boolean) =>
    manager.setAudioSessionActivity(active).then(
      () => true,
      () => false,
    );

  return {
    playsDuringCalls: false,
    take() {
      configure(loud);
      manager.observeAudioInterruptions(true);
      return setActive(true);
    },
    leave: () => setActive(false),
    async routes() {
      const { availableInputs, currentOutputs } = await manager.getDevicesInfo();
      const inputs = asRoutes(availableInputs);
      const cable = [...inputs, ...asRoutes(currentOutputs)].find(isCabled);
      // A cable keeps the sound from the loudspeaker, whichever microphone is chosen.
      return cable
        ? [cable, ...inputs.filter(({ kind }) => kind === 'bluetooth')]
        : inputs.flatMap(withEarpiece);
    },
    choose({ id, kind }) {
      loud = kind !== 'earpiece';
      configure(loud);
      // Refused for headphones with no microphone, which iOS has chosen already.
      return manager.setInputDevice(id.replace(EARPIECE, '')).catch(() => undefined);
    },
    onRoutes: (listener) => manager.addSystemEventListener('routeChange', listener),
    onInterruption: (listener) =>
      manager.addSystemEventListener('interruption', ({ type }) => listener(type === 'began')),
  };
}
