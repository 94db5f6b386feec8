import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { closets } from "../../db/schema/closets.ts";
import { type AccountRow, resolveAccounts } from "./account-references.ts";
import type { ImportContext, ImportRow } from "./importer.ts";

export type ClosetRecord = Omit<typeof closets.$inferSelect, "lastCountedAt" | "itemsVersion">;

export interface ClosetRow<Values> extends ImportRow<Values> {
  closet: ClosetRecord;
}

interface ClosetReference {
  erp_customer_code: string;
  closet_name: string;
}

/** Ignores the name's letter case, so that retyping a name does not create a second closet. */
export function getClosetKey(account: string, closetName: string): string {
  return `${account}\n${closetName.toLowerCase()}`;
}

/**
 * Returns the closets of the rows' accounts, by `getClosetKey(accountId, name)`. The lock keeps a
 * count or an edit in the app from being overwritten with values that were read before it.
 */
export async function lockClosets(
  transaction: Database,
  rows: AccountRow<unknown>[],
): Promise<Map<string, ClosetRecord>> {
  const accountIds = rows.map((row) => row.account.id);
  const storedClosets = await transaction
    .select()
    .from(closets)
    .where(matchesAny(closets.accountId, accountIds))
    .for("no key update");
  return new Map(
    storedClosets.map((closet) => [getClosetKey(closet.accountId, closet.name), closet]),
  );
}

/** Returns the rows whose account and closet exist, and adds an error for each of the others. */
export async function resolveClosets<Values extends ClosetReference>(
  rows: ImportRow<Values>[],
  context: ImportContext,
): Promise<ClosetRow<Values>[]> {
  const accountRows = await resolveAccounts(rows, context);
  const closetsByKey = await lockClosets(context.transaction, accountRows);
  return accountRows.flatMap(({ rowNumber, values, account }) => {
    const closet = closetsByKey.get(getClosetKey(account.id, values.closet_name));
    if (closet) return { rowNumber, values, closet };

    const message = `is not a closet of account "${account.erpCustomerCode}". Import the closets first`;
    context.errors.add({ rowNumber, column: "closet_name", value: values.closet_name, message });
    return [];
  });
}
