import type { TokenStore } from "@/api/api";
import { createCatalogLookup } from "@/data/catalog/catalog-lookup";
import { createClosetCache } from "@/data/closets/closet-cache";
import { getTransferBlocker, openConnectionStore } from "@/data/connection/connection-store";
import { createCountActions } from "@/data/counts/count-actions";
import { createCatalogDownload } from "@/data/downloads/catalog-download";
import { openClosetItemsDownload } from "@/data/downloads/closet-items-download";
import { createOrderSender } from "@/data/orders/order-sender";
import { createQueryClient } from "@/data/queries/query-client";
import { createQueryPersister } from "@/data/queries/query-persister";
import { listCountUploads } from "@/data/uploads/count-uploads";
import { listSequenceUploads } from "@/data/uploads/sequence-uploads";
import { createUploadQueue } from "@/data/uploads/upload-queue";
import { openUserStores } from "@/data/user-stores";
import type { DataServices } from "@/services/services";

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
export type UserScope = Awaited<ReturnType<typeof openUserScope>>;

export async function openUserScope(
  services: DataServices,
  userId: string,
  tokenStore: TokenStore,
) {
  const { network, generateUuid } = services;
  const { cacheStorage, closeStores, ...stores } = await openUserStores(services, userId);
  const { catalogCache, counts, sequences, settings, unresolvedOrders } = stores;
  const connection = await openConnectionStore(network);
  const api = services.createApi({ tokenStore, setServerReachable: connection.setServerReachable });
  let isClosed = false;

  function canTransfer(): boolean {
    const { networkType } = connection.store.getState();
    return !isClosed && !getTransferBlocker(networkType, settings.store.getState().isWifiOnly);
  }

  const queryClient = createQueryClient();
  const queryPersister = createQueryPersister(queryClient, cacheStorage);
  const closets = createClosetCache(api, queryClient, queryPersister);
  const closetItemsDownload = await openClosetItemsDownload(api, cacheStorage, closets);
  const catalogDownload = createCatalogDownload(api, catalogCache, canTransfer);
  const uploadQueue = createUploadQueue(
    () => [
      ...listCountUploads(api, counts, closets),
      ...listSequenceUploads(api, sequences, closets),
    ],
    canTransfer,
  );

  /** Refetches the queries in use, and resolves when each pending upload has been attempted. */
  function syncWithServer(): Promise<void> {
    void queryClient.invalidateQueries();
    return uploadQueue.uploadPending();
  }

  /** For app start, the foreground and the background task: network events may have been missed. */
  async function resumeSync(): Promise<void> {
    connection.setNetworkType(await network.getType());
    await syncWithServer();
  }

  const unsubscribeFromSettings = settings.store.subscribe(() => void syncWithServer());
  const unsubscribeFromNetwork = network.subscribe((networkType) => {
    if (networkType === connection.store.getState().networkType) return;
    connection.setNetworkType(networkType);
    if (networkType !== "none") void syncWithServer();
  });

  /** Waits for local writes, but not for requests, whose responses are then ignored. */
  async function releaseResources(): Promise<void> {
    isClosed = true;
    unsubscribeFromNetwork();
    unsubscribeFromSettings();
    uploadQueue.cancelRetry();
    await closeStores();
    queryClient.clear();
  }

  return {
    ...stores,
    api,
    connection,
    queryClient,
    queryPersister,
    closets,
    closetItemsDownload,
    catalogDownload,
    uploadQueue,
    catalogLookup: createCatalogLookup({
      api,
      connection,
      cache: catalogCache,
      isCacheCurrent: catalogDownload.isCacheCurrent,
    }),
    countActions: createCountActions({
      counts,
      generateUuid,
      uploadPending: uploadQueue.uploadPending,
      refreshClosets: closets.refreshClosets,
    }),
    placeOrder: createOrderSender({ api, connection, unresolvedOrders, generateUuid }),
    resumeSync,
    releaseResources,
  };
}
