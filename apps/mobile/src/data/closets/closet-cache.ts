import { noop, type QueryClient, queryOptions } from "@tanstack/react-query";

import type { Api } from "@/api/api";
import type {
  Closet,
  ClosetItem,
  ClosetItemList,
  ClosetList,
  SubmitCountResult,
} from "@/api/generated/model";
import type { QueryPersister } from "@/data/queries/query-persister";

/** Marks a list that the phone has changed. It matches no server version, so a refresh replaces it. */
export const LOCAL_LIST_VERSION = "local";

export type ClosetCache = ReturnType<typeof createClosetCache>;

export function createClosetCache(api: Api, queryClient: QueryClient, persister: QueryPersister) {
  const listQuery = queryOptions({
    queryKey: ["closets"],
    queryFn: persister.createQueryFn<ClosetList>((cachedList) => api.listClosets(cachedList)),
  });

  function listClosets(): Closet[] {
    return queryClient.getQueryData(listQuery.queryKey)?.items ?? [];
  }

  function getItemsQuery(closetId: string) {
    return queryOptions({
      queryKey: ["closet-items", closetId],
      queryFn: persister.createQueryFn<ClosetItemList>(async (cachedList) => {
        const closet = listClosets().find(({ id }) => id === closetId);
        if (cachedList && cachedList.itemsVersion === closet?.itemsVersion) return cachedList;
        return api.listClosetItems(closetId);
      }),
    });
  }

  /** Never rejects: the query's state reports a failure. */
  async function refreshClosets(): Promise<void> {
    // A request from an earlier network may hang until its timeout, so it is not awaited.
    await queryClient.cancelQueries(listQuery);
    await queryClient.query(listQuery).catch(noop);
  }

  /** Shows an uploaded count's schedule without waiting for the refreshed list. */
  async function applyCountResult(
    closetId: string,
    { lastCountedAt, nextDueDate }: SubmitCountResult,
  ) {
    await persister.updateData(listQuery.queryKey, (list) => ({
      version: LOCAL_LIST_VERSION,
      items: list.items.map((closet) =>
        closet.id === closetId ? { ...closet, lastCountedAt, nextDueDate } : closet,
      ),
    }));
    void refreshClosets();
  }

  /** Shows a change that the server has accepted without waiting for the refreshed items. */
  async function updateItems(closetId: string, update: (items: ClosetItem[]) => ClosetItem[]) {
    const { queryKey } = getItemsQuery(closetId);
    await persister.updateData(queryKey, (list) => ({ ...list, items: update(list.items) }));
    void refreshClosets();
  }

  /** Stores downloaded items. Only a closet that was opened recently is also kept in memory. */
  async function storeItems(closetId: string, list: ClosetItemList): Promise<void> {
    const { queryKey } = getItemsQuery(closetId);
    if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, list);
    await persister.storeData(queryKey, list);
  }

  return {
    listQuery,
    getItemsQuery,
    listClosets,
    refreshClosets,
    applyCountResult,
    updateItems,
    storeItems,
  };
}
