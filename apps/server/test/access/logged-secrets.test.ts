import { sql } from "drizzle-orm";
import type { Agent } from "supertest";
import { expect, test } from "vitest";

import { createInvitation } from "../../src/auth/invitations.ts";
import { TEST_JWT_SECRET } from "../support/app.ts";
import { buildCountRequest } from "../support/builders.ts";
import { buildConfirmation, SHARED_SECRET } from "../support/cxml-documents.ts";
import { buildStorefrontSettings, startCxmlReceiver } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, insertOrderingData } from "../support/order-builders.ts";
import { startServerProcess } from "../support/server-process.ts";

const { database, databaseUrl } = await setUpTestDatabase();

const PASSWORD_HASH_PREFIX = "$argon2";

/** Makes sign-in requests succeed, be refused and fail, and returns the credentials they carried. */
async function exerciseAuthRoutes(
  client: Agent,
  { id, email }: { id: string; email: string },
): Promise<string[]> {
  const password = "a-password-for-no-log";
  const { code: invitationCode } = await createInvitation(database, id, new Date());
  const setPassword = () => client.post("/auth/password").send({ email, invitationCode, password });

  // A failed query's error holds its parameters and the failing row.
  await database.execute(sql`alter table users add constraint fault check (false) not valid`);
  await setPassword().expect(500);
  await database.execute(sql`alter table users drop constraint fault`);

  await setPassword().expect(204);
  await client
    .post("/auth/login")
    .send({ email, password: `${password}!` })
    .expect(401);
  await client.post("/auth/login").type("json").send(`{"password":${password}}`).expect(400);
  const { body } = await client.post("/auth/login").send({ email, password }).expect(200);
  await client.get("/closets").auth(body.accessToken, { type: "bearer" }).expect(200);
  await client.post("/auth/refresh").send({ refreshToken: body.refreshToken }).expect(200);
  return [password, PASSWORD_HASH_PREFIX, invitationCode, body.accessToken, body.refreshToken];
}

async function exerciseCxml(client: Agent, closetId: string): Promise<void> {
  const order = buildOrderRequest(closetId);
  await client
    .post("/sessions")
    .send(buildCountRequest(closetId, { GLOVES: 4 }))
    .expect(201);
  await client.post("/orders").send(order).expect(201);
  for (const sharedSecret of [SHARED_SECRET, `${SHARED_SECRET}!`, `${SHARED_SECRET}&`]) {
    await client.post("/cxml").type("xml").send(buildConfirmation(order.orderId, { sharedSecret }));
  }
}

test("no password, token or secret reaches the server's output at log level trace", async () => {
  const { admin, closet } = await insertOrderingData(database);
  const { endpoint } = await startCxmlReceiver((response) => response.destroy());
  const server = await startServerProcess(databaseUrl, admin, {
    ...buildStorefrontSettings(endpoint),
    ERP_URL: endpoint.url,
    ERP_SHARED_SECRET: SHARED_SECRET,
    LOG_LEVEL: "trace",
  });

  const credentials = await exerciseAuthRoutes(server.client, admin);
  await exerciseCxml(server.client, closet.id);
  await expect.poll(server.getOutput, { timeout: 10_000 }).toContain("Count report not delivered");
  await server.stopServer("SIGTERM");

  const secrets = [...credentials, SHARED_SECRET, TEST_JWT_SECRET, databaseUrl];
  expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});
