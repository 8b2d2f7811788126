import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type Persister,
} from '@tanstack/react-query-persist-client';

import type { CrashReporter } from '@/services/adapters';

import { createChunkedStorage } from './chunkedStorage';

const FORMAT_VERSION = '1';
const KILOBYTE = 1_000;

/** Android gives AsyncStorage 6 MB. These budgets sum to 4.4 MB, which leaves the rest to the write queue. */
export const CACHE_BUDGET_BYTES = {
  offers: 2_400 * KILOBYTE,
  lists: 900 * KILOBYTE,
  recipes: 400 * KILOBYTE,
  coupons: 150 * KILOBYTE,
  receipts: 70 * KILOBYTE,
  recentReceipts: 80 * KILOBYTE,
  receiptHistory: 80 * KILOBYTE,
  stores: 150 * KILOBYTE,
  loyalty: 100 * KILOBYTE,
  notifications: 40 * KILOBYTE,
  favourites: 20 * KILOBYTE,
  savings: 4 * KILOBYTE,
  profile: 4 * KILOBYTE,
  card: 2 * KILOBYTE,
};

export interface CachePersistence {
  /** Loads the stored cache, then saves each resource whenever it changes. */
  restore(): Promise<void>;
  erase(): Promise<void>;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** Each resource has its own persister, so a tick on a list does not serialise every offer again. */
export function createCachePersistence(
  queryClient: QueryClient,
  crashReporter: CrashReporter,
): CachePersistence {
  const persisters = new Map<unknown, Persister>(
    Object.entries(CACHE_BUDGET_BYTES).map(([resource, budgetBytes]) => [
      resource,
      createAsyncStoragePersister({
        key: `cache/${resource}`,
        storage: createChunkedStorage(budgetBytes),
        throttleTime: 0,
        retry: (attempt) => {
          if (attempt.persistedClient.clientState.queries.length > 1) return removeOldestQuery(attempt);
          // The copy from the previous save remains.
          crashReporter.reportError(attempt.error);
          return undefined;
        },
      }),
    ]),
  );

  function saveResource(resource: unknown): void {
    const persister = persisters.get(resource);
    if (!persister) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: FORMAT_VERSION,
      dehydrateOptions: {
        // By default a query whose latest refetch failed is left out, although it still has data.
        shouldDehydrateQuery: (query) => query.queryKey[0] === resource && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
        serializeData: keepFirstPage,
      },
    });
  }

  async function restore(): Promise<void> {
    await Promise.all(
      [...persisters.values()].map((persister) =>
        persistQueryClientRestore({ queryClient, persister, buster: FORMAT_VERSION, maxAge: Infinity }).catch(
          (error: unknown) => crashReporter.reportError(error),
        ),
      ),
    );
    await queryClient.invalidateQueries({ refetchType: 'none' });
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        saveResource((event.query.queryKey as unknown[])[0]);
      }
    });
  }

  async function erase(): Promise<void> {
    queryClient.clear();
    await Promise.all([...persisters.values()].map(async (persister) => persister.removeClient()));
  }

  return { restore, erase };
}
