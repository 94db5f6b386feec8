import { expect, type Locator } from "@playwright/test";

import { waitForIdleScreen } from "./idle-screen";
import type { Phone } from "./phone";

async function getBounds(element: Locator) {
  await expect(element).toBeVisible();
  return element.evaluate((node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    return { centerX: x + width / 2, centerY: y + height / 2 };
  });
}

function getHandles(phone: Phone): Locator {
  return phone.getButton(/^Move /);
}

/** Returns the descriptions of the rendered draggable rows, from the top. */
export async function listRowDescriptions(phone: Phone): Promise<string[]> {
  await expect(getHandles(phone).first()).toBeVisible();
  return getHandles(phone).evaluateAll((handles) =>
    handles.map((handle) => String(handle.ariaLabel).replace("Move ", "")),
  );
}

/** Presses the handle of the row at `fromIndex` and holds it over the row at `toIndex`. */
export async function startDrag(phone: Phone, fromIndex: number, toIndex: number) {
  const { mouse } = phone.page;
  const from = await getBounds(getHandles(phone).nth(fromIndex));
  const to = await getBounds(getHandles(phone).nth(toIndex));

  await mouse.move(from.centerX, from.centerY);
  await mouse.down();
  await waitForIdleScreen(phone.page);
  await mouse.move(to.centerX, to.centerY, { steps: 20 });
  await waitForIdleScreen(phone.page);
}

export async function dragRow(phone: Phone, fromIndex: number, toIndex: number) {
  await startDrag(phone, fromIndex, toIndex);
  await phone.page.mouse.up();
}
