import { eq, lte, sql } from "drizzle-orm";

import type { User } from "../auth/schemas.ts";
import { lockCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { closets } from "../db/schema/closets.ts";
import { countLines, countSessions, latestQuantities } from "../db/schema/counts.ts";
import { ApiError } from "../http/api-error.ts";
import { calculateSchedule } from "./schedule.ts";
import type { CountSession, SubmitCountResult } from "./schemas.ts";

const { placeholder } = sql;

const insertSession = definePreparedQuery("insert_count_session", (database) =>
  database
    .insert(countSessions)
    .values({
      id: placeholder("sessionId"),
      closetId: placeholder("closetId"),
      userId: placeholder("userId"),
      qrValidated: placeholder("qrValidated"),
      startedAt: placeholder("startedAt"),
      submittedAt: placeholder("submittedAt"),
      lineCount: placeholder("lineCount"),
      countedLineCount: placeholder("countedLineCount"),
      resultLastCountedAt: placeholder("lastCountedAt"),
      resultNextDueDate: placeholder("nextDueDate"),
    })
    .onConflictDoNothing(),
);

/** One array per column, so that one statement serves any number of lines. Skips unknown items. */
const insertLines = definePreparedQuery("insert_count_lines", (database) =>
  database.insert(countLines).select(sql`
    select ${placeholder("sessionId")}::uuid, line_number, item_id, quantity, added_by_scan, counted_at
    from unnest(
      ${placeholder("catalogItemIds")}::text[],
      ${placeholder("quantities")}::integer[],
      ${placeholder("addedByScanFlags")}::boolean[],
      ${placeholder("countedAtTimes")}::timestamptz[]
    ) with ordinality as line(item_id, quantity, added_by_scan, counted_at, line_number)
    where exists (select from catalog_items where id = item_id)`),
);

const upsertLatestQuantities = definePreparedQuery("upsert_latest_quantities", (database) =>
  database
    .insert(latestQuantities)
    .select(sql`
      select ${placeholder("closetId")}::uuid, catalog_item_id, quantity, ${placeholder("submittedAt")}::timestamptz
      from count_lines
      where session_id = ${placeholder("sessionId")} and quantity is not null`)
    .onConflictDoUpdate({
      target: [latestQuantities.closetId, latestQuantities.catalogItemId],
      set: { quantity: sql`excluded.quantity`, submittedAt: sql`excluded.submitted_at` },
      setWhere: lte(latestQuantities.submittedAt, sql`excluded.submitted_at`),
    }),
);

const updateSchedule = definePreparedQuery("update_closet_schedule", (database) =>
  database
    .update(closets)
    .set({
      lastCountedAt: sql`${placeholder("lastCountedAt")}`,
      nextDueDate: sql`${placeholder("nextDueDate")}`,
      itemsVersion: sql`${closets.itemsVersion} + 1`,
    })
    .where(eq(closets.id, placeholder("closetId"))),
);

/** Stores a count and moves its closet's schedule. Returns undefined if its sessionId is taken. */
export async function storeCount(
  transaction: Database,
  user: Pick<User, "id" | "accountId">,
  count: CountSession,
): Promise<SubmitCountResult | undefined> {
  const { sessionId, closetId, submittedAt, lines } = count;
  const countedLineCount = lines.filter((line) => line.quantity !== null).length;
  if (countedLineCount === 0)
    throw new ApiError("invalid_input", "This count has no counted lines.");
  const closet = await lockCloset(transaction, user.accountId, closetId);
  const schedule = calculateSchedule(closet, submittedAt);

  const inserted = await insertSession(transaction, {
    ...count,
    ...schedule,
    userId: user.id,
    lineCount: lines.length,
    countedLineCount,
  });
  if (inserted.rowCount === 0) return undefined;

  const { rowCount } = await insertLines(transaction, {
    sessionId,
    catalogItemIds: lines.map((line) => line.catalogItemId),
    quantities: lines.map((line) => line.quantity),
    addedByScanFlags: lines.map((line) => line.addedByScan),
    countedAtTimes: lines.map((line) => line.countedAt),
  });
  if (rowCount !== lines.length)
    throw new ApiError("invalid_input", "Some lines name items that are not in the catalog.");
  await upsertLatestQuantities(transaction, { sessionId, closetId, submittedAt });
  await updateSchedule(transaction, { closetId, ...schedule });
  return { sessionId, ...schedule };
}
