import type { Cancel } from '@goodcheck/rules/clock';
import type { Api } from '../core/api';
import type { Notices } from '../core/notices';
import type { Preferences } from '../core/preferences';
import type { Queries } from '../core/queries';
import type { KeyValueStore } from '../core/storage';
import type { Store } from '../core/store';
import type { ClientPorts } from '../ports';

/** What each part of a station is built on. */
export interface Base {
  ports: ClientPorts;
  preferences: Store<Preferences>;
  notices: Notices;
  userId: string;
  token: string;
  api: Api;
  queries: Queries;
  /** This user's private storage, erased at sign-out. */
  storage: KeyValueStore;
  /** Runs once every part exists, so that none misses an event. */
  onStart: (run: () => void) => void;
  onStop: (...cancels: Cancel[]) => void;
  /** For private data that lives outside `storage`. Runs at sign-out, after the stop. */
  onErase: (erase: () => Promise<void>) => void;
  /** Tells the client that the server no longer accepts the token. */
  onRejected: () => void;
}
