import type { Cancel } from '@goodcheck/rules/clock';

/** As much of Node's TCP socket as the phones' has too. */
export interface TcpSocket {
  remoteAddress?: string;
  setEncoding: (encoding: 'utf8') => unknown;
  on: (event: 'data' | 'error' | 'close', listener: (data: unknown) => void) => unknown;
  write: (text: string) => unknown;
  destroy: () => unknown;
}

export interface Neighbour {
  name: string;
  address: string;
  port: number;
}

export interface LanListener {
  onSocket: (socket: TcpSocket) => void;
  onFound: (neighbour: Neighbour) => void;
  onLost: (name: string) => void;
}

/** How a phone finds others with no server. */
export interface Lan {
  /** Listens on a free TCP port, announces it by mDNS under `name`, and looks for others. */
  open: (name: string, listener: LanListener) => Cancel;
  connect: (neighbour: Neighbour) => Promise<TcpSocket>;
}
