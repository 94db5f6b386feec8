import { openCatalogCache } from "@/data/catalog/catalog-cache";
import { openPendingSequenceStore } from "@/data/closets/pending-sequences";
import { openCountStore } from "@/data/counts/count-store";
import { pruneSentCounts } from "@/data/counts/prune-sent-counts";
import { openUnresolvedOrderStore } from "@/data/orders/unresolved-orders";
import { openSettingsStore } from "@/data/settings/settings-store";
import { createCacheStorage } from "@/data/storage/cache-storage";
import { openRecordStorage } from "@/data/storage/record-storage";
import type { DataServices } from "@/services/services";

/** Loads what the phone stores for one user. Makes no request. */
export async function openUserStores(services: DataServices, userId: string) {
  const cacheStorage = createCacheStorage(services.storage, userId);
  const catalogCache = await openCatalogCache(cacheStorage);
  const recordStorage = await openRecordStorage(services, userId, catalogCache.evictPages);
  const [counts, sequences, unresolvedOrders, settings] = await Promise.all([
    openCountStore(recordStorage),
    openPendingSequenceStore(recordStorage),
    openUnresolvedOrderStore(recordStorage),
    openSettingsStore(recordStorage),
  ]);
  await pruneSentCounts(counts);

  async function closeStores(): Promise<void> {
    cacheStorage.close();
    await counts.flushWrites();
    recordStorage.close();
  }

  return {
    cacheStorage,
    catalogCache,
    counts,
    sequences,
    unresolvedOrders,
    settings,
    unreadableKeys: recordStorage.listUnreadableKeys(),
    closeStores,
  };
}
