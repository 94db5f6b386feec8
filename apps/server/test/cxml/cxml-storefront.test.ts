import { expect, test } from "vitest";

import { getOnlyRow } from "../../src/db/rows.ts";
import { orders } from "../../src/db/schema/orders.ts";
import { buildResponse, SHARED_SECRET } from "../support/cxml-documents.ts";
import { type Responder, respondWithStatus, startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, confirmOrder, setUpOrdering } from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

async function placeOrder(respond: Responder, timeoutMs?: number) {
  const { client, closet } = await setUpOrdering(database, respond, timeoutMs);
  const response = await client.post("/orders").send(buildOrderRequest(closet.id)).expect(201);
  return response.body;
}

test("cXML status 200 acknowledges the order", async () => {
  const order = await placeOrder(respondWithStatus(200));

  expect(order).toMatchObject({ status: "sent", acknowledgedAt: expect.any(String) });
});

test.each([200, 400, 500])(
  "a cXML 4xx under HTTP %i fails the order with the reason",
  async (httpStatus) => {
    const order = await placeOrder(respondWithStatus(406, "Account is on credit hold", httpStatus));

    expect(order).toMatchObject({ status: "failed", statusReason: "Account is on credit hold" });
  },
);

test("a reason that quotes the shared secret is redacted", async () => {
  const order = await placeOrder(respondWithStatus(401, `Unknown credential ${SHARED_SECRET}`));

  expect(order.statusReason).toBe("Unknown credential [redacted]");
});

test("a refused connection fails the order", async () => {
  const { client, closet, receiver } = await setUpOrdering(database);
  receiver.close();

  const response = await client.post("/orders").send(buildOrderRequest(closet.id));

  expect(response.body).toMatchObject({
    status: "failed",
    statusReason: "The storefront could not be reached.",
  });
});

test.each<[string, Responder]>([
  ["a cXML 5xx", respondWithStatus(500)],
  ["a reset connection", (response) => response.socket?.resetAndDestroy()],
  ["an empty reply", (response) => response.end()],
  ["a proxy's HTML error", (response) => response.writeHead(404).end("<html>Not found</html>")],
  ["a truncated reply", (response) => response.end(buildResponse(200).slice(0, -5))],
  ["a reply above 1 MB", respondWithStatus(200, "x".repeat(1_000_000))],
])("%s leaves the order unacknowledged", async (_event, respond) => {
  const order = await placeOrder(respond);

  expect(order).toMatchObject({ status: "sent", acknowledgedAt: null, statusReason: null });
});

test.each<[string, Responder]>([
  ["before the reply", () => {}],
  ["during the reply", (response) => response.write("<cXML>")],
])("a timeout %s leaves the order unacknowledged", async (_phase, respond) => {
  const order = await placeOrder(respond, 200);

  expect(order).toMatchObject({ status: "sent", acknowledgedAt: null });
});

test("a redirect is not followed", async () => {
  const target = await startCxmlReceiver();

  await placeOrder((response) => response.writeHead(307, { location: target.endpoint.url }).end());

  expect(target.documents).toHaveLength(0);
});

test.each([200, 201, 400])(
  "cXML status %i does not overwrite a confirmation that arrived first",
  async (cxmlStatus) => {
    const order = await placeOrder(async (response) => {
      const { id } = getOnlyRow(await database.select().from(orders));
      await confirmOrder(database, id, { type: "accept" });
      respondWithStatus(cxmlStatus)(response);
    });

    expect(order).toMatchObject({ status: "approved", statusReason: null });
  },
);
