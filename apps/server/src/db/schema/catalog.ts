import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  customType,
  index,
  integer,
  numeric,
  pgTable,
  text,
} from "drizzle-orm/pg-core";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

const searchText = sql`id || ' ' || description`;
// normalize() is needless for single-byte text, and fails unless the database's encoding is UTF8.
const unaccentedText = sql`case when octet_length(${searchText}) = length(${searchText})
  then ${searchText}
  else regexp_replace(normalize(${searchText}, nfd), '[\\u0300-\\u036f]', '', 'g') end`;
// Punctuation becomes spaces because PostgreSQL would index "gauze/sponge" as one file path.
const searchWords = sql`regexp_replace(${unaccentedText}, '[[:punct:]]', ' ', 'g')`;
const compactItemNumber = sql`regexp_replace(id, '[[:punct:] ]', '', 'g')`;

export const catalogItems = pgTable(
  "catalog_items",
  {
    /** The ERP item number. */
    id: text().primaryKey(),
    description: text().notNull(),
    unitOfMeasure: text().notNull(),
    packSize: integer().notNull(),
    /** Both barcodes are stored as `normalizeBarcode` returns them. */
    barcode: text(),
    packBarcode: text(),
    unitPrice: numeric(),
    active: boolean().notNull().default(true),
    searchVector: tsvector().generatedAlwaysAs(
      sql`to_tsvector('simple', ${searchWords} || ' ' || ${compactItemNumber})`,
    ),
  },
  (table) => [
    index("catalog_items_barcode_index")
      .on(table.barcode)
      .where(sql`${table.barcode} is not null`),
    index("catalog_items_pack_barcode_index")
      .on(table.packBarcode)
      .where(sql`${table.packBarcode} is not null`),
    index("catalog_items_search_index").using("gin", table.searchVector),
    check("catalog_items_pack_size_check", sql`${table.packSize} between 1 and 99999`),
    check("catalog_items_unit_price_check", sql`${table.unitPrice} >= 0`),
  ],
);

/** Holds one row from the first catalog import on. */
export const catalogVersion = pgTable(
  "catalog_version",
  {
    id: boolean().primaryKey().default(true),
    version: integer().notNull(),
    itemCount: integer().notNull(),
  },
  (table) => [check("catalog_version_single_row_check", sql`${table.id}`)],
);
