import { expect, test } from "vitest";

import { countLines, countSessions } from "../../src/db/schema/counts.ts";
import { buildCountRequest } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { insertOrderingData } from "../support/order-builders.ts";
import { setUpReportQueue } from "../support/report-queue.ts";
import { startServerProcess } from "../support/server-process.ts";
import { blockWrites, dropServerConnections, waitForBlockedRequests } from "./database-faults.ts";
import { postForStatus } from "./requests.ts";

const { database, databaseUrl } = await setUpTestDatabase();

test("an upload whose database connection drops gets 503, and its retry is stored", async () => {
  const { admin, closet } = await insertOrderingData(database);
  const { client } = await startServerProcess(databaseUrl, admin);
  const count = buildCountRequest(closet.id, { GLOVES: 4 });
  const unblockWrites = await blockWrites(database, "latest_quantities");
  const upload = postForStatus(client, "/sessions", count);
  await waitForBlockedRequests(database, 1);

  await dropServerConnections(database);
  const firstStatus = await upload;
  await unblockWrites();

  expect(firstStatus).toBe(503);
  await expect.poll(() => postForStatus(client, "/sessions", count), { timeout: 10_000 }).toBe(201);
});

test("connections that drop throughout 60 uploads leave each count and its report once", async () => {
  const { admin, closet } = await insertOrderingData(database);
  const { listQueuedSessionIds } = await setUpReportQueue(database);
  const { client } = await startServerProcess(databaseUrl, admin);
  async function uploadCount(): Promise<void> {
    const count = buildCountRequest(closet.id, { GLOVES: 4, GAUZE: 7 });
    await expect
      .poll(() => postForStatus(client, "/sessions", count), { timeout: 10_000 })
      .not.toBe(503);
  }

  for (let batchIndex = 0; batchIndex < 12; batchIndex += 1) {
    const uploads = Array.from({ length: 5 }, uploadCount);
    await Promise.race(uploads);
    await dropServerConnections(database);
    await Promise.all(uploads);
  }

  expect(await database.$count(countSessions)).toBe(60);
  expect(await database.$count(countLines)).toBe(120);
  expect(await listQueuedSessionIds()).toHaveLength(60);
});
