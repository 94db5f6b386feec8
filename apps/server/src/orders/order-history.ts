import { and, desc, eq, inArray, type SQL, sql } from "drizzle-orm";

import { getCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { groupRows } from "../db/rows.ts";
import { users } from "../db/schema/auth.ts";
import { closets } from "../db/schema/closets.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import { ApiError } from "../http/api-error.ts";
import { buildPage, type Page, PAGE_SIZE } from "../http/pagination.ts";
import { calculateTotal } from "./money.ts";
import type { Order, OrderPageQuery } from "./schemas.ts";

function selectLines(database: Database, orderIds: string[]) {
  return database
    .select({
      key: orderLines.orderId,
      value: {
        catalogItemId: orderLines.catalogItemId,
        description: orderLines.description,
        quantity: orderLines.quantity,
        unitOfMeasure: orderLines.unitOfMeasure,
        packSize: orderLines.packSize,
        unitPrice: orderLines.unitPrice,
        rejected: orderLines.rejected,
      },
    })
    .from(orderLines)
    .where(inArray(orderLines.orderId, orderIds))
    .orderBy(orderLines.lineNumber);
}

async function selectOrders(
  database: Database,
  accountId: string,
  condition: SQL | undefined,
): Promise<Order[]> {
  const orderRows = await database
    .select({
      id: orders.id,
      closetId: orders.closetId,
      closetName: closets.name,
      sessionId: orders.sessionId,
      createdBy: orders.createdBy,
      createdByName: users.displayName,
      status: orders.status,
      statusReason: orders.statusReason,
      storefrontOrderRef: orders.storefrontOrderRef,
      purchaseOrderNumber: orders.purchaseOrderNumber,
      acknowledgedAt: orders.acknowledgedAt,
      createdAt: orders.createdAt,
      currency: orders.currency,
    })
    .from(orders)
    .innerJoin(closets, eq(closets.id, orders.closetId))
    .innerJoin(users, eq(users.id, orders.createdBy))
    .where(and(eq(orders.accountId, accountId), condition))
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(PAGE_SIZE + 1);
  const orderIds = orderRows.map((order) => order.id);
  const linesByOrderId = groupRows(await selectLines(database, orderIds));

  return orderRows.map((order) => {
    const lines = linesByOrderId.get(order.id) ?? [];
    return { ...order, total: calculateTotal(lines), lines };
  });
}

export async function getOrder(
  database: Database,
  accountId: string,
  orderId: string,
): Promise<Order> {
  const [order] = await selectOrders(database, accountId, eq(orders.id, orderId));
  if (!order) throw new ApiError("not_found", "Order not on your account");
  return order;
}

function isOlderThanCursor(database: Database, accountId: string, cursor: string): SQL {
  const cursorOrder = database
    .select({ createdAt: orders.createdAt, id: orders.id })
    .from(orders)
    .where(and(eq(orders.id, cursor), eq(orders.accountId, accountId)));
  return sql`(${orders.createdAt}, ${orders.id}) < ${cursorOrder}`;
}

export async function listOrders(
  database: Database,
  accountId: string,
  { closetId, cursor }: OrderPageQuery,
): Promise<Page<Order>> {
  if (closetId) await getCloset(database, accountId, closetId);
  const condition = and(
    closetId ? eq(orders.closetId, closetId) : undefined,
    cursor ? isOlderThanCursor(database, accountId, cursor) : undefined,
  );
  return buildPage(await selectOrders(database, accountId, condition), (order) => order.id);
}
