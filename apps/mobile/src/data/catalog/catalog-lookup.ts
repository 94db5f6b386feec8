import type { Api } from "@/api/api";
import { NetworkError } from "@/api/errors";
import type { CatalogItem } from "@/api/generated/model";
import type { CatalogCache } from "@/data/catalog/catalog-cache";
import type { ConnectionStore } from "@/data/connection/connection-store";
import type { BarcodeFormat } from "@/domain/barcode/barcode-format";
import { findItemByScan, getLookupCodes } from "@/domain/barcode/lookup-codes";
import { createItemMatcher } from "@/domain/text-search";

// The user is holding a package in front of the camera, so the API's 15 s timeout is too long.
const SERVER_TIMEOUT_MS = 3_000;
const MAX_SEARCH_RESULTS = 50;

export type CatalogLookupResult =
  | { status: "found"; item: CatalogItem }
  | { status: "notFound" }
  /** The server gave no answer and the phone lacks the current catalog, so the item may exist. */
  | { status: "catalogIncomplete" };

interface CatalogSearchResult {
  items: CatalogItem[];
  hasMore: boolean;
}

interface CatalogLookupDependencies {
  api: Api;
  connection: ConnectionStore;
  cache: CatalogCache;
  isCacheCurrent: () => boolean;
}

/** Like the server, lists the item with exactly this number first. */
function searchItems(items: CatalogItem[], query: string): CatalogSearchResult {
  const itemNumber = query.toLowerCase();
  const exactItem = items.find(
    ({ id }) => id.length === itemNumber.length && id.toLowerCase() === itemNumber,
  );
  const matches = exactItem ? [exactItem] : [];

  const isMatch = createItemMatcher(query);
  for (const item of items) {
    if (item === exactItem || !isMatch(item)) continue;
    if (matches.length === MAX_SEARCH_RESULTS) return { items: matches, hasMore: true };
    matches.push(item);
  }
  return { items: matches, hasMore: false };
}

export function createCatalogLookup({
  api,
  connection,
  cache,
  isCacheCurrent,
}: CatalogLookupDependencies) {
  function requestWithTimeout<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      connection.assertConnected();
      const timeoutError = new NetworkError(`No catalog response within ${SERVER_TIMEOUT_MS} ms`);
      const timer = setTimeout(() => reject(timeoutError), SERVER_TIMEOUT_MS);
      sendRequest()
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  async function findOnServer(codes: string[]): Promise<CatalogItem | null> {
    const items = await Promise.all(codes.map((code) => api.findCatalogItem(code)));
    return items.find((item) => item !== null) ?? null;
  }

  /** Looks in the cached catalog and then on the server. Never rejects. */
  async function lookUpScan(
    scannedText: string,
    format: BarcodeFormat,
  ): Promise<CatalogLookupResult> {
    const cachedItem = findItemByScan((await cache.loadItems()) ?? [], scannedText, format);
    if (cachedItem) return { status: "found", item: cachedItem };
    try {
      const item = await requestWithTimeout(() =>
        findOnServer(getLookupCodes(scannedText, format)),
      );
      return item ? { status: "found", item } : { status: "notFound" };
    } catch {
      return { status: isCacheCurrent() ? "notFound" : "catalogIncomplete" };
    }
  }

  /** Asks the server only if the cached catalog is missing or outdated. */
  async function searchCatalog(query: string): Promise<CatalogSearchResult> {
    const cachedItems = await cache.loadItems();
    if (!cachedItems) {
      connection.assertConnected();
      return searchOnServer(query);
    }
    if (isCacheCurrent()) return searchItems(cachedItems, query);
    return requestWithTimeout(() => searchOnServer(query)).catch(() =>
      searchItems(cachedItems, query),
    );
  }

  async function searchOnServer(query: string): Promise<CatalogSearchResult> {
    const { items, nextCursor } = await api.searchCatalog(query);
    return { items, hasMore: nextCursor !== null };
  }

  return { lookUpScan, searchCatalog };
}
