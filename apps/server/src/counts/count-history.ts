import { and, desc, eq, inArray, sql } from "drizzle-orm";

import { getCloset } from "../closets/closet-access.ts";
import type { Database } from "../db/database.ts";
import { groupRows } from "../db/rows.ts";
import { users } from "../db/schema/auth.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { countLines, countSessions } from "../db/schema/counts.ts";
import { buildPage, type Page, PAGE_SIZE } from "../http/pagination.ts";
import type { SubmittedCount } from "./schemas.ts";

/** `cursor` is the sessionId of the previous page's last count. */
export async function listCounts(
  database: Database,
  accountId: string,
  closetId: string,
  cursor: string | undefined,
): Promise<Page<SubmittedCount>> {
  await getCloset(database, accountId, closetId);
  const sessions = await selectSessions(database, closetId, cursor);
  const { items, nextCursor } = buildPage(sessions, (session) => session.sessionId);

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
      sessionId: countSessions.id,
      closetId: countSessions.closetId,
      userId: countSessions.userId,
      countedByName: users.displayName,
      qrValidated: countSessions.qrValidated,
      startedAt: countSessions.startedAt,
      submittedAt: countSessions.submittedAt,
    })
    .from(countSessions)
    .innerJoin(users, eq(users.id, countSessions.userId))
    .where(and(eq(countSessions.closetId, closetId), isAfterCursor.if(cursor)))
    .orderBy(desc(countSessions.submittedAt), desc(countSessions.id))
    .limit(PAGE_SIZE + 1);
}

function selectLines(database: Database, sessionIds: string[]) {
  return database
    .select({
      key: countLines.sessionId,
      value: {
        catalogItemId: countLines.catalogItemId,
        description: catalogItems.description,
        unitOfMeasure: catalogItems.unitOfMeasure,
        quantity: countLines.quantity,
        addedByScan: countLines.addedByScan,
        countedAt: countLines.countedAt,
      },
    })
    .from(countLines)
    .innerJoin(catalogItems, eq(catalogItems.id, countLines.catalogItemId))
    .where(inArray(countLines.sessionId, sessionIds))
    .orderBy(countLines.sessionId, countLines.lineNumber);
}
