import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { getElement } from "../../src/cxml/xml-reader.ts";
import { getOnlyRow } from "../../src/db/rows.ts";
import { catalogItems } from "../../src/db/schema/catalog.ts";
import { closets } from "../../src/db/schema/closets.ts";
import { orders } from "../../src/db/schema/orders.ts";
import { createClient } from "../support/app.ts";
import {
  buildCountRequest,
  insertCatalogItem,
  insertCloset,
  insertUser,
} from "../support/builders.ts";
import { respondWithStatus } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, confirmOrder, setUpOrdering } from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

test("acceptance check 9: a counter's order is refused with 403", async () => {
  const { admin, closet, storefront, receiver } = await setUpOrdering(database);
  const counter = await insertUser(database, { accountId: admin.accountId, role: "counter" });
  const client = await createClient(database, counter, { storefront });

  const response = await client.post("/orders").send(buildOrderRequest(closet.id));

  expect(response.status).toBe(403);
  expect(response.body.message).toBe("Your role cannot do this");
  expect(receiver.documents).toHaveLength(0);
});

test("acceptance check 12: an order that the storefront holds is pending approval", async () => {
  const { client, closet } = await setUpOrdering(database, respondWithStatus(201));

  const response = await client.post("/orders").send(buildOrderRequest(closet.id));

  expect(response.body).toMatchObject({
    status: "pending_approval",
    acknowledgedAt: expect.any(String),
  });
});

test("returns the new order with its lines and total", async () => {
  const { client, closet, admin } = await setUpOrdering(database);
  const request = buildOrderRequest(closet.id, { GLOVES: 20, GAUZE: 3 });

  const response = await client.post("/orders").send({ ...request, purchaseOrderNumber: "PO-7" });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    id: request.orderId,
    closetName: closet.name,
    createdByName: admin.displayName,
    purchaseOrderNumber: "PO-7",
    currency: "USD",
    total: "175.30",
    lines: [
      { catalogItemId: "GLOVES", quantity: 20, unitPrice: "8.75" },
      { catalogItemId: "GAUZE", quantity: 3, unitPrice: "0.10" },
    ],
  });
});

test("sends 4 packs of 10 to the storefront as 40 of the item's unit", async () => {
  const { client, closet, receiver } = await setUpOrdering(database);
  await insertCatalogItem(database, { id: "SYRINGE", unitOfMeasure: "EA", packSize: 10 });

  await client.post("/orders").send(buildOrderRequest(closet.id, { SYRINGE: 40 }));

  const item = getElement(getOnlyRow(receiver.documents), "Request/OrderRequest/ItemOut");
  expect(item.attributes.quantity).toBe("40");
  expect(getElement(item, "ItemDetail/UnitOfMeasure").text).toBe("EA");
});

test("keeps a line's unit, pack size and price after the catalog changes", async () => {
  const { client, closet } = await setUpOrdering(database);
  const request = buildOrderRequest(closet.id, { GLOVES: 10 });
  await client.post("/orders").send(request);

  await database.update(catalogItems).set({ unitOfMeasure: "CS", packSize: 4, unitPrice: "99" });

  const response = await client.get(`/orders/${request.orderId}`);
  expect(response.body.lines).toMatchObject([
    { unitOfMeasure: "BX", packSize: 10, unitPrice: "8.75" },
  ]);
});

describe("a refused order", () => {
  test.each([
    { cause: "a partial pack", itemId: "GLOVES", quantity: 15, message: "ships in packs of 10" },
    { cause: "a discontinued item", itemId: "OLD", quantity: 1, message: "(OLD) is discontinued" },
    { cause: "an unknown item", itemId: "NEW", quantity: 1, message: "NEW is not in the catalog" },
    { cause: "a quantity of 0", itemId: "GLOVES", quantity: 0, message: "lines[1].quantity" },
  ])("with $cause gets 400 and is not stored", async ({ itemId, quantity, message }) => {
    const { client, closet } = await setUpOrdering(database);
    await insertCatalogItem(database, { id: "OLD", active: false });

    const response = await client
      .post("/orders")
      .send(buildOrderRequest(closet.id, { GAUZE: 1, [itemId]: quantity }));

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(message);
    expect(await database.$count(orders)).toBe(0);
  });

  test("without a storefront gets 503 and is not stored", async () => {
    const { admin, closet } = await setUpOrdering(database);
    const client = await createClient(database, admin, { storefront: null });

    const response = await client.post("/orders").send(buildOrderRequest(closet.id));

    expect(response.status).toBe(503);
    expect(response.body.code).toBe("storefront_unavailable");
    expect(await database.$count(orders)).toBe(0);
  });

  test("for a deactivated closet gets 404", async () => {
    const { client, closet } = await setUpOrdering(database);
    await database.update(closets).set({ active: false });

    const response = await client.post("/orders").send(buildOrderRequest(closet.id));

    expect(response.status).toBe(404);
  });

  test("for another closet's count gets 404", async () => {
    const { client, closet } = await setUpOrdering(database);
    const otherCloset = await insertCloset(database, { accountId: closet.accountId });
    const count = buildCountRequest(otherCloset.id, { GLOVES: 0 });
    await client.post("/sessions").send(count).expect(201);

    const response = await client
      .post("/orders")
      .send({ ...buildOrderRequest(closet.id), sessionId: count.sessionId });

    expect(response.status).toBe(404);
  });
});

