import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { defineTimestamp } from "../columns.ts";
import { accounts } from "./accounts.ts";
import { catalogItems } from "./catalog.ts";

export const closets = pgTable(
  "closets",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    name: text().notNull(),
    locationText: text().notNull(),
    qrCode: text().notNull().unique("closets_qr_code_unique"),
    countFrequencyDays: integer().notNull(),
    nextDueDate: date().notNull(),
    lastCountedAt: defineTimestamp(),
    active: boolean().notNull().default(true),
    /** Incremented by every change to the response of GET /closets/{id}/items. */
    itemsVersion: integer().notNull().default(1),
  },
  (table) => [
    unique("closets_account_name_unique").on(table.accountId, table.name),
    check("closets_count_frequency_days_check", sql`${table.countFrequencyDays} > 0`),
  ],
);

export const closetItems = pgTable(
  "closet_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    closetId: uuid()
      .notNull()
      .references(() => closets.id),
    catalogItemId: text()
      .notNull()
      .references(() => catalogItems.id),
    par: integer().notNull(),
    max: integer().notNull(),
    sortOrder: integer().notNull(),
    /** False once unlinked. The row remains so that a repeated import does not link it again. */
    active: boolean().notNull().default(true),
  },
  (table) => [
    unique("closet_items_closet_item_unique").on(table.closetId, table.catalogItemId),
    index("closet_items_active_index")
      .on(table.closetId)
      .where(sql`${table.active}`),
    check(
      "closet_items_levels_check",
      sql`0 <= ${table.par} and ${table.par} <= ${table.max} and ${table.max} <= 99999`,
    ),
  ],
);
