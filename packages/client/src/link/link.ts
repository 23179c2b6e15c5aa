import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import type { ListenByType } from '../core/signal';
import type { Store } from '../core/store';

export type NetworkMode = 'cloud' | 'local' | 'offline';

/** Carries realtime events to and from the rest of the crew, whatever transport is under it. */
export interface Link {
  state: Store<{ mode: NetworkMode }>;
  /** Dropped while offline. */
  send: (event: ClientEvent) => void;
  on: ListenByType<ServerEvent>;
}
