import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { enqueueCountReport, installReportQueue } from "../../src/erp/report-queue.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { setUpReportQueue } from "../support/report-queue.ts";

const { database } = await setUpTestDatabase();

test("a report is rolled back with its count's transaction", async () => {
  const { queue, listQueuedSessionIds } = await setUpReportQueue(database);

  const result = database.transaction(async (transaction) => {
    await enqueueCountReport(queue, transaction, randomUUID());
    throw new Error("Count not stored");
  });

  await expect(result).rejects.toThrow("Count not stored");
  expect(await listQueuedSessionIds()).toEqual([]);
});

test("migrating again keeps the queued reports", async () => {
  const { queue, listQueuedSessionIds } = await setUpReportQueue(database);
  const sessionId = randomUUID();
  await database.transaction((transaction) => enqueueCountReport(queue, transaction, sessionId));

  await installReportQueue(database);

  expect(await listQueuedSessionIds()).toEqual([sessionId]);
});
