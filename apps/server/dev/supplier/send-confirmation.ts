import { randomUUID } from "node:crypto";

import { type CxmlEndpoint, describeReply, postDocument } from "../../src/cxml/client.ts";
import { buildHeader, formatTimestamp, serializeDocument } from "../../src/cxml/envelope.ts";
import type { OrderDecision, ReceivedOrder } from "./received-order.ts";

const HEADER_BY_DECISION = {
  approved: { "@type": "accept" },
  rejected: { "@type": "reject", Comments: "Over this month's supply budget." },
};

export async function sendConfirmation(
  endpoint: CxmlEndpoint,
  order: ReceivedOrder,
  decision: OrderDecision,
): Promise<void> {
  const createdAt = new Date();
  const document = serializeDocument(
    { payloadId: `${randomUUID()}@storefront`, createdAt, dtd: "Fulfill.dtd" },
    {
      Header: buildHeader(endpoint.supplierIdentity, endpoint),
      Request: {
        ConfirmationRequest: {
          ConfirmationHeader: {
            "@confirmID": order.reference,
            "@noticeDate": formatTimestamp(createdAt),
            ...HEADER_BY_DECISION[decision],
          },
          OrderReference: { DocumentReference: { "@payloadID": order.payloadId } },
        },
      },
    },
  );
  const reply = await postDocument(endpoint, document);
  if (reply.status?.code !== 200) {
    throw new Error(`Confirmation of ${order.reference} failed with ${describeReply(reply)}`);
  }
}
