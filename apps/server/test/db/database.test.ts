import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect, onTestFinished, test } from "vitest";

import { connectDatabase } from "../../src/db/database.ts";
import { describeError } from "../../src/db/errors.ts";
import { createAnonymousClient, createClient } from "../support/app.ts";
import { insertUser } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database, databaseUrl } = await setUpTestDatabase();

/** Connects to a server that drops every connection. */
async function connectUnavailableDatabase() {
  const server = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return connectDatabase(`postgres://postgres@127.0.0.1:${(server.address() as AddressInfo).port}`);
}

/** Returns a pool whose connections are open, but never deliver an answer. */
function connectUnresponsiveDatabase() {
  const unresponsiveDatabase = connectDatabase(databaseUrl, { queryTimeoutMs: 50 });
  const pool = unresponsiveDatabase.$client;
  pool.on("acquire", (client) => client.connection.stream.pause());
  onTestFinished(() => pool.end());
  return unresponsiveDatabase;
}

test("fails the health check when an open connection stops answering", async () => {
  await createAnonymousClient(connectUnresponsiveDatabase()).get("/health").expect(503);
});

test("does not reuse a connection whose transaction timed out", async () => {
  const unresponsiveDatabase = connectUnresponsiveDatabase();

  await expect(unresponsiveDatabase.transaction(async () => {})).rejects.toThrow("begin");

  expect(unresponsiveDatabase.$client.totalCount).toBe(0);
});

test("releases a connection that is dropped during BEGIN", async () => {
  const pool = database.$client;
  pool.once(
    "acquire",
    (client) => void client.query("select pg_terminate_backend(pg_backend_pid())").catch(() => {}),
  );

  await expect(database.transaction(async () => {})).rejects.toThrow("begin");

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

test("answers a request with 503 while the database is unavailable", async () => {
  const client = await createClient(await connectUnavailableDatabase(), await insertUser(database));

  const response = await client.get("/closets");

  expect(response).toMatchObject({ status: 503, body: { code: "unavailable" } });
});

test("fails the health check while the database is unavailable", async () => {
  await createAnonymousClient(await connectUnavailableDatabase())
    .get("/health")
    .expect(503);
});

test("describes a failed connection in one line that names DATABASE_URL", async () => {
  const unavailableDatabase = await connectUnavailableDatabase();

  const message = await unavailableDatabase.execute("select 1").catch(describeError);

  expect(message).toMatch(/^Cannot reach PostgreSQL\..*DATABASE_URL.*$/);
});
