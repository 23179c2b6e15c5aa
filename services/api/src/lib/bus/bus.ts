import type { Cancel } from '@goodcheck/rules/clock';

/** What servers share that does not last: messages in passing, and small expiring values. */
export interface Bus {
  /** Reaches every subscriber on every server, this one included. Nothing is kept. */
  publish: (topic: string, message: Buffer) => void;
  subscribe: (topic: string, listener: (message: Buffer) => void) => Promise<Cancel>;
  close: () => Promise<void>;
}
