import { and, eq, isNull, lte, or } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { getOnlyRow } from "../db/rows.ts";
import { accounts } from "../db/schema/accounts.ts";
import { users } from "../db/schema/auth.ts";
import { closets } from "../db/schema/closets.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import type { Storefront, StorefrontOrder, StorefrontReply } from "./storefront.ts";

interface SendDependencies {
  database: Database;
  storefront: Storefront;
  getCurrentTime: () => Date;
}

/** Longer than the 10 s timeout of a storefront call with the queries around it. */
const SEND_LEASE_SECONDS = 30;

const isUnacknowledged = and(eq(orders.status, "sent"), isNull(orders.acknowledgedAt));

export function getSendLeaseExpiry(now: Date): Date {
  return new Date(now.getTime() + SEND_LEASE_SECONDS * 1000);
}

export async function getStorefrontOrder(
  database: Database,
  orderId: string,
): Promise<StorefrontOrder> {
  const rows = await database
    .select({
      id: orders.id,
      createdAt: orders.createdAt,
      currency: orders.currency,
      purchaseOrderNumber: orders.purchaseOrderNumber,
      account: accounts,
      closet: { name: closets.name, locationText: closets.locationText },
      buyer: { displayName: users.displayName, email: users.email },
    })
    .from(orders)
    .innerJoin(accounts, eq(accounts.id, orders.accountId))
    .innerJoin(closets, eq(closets.id, orders.closetId))
    .innerJoin(users, eq(users.id, orders.createdBy))
    .where(eq(orders.id, orderId));
  const lines = await database
    .select()
    .from(orderLines)
    .where(eq(orderLines.orderId, orderId))
    .orderBy(orderLines.lineNumber);
  return { ...getOnlyRow(rows), lines };
}

function getOrderChanges(
  reply: StorefrontReply,
  now: Date,
): Partial<typeof orders.$inferInsert> | null {
  switch (reply.outcome) {
    case "received":
      return { acknowledgedAt: now };
    case "pending_approval":
      return { status: "pending_approval", acknowledgedAt: now };
    case "failed":
      return { status: "failed", statusReason: reply.reason };
    case "unknown":
      return null;
  }
}

async function recordReply(
  { database, getCurrentTime }: SendDependencies,
  orderId: string,
  reply: StorefrontReply,
): Promise<void> {
  const changes = getOrderChanges(reply, getCurrentTime());
  if (!changes) return;
  // A confirmation that arrived before the reply has acknowledged the order, and is kept.
  await database
    .update(orders)
    .set(changes)
    .where(and(eq(orders.id, orderId), isUnacknowledged));
}

async function acquireSendLease({ database, getCurrentTime }: SendDependencies, orderId: string) {
  const now = getCurrentTime();
  const isResendable = and(eq(orders.id, orderId), isUnacknowledged);
  const hasNoLease = or(isNull(orders.sendLeaseExpiresAt), lte(orders.sendLeaseExpiresAt, now));
  const { rowCount } = await database
    .update(orders)
    .set({ sendLeaseExpiresAt: getSendLeaseExpiry(now) })
    .where(and(isResendable, hasNoLease));
  if (rowCount === 1) return;

  throw new Error(
    (await database.$count(orders, isResendable)) === 0
      ? `No unacknowledged order has id ${orderId}`
      : `Order ${orderId} is still being sent. Check it again in ${SEND_LEASE_SECONDS} seconds.`,
  );
}

async function releaseSendLease(database: Database, orderId: string): Promise<void> {
  await database.update(orders).set({ sendLeaseExpiresAt: null }).where(eq(orders.id, orderId));
}

/** Sends an order that was inserted with a send lease. */
export async function sendOrder(
  dependencies: SendDependencies,
  orderId: string,
): Promise<StorefrontReply> {
  const { database, storefront } = dependencies;
  const reply = await storefront.sendOrder(await getStorefrontOrder(database, orderId));
  await recordReply(dependencies, orderId, reply);
  await releaseSendLease(database, orderId);
  return reply;
}

/** Throws unless the storefront acknowledges the order. */
export async function resendOrder(dependencies: SendDependencies, orderId: string): Promise<void> {
  const { database, storefront } = dependencies;
  await acquireSendLease(dependencies, orderId);
  try {
    const reply = await storefront.sendOrder(await getStorefrontOrder(database, orderId));
    // The first attempt may have arrived. Marking the order failed would invite a second order.
    if ("reason" in reply)
      throw new Error(`Order ${orderId} is still unacknowledged. ${reply.reason}`);
    await recordReply(dependencies, orderId, reply);
  } finally {
    await releaseSendLease(database, orderId);
  }
}

export function listUnacknowledgedOrders(database: Database) {
  return database
    .select({
      id: orders.id,
      createdAt: orders.createdAt,
      erpCustomerCode: accounts.erpCustomerCode,
      closetName: closets.name,
    })
    .from(orders)
    .innerJoin(accounts, eq(accounts.id, orders.accountId))
    .innerJoin(closets, eq(closets.id, orders.closetId))
    .where(isUnacknowledged)
    .orderBy(orders.createdAt);
}
