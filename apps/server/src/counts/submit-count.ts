import { and, eq, sql } from "drizzle-orm";

import type { User } from "../auth/schemas.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { closets } from "../db/schema/closets.ts";
import { countSessions } from "../db/schema/counts.ts";
import type { AppDependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { correctClockSkew } from "./clock-skew.ts";
import type { SubmitCountRequest, SubmitCountResult } from "./schemas.ts";
import { storeCount } from "./store-count.ts";

const selectOriginalResult = definePreparedQuery("select_original_count_result", (database) =>
  database
    .select({
      sessionId: countSessions.id,
      lastCountedAt: countSessions.resultLastCountedAt,
      nextDueDate: countSessions.resultNextDueDate,
    })
    .from(countSessions)
    .innerJoin(closets, eq(closets.id, countSessions.closetId))
    .where(
      and(
        eq(countSessions.id, sql.placeholder("sessionId")),
        eq(closets.accountId, sql.placeholder("accountId")),
      ),
    ),
);

export async function submitCount(
  { database, getCurrentTime, enqueueCountReport }: AppDependencies,
  user: User,
  request: SubmitCountRequest,
): Promise<{ result: SubmitCountResult; isDuplicate: boolean }> {
  const count = correctClockSkew(request, getCurrentTime());
  const sessionKey = { sessionId: count.sessionId, accountId: user.accountId };
  const [originalResult] = await selectOriginalResult(database, sessionKey);
  if (originalResult) return { result: originalResult, isDuplicate: true };

  const result = await database.transaction(async (transaction) => {
    const storedResult = await storeCount(transaction, user, count);
    if (storedResult) await enqueueCountReport(transaction, count.sessionId);
    return storedResult;
  });
  if (result) return { result, isDuplicate: false };

  // The id is taken, either by a concurrent upload of this count or by another account's count.
  const [concurrentResult] = await selectOriginalResult(database, sessionKey);
  if (concurrentResult) return { result: concurrentResult, isDuplicate: true };
  throw new ApiError("conflict", "This count can't be saved. Reopen it and submit it again.");
}
