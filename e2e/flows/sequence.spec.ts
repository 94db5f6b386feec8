import { expect } from "@playwright/test";

import { ADMIN, COUNTER, HYDROCOLLOID, INFUSION_SUITE } from "../support/demo-data";
import { dragRow, listItemNumbers } from "../support/drag";
import { test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { scanCloset, signIn, startCount } from "../support/steps";

function waitForSequenceUpload(phone: Phone) {
  return phone.page.waitForResponse("**/closets/*/sequence");
}

async function listSequenceAsAdmin(phone: Phone): Promise<string[]> {
  await signIn(phone, ADMIN);
  await startCount(phone, INFUSION_SUITE.qrCode);
  return listItemNumbers(phone);
}

test.beforeEach(async ({ phone }) => {
  await signIn(phone, COUNTER);
  await scanCloset(phone, INFUSION_SUITE.qrCode);
});

test("acceptance check 11: item 5, dragged to the top and saved, comes first on another phone", async ({
  phone,
  openPhone,
}) => {
  await phone.getRow("Reorder sequence").tap();
  const [first, second, third, fourth, fifth] = await listItemNumbers(phone);

  await dragRow(phone, 4, 0);
  await Promise.all([waitForSequenceUpload(phone), phone.tapButton("Save")]);

  expect(await listSequenceAsAdmin(await openPhone())).toEqual([
    fifth,
    first,
    second,
    third,
    fourth,
  ]);
});

test("a drag in a count saves the sequence for another phone", async ({ phone, openPhone }) => {
  await phone.tapButton("Start count");
  const [first, second, third, fourth, fifth] = await listItemNumbers(phone);

  await Promise.all([waitForSequenceUpload(phone), dragRow(phone, 0, 2)]);

  expect(await listSequenceAsAdmin(await openPhone())).toEqual([
    second,
    third,
    first,
    fourth,
    fifth,
  ]);
});

test("Undo after a drag in a count restores the sequence on every phone", async ({
  phone,
  openPhone,
}) => {
  await phone.tapButton("Start count");
  const originalSequence = await listItemNumbers(phone);
  await Promise.all([waitForSequenceUpload(phone), dragRow(phone, 0, 2)]);

  await Promise.all([waitForSequenceUpload(phone), phone.tapButton("Undo")]);

  expect(await listSequenceAsAdmin(await openPhone())).toEqual(originalSequence);
  expect(await listItemNumbers(phone)).toEqual(originalSequence);
});

test("the last linked item returns to its position when dropped below an added item", async ({
  phone,
}) => {
  await phone.tapButton("Start count");
  await phone.tapButton("Scan barcode");
  await phone.scanCode(HYDROCOLLOID.barcode, "upc-a");
  await phone.tapButton("Add to this count");
  await phone.tapButton("Hide keypad");
  const originalSequence = await listItemNumbers(phone);

  await dragRow(phone, 4, 5);

  await expect.poll(() => listItemNumbers(phone)).toEqual(originalSequence);
});
