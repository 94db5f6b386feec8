import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { registerReportCommands } from "../../src/erp/commands.ts";
import { REPORT_QUEUE } from "../../src/erp/report-queue.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { setUpReportQueue } from "../support/report-queue.ts";
import { runCommand } from "../support/run-command.ts";

const { database } = await setUpTestDatabase();

async function setUpFailedReport(message: string) {
  const { queue, listQueuedSessionIds } = await setUpReportQueue(database);
  const sessionId = randomUUID();
  await queue.send(REPORT_QUEUE, { sessionId }, { retryLimit: 0 });
  await queue.fail(REPORT_QUEUE, await queue.fetch(REPORT_QUEUE), { message });
  return { sessionId, listQueuedSessionIds };
}

test("reports failed prints each report's count and last error on one line", async () => {
  const { sessionId } = await setUpFailedReport("cXML status 500:\n\tDatabase locked");

  const lines = await runCommand(database, registerReportCommands, "reports failed");

  expect(lines.map((line) => line.split("\t"))).toEqual([
    [sessionId, expect.any(String), "cXML status 500: Database locked"],
  ]);
});

test("reports retry moves the failed reports back to the queue", async () => {
  const { sessionId, listQueuedSessionIds } = await setUpFailedReport("Network error: ETIMEDOUT");

  await runCommand(database, registerReportCommands, "reports retry");

  expect(await listQueuedSessionIds()).toEqual([sessionId]);
  expect(await runCommand(database, registerReportCommands, "reports failed")).toEqual([
    "No failed reports.",
  ]);
});
