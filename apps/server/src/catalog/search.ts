import { and, eq, gt, ne, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { buildPage, type Page, PAGE_SIZE } from "../http/pagination.ts";
import { catalogItemColumns } from "./catalog-items.ts";
import type { CatalogItem } from "./schemas.ts";

export async function searchCatalog(
  database: Database,
  text: string,
  cursor = "",
): Promise<Page<CatalogItem>> {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const tsquery = words.map((word) => `${word}:*`).join(" & ");
  const exact = cursor
    ? []
    : await database.select(catalogItemColumns).from(catalogItems).where(eq(catalogItems.id, text));
  const rows = await database
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(
      and(
        gt(catalogItems.id, cursor),
        ne(catalogItems.id, text),
        text ? sql`${catalogItems.searchVector} @@ to_tsquery('simple', ${tsquery})` : undefined,
      ),
    )
    .orderBy(catalogItems.id)
    .limit(PAGE_SIZE + 1);
  return buildPage([...exact, ...rows], (item) => item.id);
}
