import { expect, test } from "vitest";

import { closets } from "../../src/db/schema/closets.ts";
import { createClient } from "../support/app.ts";
import { insertCloset, insertClosetItem, insertUser } from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

test("lists no closets for an account that has none", async () => {
  await setUpCloset(database);
  const client = await createClient(database, await insertUser(database));

  const { body } = await client.get("/closets");

  expect(body.items).toEqual([]);
});

test("sorts the closets by due date", async () => {
  const { id, accountId } = await insertUser(database);
  await insertCloset(database, { accountId, name: "Exam room", nextDueDate: "2027-02-01" });
  await insertCloset(database, { accountId, name: "Lab", nextDueDate: "2027-01-15" });
  const client = await createClient(database, { id });

  const { body } = await client.get("/closets");

  expect(body.items).toMatchObject([{ name: "Lab" }, { name: "Exam room" }]);
});

test("omits a deactivated closet", async () => {
  const { client } = await setUpCloset(database);
  await database.update(closets).set({ active: false });

  const { body } = await client.get("/closets");

  expect(body.items).toEqual([]);
});

test("leaves unlinked items out of itemCount", async () => {
  const { client, closet } = await setUpCloset(database);
  await insertClosetItem(database, { closetId: closet.id, active: false });

  const { body } = await client.get("/closets");

  expect(body.items[0].itemCount).toBe(2);
});

test("gives nulls for a closet that was never counted or ordered for", async () => {
  const { client } = await setUpCloset(database);

  const { body } = await client.get("/closets");

  expect(body.items).toMatchObject([{ lastCountedAt: null, lastCount: null, lastOrderedAt: null }]);
});

test("summarizes the count with the newest submit time", async () => {
  const { client, user, submitCount } = await setUpCloset(database);
  const { sessionId } = await submitCount({ GLOVES: 0, GAUZE: null }, "2026-01-11T11:00:00Z");
  await submitCount({ GLOVES: 9, GAUZE: 9 }, "2026-01-11T09:00:00Z");

  const { body } = await client.get("/closets");

  expect(body.items[0].lastCount).toEqual({
    sessionId,
    countedByName: user.displayName,
    countedLineCount: 1,
    lineCount: 2,
  });
});

test("takes lastOrderedAt from the newest order that is neither rejected nor failed", async () => {
  const { client, insertGlovesOrder } = await setUpCloset(database);
  await insertGlovesOrder({ status: "approved", createdAt: "2026-01-01T00:00:00Z" });
  await insertGlovesOrder({ status: "pending_approval", createdAt: "2026-01-02T00:00:00Z" });
  await insertGlovesOrder({ status: "rejected", createdAt: "2026-01-03T00:00:00Z" });
  await insertGlovesOrder({ status: "failed", createdAt: "2026-01-04T00:00:00Z" });

  const { body } = await client.get("/closets");

  expect(body.items[0].lastOrderedAt).toBe("2026-01-02T00:00:00.000Z");
});

test("answers 204 while knownVersion is current", async () => {
  const { client } = await setUpCloset(database);

  const { body } = await client.get("/closets");

  await client.get("/closets").query({ knownVersion: body.version }).expect(204);
});

test("sends the list again after a closet has changed", async () => {
  const { client } = await setUpCloset(database);
  const { body } = await client.get("/closets");

  await database.update(closets).set({ locationText: "Basement" });

  await client.get("/closets").query({ knownVersion: body.version }).expect(200);
});
