import { expect, test } from "vitest";

import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

test("is empty for a closet that was never counted", async () => {
  const { client, closet } = await setUpCloset(database);

  const { body } = await client.get(`/closets/${closet.id}/item-history`);

  expect(body.items).toEqual([]);
});

test("sums the units ordered between a count of the item and its next", async () => {
  const { client, closet, submitCount, insertGlovesOrder } = await setUpCloset(database);
  await submitCount({ GLOVES: 4 }, "2026-01-01T09:00:00Z");
  await insertGlovesOrder({ quantity: 20, createdAt: "2026-01-02T09:00:00Z" });
  await insertGlovesOrder({ quantity: 6, createdAt: "2026-01-09T09:00:00Z" });
  await submitCount({ GLOVES: 12 }, "2026-01-15T09:00:00Z");

  const { body } = await client.get(`/closets/${closet.id}/item-history`);

  expect(body.items[0].history).toEqual([
    { countedAt: "2026-01-01T09:00:00.000Z", quantity: 4, orderedQuantity: 26 },
    { countedAt: "2026-01-15T09:00:00.000Z", quantity: 12, orderedQuantity: 0 },
  ]);
});

test("attributes an order to the last count that did not skip the item", async () => {
  const { client, closet, submitCount, insertGlovesOrder } = await setUpCloset(database);
  await submitCount({ GLOVES: 4, GAUZE: null }, "2026-01-01T09:00:00Z");
  await submitCount({ GLOVES: null, GAUZE: 7 }, "2026-01-02T09:00:00Z");
  await insertGlovesOrder({ quantity: 20, createdAt: "2026-01-03T09:00:00Z" });

  const { body } = await client.get(`/closets/${closet.id}/item-history`);

  expect(body.items).toMatchObject([
    { catalogItemId: "GLOVES", history: [{ quantity: 4, orderedQuantity: 20 }] },
    { catalogItemId: "GAUZE", history: [{ quantity: 7, orderedQuantity: 0 }] },
  ]);
});

test.for([
  { name: "a rejected order", values: { status: "rejected" } },
  { name: "a failed order", values: { status: "failed" } },
  { name: "a rejected line", values: { rejected: true } },
] as const)("ignores $name", async ({ values }) => {
  const { client, closet, submitCount, insertGlovesOrder } = await setUpCloset(database);
  await submitCount({ GLOVES: 4 }, "2026-01-01T09:00:00Z");
  await insertGlovesOrder({ ...values, createdAt: "2026-01-02T09:00:00Z" });

  const { body } = await client.get(`/closets/${closet.id}/item-history`);

  expect(body.items[0].history).toMatchObject([{ orderedQuantity: 0 }]);
});

test("covers only the closet's last 12 counts", async () => {
  const { client, closet, submitCount } = await setUpCloset(database);
  for (let day = 10; day <= 22; day += 1)
    await submitCount({ GLOVES: 4 }, `2026-01-${day}T09:00:00Z`);

  const { body } = await client.get(`/closets/${closet.id}/item-history`);

  expect(body.items[0].history).toHaveLength(12);
  expect(body.items[0].history[0].countedAt).toBe("2026-01-11T09:00:00.000Z");
});
