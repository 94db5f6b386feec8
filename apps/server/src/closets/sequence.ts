import { and, eq, sql } from "drizzle-orm";

import type { PooledDatabase } from "../db/database.ts";
import { closetItems } from "../db/schema/closets.ts";
import { getCloset } from "./closet-access.ts";
import { incrementItemsVersions } from "./items-version.ts";

export async function saveSequence(
  database: PooledDatabase,
  accountId: string,
  closetId: string,
  requestedIds: string[],
): Promise<void> {
  await database.transaction(async (transaction) => {
    await getCloset(transaction, accountId, closetId);
    await incrementItemsVersions(transaction, [closetId]);

    const linkedItems = await transaction
      .select({ id: closetItems.id })
      .from(closetItems)
      .where(and(eq(closetItems.closetId, closetId), eq(closetItems.active, true)))
      .orderBy(closetItems.sortOrder, closetItems.catalogItemId);
    const linkedIds = linkedItems.map((item) => item.id);
    const orderedIds = mergeSequence(linkedIds, requestedIds);
    await transaction
      .update(closetItems)
      .set({ sortOrder: sql`ordered.position - 1` })
      .from(sql`unnest(${sql.param(orderedIds)}::uuid[]) with ordinality as ordered(id, position)`)
      .where(and(eq(closetItems.closetId, closetId), eq(closetItems.id, sql`ordered.id`)));
  });
}

/** A sequence saved offline can name items that were since removed, and omit ones since linked. */
function mergeSequence(linkedIds: string[], requestedIds: string[]): string[] {
  const linkedIdSet = new Set(linkedIds);
  const requestedIdSet = new Set(requestedIds);
  return [
    ...requestedIds.filter((id) => linkedIdSet.has(id)),
    ...linkedIds.filter((id) => !requestedIdSet.has(id)),
  ];
}
