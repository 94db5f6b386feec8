import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import { catalogItemColumns } from "../catalog/catalog-items.ts";
import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { getOnlyRow } from "../db/rows.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { closetItems, closets } from "../db/schema/closets.ts";
import { latestQuantities } from "../db/schema/counts.ts";
import { ApiError } from "../http/api-error.ts";
import { getCloset } from "./closet-access.ts";
import type { ClosetItem, ClosetItemBatchEntry, ClosetItemList } from "./schemas.ts";

/** Twice what the app asks for, since closets can have grown after it read their itemCount. */
const MAX_BATCH_ITEM_COUNT = 20_000;

function buildClosetItemsQuery(database: Database, condition: SQL) {
  return database
    .select({
      id: closetItems.id,
      closetId: closetItems.closetId,
      catalogItemId: closetItems.catalogItemId,
      par: closetItems.par,
      max: closetItems.max,
      sortOrder: closetItems.sortOrder,
      active: closetItems.active,
      lastQuantity: latestQuantities.quantity,
      lastCountedAt: latestQuantities.submittedAt,
      catalogItem: catalogItemColumns,
    })
    .from(closetItems)
    .innerJoin(catalogItems, eq(catalogItems.id, closetItems.catalogItemId))
    .leftJoin(
      latestQuantities,
      and(
        eq(latestQuantities.closetId, closetItems.closetId),
        eq(latestQuantities.catalogItemId, closetItems.catalogItemId),
      ),
    )
    .where(and(condition, sql`${closetItems.active}`))
    .orderBy(closetItems.sortOrder, closetItems.catalogItemId);
}

const selectItemsOfCloset = definePreparedQuery("select_items_of_closet", (database) =>
  buildClosetItemsQuery(database, eq(closetItems.closetId, sql.placeholder("closetId"))),
);

export async function getClosetItem(database: Database, closetItemId: string): Promise<ClosetItem> {
  return getOnlyRow(await buildClosetItemsQuery(database, eq(closetItems.id, closetItemId)));
}

/** Reads the version first: a concurrent write then causes a repeated download, not a stale cache. */
export async function listClosetItems(
  database: Database,
  accountId: string,
  closetId: string,
): Promise<ClosetItemList> {
  const { itemsVersion } = await getCloset(database, accountId, closetId);
  return { items: await selectItemsOfCloset(database, { closetId }), itemsVersion };
}

export async function listClosetItemBatch(
  database: Database,
  accountId: string,
  closetIds: string[],
): Promise<ClosetItemBatchEntry[]> {
  const versions = await database
    .select({ closetId: closets.id, itemsVersion: closets.itemsVersion })
    .from(closets)
    .where(and(eq(closets.accountId, accountId), inArray(closets.id, closetIds)))
    .orderBy(closets.name);
  const ownClosetIds = versions.map(({ closetId }) => closetId);
  const itemCount = await database.$count(
    closetItems,
    and(inArray(closetItems.closetId, ownClosetIds), eq(closetItems.active, true)),
  );
  if (itemCount > MAX_BATCH_ITEM_COUNT) {
    throw new ApiError(
      "invalid_input",
      `closetIds: Must hold at most ${MAX_BATCH_ITEM_COUNT} items in all, received ${itemCount}`,
    );
  }

  // Sequential, so that one download holds one pooled connection at a time.
  const entries: ClosetItemBatchEntry[] = [];
  for (const { closetId, itemsVersion } of versions) {
    const items = await selectItemsOfCloset(database, { closetId });
    entries.push({ closetId, itemsVersion, items });
  }
  return entries;
}
