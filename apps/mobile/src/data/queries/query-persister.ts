import { type DataTag, noop, type QueryClient, type QueryKey } from "@tanstack/react-query";

import type { CacheStorage } from "@/data/storage/cache-storage";

export type QueryPersister = ReturnType<typeof createQueryPersister>;

function getStorageKey(queryKey: QueryKey): string {
  return ["query", ...queryKey].join("/");
}

/** Keeps the data of queries in storage, one key per query, and reads it on first use. */
export function createQueryPersister(queryClient: QueryClient, storage: CacheStorage) {
  /** Returns the query's data, loading the stored copy into the query cache if it has none. */
  async function restoreData<Data>(queryKey: QueryKey): Promise<Data | undefined> {
    if (queryClient.getQueryData(queryKey) === undefined) {
      const storedData = await storage.readValue<Data>(getStorageKey(queryKey));
      queryClient.setQueryData<Data>(queryKey, (data) => data ?? storedData, { updatedAt: 0 });
    }
    return queryClient.getQueryData<Data>(queryKey);
  }

  function storeData(queryKey: QueryKey, data: unknown): Promise<void> {
    return storage.writeValue(getStorageKey(queryKey), data);
  }

  /** The data is usable without its stored copy, so a failed write is not an error. */
  function storeDataIfPossible(queryKey: QueryKey, data: unknown): Promise<void> {
    return storeData(queryKey, data).catch(noop);
  }

  /** Returns a query function that publishes the stored copy before it waits for `fetchData`. */
  function createQueryFn<Data>(fetchData: (cachedData: Data | undefined) => Promise<Data>) {
    return async ({ queryKey, signal }: { queryKey: QueryKey; signal: AbortSignal }) => {
      const cachedData = await restoreData<Data>(queryKey);
      const data = await fetchData(cachedData);
      if (data !== cachedData && !signal.aborted) void storeDataIfPossible(queryKey, data);
      return data;
    };
  }

  /** Changes the cached and the stored data of a query, if it has any. */
  async function updateData<Data>(
    queryKey: DataTag<QueryKey, Data, Error>,
    update: (data: Data) => Data,
  ) {
    if ((await restoreData(queryKey)) === undefined) return;
    // A response that was requested before the change would undo it.
    await queryClient.cancelQueries({ queryKey, exact: true });
    const data = queryClient.setQueryData<Data, QueryKey, Data>(
      queryKey,
      (current) => current && update(current),
    );
    await storeDataIfPossible(queryKey, data);
  }

  return { restoreData, storeData, storeDataIfPossible, createQueryFn, updateData };
}
