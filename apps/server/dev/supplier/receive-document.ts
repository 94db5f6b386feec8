import type { XmlElement } from "@rgrove/parse-xml";
import express, { type RequestHandler } from "express";

import { serializeResponse } from "../../src/cxml/envelope.ts";
import { hasSharedSecret } from "../../src/cxml/shared-secret.ts";
import { parseDocument } from "../../src/cxml/xml-reader.ts";

/** `handleDocument` gets each authenticated document and returns the cXML status code. */
export function receiveDocument(
  sharedSecret: string,
  handleDocument: (root: XmlElement) => number,
): RequestHandler[] {
  return [
    express.raw({ type: "text/xml", limit: "10mb" }),
    (request, response) => {
      const root = parseDocument(request.body);
      const statusCode = hasSharedSecret(root, sharedSecret) ? handleDocument(root) : 401;
      response.type("text/xml").send(serializeResponse(statusCode));
    },
  ];
}
