import type { ServerResponse } from "node:http";

import type { Agent } from "supertest";
import { describe, expect, test, vi } from "vitest";

import { countLines, countSessions } from "../../src/db/schema/counts.ts";
import { orders } from "../../src/db/schema/orders.ts";
import { buildCountRequest } from "../support/builders.ts";
import { buildResponse } from "../support/cxml-documents.ts";
import { buildStorefrontSettings, startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, insertOrderingData } from "../support/order-builders.ts";
import { setUpReportQueue } from "../support/report-queue.ts";
import { startServerProcess } from "../support/server-process.ts";
import { blockWrites, waitForBlockedRequests } from "./database-faults.ts";
import { postForStatus } from "./requests.ts";

const { database, databaseUrl } = await setUpTestDatabase();

async function startUnresponsiveStorefront() {
  let pendingResponse: ServerResponse | undefined;
  const { endpoint, documents } = await startCxmlReceiver(
    (response) => (pendingResponse = response),
  );
  const waitForOrder = () => vi.waitUntil(() => pendingResponse, { timeout: 10_000 });
  return { settings: buildStorefrontSettings(endpoint), documents, waitForOrder };
}

describe("SIGKILL", () => {
  test("in the middle of a count's transaction stores no part of the count", async () => {
    const { admin, closet } = await insertOrderingData(database);
    const { listQueuedSessionIds } = await setUpReportQueue(database);
    const { client, stopServer } = await startServerProcess(databaseUrl, admin);
    const unblockWrites = await blockWrites(database, "latest_quantities");
    const upload = postForStatus(client, "/sessions", buildCountRequest(closet.id, { GLOVES: 4 }));
    await waitForBlockedRequests(database, 1);

    await stopServer("SIGKILL");
    await unblockWrites();

    expect(await upload).toBeNull();
    expect(await database.$count(countSessions)).toBe(0);
    expect(await listQueuedSessionIds()).toEqual([]);
  });

  test("during 40 uploads leaves each count and its report once after the retries", async () => {
    const { admin, closet } = await insertOrderingData(database);
    const { listQueuedSessionIds } = await setUpReportQueue(database);
    const [server, nextServer] = await Promise.all([
      startServerProcess(databaseUrl, admin),
      startServerProcess(databaseUrl, admin),
    ]);
    const counts = Array.from({ length: 40 }, () =>
      buildCountRequest(closet.id, { GLOVES: 4, GAUZE: 7 }),
    );
    const uploads = counts.map((count) => postForStatus(server.client, "/sessions", count));

    await Promise.race(uploads);
    await server.stopServer("SIGKILL");
    const statuses = await Promise.all(uploads);
    const unconfirmedCounts = counts.filter((_, index) => statuses[index] !== 201);
    for (const count of unconfirmedCounts) await nextServer.client.post("/sessions").send(count);

    expect(await database.$count(countSessions)).toBe(40);
    expect(await database.$count(countLines)).toBe(80);
    expect((await listQueuedSessionIds()).toSorted()).toEqual(
      counts.map((count) => count.sessionId).toSorted(),
    );
  });

  test("during the storefront call leaves an unacknowledged order that a retry does not resend", async () => {
    const { admin, closet } = await insertOrderingData(database);
    const storefront = await startUnresponsiveStorefront();
    const server = await startServerProcess(databaseUrl, admin, storefront.settings);
    const request = buildOrderRequest(closet.id);
    void postForStatus(server.client, "/orders", request);
    await storefront.waitForOrder();

    await server.stopServer("SIGKILL");
    const nextServer = await startServerProcess(databaseUrl, admin, storefront.settings);
    const response = await nextServer.client.post("/orders").send(request);

    expect(response).toMatchObject({ status: 200, body: { status: "sent", acknowledgedAt: null } });
    expect(storefront.documents).toHaveLength(1);
  });
});

describe("SIGTERM", () => {
  async function waitUntilNotListening(client: Agent): Promise<void> {
    await vi.waitFor(() => expect(client.get("/health")).rejects.toThrow("ECONNREFUSED"), {
      timeout: 10_000,
    });
  }

  test("finishes an upload in progress before the process exits", async () => {
    const { admin, closet } = await insertOrderingData(database);
    const { client, stopServer } = await startServerProcess(databaseUrl, admin);
    const unblockWrites = await blockWrites(database, "latest_quantities");
    const upload = postForStatus(client, "/sessions", buildCountRequest(closet.id, { GLOVES: 4 }));
    await waitForBlockedRequests(database, 1);

    const exitCode = stopServer("SIGTERM");
    await waitUntilNotListening(client);
    await unblockWrites();

    expect(await upload).toBe(201);
    expect(await exitCode).toBe(0);
  });

  test("records the storefront's reply to an order whose client has disconnected", async () => {
    const { admin, closet } = await insertOrderingData(database);
    const storefront = await startUnresponsiveStorefront();
    const { client, stopServer } = await startServerProcess(
      databaseUrl,
      admin,
      storefront.settings,
    );
    const request = client.post("/orders").send(buildOrderRequest(closet.id));
    request.catch(() => {});
    const storefrontResponse = await storefront.waitForOrder();
    void request.abort();

    const exitCode = stopServer("SIGTERM");
    await waitUntilNotListening(client);
    storefrontResponse.end(buildResponse(201));

    expect(await exitCode).toBe(0);
    expect(await database.select().from(orders)).toMatchObject([{ status: "pending_approval" }]);
  });
});
