// Stand-ins for the native code that jest-expo does not cover. The app's own adapters all run.

globalThis.WebSocket = require('ws');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../fakes/storage').createMemoryStorage(),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('react-native-ble-manager', () => ({}));
jest.mock('react-native-webrtc', () => {
  const { capture } = require('../fakes/call-media').createFakeCallMedia();
  const getUserMedia = async (wanted) => ({
    ...(await capture(wanted)),
    toURL: () => 'stream',
    release: jest.fn(),
  });
  return { RTCView: require('react-native').View, mediaDevices: { getUserMedia } };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@maplibre/maplibre-react-native', () => {
  const views = ['Map', 'Camera', 'GeoJSONSource', 'ImageSource', 'Layer', 'ViewAnnotation'];
  return Object.fromEntries(views.map((name) => [name, name]));
});
jest.mock('react-native-tcp-socket', () => ({
  createServer: () => ({ on: jest.fn(), listen: jest.fn() }),
}));
jest.mock('react-native-zeroconf', () =>
  jest.fn(() => ({
    on: jest.fn(),
    scan: jest.fn(),
    stop: jest.fn(),
    removeDeviceListeners: jest.fn(),
  })),
);

jest.mock('expo', () => {
  const { Platform } = require('react-native');
  const handset =
    Platform.OS === 'android' ? require('../fakes/handset').createFakeHandset() : null;
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'Handset' ? handset : expo.requireOptionalNativeModule(name),
  };
});

jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = require('node:crypto');
  return { randomUUID, getRandomValues };
});

jest.mock('expo-linking', () => ({
  createURL: (path) => `goodcheck:/${path}`,
  useLinkingURL: () => null,
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const { getItem, setItem, removeItem } = require('../fakes/storage').createMemoryStorage();
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
});

jest.mock('react-native-audio-api', () => {
  const { library } = require('../fakes/audio-api').createFakeAudioApi(() => null);
  const availableInputs = [
    { id: 'built-in', name: 'iPhone Microphone', category: 'MicrophoneBuiltIn' },
    { id: 'headset', name: 'Speaker mic', category: 'BluetoothHFP' },
  ];
  return {
    ...library,
    AudioManager: {
      ...library.AudioManager,
      setAudioSessionOptions: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: jest.fn(),
      setAudioSessionActivity: async () => undefined,
      setInputDevice: async () => undefined,
      getDevicesInfo: async () => ({ availableInputs, currentOutputs: [] }),
    },
  };
});

require('react-native').NativeModules.Opus = {};
