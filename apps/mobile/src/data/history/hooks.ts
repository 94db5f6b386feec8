import { useIsAdmin } from "@/data/auth/hooks";
import { usePagedQuery, useStoredQuery } from "@/data/queries/hooks";

/** `data` holds the closet's submitted counts, newest first. */
export function useCountHistory(closetId: string) {
  return usePagedQuery(["counts", closetId], (api, cursor) => api.listCounts(closetId, cursor));
}

/** Only admins may read item history. For a counter, the query is disabled and has no `data`. */
export function useItemHistory(closetId: string) {
  const isAdmin = useIsAdmin();
  return useStoredQuery(
    ["item-history", closetId],
    (api) => api.listItemHistory(closetId),
    isAdmin,
  );
}
