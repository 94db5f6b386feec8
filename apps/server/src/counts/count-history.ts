import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { catalogItemColumns } from "../catalog/catalog-items.ts";
import { getCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { groupRows } from "../db/rows.ts";
import { users } from "../db/schema/auth.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { countLines, countSessions } from "../db/schema/counts.ts";
import { buildPage, type Page, PAGE_SIZE } from "../http/pagination.ts";
import type { SubmittedCount } from "./schemas.ts";

/** Shortens the page of a closet above 500 items, to bound the response's size. */
const MAX_PAGE_LINE_COUNT = 25_000;

/** `cursor` is the sessionId of the previous page's last count. */
export async function listCounts(
  database: Database,
  accountId: string,
  closetId: string,
  cursor: string | undefined,
): Promise<Page<SubmittedCount>> {
  await getCloset(database, accountId, closetId);
  const rows = await selectSessions(database, closetId, cursor);
  const maxLineCount = Math.max(1, ...rows.map((row) => row.lineCount));
  const pageSize = Math.min(PAGE_SIZE, Math.floor(MAX_PAGE_LINE_COUNT / maxLineCount));
  const { items, nextCursor } = buildPage(
    rows.map((row) => row.session),
    (session) => session.sessionId,
    pageSize,
  );

  const sessionIds = items.map((session) => session.sessionId);
  const linesBySessionId = groupRows(await selectLines(database, sessionIds));
  return {
    items: items.map((session) => ({
      ...session,
      lines: linesBySessionId.get(session.sessionId) ?? [],
    })),
    nextCursor,
  };
}

function selectSessions(database: Database, closetId: string, cursor: string | undefined) {
  const isAfterCursor = sql`(${countSessions.submittedAt}, ${countSessions.id}) <
    (select submitted_at, id from count_sessions where id = ${cursor} and closet_id = ${closetId})`;
  return database
    .select({
      lineCount: countSessions.lineCount,
      session: {
        sessionId: countSessions.id,
        closetId: countSessions.closetId,
        userId: countSessions.userId,
        countedByName: users.displayName,
        qrValidated: countSessions.qrValidated,
        startedAt: countSessions.startedAt,
        submittedAt: countSessions.submittedAt,
      },
    })
    .from(countSessions)
    .innerJoin(users, eq(users.id, countSessions.userId))
    .where(and(eq(countSessions.closetId, closetId), isAfterCursor.if(cursor)))
    .orderBy(desc(countSessions.submittedAt), desc(countSessions.id))
    .limit(PAGE_SIZE + 1);
}

async function selectLines(database: Database, sessionIds: string[]) {
  const lines = await database
    .select({
      sessionId: countLines.sessionId,
      catalogItemId: countLines.catalogItemId,
      quantity: countLines.quantity,
      addedByScan: countLines.addedByScan,
      countedAt: countLines.countedAt,
    })
    .from(countLines)
    .where(inArray(countLines.sessionId, sessionIds))
    .orderBy(countLines.sessionId, countLines.lineNumber);

  // A join would search the catalog for an item again in every count that holds it.
  const itemIds = [...new Set(lines.map((line) => line.catalogItemId))];
  const items = await database
    .select(catalogItemColumns)
    .from(catalogItems)
    .where(inArray(catalogItems.id, itemIds));
  const itemById = new Map(items.map((item) => [item.id, item]));

  return lines.map(({ sessionId, ...line }) => {
    const item = itemById.get(line.catalogItemId);
    if (!item) throw new Error(`catalogItemId ${line.catalogItemId} has no catalog_items row`);
    const { description, unitOfMeasure } = item;
    return { key: sessionId, value: { ...line, description, unitOfMeasure } };
  });
}
