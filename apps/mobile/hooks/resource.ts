import { useInfiniteQuery, useQuery, type QueryKey, type SkipToken } from '@tanstack/react-query';

/** Server data as a screen sees it. `data` is the cached copy whenever there is one, also after an error. */
export interface Resource<Data> {
  data: Data | undefined;
  /** The failure of the latest fetch, or null. */
  error: unknown;
  /** When `data` came from the server, in epoch milliseconds. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface PagedResource<Page> extends Resource<Page> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isNextPageError: boolean;
  /** Does nothing on the last page or during a fetch, so it can serve as `onEndReached`. */
  fetchNextPage: () => void;
}

interface ResourceOptions<Data> {
  queryKey: QueryKey;
  queryFn: (() => Promise<Data>) | SkipToken;
  enabled?: boolean;
  staleTime?: number;
  refetchOnReconnect?: 'always';
  refetchOnWindowFocus?: 'always';
}

export function useResource<Data>(options: ResourceOptions<Data>): Resource<Data> {
  const { data, error, dataUpdatedAt, refetch } = useQuery(options);
  return { data, error, updatedAt: dataUpdatedAt, refetch };
}

interface CursorPage {
  items: unknown[];
  nextCursor: string | null;
}

function joinPages<Page extends CursorPage>({ pages }: { pages: Page[] }): Page | undefined {
  return pages[0] && { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** `data` is the first page, with the items of every page loaded so far. */
export function usePagedResource<Page extends CursorPage>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page>,
): PagedResource<Page> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Page>,
  });
  return {
    data: query.data,
    error: query.error,
    updatedAt: query.dataUpdatedAt,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isNextPageError: query.isFetchNextPageError,
    fetchNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
