import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { closets } from "../../src/db/schema/closets.ts";
import { orders } from "../../src/db/schema/orders.ts";
import type { Order } from "../../src/orders/schemas.ts";
import { createClient } from "../support/app.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, confirmOrder, setUpOrdering } from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

async function setUpCloset({ countedOn, today }: { countedOn: string; today: string }) {
  const { admin, closet, storefront } = await setUpOrdering(database);
  await database.update(closets).set({ lastCountedAt: new Date(countedOn) });
  const client = await createClient(database, admin, {
    storefront,
    getCurrentTime: () => new Date(today),
  });

  async function placeOrder(
    placedOn: string,
    status: Order["status"],
    quantities: Record<string, number> = { GLOVES: 10 },
  ) {
    const request = buildOrderRequest(closet.id, quantities);
    await client.post("/orders").send(request).expect(201);
    await database
      .update(orders)
      .set({ status, createdAt: new Date(placedOn) })
      .where(eq(orders.id, request.orderId));
    return request.orderId;
  }
  const listOrderedItems = async () =>
    (await client.get(`/closets/${closet.id}/ordered-items`)).body.items;
  return { placeOrder, listOrderedItems };
}

test.each([
  { status: "approved", placedOn: "2027-01-24", countedOn: "2027-01-30", isOpen: true },
  { status: "approved", placedOn: "2027-01-23", countedOn: "2027-01-30", isOpen: false },
  { status: "approved", placedOn: "2027-01-02", countedOn: "2027-01-01", isOpen: true },
  { status: "pending_approval", placedOn: "2027-01-02", countedOn: "2027-01-30", isOpen: true },
] as const)(
  "on 31 January, $status from $placedOn with a count on $countedOn has isOpen $isOpen",
  async ({ status, placedOn, countedOn, isOpen }) => {
    const { placeOrder, listOrderedItems } = await setUpCloset({ countedOn, today: "2027-01-31" });

    const orderId = await placeOrder(placedOn, status);

    expect(await listOrderedItems()).toMatchObject([{ orderId, status, isOpen }]);
  },
);

test.each(["rejected", "failed"] as const)("omits a %s order", async (status) => {
  const { placeOrder, listOrderedItems } = await setUpCloset({
    countedOn: "2027-01-30",
    today: "2027-01-31",
  });

  await placeOrder("2027-01-31", status);

  expect(await listOrderedItems()).toEqual([]);
});

test("omits a rejected line", async () => {
  const { placeOrder, listOrderedItems } = await setUpCloset({
    countedOn: "2027-01-30",
    today: "2027-01-31",
  });
  const orderId = await placeOrder("2027-01-31", "sent", { GLOVES: 10, GAUZE: 3 });

  await confirmOrder(database, orderId, { type: "except", lines: { 1: ["reject"] } });

  expect(await listOrderedItems()).toMatchObject([{ catalogItemId: "GAUZE", quantity: 3 }]);
});

test("lists an item's newest line and its open lines, newest first", async () => {
  const { placeOrder, listOrderedItems } = await setUpCloset({
    countedOn: "2027-01-30",
    today: "2027-01-31",
  });

  const openOrderId = await placeOrder("2027-01-01", "pending_approval");
  await placeOrder("2027-01-05", "approved");
  const newestOrderId = await placeOrder("2027-01-10", "approved");

  expect(await listOrderedItems()).toMatchObject([
    { orderId: newestOrderId },
    { orderId: openOrderId },
  ]);
});
