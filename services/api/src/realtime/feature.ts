import type { ClientEvent } from '@goodcheck/contracts/realtime';
import type { Connection } from './connection';
import type { Room } from './room';

type Hook<Args extends unknown[]> = (...args: Args) => void | Promise<void>;

/**
 * A part of the product that lives on the socket. Its handlers and hooks run one at a time for each
 * connection, in order, and never hold up another feature's. A thrown `Refusal` is sent as `error`.
 */
export interface Feature {
  events?: { [T in ClientEvent['type']]?: Hook<[Connection, ClientEvent<T>]> };
  /** A binary message. It waits only behind this feature's own events. */
  frame?: (connection: Connection, frame: Buffer, arrivedAt: number) => void;
  /** Just after `ready`. */
  arrived?: Hook<[Connection]>;
  /** The socket has closed. */
  left?: Hook<[Connection]>;
  /** A device came, tuned or went on any server, or the roster or the plan changed. */
  roomChanged?: (room: Room) => void;
}
