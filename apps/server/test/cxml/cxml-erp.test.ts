import { expect, test } from "vitest";

import { createCxmlErp } from "../../src/cxml/cxml-erp.ts";
import type { CountReport } from "../../src/erp/erp.ts";
import { type Responder, respondWithStatus, startCxmlReceiver } from "../support/cxml-receiver.ts";

const report: CountReport = {
  sessionId: "0b7a6c1e-3d52-4a8f-b1c4-5e9f2d7a8c30",
  submittedAt: new Date("2027-01-11T16:00:00Z"),
  erpCustomerCode: "C-1001",
  closet: { id: "9d2e4f60-71a3-4b5c-8d9e-0f1a2b3c4d5e", name: "Exam supplies" },
  lines: [{ catalogItemId: "000123", description: "Gloves", quantity: 4, unitOfMeasure: "BX" }],
};

test.each<[string, Responder]>([
  ["cXML status 200", respondWithStatus(200)],
  ["HTTP 204", (response) => response.writeHead(204).end()],
])("%s delivers a report", async (_event, respond) => {
  const { endpoint } = await startCxmlReceiver(respond);

  await expect(createCxmlErp(endpoint).sendCountReport(report)).resolves.toBeUndefined();
});

test.each<[string, Responder]>([
  ["cXML status 401: Unknown sender", respondWithStatus(401, "Unknown sender")],
  ["cXML status 500: Database locked", respondWithStatus(500, "Database locked")],
  ["HTTP status 503 without a cXML Response", (response) => response.writeHead(503).end()],
  ["HTTP status 200 without a cXML Response", (response) => response.end("<html>Sign in</html>")],
  ["Network error: ECONNRESET", (response) => response.socket?.resetAndDestroy()],
])("rejects with %j", async (message, respond) => {
  const { endpoint } = await startCxmlReceiver(respond);

  await expect(createCxmlErp(endpoint).sendCountReport(report)).rejects.toThrow(message);
});
