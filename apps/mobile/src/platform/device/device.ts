import * as SecureStore from 'expo-secure-store';
import { Platform, Vibration } from 'react-native';
import type { Device } from './port';

// The radio has to reconnect from a locked phone.
const whileLocked = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const device: Device = {
  serverUrl: (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, ''),
  deviceName: Platform.OS === 'android' ? `Android, ${Platform.constants.Model}` : 'iPhone',
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, whileLocked),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, whileLocked),
    removeItem: (key) => SecureStore.deleteItemAsync(key, whileLocked),
  },
  // A phone's pattern begins with a pause.
  vibrate: (pattern) => Vibration.vibrate([0, ...pattern]),
};
