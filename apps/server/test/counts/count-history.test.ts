import { expect, test } from "vitest";

import { insertNumberedCatalogItems } from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

test("returns a count with its author and its lines in upload order", async () => {
  const { client, closet, user, submitCount } = await setUpCloset(database);
  const { sessionId } = await submitCount({ GLOVES: 0, GAUZE: null });

  const { body } = await client.get(`/closets/${closet.id}/sessions`);

  expect(body.items).toMatchObject([
    {
      sessionId,
      countedByName: user.displayName,
      lines: [
        { catalogItemId: "GLOVES", description: "Nitrile gloves", quantity: 0 },
        { catalogItemId: "GAUZE", description: "Gauze pads", quantity: null },
      ],
    },
  ]);
});

test("sorts by submit time, newest first, whatever the upload order", async () => {
  const { client, closet, submitCount } = await setUpCloset(database);
  const newer = await submitCount({ GLOVES: 4 }, "2026-01-11T11:00:00Z");
  const older = await submitCount({ GLOVES: 4 }, "2026-01-11T09:00:00Z");

  const { body } = await client.get(`/closets/${closet.id}/sessions`);

  expect(body.items).toMatchObject([
    { sessionId: newer.sessionId },
    { sessionId: older.sessionId },
  ]);
});

test("pages 51 counts of equal submit time without repeating or omitting one", async () => {
  const { client, closet, submitCount } = await setUpCloset(database);
  await Promise.all(
    Array.from({ length: 51 }, () => submitCount({ GLOVES: 4 }, "2026-01-11T09:00:00Z")),
  );
  const path = `/closets/${closet.id}/sessions`;

  const { body: firstPage } = await client.get(path);
  const { body: lastPage } = await client.get(path).query({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toHaveLength(50);
  expect(lastPage).toEqual({ items: [expect.anything()], nextCursor: null });
  expect(firstPage.items).not.toContainEqual(lastPage.items[0]);
});

test("ends a page at 25,000 lines", async () => {
  const { client, closet, submitCount } = await setUpCloset(database);
  const itemIds = await insertNumberedCatalogItems(database, 2_500);
  const quantities = Object.fromEntries(itemIds.map((id) => [id, 4]));
  await Promise.all(Array.from({ length: 11 }, () => submitCount(quantities)));

  const { body } = await client.get(`/closets/${closet.id}/sessions`);

  expect(body.items).toHaveLength(10);
  expect(body.nextCursor).toBe(body.items[9].sessionId);
});
