import { expect, test } from "vitest";

import { createInvitation } from "../../src/auth/invitations.ts";
import { createAnonymousClient } from "../support/app.ts";
import { insertUser } from "../support/builders.ts";
import { freezeClock } from "../support/clock.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";

const NOW = "2026-01-08T12:00:00Z";

const { database } = await setUpTestDatabase();
const client = createAnonymousClient(database, freezeClock(NOW));

async function inviteUser(user: { id: string }, invitedAt = NOW): Promise<string> {
  const { code } = await createInvitation(database, user.id, new Date(invitedAt));
  return code;
}

function setPassword(invitationCode: string, password = "a-new-password") {
  return client.post("/auth/password").send({ email: CREDENTIALS.email, invitationCode, password });
}

test("sets a password with which the user can sign in", async () => {
  const code = await inviteUser(await insertUser(database, { email: CREDENTIALS.email }));

  await setPassword(code, CREDENTIALS.password).expect(204);

  await client.post("/auth/login").send(CREDENTIALS).expect(200);
});

test("ignores the code's case, spaces and hyphens", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database));

  await setPassword(code.toLowerCase().replaceAll("-", " ")).expect(204);
});

test("accepts a code only once, even when it is sent twice in parallel", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database));

  const responses = await Promise.all([setPassword(code), setPassword(code)]);

  expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([204, 400]));
});

test("refuses a code after 7 days", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database), "2026-01-01T12:00:00Z");

  const response = await setPassword(code);

  expect(response).toMatchObject({ status: 400, body: { code: "invalid_invitation_code" } });
});

test("refuses a code that a newer invitation replaced", async () => {
  const user = await insertUserWithCredentials(database);
  const replacedCode = await inviteUser(user);

  await inviteUser(user);

  await setPassword(replacedCode).expect(400);
});

test("refuses another user's code", async () => {
  await inviteUser(await insertUserWithCredentials(database));
  const otherUserCode = await inviteUser(await insertUser(database));

  await setPassword(otherUserCode).expect(400);
});

test("refuses a disabled user's code", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database, { disabled: true }));

  await setPassword(code).expect(400);
});

test("keeps the code valid after refusing a password of 9 characters", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database));

  await setPassword(code, "123456789").expect(400);

  await setPassword(code, "1234567890").expect(204);
});

test("revokes the user's refresh tokens", async () => {
  const code = await inviteUser(await insertUserWithCredentials(database));
  const { refreshToken } = (await client.post("/auth/login").send(CREDENTIALS)).body;

  await setPassword(code);

  await client.post("/auth/refresh").send({ refreshToken }).expect(401);
});
