import { screen } from "@testing-library/react-native";

import { actAndFlush } from "../../support/act-and-flush";
import { buildCloset } from "../../support/builders";
import {
  countItems,
  getQuantityField,
  startCount,
  submitCount,
  typeDigits,
} from "../../support/count-actions";
import { listServerSequence, restartApp, startApp } from "../../support/render-app";
import {
  dragItem,
  fillField,
  moveItemWithScreenReader,
  pressButton,
  pressControl,
  setNetworkType,
} from "../../support/screen-actions";
import {
  buildClosetItems,
  CLOSET_URL,
  GAUZE,
  GLOVES,
  SALINE,
  SWABS,
} from "../../support/screen-data";
import {
  getButton,
  getHeading,
  listItemDescriptions,
  listTexts,
  queryButton,
} from "../../support/screen-queries";

test("names each item's unit, and marks a discontinued item", async () => {
  const catalogItem = { ...GLOVES, unitOfMeasure: "CS", active: false };

  await startCount({ closetItems: buildClosetItems(catalogItem) });

  expect(screen.getByText("GLV-2041 · Case · Discontinued")).toBeOnTheScreen();
});

describe("a draft", () => {
  test("resumes after a restart, although Save draft was never pressed", async () => {
    const phone = await startCount();
    await countItems({ Gloves: 4 });

    await restartApp(phone);
    await pressButton(/^3 West Med Room · In progress/);
    await pressButton("Resume count");

    expect(getQuantityField("Gloves")).toHaveTextContent("4");
  });

  test("is not kept when the count is left with nothing in it", async () => {
    await startCount();

    await pressButton("Back");

    expect(getButton("Start count")).toBeOnTheScreen();
  });

  test("shows as saved only after the write has completed", async () => {
    const phone = await startCount();
    const releaseWrites = phone.storage.delayWrites();

    await countItems({ Gloves: 4 });
    expect(screen.queryByText("Draft saved")).toBeNull();

    await actAndFlush(releaseWrites);
    expect(screen.getByText("Draft saved")).toBeOnTheScreen();
  });

  test("shows a failed write until Retry succeeds", async () => {
    const phone = await startCount();
    phone.storage.capacity = 0;

    await countItems({ Gloves: 4 });
    expect(screen.getByText("Not saved")).toBeOnTheScreen();

    phone.storage.capacity = Infinity;
    await pressButton(/^Couldn't save your last changes/);
    expect(screen.getByText("Draft saved")).toBeOnTheScreen();
  });

  test("gains a newly linked item, and keeps a counted item that was unlinked", async () => {
    const phone = await startCount({ closetItems: buildClosetItems(GLOVES, GAUZE) });
    await pressButton("Increase Gloves");
    await pressButton("Save draft");
    phone.server.database.closetItems = buildClosetItems(SALINE);

    await pressButton("Resume count");

    expect(listItemDescriptions()).toEqual(["Saline", "Gloves"]);
    expect(getQuantityField("Gloves")).toHaveTextContent("1");
  });
});

describe("the already counted warning", () => {
  const countedCloset = buildCloset({
    lastCountedAt: "2027-01-11T15:00:00Z",
    nextDueDate: "2027-01-25",
  });

  test("appears when a count starts in a closet that is not due", async () => {
    await startCount({ closets: [countedCloset] });

    expect(screen.getByText("Already counted on Jan 11")).toBeOnTheScreen();
  });

  test("appears when the refresh brings a colleague's count after the start", async () => {
    const phone = await startApp({ url: CLOSET_URL });
    phone.server.database.closets = [countedCloset];
    const releaseReplies = phone.server.delayReplies("listClosets");

    await pressButton("Start count");
    expect(listTexts(/counted( on .*)?$/)).toEqual(["0 of 3 counted"]);

    await actAndFlush(releaseReplies);
    expect(screen.getByText("Already counted on Jan 11")).toBeOnTheScreen();
  });

  test("appears when the closet's count is still queued on this phone", async () => {
    const phone = await startCount();
    await setNetworkType(phone, "none");
    await submitCount({ Gloves: 4 });

    await pressButton("Back");
    await pressButton("Start count");

    expect(screen.getByText("Already counted on Jan 12")).toBeOnTheScreen();
  });
});

describe("the Uncounted filter", () => {
  test("hides the counted items until All is chosen", async () => {
    await startCount();
    await pressButton("Increase Gauze");

    await pressControl("radio", "Uncounted 2");
    expect(listItemDescriptions()).toEqual(["Gloves", "Saline"]);

    await pressControl("radio", "All");
    expect(listItemDescriptions()).toEqual(["Gloves", "Gauze", "Saline"]);
  });

  test("keeps the row that is being typed until Next", async () => {
    await startCount({ closetItems: buildClosetItems(GLOVES) });
    await pressControl("radio", "Uncounted 1");

    await countItems({ Gloves: 12 });
    expect(getQuantityField("Gloves")).toHaveTextContent("12");

    await pressButton("Next");
    expect(getHeading("Nothing left to count")).toBeOnTheScreen();
  });

  test("shows an item whose quantity was deleted while the filter was on", async () => {
    await startCount({ closetItems: buildClosetItems(GLOVES) });
    await countItems({ Gloves: 4 });
    await pressControl("radio", "Uncounted 0");

    await pressButton("Delete digit");
    await pressButton("Hide keypad");

    expect(listItemDescriptions()).toEqual(["Gloves"]);
  });
});

describe("search", () => {
  async function searchItems(query: string) {
    await pressButton("Search items");
    await fillField("Search items", query);
  }

  test("shows only the matching items, without drag handles", async () => {
    await startCount();

    await searchItems("sal");

    expect(listItemDescriptions()).toEqual(["Saline"]);
    expect(queryButton("Move Saline")).toBeNull();
  });

  test("continues in the catalog, to add an item that has no barcode", async () => {
    await startCount({ catalogItems: [{ ...SWABS, barcode: null }] });
    await searchItems("swab");
    expect(getHeading("Not on this list")).toBeOnTheScreen();

    await pressButton("Add item from catalog");
    await pressButton(/^Swabs/);
    await typeDigits("5");

    expect(getQuantityField("Swabs")).toHaveTextContent("5");
  });
});

describe("moving a row", () => {
  test("saves the closet's shared sequence", async () => {
    const phone = await startCount();

    await dragItem("Saline", 0);

    expect(listItemDescriptions()).toEqual(["Saline", "Gloves", "Gauze"]);
    expect(listServerSequence(phone)).toEqual(["Saline", "Gloves", "Gauze"]);
  });

  test("is reverted by Undo", async () => {
    const phone = await startCount();
    await dragItem("Saline", 0);

    await pressButton("Undo");

    expect(listItemDescriptions()).toEqual(["Gloves", "Gauze", "Saline"]);
    expect(listServerSequence(phone)).toEqual(["Gloves", "Gauze", "Saline"]);
  });

  test("keeps the quantity with its item", async () => {
    await startCount();
    await countItems({ Saline: 7 });

    await dragItem("Saline", 0);

    expect(getQuantityField("Saline")).toHaveTextContent("7");
  });

  test("works with the screen reader's move action", async () => {
    await startCount();

    await moveItemWithScreenReader("Gloves", "moveDown");

    expect(listItemDescriptions()).toEqual(["Gauze", "Gloves", "Saline"]);
  });
});
