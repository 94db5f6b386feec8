import { createHash } from "node:crypto";

import { and, count, desc, eq, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { isEffectiveOrder } from "../db/order-conditions.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { users } from "../db/schema/auth.ts";
import { closetItems, closets } from "../db/schema/closets.ts";
import { countSessions } from "../db/schema/counts.ts";
import { orders } from "../db/schema/orders.ts";
import type { ClosetList } from "./schemas.ts";

const selectClosets = definePreparedQuery("select_closets", (database) => {
  const linkedItems = buildLinkedItemsSubquery(database);
  const lastCount = buildLastCountSubquery(database);
  const lastOrder = buildLastOrderSubquery(database);
  return database
    .select({
      id: closets.id,
      accountId: closets.accountId,
      name: closets.name,
      locationText: closets.locationText,
      qrCode: closets.qrCode,
      countFrequencyDays: closets.countFrequencyDays,
      nextDueDate: closets.nextDueDate,
      lastCountedAt: closets.lastCountedAt,
      itemCount: linkedItems.itemCount,
      itemsVersion: closets.itemsVersion,
      lastCount: {
        sessionId: lastCount.sessionId,
        countedByName: lastCount.countedByName,
        countedLineCount: lastCount.countedLineCount,
        lineCount: lastCount.lineCount,
      },
      lastOrderedAt: lastOrder.createdAt,
    })
    .from(closets)
    .crossJoinLateral(linkedItems)
    .leftJoinLateral(lastCount, sql`true`)
    .leftJoinLateral(lastOrder, sql`true`)
    .where(and(eq(closets.accountId, sql.placeholder("accountId")), sql`${closets.active}`))
    .orderBy(closets.nextDueDate, closets.name);
});

export async function listClosets(database: Database, accountId: string): Promise<ClosetList> {
  const items = await selectClosets(database, { accountId });
  // A content hash cannot miss a change, as a counter could if one writer forgot to increment it.
  const version = createHash("sha256").update(JSON.stringify(items)).digest("base64url");
  return { items, version };
}

function buildLinkedItemsSubquery(database: Database) {
  return database
    .select({ itemCount: count().as("item_count") })
    .from(closetItems)
    .where(and(eq(closetItems.closetId, closets.id), sql`${closetItems.active}`))
    .as("linked_items");
}

function buildLastCountSubquery(database: Database) {
  return database
    .select({
      sessionId: countSessions.id,
      countedByName: users.displayName,
      countedLineCount: countSessions.countedLineCount,
      lineCount: countSessions.lineCount,
    })
    .from(countSessions)
    .innerJoin(users, eq(users.id, countSessions.userId))
    .where(eq(countSessions.closetId, closets.id))
    .orderBy(desc(countSessions.submittedAt), desc(countSessions.id))
    .limit(1)
    .as("last_count");
}

function buildLastOrderSubquery(database: Database) {
  return database
    .select({ createdAt: orders.createdAt })
    .from(orders)
    .where(and(eq(orders.closetId, closets.id), isEffectiveOrder))
    .orderBy(desc(orders.createdAt))
    .limit(1)
    .as("last_order");
}
