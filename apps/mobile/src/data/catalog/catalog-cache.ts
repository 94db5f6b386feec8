import { createStore } from "zustand/vanilla";

import type { CatalogItem, CatalogPage } from "@/api/generated/model";
import type { CacheStorage } from "@/data/storage/cache-storage";

const MANIFEST_KEY = "catalog-manifest";
const PAGE_KEY_PREFIX = "catalog/";

/** The stored pages of one catalog version. */
interface CatalogCopy {
  version: number;
  pageCount: number;
  itemCount: number;
  nextCursor: string | null;
  updatedAt: string;
}

interface CatalogManifest {
  /** The copy that lookups use. */
  complete: CatalogCopy | null;
  /** The copy being downloaded. It replaces `complete` when its last page is stored. */
  partial: CatalogCopy | null;
}

const EMPTY_MANIFEST: CatalogManifest = { complete: null, partial: null };

export type CatalogCache = Awaited<ReturnType<typeof openCatalogCache>>;

function getPageKeys(copy: CatalogCopy | null): string[] {
  if (!copy) return [];
  return Array.from({ length: copy.pageCount }, (_, index) => getPageKey(copy.version, index));
}

function getPageKey(version: number, pageIndex: number): string {
  return `${PAGE_KEY_PREFIX}${version}/${pageIndex}`;
}

/** Reads only the manifest. The pages are read by the first lookup or search. */
export async function openCatalogCache(storage: CacheStorage) {
  const storedManifest = await storage.readValue<CatalogManifest>(MANIFEST_KEY);
  const store = createStore(() => ({
    ...(storedManifest ?? EMPTY_MANIFEST),
    isStorageFull: false,
  }));
  const itemsByCopy = new WeakMap<CatalogCopy, Promise<CatalogItem[] | null>>();

  function removeUnusedPages({ complete, partial }: CatalogManifest): Promise<void> {
    const usedKeys = new Set([...getPageKeys(complete), ...getPageKeys(partial)]);
    return storage.removeValues((key) => key.startsWith(PAGE_KEY_PREFIX) && !usedKeys.has(key));
  }

  /** Frees the catalog's space, and keeps it free until the next app start. */
  async function evictPages(): Promise<void> {
    store.setState({ ...EMPTY_MANIFEST, isStorageFull: true });
    await storage.removeValues((key) => key === MANIFEST_KEY || key.startsWith(PAGE_KEY_PREFIX));
  }

  async function writeValue(key: string, value: unknown): Promise<void> {
    try {
      await storage.writeValue(key, value);
    } catch (error) {
      store.setState({ isStorageFull: true });
      throw error;
    }
  }

  /** Stores `page` after the pages of `previous`, or as the first page if `previous` is null. */
  async function appendPage(previous: CatalogCopy | null, page: CatalogPage): Promise<void> {
    const pageIndex = previous?.pageCount ?? 0;
    const copy: CatalogCopy = {
      version: page.version,
      pageCount: pageIndex + 1,
      itemCount: (previous?.itemCount ?? 0) + page.items.length,
      nextCursor: page.nextCursor,
      updatedAt: new Date().toISOString(),
    };
    await writeValue(getPageKey(page.version, pageIndex), page.items);
    // The earlier pages may have been evicted while this one was in transit.
    if (store.getState().isStorageFull) return evictPages();

    const isLastPage = page.nextCursor === null;
    const manifest: CatalogManifest = isLastPage
      ? { complete: copy, partial: null }
      : { complete: store.getState().complete, partial: copy };
    await writeValue(MANIFEST_KEY, manifest);
    store.setState(manifest);
    if (isLastPage || pageIndex === 0) await removeUnusedPages(manifest);
  }

  async function readItems(copy: CatalogCopy): Promise<CatalogItem[] | null> {
    const pages: CatalogItem[][] = [];
    // One page at a time, so that the screen can update between them.
    for (const key of getPageKeys(copy)) {
      const page = await storage.readValue<CatalogItem[]>(key);
      if (store.getState().complete !== copy) return loadItems();
      if (!page) {
        // Without a manifest entry, the next refresh downloads the catalog again.
        store.setState({ complete: null });
        return null;
      }
      pages.push(page);
    }
    return pages.flat();
  }

  /** Resolves to the items of the complete copy, or to `null` if there is none. */
  async function loadItems(): Promise<CatalogItem[] | null> {
    const { complete } = store.getState();
    if (!complete) return null;
    const items = itemsByCopy.get(complete) ?? readItems(complete);
    itemsByCopy.set(complete, items);
    return items;
  }

  return { store, appendPage, loadItems, evictPages };
}
