import type { DeviceStorage } from '@goodcheck/client/core/storage';

const storage: DeviceStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => {
    sessionStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem: (key) => {
    sessionStorage.removeItem(key);
    return Promise.resolve();
  },
  getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
};

/** Each tab keeps its own session, so that two tabs are two people. */
export const tabStorage = { storage, secrets: storage };
