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

const compactItemNumber = sql`regexp_replace(id, '[^[:alnum:]]', '', 'g')`;
const searchText = sql`id || ' ' || ${compactItemNumber} || ' ' || description`;
const unaccentedText = sql`regexp_replace(normalize(${searchText}, nfd), '[\\u0300-\\u036f]', '', 'g')`;
// Punctuation becomes spaces because PostgreSQL would index "gauze/sponge" as one file path.
const searchWords = sql`regexp_replace(${unaccentedText}, '[^[:alnum:]]+', ' ', 'g')`;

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
    searchVector: tsvector().generatedAlwaysAs(sql`to_tsvector('simple', ${searchWords})`),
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
