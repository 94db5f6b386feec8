import { expect, type Page } from "@playwright/test";
import type Axe from "axe-core";

import { waitForIdleScreen } from "./idle-screen";

declare const axe: typeof Axe;

async function listSeriousViolations(page: Page, options: Axe.RunOptions = {}): Promise<string[]> {
  // Loaded once for each start of the app, because parsing axe takes longer than running it.
  if (await page.evaluate(() => typeof axe === "undefined")) {
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  }
  await waitForIdleScreen(page);
  const violations = await page.evaluate(
    async (runOptions) =>
      (await axe.run({ ...runOptions, resultTypes: ["violations"] })).violations,
    options,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Checks the current screen in both color schemes. A violation fails the test at its end. */
export async function checkAccessibility(page: Page, stateName: string): Promise<void> {
  expect.soft(await listSeriousViolations(page), `${stateName}, light`).toEqual([]);

  // The dark scheme changes only colors, so the other rules would repeat their results.
  await page.emulateMedia({ colorScheme: "dark" });
  const darkViolations = await listSeriousViolations(page, { runOnly: "color-contrast" });
  expect.soft(darkViolations, `${stateName}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: "light" });
}
