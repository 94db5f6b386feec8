import { describe, expect, test } from "vitest";

import {
  insertCatalogItem,
  insertClosetWithItems,
  insertNumberedCatalogItems,
} from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

const TAPE_LINK = { catalogItemId: "TAPE", par: 2, max: 6 };

describe("linking", () => {
  test("adds the item at the end of the sequence", async () => {
    const { client, closet, gauze } = await setUpCloset(database);
    await insertCatalogItem(database, { id: "TAPE" });

    const { body } = await client.post(`/closets/${closet.id}/items`).send(TAPE_LINK).expect(201);

    expect(body).toMatchObject({ ...TAPE_LINK, sortOrder: gauze.sortOrder + 1 });
  });

  test("gives an item that was counted by scan its last quantity", async () => {
    const { client, closet, submitCount } = await setUpCloset(database);
    await insertCatalogItem(database, { id: "TAPE" });
    const { lastCountedAt } = await submitCount({ TAPE: 3 });

    const { body } = await client.post(`/closets/${closet.id}/items`).send(TAPE_LINK);

    expect(body).toMatchObject({ lastQuantity: 3, lastCountedAt });
  });

  test("restores an unlinked item with the new levels", async () => {
    const { client, closet, gloves } = await setUpCloset(database);
    await client.delete(`/closet-items/${gloves.id}`);

    const { body } = await client
      .post(`/closets/${closet.id}/items`)
      .send({ catalogItemId: "GLOVES", par: 2, max: 6 });

    expect(body).toMatchObject({ id: gloves.id, active: true, par: 2, max: 6 });
  });

  test("refuses an item that is already linked", async () => {
    const { client, closet } = await setUpCloset(database);

    const response = await client
      .post(`/closets/${closet.id}/items`)
      .send({ catalogItemId: "GLOVES", par: 2, max: 6 });

    expect(response).toMatchObject({ status: 409, body: { code: "already_linked" } });
  });

  test("refuses an item that is not in the catalog", async () => {
    const { client, closet } = await setUpCloset(database);

    await client.post(`/closets/${closet.id}/items`).send(TAPE_LINK).expect(404);
  });

  test("refuses a discontinued item", async () => {
    const { client, closet } = await setUpCloset(database);
    await insertCatalogItem(database, { id: "TAPE", active: false });

    const { body } = await client.post(`/closets/${closet.id}/items`).send(TAPE_LINK).expect(400);

    expect(body.message).toBe("Item TAPE is discontinued.");
  });

  test("refuses a closet's 2,001st item", async () => {
    const { client, user } = await setUpCloset(database);
    const itemIds = await insertNumberedCatalogItems(database, 2_000);
    const closetId = await insertClosetWithItems(database, user.accountId, itemIds);
    await insertCatalogItem(database, { id: "TAPE" });

    const { body } = await client.post(`/closets/${closetId}/items`).send(TAPE_LINK).expect(400);

    expect(body.message).toBe("A closet can hold up to 2,000 items.");
  });
});

describe("changing par and max", () => {
  test("returns the item with its new levels, which may be equal", async () => {
    const { client, gloves } = await setUpCloset(database);

    const { body } = await client.put(`/closet-items/${gloves.id}`).send({ par: 20, max: 20 });

    expect(body).toMatchObject({ id: gloves.id, par: 20, max: 20 });
  });

  test("acceptance check 10: refuses par 20 with max 10", async () => {
    const { client, gloves } = await setUpCloset(database);

    const { body } = await client.put(`/closet-items/${gloves.id}`).send({ par: 20, max: 10 });

    expect(body).toEqual({ code: "invalid_input", message: "max: Must not be lower than par" });
  });

  test("refuses an item that was unlinked", async () => {
    const { client, gloves } = await setUpCloset(database);

    await client.delete(`/closet-items/${gloves.id}`);

    await client.put(`/closet-items/${gloves.id}`).send({ par: 1, max: 2 }).expect(404);
  });
});

test("unlinking removes the item from the closet's list", async () => {
  const { client, closet, gloves, gauze } = await setUpCloset(database);

  await client.delete(`/closet-items/${gloves.id}`).expect(204);

  const { body } = await client.get(`/closets/${closet.id}/items`);
  expect(body.items).toMatchObject([{ id: gauze.id }]);
});
