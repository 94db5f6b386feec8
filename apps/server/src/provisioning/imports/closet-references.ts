import type { Database } from "../../db/database.ts";
import { closets } from "../../db/schema/closets.ts";
import type { AccountRow } from "./account-references.ts";
import { matchesAny } from "./queries.ts";

export type Closet = Omit<typeof closets.$inferSelect, "lastCountedAt" | "itemsVersion">;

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
): Promise<Map<string, Closet>> {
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
