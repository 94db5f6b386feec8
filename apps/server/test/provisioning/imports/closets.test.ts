import { beforeEach, describe, expect, test } from "vitest";

import { insertAccount } from "../../support/builders.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import { exportRows, importRows } from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

beforeEach(async () => {
  await insertAccount(database, { erpCustomerCode: "C1", timeZone: "America/Los_Angeles" });
});

describe("a new closet", () => {
  test("is due today in its account's time zone", async () => {
    await importRows(database, "closets", [{ next_due_date: "" }], {
      now: new Date("2027-01-12T01:30:00Z"),
    });

    expect(await exportRows(database, "closets")).toMatchObject([{ next_due_date: "2027-01-11" }]);
  });

  test("gets a QR code that is short enough to type", async () => {
    await importRows(database, "closets", [{ qr_code: "" }]);

    const [closet] = await exportRows(database, "closets");
    expect(closet?.qr_code).toMatch(/^PL-\w{4}-\w{4}$/);
  });

  test("cannot share a QR code with another row", async () => {
    const result = importRows(database, "closets", [
      { name: "Lab", qr_code: "DOOR-1" },
      { name: "Pharmacy", qr_code: "DOOR-1" },
    ]);

    await expect(result).rejects.toThrow(
      'Row 3, column qr_code: "DOOR-1" is already the QR code of closet "Lab"',
    );
  });
});

describe("an existing closet", () => {
  const storedCells = { name: "Lab", next_due_date: "2027-01-25", qr_code: "DOOR-1" };
  const changedCells = { name: "Lab", next_due_date: "2027-03-01", qr_code: "DOOR-2" };

  beforeEach(async () => {
    await importRows(database, "closets", [storedCells]);
  });

  test("is matched by its name in any letter case", async () => {
    await importRows(database, "closets", [{ name: "LAB", location: "Basement" }]);

    expect(await exportRows(database, "closets")).toMatchObject([{ location: "Basement" }]);
  });

  test("keeps its due date and QR code", async () => {
    const summary = await importRows(database, "closets", [changedCells]);

    expect(summary.unappliedRowCount).toBe(1);
    expect(await exportRows(database, "closets")).toMatchObject([storedCells]);
  });

  test("takes the file's due date and QR code with overwrite", async () => {
    await importRows(database, "closets", [changedCells], { overwrite: true });

    expect(await exportRows(database, "closets")).toMatchObject([changedCells]);
  });

  test("keeps its due date and QR code with overwrite when their cells are blank", async () => {
    await importRows(database, "closets", [{ next_due_date: "", qr_code: "" }], {
      overwrite: true,
    });

    expect(await exportRows(database, "closets")).toMatchObject([storedCells]);
  });

  test("does not give up its QR code to a new closet", async () => {
    const result = importRows(database, "closets", [{ name: "Pharmacy", qr_code: "DOOR-1" }]);

    await expect(result).rejects.toThrow('is already the QR code of closet "Lab"');
  });
});

test("refuses to overwrite a QR code with one that lost its leading zeros", async () => {
  await importRows(database, "closets", [{ qr_code: "000777" }]);

  const result = importRows(database, "closets", [{ qr_code: "777" }], { overwrite: true });

  await expect(result).rejects.toThrow('"777" looks like the existing "000777"');
});
