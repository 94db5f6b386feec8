import type { CountReport, CountReportLine } from "../erp/erp.ts";
import {
  buildHeader,
  buildText,
  type CxmlCredentials,
  formatTimestamp,
  serializeDocument,
} from "./envelope.ts";

function buildProductActivityDetails(line: CountReportLine, closet: CountReport["closet"]) {
  return {
    ItemID: { SupplierPartID: line.catalogItemId },
    Description: buildText(line.description),
    Contact: {
      "@role": "locationTo",
      Name: buildText(closet.name),
      IdReference: { "@domain": "storageLocation", "@identifier": closet.id },
    },
    Inventory: {
      StockOnHandQuantity: { "@quantity": line.quantity, UnitOfMeasure: line.unitOfMeasure },
    },
  };
}

/** The payloadID and timestamp derive from the count, so a retried report repeats them. */
export function serializeProductActivityMessage(
  report: CountReport,
  credentials: CxmlCredentials,
): string {
  return serializeDocument(
    { payloadId: `${report.sessionId}@counts.parline`, createdAt: report.submittedAt },
    {
      Header: buildHeader(report.erpCustomerCode, credentials),
      Message: {
        ProductActivityMessage: {
          ProductActivityHeader: {
            "@messageID": report.sessionId,
            "@creationDate": formatTimestamp(report.submittedAt),
            "@processType": "VMI",
          },
          ProductActivityDetails: report.lines.map((line) =>
            buildProductActivityDetails(line, report.closet),
          ),
        },
      },
    },
  );
}
