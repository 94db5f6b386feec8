import { gt } from "drizzle-orm";

import { normalizeBarcode } from "../../catalog/barcodes.ts";
import type { CatalogItem } from "../../catalog/schemas.ts";
import type { Database } from "../../db/database.ts";
import { catalogItems } from "../../db/schema/catalog.ts";
import type { Change, ImportContext } from "./importer.ts";
import type { RowErrors } from "./row-errors.ts";

const PAGE_SIZE = 10_000;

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
  { transaction, errors }: ImportContext,
): Promise<void> {
  const codeChanges = changes.filter(({ before, after }) =>
    CODE_FIELDS.some(({ field }) => before?.[field] !== after[field]),
  );
  if (codeChanges.length === 0) return;

  const changesByCode = new Map<string, Change<ItemCodes>>();
  for (const change of codeChanges) {
    for (const code of listNormalizedCodes(change.after)) {
      const earlierChange = changesByCode.get(code);
      if (earlierChange) checkSharedCode(code, change, earlierChange.after, errors);
      else changesByCode.set(code, change);
    }
  }

  const changedItemIds = new Set(codeChanges.map((change) => change.before?.id));
  for await (const items of iterateStoredCodes(transaction)) {
    for (const item of items.filter(({ id }) => !changedItemIds.has(id))) {
      for (const code of listNormalizedCodes(item)) {
        const change = changesByCode.get(code);
        if (change) checkSharedCode(code, change, item, errors);
      }
    }
  }
}

function checkSharedCode(
  code: string,
  { rowNumber, after }: Change<ItemCodes>,
  owner: ItemCodes,
  errors: RowErrors,
): void {
  if (owner.id === after.id) return;
  for (const { field, column } of CODE_FIELDS) {
    const value = after[field];
    if (value === null || normalizeBarcode(value) !== code) continue;
    // Two item numbers may differ only in leading zeros, because a scan matches its exact text first.
    if (field === "id" && owner.barcode !== code && owner.packBarcode !== code) continue;
    const message = `already identifies item "${owner.id}". A barcode can belong to only one item`;
    errors.add({ rowNumber, column, value, message });
  }
}

async function* iterateStoredCodes(transaction: Database): AsyncGenerator<ItemCodes[]> {
  const { id, barcode, packBarcode } = catalogItems;
  let cursor: string | undefined = "";
  while (cursor !== undefined) {
    const items: ItemCodes[] = await transaction
      .select({ id, barcode, packBarcode })
      .from(catalogItems)
      .where(gt(id, cursor))
      .orderBy(id)
      .limit(PAGE_SIZE);
    yield items;
    cursor = items.at(-1)?.id;
  }
}

function listNormalizedCodes({ id, barcode, packBarcode }: ItemCodes): string[] {
  return [normalizeBarcode(id), barcode, packBarcode].filter((code) => code !== null);
}
