import { fullUuid, type Bluetooth } from '@goodcheck/client/bluetooth/port';

export const fromHex = (hex: string): Uint8Array =>
  Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16));

/** The service of each model, and the characteristic that it reports on. */
const models = {
  blackmagic: ['291D567A-6D75-11E6-8B77-86F30CA893D3', 'B864E140-76A0-416A-BF30-5876504537D9'],
  gopro: ['FEA6', 'B5F90077-AA8D-11E3-9046-0002A5D5C51B'],
  sony: ['8000FF00-FF00-FFFF-FFFF-FFFFFFFFFFFF', 'FF02'],
  pryme: ['FFE0', 'FFE1'],
  aina: ['127FACE1-CB21-11E5-93D0-0002A5D5C51B', '127FBEEF-CB21-11E5-93D0-0002A5D5C51B'],
} as const;

export type FakePeripheral = ReturnType<typeof createPeripheral>;

/** A Bluetooth LE device that sends the bytes it is told to. `onSubscribe` may send the first. */
export function createPeripheral(
  model: keyof typeof models,
  name: string,
  onSubscribe?: () => void,
) {
  const service = fullUuid(models[model][0]);
  const reports = fullUuid(models[model][1]);
  const writes: { characteristic: string; bytes: number[] }[] = [];
  let link: { onLost: () => void; listener?: (bytes: Uint8Array) => void } | undefined;
  let on = true;

  const connect: (onLost: () => void) => ReturnType<Bluetooth['connect']> = (onLost) => {
    if (!on) return Promise.reject(new Error(`${name} is switched off`));
    const own: typeof link = (link = { onLost });
    return Promise.resolve({
      services: [service],
      subscribe(serviceId, characteristic, listener) {
        if (serviceId !== service || characteristic !== reports) {
          return Promise.reject(new Error(`${name} has no such characteristic`));
        }
        own.listener = listener;
        return Promise.resolve(onSubscribe?.());
      },
      write: (_, characteristic, bytes) =>
        Promise.resolve(void writes.push({ characteristic, bytes })),
      close() {
        if (link === own) link = undefined;
      },
    });
  };

  return {
    id: model,
    name,
    service,
    writes,
    connect,
    subscribed: () => link?.listener !== undefined,
    send: (hex: string) => link?.listener?.(fromHex(hex)),
    setOn(next: boolean) {
      on = next;
      if (!on) link?.onLost();
    },
  };
}

export const createFakeBluetooth = (...peripherals: FakePeripheral[]): Bluetooth => ({
  scan(families, onFound) {
    for (const { id, name, service } of peripherals) {
      if (families.some((family) => family.service === service)) onFound({ id, name });
    }
    return Promise.resolve();
  },
  connect: (deviceId, onLost) =>
    peripherals.find(({ id }) => id === deviceId)?.connect(onLost) ??
    Promise.reject(new Error('No such device')),
});
