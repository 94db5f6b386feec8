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
  try {
    return await database.transaction(async (transaction) => {
      const result = await storeCount(transaction, user, count);
      await enqueueCountReport(transaction, count.sessionId);
      return { result, isDuplicate: false };
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;

    // A duplicate overrides every refusal. Looking for it only now saves each new count a query.
    const [result] = await selectOriginalResult(database, {
      sessionId: count.sessionId,
      accountId: user.accountId,
    });
    if (!result) throw error;
    return { result, isDuplicate: true };
  }
}
