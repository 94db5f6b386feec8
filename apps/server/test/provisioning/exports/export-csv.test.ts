import { describe, expect, test } from "vitest";

import { catalogItems } from "../../../src/db/schema/catalog.ts";
import { importFile, type ImportKind } from "../../../src/provisioning/imports/import-file.ts";
import { insertAccount, insertCatalogItem } from "../../support/builders.ts";
import { setUpCloset } from "../../support/closet-fixture.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import {
  exportRows,
  exportText,
  importExamples,
  KINDS_IN_IMPORT_ORDER,
  writeTemporaryFile,
} from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

async function importOwnExport(kind: ImportKind) {
  const filePath = await writeTemporaryFile(await exportText(database, kind));
  return importFile(database, kind, filePath, { overwrite: true });
}

test("writes the import columns, sorted by key", async () => {
  await insertCatalogItem(database, { id: "B", description: 'Tape, 1"', active: false });
  await insertCatalogItem(database, { id: "007", description: "Gloves", unitPrice: "8.75" });

  expect(await exportText(database, "catalog")).toBe(
    "item_number,description,unit_of_measure,pack_size,barcode,pack_barcode,unit_price,active\n" +
      "007,Gloves,BX,1,,,8.75,yes\n" +
      'B,"Tape, 1""",BX,1,,,,no\n',
  );
});

test("writes the header when there are no records", async () => {
  expect(await exportText(database, "users")).toBe("email,erp_customer_code,display_name,role\n");
});

test.each(KINDS_IN_IMPORT_ORDER)(
  "an export of %s imports with no change, even with overwrite",
  async (kind) => {
    await importExamples(database);

    const summary = await importOwnExport(kind);

    expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, ignoredHeadings: [] });
  },
);

describe.each(["=1+1", "+4 °C pack", "-20 °C label", "@risk", '="007"', "'=quoted"])(
  "the text %s",
  (description) => {
    test("is escaped so that a spreadsheet does not evaluate it", async () => {
      await insertCatalogItem(database, { description });

      expect(await exportRows(database, "catalog")).toMatchObject([
        { description: `'${description}` },
      ]);
    });

    test("is unescaped by an import", async () => {
      await insertCatalogItem(database, { description });

      await importOwnExport("catalog");

      expect(await database.select().from(catalogItems)).toMatchObject([{ description }]);
    });
  },
);

describe("counts", () => {
  test("have one row per line, with a blank quantity when uncounted", async () => {
    const { submitCount, user } = await setUpCloset(database);
    await submitCount({ GLOVES: 0, GAUZE: null }, "2025-01-11T15:00:00Z");

    expect(await exportRows(database, "counts")).toMatchObject([
      {
        item_number: "GLOVES",
        quantity: "0",
        counted_by: user.email,
        submitted_at: "2025-01-11T15:00:00Z",
      },
      { item_number: "GAUZE", quantity: "" },
    ]);
  });

  test("are filtered by calendar dates in the account's time zone", async () => {
    const { submitCount } = await setUpCloset(database);
    await submitCount({ GLOVES: 1 }, "2025-01-10T23:59:00-06:00");
    await submitCount({ GLOVES: 2 }, "2025-01-11T23:59:00-06:00");
    await submitCount({ GLOVES: 3 }, "2025-01-12T00:00:00-06:00");

    const rows = await exportRows(database, "counts", { from: "2025-01-11", to: "2025-01-11" });

    expect(rows).toMatchObject([{ count_date: "2025-01-11", quantity: "2" }]);
  });
});

test("orders are filtered by date", async () => {
  const { insertGlovesOrder } = await setUpCloset(database);
  await insertGlovesOrder({ createdAt: "2025-01-10T18:00:00Z", quantity: 10 });
  await insertGlovesOrder({ createdAt: "2025-01-11T18:00:00Z", quantity: 20, status: "approved" });

  expect(await exportRows(database, "orders", { from: "2025-01-11" })).toMatchObject([
    { order_date: "2025-01-11", item_number: "GLOVES", quantity: "20", status: "approved" },
  ]);
});

test.each(["users", "closets", "closet-items", "counts", "orders"] as const)(
  "an export of one account's %s holds nothing of another account",
  async (kind) => {
    const { submitCount, insertGlovesOrder } = await setUpCloset(database);
    await submitCount({ GLOVES: 1 });
    await insertGlovesOrder({ createdAt: "2025-01-10T18:00:00Z" });
    await insertAccount(database, { erpCustomerCode: "EMPTY" });

    expect(await exportRows(database, kind, { account: "EMPTY" })).toEqual([]);
  },
);

test.each([
  ["counts", { account: "C9" }, 'No account has the ERP customer code "C9"'],
  ["counts", { from: "2027-02-01", to: "2027-01-01" }, "is later than --to"],
  ["catalog", { from: "2027-01-01" }, "--from does not apply to an export of catalog"],
] as const)("refuses an export of %s with the filter %j", async (kind, filter, expectedMessage) => {
  await expect(exportText(database, kind, filter)).rejects.toThrow(expectedMessage);
});
