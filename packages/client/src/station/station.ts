import { getMe, type Session } from '@goodcheck/contracts/accounts';
import type { Cancel } from '@goodcheck/rules/clock';
import { createApi } from '../core/api';
import { openQueries } from '../core/queries';
import { erasePrivateStorage, privateStorage } from '../core/storage';
import type { Base } from './base';
import { openParts, type Parts } from './parts';

/** Everything that runs while someone is signed in. */
export interface Station extends Parts, Pick<Base, 'userId' | 'api' | 'queries'> {
  /** Saves what is due, and stops all work. */
  stop: () => void;
  /** Stops without saving, since the session is over. */
  abandon: () => void;
  /** Removes the user's private data from this device. */
  erase: () => Promise<void>;
}

export async function openStation(
  host: Pick<Base, 'ports' | 'preferences' | 'notices' | 'onRejected'>,
  { token, user }: Session,
): Promise<Station> {
  const starts: (() => void)[] = [];
  const stops: Cancel[] = [];
  const erasers = [() => erasePrivateStorage(host.ports.storage)];
  let stopped = false;

  const storage = privateStorage(host.ports.storage, () => stopped);
  const onRejected = () => {
    if (!stopped) host.onRejected();
  };
  const api = createApi(host.ports.serverUrl, { token, onRejected });
  const queries = await openQueries(api, storage);
  queries.client.setQueryData(queries.of(getMe).queryKey, (saved) => saved ?? user);

  const parts = await openParts({
    ...host,
    userId: user.id,
    token,
    api,
    queries,
    storage,
    onRejected,
    onStart: (run) => starts.push(run),
    onStop: (...cancels) => stops.push(...cancels),
    onErase: (erase) => erasers.push(erase),
  });
  for (const start of starts) start();

  function stop() {
    for (const cancel of stops.splice(0).reverse()) cancel();
    stopped = true;
    queries.close();
  }

  return {
    ...parts,
    userId: user.id,
    api,
    queries,
    stop,
    abandon() {
      stopped = true;
      stop();
    },
    async erase() {
      await Promise.all(erasers.map((erase) => erase()));
    },
  };
}
