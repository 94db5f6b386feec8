import { expect, test } from "vitest";

import type { CatalogItem } from "../../src/catalog/schemas.ts";
import { createClient } from "../support/app.ts";
import { insertCatalogItem, insertNumberedCatalogItems, insertUser } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

async function searchCatalog(q: string, cursor?: string) {
  const client = await createClient(database, await insertUser(database));
  const { body } = await client.get("/catalog").query({ q, cursor }).expect(200);
  return { ids: body.items.map((item: CatalogItem) => item.id), nextCursor: body.nextCursor };
}

test.for([
  { kind: "word prefixes in any order", query: "spon GAU" },
  { kind: "a word without its accent", query: "sterile" },
  { kind: "a word with its accent", query: "STÉR" },
  { kind: "a decimal size", query: "7.5cm" },
  { kind: "the start of its item number", query: "gz-10" },
  { kind: "its item number without punctuation", query: "gz1042" },
  { kind: "words among query syntax", query: "'gauze' & !(sponge):* | \\ <-> %" },
])("finds an item by $kind", async ({ query }) => {
  await insertCatalogItem(database, { id: "GZ-1042", description: "Gauze/sponge, stérile, 7.5cm" });
  await insertCatalogItem(database, { id: "GZ-2000", description: "Gauze roll" });

  expect((await searchCatalog(query)).ids).toEqual(["GZ-1042"]);
});

test.for(["auze", "gauze tape", "%"])("finds nothing for %s", async (query) => {
  await insertCatalogItem(database, { description: "Gauze roll" });

  expect((await searchCatalog(query)).ids).toEqual([]);
});

test("lists every item for an empty query", async () => {
  const itemIds = await insertNumberedCatalogItems(database, 3);

  expect((await searchCatalog("")).ids).toEqual(itemIds);
});

test.for(["R15", "r15"])("puts the item numbered %s first", async (query) => {
  await insertCatalogItem(database, { id: "A1", description: "Refill for R15" });
  await insertCatalogItem(database, { id: "R15" });

  expect((await searchCatalog(query)).ids).toEqual(["R15", "A1"]);
});

test("pages by 50 without repeating the exact match", async () => {
  const syringeIds = await insertNumberedCatalogItems(database, 60);
  await insertCatalogItem(database, { id: "SYRINGE" });

  const firstPage = await searchCatalog("SYRINGE");
  const lastPage = await searchCatalog("SYRINGE", firstPage.nextCursor);

  expect(firstPage.ids).toEqual(["SYRINGE", ...syringeIds.slice(0, 49)]);
  expect(lastPage).toEqual({ ids: syringeIds.slice(49), nextCursor: null });
});

test("finds an item that follows thousands of items that do not match", async () => {
  await insertNumberedCatalogItems(database, 6_000);
  await insertCatalogItem(database, { id: "Z1", description: "Zinc tape" });

  expect((await searchCatalog("zinc")).ids).toEqual(["Z1"]);
});
