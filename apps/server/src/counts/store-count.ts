import { sql } from "drizzle-orm";

import type { User } from "../auth/schemas.ts";
import { lockCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { definePreparedSql } from "../db/prepared-query.ts";
import { getOnlyRow } from "../db/rows.ts";
import { ApiError } from "../http/api-error.ts";
import { calculateSchedule } from "./schedule.ts";
import type { CountSession, SubmitCountResult } from "./schemas.ts";

/** One statement for all four tables, because round trips dominate the time of a usual count. */
const insertCount = definePreparedSql<{ isInserted: boolean; unknownItemId: string | null }>(
  "insert_count",
  sql`
    with session as (
      insert into count_sessions (
        id, closet_id, user_id, qr_validated, started_at, submitted_at,
        line_count, counted_line_count, result_last_counted_at, result_next_due_date
      ) values (
        ${sql.placeholder("sessionId")}, ${sql.placeholder("closetId")},
        ${sql.placeholder("userId")}, ${sql.placeholder("qrValidated")},
        ${sql.placeholder("startedAt")}, ${sql.placeholder("submittedAt")},
        ${sql.placeholder("lineCount")}, ${sql.placeholder("countedLineCount")},
        ${sql.placeholder("lastCountedAt")}, ${sql.placeholder("nextDueDate")}
      )
      on conflict (id) do nothing
      returning *
    ), lines as (
      insert into count_lines
        (session_id, catalog_item_id, quantity, added_by_scan, counted_at, line_number)
      select session.id, line.* from session, unnest(
        ${sql.placeholder("catalogItemIds")}::text[],
        ${sql.placeholder("quantities")}::integer[],
        ${sql.placeholder("addedByScanFlags")}::boolean[],
        ${sql.placeholder("countedAtTimes")}::timestamptz[]
      ) with ordinality as line
      returning catalog_item_id, quantity
    ), unknown_items as (
      select catalog_item_id from lines
      where not exists (select from catalog_items where id = catalog_item_id)
    ), quantities as (
      insert into latest_quantities (closet_id, catalog_item_id, quantity, submitted_at)
      select closet_id, catalog_item_id, quantity, submitted_at from session, lines
      where quantity is not null and not exists (select from unknown_items)
      on conflict (closet_id, catalog_item_id) do update
        set quantity = excluded.quantity, submitted_at = excluded.submitted_at
        where excluded.submitted_at >= latest_quantities.submitted_at
    ), schedule as (
      update closets
      set last_counted_at = result_last_counted_at, next_due_date = result_next_due_date,
        items_version = items_version + 1
      from session where closets.id = session.closet_id
    )
    select
      exists (select from session) as "isInserted",
      (select min(catalog_item_id) from unknown_items) as "unknownItemId"`,
);

/** Stores a count and moves its closet's schedule. A refusal relies on `transaction` rolling back. */
export async function storeCount(
  transaction: Database,
  user: Pick<User, "id" | "accountId">,
  { lines, ...session }: CountSession,
): Promise<SubmitCountResult> {
  const countedLineCount = lines.filter((line) => line.quantity !== null).length;
  if (countedLineCount === 0) {
    throw new ApiError("invalid_input", "This count has no counted lines.");
  }
  const closet = await lockCloset(transaction, user.accountId, session.closetId);
  const schedule = calculateSchedule(closet, session.submittedAt);

  const rows = await insertCount(transaction, {
    ...session,
    ...schedule,
    userId: user.id,
    lineCount: lines.length,
    countedLineCount,
    catalogItemIds: lines.map((line) => line.catalogItemId),
    quantities: lines.map((line) => line.quantity),
    addedByScanFlags: lines.map((line) => line.addedByScan),
    countedAtTimes: lines.map((line) => line.countedAt),
  });
  const { isInserted, unknownItemId } = getOnlyRow(rows);
  if (!isInserted) {
    throw new ApiError("conflict", "This count can't be saved. Reopen it and submit it again.");
  }
  if (unknownItemId !== null) {
    throw new ApiError("invalid_input", `Item ${unknownItemId} is not in the catalog.`);
  }
  return { sessionId: session.sessionId, ...schedule };
}
