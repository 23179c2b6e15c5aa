import AsyncStorage from '@react-native-async-storage/async-storage';
import { Vibration } from 'react-native';
import type { Device } from './port';

const system = ['Android', 'iPhone', 'iPad', 'Mac', 'Windows', 'Linux'].find((name) =>
  navigator.userAgent.includes(name),
);

export const device: Device = {
  serverUrl: location.origin,
  deviceName: system ? `Browser on ${system}` : 'Browser',
  // A browser has no keychain.
  secrets: AsyncStorage,
  onOtherTab(listener) {
    const report = () => listener();
    addEventListener('storage', report);
    return () => removeEventListener('storage', report);
  },
  vibrate(pattern) {
    // Before the first tap a browser refuses, with an error in its console.
    if (navigator.userActivation.hasBeenActive) Vibration.vibrate(pattern);
  },
};
