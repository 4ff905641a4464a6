import { onlineManager, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { isTransientError } from '../api';
import type { ScopedStorage } from '../sync';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's last result on the device, for offline use. */
      isPersisted?: boolean;
    };
  }
}

const DEFAULT_STALE_TIME_MS = 30_000;
/** Long, so that restored queries with no observer stay available to offline screens. */
const DEFAULT_GC_TIME_MS = 7 * 24 * 60 * 60 * 1000;
const PERSISTED_MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/** Change it when a persisted response changes shape. */
const PERSISTED_FORMAT_VERSION = '1';

const DERIVED_KEY_PREFIX = 'derived';

/** Returns the key of a query that the server computes from the pantry, the plan or the household. */
export function createDerivedQueryKey(...parts: unknown[]): unknown[] {
  return [DERIVED_KEY_PREFIX, ...parts];
}

export function invalidateDerivedQueries(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: createDerivedQueryKey() });
}

/** With `storage`, restores the persisted queries. Each has its own key and is written only after a fetch. */
export async function createQueryClient(
  storage?: ScopedStorage,
): Promise<QueryClient> {
  const persister =
    storage &&
    createQueryPersister({
      storage: {
        getItem: key => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: key => storage.removeItem(key),
        entries: () => storage.readEntries(),
      },
      buster: PERSISTED_FORMAT_VERSION,
      maxAge: PERSISTED_MAX_AGE_MS,
      filters: { predicate: query => query.meta?.isPersisted === true },
    });
  // Offline, networkMode 'always' gives an error that a screen can show; the default pauses indefinitely.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: DEFAULT_GC_TIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 &&
          isTransientError(error) &&
          onlineManager.isOnline(),
        persister: persister?.persisterFn,
      },
      mutations: { networkMode: 'always' },
    },
  });
  await persister?.restoreQueries(queryClient);
  return queryClient;
}
