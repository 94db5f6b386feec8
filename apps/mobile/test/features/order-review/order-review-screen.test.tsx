import { fireEvent, screen } from "@testing-library/react-native";

import { ApiError, NetworkError } from "@/api/errors";

import { ADMIN } from "../../fakes/server/fake-database";
import { actAndFlush } from "../../support/act-and-flush";
import { buildOrder, buildOrderLine } from "../../support/builders";
import {
  buildCountedItem,
  COUNTED_CLOSET_OPTIONS,
  LAST_SESSION_ID,
} from "../../support/order-data";
import { type AppOptions, restartApp, startApp } from "../../support/render-app";
import { fillField, pressButton, setNetworkType } from "../../support/screen-actions";
import { CLOSET_URL, FORBIDDEN_ERROR, GAUZE, GLOVES, TAPE } from "../../support/screen-data";
import {
  getButton,
  getHeading,
  listItemDescriptions,
  queryButton,
} from "../../support/screen-queries";

const REVIEW_URL = `${CLOSET_URL}/new-order`;

function openReview(options?: AppOptions) {
  return startApp({ ...COUNTED_CLOSET_OPTIONS, url: REVIEW_URL, ...options });
}

describe("the prefilled lines", () => {
  test("are the low items of the latest count, whose age is shown", async () => {
    await openReview({ closetItems: [buildCountedItem(GLOVES, 10), buildCountedItem(GAUZE, 11)] });

    expect(listItemDescriptions()).toEqual(["Gloves"]);
    expect(screen.getByText("From the count on Jan 10, 2 days ago")).toBeOnTheScreen();
  });

  test("are shown as packs and sent as units", async () => {
    const item = { ...buildCountedItem({ ...GLOVES, packSize: 10 }, 5), max: 45 };
    const phone = await openReview({ closetItems: [item] });
    expect(screen.getByText("4 packs of 10 · 5 on hand")).toBeOnTheScreen();

    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([{ lines: [{ quantity: 40 }] }]);
  });

  test("leave out a discontinued item, and name it", async () => {
    await openReview({ closetItems: [buildCountedItem({ ...GLOVES, active: false }, 0)] });

    expect(getHeading("Nothing to reorder")).toBeOnTheScreen();
    expect(screen.getByText("Gloves is discontinued and was left out.")).toBeOnTheScreen();
  });

  test("are empty for a closet without a count", async () => {
    await startApp({ user: ADMIN, url: REVIEW_URL });

    expect(getHeading("No count yet")).toBeOnTheScreen();
    expect(getButton("Submit order")).toBeDisabled();
  });
});

describe("editing", () => {
  test("steps by one pack", async () => {
    await openReview();

    await pressButton("Increase Gloves");

    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("36");
  });

  test("rounds a typed quantity up to whole packs", async () => {
    await openReview();

    await fillField("Gloves", "7");

    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("12");
  });

  test("sends whole packs when the field still has the focus", async () => {
    const phone = await openReview();

    await fireEvent.changeText(screen.getByLabelText("Gloves"), "7");
    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([{ lines: [{ quantity: 12 }] }]);
  });

  test("sends an added item and the PO number, but no line set to 0", async () => {
    const phone = await openReview();
    await pressButton("Add item");
    await fillField("Search catalog", "tape");
    await pressButton(/^Tape/);
    await fillField("Gloves", "0");
    await fillField("PO number (optional)", "PO-77");

    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([
      { purchaseOrderNumber: "PO-77", lines: [{ catalogItemId: TAPE.id, quantity: 6 }] },
    ]);
  });

  test("estimates the total only when every ordered line has a price", async () => {
    await openReview({
      closetItems: [
        buildCountedItem({ ...GLOVES, unitPrice: "8.50" }, 0),
        buildCountedItem({ ...GAUZE, unitPrice: null }, 0),
      ],
    });
    expect(screen.queryByText(/^Estimated/)).toBeNull();

    await fillField("Gauze", "0");

    expect(screen.getByText("Estimated $255.00")).toBeOnTheScreen();
  });
});

describe("an item that is already on order", () => {
  const openOrder = buildOrder({
    sessionId: LAST_SESSION_ID,
    status: "pending_approval",
    createdAt: "2027-01-11T15:00:00.000Z",
    lines: [buildOrderLine({ catalogItemId: GLOVES.id, quantity: 30 })],
  });

  test("is marked", async () => {
    await openReview({ orders: [openOrder] });

    expect(screen.getByText("30 ordered Jan 11 · pending approval")).toBeOnTheScreen();
  });

  test("is ordered again after one confirmation", async () => {
    const phone = await openReview({ orders: [openOrder] });

    await pressButton("Submit order");
    await pressButton("Order again");

    expect(phone.server.database.orders).toHaveLength(2);
  });

  test("is noticed when a colleague ordered it after the screen opened", async () => {
    const phone = await openReview();
    phone.server.database.orders.push(openOrder);

    await pressButton("Submit order");

    expect(getHeading("1 item already on order")).toBeOnTheScreen();
    expect(phone.server.countRequests("placeOrder")).toBe(0);
  });
});

describe("submitting", () => {
  test("places a second order for one count only after its 409 is confirmed", async () => {
    const tapeLine = buildOrderLine({ catalogItemId: TAPE.id });
    const phone = await openReview({
      orders: [buildOrder({ sessionId: LAST_SESSION_ID, lines: [tapeLine] })],
    });

    await pressButton("Submit order");
    expect(getHeading("This count already has an order")).toBeOnTheScreen();

    await pressButton("Order again");
    expect(phone.server.database.orders).toHaveLength(2);
  });

  test("fails at once offline, and queues nothing", async () => {
    const phone = await openReview();
    await setNetworkType(phone, "none");

    await pressButton("Submit order");
    expect(screen.getByText("Connection required")).toBeOnTheScreen();

    await setNetworkType(phone, "wifi");
    expect(phone.server.countRequests("placeOrder")).toBe(0);
  });

  test("works on cellular although uploads are Wi-Fi only", async () => {
    const phone = await openReview();
    await setNetworkType(phone, "cellular");

    await pressButton("Submit order");

    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  test("ignores a second tap", async () => {
    const phone = await openReview();
    const releaseReplies = phone.server.delayReplies("all");

    await pressButton("Submit order");
    await pressButton("Submit order");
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
    const phone = await openReview();
    phone.server.failNextRequest("placeOrder", error);

    await pressButton("Submit order");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton("Increase Gloves")).toBeOnTheScreen();
  });
});

describe("an unknown result", () => {
  test("locks the edited lines across a restart", async () => {
    const phone = await openReview();
    phone.server.failNextRequest("placeOrder", new NetworkError("Timeout"));
    await fillField("Gloves", "12");
    await pressButton("Submit order");

    await restartApp(phone, REVIEW_URL);

    expect(screen.getByText("We don't know if this order went through")).toBeOnTheScreen();
    expect(screen.getByText("2 packs of 6")).toBeOnTheScreen();
    expect(queryButton("Increase Gloves")).toBeNull();
  });

  test("resolves to the one order that was placed, with Try again after a restart", async () => {
    const phone = await openReview();
    phone.server.failNextRequest("placeOrder", "lostReply");
    await pressButton("Submit order");
    await restartApp(phone, REVIEW_URL);

    await pressButton("Try again");

    expect(screen.getByText("Sent")).toBeOnTheScreen();
    expect(phone.server.database.orders).toHaveLength(1);
  });
});
