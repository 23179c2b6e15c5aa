import { buttonFamilies } from '@goodcheck/client/keys/bluetooth-buttons';
import { cameraFamilies } from '@goodcheck/client/tally/watch-camera';
import { bluetooth } from '@goodcheck/mobile/platform/bluetooth/bluetooth';
import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

jest.mock('react-native-ble-manager', () => {
  const events = new (require('node:events').EventEmitter)();
  const on = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const calls = ['start', 'scan', 'stopScan', 'connect', 'disconnect', 'startNotification'];
  return {
    __esModule: true,
    BleScanMode: { LowLatency: 2 },
    BleState: { Unknown: 'unknown', Unauthorized: 'unauthorized', On: 'on' },
    default: {
      ...Object.fromEntries(calls.map((name) => [name, jest.fn(async () => undefined)])),
      events,
      checkState: jest.fn(async () => 'on'),
      retrieveServices: async () => ({ services: [{ uuid: 'FFE0' }] }),
      onDiscoverPeripheral: on('found'),
      onDisconnectPeripheral: on('lost'),
      onDidUpdateState: on('state'),
      onDidUpdateValueForCharacteristic: on('value'),
    },
  };
});

jest.mock('expo-location', () => ({ hasServicesEnabledAsync: jest.fn(async () => false) }));

const version = jest.spyOn(Platform, 'Version', 'get');
beforeEach(() => void version.mockReturnValue(34));
const Ble = jest.requireMock('react-native-ble-manager').default;
const ask = jest
  .spyOn(PermissionsAndroid, 'requestMultiple')
  .mockResolvedValue({ scan: 'granted' });
jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
jest.useFakeTimers();
afterEach(() => expect(Ble.events.eventNames()).toEqual([]));

test('a scan lists cameras by service or by maker, and nothing else', async () => {
  const names = [];
  const scan = bluetooth.scan(cameraFamilies, ({ name }) => names.push(name));
  await jest.advanceTimersByTimeAsync(1);
  for (const [name, advertising] of Object.entries({
    GoPro: { serviceUUIDs: ['FEA6'] },
    Sony: { manufacturerData: { '012d': {} } },
    Watch: { serviceUUIDs: ['180d'], manufacturerData: { '004c': {} } },
  })) {
    Ble.events.emit('found', { id: name, name, advertising });
  }
  await jest.runAllTimersAsync();
  await scan;
  expect(names).toEqual(['GoPro', 'Sony']);
  expect(Ble.stopScan).toHaveBeenCalled();
});

test('a scan says when Bluetooth is off, or is not allowed', async () => {
  const scan = () => bluetooth.scan(cameraFamilies, jest.fn());
  Ble.checkState.mockResolvedValueOnce('off');
  await expect(scan()).rejects.toThrow('Turn on Bluetooth');
  if (Platform.OS === 'ios') Ble.checkState.mockResolvedValueOnce('unauthorized');
  else ask.mockResolvedValueOnce({ scan: 'denied' });
  await expect(scan()).rejects.toThrow('Allow Goodcheck to use Bluetooth');
});

if (Platform.OS === 'android') {
  test('before Android 12, a scan says when Location is not allowed, or is off', async () => {
    const scan = () => bluetooth.scan(cameraFamilies, jest.fn());
    version.mockReturnValue(30);
    ask.mockResolvedValueOnce({ location: 'denied' });
    await expect(scan()).rejects.toThrow(/needs Location.*Allow it/);
    await expect(scan()).rejects.toThrow(/needs Location.*Turn it on/);

    hasServicesEnabledAsync.mockResolvedValueOnce(true);
    const scanning = scan();
    await jest.runAllTimersAsync();
    await expect(scanning).resolves.toBeUndefined();
  });
}

test('a connection hears only its own device', async () => {
  const [{ service, reports }] = buttonFamilies;
  const [onLost, onBytes] = [jest.fn(), jest.fn()];
  const gatt = await bluetooth.connect('ours', onLost);
  await gatt.subscribe(service, reports, onBytes);
  for (const peripheral of ['other', 'ours']) {
    Ble.events.emit('value', { peripheral, characteristic: 'FFE1', value: [1] });
    Ble.events.emit('lost', { peripheral });
  }
  gatt.close();
  expect(gatt.services).toEqual([service]);
  expect(onBytes.mock.calls).toEqual([[Uint8Array.of(1)]]);
  expect(onLost).toHaveBeenCalledTimes(1);
});

test('a connection waits for Bluetooth to come up, and is refused while it is off', async () => {
  Ble.connect.mockClear();
  Ble.checkState.mockResolvedValueOnce('off').mockResolvedValueOnce('unknown');
  await expect(bluetooth.connect('ours', jest.fn())).rejects.toThrow('Turn on Bluetooth');
  const connecting = bluetooth.connect('ours', jest.fn());
  await jest.advanceTimersByTimeAsync(1);
  expect(Ble.connect).not.toHaveBeenCalled();

  Ble.events.emit('state', { state: 'on' });
  (await connecting).close();
  expect(Ble.connect).toHaveBeenCalledTimes(1);
});
