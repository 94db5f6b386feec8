import { ApiError, NetworkError } from "@/api/errors";

import { ADMIN } from "../../fakes/server/fake-database";
import type { Fault } from "../../fakes/server/fake-transport";
import { CLOSET, GLOVES, startSignedInApp, type TestApp } from "../test-app";

function orderGloves(app: TestApp, quantity: number) {
  return app.scope.placeOrder({ closetId: CLOSET.id, lines: [{ catalogItem: GLOVES, quantity }] });
}

function listUnresolvedOrders(app: TestApp) {
  return app.scope.unresolvedOrders.store.getState().records;
}

async function startAppAfterFailedOrder(quantity: number, fault: Fault) {
  const app = await startSignedInApp({ user: ADMIN });
  app.server.failNextRequest("placeOrder", fault);
  await Promise.allSettled([orderGloves(app, quantity)]);
  return app;
}

test("sends the quantity in units and returns the storefront's status", async () => {
  const app = await startSignedInApp({ user: ADMIN, requiresApproval: true });

  const order = await orderGloves(app, 30);

  expect(order).toMatchObject({
    status: "pending_approval",
    lines: [{ catalogItemId: GLOVES.id, quantity: 30 }],
  });
});

test("places a later order for the same closet as a new order", async () => {
  const app = await startSignedInApp({ user: ADMIN });
  await orderGloves(app, 30);

  await orderGloves(app, 12);

  expect(app.server.database.orders).toHaveLength(2);
});

test("places one order for a double tap", async () => {
  const app = await startSignedInApp({ user: ADMIN });

  await Promise.all([orderGloves(app, 30), orderGloves(app, 30)]);

  expect(app.server.database.orders).toHaveLength(1);
});

test("fails at once offline and queues nothing", async () => {
  const app = await startSignedInApp({ user: ADMIN });
  await app.setNetworkType("none");

  await expect(orderGloves(app, 30)).rejects.toThrow(NetworkError);

  expect(listUnresolvedOrders(app)).toEqual([]);
});

test("fails at once when the previous request did not reach the server", async () => {
  const app = await startSignedInApp({ user: ADMIN });
  app.server.failRequests("all", new NetworkError("Timeout"));
  await app.refreshClosets();

  await expect(orderGloves(app, 30)).rejects.toThrow(NetworkError);

  expect(listUnresolvedOrders(app)).toEqual([]);
});

test("does not send an order that it cannot store", async () => {
  const app = await startSignedInApp({ user: ADMIN });
  app.storage.capacity = 0;

  await expect(orderGloves(app, 30)).rejects.toThrow("full");

  expect(app.server.requests).not.toContain("placeOrder");
});

test.each<[string, Fault]>([
  ["a lost reply", "lostReply"],
  ["a 500", new ApiError(500, "internal_error", "Internal error")],
])("keeps the order unresolved across a restart after %s", async (_, fault) => {
  const app = await startAppAfterFailedOrder(30, fault);

  await app.restart();

  expect(listUnresolvedOrders(app)).toMatchObject([
    { lines: [{ catalogItem: GLOVES, quantity: 30 }] },
  ]);
});

test("sends the unresolved order again, whatever lines it is given", async () => {
  const app = await startAppAfterFailedOrder(30, "lostReply");

  await orderGloves(app, 60);

  expect(app.server.database.orders).toMatchObject([{ lines: [{ quantity: 30 }] }]);
  expect(listUnresolvedOrders(app)).toEqual([]);
});

test.each([
  new ApiError(409, "order_already_placed", "This count already has an open order"),
  new ApiError(503, "storefront_unavailable", "Ordering is not set up"),
])("unlocks the lines after the refusal $code", async (refusal) => {
  const app = await startAppAfterFailedOrder(30, refusal);

  expect(listUnresolvedOrders(app)).toEqual([]);
});
