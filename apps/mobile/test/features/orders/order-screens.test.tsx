import { screen } from "@testing-library/react-native";

import type { Order } from "@/api/generated/model";

import { ADMIN } from "../../fakes/server/fake-database";
import { buildOrder, buildOrderLine } from "../../support/builders";
import { COUNTED_CLOSET_OPTIONS } from "../../support/order-data";
import { type AppOptions, restartApp, startApp } from "../../support/render-app";
import { openTab, pressButton, pullToRefresh } from "../../support/screen-actions";
import {
  CLOSET,
  CLOSET_URL,
  FORBIDDEN_ERROR,
  GAUZE,
  GLOVES,
  ICU_CLOSET,
  SERVER_ERROR,
} from "../../support/screen-data";
import { getButton, getHeading, listTexts, queryButton } from "../../support/screen-queries";

function openOrders(options?: AppOptions) {
  return startApp({ user: ADMIN, url: "/orders", ...options });
}

describe("Orders", () => {
  test("says so when there is no order", async () => {
    await openOrders();

    expect(getHeading("No orders yet")).toBeOnTheScreen();
  });

  test("moves a closet from Needs ordering to the past orders once it is ordered", async () => {
    await openOrders(COUNTED_CLOSET_OPTIONS);

    await pressButton(/^3 West Med Room .* Review order$/);
    await pressButton("Submit order");
    await pressButton("Back");

    expect(getButton(/3 West/)).toHaveAccessibleName(
      "3 West Med Room Today · 1 item · $255.00 Sent",
    );
  });

  test("refreshes the statuses when the tab regains the focus", async () => {
    const phone = await openOrders({ orders: [buildOrder({ status: "pending_approval" })] });
    await openTab("Closets");
    phone.server.database.orders = [buildOrder({ status: "approved" })];

    await openTab("Orders");

    expect(getButton(/^3 West Med Room .* Approved$/)).toBeOnTheScreen();
  });

  test("says that the statuses may be out of date after a failed refresh", async () => {
    const phone = await openOrders({ orders: [buildOrder()] });
    phone.server.failNextRequest("listOrders", SERVER_ERROR);

    await pullToRefresh();

    expect(getButton(/^Couldn't refresh/)).toBeOnTheScreen();
  });

  test("lists a closet whose order has an unknown result", async () => {
    const phone = await openOrders(COUNTED_CLOSET_OPTIONS);
    phone.server.failNextRequest("placeOrder", "lostReply");
    await pressButton(/^3 West Med Room .* Review order$/);
    await pressButton("Submit order");

    await restartApp(phone, "/orders");

    expect(getButton(/^3 West Med Room .* Order result unknown/)).toBeOnTheScreen();
  });

  test("loads the following pages", async () => {
    const orders = [buildOrder({ id: "order-2" }), buildOrder({ id: "order-1" })];

    await openOrders({ orders, pageSize: 1 });

    expect(screen.getAllByRole("button", { name: /^3 West Med Room/ })).toHaveLength(2);
  });

  test("lists only one closet's orders when opened from that closet", async () => {
    const orders = [
      buildOrder({ id: "order-2", closetId: ICU_CLOSET.id, total: "20.00" }),
      buildOrder({ id: "order-1", closetId: CLOSET.id, total: "10.00" }),
    ];
    await startApp({ user: ADMIN, url: CLOSET_URL, orders });

    await pressButton(/^Orders/);

    expect(listTexts(/\$/)).toEqual(["1 item · $10.00"]);
  });

  test("shows the role message after a 403", async () => {
    const phone = await startApp({ user: ADMIN });
    phone.server.failRequests("listOrders", FORBIDDEN_ERROR);

    await openTab("Orders");

    expect(screen.getByText("Your role cannot do this")).toBeOnTheScreen();
  });
});

describe("Order Detail", () => {
  function openOrder(order: Order) {
    return startApp({ user: ADMIN, url: `/orders/${order.id}`, orders: [order] });
  }

  test("shows a rejection and its reason after a pull to refresh", async () => {
    const phone = await openOrder(buildOrder({ status: "pending_approval" }));
    phone.server.database.orders = [
      buildOrder({ status: "rejected", statusReason: "Over budget" }),
    ];

    await pullToRefresh();

    expect(screen.getByText("Rejected")).toBeOnTheScreen();
    expect(screen.getByText("Over budget")).toBeOnTheScreen();
  });

  test("names the rejected lines of an approved order", async () => {
    const lines = [
      buildOrderLine({ catalogItemId: GLOVES.id, description: "Gloves" }),
      buildOrderLine({ catalogItemId: GAUZE.id, description: "Gauze", rejected: true }),
    ];

    await openOrder(buildOrder({ status: "approved", lines }));

    expect(listTexts(/^(1 item|Gloves|Gauze)/)).toEqual([
      "1 item rejected",
      "Gauze",
      "1 item",
      "Gloves",
    ]);
  });

  test("does not offer to submit an unacknowledged order again", async () => {
    await openOrder(buildOrder({ status: "sent", acknowledgedAt: null }));

    expect(screen.getByText("Awaiting confirmation")).toBeOnTheScreen();
    expect(queryButton(/submit again/)).toBeNull();
  });

  test("submits a failed order again as a new order with the same lines and PO number", async () => {
    const lines = [buildOrderLine({ quantity: 18 })];
    const phone = await openOrder(
      buildOrder({ status: "failed", purchaseOrderNumber: "PO-77", lines }),
    );

    await pressButton("Review and submit again");
    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([
      { status: "sent", purchaseOrderNumber: "PO-77", lines: [{ quantity: 18 }] },
      { status: "failed" },
    ]);
  });
});
