import { and, eq, sql } from "drizzle-orm";

import type { User } from "../auth/schemas.ts";
import { lockCloset, rejectUnknownCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { accounts } from "../db/schema/accounts.ts";
import { countSessions } from "../db/schema/counts.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import type { AppDependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { isOpenOrder } from "./open-orders.ts";
import { getOrder } from "./order-history.ts";
import { buildOrderLines } from "./order-lines.ts";
import type { Order, PlaceOrderRequest } from "./schemas.ts";
import { getSendLeaseExpiry, sendOrder } from "./send-order.ts";

/**
 * The order commits before the storefront is called, and only the request that inserted it calls.
 * A crash therefore leaves an unacknowledged order, never an unrecorded or a second one.
 */
export async function placeOrder(
  { database, storefront, logger, getCurrentTime }: AppDependencies,
  user: User,
  request: PlaceOrderRequest,
): Promise<{ order: Order; isDuplicate: boolean }> {
  const { orderId } = request;
  const buildResult = async (isDuplicate: boolean) => ({
    order: await getOrder(database, user.accountId, orderId),
    isDuplicate,
  });
  if (await hasOrder(database, user.accountId, orderId)) return buildResult(true);
  if (!storefront) {
    throw new ApiError(
      "storefront_unavailable",
      "Ordering is not set up yet. Contact your supplier to order.",
    );
  }

  const isInserted = await database.transaction((transaction) =>
    insertOrderOnce(transaction, user, request, getCurrentTime()),
  );
  if (!isInserted) return buildResult(true);

  const reply = await sendOrder({ database, storefront, getCurrentTime }, orderId);
  if ("reason" in reply) logger.warn({ orderId, ...reply }, "Order not acknowledged");
  return buildResult(false);
}

async function hasOrder(database: Database, accountId: string, orderId: string): Promise<boolean> {
  const isSameOrder = and(eq(orders.id, orderId), eq(orders.accountId, accountId));
  return (await database.$count(orders, isSameOrder)) > 0;
}

/** Returns false if a concurrent request has inserted the order. */
async function insertOrderOnce(
  transaction: Database,
  user: User,
  request: PlaceOrderRequest,
  now: Date,
): Promise<boolean> {
  // The row lock serializes a closet's orders across processes, so the checks below cannot race.
  const closet = await lockCloset(transaction, user.accountId, request.closetId);
  if (await hasOrder(transaction, user.accountId, request.orderId)) return false;

  if (!closet.active) rejectUnknownCloset();
  if (request.sessionId) {
    await assertCountOfCloset(transaction, request.sessionId, closet.id);
    if (!request.allowAdditionalOrder) {
      await assertNoOpenOrder(transaction, request.sessionId, closet.lastCountedAt, now);
    }
  }
  await insertOrder(transaction, user, request, now);
  return true;
}

async function assertCountOfCloset(database: Database, sessionId: string, closetId: string) {
  const sessionCount = await database.$count(
    countSessions,
    and(eq(countSessions.id, sessionId), eq(countSessions.closetId, closetId)),
  );
  if (sessionCount === 0)
    throw new ApiError("not_found", "That count was not found for this closet.");
}

async function assertNoOpenOrder(
  database: Database,
  sessionId: string,
  lastCountedAt: Date | null,
  now: Date,
) {
  const openOrderCount = await database.$count(
    orders,
    and(eq(orders.sessionId, sessionId), isOpenOrder(lastCountedAt, now)),
  );
  if (openOrderCount > 0) {
    throw new ApiError("order_already_placed", "An order was already placed for this count.");
  }
}

async function insertOrder(
  transaction: Database,
  user: User,
  request: PlaceOrderRequest,
  now: Date,
) {
  const lines = await buildOrderLines(transaction, request);
  const accountCurrency = transaction
    .select({ currency: accounts.currency })
    .from(accounts)
    .where(eq(accounts.id, user.accountId));
  const { rowCount } = await transaction
    .insert(orders)
    .values({
      id: request.orderId,
      accountId: user.accountId,
      closetId: request.closetId,
      sessionId: request.sessionId,
      createdBy: user.id,
      status: "sent",
      purchaseOrderNumber: request.purchaseOrderNumber || null,
      currency: sql`${accountCurrency}`,
      sendLeaseExpiresAt: getSendLeaseExpiry(now),
      createdAt: now,
    })
    .onConflictDoNothing();
  if (rowCount === 0)
    throw new ApiError("conflict", "This order's ID is already in use. Start a new order.");
  await transaction.insert(orderLines).values(lines);
}
