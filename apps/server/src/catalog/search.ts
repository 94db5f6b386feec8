import { type SQL, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { buildPage, type Page, PAGE_SIZE } from "../http/pagination.ts";
import { catalogItemColumns, findCatalogItemsByCodes, listCatalogItems } from "./catalog-items.ts";
import type { CatalogItem } from "./schemas.ts";

const MAX_SCANNED_ROW_COUNT = 5_000;
const MIN_INDEX_WORD_LENGTH = 3;
const MAX_INDEX_WORD_COUNT = 3;

const tsquery = sql.placeholder("tsquery");
const indexTsquery = sql.placeholder("indexTsquery");
const isAfterCursor = sql`id > ${sql.placeholder("cursor")}`;
const isMatch = sql`search_vector @@ (select to_tsquery('simple', ${tsquery}))`;
const isNotExcluded = sql`id <> all(${sql.placeholder("excludedIds")})`;
const rowLimit = sql.raw(String(PAGE_SIZE + 1));

function defineSearchQuery(name: string, idQuery: SQL) {
  return definePreparedQuery(name, (database) =>
    database
      .select(catalogItemColumns)
      .from(catalogItems)
      .where(sql`${catalogItems.id} = any(array(${idQuery}))`)
      .orderBy(catalogItems.id),
  );
}

const searchByScan = defineSearchQuery(
  "search_catalog_by_scan",
  sql`
    select id from (
      select id, search_vector from catalog_items where ${isAfterCursor}
      order by id limit ${sql.raw(String(MAX_SCANNED_ROW_COUNT))}
    ) as scanned
    where ${isMatch} and ${isNotExcluded} order by id limit ${rowLimit}`,
);

const searchByIndex = defineSearchQuery(
  "search_catalog_by_index",
  sql`
    select id from (
      select id, search_vector from catalog_items
      where search_vector @@ (select to_tsquery('simple', ${indexTsquery}))
      offset 0 -- Keeps the planner from merging this subquery into an ordered scan.
    ) as candidates
    where (${tsquery}::text = ${indexTsquery}::text or ${isMatch})
      and ${isNotExcluded} and ${isAfterCursor}
    order by id limit ${rowLimit}`,
);

export async function searchCatalog(
  database: Database,
  text: string,
  cursor = "",
): Promise<Page<CatalogItem>> {
  if (text === "") return listCatalogItems(database, cursor, PAGE_SIZE);

  const exactMatches = await findCatalogItemsByCodes(database, [text, text.toUpperCase()]);
  const words = splitWords(text);
  const search = {
    tsquery: buildPrefixQuery(words),
    indexTsquery: buildPrefixQuery(selectIndexWords(words)),
    cursor,
    excludedIds: exactMatches.map((item) => item.id),
  };
  // A common word fills a page within a short scan, and a rare one needs the text index. PostgreSQL
  // cannot estimate which kind a prefix is, and its wrong choice scans the whole catalog.
  const scanMatches = await searchByScan(database, search);
  const wordMatches =
    scanMatches.length > PAGE_SIZE ? scanMatches : await searchByIndex(database, search);
  return buildPage(cursor ? wordMatches : [...exactMatches, ...wordMatches], (item) => item.id);
}

/** Splits text as the search_vector column does. Only letters and digits reach the query syntax. */
function splitWords(text: string): string[] {
  const unaccentedText = text.normalize("NFD").replaceAll(/[\u0300-\u036f]/g, "");
  return [...new Set(unaccentedText.match(/[\p{L}\p{N}]+/gu))];
}

/** A short prefix expands to so many index entries that filtering by it afterwards is faster. */
function selectIndexWords(words: string[]): string[] {
  const longestLength = Math.max(...words.map((word) => word.length));
  return words
    .filter((word) => word.length >= Math.min(longestLength, MIN_INDEX_WORD_LENGTH))
    .slice(0, MAX_INDEX_WORD_COUNT);
}

function buildPrefixQuery(words: string[]): string {
  return words.map((word) => `${word}:*`).join(" & ");
}
