import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import type { Api, Page } from "@/api/api";
import { useUserScope } from "@/data/auth/hooks";

/** A failed refresh sets `error` and keeps `data`, so callers check `data` first. */
export function useStoredQuery<Data>(
  queryKey: QueryKey,
  fetchData: (api: Api) => Promise<Data>,
  enabled = true,
) {
  const { api, queryClient, queryPersister } = useUserScope();
  const queryFn = queryPersister.createQueryFn(() => fetchData(api));
  return useQuery({ queryKey, queryFn, enabled }, queryClient);
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `data` holds the items of all loaded pages. Only the first page is stored. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (api: Api, cursor?: string) => Promise<Page<Item>>,
) {
  const { api, queryClient, queryPersister } = useUserScope();

  async function fetchFirstPage(): Promise<Page<Item>> {
    await queryPersister.restoreData(queryKey);
    const page = await fetchPage(api);
    void queryPersister.storeDataIfPossible(queryKey, { pages: [page], pageParams: [null] });
    return page;
  }

  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>(
    {
      queryKey,
      queryFn: ({ pageParam }) =>
        pageParam === null ? fetchFirstPage() : fetchPage(api, pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: flattenPages,
    },
    queryClient,
  );
}
