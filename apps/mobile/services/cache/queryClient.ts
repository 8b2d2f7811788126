import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { CrashReporter } from '@/services/adapters';
import { RequestError } from '@/services/api/errors';

const STALE_TIME_MS = 60_000;

function isServerFailure(error: unknown): boolean {
  return error instanceof RequestError && error.status !== null && error.status >= 500;
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        if (!(error instanceof RequestError)) crashReporter.reportError(error);
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The cache is the offline copy, so nothing in it expires.
        gcTime: Infinity,
        // Offline, a query without data fails and offers Retry instead of pausing behind a skeleton.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount === 0 && isServerFailure(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Puts a confirmed change into the cache. A fetch in flight may predate the change, so it is started again. */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  const needsRefetch = queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, update);
  if (needsRefetch) void queryClient.invalidateQueries({ queryKey });
}

/** `invalidateQueries` alone would wait for a first fetch in flight, which may predate the change. */
export async function refetchFromStart(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
