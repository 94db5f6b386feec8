import { expect, test } from "vitest";

import { users } from "../../src/db/schema/auth.ts";
import { createLogger } from "../../src/logger.ts";
import { createAnonymousClient } from "../support/app.ts";
import { CREDENTIALS, insertUserWithCredentials } from "../support/credentials.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger("trace", { write: (line) => void lines.push(line) }) };
}

test("logs a request's method, URL and status", async () => {
  const { logger, lines } = createRecordingLogger();

  await createAnonymousClient(database, { logger }).get("/closets");

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: "GET", url: "/closets" }, res: { statusCode: 401 } },
  ]);
});

test("logs no password or token", async () => {
  const { logger, lines } = createRecordingLogger();
  const client = createAnonymousClient(database, { logger });
  await insertUserWithCredentials(database);

  const { accessToken, refreshToken } = (await client.post("/auth/login").send(CREDENTIALS)).body;
  await client.get("/closets").auth(accessToken, { type: "bearer" });
  await client.post("/auth/logout").send({ refreshToken });

  expect(lines).toHaveLength(3);
  for (const secret of [CREDENTIALS.password, accessToken, refreshToken]) {
    expect(lines.join("")).not.toContain(secret);
  }
});

test("logs a failed query's cause without its parameters or row", async () => {
  const { logger, lines } = createRecordingLogger();
  await insertUserWithCredentials(database);

  await database
    .update(users)
    .set({ email: "UPPERCASE", passwordHash: "secret-hash" })
    .catch((error: unknown) => logger.error({ err: error }, "Update failed"));

  expect(lines.join("")).toContain("users_email_check");
  expect(lines.join("")).not.toContain("secret-hash");
});
