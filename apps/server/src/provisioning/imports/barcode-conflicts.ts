import { sql } from "drizzle-orm";

import { normalizeBarcode } from "../../catalog/barcodes.ts";
import type { CatalogItem } from "../../catalog/schemas.ts";
import type { Database } from "../../db/database.ts";
import { iterateBatches } from "./batches.ts";
import type { Change, ImportContext } from "./importer.ts";

/** A scan of any of these identifies an item. */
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
  const itemsByCode = await loadRetainedCodes(codeChanges, context);

  for (const { rowNumber, after } of codeChanges) {
    for (const { field, column } of CODE_FIELDS) {
      const value = after[field];
      if (value === null) continue;
      const code = normalizeBarcode(value);
      const owner = itemsByCode.get(code);
      if (!owner) {
        itemsByCode.set(code, after);
      } else if (isConflict(code, owner, after)) {
        const message = `already identifies item "${owner.id}". A barcode can belong to only one item`;
        context.errors.add({ rowNumber, column, value, message });
      }
    }
  }
}

/** Two item numbers may differ only in leading zeros, because a scan matches its exact text first. */
function isConflict(code: string, first: ItemCodes, second: ItemCodes): boolean {
  return first.id !== second.id && [first, second].flatMap(listBarcodes).includes(code);
}

/** Maps normalized code to item for stored items that share a code with `changes` and keep theirs. */
async function loadRetainedCodes(
  changes: Change<ItemCodes>[],
  { transaction, onProgress }: ImportContext,
): Promise<Map<string, ItemCodes>> {
  const changedItemIds = new Set(changes.map((change) => change.before?.id));
  const itemsByCode = new Map<string, ItemCodes>();

  for (const batch of iterateBatches(changes, "Checking barcodes", onProgress)) {
    const items = batch.map((change) => change.after);
    for (const item of await findItemsWithSharedCodes(transaction, items)) {
      if (changedItemIds.has(item.id)) continue;
      for (const code of listNormalizedCodes(item)) itemsByCode.set(code, item);
    }
  }
  return itemsByCode;
}

async function findItemsWithSharedCodes(
  transaction: Database,
  items: ItemCodes[],
): Promise<ItemCodes[]> {
  const itemNumbers = items.flatMap(listBarcodes).flatMap(listZeroPaddedForms);
  const barcodes = items.flatMap(listNormalizedCodes);
  const { rows } = await transaction.execute<ItemCodes>(sql`
    with item_numbers as (select json_array_elements_text(${JSON.stringify(itemNumbers)}) as code),
      barcodes as (select json_array_elements_text(${JSON.stringify(barcodes)}) as code)
    select id, barcode, pack_barcode as "packBarcode" from catalog_items join item_numbers on code = id
    union select id, barcode, pack_barcode from catalog_items join barcodes on code = barcode
    union select id, barcode, pack_barcode from catalog_items join barcodes on code = pack_barcode
  `);
  return rows;
}

function listBarcodes({ barcode, packBarcode }: ItemCodes): string[] {
  return [barcode, packBarcode].filter((code) => code !== null);
}

function listNormalizedCodes(item: ItemCodes): string[] {
  return [normalizeBarcode(item.id), ...listBarcodes(item)];
}

function listZeroPaddedForms(code: string): string[] {
  if (!/^\d{8,14}$/.test(code)) return [code];
  const digits = code.replace(/^0+/, "").padStart(8, "0");
  return Array.from(
    { length: 14 - digits.length + 1 },
    (_, zeroCount) => "0".repeat(zeroCount) + digits,
  );
}
