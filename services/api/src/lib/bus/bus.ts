import type { Cancel } from '@goodcheck/rules/clock';

/** What servers share that does not last: messages in passing, and small expiring values. */
export interface Bus {
  /** Reaches every subscriber on every server, this one included, in order. Nothing is kept. */
  publish: (topic: string, message: Buffer) => void;
  subscribe: (topic: string, listener: (message: Buffer) => void) => Promise<Cancel>;
  /**
   * If a topic's value is `expected`, sets it to `next` and publishes that, in one step. Gives the
   * value that it found, which is empty if there was none, once this server's subscribers are told.
   */
  compareAndSet: (topic: string, expected: string, next: string) => Promise<string>;
  /** Fails while the other servers are out of reach. */
  check: () => Promise<unknown>;
  /** Called when messages may have been missed. */
  onLost: (listener: () => void) => void;
  close: () => Promise<void>;
}
