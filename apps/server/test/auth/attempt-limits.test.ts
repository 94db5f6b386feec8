import { expect, test } from "vitest";

import { limitFailedAttempts } from "../../src/auth/attempt-limits.ts";
import { createInvitation } from "../../src/auth/invitations.ts";
import { rateLimits } from "../../src/db/schema/auth.ts";
import { createAnonymousClient } from "../support/app.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";

const CLINIC_ADDRESS = "203.0.113.1";

const { database } = await setUpTestDatabase();

/** Each request goes to a new app instance, as it could to another process behind one proxy. */
function sendThroughProxy(path: string, body: object, forwardedFor = CLINIC_ADDRESS) {
  return createAnonymousClient(database, { trustProxy: 1 })
    .post(path)
    .set("X-Forwarded-For", forwardedFor)
    .send(body);
}

function runInParallel<Result>(length: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length }, (_, index) => action(index)));
}

/** Records a failed sign-in without the cost of hashing a password. */
async function recordFailure({ email = CREDENTIALS.email, clientAddress = CLINIC_ADDRESS } = {}) {
  const attempt = { credential: "password" as const, email, clientAddress };
  await limitFailedAttempts(database, attempt, () =>
    Promise.reject(new Error("Wrong password")),
  ).catch(() => {});
}

test("checks only 10 of 15 parallel guesses", async () => {
  const responses = await runInParallel(15, () => sendThroughProxy("/auth/login", CREDENTIALS));

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
});

test("refuses the correct password for 15 minutes after 10 failures", async () => {
  await insertUserWithCredentials(database);
  await runInParallel(10, () => recordFailure());

  const response = await sendThroughProxy("/auth/login", CREDENTIALS);

  expect(response).toMatchObject({ status: 429, body: { code: "too_many_attempts" } });
  expect(Math.ceil(Number(response.get("Retry-After")) / 60)).toBe(15);
});

test("accepts a sign-in once the window has expired", async () => {
  await insertUserWithCredentials(database);
  await runInParallel(10, () => recordFailure());

  await database.update(rateLimits).set({ expire: Date.now() });

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});

test("does not count a successful sign-in", async () => {
  await insertUserWithCredentials(database);
  await runInParallel(9, () => recordFailure());

  await sendThroughProxy("/auth/login", CREDENTIALS);

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});

test("does not let one address lock a user out of every other", async () => {
  await insertUserWithCredentials(database);

  await runInParallel(60, () => recordFailure({ clientAddress: "198.51.100.7" }));

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});

test("does not let one user lock out the colleagues who share the address", async () => {
  await insertUserWithCredentials(database);

  await runInParallel(210, () => recordFailure({ email: "colleague@lakeside.example" }));

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});

test("blocks an email after 50 failures from different addresses", async () => {
  await runInParallel(50, (index) => recordFailure({ clientAddress: `198.51.100.${index}` }));

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(429);
});

test("blocks an address after 200 failures with different emails", async () => {
  await runInParallel(200, (index) => recordFailure({ email: `user${index}@lakeside.example` }));

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(429);
});

test("ignores an address that the client itself put in X-Forwarded-For", async () => {
  await runInParallel(10, () => recordFailure());

  await sendThroughProxy("/auth/login", CREDENTIALS, `198.51.100.7, ${CLINIC_ADDRESS}`).expect(429);
});

test("blocks invitation code attempts after 10 failures", async () => {
  const request = { ...CREDENTIALS, invitationCode: "WRONG" };

  await runInParallel(10, () => sendThroughProxy("/auth/password", request));

  await sendThroughProxy("/auth/password", request).expect(429);
});

test("lets a blocked user sign in after setting a new password", async () => {
  const user = await insertUserWithCredentials(database);
  const { code } = await createInvitation(database, user.id, new Date());
  await runInParallel(10, () => recordFailure());

  await sendThroughProxy("/auth/password", { ...CREDENTIALS, invitationCode: code });

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});

test("unblocks an email that other addresses blocked after its user sets a new password", async () => {
  const user = await insertUserWithCredentials(database);
  const { code } = await createInvitation(database, user.id, new Date());
  await runInParallel(50, (index) => recordFailure({ clientAddress: `198.51.100.${index}` }));

  await sendThroughProxy("/auth/password", { ...CREDENTIALS, invitationCode: code });

  await sendThroughProxy("/auth/login", CREDENTIALS).expect(200);
});
