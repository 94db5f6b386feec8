import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import {
  insertAccount,
  insertCloset,
  insertClosetWithItems,
  insertNumberedCatalogItems,
} from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

describe("one closet's items", () => {
  test("are in sequence, each with its catalog item", async () => {
    const { client, closet, gloves, gauze } = await setUpCloset(database);

    const { body } = await client.get(`/closets/${closet.id}/items`);

    expect(body.items).toMatchObject([
      { ...gloves, lastQuantity: null, catalogItem: { description: "Nitrile gloves" } },
      { ...gauze, lastQuantity: null, catalogItem: { description: "Gauze pads" } },
    ]);
  });

  test("keep the last quantity of an item that the latest count skipped", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    await submitCount({ GLOVES: 4, GAUZE: 7 }, "2026-01-11T09:00:00Z");
    await submitCount({ GLOVES: 0, GAUZE: null }, "2026-01-12T09:00:00Z");

    const { body } = await client.get(`/closets/${closet.id}/items`);

    expect(body.items).toMatchObject([
      { lastQuantity: 0, lastCountedAt: "2026-01-12T09:00:00.000Z" },
      { lastQuantity: 7, lastCountedAt: "2026-01-11T09:00:00.000Z" },
    ]);
  });
});

describe("a batch", () => {
  test("holds each closet's items and version, for an empty closet too", async () => {
    const { client, closet } = await setUpCloset(database);
    const emptyCloset = await insertCloset(database, { accountId: closet.accountId, name: "Lab" });
    const { body: itemList } = await client.get(`/closets/${closet.id}/items`);

    const { body } = await client.get(`/closet-items?closetIds=${closet.id},${emptyCloset.id}`);

    expect(body.items).toEqual([
      { closetId: closet.id, ...itemList },
      { closetId: emptyCloset.id, itemsVersion: 1, items: [] },
    ]);
  });

  test("omits an unknown closet and another account's", async () => {
    const { client } = await setUpCloset(database);
    const otherAccount = await insertAccount(database);
    const otherCloset = await insertCloset(database, { accountId: otherAccount.id });

    const { body } = await client.get(`/closet-items?closetIds=${randomUUID()},${otherCloset.id}`);

    expect(body.items).toEqual([]);
  });

  test("of more than 20,000 items is refused", async () => {
    const { client, user } = await setUpCloset(database);
    const itemIds = await insertNumberedCatalogItems(database, 2_000);
    const closetIds = await Promise.all(
      Array.from({ length: 11 }, () => insertClosetWithItems(database, user.accountId, itemIds)),
    );

    const { body } = await client.get(`/closet-items?closetIds=${closetIds.join(",")}`).expect(400);

    expect(body.message).toBe("closetIds: Must hold at most 20000 items in all, received 22000");
  });

  test("of 51 closets is refused", async () => {
    const { client } = await setUpCloset(database);
    const closetIds = Array.from({ length: 51 }, () => randomUUID()).join(",");

    await client.get("/closet-items").query({ closetIds }).expect(400);
  });
});
