import { screen } from "@testing-library/react-native";

import { ApiError, NetworkError } from "@/api/errors";

import { actAndFlush } from "../../support/act-and-flush";
import { buildOrder, buildOrderLine } from "../../support/builders";
import { LAST_SESSION_ID, openOrderReview, ORDER_REVIEW_URL } from "../../support/order-data";
import { restartApp } from "../../support/render-app";
import { fillField, pressButton, setNetworkType } from "../../support/screen-actions";
import { FORBIDDEN_ERROR, GLOVES, TAPE } from "../../support/screen-data";
import { getButton, getHeading, queryButton } from "../../support/screen-queries";

describe("an item that is already on order", () => {
  const openOrder = buildOrder({
    sessionId: LAST_SESSION_ID,
    status: "pending_approval",
    createdAt: "2027-01-11T15:00:00.000Z",
    lines: [buildOrderLine({ catalogItemId: GLOVES.id, quantity: 30 })],
  });

  test("is marked", async () => {
    await openOrderReview({ orders: [openOrder] });

    expect(screen.getByText("30 ordered Jan 11 · pending approval")).toBeOnTheScreen();
  });

  test("is ordered again after one confirmation", async () => {
    const phone = await openOrderReview({ orders: [openOrder] });

    await pressButton("Submit order");
    await pressButton("Order again");

    expect(phone.server.database.orders).toHaveLength(2);
  });

  test("is noticed when a colleague ordered it after the screen opened", async () => {
    const phone = await openOrderReview();
    phone.server.database.orders.push(openOrder);

    await pressButton("Submit order");

    expect(getHeading("1 item already on order")).toBeOnTheScreen();
    expect(phone.server.countRequests("placeOrder")).toBe(0);
  });
});

describe("submitting", () => {
  test("places a second order for one count only after its 409 is confirmed", async () => {
    const tapeLine = buildOrderLine({ catalogItemId: TAPE.id });
    const phone = await openOrderReview({
      orders: [buildOrder({ sessionId: LAST_SESSION_ID, lines: [tapeLine] })],
    });

    await pressButton("Submit order");
    expect(getHeading("This count already has an order")).toBeOnTheScreen();

    await pressButton("Order again");
    expect(phone.server.database.orders).toHaveLength(2);
  });

  test("fails at once offline, and queues nothing", async () => {
    const phone = await openOrderReview();
    await setNetworkType(phone, "none");

    await pressButton("Submit order");
    expect(screen.getByText("Connection required")).toBeOnTheScreen();

    await setNetworkType(phone, "wifi");
    expect(phone.server.countRequests("placeOrder")).toBe(0);
  });

  test("works on cellular although uploads are Wi-Fi only", async () => {
    const phone = await openOrderReview();
    await setNetworkType(phone, "cellular");

    await pressButton("Submit order");

    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  test("locks the lines while the open orders are checked", async () => {
    const phone = await openOrderReview();
    phone.server.delayReplies("listOrderedItems");

    await pressButton("Submit order");

    expect(screen.getByText("Checking what's already on order…")).toBeOnTheScreen();
    expect(queryButton("Increase Gloves")).toBeNull();
  });

  test("sends nothing when the screen is left while the open orders are checked", async () => {
    const phone = await openOrderReview();
    const releaseReplies = phone.server.delayReplies("listOrderedItems");
    await pressButton("Submit order");

    await pressButton("Back");
    await actAndFlush(releaseReplies);

    expect(phone.server.countRequests("placeOrder")).toBe(0);
  });

  test("ignores a second tap", async () => {
    const phone = await openOrderReview();
    const releaseReplies = phone.server.delayReplies("all");

    await pressButton("Submit order");
    await pressButton("Sending");
    await actAndFlush(releaseReplies);

    expect(phone.server.countRequests("placeOrder")).toBe(1);
  });

  test.each([
    [FORBIDDEN_ERROR, "Your role cannot do this"],
    [
      new ApiError(503, "storefront_unavailable", "Ordering is not set up"),
      "Ordering is not set up",
    ],
  ])("leaves the lines editable after %s", async (error, expectedMessage) => {
    const phone = await openOrderReview();
    phone.server.failNextRequest("placeOrder", error);

    await pressButton("Submit order");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton("Increase Gloves")).toBeOnTheScreen();
  });
});

describe("an unknown result", () => {
  test("locks the edited lines across a restart", async () => {
    const phone = await openOrderReview();
    phone.server.failNextRequest("placeOrder", new NetworkError("Timeout"));
    await fillField("Gloves", "12");
    await pressButton("Submit order");

    await restartApp(phone, ORDER_REVIEW_URL);

    expect(screen.getByText("We don't know if this order went through")).toBeOnTheScreen();
    expect(screen.getByText("2 packs of 6")).toBeOnTheScreen();
    expect(queryButton("Increase Gloves")).toBeNull();
  });

  test("stays locked when Try again gets a 403", async () => {
    const phone = await openOrderReview();
    phone.server.failNextRequest("placeOrder", "lostReply");
    phone.server.failNextRequest("placeOrder", FORBIDDEN_ERROR);
    await pressButton("Submit order");

    await pressButton("Try again");

    expect(screen.getByText("Your role cannot do this")).toBeOnTheScreen();
    expect(screen.getByText("We don't know if this order went through")).toBeOnTheScreen();
  });

  test("resolves to the one order that was placed, with Try again after a restart", async () => {
    const phone = await openOrderReview();
    phone.server.failNextRequest("placeOrder", "lostReply");
    await pressButton("Submit order");
    await restartApp(phone, ORDER_REVIEW_URL);

    await pressButton("Try again");

    expect(screen.getByText("Sent")).toBeOnTheScreen();
    expect(phone.server.database.orders).toHaveLength(1);
  });
});
