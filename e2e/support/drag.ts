import { expect } from "@playwright/test";

import { waitForIdleScreen } from "./idle-screen";
import type { Phone } from "./phone";

const HANDLE_CENTER_X = 24;

/** Returns each rendered row's item number and vertical position, in the order on screen. */
async function listRows(phone: Phone) {
  const itemNumbers = phone.restrictToActiveScreen(phone.page.getByText(/^[A-Z]{3}-\d{4}$/));
  await expect(phone.getRow("Move ")).toBeVisible();
  await waitForIdleScreen(phone.page);
  const rows = await itemNumbers.evaluateAll((nodes) =>
    nodes.map((node) => ({ itemNumber: node.textContent, y: node.getBoundingClientRect().y })),
  );
  return rows.toSorted((first, second) => first.y - second.y);
}

export async function listItemNumbers(phone: Phone): Promise<string[]> {
  return (await listRows(phone)).map((row) => row.itemNumber);
}

/** Presses the handle of the row at `fromIndex` and holds it over the row at `toIndex`. */
export async function startDrag(phone: Phone, fromIndex: number, toIndex: number) {
  const { mouse } = phone.page;
  const rows = await listRows(phone);
  const [from, to] = [rows[fromIndex], rows[toIndex]];
  if (!from || !to) {
    throw new RangeError(
      `fromIndex ${fromIndex} and toIndex ${toIndex} must be below ${rows.length}`,
    );
  }

  await mouse.move(HANDLE_CENTER_X, from.y);
  await mouse.down();
  await waitForIdleScreen(phone.page);
  await mouse.move(HANDLE_CENTER_X, to.y, { steps: 20 });
  await waitForIdleScreen(phone.page);
}

export async function dragRow(phone: Phone, fromIndex: number, toIndex: number) {
  await startDrag(phone, fromIndex, toIndex);
  await phone.page.mouse.up();
}
