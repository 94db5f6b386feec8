import { randomUUID } from "node:crypto";

import { createCxmlStorefront } from "../../src/cxml/cxml-storefront.ts";
import { getElement, parseDocument } from "../../src/cxml/xml-reader.ts";
import type { PooledDatabase } from "../../src/db/database.ts";
import { createAnonymousClient, createClient } from "./app.ts";
import { insertCatalogItem, insertCloset, insertUser } from "./builders.ts";
import { buildConfirmation, type ConfirmationOptions, SHARED_SECRET } from "./cxml-documents.ts";
import { type Responder, startCxmlReceiver } from "./cxml-receiver.ts";

/** Builds a POST /orders body. `quantities` maps catalogItemId to quantity. */
export function buildOrderRequest(
  closetId: string,
  quantities: Record<string, number> = { GLOVES: 10, GAUZE: 1 },
) {
  const lines = Object.entries(quantities).map(([catalogItemId, quantity]) => ({
    catalogItemId,
    quantity,
  }));
  return { orderId: randomUUID(), closetId, lines };
}

/** Inserts an admin, a closet of the admin's account, and the items GLOVES and GAUZE. */
export async function insertOrderingData(database: PooledDatabase) {
  const admin = await insertUser(database);
  const closet = await insertCloset(database, { accountId: admin.accountId });
  await insertCatalogItem(database, { id: "GLOVES", packSize: 10, unitPrice: "8.75" });
  await insertCatalogItem(database, {
    id: "GAUZE",
    description: "Gauze pad",
    unitOfMeasure: "EA",
    unitPrice: "0.10",
  });
  return { admin, closet };
}

/** As `insertOrderingData`, with the admin's client of an app that orders over HTTP. */
export async function setUpOrdering(
  database: PooledDatabase,
  respond?: Responder,
  timeoutMs?: number,
) {
  const { admin, closet } = await insertOrderingData(database);
  const receiver = await startCxmlReceiver(respond);
  const storefront = createCxmlStorefront({ ...receiver.endpoint, timeoutMs });
  const client = await createClient(database, admin, { storefront });
  return { admin, closet, receiver, storefront, client };
}

/** Posts to /cxml and returns the code and text of the reply's Status element. */
export async function postCxml(
  database: PooledDatabase,
  document: string | Buffer,
  contentType = "text/xml",
) {
  const { text } = await createAnonymousClient(database, { storefrontSharedSecret: SHARED_SECRET })
    .post("/cxml")
    .set("Content-Type", contentType)
    .send(document)
    .expect(200);
  const status = getElement(parseDocument(Buffer.from(text)), "Response/Status");
  return { code: Number(status.attributes.code), detail: status.text };
}

export function confirmOrder(
  database: PooledDatabase,
  orderId: string,
  options?: ConfirmationOptions,
) {
  return postCxml(database, buildConfirmation(orderId, options));
}
