import { and, eq, sql } from "drizzle-orm";

import { incrementItemsVersions } from "../closets/items-version.ts";
import type { Database } from "../db/database.ts";
import { matchesAny } from "../db/matches-any.ts";
import { catalogItems, catalogVersion } from "../db/schema/catalog.ts";
import { closetItems } from "../db/schema/closets.ts";
import type { CatalogVersion } from "./schemas.ts";

export async function getCatalogVersion(database: Database): Promise<CatalogVersion> {
  const [row] = await database
    .select({ version: catalogVersion.version, itemCount: catalogVersion.itemCount })
    .from(catalogVersion);
  return row ?? { version: 0, itemCount: 0 };
}

/**
 * Makes phones download the catalog again, and the items of each closet that holds one of
 * `updatedItemIds`. Call it in the transaction that created or updated the items, after the writes.
 */
export async function recordCatalogChange(
  transaction: Database,
  updatedItemIds: string[],
): Promise<void> {
  const itemCount = await transaction.$count(catalogItems);
  await transaction
    .insert(catalogVersion)
    .values({ version: 1, itemCount })
    .onConflictDoUpdate({
      target: catalogVersion.id,
      set: { version: sql`${catalogVersion.version} + 1`, itemCount },
    });

  const links = await transaction
    .selectDistinct({ closetId: closetItems.closetId })
    .from(closetItems)
    .where(
      and(eq(closetItems.active, true), matchesAny(closetItems.catalogItemId, updatedItemIds)),
    );
  await incrementItemsVersions(
    transaction,
    links.map((link) => link.closetId),
  );
}
