import { cp } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import { waitForIdleScreen } from "./idle-screen";
import { ROOT_DIRECTORY } from "./paths";

/** The file names in docs/screenshots, by variant and state. */
const DOCS_SCREENSHOTS: Record<string, string> = {
  "light/closet-list": "closet-list",
  "light/closet-detail-admin": "closet-detail",
  "light/count-keypad": "count",
  "dark/count-keypad": "count-dark",
  "light/scanner-unlisted-item": "scanner",
  "light/review": "review",
  "light/order-review": "order-review",
  "light/item-settings-recommendation": "item-settings",
  "light/sync-waiting-for-wifi": "sync",
};

export async function saveScreenshot(page: Page, variant: string, stateName: string) {
  const file = path.join(ROOT_DIRECTORY, "e2e/screenshots", variant, `${stateName}.png`);
  await waitForIdleScreen(page);
  await page.screenshot({ path: file });

  const docsName = DOCS_SCREENSHOTS[`${variant}/${stateName}`];
  if (docsName) await cp(file, path.join(ROOT_DIRECTORY, "docs/screenshots", `${docsName}.png`));
}
