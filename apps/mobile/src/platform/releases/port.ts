import type { Store } from '@goodcheck/client/core/store';

/** A new release waits for a restart, so that it never cuts into a transmission or a call. */
export interface Releases {
  state: Store<{ waiting: boolean }>;
  /** Starts the app again, on the newest release that this device has. */
  restart: () => void;
}
