import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { accounts } from "../../db/schema/accounts.ts";
import type { ImportContext, ImportRow } from "./importer.ts";

export type Account = typeof accounts.$inferSelect;

export interface AccountRow<Values> extends ImportRow<Values> {
  account: Account;
}

interface AccountReference {
  erp_customer_code: string;
}

export async function loadAccountsByCode(
  transaction: Database,
  rows: ImportRow<AccountReference>[],
): Promise<Map<string, Account>> {
  const codes = rows.map((row) => row.values.erp_customer_code);
  const storedAccounts = await transaction
    .select()
    .from(accounts)
    .where(matchesAny(accounts.erpCustomerCode, codes));
  return new Map(storedAccounts.map((account) => [account.erpCustomerCode, account]));
}

/** Returns the rows whose account exists, and adds an error for each of the others. */
export async function resolveAccounts<Values extends AccountReference>(
  rows: ImportRow<Values>[],
  { transaction, errors }: ImportContext,
): Promise<AccountRow<Values>[]> {
  const accountsByCode = await loadAccountsByCode(transaction, rows);
  return rows.flatMap(({ rowNumber, values }) => {
    const account = accountsByCode.get(values.erp_customer_code);
    if (account) return { rowNumber, values, account };

    errors.add({
      rowNumber,
      column: "erp_customer_code",
      value: values.erp_customer_code,
      message: "is an unknown account. Import the accounts first",
    });
    return [];
  });
}
