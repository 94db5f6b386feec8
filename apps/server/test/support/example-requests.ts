import type { PooledDatabase } from "../../src/db/database.ts";
import type { Operation, OperationInput } from "./api-operations.ts";
import { buildCountRequest, insertClosetItem } from "./builders.ts";
import { buildConfirmation } from "./cxml-documents.ts";
import { buildOrderRequest, setUpOrdering } from "./order-builders.ts";

/** Fills an account with every kind of record, and builds a valid input for each operation on it. */
export async function setUpExampleRequests(database: PooledDatabase) {
  const { admin, closet, client, storefront } = await setUpOrdering(database);
  const closetId = closet.id;
  const firstItem = await insertClosetItem(database, {
    closetId,
    catalogItemId: "GLOVES",
    sortOrder: 0,
  });
  const secondItem = await insertClosetItem(database, { closetId, sortOrder: 1 });
  const count = buildCountRequest(closetId, { GLOVES: 4 });
  const order = buildOrderRequest(closetId);
  await client.post("/sessions").send(count).expect(201);
  await client.post("/orders").send(order).expect(201);

  const credentials = { email: admin.email, password: "example-password" };
  const inputsByOperationId: Record<string, OperationInput> = {
    signIn: { body: credentials },
    refreshAuthSession: { body: { refreshToken: "example-token" } },
    signOut: { body: { refreshToken: "example-token" } },
    setPassword: { body: { ...credentials, invitationCode: "example-code" } },
    listClosets: { query: { knownVersion: "1" } },
    listClosetItems: { pathParameter: closetId },
    listClosetItemBatch: { query: { closetIds: closetId } },
    linkItem: { pathParameter: closetId, body: { catalogItemId: "GAUZE", par: 1, max: 2 } },
    updateParLevels: { pathParameter: firstItem.id, body: { par: 1, max: 2 } },
    unlinkItem: { pathParameter: firstItem.id },
    saveSequence: {
      pathParameter: closetId,
      body: { closetItemIds: [secondItem.id, firstItem.id] },
    },
    submitCount: { body: buildCountRequest(closetId, { GLOVES: 5 }) },
    listCounts: { pathParameter: closetId },
    listItemHistory: { pathParameter: closetId },
    searchCatalog: { query: { q: "gloves" } },
    getCatalogItemByCode: { pathParameter: "GLOVES" },
    getCatalogVersion: {},
    getCatalogPage: {},
    placeOrder: {
      body: {
        ...buildOrderRequest(closetId),
        sessionId: count.sessionId,
        purchaseOrderNumber: "PO-7",
        allowAdditionalOrder: true,
      },
    },
    listOrders: {},
    getOrder: { pathParameter: order.orderId },
    listOrderedItems: { pathParameter: closetId },
    receiveConfirmation: {
      contentType: "text/xml",
      body: buildConfirmation(order.orderId, { type: "except", lines: { 1: ["reject"] } }),
    },
    getHealth: {},
  };

  function getExampleInput(operation: Operation): OperationInput {
    const input = inputsByOperationId[operation.id];
    if (!input) throw new Error(`inputsByOperationId has no entry for "${operation.id}"`);
    return input;
  }
  const recordIds = [
    admin.accountId,
    admin.id,
    closetId,
    firstItem.id,
    count.sessionId,
    order.orderId,
  ];
  return { admin, closet, client, storefront, recordIds, getExampleInput };
}
