import { eq } from "drizzle-orm";

import { connectDatabase } from "../../src/db/database.ts";
import { orders } from "../../src/db/schema/orders.ts";
import { getStorefrontOrder } from "../../src/orders/send-order.ts";
import type { StorefrontOrder } from "../../src/orders/storefront.ts";

/** The fake storefront stores nothing, so it starts with the orders that await its decision. */
export async function loadPendingOrders(databaseUrl: string): Promise<StorefrontOrder[]> {
  const database = connectDatabase(databaseUrl);
  const rows = await database
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.status, "pending_approval"))
    .orderBy(orders.createdAt);
  const pendingOrders = await Promise.all(rows.map(({ id }) => getStorefrontOrder(database, id)));
  await database.$client.end();
  return pendingOrders;
}
