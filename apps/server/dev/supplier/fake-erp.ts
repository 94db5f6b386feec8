import type { XmlElement } from "@rgrove/parse-xml";
import { Router } from "express";

import { findElements, getElement } from "../../src/cxml/xml-reader.ts";
import { receiveDocument } from "./receive-document.ts";

export interface ReceivedReport {
  erpCustomerCode: string;
  closetName: string;
  lineCount: number;
  receivedAt: Date;
}

export function createFakeErp(sharedSecret: string) {
  const reports: ReceivedReport[] = [];

  function receiveReport(root: XmlElement): number {
    const message = getElement(root, "Message/ProductActivityMessage");
    reports.push({
      erpCustomerCode: getElement(root, "Header/From/Credential/Identity").text,
      closetName: getElement(message, "ProductActivityDetails/Contact/Name").text,
      lineCount: findElements(message, "ProductActivityDetails").length,
      receivedAt: new Date(),
    });
    return 200;
  }

  const router = Router().post("/erp", receiveDocument(sharedSecret, receiveReport));
  return { router, listReports: () => reports.toReversed() };
}
