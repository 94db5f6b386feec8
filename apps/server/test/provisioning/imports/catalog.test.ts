import { describe, expect, test } from "vitest";

import { getCatalogVersion } from "../../../src/catalog/version.ts";
import { getCloset } from "../../../src/closets/closet-access.ts";
import { catalogVersion } from "../../../src/db/schema/catalog.ts";
import { setUpCloset } from "../../support/closet-fixture.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import { exportRows, importRows } from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

function importCatalog(rows: Record<string, string | number>[]) {
  return importRows(database, "catalog", rows);
}

describe("optional columns", () => {
  test("a blank cell does not inherit from the row above", async () => {
    await importCatalog([
      { item_number: "A", unit_price: "8.75" },
      { item_number: "B", unit_price: "" },
    ]);

    expect(await exportRows(database, "catalog")).toMatchObject([
      { unit_price: "8.75" },
      { unit_price: "" },
    ]);
  });

  test("a blank cell clears the stored value", async () => {
    await importCatalog([{ barcode: "GLV-1" }]);

    await importCatalog([{ barcode: "" }]);

    expect(await exportRows(database, "catalog")).toMatchObject([{ barcode: "" }]);
  });

  test("an absent column keeps the stored value", async () => {
    const optionalCells = {
      barcode: "GLV-1",
      pack_barcode: "GLV-10",
      unit_price: "8.75",
      active: "no",
    };
    await importCatalog([optionalCells]);

    await importCatalog([{ description: "Vinyl gloves" }]);

    expect(await exportRows(database, "catalog")).toMatchObject([optionalCells]);
  });
});

describe("barcodes", () => {
  test("refuses one GTIN in two spellings on two rows", async () => {
    const result = importCatalog([
      { item_number: "A", barcode: "061414101233" },
      { item_number: "B", barcode: "61414101233" },
    ]);

    await expect(result).rejects.toThrow(
      'Row 3, column barcode: "00061414101233" already identifies item "A"',
    );
  });

  test("refuses a barcode that is a stored item's pack barcode", async () => {
    await importCatalog([{ item_number: "A", pack_barcode: "SHARED" }]);

    const result = importCatalog([{ item_number: "B", barcode: "SHARED" }]);

    await expect(result).rejects.toThrow('"SHARED" already identifies item "A"');
  });

  test("refuses a barcode that is another item's number", async () => {
    await importCatalog([{ item_number: "A" }]);

    const result = importCatalog([{ item_number: "B", barcode: "A" }]);

    await expect(result).rejects.toThrow('column barcode: "A" already identifies item "A"');
  });

  test.each<[Record<string, string>, Record<string, string>]>([
    [{ item_number: "12345678" }, { item_number: "A", barcode: "12345678" }],
    [{ item_number: "A", barcode: "12345678" }, { item_number: "12345678" }],
  ])("after %j refuses %j", async (storedRow, row) => {
    await importCatalog([storedRow]);

    await expect(importCatalog([row])).rejects.toThrow("already identifies item");
  });

  test("accepts two item numbers that are the same GTIN", async () => {
    const summary = await importCatalog([
      { item_number: "12345678" },
      { item_number: "012345678" },
    ]);

    expect(summary.createdCount).toBe(2);
  });

  test("accepts an item's own number as its barcode", async () => {
    const summary = await importCatalog([{ item_number: "A", barcode: "A" }]);

    expect(summary.createdCount).toBe(1);
  });

  test("lets one file swap two items' barcodes", async () => {
    await importCatalog([
      { item_number: "A", barcode: "X" },
      { item_number: "B", barcode: "Y" },
    ]);

    await importCatalog([
      { item_number: "A", barcode: "Y" },
      { item_number: "B", barcode: "X" },
    ]);

    expect(await exportRows(database, "catalog")).toMatchObject([
      { barcode: "Y" },
      { barcode: "X" },
    ]);
  });
});

describe("a new unit of measure", () => {
  test("is refused for a linked item", async () => {
    await setUpCloset(database);

    const result = importCatalog([{ item_number: "GLOVES", unit_of_measure: "EA" }]);

    await expect(result).rejects.toThrow(/"EA" cannot replace BX.* Use a new item number/);
  });

  test("is refused for an unlinked item that has been counted", async () => {
    const { submitCount } = await setUpCloset(database);
    await importCatalog([{ item_number: "TAPE", unit_of_measure: "EA" }]);
    await submitCount({ TAPE: 500 });

    const result = importCatalog([{ item_number: "TAPE", unit_of_measure: "BX" }]);

    await expect(result).rejects.toThrow('"BX" cannot replace EA');
  });

  test("is accepted for an item that is neither linked nor counted", async () => {
    await importCatalog([{ unit_of_measure: "EA" }]);

    const summary = await importCatalog([{ unit_of_measure: "BX" }]);

    expect(summary.updatedCount).toBe(1);
  });
});

describe("numeric item numbers", () => {
  test.each([
    ["123", "000123"],
    ["0123", "000123"],
    ["1001.0", "1001"],
    ["1,001", "1001"],
    ["100.1", "100.10"],
  ])("refuses %j when %j is stored", async (itemNumber, storedItemNumber) => {
    await importCatalog([{ item_number: storedItemNumber }]);

    const result = importCatalog([{ item_number: itemNumber }]);

    await expect(result).rejects.toThrow(`looks like the existing "${storedItemNumber}"`);
  });

  test("creates the shorter item number when the file lists both", async () => {
    await importCatalog([{ item_number: "000123" }]);

    const summary = await importCatalog([{ item_number: "000123" }, { item_number: "123" }]);

    expect(summary.createdCount).toBe(1);
  });
});

describe("versions", () => {
  test("a change raises the catalog version", async () => {
    await importCatalog([{ unit_price: "8.5" }]);

    await importCatalog([{ unit_price: "9" }]);

    expect(await getCatalogVersion(database)).toEqual({ version: 2, itemCount: 1 });
  });

  test("an import without a change keeps the catalog version", async () => {
    await importCatalog([{ unit_price: "8.5" }]);

    await importCatalog([{ unit_price: "8.50" }]);

    expect(await getCatalogVersion(database)).toEqual({ version: 1, itemCount: 1 });
  });

  test("a change to a linked item raises its closet's itemsVersion", async () => {
    const { closet } = await setUpCloset(database);

    await importCatalog([{ item_number: "GLOVES", active: "no" }]);

    const { itemsVersion } = await getCloset(database, closet.accountId, closet.id);
    expect(itemsVersion).toBe(closet.itemsVersion + 1);
  });
});

test("imports an export whose only price has three decimal places", async () => {
  await importCatalog([{ unit_price: "1.1250" }]);

  const summary = await importCatalog(await exportRows(database, "catalog"));

  expect(summary.unchangedCount).toBe(1);
});

test("imports and exports every row of a file that spans several batches", async () => {
  await importCatalog(Array.from({ length: 2_001 }, (_, index) => ({ item_number: `I${index}` })));

  expect(await exportRows(database, "catalog")).toHaveLength(2_001);
});

test("refuses a new item when the catalog holds 1,000,000", async () => {
  await database.insert(catalogVersion).values({ version: 1, itemCount: 1_000_000 });

  await expect(importCatalog([{ item_number: "A" }])).rejects.toThrow("limit of 1,000,000 items");
});
