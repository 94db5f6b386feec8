import { randomUUID } from "node:crypto";
import type { ServerResponse } from "node:http";

import { afterEach, expect, test, vi } from "vitest";

import type { CxmlEndpoint } from "../../src/cxml/client.ts";
import { orders } from "../../src/db/schema/orders.ts";
import { registerOrderCommands } from "../../src/orders/commands.ts";
import { respondWithStatus } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, confirmOrder, setUpOrdering } from "../support/order-builders.ts";
import { runCommand } from "../support/run-command.ts";

const { database } = await setUpTestDatabase();

afterEach(() => vi.unstubAllEnvs());

const runOrdersCommand = (commandLine: string) =>
  runCommand(database, registerOrderCommands, `orders ${commandLine}`);

function stubStorefrontSettings({ url, sharedSecret }: CxmlEndpoint): void {
  vi.stubEnv("STOREFRONT_URL", url);
  vi.stubEnv("STOREFRONT_SHARED_SECRET", sharedSecret);
}

/** The storefront answers the first order with cXML 500, and later ones with `laterStatus`. */
async function setUpUnacknowledgedOrder(laterStatus: number) {
  const respond = vi
    .fn(respondWithStatus(laterStatus))
    .mockImplementationOnce(respondWithStatus(500));
  const { client, closet, receiver } = await setUpOrdering(database, respond);
  stubStorefrontSettings(receiver.endpoint);
  const placeOrder = async () =>
    (await client.post("/orders").send(buildOrderRequest(closet.id))).body;
  const orderId: string = (await placeOrder()).id;
  const getOrder = async () => (await client.get(`/orders/${orderId}`)).body;
  return { orderId, documents: receiver.documents, placeOrder, getOrder };
}

test("unacknowledged lists only the orders that the storefront did not acknowledge", async () => {
  const { orderId, placeOrder } = await setUpUnacknowledgedOrder(200);
  await placeOrder();

  expect(await runOrdersCommand("unacknowledged")).toEqual([expect.stringContaining(orderId)]);
});

test("resend repeats the original payloadID and timestamp", async () => {
  const { orderId, documents } = await setUpUnacknowledgedOrder(200);

  await runOrdersCommand(`resend ${orderId}`);

  expect(documents).toHaveLength(2);
  expect(documents[1]?.attributes).toEqual(documents[0]?.attributes);
});

test("resend records the storefront's reply", async () => {
  const { orderId, getOrder } = await setUpUnacknowledgedOrder(201);

  await runOrdersCommand(`resend ${orderId}`);

  expect(await getOrder()).toMatchObject({ status: "pending_approval" });
});

test("a refused resend does not fail the order, whose first attempt may have arrived", async () => {
  const { orderId, getOrder } = await setUpUnacknowledgedOrder(409);

  await expect(runOrdersCommand(`resend ${orderId}`)).rejects.toThrow("still unacknowledged");

  expect(await getOrder()).toMatchObject({ status: "sent", acknowledgedAt: null });
});

test("resend does not send an order that was since confirmed", async () => {
  const { orderId, documents } = await setUpUnacknowledgedOrder(200);
  await confirmOrder(database, orderId);

  await expect(runOrdersCommand(`resend ${orderId}`)).rejects.toThrow("No unacknowledged order");

  expect(documents).toHaveLength(1);
});

test("resend refuses an order whose first storefront call is still running", async () => {
  const openResponses: ServerResponse[] = [];
  const { client, closet, receiver } = await setUpOrdering(database, (response) =>
    openResponses.push(response),
  );
  stubStorefrontSettings(receiver.endpoint);
  const request = buildOrderRequest(closet.id);
  const placedOrder = Promise.resolve(client.post("/orders").send(request));
  await expect.poll(() => openResponses, { timeout: 10_000 }).toHaveLength(1);

  await expect(runOrdersCommand(`resend ${request.orderId}`)).rejects.toThrow("still being sent");

  openResponses[0]?.end();
  await placedOrder;
});

test("resend sends an order whose lease has expired after a crash", async () => {
  const { orderId, documents } = await setUpUnacknowledgedOrder(200);
  await database.update(orders).set({ sendLeaseExpiresAt: new Date() });

  await runOrdersCommand(`resend ${orderId}`);

  expect(documents).toHaveLength(2);
});

test("resend names a malformed id", async () => {
  await expect(runOrdersCommand("resend PO-7")).rejects.toThrow(
    'id must be a UUID, received "PO-7"',
  );
});

test("resend requires STOREFRONT_URL", async () => {
  vi.stubEnv("STOREFRONT_URL", "");

  await expect(runOrdersCommand(`resend ${randomUUID()}`)).rejects.toThrow(
    "STOREFRONT_URL is required",
  );
});
