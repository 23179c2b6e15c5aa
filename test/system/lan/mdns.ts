import { EventEmitter } from 'node:events';
import { isIPv4 } from 'node:net';
import type { Mdns } from '@goodcheck/mobile/platform/network/lan';
import { Bonjour, type Service } from 'bonjour-service';

/** Real mDNS for Node, in the shape of the phones' library. */
export function createNodeMdns(host: string): Mdns {
  const bonjour = new Bonjour();
  const events = new EventEmitter();
  return {
    on: events.on.bind(events),
    scan(service) {
      bonjour
        .find(service, ({ name, port, addresses = [] }) =>
          events.emit('resolved', { name, port, ipv4: addresses.filter(isIPv4) }),
        )
        .on('down', ({ name }: Service) => events.emit('remove', name));
    },
    stop: () => events.removeAllListeners(),
    removeDeviceListeners: () => undefined,
    publishService: (service) => Promise.resolve(bonjour.publish({ ...service, host })),
    unpublishService: () =>
      new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve))),
  };
}
