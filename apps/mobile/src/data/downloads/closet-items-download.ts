import { createStore } from "zustand/vanilla";

import type { Api } from "@/api/api";
import type { Closet } from "@/api/generated/model";
import type { ClosetCache } from "@/data/closets/closet-cache";
import { createCoalescedTask } from "@/data/coalesced-task";
import type { CacheStorage } from "@/data/storage/cache-storage";

const INDEX_KEY = "closet-items-index";
const MAX_CLOSETS_PER_REQUEST = 50;
const MAX_ITEMS_PER_REQUEST = 10_000;

/** Tells which closets are current without reading their items. */
interface ClosetItemsIndex {
  /** The `itemsVersion` of the stored items, by closet id. */
  versions: Record<string, number>;
  /** When every closet was last known to be current. */
  updatedAt: string | null;
}

export function isDownloaded(closet: Closet, index: ClosetItemsIndex): boolean {
  return index.versions[closet.id] === closet.itemsVersion;
}

function splitIntoBatches(closets: Closet[]): string[][] {
  const batches: { closetIds: string[]; itemCount: number }[] = [];
  for (const { id, itemCount } of closets) {
    const batch = batches.at(-1);
    const fitsBatch =
      batch &&
      batch.closetIds.length < MAX_CLOSETS_PER_REQUEST &&
      batch.itemCount + itemCount <= MAX_ITEMS_PER_REQUEST;
    if (fitsBatch) {
      batch.closetIds.push(id);
      batch.itemCount += itemCount;
    } else {
      batches.push({ closetIds: [id], itemCount });
    }
  }
  return batches.map((batch) => batch.closetIds);
}

export async function openClosetItemsDownload(
  api: Api,
  storage: CacheStorage,
  closets: ClosetCache,
) {
  const storedIndex = await storage.readValue<ClosetItemsIndex>(INDEX_KEY);
  const store = createStore(() => ({
    index: storedIndex ?? { versions: {}, updatedAt: null },
    isDownloading: false,
  }));

  async function updateIndex(changes: Partial<ClosetItemsIndex>): Promise<void> {
    const index = { ...store.getState().index, ...changes };
    await storage.writeValue(INDEX_KEY, index);
    store.setState({ index });
  }

  async function downloadBatch(closetIds: string[]): Promise<void> {
    const versions = { ...store.getState().index.versions };
    for (const { closetId, ...list } of await api.listClosetItemBatch(closetIds)) {
      await closets.storeItems(closetId, list);
      versions[closetId] = list.itemsVersion;
    }
    await updateIndex({ versions });
  }

  /** Downloads the items of each listed closet whose `itemsVersion` differs from the stored one. */
  const downloadChanges = createCoalescedTask(async () => {
    const { index } = store.getState();
    const changedClosets = closets.listClosets().filter((closet) => !isDownloaded(closet, index));
    store.setState({ isDownloading: changedClosets.length > 0 });
    try {
      for (const closetIds of splitIntoBatches(changedClosets)) await downloadBatch(closetIds);
      await updateIndex({ updatedAt: new Date().toISOString() });
    } finally {
      store.setState({ isDownloading: false });
    }
  });

  return { store, downloadChanges };
}
