import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";
import type { StateOptions } from "./e2e/support/state-fixtures";

const SMALL_VIEWPORT = { width: 360, height: 640 };

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  small: { viewport: SMALL_VIEWPORT },
  "large-text": { viewport: SMALL_VIEWPORT, hasDoubledText: true },
} as const;

// `--no-deps` skips the build project, and so reuses the previous export and server build.
export default defineConfig<StateOptions>({
  globalSetup: "./e2e/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "build", testDir: "e2e", testMatch: "build.setup.ts", timeout: 600_000 },
    { name: "flows", testDir: "e2e/flows", dependencies: ["build"] },
    { name: "accessibility", testDir: "e2e/states", dependencies: ["build"] },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([screenshotVariant, options]) => ({
      name: `screenshots-${screenshotVariant}`,
      testDir: "e2e/states",
      dependencies: ["build"],
      use: { ...options, screenshotVariant, deviceScaleFactor: 1.5 },
    })),
    {
      name: "bench",
      testDir: "e2e/bench",
      testMatch: "*.bench.ts",
      dependencies: ["build"],
      workers: 1,
      timeout: 600_000,
      expect: { timeout: 120_000 },
    },
  ],
});
