import { beforeEach, describe, expect, test } from "vitest";

import { getOnlyRow } from "../../../src/db/rows.ts";
import { closetItems, closets } from "../../../src/db/schema/closets.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import { exportRows, importRows } from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

function buildRows(itemNumbers: string[]) {
  return itemNumbers.map((itemNumber) => ({ item_number: itemNumber }));
}

function importItems(rows: Record<string, string | number>[], options?: { overwrite: boolean }) {
  return importRows(database, "closet-items", rows, options);
}

async function getSequence(): Promise<string[]> {
  const items = await database.select().from(closetItems).orderBy(closetItems.sortOrder);
  return items.filter((item) => item.active).map((item) => item.catalogItemId);
}

async function getItemsVersion(): Promise<number> {
  return getOnlyRow(await database.select().from(closets)).itemsVersion;
}

beforeEach(async () => {
  await importRows(database, "accounts", [{ erp_customer_code: "C1" }]);
  await importRows(database, "closets", [{ name: "Lab" }]);
  await importRows(database, "catalog", buildRows(["A", "B", "C"]));
});

describe("the sequence", () => {
  test("follows the row order", async () => {
    await importItems(buildRows(["C", "A", "B"]));

    expect(await getSequence()).toEqual(["C", "A", "B"]);
  });

  test("follows the sequence column, with blanks last", async () => {
    await importItems([
      { item_number: "A", sequence: "" },
      { item_number: "B", sequence: 20 },
      { item_number: "C", sequence: 3 },
    ]);

    expect(await getSequence()).toEqual(["C", "B", "A"]);
  });

  test("keeps the stored items in place and appends new ones", async () => {
    await importItems(buildRows(["A", "B"]));

    await importItems(buildRows(["C", "B", "A"]));

    expect(await getSequence()).toEqual(["A", "B", "C"]);
  });

  test("takes the file's order with overwrite", async () => {
    await importItems(buildRows(["A", "B"]));

    await importItems(buildRows(["C", "B", "A"]), { overwrite: true });

    expect(await getSequence()).toEqual(["C", "B", "A"]);
  });

  test("survives overwriting a single item's levels", async () => {
    await importItems(buildRows(["A", "B", "C"]));

    await importItems([{ item_number: "B", par: 1 }], { overwrite: true });

    expect(await getSequence()).toEqual(["A", "B", "C"]);
  });
});

describe("a stored item", () => {
  beforeEach(async () => {
    await importItems([{ item_number: "A", par: 10, max: 30 }]);
  });

  test("keeps its par and max", async () => {
    const summary = await importItems([{ item_number: "A", par: 1, max: 2 }]);

    expect(summary.unappliedRowCount).toBe(1);
    expect(await exportRows(database, "closet-items")).toMatchObject([{ par: "10", max: "30" }]);
  });

  test("takes the file's par and max with overwrite", async () => {
    await importItems([{ item_number: "A", par: 1, max: 2 }], { overwrite: true });

    expect(await exportRows(database, "closet-items")).toMatchObject([{ par: "1", max: "2" }]);
  });

  test("stays removed", async () => {
    await database.update(closetItems).set({ active: false });

    await importItems(buildRows(["A"]));

    expect(await exportRows(database, "closet-items")).toEqual([]);
  });

  test("is linked again with overwrite", async () => {
    await database.update(closetItems).set({ active: false });

    await importItems(buildRows(["A"]), { overwrite: true });

    expect(await getSequence()).toEqual(["A"]);
  });
});

test("a new item raises the closet's itemsVersion", async () => {
  const previousVersion = await getItemsVersion();

  await importItems(buildRows(["A"]));

  expect(await getItemsVersion()).toBe(previousVersion + 1);
});

test("an import without a change keeps the closet's itemsVersion", async () => {
  await importItems(buildRows(["A"]));
  const previousVersion = await getItemsVersion();

  await importItems(buildRows(["A"]), { overwrite: true });

  expect(await getItemsVersion()).toBe(previousVersion);
});

test.each([
  ["max", "9", "is below par"],
  ["item_number", "Z", "is not in the catalog"],
  ["closet_name", "Attic", 'is not a closet of account "C1"'],
  ["erp_customer_code", "C9", "is an unknown account"],
])("refuses a row whose %s %j %s", async (column, value, message) => {
  const result = importItems([{ item_number: "A", par: 10, [column]: value }]);

  await expect(result).rejects.toThrow(`Row 2, column ${column}: "${value}" ${message}`);
});

test("refuses the row that would be a closet's 2,001st item", async () => {
  const rows = buildRows(Array.from({ length: 2_000 }, (_, index) => `I${index}`));
  await importRows(database, "catalog", rows);
  await importItems(buildRows(["A"]));

  await expect(importItems(rows)).rejects.toThrow(
    'Row 2001, column closet_name: "Lab" would exceed the limit of 2,000 items',
  );
});

test("reports the unknown item of a row whose max is below par", async () => {
  const result = importItems([{ item_number: "Z", par: 5, max: 2 }]);

  await expect(result).rejects.toThrow('"Z" is not in the catalog');
});
