import { expect, onTestFinished, test, vi } from "vitest";

import { createCxmlErp } from "../../src/cxml/cxml-erp.ts";
import { findElements, getElement } from "../../src/cxml/xml-reader.ts";
import { getOnlyRow } from "../../src/db/rows.ts";
import {
  enqueueCountReport,
  FAILED_REPORT_QUEUE,
  REPORT_QUEUE,
} from "../../src/erp/report-queue.ts";
import { startReportWorker } from "../../src/erp/report-worker.ts";
import { createLogger } from "../../src/logger.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { type Responder, respondWithStatus, startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { setUpReportQueue } from "../support/report-queue.ts";

const { database } = await setUpTestDatabase();

const WAIT_OPTIONS = { timeout: 15_000 };

async function setUpReporting(respond?: Responder) {
  const { queue } = await setUpReportQueue(database);
  const { endpoint, documents } = await startCxmlReceiver(respond);
  await startReportWorker(queue, {
    database,
    erp: createCxmlErp(endpoint),
    logger: createLogger("silent"),
  });
  const { closet, submitCount } = await setUpCloset(database, {
    enqueueCountReport: (transaction, sessionId) =>
      enqueueCountReport(queue, transaction, sessionId),
  });
  const waitForDocument = (index: number) => vi.waitUntil(() => documents[index], WAIT_OPTIONS);
  return { queue, closet, submitCount, waitForDocument };
}

test("reports a count's counted lines, including a zero, and omits the uncounted ones", async () => {
  const { closet, submitCount, waitForDocument } = await setUpReporting();

  await submitCount({ GLOVES: 0, GAUZE: null });

  const details = findElements(
    await waitForDocument(0),
    "Message/ProductActivityMessage/ProductActivityDetails",
  );
  const lines = details.map((detail) => ({
    itemNumber: getElement(detail, "ItemID/SupplierPartID").text,
    quantity: getElement(detail, "Inventory/StockOnHandQuantity").attributes.quantity,
    unit: getElement(detail, "Inventory/StockOnHandQuantity/UnitOfMeasure").text,
    closetId: getElement(detail, "Contact/IdReference").attributes.identifier,
  }));
  expect(lines).toEqual([{ itemNumber: "GLOVES", quantity: "0", unit: "BX", closetId: closet.id }]);
});

test("stores a count while the ERP has not answered an earlier report", async () => {
  const { submitCount, waitForDocument } = await setUpReporting(() => {});
  await submitCount({ GLOVES: 4 });
  await waitForDocument(0);

  const result = await submitCount({ GLOVES: 5 });

  expect(result).toHaveProperty("nextDueDate");
});

test("retries a refused report with the same payloadID", async () => {
  const respond = vi.fn(respondWithStatus(200)).mockImplementationOnce(respondWithStatus(500));
  const { submitCount, waitForDocument } = await setUpReporting(respond);

  await submitCount({ GLOVES: 4 });

  const [firstAttempt, secondAttempt] = [await waitForDocument(0), await waitForDocument(1)];
  expect(secondAttempt.attributes.payloadID).toBe(firstAttempt.attributes.payloadID);
});

test("keeps a report that has run out of attempts, with its last error", async () => {
  const { queue, submitCount } = await setUpReporting(respondWithStatus(401, "Unknown sender"));
  const { retryLimit } = getOnlyRow(await queue.getQueues([REPORT_QUEUE]));
  await queue.updateQueue(REPORT_QUEUE, { retryLimit: 0 });
  onTestFinished(() => queue.updateQueue(REPORT_QUEUE, { retryLimit }));

  const { sessionId } = await submitCount({ GLOVES: 4 });

  await expect
    .poll(() => queue.findJobs(FAILED_REPORT_QUEUE), WAIT_OPTIONS)
    .toMatchObject([
      { data: { sessionId }, sourceOutput: { message: "cXML status 401: Unknown sender" } },
    ]);
});
