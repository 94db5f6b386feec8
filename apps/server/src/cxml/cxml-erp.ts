import type { Erp } from "../erp/erp.ts";
import {
  type CxmlEndpoint,
  type CxmlReply,
  describeReply,
  isSuccessCode,
  postDocument,
} from "./client.ts";
import { serializeProductActivityMessage } from "./product-activity-message.ts";

function isAcknowledgement({ httpStatus, hasBody, status }: CxmlReply): boolean {
  // A cXML Message is one-way, so a receiver may acknowledge it with an empty body.
  return status ? isSuccessCode(status.code) : isSuccessCode(httpStatus) && !hasBody;
}

export function createCxmlErp(endpoint: CxmlEndpoint): Erp {
  return {
    async sendCountReport(report) {
      const reply = await postDocument(endpoint, serializeProductActivityMessage(report, endpoint));
      if (!isAcknowledgement(reply)) throw new Error(describeReply(reply));
    },
  };
}
