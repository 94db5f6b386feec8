import { randomUUID } from "node:crypto";

import type { CatalogItem } from "../../src/catalog/schemas.ts";
import type { Database } from "../../src/db/database.ts";
import { orderLines, orders } from "../../src/db/schema/orders.ts";
import { getSeededInteger } from "./random.ts";

type NewOrder = typeof orders.$inferInsert;

/** Each outcome's differences from an acknowledged and confirmed order. */
const COLUMNS_BY_OUTCOME = {
  approved: { status: "approved" },
  partlyRejected: { status: "approved" },
  rejected: { status: "rejected", statusReason: "Over this month's department budget." },
  pendingApproval: { status: "pending_approval", storefrontOrderRef: null },
  sent: { status: "sent", storefrontOrderRef: null },
  unacknowledged: { status: "sent", storefrontOrderRef: null, acknowledgedAt: null },
  failed: {
    status: "failed",
    statusReason: "The storefront could not be reached.",
    storefrontOrderRef: null,
    acknowledgedAt: null,
  },
} satisfies Record<string, Partial<NewOrder>>;

export type OrderOutcome = keyof typeof COLUMNS_BY_OUTCOME;

interface DemoOrder extends Pick<
  NewOrder,
  "accountId" | "closetId" | "sessionId" | "createdBy" | "createdAt"
> {
  seed: string;
  outcome: OrderOutcome;
  lines: { catalogItem: CatalogItem; reorderQuantity: number }[];
}

export async function insertDemoOrder(
  database: Database,
  { seed, outcome, lines, ...columns }: DemoOrder,
): Promise<void> {
  const orderId = randomUUID();
  await database.insert(orders).values({
    id: orderId,
    currency: "USD",
    purchaseOrderNumber: `PO-${getSeededInteger(`${seed} purchase order`, 10_000, 99_999)}`,
    storefrontOrderRef: `WEB-${getSeededInteger(`${seed} reference`, 100_000, 999_999)}`,
    acknowledgedAt: columns.createdAt,
    ...columns,
    ...COLUMNS_BY_OUTCOME[outcome],
  });
  await database.insert(orderLines).values(
    lines.map(({ catalogItem, reorderQuantity }, index) => ({
      orderId,
      lineNumber: index + 1,
      catalogItemId: catalogItem.id,
      description: catalogItem.description,
      quantity: reorderQuantity,
      unitOfMeasure: catalogItem.unitOfMeasure,
      packSize: catalogItem.packSize,
      unitPrice: catalogItem.unitPrice,
      rejected: outcome === "rejected" || (outcome === "partlyRejected" && index === 0),
    })),
  );
}
