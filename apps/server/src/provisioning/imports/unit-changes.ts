import { and, eq } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";

import type { CatalogItem } from "../../catalog/schemas.ts";
import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { closetItems } from "../../db/schema/closets.ts";
import { latestQuantities } from "../../db/schema/counts.ts";
import type { Change, ImportContext } from "./importer.ts";

/** Par, max and counts are stored without a unit, so a new unit would turn 500 EA into 500 BX. */
export async function reportUnitChanges(
  changes: Change<CatalogItem>[],
  { transaction, errors }: ImportContext,
): Promise<void> {
  const unitChanges = changes.flatMap(({ rowNumber, before, after }) =>
    before && before.unitOfMeasure !== after.unitOfMeasure ? { rowNumber, before, after } : [],
  );
  if (unitChanges.length === 0) return;

  const itemIds = unitChanges.map((change) => change.after.id);
  const usedItemIds = await findLinkedOrCountedItemIds(transaction, itemIds);
  for (const { rowNumber, before, after } of unitChanges) {
    if (!usedItemIds.has(after.id)) continue;
    errors.add({
      rowNumber,
      column: "unit_of_measure",
      value: after.unitOfMeasure,
      message: `cannot replace ${before.unitOfMeasure}, in which item "${after.id}" has par levels or counts. Use a new item number for the new unit`,
    });
  }
}

async function findLinkedOrCountedItemIds(
  transaction: Database,
  itemIds: string[],
): Promise<Set<string>> {
  const items = await union(
    transaction
      .select({ id: closetItems.catalogItemId })
      .from(closetItems)
      .where(and(eq(closetItems.active, true), matchesAny(closetItems.catalogItemId, itemIds))),
    transaction
      .select({ id: latestQuantities.catalogItemId })
      .from(latestQuantities)
      .where(matchesAny(latestQuantities.catalogItemId, itemIds)),
  );
  return new Set(items.map((item) => item.id));
}
