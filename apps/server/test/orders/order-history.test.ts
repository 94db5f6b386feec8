import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { orders } from "../../src/db/schema/orders.ts";
import { createClient } from "../support/app.ts";
import { insertCloset, insertUser } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

async function setUpAccount() {
  const admin = await insertUser(database);
  const { accountId } = admin;
  const closet = await insertCloset(database, { accountId });

  async function insertOrder(createdAt: string, closetId = closet.id) {
    const id = randomUUID();
    await database.insert(orders).values({
      id,
      accountId,
      closetId,
      createdBy: admin.id,
      status: "sent",
      currency: "USD",
      createdAt: new Date(createdAt),
    });
    return { id };
  }
  return { client: await createClient(database, admin), closet, insertOrder };
}

test("lists the account's orders, newest first", async () => {
  const { client, insertOrder } = await setUpAccount();
  const olderOrder = await insertOrder("2027-01-10");
  const newerOrder = await insertOrder("2027-01-11");

  const response = await client.get("/orders");

  expect(response.body).toMatchObject({ items: [newerOrder, olderOrder], nextCursor: null });
});

test("lists one closet's orders", async () => {
  const { client, closet, insertOrder } = await setUpAccount();
  const otherCloset = await insertCloset(database, { accountId: closet.accountId });
  const order = await insertOrder("2027-01-10", closet.id);
  await insertOrder("2027-01-11", otherCloset.id);

  const response = await client.get("/orders").query({ closetId: closet.id });

  expect(response.body.items).toMatchObject([order]);
});

test("pages through 51 orders of the same instant without a gap or a repeat", async () => {
  const { client, insertOrder } = await setUpAccount();
  await Promise.all(Array.from({ length: 51 }, () => insertOrder("2027-01-11")));

  const firstPage = (await client.get("/orders")).body;
  const secondPage = (await client.get("/orders").query({ cursor: firstPage.nextCursor })).body;

  const ids = [...firstPage.items, ...secondPage.items].map((order) => order.id);
  expect([firstPage.items.length, secondPage.items.length]).toEqual([50, 1]);
  expect(new Set(ids).size).toBe(51);
});
