export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceStorage extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
}

/** Calls `onFailure` for each write that fails, as on a full device. The write still rejects. */
export const watchWrites = (storage: DeviceStorage, onFailure: () => void): DeviceStorage => ({
  getAllKeys: () => storage.getAllKeys(),
  getItem: (key) => storage.getItem(key),
  removeItem: (key) => storage.removeItem(key),
  setItem(key, value) {
    const written = storage.setItem(key, value);
    written.catch(onFailure);
    return written;
  },
});

const PRIVATE = 'private/';

/** The signed-in user's part of the device's storage. Once `stopped`, late writes are dropped. */
export function privateStorage(storage: KeyValueStore, stopped: () => boolean): KeyValueStore {
  return {
    getItem: (key) => storage.getItem(PRIVATE + key),
    setItem: (key, value) =>
      stopped() ? Promise.resolve() : storage.setItem(PRIVATE + key, value),
    removeItem: (key) => storage.removeItem(PRIVATE + key),
  };
}

export async function erasePrivateStorage(storage: DeviceStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PRIVATE));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
