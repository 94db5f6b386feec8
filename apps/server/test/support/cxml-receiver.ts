import { once } from "node:events";
import { createServer, type RequestListener, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import type { XmlElement } from "@rgrove/parse-xml";
import { onTestFinished } from "vitest";

import type { CxmlEndpoint } from "../../src/cxml/client.ts";
import { parseDocument } from "../../src/cxml/xml-reader.ts";
import { buildResponse, SHARED_SECRET } from "./cxml-documents.ts";

export type Responder = (response: ServerResponse) => unknown;

export function respondWithStatus(cxmlStatus: number, detail = "", httpStatus = 200): Responder {
  return (response) => response.writeHead(httpStatus).end(buildResponse(cxmlStatus, detail));
}

/** Listens on a free loopback port until `close` is called or the test ends. */
export async function startHttpServer(listener?: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close };
}

export function buildEndpoint(url: string): CxmlEndpoint {
  return { url, sharedSecret: SHARED_SECRET, supplierIdentity: "acme-supply" };
}

/** A storefront or ERP that records each document and replies through `respond`. */
export async function startCxmlReceiver(respond: Responder = respondWithStatus(200)) {
  const documents: XmlElement[] = [];
  const { url, close } = await startHttpServer((request, response) => {
    buffer(request).then(
      (body) => {
        documents.push(parseDocument(body));
        return respond(response);
      },
      // The sender was killed during the request.
      () => response.destroy(),
    );
  });
  return { endpoint: buildEndpoint(url), documents, close };
}

export function buildStorefrontSettings({ url, sharedSecret }: CxmlEndpoint) {
  return { STOREFRONT_URL: url, STOREFRONT_SHARED_SECRET: sharedSecret };
}
