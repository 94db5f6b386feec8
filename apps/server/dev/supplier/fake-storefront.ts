import { setTimeout } from "node:timers/promises";

import type { XmlElement } from "@rgrove/parse-xml";
import Big from "big.js";
import { type RequestHandler, Router } from "express";

import type { CxmlEndpoint } from "../../src/cxml/client.ts";
import { serializeOrderRequest } from "../../src/cxml/order-request.ts";
import { parseDocument } from "../../src/cxml/xml-reader.ts";
import type { StorefrontOrder } from "../../src/orders/storefront.ts";
import { receiveDocument } from "./receive-document.ts";
import { type OrderDecision, parseOrderRequest, type ReceivedOrder } from "./received-order.ts";
import { sendConfirmation } from "./send-confirmation.ts";

export const APPROVAL_THRESHOLD = "500.00";
const AUTO_CONFIRMATION_DELAY_MS = 1_500;

/** `confirmationEndpoint` is the server's POST /cxml. Orders are kept in memory. */
export function createFakeStorefront(
  confirmationEndpoint: CxmlEndpoint,
  pendingOrders: StorefrontOrder[],
) {
  const ordersByReference = new Map<string, ReceivedOrder>();
  for (const order of pendingOrders) {
    addOrder(parseDocument(Buffer.from(serializeOrderRequest(order, confirmationEndpoint))));
  }

  function addOrder(root: XmlElement): ReceivedOrder {
    const request = parseOrderRequest(root);
    const reference = `WEB-${request.payloadId.slice(0, 8).toUpperCase()}`;
    const order: ReceivedOrder = { ...request, reference, status: "pending" };
    ordersByReference.set(reference, order);
    return order;
  }

  function receiveOrder(root: XmlElement): number {
    const order = addOrder(root);
    if (new Big(order.total).gt(APPROVAL_THRESHOLD)) return 201;

    order.status = "approved";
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
