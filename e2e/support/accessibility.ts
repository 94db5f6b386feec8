import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { waitForIdleScreen } from "./idle-screen";

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for cross-origin frames, of which the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Checks the current screen in both color schemes. A violation fails the test at its end. */
export async function checkAccessibility(page: Page, stateName: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForIdleScreen(page);
    expect.soft(await listSeriousViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
  }
}
