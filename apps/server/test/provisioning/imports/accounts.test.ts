import { expect, test } from "vitest";

import { setUpTestDatabase } from "../../support/database.ts";
import { exportRows, importRows } from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

test("a new account's currency is USD by default", async () => {
  await importRows(database, "accounts", [{ currency: "" }]);

  expect(await exportRows(database, "accounts")).toMatchObject([{ currency: "USD" }]);
});

test("a file without the optional columns keeps the currency and address", async () => {
  await importRows(database, "accounts", [{ currency: "cad", city: "Halifax" }]);

  await importRows(database, "accounts", [{ name: "Harbor Dental" }]);

  expect(await exportRows(database, "accounts")).toMatchObject([
    { name: "Harbor Dental", currency: "CAD", city: "Halifax" },
  ]);
});

test("refuses a customer code that lost its leading zeros", async () => {
  await importRows(database, "accounts", [{ erp_customer_code: "0042" }]);

  const result = importRows(database, "accounts", [{ erp_customer_code: "42" }]);

  await expect(result).rejects.toThrow('"42" looks like the existing "0042"');
});

test("refuses a ZIP code that lost its leading zero", async () => {
  const result = importRows(database, "accounts", [{ postal_code: "5401", country: "US" }]);

  await expect(result).rejects.toThrow('column postal_code: "5401" is too short');
});

test("refuses a stored postal code without its zero in a file without a country", async () => {
  await importRows(database, "accounts", [{ postal_code: "05401" }]);

  const result = importRows(database, "accounts", [{ postal_code: "5401" }]);

  await expect(result).rejects.toThrow('"5401" looks like the existing "05401"');
});
