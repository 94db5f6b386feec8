import { expect, type Locator } from "@playwright/test";

import { checkAccessibility } from "./accessibility";
import { doubleTextSize } from "./doubled-text";
import { test as base } from "./fixtures";
import { saveScreenshot } from "./screenshots";

export interface StateOptions {
  /** The directory in e2e/screenshots to save each state to. With `null`, axe checks it instead. */
  screenshotVariant: string | null;
  hasDoubledText: boolean;
}

interface StateFixtures {
  /** Waits for `content`, a text or element that identifies the state, and then records it. */
  captureState: (name: string, content: string | Locator) => Promise<void>;
}

export const test = base.extend<StateOptions & StateFixtures>({
  screenshotVariant: [null, { option: true }],
  hasDoubledText: [false, { option: true }],

  phone: async ({ phone, hasDoubledText }, use) => {
    if (hasDoubledText) {
      await phone.page.addInitScript(doubleTextSize);
      await phone.startApp();
    }
    await use(phone);
  },

  captureState: ({ phone, screenshotVariant }, use) =>
    use(async (name, content) => {
      await expect(typeof content === "string" ? phone.getText(content) : content).toBeVisible();
      if (screenshotVariant) await saveScreenshot(phone.page, screenshotVariant, name);
      else await checkAccessibility(phone.page, name);
    }),
});
