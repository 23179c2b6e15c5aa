import type { Route } from '../port';

/** The app's claim on a phone's sound. All that differs between Android and iOS is behind it. */
export interface AudioSession {
  /** Whether the radio can play on while a call has the microphone. */
  playsDuringCalls: boolean;
  /** False while a phone call has the devices. */
  take: () => Promise<boolean>;
  leave: () => Promise<unknown>;
  routes: () => Promise<Route[]>;
  choose: (route: Route) => Promise<void>;
  onRoutes: (listener: () => void) => void;
  /** Fires with true when the devices are taken away, and false when they may be taken back. */
  onInterruption: (listener: (interrupted: boolean) => void) => void;
}
