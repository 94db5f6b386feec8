import { fireEvent, screen } from "@testing-library/react-native";

import { ADMIN } from "../../fakes/server/fake-database";
import { actAndFlush } from "../../support/act-and-flush";
import { startCount, submitCount } from "../../support/count-actions";
import {
  buildCountedItem,
  COUNTED_CLOSET_OPTIONS,
  openOrderReview,
  ORDER_REVIEW_URL,
} from "../../support/order-data";
import { startApp } from "../../support/render-app";
import { fillField, pressButton, setNetworkType } from "../../support/screen-actions";
import { GAUZE, GLOVES, TAPE } from "../../support/screen-data";
import {
  getButton,
  getHeading,
  listItemDescriptions,
  queryButton,
} from "../../support/screen-queries";

describe("the prefilled lines", () => {
  test("are the low items of the latest count, whose age is shown", async () => {
    await openOrderReview({
      closetItems: [buildCountedItem(GLOVES, 10), buildCountedItem(GAUZE, 11)],
    });

    expect(listItemDescriptions()).toEqual(["Gloves"]);
    expect(screen.getByText("From the count on Jan 10, 2 days ago")).toBeOnTheScreen();
  });

  test("are shown as packs and sent as units", async () => {
    const item = { ...buildCountedItem({ ...GLOVES, packSize: 10 }, 5), max: 45 };
    const phone = await openOrderReview({ closetItems: [item] });
    expect(screen.getByText("4 packs of 10 · 5 on hand")).toBeOnTheScreen();

    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([{ lines: [{ quantity: 40 }] }]);
  });

  test("leave out a discontinued item, and name it", async () => {
    await openOrderReview({ closetItems: [buildCountedItem({ ...GLOVES, active: false }, 0)] });

    expect(getHeading("Nothing to reorder")).toBeOnTheScreen();
    expect(screen.getByText("Gloves is discontinued and was left out.")).toBeOnTheScreen();
  });

  test("wait for the quantities of a count that was just uploaded", async () => {
    const phone = await startCount(COUNTED_CLOSET_OPTIONS);
    const releaseReplies = phone.server.delayReplies("listClosets");
    await submitCount({ Gloves: 28, Gauze: 1 });

    await pressButton("Create order");
    expect(queryButton("Submit order")).toBeNull();

    await actAndFlush(releaseReplies);
    expect(listItemDescriptions()).toEqual(["Gauze"]);
  });

  test("are empty for a closet without a count", async () => {
    await startApp({ user: ADMIN, url: ORDER_REVIEW_URL });

    expect(getHeading("No count yet")).toBeOnTheScreen();
    expect(getButton("Submit order")).toBeDisabled();
  });
});

describe("editing", () => {
  test("steps by one pack", async () => {
    await openOrderReview();

    await pressButton("Increase Gloves");

    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("36");
  });

  test("rounds a typed quantity up to whole packs", async () => {
    await openOrderReview();

    await fillField("Gloves", "7");

    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("12");
  });

  test("sends whole packs when the field still has the focus", async () => {
    const phone = await openOrderReview();

    await fireEvent.changeText(screen.getByLabelText("Gloves"), "7");
    await pressButton("Submit order");

    expect(phone.server.database.orders).toMatchObject([{ lines: [{ quantity: 12 }] }]);
  });

  test("sends an added item and the PO number, but no line set to 0", async () => {
    const phone = await openOrderReview();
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

  test("keeps an edited line that a refresh no longer suggests", async () => {
    const phone = await openOrderReview();
    await fillField("Gloves", "12");
    await setNetworkType(phone, "none");
    phone.server.database.closetItems = [buildCountedItem(GLOVES, 28), buildCountedItem(GAUZE, 1)];

    await setNetworkType(phone, "wifi");

    expect(listItemDescriptions()).toEqual(["Gauze", "Gloves"]);
    expect(screen.getByLabelText("Gloves")).toHaveDisplayValue("12");
  });

  test("estimates the total only when every ordered line has a price", async () => {
    await openOrderReview({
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
