import { eq, gt, or, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { ApiError } from "../http/api-error.ts";
import { buildPage } from "../http/pagination.ts";
import { normalizeBarcode } from "./barcodes.ts";
import type { CatalogItem, CatalogPage } from "./schemas.ts";
import { getCatalogVersion } from "./version.ts";

const DOWNLOAD_PAGE_SIZE = 2_000;

export const catalogItemColumns = {
  id: catalogItems.id,
  description: catalogItems.description,
  unitOfMeasure: catalogItems.unitOfMeasure,
  packSize: catalogItems.packSize,
  barcode: catalogItems.barcode,
  packBarcode: catalogItems.packBarcode,
  unitPrice: catalogItems.unitPrice,
  active: catalogItems.active,
};

const selectItemsByCode = definePreparedQuery("select_catalog_items_by_code", (database) =>
  database
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(
      or(
        eq(catalogItems.id, sql.placeholder("itemNumber")),
        eq(catalogItems.barcode, sql.placeholder("barcode")),
        eq(catalogItems.packBarcode, sql.placeholder("barcode")),
      ),
    ),
);

export async function getCatalogItemByCode(database: Database, code: string): Promise<CatalogItem> {
  const matches = await selectItemsByCode(database, {
    itemNumber: code,
    barcode: normalizeBarcode(code),
  });
  // Shelf labels hold item numbers, so an item number wins over another item's equal barcode.
  const item = matches.find((match) => match.id === code) ?? matches[0];
  if (!item) throw new ApiError("not_found", "Item not in catalog");
  return item;
}

export function getCatalogPage(database: Database, cursor = ""): Promise<CatalogPage> {
  return database.transaction(
    async (transaction) => {
      const { version } = await getCatalogVersion(transaction);
      const rows = await transaction
        .select(catalogItemColumns)
        .from(catalogItems)
        .where(gt(catalogItems.id, cursor))
        .orderBy(catalogItems.id)
        .limit(DOWNLOAD_PAGE_SIZE + 1);
      return { version, ...buildPage(rows, (item) => item.id, DOWNLOAD_PAGE_SIZE) };
    },
    // One snapshot, so that `version` describes these items even while an import commits.
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
