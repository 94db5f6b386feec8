import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useUserScope } from "@/data/auth/hooks";

export function useCatalogLookup() {
  return useUserScope().catalogLookup.lookUpScan;
}

/**
 * `data` holds the first 50 matches, or the previous query's until they arrive, and is undefined
 * for a blank `query`. Offline without a cached catalog, `error` is a `NetworkError`.
 */
export function useCatalogSearch(query: string) {
  const { catalogLookup, queryClient } = useUserScope();
  const trimmedQuery = query.trim();
  const enabled = trimmedQuery !== "";

  return useQuery(
    {
      queryKey: ["catalog-search", trimmedQuery],
      queryFn: () => catalogLookup.searchCatalog(trimmedQuery),
      enabled,
      placeholderData: enabled ? keepPreviousData : undefined,
    },
    queryClient,
  );
}
