import { screen } from "@testing-library/react-native";

import { ADMIN } from "../../fakes/server/fake-database";
import { buildClosetItem } from "../../support/builders";
import { buildHistory } from "../../support/item-history";
import { type AppOptions, startApp } from "../../support/render-app";
import {
  fillField,
  fillParLevels,
  pressButton,
  setNetworkType,
} from "../../support/screen-actions";
import { CLOSET_URL, FORBIDDEN_ERROR, GLOVES } from "../../support/screen-data";
import { getButton, getHeading, queryButton } from "../../support/screen-queries";

const ITEM = buildClosetItem({ catalogItem: GLOVES, par: 10, max: 30 });

async function openItemSettings(options?: AppOptions) {
  const phone = await startApp({ user: ADMIN, url: CLOSET_URL, closetItems: [ITEM], ...options });
  await pressButton(/^Gloves/);
  return phone;
}

describe("par and max", () => {
  test("show on Closet Detail after a save", async () => {
    await openItemSettings();

    await fillParLevels({ par: 12, max: 36 });
    await pressButton("Save");

    expect(getButton(/^Gloves .* Par 12 · Max 36/)).toBeOnTheScreen();
  });

  test("cannot be empty", async () => {
    await openItemSettings();

    await fillField("Par", "");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 0 to 99,999.");
  });

  test("need a connection, and stay as typed without one", async () => {
    const phone = await openItemSettings();
    await setNetworkType(phone, "none");

    await fillField("Par", "12");
    await pressButton("Save");

    expect(screen.getByText("Connection required")).toBeOnTheScreen();
    expect(screen.getByLabelText("Par")).toHaveDisplayValue("12");
  });

  test("show the role message after a 403", async () => {
    const phone = await openItemSettings();
    phone.server.failNextRequest("updateParLevels", FORBIDDEN_ERROR);

    await pressButton("Increase Par");
    await pressButton("Save");

    expect(screen.getByText("Your role cannot do this")).toBeOnTheScreen();
  });

  test("are not discarded without a confirmation", async () => {
    await openItemSettings();
    await pressButton("Increase Par");

    await pressButton("Back");

    expect(getHeading("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("removing the item", () => {
  test("takes a confirmation, and returns to the closet", async () => {
    const phone = await openItemSettings();

    await pressButton("Remove from closet");
    expect(phone.server.countRequests("unlinkItem")).toBe(0);

    await pressButton("Remove item");
    expect(getHeading("No items yet")).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const phone = await openItemSettings();
    await setNetworkType(phone, "none");

    await pressButton("Remove from closet");
    await pressButton("Remove item");

    expect(screen.getByText("Connection required")).toBeOnTheScreen();
    expect(getHeading("Gloves")).toBeOnTheScreen();
  });
});

describe("history", () => {
  const history = buildHistory([
    { day: 0, quantity: 6, ordered: 24 },
    { day: 14, quantity: 0, ordered: 30 },
    { day: 28, quantity: 6, ordered: 24 },
    { day: 42, quantity: 0, ordered: 30 },
  ]);
  const itemHistory = [{ catalogItemId: GLOVES.id, history }];

  test("proposes nothing for an item that was never counted", async () => {
    await openItemSettings({ itemHistory: [] });

    expect(screen.getByText("No counts yet")).toBeOnTheScreen();
    expect(queryButton(/^Try par/)).toBeNull();
  });

  test("is charted against par and max", async () => {
    await openItemSettings({ itemHistory });

    expect(screen.getByRole("img")).toHaveAccessibleName(
      "On hand, last 4 counts: 6, 0, 6, 0. Par 10, max 30.",
    );
  });

  test("gives a recommendation with its reason, which one tap fills in", async () => {
    await openItemSettings({ itemHistory });
    expect(
      screen.getByText("You use about 33 between counts and ran out twice."),
    ).toBeOnTheScreen();

    await pressButton(/^Try par 55, max 77/);

    expect(screen.getByLabelText("Par")).toHaveDisplayValue("55");
    expect(screen.getByLabelText("Max")).toHaveDisplayValue("77");
  });

  test("leads from Closet Detail to the items that have a recommendation", async () => {
    await startApp({ user: ADMIN, url: CLOSET_URL, itemHistory });

    await pressButton("New par/max suggested for 1 item");

    expect(getButton(/Try par/)).toHaveAccessibleName(/^Gloves/);
  });
});
