import { sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { matchesAny } from "../db/matches-any.ts";
import { closets } from "../db/schema/closets.ts";

/**
 * Makes phones download these closets' items again. Call it before writing the items, in the same
 * transaction: it locks the closets, and every writer taking that lock first prevents deadlocks.
 */
export async function incrementItemsVersions(
  transaction: Database,
  closetIds: string[],
): Promise<void> {
  await transaction
    .update(closets)
    .set({ itemsVersion: sql`${closets.itemsVersion} + 1` })
    .where(matchesAny(closets.id, closetIds));
}
