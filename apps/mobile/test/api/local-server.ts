import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

interface ReceivedRequest {
  method?: string;
  url?: string;
  authorization?: string;
  body: unknown;
}

export type RequestHandler = (request: ReceivedRequest, response: ServerResponse) => void;

export function sendJson(response: ServerResponse, status: number, body?: unknown): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

/** Starts an HTTP server on a free loopback port. */
export async function startLocalServer(handleRequest: RequestHandler) {
  const requests: ReceivedRequest[] = [];
  const server = createServer((message, response) => {
    void text(message).then((bodyText) => {
      const { method, url, headers } = message;
      const body: unknown =
        headers["content-type"] === "application/json" ? JSON.parse(bodyText) : undefined;
      const request = { method, url, authorization: headers.authorization, body };
      requests.push(request);
      handleRequest(request, response);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
