import { expect, test } from "vitest";

import { createAnonymousClient, createClient } from "./support/app.ts";
import { insertNumberedCatalogItems, insertUser } from "./support/builders.ts";
import { setUpTestDatabase } from "./support/database.ts";

const { database } = await setUpTestDatabase();

test("forbids caching of responses", async () => {
  const response = await createAnonymousClient(database).get("/health").expect(200);

  expect(response.get("Cache-Control")).toBe("no-store");
});

test("compresses a large response on request", async () => {
  await insertNumberedCatalogItems(database, 100);
  const client = await createClient(database, await insertUser(database));

  const response = await client.get("/catalog/pages").set("Accept-Encoding", "gzip");

  expect(response.get("Content-Encoding")).toBe("gzip");
});
