import { randomUUID } from "node:crypto";

import type { PooledDatabase } from "../../src/db/database.ts";
import { orderLines, orders } from "../../src/db/schema/orders.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { createClient } from "./app.ts";
import {
  buildCountRequest,
  insertCatalogItem,
  insertCloset,
  insertClosetItem,
  insertUser,
} from "./builders.ts";

interface OrderValues {
  createdAt: string;
  status?: typeof orders.$inferInsert.status;
  quantity?: number;
  rejected?: boolean;
}

const GLOVES_ORDER_LINE = {
  lineNumber: 1,
  catalogItemId: "GLOVES",
  description: "Nitrile gloves",
  quantity: 10,
  unitOfMeasure: "BX",
  packSize: 1,
};

/** Inserts a closet that holds GLOVES and then GAUZE, and returns a client of its account's admin. */
export async function setUpCloset(
  database: PooledDatabase,
  overrides: Partial<AppDependencies> = {},
) {
  const user = await insertUser(database);
  const closet = await insertCloset(database, { accountId: user.accountId });
  await insertCatalogItem(database, { id: "GLOVES", description: "Nitrile gloves" });
  await insertCatalogItem(database, { id: "GAUZE", description: "Gauze pads" });
  const gloves = await insertClosetItem(database, {
    closetId: closet.id,
    catalogItemId: "GLOVES",
    sortOrder: 0,
  });
  const gauze = await insertClosetItem(database, {
    closetId: closet.id,
    catalogItemId: "GAUZE",
    sortOrder: 1,
  });
  const client = await createClient(database, user, overrides);

  async function submitCount(
    quantities: Record<string, number | null>,
    submittedAt?: string,
  ): Promise<{ sessionId: string; lastCountedAt: string }> {
    const request = buildCountRequest(closet.id, quantities, { submittedAt });
    const { body } = await client.post("/sessions").send(request).expect(201);
    return body;
  }

  async function insertGlovesOrder({ createdAt, status = "approved", ...line }: OrderValues) {
    const orderId = randomUUID();
    await database.insert(orders).values({
      id: orderId,
      accountId: user.accountId,
      closetId: closet.id,
      createdBy: user.id,
      status,
      currency: "USD",
      createdAt: new Date(createdAt),
    });
    await database.insert(orderLines).values({ ...GLOVES_ORDER_LINE, ...line, orderId });
  }

  return { client, user, closet, gloves, gauze, submitCount, insertGlovesOrder };
}
