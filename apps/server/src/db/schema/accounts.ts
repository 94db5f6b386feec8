import { sql } from "drizzle-orm";
import { check, pgTable, text, uuid } from "drizzle-orm/pg-core";

export const accounts = pgTable(
  "accounts",
  {
    id: uuid().primaryKey().defaultRandom(),
    erpCustomerCode: text().notNull().unique("accounts_erp_customer_code_unique"),
    name: text().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull().default("USD"),
    street: text(),
    city: text(),
    state: text(),
    postalCode: text(),
    country: text(),
  },
  (table) => [check("accounts_currency_check", sql`${table.currency} ~ '^[A-Z]{3}$'`)],
);
