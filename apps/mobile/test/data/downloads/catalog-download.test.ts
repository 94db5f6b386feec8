import { NetworkError } from "@/api/errors";
import { isTooLargeToCache } from "@/data/downloads/catalog-download";

import { buildCatalogItem } from "../../support/builders";
import { flushPromises, startSignedInApp, type TestApp } from "../test-app";

function buildCatalog(itemNumbers: string[]) {
  return itemNumbers.map((id) => buildCatalogItem({ id }));
}

/** The server sends one item per page. */
function startAppWithCatalog(itemNumbers: string[]) {
  return startSignedInApp({
    closetItems: [],
    catalogItems: buildCatalog(itemNumbers),
    catalogPageSize: 1,
  });
}

async function listCachedItemNumbers(app: TestApp) {
  return (await app.scope.catalogCache.loadItems())?.map(({ id }) => id);
}

function filterPageKeys(keys: Iterable<string>): string[] {
  return [...keys].filter((key) => key.includes("/cache/catalog/"));
}

/** Starts a download, and calls `interrupt` while its first page is in transit. */
async function interruptDownload(app: TestApp, interrupt: () => void): Promise<void> {
  const releaseReplies = app.server.delayReplies("getCatalogPage");
  await app.startDownloads();
  interrupt();
  releaseReplies();
  await flushPromises();
}

test("keeps every page across a restart", async () => {
  const app = await startAppWithCatalog(["A", "B", "C"]);
  await app.startDownloads();

  await app.restart();

  expect(await listCachedItemNumbers(app)).toEqual(["A", "B", "C"]);
});

test("reads no page at app start", async () => {
  const app = await startAppWithCatalog(["A", "B", "C"]);
  await app.startDownloads();

  await app.restart();
  await app.startDownloads();

  expect(filterPageKeys(app.storage.readKeys)).toEqual([]);
});

test("waits for Wi-Fi", async () => {
  const app = await startAppWithCatalog(["A"]);
  await app.setNetworkType("cellular");
  await app.startDownloads();
  const requestCountOnCellular = app.server.countRequests("getCatalogPage");

  await app.setNetworkType("wifi");

  expect(requestCountOnCellular).toBe(0);
  expect(await listCachedItemNumbers(app)).toEqual(["A"]);
});

test("starts on cellular when Wi-Fi-only is turned off", async () => {
  const app = await startAppWithCatalog(["A"]);
  await app.setNetworkType("cellular");
  await app.startDownloads();

  await app.scope.settings.setWifiOnly(false);
  await flushPromises();

  expect(await listCachedItemNumbers(app)).toEqual(["A"]);
});

test("continues an interrupted download after its last stored page", async () => {
  const app = await startAppWithCatalog(["A", "B", "C"]);
  await interruptDownload(app, () => app.network.setType("cellular"));
  await app.restart();
  await app.startDownloads();

  await app.setNetworkType("wifi");

  expect(await listCachedItemNumbers(app)).toEqual(["A", "B", "C"]);
  expect(app.server.countRequests("getCatalogPage")).toBe(3);
});

test("replaces the previous version and removes its pages", async () => {
  const app = await startAppWithCatalog(["A", "B", "C"]);
  await app.startDownloads();
  await listCachedItemNumbers(app);
  app.server.database.catalogItems = buildCatalog(["A", "D"]);

  await app.refreshClosets();

  expect(await listCachedItemNumbers(app)).toEqual(["A", "D"]);
  expect(filterPageKeys(app.storage.values.keys())).toHaveLength(2);
});

test("keeps the previous version usable when an update is interrupted", async () => {
  const app = await startAppWithCatalog(["A", "B"]);
  await app.startDownloads();
  app.server.database.catalogItems = buildCatalog(["C", "D"]);

  await interruptDownload(app, () => app.server.failRequests("all", new NetworkError("Timeout")));
  await app.restart();

  expect(await listCachedItemNumbers(app)).toEqual(["A", "B"]);
});

test("starts again when the catalog changes during the download", async () => {
  const app = await startAppWithCatalog(["A", "B"]);

  await interruptDownload(app, () => {
    app.server.database.catalogItems = buildCatalog(["C", "D"]);
  });

  expect(await listCachedItemNumbers(app)).toEqual(["C", "D"]);
});

test("downloads the catalog again after a page was found unreadable", async () => {
  const app = await startAppWithCatalog(["A", "B"]);
  await app.startDownloads();
  for (const key of filterPageKeys(app.storage.values.keys())) app.storage.values.set(key, "{");
  await app.scope.catalogCache.loadItems();

  await app.refreshClosets();

  expect(await listCachedItemNumbers(app)).toEqual(["A", "B"]);
});

test("does not repeat a download that the storage has no room for", async () => {
  const app = await startAppWithCatalog(["A", "B"]);
  await interruptDownload(app, () => {
    app.storage.capacity = app.storage.getSize();
  });

  await app.refreshClosets();

  expect(app.server.countRequests("getCatalogPage")).toBe(1);
});

test.each([
  [250_000, false],
  [250_001, true],
])("a catalog of %i items is too large to cache: %s", (itemCount, expected) => {
  expect(isTooLargeToCache({ version: 1, itemCount })).toBe(expected);
});
