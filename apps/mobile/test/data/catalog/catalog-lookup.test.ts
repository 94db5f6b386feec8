import { NetworkError } from "@/api/errors";
import type { CatalogItem } from "@/api/generated/model";

import { buildCatalogItem } from "../../support/builders";
import { startSignedInApp } from "../test-app";

const DRESSING = buildCatalogItem({
  id: "WND-2207",
  description: "Hydrocolloid dressing",
  barcode: "00050000463916",
});
const UNKNOWN_BARCODE = "036000291452";

async function startAppWithCachedCatalog(catalogItems: CatalogItem[]) {
  const app = await startSignedInApp({ closetItems: [], catalogItems });
  await app.startDownloads();
  return app;
}

describe("scan lookup", () => {
  test.each([
    ["050000463916", "upc-a"],
    ["0050000463916", "ean-13"],
    ["]d201000500004639161728013110LOT7", "data-matrix"],
    ["WND-2207", "code-128"],
  ] as const)("finds %s offline in the cached catalog", async (scannedText, format) => {
    const app = await startAppWithCachedCatalog([DRESSING]);
    await app.setNetworkType("none");

    const result = await app.scope.catalogLookup.lookUpScan(scannedText, format);

    expect(result).toEqual({ status: "found", item: DRESSING });
  });

  test("does not ask the server for a cached item", async () => {
    const app = await startAppWithCachedCatalog([DRESSING]);

    await app.scope.catalogLookup.lookUpScan("050000463916", "upc-a");

    expect(app.server.requests).not.toContain("findCatalogItem");
  });

  test("asks the server for an item that is newer than the cache", async () => {
    const app = await startAppWithCachedCatalog([]);
    app.server.database.catalogItems = [DRESSING];

    const result = await app.scope.catalogLookup.lookUpScan(
      "]d201000500004639161728013110LOT7",
      "data-matrix",
    );

    expect(result).toEqual({ status: "found", item: DRESSING });
  });

  test("reports notFound when the server does not know the code", async () => {
    const app = await startSignedInApp();

    const result = await app.scope.catalogLookup.lookUpScan(UNKNOWN_BARCODE, "upc-a");

    expect(result).toEqual({ status: "notFound" });
  });

  test("reports notFound offline when the whole catalog is cached", async () => {
    const app = await startAppWithCachedCatalog([DRESSING]);
    await app.setNetworkType("none");

    const result = await app.scope.catalogLookup.lookUpScan(UNKNOWN_BARCODE, "upc-a");

    expect(result).toEqual({ status: "notFound" });
  });

  test("reports catalogIncomplete offline when the catalog is not cached", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");

    const result = await app.scope.catalogLookup.lookUpScan(UNKNOWN_BARCODE, "upc-a");

    expect(result).toEqual({ status: "catalogIncomplete" });
  });

  test("waits three seconds for a server that does not respond", async () => {
    const app = await startSignedInApp();
    app.server.delayReplies("all");

    const lookup = app.scope.catalogLookup.lookUpScan(UNKNOWN_BARCODE, "upc-a");
    await jest.advanceTimersByTimeAsync(3_000);

    await expect(lookup).resolves.toEqual({ status: "catalogIncomplete" });
  });
});

describe("search", () => {
  test("searches a current cache without a request", async () => {
    const app = await startAppWithCachedCatalog([buildCatalogItem(), DRESSING]);

    const result = await app.scope.catalogLookup.searchCatalog("dress hydro");

    expect(result).toEqual({ items: [DRESSING], hasMore: false });
    expect(app.server.requests).not.toContain("searchCatalog");
  });

  test("lists the exact item number first", async () => {
    const app = await startAppWithCachedCatalog(
      ["A-100", "A-10"].map((id) => buildCatalogItem({ id })),
    );

    const { items } = await app.scope.catalogLookup.searchCatalog("a-10");

    expect(items.map(({ id }) => id)).toEqual(["A-10", "A-100"]);
  });

  test.each([
    [50, false],
    [51, true],
  ])("returns 50 of %i matches, with hasMore %s", async (matchCount, expectedHasMore) => {
    const app = await startAppWithCachedCatalog(
      Array.from({ length: matchCount }, (_, index) =>
        buildCatalogItem({ id: `A-${index}`, description: "Gauze" }),
      ),
    );

    const { items, hasMore } = await app.scope.catalogLookup.searchCatalog("gauze");

    expect([items.length, hasMore]).toEqual([50, expectedHasMore]);
  });

  test("searches on the server while a newer catalog waits for Wi-Fi", async () => {
    const app = await startAppWithCachedCatalog([]);
    app.server.database.catalogItems = [DRESSING];
    await app.setNetworkType("cellular");

    const { items } = await app.scope.catalogLookup.searchCatalog("dressing");

    expect(items).toEqual([DRESSING]);
  });

  test("searches an outdated cache offline", async () => {
    const app = await startAppWithCachedCatalog([DRESSING]);
    app.server.database.catalogItems = [];
    await app.setNetworkType("cellular");
    await app.setNetworkType("none");

    const { items } = await app.scope.catalogLookup.searchCatalog("dressing");

    expect(items).toEqual([DRESSING]);
  });

  test("fails offline when the catalog is not cached", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");

    await expect(app.scope.catalogLookup.searchCatalog("gauze")).rejects.toThrow(NetworkError);
  });
});
