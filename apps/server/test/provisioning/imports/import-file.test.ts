import { expect, test } from "vitest";

import { importFile } from "../../../src/provisioning/imports/import-file.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import {
  exportRows,
  getExamplePath,
  importExamples,
  importRows,
  KINDS_IN_IMPORT_ORDER,
  writeTemporaryFile,
} from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

async function importCatalogLines(...lines: string[]) {
  return importFile(database, "catalog", await writeTemporaryFile(lines.join("\n")));
}

test("counts the created, updated and unchanged rows", async () => {
  await importRows(database, "catalog", [{ item_number: "A" }, { item_number: "B" }]);

  const summary = await importRows(database, "catalog", [
    { item_number: "A" },
    { item_number: "B", pack_size: 6 },
    { item_number: "C" },
  ]);

  expect(summary).toMatchObject({ createdCount: 1, updatedCount: 1, unchangedCount: 1 });
});

test.each(KINDS_IN_IMPORT_ORDER)("importing the %s example twice changes nothing", async (kind) => {
  await importExamples(database);

  const summary = await importFile(database, kind, getExamplePath(kind));

  expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, unappliedRowCount: 0 });
});

test("a dry run counts the changes without writing them", async () => {
  const summary = await importRows(database, "catalog", [{ item_number: "A" }], { dryRun: true });

  expect(summary.createdCount).toBe(1);
  expect(await exportRows(database, "catalog")).toEqual([]);
});

test("writes nothing when one row is invalid", async () => {
  const rows = [
    { item_number: "A", pack_size: 1 },
    { item_number: "B", pack_size: 0 },
  ];

  await expect(importRows(database, "catalog", rows)).rejects.toThrow("Nothing was imported");

  expect(await exportRows(database, "catalog")).toEqual([]);
});

test("reports invalid cells and unknown references together, by row", async () => {
  const result = importRows(database, "users", [
    { erp_customer_code: "C9" },
    { email: "luis", display_name: "" },
  ]);

  await expect(result).rejects.toThrow(
    [
      'Row 2, column erp_customer_code: "C9" is an unknown account. Import the accounts first.',
      'Row 3, column email: "luis" is not an email address.',
      "Row 3, column display_name: a value is required.",
      "Found 3 errors. Nothing was imported.",
    ].join("\n"),
  );
});

test("reports the unknown account of a row that has an invalid cell", async () => {
  const result = importRows(database, "users", [{ erp_customer_code: "C9", role: "owner" }]);

  await expect(result).rejects.toThrow('"C9" is an unknown account');
});

test("reports the repeated key of a row that has an invalid cell", async () => {
  const result = importRows(database, "catalog", [
    { item_number: "A", pack_size: 0 },
    { item_number: "A", pack_size: 1 },
  ]);

  await expect(result).rejects.toThrow('"A" is a duplicate of row 2');
});

test("stops after 200 errors", async () => {
  const rows = Array.from({ length: 300 }, () => ({ pack_size: 0 }));

  await expect(importRows(database, "catalog", rows)).rejects.toThrow("Stopped after 200 errors");
});

test("refuses a repeated key", async () => {
  const result = importRows(database, "catalog", [{ item_number: "A" }, { item_number: "A" }]);

  await expect(result).rejects.toThrow('Row 3, column item_number: "A" is a duplicate of row 2.');
});

test("reads columns in any order", async () => {
  await importCatalogLines("Pack Size,Unit of Measure,Description,Item Number", "6,BX,Tape,000123");

  expect(await exportRows(database, "catalog")).toMatchObject([
    { item_number: "000123", description: "Tape", unit_of_measure: "BX", pack_size: "6" },
  ]);
});

test("names the columns that it ignored", async () => {
  const summary = await importRows(database, "catalog", [{ UPC: "061414101233" }]);

  expect(summary.ignoredHeadings).toEqual(["UPC"]);
});

test("refuses a repeated column", async () => {
  const result = importRows(database, "catalog", [{ unit_price: 1, "Unit Price": 2 }]);

  await expect(result).rejects.toThrow("The header repeats the column unit_price.");
});

test("refuses a row that an unquoted separator has shifted", async () => {
  const result = importCatalogLines(
    "item_number,description,unit_of_measure,pack_size,unit_price",
    "A,Tape,BX,1,8,75",
  );

  await expect(result).rejects.toThrow('Row 2, column 6: "75" has no heading');
});

test("reads an ambiguous number with the decimal separator of the file's other numbers", async () => {
  await importCatalogLines(
    "item_number;description;unit_of_measure;pack_size;unit_price",
    "A;Swab;EA;1.000;0,05",
  );

  expect(await exportRows(database, "catalog")).toMatchObject([{ pack_size: "1000" }]);
});

test("refuses an ambiguous number that no other number settles", async () => {
  const result = importRows(database, "catalog", [{ pack_size: "1.000" }]);

  await expect(result).rejects.toThrow('"1.000" is ambiguous: 1 or 1000');
});

test("reads the cells that a short row omits as blank", async () => {
  await importRows(database, "catalog", [{ item_number: "A", unit_price: "8.75" }]);

  await importCatalogLines(
    "item_number,description,unit_of_measure,pack_size,unit_price",
    "A,Tape,BX,1",
  );

  expect(await exportRows(database, "catalog")).toMatchObject([{ unit_price: "" }]);
});

test("lets only one of two concurrent imports assign a barcode", async () => {
  const results = await Promise.allSettled([
    importRows(database, "catalog", [{ item_number: "A", barcode: "SHARED" }]),
    importRows(database, "catalog", [{ item_number: "B", barcode: "SHARED" }]),
  ]);

  expect(results.map((result) => result.status).toSorted()).toEqual(["fulfilled", "rejected"]);
});
