import { z } from "zod";

import { catalogItemColumns } from "../../catalog/catalog-items.ts";
import type { CatalogItem } from "../../catalog/schemas.ts";
import { getCatalogVersion, recordCatalogChange } from "../../catalog/version.ts";
import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { catalogItems } from "../../db/schema/catalog.ts";
import { MAX_ITEM_NUMBER_LENGTH, MAX_QUANTITY } from "../../limits.ts";
import { barcodeCell } from "../cells/barcode.ts";
import { createIntegerCell, createPriceCell, formatPrice } from "../cells/number.ts";
import { unitCell } from "../cells/standard-codes.ts";
import { booleanCell, createCodeCell, createTextCell } from "../cells/text.ts";
import { reportBarcodeConflicts } from "./barcode-conflicts.ts";
import { iterateBatches } from "./batches.ts";
import {
  type CellFormat,
  type Change,
  type Importer,
  type ImportRow,
  isInsertOrUpdate,
  mergeOptional,
} from "./importer.ts";
import { reportReformattedKeys } from "./reformatted-codes.ts";
import { reportUnitChanges } from "./unit-changes.ts";

const MAX_CATALOG_ITEM_COUNT = 1_000_000;
const MAX_DESCRIPTION_LENGTH = 500;

type CatalogValues = z.output<ReturnType<typeof createRowSchema>>;

const identifierSchema = z.object({ item_number: createCodeCell(MAX_ITEM_NUMBER_LENGTH) });

function createRowSchema({ decimalSeparator }: CellFormat) {
  return identifierSchema.extend({
    description: createTextCell(MAX_DESCRIPTION_LENGTH),
    unit_of_measure: unitCell,
    pack_size: createIntegerCell(1, MAX_QUANTITY, decimalSeparator),
    barcode: barcodeCell.nullish(),
    pack_barcode: barcodeCell.nullish(),
    unit_price: createPriceCell(decimalSeparator).nullish(),
    active: booleanCell.nullish(),
  });
}

export const catalogImporter: Importer<CatalogValues, z.output<typeof identifierSchema>> = {
  table: catalogItems,
  createRowSchema,
  numberColumns: ["pack_size", "unit_price"],
  identifierSchema,
  keyColumn: "item_number",
  getKey: (values) => values.item_number,

  async planChanges(rows, context) {
    const { transaction, onProgress } = context;
    const changes: Change<CatalogItem>[] = [];
    for (const batch of iterateBatches(rows, "Comparing", onProgress)) {
      changes.push(...(await findChanges(transaction, batch)));
    }
    const updatedItemIds = changes.flatMap((change) => change.before?.id ?? []);

    await assertCatalogCapacity(transaction, changes.length - updatedItemIds.length);
    await reportReformattedKeys(rows, "item_number", catalogItems.id, context);
    await reportUnitChanges(changes, context);
    await reportBarcodeConflicts(changes, context);
    // Search reads items by item number, which is faster when they are stored in that order.
    changes.sort((left, right) => (left.after.id < right.after.id ? -1 : 1));
    return { changes, onSaved: () => recordCatalogChange(transaction, updatedItemIds) };
  },
};

async function findChanges(transaction: Database, rows: ImportRow<CatalogValues>[]) {
  const itemNumbers = rows.map((row) => row.values.item_number);
  const storedItems = await transaction
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(matchesAny(catalogItems.id, itemNumbers));
  const itemsById = new Map(storedItems.map((item) => [item.id, normalizePrice(item)]));

  return rows
    .map(({ rowNumber, values }) => {
      const before = itemsById.get(values.item_number);
      return { rowNumber, before, after: mergeItem(values, before) };
    })
    .filter(isInsertOrUpdate);
}

/** A stored 8.5 must equal an imported 8.50. */
function normalizePrice(item: CatalogItem): CatalogItem {
  return { ...item, unitPrice: item.unitPrice && formatPrice(Number(item.unitPrice)) };
}

function mergeItem(values: CatalogValues, stored: CatalogItem | undefined): CatalogItem {
  return {
    id: values.item_number,
    description: values.description,
    unitOfMeasure: values.unit_of_measure,
    packSize: values.pack_size,
    barcode: mergeOptional(values.barcode, stored?.barcode),
    packBarcode: mergeOptional(values.pack_barcode, stored?.packBarcode),
    unitPrice: mergeOptional(values.unit_price, stored?.unitPrice),
    active: values.active ?? stored?.active ?? true,
  };
}

async function assertCatalogCapacity(transaction: Database, newItemCount: number): Promise<void> {
  const { itemCount } = await getCatalogVersion(transaction);
  if (itemCount + newItemCount > MAX_CATALOG_ITEM_COUNT) {
    throw new Error(
      `The catalog would exceed the limit of ${MAX_CATALOG_ITEM_COUNT.toLocaleString("en")} items. Nothing was imported.`,
    );
  }
}
