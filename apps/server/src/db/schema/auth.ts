import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { defineTimestamp } from "../columns.ts";
import { accounts } from "./accounts.ts";

export const userRole = pgEnum("user_role", ["counter", "admin"]);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: userRole().notNull(),
    /** Null until the user redeems an invitation. */
    passwordHash: text(),
    disabled: boolean().notNull().default(false),
  },
  (table) => [check("users_email_check", sql`${table.email} = lower(${table.email})`)],
);

export const invitations = pgTable("invitations", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    tokenHash: text().primaryKey(),
    /** The token that was exchanged for this one. Null for the token issued at sign-in. */
    parentTokenHash: text(),
    /** Shared by all tokens that descend from one sign-in. */
    familyId: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [
    index("refresh_tokens_family_index").on(table.familyId),
    index("refresh_tokens_user_index").on(table.userId),
  ],
);

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
