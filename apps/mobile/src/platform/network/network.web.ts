import type { ClientPorts } from '@goodcheck/client/ports';

/** A browser has no mDNS, and cannot tell whether it is on Wi-Fi. */
export const createNetwork = (): Pick<ClientPorts, 'onNetwork' | 'lan'> => ({
  onNetwork(listener) {
    const report = () => listener({ wifi: false });
    addEventListener('online', report);
    return () => removeEventListener('online', report);
  },
});
