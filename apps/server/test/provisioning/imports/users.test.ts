import { expect, test } from "vitest";

import { users } from "../../../src/db/schema/auth.ts";
import { insertAccount, insertUser } from "../../support/builders.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import { exportRows, importRows } from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();
const email = "dana@lakeside.example";

test("matches an email in any letter case", async () => {
  const account = await insertAccount(database, { erpCustomerCode: "C1" });
  await insertUser(database, { accountId: account.id, email, role: "admin" });

  await importRows(database, "users", [{ email: "Dana@Lakeside.example", role: "Counter" }]);

  expect(await exportRows(database, "users")).toMatchObject([{ email, role: "counter" }]);
});

test("an update leaves the user's sign-in state alone", async () => {
  const account = await insertAccount(database, { erpCustomerCode: "C1" });
  await insertUser(database, {
    accountId: account.id,
    email,
    passwordHash: "hash",
    disabled: true,
  });

  await importRows(database, "users", [{ email, display_name: "Dana Cole" }]);

  expect(await database.select().from(users)).toMatchObject([
    { displayName: "Dana Cole", passwordHash: "hash", disabled: true },
  ]);
});

test("refuses an email that belongs to another account", async () => {
  await insertUser(database, { email });
  await insertAccount(database, { erpCustomerCode: "OTHER" });

  const result = importRows(database, "users", [{ email, erp_customer_code: "OTHER" }]);

  await expect(result).rejects.toThrow(
    `Row 2, column email: "${email}" belongs to a user of another account.`,
  );
});
