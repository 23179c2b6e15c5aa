import type { ClientPorts } from '@goodcheck/client/ports';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import { handset } from '../handset/handset';
import { createLan } from './lan';

const localTypes = [NetInfoStateType.wifi, NetInfoStateType.ethernet];

export function createNetwork(): Pick<ClientPorts, 'onNetwork' | 'lan'> {
  // Left to itself, the library would probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    lan: createLan(TcpSocket, () => new Zeroconf(), handset),
    onNetwork(listener) {
      // The library describes only the default network, which on Android may be mobile data.
      const onWifi = { byDefault: false, besides: false };
      const report = (change: Partial<typeof onWifi>) => {
        Object.assign(onWifi, change);
        listener({ wifi: onWifi.byDefault || onWifi.besides });
      };
      const stop = NetInfo.addEventListener(({ type }) =>
        report({ byDefault: localTypes.includes(type) }),
      );
      const wifi = handset?.addListener('onWifi', ({ connected }) =>
        report({ besides: connected }),
      );
      return () => {
        stop();
        wifi?.remove();
      };
    },
  };
}
