import type { Api } from "@/api/api";
import { normalizeBarcode } from "@/domain/barcode/lookup-codes";
import { createItemMatcher } from "@/domain/text-search";

import { type FakeDatabase, getContentVersion, getPage, listCatalog } from "./fake-database";

export function createCatalogRoutes(database: FakeDatabase) {
  return {
    async findCatalogItem(code) {
      const isMatch = (itemCode: string | null) =>
        itemCode !== null && normalizeBarcode(itemCode) === normalizeBarcode(code);
      return (
        listCatalog(database).find((item) =>
          [item.id, item.barcode, item.packBarcode].some(isMatch),
        ) ?? null
      );
    },
    async searchCatalog(query) {
      return getPage(listCatalog(database).filter(createItemMatcher(query)), database.pageSize);
    },
    async getCatalogVersion() {
      const catalog = listCatalog(database);
      return { version: getContentVersion(catalog), itemCount: catalog.length };
    },
    async getCatalogPage(cursor) {
      const catalog = listCatalog(database);
      return {
        version: getContentVersion(catalog),
        ...getPage(catalog, database.catalogPageSize, cursor),
      };
    },
  } satisfies Partial<Api>;
}
