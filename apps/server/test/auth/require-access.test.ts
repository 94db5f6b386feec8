import { UnsecuredJWT } from "jose";
import { expect, test } from "vitest";

import { importAccessTokenKey, signAccessToken } from "../../src/auth/access-tokens.ts";
import { users } from "../../src/db/schema/auth.ts";
import { createAnonymousClient, TEST_JWT_SECRET } from "../support/app.ts";
import { insertUser } from "../support/builders.ts";
import { freezeClock } from "../support/clock.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const NOW = "2026-01-11T12:15:00Z";

const { database } = await setUpTestDatabase();

async function createToken({ secret = TEST_JWT_SECRET, issuedAt = NOW }): Promise<string> {
  const user = await insertUser(database);
  return signAccessToken(await importAccessTokenKey(secret), user.id, new Date(issuedAt));
}

function listClosets(accessToken: string) {
  return createAnonymousClient(database, freezeClock(NOW))
    .get("/closets")
    .auth(accessToken, { type: "bearer" });
}

test("accepts an access token for 15 minutes", async () => {
  await listClosets(await createToken({ issuedAt: "2026-01-11T12:00:01Z" })).expect(200);
  await listClosets(await createToken({ issuedAt: "2026-01-11T12:00:00Z" })).expect(401);
});

test("refuses a token signed with another secret", async () => {
  await listClosets(await createToken({ secret: "another-secret" })).expect(401);
});

test("refuses an unsigned token", async () => {
  const user = await insertUser(database);

  await listClosets(new UnsecuredJWT({ sub: user.id }).encode()).expect(401);
});

test("applies a role change to a token that was issued before it", async () => {
  const { client, gloves } = await setUpCloset(database);
  await database.update(users).set({ role: "counter" });

  const response = await client.delete(`/closet-items/${gloves.id}`);

  expect(response).toMatchObject({ status: 403, body: { message: "Your role cannot do this" } });
});
