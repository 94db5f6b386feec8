import { expect } from "@playwright/test";

import { COUNTER, GAUZE, GLOVES_L, GLOVES_M, MED_ROOM, SALINE } from "../support/demo-data";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { getQuantityField, signIn, startCount, typeQuantity } from "../support/steps";

/** Counts the touches that the page receives from now on. Returns a function that reads the count. */
async function startTapCounter(phone: Phone) {
  const counter = await phone.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

test.beforeEach(async ({ phone }) => {
  await signIn(phone, COUNTER);
  await startCount(phone, MED_ROOM.qrCode);
});

test("counting in sequence takes each item's digits plus one tap", async ({ phone }) => {
  await getQuantityField(phone, GLOVES_M.description).tap();
  const getTapCount = await startTapCounter(phone);

  for (const quantity of [4, 12, 130]) {
    await typeQuantity(phone, quantity);
    await phone.tapButton("Next");
  }

  const digitCount = 6;
  expect(await getTapCount()).toBe(digitCount + 3);
  await expect(getQuantityField(phone, GLOVES_M.description)).toHaveText("4");
  await expect(getQuantityField(phone, GLOVES_L.description)).toHaveText("12");
  await expect(getQuantityField(phone, GAUZE.description)).toHaveText("130");
});

test("counting by scanning takes each item's digits plus one tap", async ({ phone }) => {
  await phone.tapButton("Scan barcode");
  const getTapCount = await startTapCounter(phone);

  for (const [item, quantity] of [
    [SALINE, 130],
    [GLOVES_M, 4],
    [GAUZE, 12],
  ] as const) {
    await phone.scanCode(item.barcode, "upc-a");
    await typeQuantity(phone, quantity);
    await phone.tapButton("Next");
  }

  const digitCount = 6;
  expect(await getTapCount()).toBe(digitCount + 3);
  await phone.tapButton("Close scanner");
  await expect(getQuantityField(phone, SALINE.description)).toHaveText("130");
  await expect(getQuantityField(phone, GLOVES_M.description)).toHaveText("4");
  await expect(getQuantityField(phone, GAUZE.description)).toHaveText("12");
});
