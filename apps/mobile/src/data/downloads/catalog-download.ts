import { createStore } from "zustand/vanilla";

import type { Api } from "@/api/api";
import type { CatalogVersion } from "@/api/generated/model";
import type { CatalogCache } from "@/data/catalog/catalog-cache";
import { createCoalescedTask } from "@/data/coalesced-task";

const MAX_CACHED_ITEMS = 250_000;

interface CatalogDownloadState {
  /** The server's catalog, or `null` until the server has been asked. */
  latest: CatalogVersion | null;
  isDownloading: boolean;
}

export function isTooLargeToCache({ itemCount }: CatalogVersion): boolean {
  return itemCount > MAX_CACHED_ITEMS;
}

/** Whether `copy` exists and no other version is known. */
export function isCopyCurrent(copy: CatalogVersion | null, latest: CatalogVersion | null): boolean {
  return copy !== null && (latest === null || latest.version === copy.version);
}

export function createCatalogDownload(api: Api, cache: CatalogCache, canDownload: () => boolean) {
  const store = createStore<CatalogDownloadState>(() => ({ latest: null, isDownloading: false }));

  async function fetchLatestVersion(): Promise<CatalogVersion> {
    const latest = await api.getCatalogVersion();
    store.setState({ latest });
    return latest;
  }

  function isCacheCurrent(): boolean {
    return isCopyCurrent(cache.store.getState().complete, store.getState().latest);
  }

  function shouldDownload(latest: CatalogVersion): boolean {
    const hasSpace = !cache.store.getState().isStorageFull && !isTooLargeToCache(latest);
    return !isCacheCurrent() && hasSpace && canDownload();
  }

  /** Downloads the catalog if its version changed, continuing after the last stored page. */
  const downloadChanges = createCoalescedTask(async () => {
    try {
      let latest = await fetchLatestVersion();
      while (shouldDownload(latest)) {
        store.setState({ isDownloading: true });
        const { partial } = cache.store.getState();
        const previous = partial?.version === latest.version ? partial : null;
        const page = await api.getCatalogPage(previous?.nextCursor ?? undefined);

        // An import during the download changes the version, and the download starts again.
        if (page.version === latest.version) await cache.appendPage(previous, page);
        else latest = await fetchLatestVersion();
      }
    } finally {
      store.setState({ isDownloading: false });
    }
  });

  return { store, isCacheCurrent, downloadChanges };
}
