import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { accounts } from "../db/schema/accounts.ts";
import { closets } from "../db/schema/closets.ts";
import { ApiError } from "../http/api-error.ts";

type ClosetRow = typeof closets.$inferSelect & { timeZone: string };

function buildClosetQuery(database: Database) {
  return database
    .select({ ...getTableColumns(closets), timeZone: accounts.timeZone })
    .from(closets)
    .innerJoin(accounts, eq(accounts.id, closets.accountId))
    .where(
      and(
        eq(closets.id, sql.placeholder("closetId")),
        eq(closets.accountId, sql.placeholder("accountId")),
      ),
    );
}

const selectCloset = definePreparedQuery("select_closet", buildClosetQuery);

const selectClosetForUpdate = definePreparedQuery("select_closet_for_update", (database) =>
  buildClosetQuery(database).for("no key update", { of: closets }),
);

/** Another account's closet gets the same error as one that does not exist. */
export function rejectUnknownCloset(): never {
  throw new ApiError("not_found", "Closet not on your account");
}

/** Returns the account's closet, active or not. */
export async function getCloset(
  database: Database,
  accountId: string,
  closetId: string,
): Promise<ClosetRow> {
  const [closet] = await selectCloset(database, { accountId, closetId });
  return closet ?? rejectUnknownCloset();
}

/** As `getCloset`, and blocks the closet's other writers until the transaction ends. */
export async function lockCloset(
  transaction: Database,
  accountId: string,
  closetId: string,
): Promise<ClosetRow> {
  const [closet] = await selectClosetForUpdate(transaction, { accountId, closetId });
  return closet ?? rejectUnknownCloset();
}
