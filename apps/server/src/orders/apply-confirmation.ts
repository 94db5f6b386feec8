import { isDeepStrictEqual } from "node:util";

import { eq, inArray } from "drizzle-orm";
import { z } from "zod";

import type { Database, PooledDatabase } from "../db/database.ts";
import { orderLines, orders } from "../db/schema/orders.ts";
import { ApiError } from "../http/api-error.ts";
import { type Confirmation, resolveConfirmations } from "./confirmation.ts";

async function lockOrder(transaction: Database, orderId: string) {
  if (z.uuid().safeParse(orderId).success) {
    const [order] = await transaction
      .select()
      .from(orders)
      .where(eq(orders.id, orderId))
      .for("no key update");
    if (order) return order;
  }
  throw new ApiError("not_found", "OrderReference matches no order");
}

function assertKnownLines(confirmation: Confirmation, lineCount: number): void {
  for (const lineNumber of Object.keys(confirmation.lines).map(Number)) {
    if (lineNumber < 1 || lineNumber > lineCount) {
      throw new ApiError(
        "invalid_input",
        `lineNumber must be from 1 to ${lineCount}, received ${lineNumber}`,
      );
    }
  }
}

export function applyConfirmation(
  database: PooledDatabase,
  orderId: string,
  confirmation: Confirmation,
  now: Date,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.confirmations.some((stored) => isDeepStrictEqual(stored, confirmation))) return;

    const isLineOfOrder = eq(orderLines.orderId, orderId);
    const lineCount = await transaction.$count(orderLines, isLineOfOrder);
    assertKnownLines(confirmation, lineCount);

    const confirmations = [...order.confirmations, confirmation];
    const state = resolveConfirmations(confirmations, lineCount);
    await transaction
      .update(orders)
      .set({
        confirmations,
        status: state.status ?? order.status,
        statusReason: state.statusReason,
        storefrontOrderRef: state.storefrontOrderRef ?? order.storefrontOrderRef,
        acknowledgedAt: order.acknowledgedAt ?? now,
      })
      .where(eq(orders.id, orderId));
    await transaction
      .update(orderLines)
      .set({ rejected: inArray(orderLines.lineNumber, state.rejectedLineNumbers) })
      .where(isLineOfOrder);
  });
}
