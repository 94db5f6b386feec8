import type { Database } from "../db/database.ts";
import { matchesAny } from "../db/matches-any.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import type { orderLines } from "../db/schema/orders.ts";
import { ApiError } from "../http/api-error.ts";
import type { PlaceOrderRequest } from "./schemas.ts";

/** Validates the requested lines against the catalog, and copies each item's current terms. */
export async function buildOrderLines(
  database: Database,
  { orderId, lines }: PlaceOrderRequest,
): Promise<(typeof orderLines.$inferInsert)[]> {
  const itemIds = lines.map((line) => line.catalogItemId);
  const items = await database
    .select({
      catalogItemId: catalogItems.id,
      description: catalogItems.description,
      unitOfMeasure: catalogItems.unitOfMeasure,
      packSize: catalogItems.packSize,
      unitPrice: catalogItems.unitPrice,
      active: catalogItems.active,
    })
    .from(catalogItems)
    .where(matchesAny(catalogItems.id, itemIds));
  const itemsById = new Map(items.map((item) => [item.catalogItemId, item]));

  return lines.map(({ catalogItemId, quantity }, index) => {
    const { active, ...item } =
      itemsById.get(catalogItemId) ?? rejectLine(`Item ${catalogItemId} is not in the catalog.`);
    const itemName = `${item.description} (${catalogItemId})`;
    if (!active) rejectLine(`${itemName} is discontinued. Remove it from the order.`);
    if (quantity % item.packSize !== 0) {
      rejectLine(
        `${itemName} ships in packs of ${item.packSize}, so its quantity can't be ${quantity}.`,
      );
    }
    return { ...item, orderId, lineNumber: index + 1, quantity };
  });
}

function rejectLine(message: string): never {
  throw new ApiError("invalid_input", message);
}
