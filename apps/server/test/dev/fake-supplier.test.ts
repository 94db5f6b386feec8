import supertest from "supertest";
import { expect, test } from "vitest";

import { createFakeSupplier } from "../../dev/supplier/fake-supplier.ts";
import { parseConfirmationRequest } from "../../src/cxml/confirmation-request.ts";
import { createCxmlErp } from "../../src/cxml/cxml-erp.ts";
import { createCxmlStorefront } from "../../src/cxml/cxml-storefront.ts";
import { getCountReport } from "../../src/erp/count-report.ts";
import { createClient } from "../support/app.ts";
import { buildCountRequest } from "../support/builders.ts";
import { buildEndpoint, startCxmlReceiver, startHttpServer } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, insertOrderingData } from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

async function setUpSupplier() {
  const { admin, closet } = await insertOrderingData(database);
  const { endpoint, documents } = await startCxmlReceiver();
  const { url } = await startHttpServer(createFakeSupplier(endpoint));
  const client = await createClient(database, admin, {
    storefront: createCxmlStorefront(buildEndpoint(`${url}/storefront`)),
  });
  const getPage = async () => (await supertest(url).get("/")).text;

  /** Gauze costs 0.10. */
  async function orderGauze(quantity: number) {
    return (await client.post("/orders").send(buildOrderRequest(closet.id, { GAUZE: quantity })))
      .body;
  }
  async function pressButton(label: string): Promise<void> {
    const [, path = ""] =
      new RegExp(`formaction="([^"]+)"[^>]*>${label}`).exec(await getPage()) ?? [];
    await supertest(url).post(path).expect(303);
  }
  const listConfirmations = () => documents.map(parseConfirmationRequest);
  return { url, client, closet, getPage, orderGauze, pressButton, listConfirmations };
}

test("confirms an order of 500.00 by itself", async () => {
  const { orderGauze, listConfirmations } = await setUpSupplier();

  const order = await orderGauze(5_000);

  await expect
    .poll(listConfirmations, { timeout: 10_000 })
    .toMatchObject([{ orderId: order.id, confirmation: { defaultDecision: "accepted" } }]);
});

test("holds an order above 500.00 for approval", async () => {
  const { orderGauze } = await setUpSupplier();

  expect(await orderGauze(5_001)).toMatchObject({ total: "500.10", status: "pending_approval" });
});

test.each([
  ["Approve", "accepted"],
  ["Reject", "rejected"],
])("the %s button confirms a held order as %s", async (label, defaultDecision) => {
  const { orderGauze, pressButton, listConfirmations } = await setUpSupplier();
  const order = await orderGauze(5_001);

  await pressButton(label);

  expect(listConfirmations()).toMatchObject([
    { orderId: order.id, confirmation: { defaultDecision } },
  ]);
});

test("shows a count that the ERP received", async () => {
  const { url, client, closet, getPage } = await setUpSupplier();
  const count = buildCountRequest(closet.id, { GLOVES: 4, GAUZE: 7 });
  await client.post("/sessions").send(count).expect(201);

  await createCxmlErp(buildEndpoint(`${url}/erp`)).sendCountReport(
    await getCountReport(database, count.sessionId),
  );

  expect(await getPage()).toContain("2 counted");
});
