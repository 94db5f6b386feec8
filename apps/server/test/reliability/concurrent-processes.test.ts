import { expect, test } from "vitest";

import { countLines } from "../../src/db/schema/counts.ts";
import { createClient } from "../support/app.ts";
import { buildCountRequest } from "../support/builders.ts";
import { buildStorefrontSettings, startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, insertOrderingData } from "../support/order-builders.ts";
import { setUpReportQueue } from "../support/report-queue.ts";
import { startServerProcess } from "../support/server-process.ts";
import { blockWrites, waitForBlockedRequests } from "./database-faults.ts";
import { postForStatus } from "./requests.ts";

const { database, databaseUrl } = await setUpTestDatabase();

async function startTwoServers() {
  const { admin, closet } = await insertOrderingData(database);
  const storefront = await startCxmlReceiver();
  const startServer = () =>
    startServerProcess(databaseUrl, admin, buildStorefrontSettings(storefront.endpoint));
  const servers = await Promise.all([startServer(), startServer()]);

  /** Posts one body to each server, and lets neither write until both are in a transaction. */
  async function postConcurrently(path: string, tableName: string, bodies: [object, object]) {
    const unblockWrites = await blockWrites(database, tableName);
    const requests = [
      postForStatus(servers[0].client, path, bodies[0]),
      postForStatus(servers[1].client, path, bodies[1]),
    ];
    await waitForBlockedRequests(database, 2);
    await unblockWrites();
    return new Set(await Promise.all(requests));
  }
  return { admin, closet, storefront, postConcurrently };
}

test("the same count at two processes is stored and reported once", async () => {
  const { closet, postConcurrently } = await startTwoServers();
  const { listQueuedSessionIds } = await setUpReportQueue(database);
  const count = buildCountRequest(closet.id, { GLOVES: 4 });

  const statuses = await postConcurrently("/sessions", "count_sessions", [count, count]);

  expect(statuses).toEqual(new Set([200, 201]));
  expect(await database.$count(countLines)).toBe(1);
  expect(await listQueuedSessionIds()).toEqual([count.sessionId]);
});

test("the same order at two processes reaches the storefront once", async () => {
  const { closet, storefront, postConcurrently } = await startTwoServers();
  const order = buildOrderRequest(closet.id);

  const statuses = await postConcurrently("/orders", "orders", [order, order]);

  expect(statuses).toEqual(new Set([200, 201]));
  expect(storefront.documents).toHaveLength(1);
});

test("of two orders for one count at two processes, one is refused", async () => {
  const { admin, closet, storefront, postConcurrently } = await startTwoServers();
  const count = buildCountRequest(closet.id, { GLOVES: 4 });
  await (await createClient(database, admin)).post("/sessions").send(count).expect(201);
  const buildOrder = () => ({ ...buildOrderRequest(closet.id), sessionId: count.sessionId });

  const statuses = await postConcurrently("/orders", "orders", [buildOrder(), buildOrder()]);

  expect(statuses).toEqual(new Set([201, 409]));
  expect(storefront.documents).toHaveLength(1);
});
