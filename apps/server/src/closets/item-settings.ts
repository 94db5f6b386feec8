import { and, count, eq, max, not } from "drizzle-orm";

import type { Database, PooledDatabase } from "../db/database.ts";
import { getOnlyRow } from "../db/rows.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { closetItems, closets } from "../db/schema/closets.ts";
import { ApiError } from "../http/api-error.ts";
import { MAX_CLOSET_ITEM_COUNT } from "../limits.ts";
import { getCloset } from "./closet-access.ts";
import { getClosetItem } from "./closet-items.ts";
import { incrementItemsVersions } from "./items-version.ts";
import type { ClosetItem, LinkItemRequest, ParLevels } from "./schemas.ts";

export function linkItem(
  database: PooledDatabase,
  accountId: string,
  closetId: string,
  request: LinkItemRequest,
): Promise<ClosetItem> {
  return database.transaction(async (transaction) => {
    await getCloset(transaction, accountId, closetId);
    await requireActiveCatalogItem(transaction, request.catalogItemId);
    await incrementItemsVersions(transaction, [closetId]);

    const values = {
      ...request,
      sortOrder: await getNextSortOrder(transaction, closetId),
      active: true,
    };
    const [linked] = await transaction
      .insert(closetItems)
      .values({ ...values, closetId })
      .onConflictDoUpdate({
        target: [closetItems.closetId, closetItems.catalogItemId],
        set: values,
        setWhere: not(closetItems.active),
      })
      .returning({ id: closetItems.id });
    if (!linked) throw new ApiError("already_linked", "This item is already in this closet.");
    return getClosetItem(transaction, linked.id);
  });
}

export function updateParLevels(
  database: PooledDatabase,
  accountId: string,
  closetItemId: string,
  parLevels: ParLevels,
): Promise<ClosetItem> {
  return database.transaction(async (transaction) => {
    await updateLinkedItem(transaction, accountId, closetItemId, parLevels);
    return getClosetItem(transaction, closetItemId);
  });
}

export function unlinkItem(
  database: PooledDatabase,
  accountId: string,
  closetItemId: string,
): Promise<void> {
  return database.transaction((transaction) =>
    updateLinkedItem(transaction, accountId, closetItemId, { active: false }),
  );
}

async function updateLinkedItem(
  transaction: Database,
  accountId: string,
  closetItemId: string,
  values: ParLevels | { active: false },
): Promise<void> {
  const [closet] = await transaction
    .select({ id: closets.id })
    .from(closetItems)
    .innerJoin(closets, eq(closets.id, closetItems.closetId))
    .where(and(eq(closetItems.id, closetItemId), eq(closets.accountId, accountId)));
  if (!closet) rejectUnknownItem();

  await incrementItemsVersions(transaction, [closet.id]);
  const { rowCount } = await transaction
    .update(closetItems)
    .set(values)
    .where(and(eq(closetItems.id, closetItemId), eq(closetItems.active, true)));
  if (rowCount === 0) rejectUnknownItem();
}

function rejectUnknownItem(): never {
  throw new ApiError("not_found", "This item is no longer in the closet.");
}

async function requireActiveCatalogItem(database: Database, catalogItemId: string): Promise<void> {
  const [item] = await database
    .select({ active: catalogItems.active })
    .from(catalogItems)
    .where(eq(catalogItems.id, catalogItemId));
  if (!item) throw new ApiError("not_found", "Item not in catalog");
  if (!item.active) throw new ApiError("invalid_input", `Item ${catalogItemId} is discontinued.`);
}

/** Throws if the closet already has MAX_CLOSET_ITEM_COUNT items. */
async function getNextSortOrder(database: Database, closetId: string): Promise<number> {
  const { itemCount, lastSortOrder } = getOnlyRow(
    await database
      .select({ itemCount: count(), lastSortOrder: max(closetItems.sortOrder) })
      .from(closetItems)
      .where(and(eq(closetItems.closetId, closetId), eq(closetItems.active, true))),
  );
  if (itemCount >= MAX_CLOSET_ITEM_COUNT) {
    const limit = MAX_CLOSET_ITEM_COUNT.toLocaleString("en-US");
    throw new ApiError("invalid_input", `A closet can hold up to ${limit} items.`);
  }
  return lastSortOrder === null ? 0 : lastSortOrder + 1;
}
