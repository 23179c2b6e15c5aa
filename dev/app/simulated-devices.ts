import { createSignal } from '@goodcheck/client/core/signal';
import type { Keys, KeySignal } from '@goodcheck/client/keys/port';
import type { ClientPorts } from '@goodcheck/client/ports';
import { createFakeBluetooth, createPeripheral } from '@goodcheck/test/fakes/bluetooth';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

/** Each device's controls show once the app has taken an interest in it. */
export const rig = createStore(() => ({
  headsetInUse: false,
  buttonInUse: false,
  cameraInUse: false,
  cameraOn: true,
  recording: false,
}));

const headset = createSignal<KeySignal>();
const button = createPeripheral('pryme', 'Simulated talk button', () =>
  rig.setState({ buttonInUse: true }),
);
const camera = createPeripheral('blackmagic', 'Simulated Blackmagic', () =>
  rig.setState({ cameraInUse: true }),
);

rig.subscribe(({ cameraOn, recording }) => {
  camera.setOn(cameraOn);
  camera.send(`FF 09 00 00 0A 01 01 02 ${recording ? '02' : '00'} 00 40 00 02`);
});

export const holdButton = (down: boolean): void => button.send(down ? '01' : '00');

export const holdHeadsetKey = (down: boolean): void =>
  headset.emit({ code: 'simulated:79', name: 'Headset button', kind: 'plain', down });

export function tapPlayPause(): void {
  for (const down of [true, false]) {
    headset.emit({ code: 'simulated:85', name: 'Play/pause button', kind: 'media', down });
  }
}

/** A headset, a talk button and a camera for a browser. A phone keeps its real ones. */
export function simulatedDevices(keys: Keys): Partial<ClientPorts> {
  if (Platform.OS !== 'web') return {};
  keys.onKey(headset.emit);
  return {
    bluetooth: createFakeBluetooth(button, camera),
    keys: {
      ...keys,
      onKey: headset.listen,
      claim(codes) {
        keys.claim(codes);
        const headsetInUse = codes === 'all' || codes.some((code) => code.startsWith('simulated:'));
        rig.setState({ headsetInUse });
      },
    },
  };
}
