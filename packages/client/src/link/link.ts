import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import type { ListenByType } from '../core/signal';
import type { Store } from '../core/store';

export type NetworkMode = 'cloud' | 'local' | 'offline';

/** Carries realtime events to and from the rest of the crew, whatever transport is under it. */
export interface Link {
  state: Store<{ mode: NetworkMode }>;
  /** Dropped if there is nobody to take it. Peers take the radio's, presence's and tally's. */
  send: (event: ClientEvent) => void;
  on: ListenByType<ServerEvent>;
}
