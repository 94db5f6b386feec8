import { expect, test, vi } from "vitest";

import { users } from "../../src/db/schema/auth.ts";
import { createAnonymousClient } from "../support/app.ts";
import { insertUser } from "../support/builders.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();
const client = createAnonymousClient(database);

const INVALID_CREDENTIALS_RESPONSE = {
  status: 401,
  body: { code: "invalid_credentials", message: "Email or password is incorrect." },
};

async function waitUntilQueryIsBlocked(): Promise<void> {
  const blockedQueries =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await vi.waitUntil(async () => (await database.execute(blockedQueries)).rowCount, 20_000);
}

test("returns the user and the account, without the password hash", async () => {
  const { id, accountId, email, role, displayName } = await insertUserWithCredentials(database);

  const { body } = await client.post("/auth/login").send(CREDENTIALS);

  expect(body.user).toEqual({ id, accountId, email, role, displayName });
  expect(body.account).toMatchObject({ id: accountId, timeZone: "America/Chicago" });
});

test("returns an access token that authorizes requests", async () => {
  await insertUserWithCredentials(database);

  const { body } = await client.post("/auth/login").send(CREDENTIALS);

  await client.get("/closets").auth(body.accessToken, { type: "bearer" }).expect(200);
});

test("ignores the email's case and surrounding spaces", async () => {
  await insertUserWithCredentials(database);

  const response = await client
    .post("/auth/login")
    .send({ ...CREDENTIALS, email: " Dana@Lakeside.EXAMPLE " });

  expect(response.status).toBe(200);
});

test("refuses a wrong password", async () => {
  await insertUserWithCredentials(database);

  const response = await client.post("/auth/login").send({ ...CREDENTIALS, password: "wrong" });

  expect(response).toMatchObject(INVALID_CREDENTIALS_RESPONSE);
});

test("answers an unknown email as it does a wrong password", async () => {
  const response = await client.post("/auth/login").send(CREDENTIALS);

  expect(response).toMatchObject(INVALID_CREDENTIALS_RESPONSE);
});

test("answers a disabled user as it does a wrong password", async () => {
  await insertUserWithCredentials(database, { disabled: true });

  const response = await client.post("/auth/login").send(CREDENTIALS);

  expect(response).toMatchObject(INVALID_CREDENTIALS_RESPONSE);
});

test("answers a user without a password as it does a wrong password", async () => {
  await insertUser(database, { email: CREDENTIALS.email, passwordHash: null });

  const response = await client.post("/auth/login").send(CREDENTIALS);

  expect(response).toMatchObject(INVALID_CREDENTIALS_RESPONSE);
});

test("refuses a password that is replaced while it is being checked", async () => {
  await insertUserWithCredentials(database);

  const { pendingStatus } = await database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash: "new-hash" });
    const pendingSignIn = client
      .post("/auth/login")
      .send(CREDENTIALS)
      .then(({ status }) => status);
    await waitUntilQueryIsBlocked();
    return { pendingStatus: pendingSignIn };
  });

  expect(await pendingStatus).toBe(401);
});
