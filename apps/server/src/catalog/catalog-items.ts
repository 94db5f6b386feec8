import { gt, or, sql } from "drizzle-orm";

import type { Database, PooledDatabase } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { ApiError } from "../http/api-error.ts";
import { buildPage, type Page } from "../http/pagination.ts";
import { listStoredForms, listZeroPaddedForms, normalizeBarcode } from "./barcodes.ts";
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

const selectItemsByCodes = definePreparedQuery("select_catalog_items_by_codes", (database) =>
  database
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(
      or(
        sql`${catalogItems.id} = any(${sql.placeholder("itemNumbers")})`,
        sql`${catalogItems.barcode} = any(${sql.placeholder("barcodes")})`,
        sql`${catalogItems.packBarcode} = any(${sql.placeholder("barcodes")})`,
      ),
    ),
);

/** Returns the items whose number, barcode or pack barcode is one of `codes`. */
export function findCatalogItemsByCodes(
  database: Database,
  codes: string[],
): Promise<CatalogItem[]> {
  return selectItemsByCodes(database, {
    itemNumbers: codes.flatMap(listZeroPaddedForms),
    barcodes: codes.flatMap(listStoredForms),
  });
}

export async function getCatalogItemByCode(database: Database, code: string): Promise<CatalogItem> {
  const matches = await findCatalogItemsByCodes(database, [code]);
  const barcode = normalizeBarcode(code);
  // Shelf labels hold item numbers, so an item number wins over another item's equal barcode.
  const item =
    matches.find((match) => match.id === code) ??
    matches.find((match) => match.barcode === barcode || match.packBarcode === barcode) ??
    matches[0];
  if (!item) throw new ApiError("not_found", "Item not in catalog");
  return item;
}

export async function listCatalogItems(
  database: Database,
  cursor: string,
  pageSize: number,
): Promise<Page<CatalogItem>> {
  const rows = await database
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(gt(catalogItems.id, cursor))
    .orderBy(catalogItems.id)
    .limit(pageSize + 1);
  return buildPage(rows, (item) => item.id, pageSize);
}

export function getCatalogPage(database: PooledDatabase, cursor = ""): Promise<CatalogPage> {
  return database.transaction(
    async (transaction) => {
      const { version } = await getCatalogVersion(transaction);
      return { version, ...(await listCatalogItems(transaction, cursor, DOWNLOAD_PAGE_SIZE)) };
    },
    // One snapshot, so that `version` describes these items even while an import commits.
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
