import { screen } from "@testing-library/react-native";

import { COUNTER } from "../../fakes/server/fake-database";
import { actAndFlush } from "../../support/act-and-flush";
import { buildCloset, buildClosetItem } from "../../support/builders";
import {
  getQuantityField,
  reviewCount,
  startCount,
  submitCount,
  typeDigits,
} from "../../support/count-actions";
import { listServerSequence } from "../../support/render-app";
import { pressButton, setNetworkType } from "../../support/screen-actions";
import {
  buildClosetItems,
  GAUZE,
  GLOVES,
  SALINE,
  SWABS,
  TAPE,
  UNKNOWN_CLOSET_ERROR,
} from "../../support/screen-data";
import {
  getButton,
  getGroup,
  getHeading,
  listItemDescriptions,
  queryButton,
} from "../../support/screen-queries";

describe("Review count", () => {
  test("cannot submit a count without a counted line", async () => {
    await startCount();

    await pressButton("Review");

    expect(getButton("Submit count")).toBeDisabled();
    expect(screen.getByText("Count at least one item to submit.")).toBeOnTheScreen();
  });

  test("suggests max for a count of 0, and nothing for a blank line", async () => {
    await startCount();

    await reviewCount({ Gauze: 0 });

    expect(getGroup(/ · Reorder /)).toHaveAccessibleName(/^Gauze · Reorder 30 /);
  });

  test("has nothing to reorder for an item above par or discontinued", async () => {
    await startCount({ closetItems: buildClosetItems(GLOVES, { ...GAUZE, active: false }) });

    await reviewCount({ Gloves: 11, Gauze: 0 });

    expect(screen.getByText("Nothing to reorder")).toBeOnTheScreen();
  });

  test("opens the keypad on an uncounted item with one tap", async () => {
    await startCount();
    await reviewCount({ Gloves: 4 });

    await pressButton("Saline · Count");
    await typeDigits("7");

    expect(getQuantityField("Saline")).toHaveTextContent("7");
  });

  test("shortens a long list of uncounted items until it is expanded", async () => {
    await startCount({ closetItems: buildClosetItems(GLOVES, GAUZE, SALINE, TAPE, SWABS) });

    await pressButton("Review");
    expect(listItemDescriptions()).toHaveLength(3);

    await pressButton("Show all 5 uncounted");
    expect(listItemDescriptions()).toHaveLength(5);
  });

  test("recounts an outlier quantity with one tap", async () => {
    const item = buildClosetItem({ catalogItem: GLOVES, par: 3, max: 8, lastQuantity: 5 });
    await startCount({ closetItems: [item] });
    await reviewCount({ Gloves: 44 });
    expect(screen.getByText("Max is 8 and the last count was 5.")).toBeOnTheScreen();

    await pressButton(/^Gloves: 44\?/);
    await typeDigits("4");

    expect(getQuantityField("Gloves")).toHaveTextContent("4");
  });

  test("submits an outlier quantity as typed, and a blank line as null", async () => {
    const phone = await startCount({ closetItems: buildClosetItems(GLOVES, GAUZE) });

    await submitCount({ Gloves: 99 });

    expect(phone.server.database.counts[0]?.lines).toMatchObject([
      { catalogItemId: GLOVES.id, quantity: 99 },
      { catalogItemId: GAUZE.id, quantity: null },
    ]);
  });

  test("warns when the draft's last changes are not saved", async () => {
    const phone = await startCount();
    phone.storage.capacity = 0;

    await reviewCount({ Gloves: 4 });

    expect(getButton(/^Couldn't save your last changes/)).toBeOnTheScreen();
  });

  test("stays open and reports it when the submit cannot be stored", async () => {
    const phone = await startCount();
    await reviewCount({ Gloves: 4 });
    phone.storage.capacity = 0;

    await pressButton("Submit count");

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(getHeading("Review count")).toBeOnTheScreen();
  });
});

describe("the result", () => {
  test("gives the next due date of a submitted count", async () => {
    await startCount({ closets: [buildCloset({ countFrequencyDays: 14 })] });

    await submitCount({ Gloves: 4 });

    expect(screen.getByText("The next count is due Jan 26.")).toBeOnTheScreen();
  });

  test("offers a counter no order", async () => {
    await startCount({ user: COUNTER });

    await submitCount({ Gloves: 4 });

    expect(getGroup("To reorder: 1")).toBeOnTheScreen();
    expect(queryButton("Create order")).toBeNull();
  });

  test("says Queued only after the write has completed", async () => {
    const phone = await startCount();
    await setNetworkType(phone, "none");
    await reviewCount({ Gloves: 4 });
    const releaseWrites = phone.storage.delayWrites();

    await pressButton("Submit count");
    expect(getButton("Submit count")).toBeBusy();

    await actAndFlush(releaseWrites);
    expect(getHeading("Queued")).toBeOnTheScreen();
  });

  test("reopens a refused count as a draft with its quantities", async () => {
    const phone = await startCount();
    phone.server.failNextRequest("submitCount", UNKNOWN_CLOSET_ERROR);
    await submitCount({ Gloves: 4 });
    expect(getHeading("Upload failed")).toBeOnTheScreen();

    await pressButton("Reopen as draft");

    expect(getQuantityField("Gloves")).toHaveTextContent("4");
  });
});

describe("the sequence offer", () => {
  const closetItems = buildClosetItems(GLOVES, GAUZE, SALINE, TAPE);

  test("saves the order in which the items were counted", async () => {
    const phone = await startCount({ closetItems });
    await submitCount({ Tape: 1, Saline: 1, Gauze: 1, Gloves: 1 });

    await pressButton(/^You counted in a different order/);

    expect(listServerSequence(phone)).toEqual(["Tape", "Saline", "Gauze", "Gloves"]);
  });

  test("is absent after a count in sequence", async () => {
    await startCount({ closetItems });

    await submitCount({ Gloves: 1, Gauze: 1, Saline: 1, Tape: 1 });

    expect(queryButton(/^You counted in a different order/)).toBeNull();
  });
});
