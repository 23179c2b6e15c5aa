import { fullUuid, type Bluetooth, type DeviceFamily } from '@goodcheck/client/bluetooth/port';
import { Refusal } from '@goodcheck/contracts/refusals';
import { hasServicesEnabledAsync } from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Ble, { BleScanMode, BleState, type Peripheral } from 'react-native-ble-manager';

const SCAN_MS = 10_000;
const ANDROID_12 = 31;
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

/** From Android 12, Bluetooth has permissions of its own. Before, a scan counts as locating. */
const hasOwnPermissions = () => Platform.OS === 'android' && Platform.Version >= ANDROID_12;

let started: Promise<void> | undefined;

const notAllowed = () =>
  new Refusal('forbidden', 'Allow Goodcheck to use Bluetooth in the phone’s settings.');

/** On iOS the state is unknown until the user has answered the question of permission. */
const settledState = () =>
  new Promise<BleState>((resolve, reject) => {
    const settle = (state: BleState) => {
      if (state === BleState.Unknown) return;
      changes.remove();
      resolve(state);
    };
    const changes = Ble.onDidUpdateState(({ state }) => settle(state));
    Ble.checkState().then(settle, reject);
  });

/** Put off until first use, since on iOS this is what asks for permission. */
async function start() {
  await (started ??= Ble.start({ showAlert: false }));
  // Until Bluetooth is on, iOS drops what it is asked without an answer.
  const state = await settledState();
  if (state === BleState.Unauthorized) throw notAllowed();
  if (state !== BleState.On) throw new Refusal('forbidden', 'Turn on Bluetooth, then scan again.');
}

async function prepareToScan() {
  if (Platform.OS === 'android') {
    const answers = await PermissionsAndroid.requestMultiple(
      hasOwnPermissions()
        ? ['android.permission.BLUETOOTH_SCAN', CONNECT]
        : ['android.permission.ACCESS_FINE_LOCATION'],
    );
    const granted = Object.values(answers).every((answer) => answer === 'granted');
    // With Location off, the scan would run and find nothing.
    if (!hasOwnPermissions() && !(granted && (await hasServicesEnabledAsync()))) {
      const remedy = granted ? 'Turn it on' : 'Allow it in the phone’s settings';
      throw new Refusal(
        'forbidden',
        `This phone needs Location to find Bluetooth devices. ${remedy}.`,
      );
    }
    if (!granted) throw notAllowed();
  }
  await start();
}

/** Android throws if a connection is made after the user has taken this permission back. */
const mayConnect = async () => !hasOwnPermissions() || PermissionsAndroid.check(CONNECT);

function belongsTo({ advertising }: Peripheral, { service, companyId }: DeviceFamily) {
  const makers = Object.keys(advertising.manufacturerData ?? {});
  return (
    (advertising.serviceUUIDs ?? []).some((uuid) => fullUuid(uuid) === service) ||
    makers.some((hex) => parseInt(hex, 16) === companyId)
  );
}

export const bluetooth: Bluetooth | undefined = {
  permission: {
    read: mayConnect,
    async request() {
      if ((await PermissionsAndroid.request(CONNECT)) === 'never_ask_again')
        await Linking.openSettings();
    },
  },

  async scan(families, onFound) {
    await prepareToScan();
    const found = Ble.onDiscoverPeripheral((device) => {
      if (!families.some((family) => belongsTo(device, family))) return;
      onFound({ id: device.id, name: device.name ?? device.advertising.localName ?? 'Unnamed' });
    });
    try {
      // By default Android listens for a tenth of the time, and would miss a slow advertiser.
      await Ble.scan({ scanMode: BleScanMode.LowLatency });
      await new Promise((resolve) => setTimeout(resolve, SCAN_MS));
      await Ble.stopScan();
    } finally {
      found.remove();
    }
  },

  async connect(id, onLost) {
    if (!(await mayConnect())) throw notAllowed();
    await start();
    await Ble.connect(id);
    const listeners = [
      Ble.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === id) onLost();
      }),
      Ble.onDidUpdateState(({ state }) => {
        if (state !== BleState.On) onLost();
      }),
    ];
    const close = () => {
      for (const listener of listeners) listener.remove();
      // It may have gone already.
      Ble.disconnect(id).catch(() => undefined);
    };
    const { services = [] } = await Ble.retrieveServices(id).catch((error: unknown) => {
      close();
      throw error;
    });

    return {
      services: services.map(({ uuid }) => fullUuid(uuid)),
      bond: Platform.OS === 'android' ? () => Ble.createBond(id) : undefined,
      subscribe(service, characteristic, listener) {
        listeners.push(
          Ble.onDidUpdateValueForCharacteristic((update) => {
            if (update.peripheral !== id || fullUuid(update.characteristic) !== characteristic)
              return;
            listener(Uint8Array.from(update.value));
          }),
        );
        return Ble.startNotification(id, service, characteristic);
      },
      write: (service, characteristic, bytes) => Ble.write(id, service, characteristic, bytes),
      close,
    };
  },
};
