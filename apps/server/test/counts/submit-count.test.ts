import { describe, expect, test, vi } from "vitest";

import { catalogItems } from "../../src/db/schema/catalog.ts";
import { closetItems, closets } from "../../src/db/schema/closets.ts";
import { countSessions } from "../../src/db/schema/counts.ts";
import { createClient } from "../support/app.ts";
import {
  buildCountRequest,
  insertCloset,
  insertNumberedCatalogItems,
  insertUser,
} from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

describe("a new count", () => {
  test("acceptance check 5: moves the due date 14 days on for a second user", async () => {
    const { client, closet } = await setUpCloset(database);
    await database.update(closets).set({ nextDueDate: "2026-01-11", countFrequencyDays: 14 });
    const colleague = await insertUser(database, { accountId: closet.accountId });
    const colleagueClient = await createClient(database, colleague);
    const submittedAt = "2026-01-11T20:30:00-06:00";

    await client
      .post("/sessions")
      .send(buildCountRequest(closet.id, { GLOVES: 4 }, { submittedAt }))
      .expect(201);

    const { body } = await colleagueClient.get("/closets");
    expect(body.items).toMatchObject([
      { lastCountedAt: "2026-01-12T02:30:00.000Z", nextDueDate: "2026-01-25" },
    ]);
  });

  test("is stored without replacing a newer count that was uploaded first", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    await submitCount({ GLOVES: 11 }, "2026-01-11T11:00:00Z");

    const result = await submitCount({ GLOVES: 9 }, "2026-01-11T09:00:00Z");

    const { body } = await client.get(`/closets/${closet.id}/items`);
    expect(result.lastCountedAt).toBe("2026-01-11T11:00:00.000Z");
    expect(body.items[0].lastQuantity).toBe(11);
    expect(await database.$count(countSessions)).toBe(2);
  });

  test.for([
    { change: "its items were unlinked", table: closetItems },
    { change: "its items were discontinued", table: catalogItems },
    { change: "its closet was deactivated", table: closets },
  ])("is accepted after $change", async ({ table }) => {
    const { client, closet } = await setUpCloset(database);

    await database.update(table).set({ active: false });

    await client
      .post("/sessions")
      .send(buildCountRequest(closet.id, { GLOVES: 4 }))
      .expect(201);
  });

  test("is accepted with 2,500 lines", async () => {
    const { client, closet } = await setUpCloset(database);
    const itemIds = await insertNumberedCatalogItems(database, 2_500);
    const quantities = Object.fromEntries(itemIds.map((id) => [id, 99_999]));

    await client.post("/sessions").send(buildCountRequest(closet.id, quantities)).expect(201);
  });

  test("is rolled back when its ERP report cannot be enqueued", async () => {
    const enqueueCountReport = () => Promise.reject(new Error("Queue failure"));
    const { client, closet } = await setUpCloset(database, { enqueueCountReport });

    await client
      .post("/sessions")
      .send(buildCountRequest(closet.id, { GLOVES: 4 }))
      .expect(500);

    expect(await database.$count(countSessions)).toBe(0);
    expect(await database.select().from(closets)).toEqual([closet]);
  });
});

describe("a duplicate", () => {
  test("returns the original result after a newer count moved the schedule", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    const request = buildCountRequest(
      closet.id,
      { GLOVES: 4 },
      { submittedAt: "2026-01-11T09:00:00Z" },
    );
    const original = await client.post("/sessions").send(request);
    await submitCount({ GLOVES: 2 }, "2026-01-25T09:00:00Z");

    const duplicate = await client.post("/sessions").send(request);

    expect(duplicate).toMatchObject({ status: 200, body: original.body });
  });

  test("is recognized before the rule that a line must be counted", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    const { sessionId } = await submitCount({ GLOVES: 4 });
    const request = { ...buildCountRequest(closet.id, { GLOVES: null }), sessionId };

    await client.post("/sessions").send(request).expect(200);
  });

  test("is recognized without any lines", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    const { sessionId } = await submitCount({ GLOVES: 4 });
    const request = { ...buildCountRequest(closet.id, {}), sessionId };

    await client.post("/sessions").send(request).expect(200);
  });

  test("is stored once when sent 5 times in parallel", async () => {
    const { client, closet } = await setUpCloset(database);
    const request = buildCountRequest(closet.id, { GLOVES: 4 });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => client.post("/sessions").send(request)),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(4);
  });

  test("enqueues no second ERP report", async () => {
    const enqueueCountReport = vi.fn(async () => {});
    const { client, closet } = await setUpCloset(database, { enqueueCountReport });
    const request = buildCountRequest(closet.id, { GLOVES: 4 });
    await client.post("/sessions").send(request);

    await client.post("/sessions").send(request);

    expect(enqueueCountReport).toHaveBeenCalledExactlyOnceWith(
      expect.anything(),
      request.sessionId,
    );
  });

  test("of another account's sessionId is a conflict, not that account's result", async () => {
    const { submitCount } = await setUpCloset(database);
    const { sessionId } = await submitCount({ GLOVES: 4 });
    const otherUser = await insertUser(database);
    const otherCloset = await insertCloset(database, { accountId: otherUser.accountId });
    const otherClient = await createClient(database, otherUser);

    const response = await otherClient
      .post("/sessions")
      .send({ ...buildCountRequest(otherCloset.id, { GLOVES: 4 }), sessionId });

    expect(response).toMatchObject({ status: 409, body: { code: "conflict" } });
  });
});

describe("an invalid count", () => {
  test.for<{ quantities: Record<string, number | null>; expected: string }>([
    { quantities: { GLOVES: null }, expected: "no counted lines" },
    { quantities: { GLOVES: -1 }, expected: "lines[0].quantity" },
    { quantities: { GLOVES: 1.5 }, expected: "lines[0].quantity" },
    { quantities: { GLOVES: 4, GAUZE: 100_000 }, expected: "lines[1].quantity" },
    { quantities: { GLOVES: 4, UNKNOWN: 1 }, expected: "Item UNKNOWN is not in the catalog" },
  ])(
    "of $quantities is refused with $expected and stores nothing",
    async ({ quantities, expected }) => {
      const { client, closet } = await setUpCloset(database);

      const { body } = await client
        .post("/sessions")
        .send(buildCountRequest(closet.id, quantities))
        .expect(400);

      expect(body.message).toContain(expected);
      expect(await database.$count(countSessions)).toBe(0);
    },
  );

  test("that repeats an item is refused", async () => {
    const { client, closet } = await setUpCloset(database);
    const request = buildCountRequest(closet.id, { GLOVES: 4 });

    const { body } = await client
      .post("/sessions")
      .send({ ...request, lines: [...request.lines, ...request.lines] });

    expect(body).toEqual({
      code: "invalid_input",
      message: "lines: Must not repeat a catalogItemId",
    });
  });

  test("of 2,501 lines is refused", async () => {
    const { client, closet } = await setUpCloset(database);
    const quantities = Object.fromEntries(Array.from({ length: 2_501 }, (_, index) => [index, 1]));

    const { body } = await client.post("/sessions").send(buildCountRequest(closet.id, quantities));

    expect(body).toEqual({
      code: "invalid_input",
      message: expect.stringMatching(/^lines: .*2500/),
    });
  });
});
