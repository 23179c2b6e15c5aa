/// <reference types="web-bluetooth" />
import type { Bluetooth } from '@goodcheck/client/bluetooth/port';
import { Refusal } from '@goodcheck/contracts/refusals';

/** A browser hands over a device only when the user picks it, so after a reload they pick it again. */
const picked = new Map<string, BluetoothDevice>();

const webBluetooth: Bluetooth = {
  async scan(families, onFound) {
    try {
      const device = await navigator.bluetooth.requestDevice({
        filters: families.map(({ service, companyId }) =>
          companyId
            ? { manufacturerData: [{ companyIdentifier: companyId }] }
            : { services: [service] },
        ),
        optionalServices: families.map(({ service }) => service),
      });
      picked.set(device.id, device);
      onFound({ id: device.id, name: device.name ?? 'Unnamed' });
    } catch (error) {
      const pickedNone = error instanceof DOMException && error.name === 'NotFoundError';
      if (pickedNone) return;
      throw new Refusal(
        'forbidden',
        'The browser refused to scan. Allow Bluetooth for this site, then scan again.',
      );
    }
  },

  async connect(id, onLost) {
    const device = picked.get(id);
    if (!device?.gatt) throw new Error('The device has not been picked since the page loaded');
    const server = await device.gatt.connect();
    const services = await server.getPrimaryServices();
    const listening = new AbortController();
    const { signal } = listening;
    const listen = (target: EventTarget, type: string, listener: () => void) =>
      target.addEventListener(type, listener, { signal });
    const find = async (service: string, characteristic: string) =>
      (await server.getPrimaryService(service)).getCharacteristic(characteristic);
    listen(device, 'gattserverdisconnected', onLost);

    return {
      services: services.map(({ uuid }) => uuid),
      async subscribe(service, characteristic, listener) {
        const source = await find(service, characteristic);
        listen(source, 'characteristicvaluechanged', () => {
          const { value } = source;
          if (value) listener(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
        });
        await source.startNotifications();
      },
      write: async (service, characteristic, bytes) =>
        (await find(service, characteristic)).writeValueWithResponse(Uint8Array.from(bytes)),
      close() {
        listening.abort();
        server.disconnect();
      },
    };
  },
};

/** Safari and Firefox have no Web Bluetooth. */
export const bluetooth = 'bluetooth' in navigator ? webBluetooth : undefined;
