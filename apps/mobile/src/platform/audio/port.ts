import type { Store } from '@goodcheck/client/core/store';

/** Where the sound goes, together with the microphone that belongs to it. */
export interface Route {
  id: string;
  kind: 'speaker' | 'earpiece' | 'bluetooth' | 'wired' | 'usb';
  /** What the system calls it. */
  name: string;
}

export interface RouteState {
  /** Empty while the radio is off. */
  routes: Route[];
  current: Route | undefined;
}

/** Phones only: a browser plays wherever its system says. */
export interface AudioRoutes {
  state: Store<RouteState>;
  choose: (route: Route) => void;
}
