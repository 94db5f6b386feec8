import { sql } from "drizzle-orm";

import type { CatalogItem } from "../../catalog/schemas.ts";
import type { Database } from "../../db/database.ts";
import { iterateBatches } from "./batches.ts";
import type { Change, ImportContext } from "./importer.ts";

/** A scan of any of these identifies an item, so no value may occur on two items. */
const CODE_FIELDS = [
  { field: "id", column: "item_number" },
  { field: "barcode", column: "barcode" },
  { field: "packBarcode", column: "pack_barcode" },
] as const;

type ItemCodes = Pick<CatalogItem, "id" | "barcode" | "packBarcode">;

/** Checks the catalog as it would be after the import, so one file can move a barcode. */
export async function reportBarcodeConflicts(
  changes: Change<ItemCodes>[],
  context: ImportContext,
): Promise<void> {
  const codeChanges = changes.filter(({ before, after }) =>
    CODE_FIELDS.some(({ field }) => before?.[field] !== after[field]),
  );
  const itemIdsByCode = await loadRetainedCodes(codeChanges, context);

  for (const { rowNumber, after } of codeChanges) {
    for (const { field, column } of CODE_FIELDS) {
      const value = after[field];
      if (value === null) continue;
      const ownerId = itemIdsByCode.get(value);
      if (ownerId === undefined) {
        itemIdsByCode.set(value, after.id);
      } else if (ownerId !== after.id) {
        const message = `already identifies item "${ownerId}". A barcode can belong to only one item`;
        context.errors.add({ rowNumber, column, value, message });
      }
    }
  }
}

/** Maps code to item number for stored items that share a code with `changes` and keep theirs. */
async function loadRetainedCodes(
  changes: Change<ItemCodes>[],
  { transaction, onProgress }: ImportContext,
): Promise<Map<string, string>> {
  const changedItemIds = new Set(changes.map((change) => change.before?.id));
  const itemIdsByCode = new Map<string, string>();

  for (const batch of iterateBatches(changes, "Checking barcodes", onProgress)) {
    const codes = batch.flatMap((change) => listCodes(change.after));
    for (const item of await findItemsByCodes(transaction, codes)) {
      if (changedItemIds.has(item.id)) continue;
      for (const code of listCodes(item)) itemIdsByCode.set(code, item.id);
    }
  }
  return itemIdsByCode;
}

async function findItemsByCodes(transaction: Database, codes: string[]): Promise<ItemCodes[]> {
  const { rows } = await transaction.execute<ItemCodes>(sql`
    with codes as (select json_array_elements_text(${JSON.stringify(codes)}) as code)
    select id, barcode, pack_barcode as "packBarcode" from catalog_items join codes on code = id
    union select id, barcode, pack_barcode from catalog_items join codes on code = barcode
    union select id, barcode, pack_barcode from catalog_items join codes on code = pack_barcode
  `);
  return rows;
}

function listCodes(item: ItemCodes): string[] {
  return CODE_FIELDS.map(({ field }) => item[field]).filter((code) => code !== null);
}
