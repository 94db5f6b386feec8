import { test } from "@playwright/test";

import { runCommand } from "./support/processes";

test("exports the app's development entry", async () => {
  // A relative API address lets one export reach each test's own server.
  await runCommand("npm", ["run", "export", "--workspace", "parline-mobile-dev"], {
    EXPO_PUBLIC_API_URL: "/",
  });
});

test("builds the server", async () => {
  await runCommand("npm", ["run", "build", "--prefix", "apps/server"]);
});
