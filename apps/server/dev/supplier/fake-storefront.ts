import { setTimeout } from "node:timers/promises";

import type { XmlElement } from "@rgrove/parse-xml";
import Big from "big.js";
import { type RequestHandler, Router } from "express";

import type { CxmlEndpoint } from "../../src/cxml/client.ts";
import { receiveDocument } from "./receive-document.ts";
import { type OrderDecision, parseOrderRequest, type ReceivedOrder } from "./received-order.ts";
import { sendConfirmation } from "./send-confirmation.ts";

export const APPROVAL_THRESHOLD = "500.00";
const AUTO_CONFIRMATION_DELAY_MS = 1_500;

/** `confirmationEndpoint` is the server's POST /cxml. Orders are kept in memory. */
export function createFakeStorefront(confirmationEndpoint: CxmlEndpoint) {
  const ordersByReference = new Map<string, ReceivedOrder>();

  function receiveOrder(root: XmlElement): number {
    const request = parseOrderRequest(root);
    const reference = `WEB-${request.payloadId.slice(0, 8).toUpperCase()}`;
    const needsApproval = new Big(request.total).gt(APPROVAL_THRESHOLD);
    const order: ReceivedOrder = {
      ...request,
      reference,
      status: needsApproval ? "pending" : "approved",
    };
    ordersByReference.set(reference, order);
    if (needsApproval) return 201;

    setTimeout(AUTO_CONFIRMATION_DELAY_MS)
      .then(() => sendConfirmation(confirmationEndpoint, order, "approved"))
      .catch(console.error);
    return 200;
  }

  function handleDecision(decision: OrderDecision): RequestHandler<{ reference: string }> {
    return async (request, response) => {
      const order = ordersByReference.get(request.params.reference);
      if (order?.status === "pending") {
        await sendConfirmation(confirmationEndpoint, order, decision);
        order.status = decision;
      }
      response.redirect(303, "/");
    };
  }

  const router = Router()
    .post("/storefront", receiveDocument(confirmationEndpoint.sharedSecret, receiveOrder))
    .post("/orders/:reference/approve", handleDecision("approved"))
    .post("/orders/:reference/reject", handleDecision("rejected"));
  return { router, listOrders: () => [...ordersByReference.values()].toReversed() };
}
