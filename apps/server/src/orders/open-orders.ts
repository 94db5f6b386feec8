import { and, desc, eq, gte, not, or, type SQL, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { isNotRejectedOrFailed } from "../db/order-conditions.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import type { OrderedItem } from "./schemas.ts";

const OPEN_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** An open order's goods may still be on their way, so the closet's latest count may omit them. */
export function isOpenOrder(lastCountedAt: Date | null, now: Date): SQL<boolean> {
  const mayBeUndelivered = or(
    eq(orders.status, "pending_approval"),
    gte(orders.createdAt, new Date(now.getTime() - OPEN_PERIOD_MS)),
    lastCountedAt ? gte(orders.createdAt, lastCountedAt) : undefined,
  );
  return sql`${and(isNotRejectedOrFailed, mayBeUndelivered)}`;
}

export function listOrderedItems(
  database: Database,
  closet: { id: string; lastCountedAt: Date | null },
  now: Date,
): Promise<OrderedItem[]> {
  const lines = database
    .select({
      catalogItemId: orderLines.catalogItemId,
      orderId: orderLines.orderId,
      lineNumber: orderLines.lineNumber,
      quantity: orderLines.quantity,
      orderedAt: orders.createdAt,
      status: orders.status,
      isOpen: isOpenOrder(closet.lastCountedAt, now).as("is_open"),
      recencyRank: sql`row_number() over (
        partition by ${orderLines.catalogItemId} order by ${orders.createdAt} desc
      )`.as("recency_rank"),
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(eq(orders.closetId, closet.id), isNotRejectedOrFailed, not(orderLines.rejected)))
    .as("lines");

  const { catalogItemId, orderId, quantity, orderedAt, status, isOpen } = lines;
  return database
    .select({ catalogItemId, orderId, quantity, orderedAt, status, isOpen })
    .from(lines)
    .where(or(eq(isOpen, true), eq(lines.recencyRank, 1)))
    .orderBy(desc(orderedAt), orderId, lines.lineNumber);
}
