import { eq } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { accounts } from "../db/schema/accounts.ts";

export async function getAccountByCode(database: Database, erpCustomerCode: string) {
  const [account] = await database
    .select()
    .from(accounts)
    .where(eq(accounts.erpCustomerCode, erpCustomerCode));
  if (!account) throw new Error(`No account has the ERP customer code "${erpCustomerCode}".`);
  return account;
}
