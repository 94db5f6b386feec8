import { expect, test } from "vitest";

import { buildCountRequest } from "../support/builders.ts";
import { startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { insertOrderingData } from "../support/order-builders.ts";
import { startServerProcess } from "../support/server-process.ts";

const { database, databaseUrl } = await setUpTestDatabase();

test("a count stored without ERP_URL is reported once a process has it", async () => {
  const { admin, closet } = await insertOrderingData(database);
  const { endpoint, documents } = await startCxmlReceiver();
  const server = await startServerProcess(databaseUrl, admin);
  await server.client
    .post("/sessions")
    .send(buildCountRequest(closet.id, { GLOVES: 4 }))
    .expect(201);
  await server.stopServer("SIGKILL");

  await startServerProcess(databaseUrl, admin, {
    ERP_URL: endpoint.url,
    ERP_SHARED_SECRET: endpoint.sharedSecret,
  });

  await expect.poll(() => documents, { timeout: 10_000 }).toHaveLength(1);
});
