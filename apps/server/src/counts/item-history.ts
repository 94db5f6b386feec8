import { and, desc, eq, gte, isNotNull, not, sql } from "drizzle-orm";

import { getCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { isNotRejectedOrFailed } from "../db/order-conditions.ts";
import { groupRows } from "../db/rows.ts";
import { countLines, countSessions } from "../db/schema/counts.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import type { ItemHistory } from "./schemas.ts";

const RECENT_SESSION_COUNT = 12;

/** A quantity of one item that was counted or ordered. */
interface QuantityEvent {
  time: Date;
  quantity: number;
}

export async function listItemHistory(
  database: Database,
  accountId: string,
  closetId: string,
): Promise<ItemHistory[]> {
  await getCloset(database, accountId, closetId);
  const countRows = await selectCountEvents(database, closetId);
  const startTime = countRows[0]?.value.time;
  if (!startTime) return [];

  const orderEventsByItemId = groupRows(await selectOrderEvents(database, closetId, startTime));
  return [...groupRows(countRows)].map(([catalogItemId, countEvents]) => ({
    catalogItemId,
    history: buildHistory(countEvents, orderEventsByItemId.get(catalogItemId) ?? []),
  }));
}

function buildHistory(
  countEvents: QuantityEvent[],
  orderEvents: QuantityEvent[],
): ItemHistory["history"] {
  return countEvents.map(({ time, quantity }, index) => {
    const nextCount = countEvents[index + 1];
    const orderedQuantity = orderEvents
      .filter((order) => order.time >= time && (!nextCount || order.time < nextCount.time))
      .reduce((sum, order) => sum + order.quantity, 0);
    return { countedAt: time, quantity, orderedQuantity };
  });
}

/** Oldest first. */
function selectCountEvents(database: Database, closetId: string) {
  const recentSessions = database
    .select({ id: countSessions.id, submittedAt: countSessions.submittedAt })
    .from(countSessions)
    .where(eq(countSessions.closetId, closetId))
    .orderBy(desc(countSessions.submittedAt), desc(countSessions.id))
    .limit(RECENT_SESSION_COUNT)
    .as("recent_sessions");
  return database
    .select({
      key: countLines.catalogItemId,
      value: { time: recentSessions.submittedAt, quantity: sql<number>`${countLines.quantity}` },
    })
    .from(recentSessions)
    .innerJoin(countLines, eq(countLines.sessionId, recentSessions.id))
    .where(isNotNull(countLines.quantity))
    .orderBy(recentSessions.submittedAt, recentSessions.id, countLines.lineNumber);
}

function selectOrderEvents(database: Database, closetId: string, startTime: Date) {
  return database
    .select({
      key: orderLines.catalogItemId,
      value: { time: orders.createdAt, quantity: orderLines.quantity },
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        eq(orders.closetId, closetId),
        gte(orders.createdAt, startTime),
        isNotRejectedOrFailed,
        not(orderLines.rejected),
      ),
    );
}
