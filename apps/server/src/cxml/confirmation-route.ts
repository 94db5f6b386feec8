import { z } from "zod";

import { ApiError, STATUS_BY_ERROR_CODE } from "../http/api-error.ts";
import { defineRoute } from "../http/route.ts";
import { applyConfirmation } from "../orders/apply-confirmation.ts";
import { parseConfirmationRequest } from "./confirmation-request.ts";
import { serializeResponse } from "./envelope.ts";
import { hasSharedSecret } from "./shared-secret.ts";
import { parseDocument } from "./xml-reader.ts";

export const confirmationRoute = defineRoute({
  operationId: "receiveConfirmation",
  summary: "Apply the storefront's cXML ConfirmationRequest, authenticated by its shared secret",
  method: "post",
  path: "/cxml",
  access: "public",
  mediaType: "text/xml",
  body: z.instanceof(Buffer, { error: "Must be a cXML document" }).meta({ type: "string" }),
  responses: { 200: z.string() },
  async handleRequest(
    { body, contentType },
    { database, logger, storefrontSharedSecret, getCurrentTime },
  ) {
    try {
      const root = parseDocument(body, contentType);
      if (!storefrontSharedSecret || !hasSharedSecret(root, storefrontSharedSecret)) {
        throw new ApiError("unauthorized", "Header/Sender/Credential/SharedSecret is incorrect");
      }
      const { orderId, confirmation } = parseConfirmationRequest(root);
      await applyConfirmation(database, orderId, confirmation, getCurrentTime());
      return { status: 200, body: serializeResponse(200) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      logger.warn({ reason: error.message }, "Confirmation refused");
      // cXML reports a refusal in the Response document, and only transport errors in HTTP.
      return {
        status: 200,
        body: serializeResponse(STATUS_BY_ERROR_CODE[error.code], error.message),
      };
    }
  },
});
