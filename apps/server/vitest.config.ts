import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: ["test/support/global-database.ts", "test/support/global-build.ts"],
    // Each file has its own database, and importing the app again per file doubles the run time.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
