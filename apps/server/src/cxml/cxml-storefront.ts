import type { Storefront, StorefrontReply } from "../orders/storefront.ts";
import {
  type CxmlEndpoint,
  type CxmlReply,
  describeReply,
  isSuccessCode,
  NetworkError,
  postDocument,
} from "./client.ts";
import { serializeOrderRequest } from "./order-request.ts";

// These occur before the first byte of the request. After any other, the order may have arrived.
const CONNECT_ERROR_CODES = new Set(["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN"]);

function interpretReply(reply: CxmlReply): StorefrontReply {
  if (reply.status) {
    const { code, message } = reply.status;
    if (code === 201) return { outcome: "pending_approval" };
    if (isSuccessCode(code)) return { outcome: "received" };
    if (code >= 400 && code < 500) return { outcome: "failed", reason: message };
  }
  return { outcome: "unknown", reason: describeReply(reply) };
}

function interpretNetworkError(error: NetworkError): StorefrontReply {
  return CONNECT_ERROR_CODES.has(error.code)
    ? { outcome: "failed", reason: "The storefront could not be reached." }
    : { outcome: "unknown", reason: error.message };
}

export function createCxmlStorefront(endpoint: CxmlEndpoint): Storefront {
  return {
    async sendOrder(order) {
      try {
        return interpretReply(await postDocument(endpoint, serializeOrderRequest(order, endpoint)));
      } catch (error) {
        if (error instanceof NetworkError) return interpretNetworkError(error);
        throw error;
      }
    },
  };
}
