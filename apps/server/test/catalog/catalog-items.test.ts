import { describe, expect, test } from "vitest";

import { recordCatalogChange } from "../../src/catalog/version.ts";
import { createClient } from "../support/app.ts";
import { insertCatalogItem, insertNumberedCatalogItems, insertUser } from "../support/builders.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

async function getAsCounter(path: string) {
  const client = await createClient(database, await insertUser(database, { role: "counter" }));
  return client.get(path);
}

describe("lookup by code", () => {
  test.for([
    { kind: "its barcode without padding", code: "050000463916" },
    { kind: "its pack barcode", code: "10050000463913" },
    { kind: "its item number", code: "GLV/100 M" },
  ])("finds an item by $kind", async ({ code }) => {
    await insertCatalogItem(database, {
      id: "GLV/100 M",
      barcode: "00050000463916",
      packBarcode: "10050000463913",
    });

    const { body } = await getAsCounter(`/catalog/barcode/${encodeURIComponent(code)}`);

    expect(body.id).toBe("GLV/100 M");
  });

  test("prefers an item number to another item's equal barcode", async () => {
    await insertCatalogItem(database, { barcode: "00000012345670" });
    await insertCatalogItem(database, { id: "12345670" });

    const { body } = await getAsCounter("/catalog/barcode/12345670");

    expect(body.id).toBe("12345670");
  });

  test.each(["50000463916", "0050000463916", "00050000463916"])(
    "finds item number 050000463916 by %s",
    async (code) => {
      await insertCatalogItem(database, { id: "050000463916" });

      const { body } = await getAsCounter(`/catalog/barcode/${code}`);

      expect(body.id).toBe("050000463916");
    },
  );

  test("finds a UPC-E that was imported without its leading zero", async () => {
    await insertCatalogItem(database, { id: "GLOVES", barcode: "4252614" });

    const { body } = await getAsCounter("/catalog/barcode/04252614");

    expect(body.id).toBe("GLOVES");
  });

  test("finds a discontinued item", async () => {
    await insertCatalogItem(database, { id: "GLOVES", active: false });

    const { body } = await getAsCounter("/catalog/barcode/GLOVES");

    expect(body).toMatchObject({ id: "GLOVES", active: false });
  });

  test("answers 404 for an unknown code", async () => {
    const response = await getAsCounter("/catalog/barcode/050000463916");

    expect(response).toMatchObject({ status: 404, body: { message: "Item not in catalog" } });
  });
});

describe("offline download", () => {
  test("reports version 0 before the first import", async () => {
    const { body } = await getAsCounter("/catalog/version");

    expect(body).toEqual({ version: 0, itemCount: 0 });
  });

  test("raises the version with each recorded change", async () => {
    await recordCatalogChange(database, []);
    await insertCatalogItem(database);
    await recordCatalogChange(database, []);

    const { body } = await getAsCounter("/catalog/version");

    expect(body).toEqual({ version: 2, itemCount: 1 });
  });

  test("sends 2,001 items in two pages that carry the version", async () => {
    await insertNumberedCatalogItems(database, 2_001);
    await recordCatalogChange(database, []);

    const { body: firstPage } = await getAsCounter("/catalog/pages");
    const { body: lastPage } = await getAsCounter(`/catalog/pages?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toHaveLength(2_000);
    expect(lastPage).toMatchObject({ version: 1, items: [{ id: "N2000" }], nextCursor: null });
  });
});
