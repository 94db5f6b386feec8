import { expect, test } from "vitest";

import { createAnonymousClient } from "../support/app.ts";
import { buildCountRequest } from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

function postJson(json: string) {
  return createAnonymousClient(database).post("/auth/login").type("json").send(json);
}

test("answers an unknown route with a JSON error", async () => {
  const response = await createAnonymousClient(database).get("/unknown");

  expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
});

test("refuses malformed JSON without quoting it", async () => {
  const { body } = await postJson('{"password": secret}').expect(400);

  expect(body.message).toBe("body: Must be a valid JSON object");
});

test("refuses a body above 1 MB", async () => {
  const response = await postJson(JSON.stringify({ email: "a".repeat(1024 * 1024) }));

  expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
});

test.for([
  { kind: "NUL", email: "a\u0000b" },
  { kind: "a lone surrogate", email: "a\ud800b" },
])("refuses text with $kind and names the field", async ({ email }) => {
  const { body } = await postJson(JSON.stringify({ email, password: "password" })).expect(400);

  expect(body.message).toBe("email: Must not contain NUL or a lone surrogate");
});

test("refuses a path with invalid percent-encoding", async () => {
  await createAnonymousClient(database).get("/catalog/barcode/%E0%A4%A").expect(400);
});

test("hides the cause of an unexpected error from the client", async () => {
  const enqueueCountReport = () => Promise.reject(new Error("Internal detail"));
  const { client, closet } = await setUpCloset(database, { enqueueCountReport });

  const { body } = await client.post("/sessions").send(buildCountRequest(closet.id, { GLOVES: 4 }));

  expect(body).toEqual({
    code: "internal_error",
    message: "Something went wrong on the server. Try again.",
  });
});
