import { screen } from "@testing-library/react-native";
import React from "react";
import { AccessibilityInfo, DeviceEventEmitter, FlatList, Platform } from "react-native";

import type { ClosetItem } from "@/api/generated/model";

import { actAndFlush } from "../../support/act-and-flush";
import { buildClosetItem } from "../../support/builders";
import {
  countItems,
  getQuantityField,
  openKeypad,
  startCount,
  typeDigits,
} from "../../support/count-actions";
import { pressButton } from "../../support/screen-actions";
import { buildClosetItems, GAUZE, GLOVES, SALINE } from "../../support/screen-data";
import { getButton, queryButton } from "../../support/screen-queries";

test("prefills nothing from the last count", async () => {
  await startCount({ closetItems: [buildClosetItem({ catalogItem: GLOVES, lastQuantity: 12 })] });

  expect(getQuantityField("Gloves")).toHaveAccessibleName(/not counted$/);
});

test("replaces the old quantity with the first digit, and appends the next", async () => {
  await startCount();
  await countItems({ Gloves: 9, Gauze: 1 });

  await openKeypad("Gloves");
  await typeDigits("42");

  expect(getQuantityField("Gloves")).toHaveTextContent("42");
});

test("ignores a digit that would pass 99,999", async () => {
  await startCount();

  await openKeypad("Gloves");
  await typeDigits("123456");

  expect(getQuantityField("Gloves")).toHaveTextContent("12345");
});

test("treats 0 as counted", async () => {
  await startCount();

  await countItems({ Gloves: 0 });

  expect(screen.getByText("1 of 3 counted")).toBeOnTheScreen();
});

test("adds one pack with the pack key", async () => {
  await startCount({ closetItems: buildClosetItems({ ...GLOVES, packSize: 6 }) });
  await countItems({ Gloves: 2 });

  await pressButton("+6 pack");

  expect(getQuantityField("Gloves")).toHaveTextContent("8");
});

test("makes a line uncounted when its last digit is deleted", async () => {
  await startCount();
  await countItems({ Gloves: 4 });

  await pressButton("Delete digit");

  expect(getQuantityField("Gloves")).toHaveAccessibleName(/not counted$/);
  expect(screen.getByText("0 of 3 counted")).toBeOnTheScreen();
});

test("steps a quantity no lower than 0", async () => {
  await startCount();

  await pressButton("Increase Gloves");
  await pressButton("Decrease Gloves");
  await pressButton("Decrease Gloves");

  expect(getQuantityField("Gloves")).toHaveTextContent("0");
});

test("moves to the row whose stepper is pressed", async () => {
  await startCount();
  await countItems({ Gloves: 12 });

  await pressButton("Increase Gauze");
  await typeDigits("5");

  expect(getQuantityField("Gloves")).toHaveTextContent("12");
  expect(getQuantityField("Gauze")).toHaveTextContent("5");
});

test("plays a haptic for each key", async () => {
  const phone = await startCount();

  await countItems({ Gloves: 12 });

  expect(phone.haptics.playedEffects).toEqual(["key", "key"]);
});

test("announces the progress to a screen reader", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  await startCount();

  await countItems({ Gloves: 4 });

  expect(announce).toHaveBeenLastCalledWith("1 of 3 counted");
});

test("renders no other row for a key press", async () => {
  // Every text and control reads its colors with `use`, so those calls count their renders.
  async function countRendersOfKeyPress(closetItems: ClosetItem[]) {
    await startCount({ closetItems });
    await openKeypad("Gloves");
    const useSpy = jest.spyOn(React, "use").mockClear();
    await typeDigits("4");
    await screen.unmount();
    return useSpy.mock.calls.length;
  }

  const oneRowRenderCount = await countRendersOfKeyPress(buildClosetItems(GLOVES));
  const threeRowRenderCount = await countRendersOfKeyPress(buildClosetItems(GLOVES, GAUZE, SALINE));

  expect(oneRowRenderCount).toBeGreaterThan(0);
  expect(threeRowRenderCount).toBe(oneRowRenderCount);
});

if (Platform.OS === "android") {
  test("is hidden by the back button, which leaves the count only when pressed again", async () => {
    const pressBackButton = () => actAndFlush(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await startCount();
    await openKeypad("Gloves");

    await pressBackButton();
    expect(getButton("Save draft")).toBeOnTheScreen();

    await pressBackButton();
    expect(getButton("Start count")).toBeOnTheScreen();
  });
}

describe("Next", () => {
  test("skips an item that is already counted", async () => {
    await startCount();
    await countItems({ Gauze: 1, Gloves: 2 });

    await pressButton("Next");
    await typeDigits("7");

    expect(getQuantityField("Saline")).toHaveTextContent("7");
  });

  test("scrolls the next item into view", async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
    await startCount();
    await countItems({ Gloves: 2 });

    await pressButton("Next");

    expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 1 }));
  });

  test("hides the keypad once every item is counted", async () => {
    await startCount({ closetItems: buildClosetItems(GLOVES) });
    await countItems({ Gloves: 2 });

    await pressButton("Next");

    expect(queryButton("Next")).toBeNull();
    expect(getButton("Review")).toBeOnTheScreen();
  });
});