describe("a repeated orderId", () => {
  test("returns the same order and reaches the storefront once", async () => {
    const { client, closet, receiver } = await setUpOrdering(database);
    const request = buildOrderRequest(closet.id);
    const firstResponse = await client.post("/orders").send(request);

    const secondResponse = await client.post("/orders").send(request);

    expect(secondResponse.status).toBe(200);
    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(receiver.documents).toHaveLength(1);
  });

  test("is recognized before the rule that the closet must exist", async () => {
    const { client, closet } = await setUpOrdering(database);
    const request = buildOrderRequest(closet.id);
    await client.post("/orders").send(request);

    await client
      .post("/orders")
      .send({ ...request, closetId: randomUUID() })
      .expect(200);
  });

  test("does not resend an unacknowledged order", async () => {
    const { client, closet, receiver } = await setUpOrdering(database, respondWithStatus(500));
    const request = buildOrderRequest(closet.id);
    await client.post("/orders").send(request);

    await client.post("/orders").send(request);

    expect(receiver.documents).toHaveLength(1);
  });

  test("returns the order although its item was since discontinued", async () => {
    const { client, closet } = await setUpOrdering(database);
    const request = buildOrderRequest(closet.id, { GLOVES: 10 });
    await client.post("/orders").send(request);
    await database.update(catalogItems).set({ active: false }).where(eq(catalogItems.id, "GLOVES"));

    const response = await client.post("/orders").send(request);

    expect(response.status).toBe(200);
  });

  test("returns the order although the storefront was since disconnected", async () => {
    const { client, closet, admin } = await setUpOrdering(database);
    const request = buildOrderRequest(closet.id);
    await client.post("/orders").send(request);
    const laterClient = await createClient(database, admin, { storefront: null });

    const response = await laterClient.post("/orders").send(request);

    expect(response.status).toBe(200);
  });

  test("from another account gets 409 instead of the order", async () => {
    const { client, closet, storefront } = await setUpOrdering(database);
    const request = buildOrderRequest(closet.id);
    await client.post("/orders").send(request);
    const otherAdmin = await insertUser(database);
    const otherCloset = await insertCloset(database, { accountId: otherAdmin.accountId });
    const otherClient = await createClient(database, otherAdmin, { storefront });

    const response = await otherClient
      .post("/orders")
      .send({ ...request, closetId: otherCloset.id });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe("conflict");
  });
});

describe("a second order for one count", () => {
  async function placeFirstOrder(respond = respondWithStatus(200)) {
    const { client, closet } = await setUpOrdering(database, respond);
    const count = buildCountRequest(closet.id, { GLOVES: 0 });
    await client.post("/sessions").send(count).expect(201);
    const buildRequest = () => ({ ...buildOrderRequest(closet.id), sessionId: count.sessionId });
    const firstRequest = buildRequest();
    await client.post("/orders").send(firstRequest).expect(201);
    return { client, firstOrderId: firstRequest.orderId, secondRequest: buildRequest() };
  }

  test("gets 409 while the first is open", async () => {
    const { client, secondRequest } = await placeFirstOrder();

    const response = await client.post("/orders").send(secondRequest);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe("order_already_placed");
  });

  test("is placed with allowAdditionalOrder", async () => {
    const { client, secondRequest } = await placeFirstOrder();

    const response = await client
      .post("/orders")
      .send({ ...secondRequest, allowAdditionalOrder: true });

    expect(response.status).toBe(201);
  });

  test("is placed after the first failed", async () => {
    const { client, secondRequest } = await placeFirstOrder(respondWithStatus(400));

    const response = await client.post("/orders").send(secondRequest);

    expect(response.status).toBe(201);
  });

  test("is placed after the first was rejected", async () => {
    const { client, firstOrderId, secondRequest } = await placeFirstOrder();
    await confirmOrder(database, firstOrderId, { type: "reject" });

    const response = await client.post("/orders").send(secondRequest);

    expect(response.status).toBe(201);
  });
});
