import type { Lan, TcpSocket } from '@goodcheck/client/local/ports';
import type { Handset } from '../handset/port';

/** `NSBonjourServices` in app.json names it too. */
const SERVICE = { type: 'goodcheck', protocol: 'tcp' } as const;
/** Short, since Android makes all connections on two threads. */
const CONNECT_MS = 2000;

/** What is used of react-native-tcp-socket, which follows Node's `net`. */
interface Tcp {
  createServer: (onSocket: (socket: TcpSocket) => void) => {
    listen: (options: { port: number; host: string }, onListening: () => void) => unknown;
    address: () => { port?: number } | string | null;
    on: (event: 'error', listener: () => void) => unknown;
    close: () => unknown;
  };
  createConnection: (
    options: { host: string; port: number; connectTimeout: number },
    onConnect: () => void,
  ) => TcpSocket;
}

/** What is used of react-native-zeroconf. */
export interface Mdns {
  on: ((
    event: 'resolved',
    listener: (found: { name: string; port: number; ipv4: string[] }) => void,
  ) => unknown) &
    ((event: 'remove', listener: (name: string) => void) => unknown);
  scan: (service: typeof SERVICE) => void;
  stop: () => void;
  publishService: (
    service: typeof SERVICE & { name: string; port: number },
  ) => Promise<{ name: string }>;
  unpublishService: (name: string) => Promise<unknown>;
  removeDeviceListeners: () => void;
}

/** A phone that cannot listen or announce itself still finds the others, and dials them. */
const carryOn = () => undefined;

export function createLan(
  tcp: Tcp,
  createMdns: () => Mdns,
  handset: Pick<Handset, 'bindToWifi'> | null,
): Lan {
  let connecting = 0;

  return {
    open(name, { onSocket, onFound, onLost }) {
      const mdns = createMdns();
      mdns.on('resolved', ({ ipv4: [address], ...found }) => {
        if (address) onFound({ ...found, address });
      });
      mdns.on('remove', onLost);
      mdns.scan(SERVICE);

      const server = tcp.createServer(onSocket);
      server.on('error', carryOn);
      const listening = new Promise<void>((resolve) =>
        server.listen({ port: 0, host: '0.0.0.0' }, resolve),
      );
      const published = listening
        .then(() =>
          mdns.publishService({
            ...SERVICE,
            name,
            port: (server.address() as { port: number }).port,
          }),
        )
        .catch(carryOn);

      return () => {
        mdns.stop();
        mdns.removeDeviceListeners();
        void listening.then(() => server.close());
        published.then((service) => service && mdns.unpublishService(service.name)).catch(carryOn);
      };
    },
    async connect({ address: host, port }) {
      // With mobile data on, Android would not use a Wi-Fi that has no internet. The binding is for
      // all new sockets, the server's too, so it lasts only while one of these is being made.
      if (connecting++ === 0) handset?.bindToWifi(true);
      try {
        return await new Promise((resolve, reject) => {
          const socket = tcp.createConnection({ host, port, connectTimeout: CONNECT_MS }, () =>
            resolve(socket),
          );
          socket.on('error', reject);
        });
      } finally {
        if (--connecting === 0) handset?.bindToWifi(false);
      }
    },
  };
}
