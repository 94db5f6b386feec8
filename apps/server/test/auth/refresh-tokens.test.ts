import { beforeEach, expect, test } from "vitest";

import { refreshTokens, users } from "../../src/db/schema/auth.ts";
import { createAnonymousClient } from "../support/app.ts";
import { freezeClock } from "../support/clock.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";

const SIGN_IN_TIME = "2026-01-01T12:00:00Z";

const { database } = await setUpTestDatabase();
const client = createAnonymousClient(database, freezeClock(SIGN_IN_TIME));

beforeEach(() => insertUserWithCredentials(database));

async function signIn(): Promise<string> {
  const { body } = await client.post("/auth/login").send(CREDENTIALS).expect(200);
  return body.refreshToken;
}

function sendRefresh(refreshToken: string, time = SIGN_IN_TIME) {
  return createAnonymousClient(database, freezeClock(time))
    .post("/auth/refresh")
    .send({ refreshToken });
}

test("exchanges a refresh token for an access token that authorizes requests", async () => {
  const { body } = await sendRefresh(await signIn());

  await client.get("/closets").auth(body.accessToken, { type: "bearer" }).expect(200);
});

test("accepts a refresh token again while its successor is unused", async () => {
  const refreshToken = await signIn();

  await sendRefresh(refreshToken);

  await sendRefresh(refreshToken).expect(200);
});

test("refuses a refresh token once its successor has been used", async () => {
  const refreshToken = await signIn();
  const { body: successor } = await sendRefresh(refreshToken);

  await sendRefresh(successor.refreshToken);

  await sendRefresh(refreshToken).expect(401);
});

test("accepts the first successor after a repeated refresh issued a second", async () => {
  const refreshToken = await signIn();
  const { body: firstSuccessor } = await sendRefresh(refreshToken);

  await sendRefresh(refreshToken);

  await sendRefresh(firstSuccessor.refreshToken).expect(200);
});

test("refuses a refresh token after 30 days", async () => {
  await sendRefresh(await signIn(), "2026-01-31T12:00:00Z").expect(401);
});

test("counts the 30 days from the last refresh", async () => {
  const { body: successor } = await sendRefresh(await signIn(), "2026-01-31T11:59:00Z");

  await sendRefresh(successor.refreshToken, "2026-03-01T12:00:00Z").expect(200);
});

test("refuses a disabled user's refresh token", async () => {
  const refreshToken = await signIn();

  await database.update(users).set({ disabled: true });

  await sendRefresh(refreshToken).expect(401);
});

test("revokes a token's predecessor too at sign-out", async () => {
  const predecessor = await signIn();
  const { refreshToken } = (await sendRefresh(predecessor)).body;

  await client.post("/auth/logout").send({ refreshToken }).expect(204);

  await sendRefresh(predecessor).expect(401);
  await sendRefresh(refreshToken).expect(401);
});

test("keeps the user's other phone signed in at sign-out", async () => {
  const otherPhoneToken = await signIn();

  await client.post("/auth/logout").send({ refreshToken: await signIn() });

  await sendRefresh(otherPhoneToken).expect(200);
});

test("accepts a sign-out with an unknown token", async () => {
  await client.post("/auth/logout").send({ refreshToken: "unknown" }).expect(204);
});

test("stores only a hash of the token", async () => {
  const refreshToken = await signIn();

  expect(JSON.stringify(await database.select().from(refreshTokens))).not.toContain(refreshToken);
});
