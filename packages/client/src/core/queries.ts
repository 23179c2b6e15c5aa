import type { Endpoint, Output } from '@goodcheck/contracts/endpoint';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DataTag, type QueryKey } from '@tanstack/query-core';
import { persistQueryClient, type PersistedClient } from '@tanstack/query-persist-client-core';
import type { Api, InputArgs } from './api';
import type { KeyValueStore } from './storage';
import { parseSaved } from './store';

export interface EndpointQuery<E extends Endpoint> {
  queryKey: DataTag<QueryKey, Output<E>>;
  queryFn: () => Promise<Output<E>>;
  /** Queries with `saved` are kept on the device, and shown while the server is away. */
  meta: { saved: boolean };
}

/** The cache of what the server has said. */
export interface Queries {
  client: QueryClient;
  /** The options that read one endpoint through the cache. */
  of: <E extends Endpoint>(endpoint: E, ...input: InputArgs<E>) => EndpointQuery<E>;
  /** Reads these endpoints again, for every input in use. */
  refresh: (...endpoints: Endpoint[]) => Promise<void>;
  close: () => void;
}

export async function openQueries(api: Api, storage: KeyValueStore): Promise<Queries> {
  const client = new QueryClient({
    defaultOptions: {
      // The device's own idea of being online is wrong on a site network, so always try.
      queries: { networkMode: 'always', gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const [stopSaving, restored] = persistQueryClient({
    queryClient: client,
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      throttleTime: 250,
      deserialize: (text) => parseSaved(text) as PersistedClient,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.saved === true && state.data !== undefined,
    },
  });
  await restored;

  return {
    client,
    of: <E extends Endpoint>(endpoint: E, ...input: InputArgs<E>) => ({
      queryKey: [endpoint.path, ...input] as QueryKey as EndpointQuery<E>['queryKey'],
      queryFn: () => api.call(endpoint, ...input),
      meta: { saved: true },
    }),
    async refresh(...endpoints) {
      await Promise.all(
        endpoints.map(({ path }) => client.invalidateQueries({ queryKey: [path] })),
      );
    },
    close() {
      stopSaving();
      client.clear();
    },
  };
}
