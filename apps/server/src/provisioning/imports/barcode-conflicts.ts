import { or } from "drizzle-orm";

import { catalogItems } from "../../db/schema/catalog.ts";
import { iterateBatches } from "./batches.ts";
import type { Change, ImportContext } from "./importer.ts";
import { matchesAny } from "./queries.ts";

/** A scan of any of these identifies an item, so no value may occur on two items. */
const CODE_FIELDS = [
  { field: "id", column: "item_number" },
  { field: "barcode", column: "barcode" },
  { field: "packBarcode", column: "pack_barcode" },
] as const;

type ItemCodes = Pick<typeof catalogItems.$inferSelect, "id" | "barcode" | "packBarcode">;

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
  const { id, barcode, packBarcode } = catalogItems;
  const changedItemIds = new Set(changes.map((change) => change.before?.id));
  const itemIdsByCode = new Map<string, string>();

  for (const batch of iterateBatches(changes, "Checking barcodes", onProgress)) {
    const codes = batch.flatMap((change) => listCodes(change.after));
    const storedItems = await transaction
      .select({ id, barcode, packBarcode })
      .from(catalogItems)
      .where(or(...CODE_FIELDS.map(({ field }) => matchesAny(catalogItems[field], codes))));
    for (const item of storedItems) {
      if (changedItemIds.has(item.id)) continue;
      for (const code of listCodes(item)) itemIdsByCode.set(code, item.id);
    }
  }
  return itemIdsByCode;
}

function listCodes(item: ItemCodes): string[] {
  return CODE_FIELDS.map(({ field }) => item[field]).filter((code) => code !== null);
}
