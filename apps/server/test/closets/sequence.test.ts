import { expect, test } from "vitest";

import { createClient } from "../support/app.ts";
import { insertCloset, insertClosetItem, insertUser } from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

test("acceptance check 11: shows a counter's new sequence to another user", async () => {
  const { client, closet, gloves, gauze } = await setUpCloset(database);
  const counter = await insertUser(database, { accountId: closet.accountId, role: "counter" });
  const counterClient = await createClient(database, counter);

  await counterClient
    .put(`/closets/${closet.id}/sequence`)
    .send({ closetItemIds: [gauze.id, gloves.id] })
    .expect(204);

  const { body } = await client.get(`/closets/${closet.id}/items`);
  expect(body.items).toMatchObject([{ id: gauze.id }, { id: gloves.id }]);
});

test("keeps omitted items at the end, in their previous order", async () => {
  const { client, closet, gloves, gauze } = await setUpCloset(database);
  const tape = await insertClosetItem(database, { closetId: closet.id, sortOrder: 2 });

  await client.put(`/closets/${closet.id}/sequence`).send({ closetItemIds: [tape.id] });

  const { body } = await client.get(`/closets/${closet.id}/items`);
  expect(body.items).toMatchObject([{ id: tape.id }, { id: gloves.id }, { id: gauze.id }]);
});

test("ignores an item that was removed from the closet", async () => {
  const { client, closet, gloves, gauze } = await setUpCloset(database);
  const removedItem = await insertClosetItem(database, { closetId: closet.id, active: false });

  await client
    .put(`/closets/${closet.id}/sequence`)
    .send({ closetItemIds: [removedItem.id, gauze.id, gloves.id] });

  const { body } = await client.get(`/closets/${closet.id}/items`);
  expect(body.items).toMatchObject([{ id: gauze.id }, { id: gloves.id }]);
});

test("leaves an item of another closet unchanged", async () => {
  const { client, closet, gloves, gauze } = await setUpCloset(database);
  const otherCloset = await insertCloset(database, { accountId: closet.accountId });

  await client.put(`/closets/${otherCloset.id}/sequence`).send({ closetItemIds: [gauze.id] });

  const { body } = await client.get(`/closets/${closet.id}/items`);
  expect(body.items).toMatchObject([gloves, gauze]);
});

test("refuses a sequence that repeats an item", async () => {
  const { client, closet, gauze } = await setUpCloset(database);

  await client
    .put(`/closets/${closet.id}/sequence`)
    .send({ closetItemIds: [gauze.id, gauze.id] })
    .expect(400);
});
