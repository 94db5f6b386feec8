import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { Api } from "@/api/api";
import type {
  Closet,
  SubmitCountRequest,
  SubmitCountResult,
  SubmittedCount,
  User,
} from "@/api/generated/model";
import { toCalendarDate } from "@/domain/calendar-date";

import {
  assertAdmin,
  type FakeDatabase,
  getCatalogItem,
  getCloset,
  getPage,
} from "./fake-database";

export function createCountRoutes(database: FakeDatabase, user: User) {
  function calculateSchedule(closet: Closet, submittedAt: string) {
    const submitDate = toCalendarDate(submittedAt, database.account.timeZone);
    const nextDueDate = addDays(parseISO(submitDate), closet.countFrequencyDays);
    return {
      lastCountedAt: submittedAt,
      nextDueDate: lightFormat(nextDueDate, "yyyy-MM-dd"),
    };
  }

  function applyLatestCount(closet: Closet, count: SubmittedCount): void {
    const countedLines = count.lines.filter((line) => line.quantity !== null);
    Object.assign(closet, calculateSchedule(closet, count.submittedAt));
    closet.lastCount = {
      sessionId: count.sessionId,
      countedByName: count.countedByName,
      countedLineCount: countedLines.length,
      lineCount: count.lines.length,
    };
    for (const item of database.closetItems.filter(({ closetId }) => closetId === closet.id)) {
      const line = countedLines.find(({ catalogItemId }) => catalogItemId === item.catalogItemId);
      if (line)
        Object.assign(item, { lastQuantity: line.quantity, lastCountedAt: count.submittedAt });
    }
  }

  function insertCount(request: Omit<SubmitCountRequest, "sentAt">): SubmitCountResult {
    const { sessionId, submittedAt } = request;
    const closet = getCloset(database, user, request.closetId);
    const lines = request.lines.map((line) => {
      const { description, unitOfMeasure } = getCatalogItem(database, line.catalogItemId);
      return { ...line, description, unitOfMeasure };
    });
    const count = { ...request, userId: user.id, countedByName: user.displayName, lines };
    database.counts.unshift(count);
    if (submittedAt >= (closet.lastCountedAt ?? "")) applyLatestCount(closet, count);

    const result = { sessionId, ...calculateSchedule(closet, closet.lastCountedAt ?? submittedAt) };
    database.countResults.push(result);
    return result;
  }

  return {
    async submitCount(request) {
      const originalResult = database.countResults.find(
        ({ sessionId }) => sessionId === request.sessionId,
      );
      return originalResult ?? insertCount(request);
    },
    async listCounts(closetId, cursor) {
      const counts = database.counts.filter((count) => count.closetId === closetId);
      return getPage(counts, database.pageSize, cursor);
    },
    async listItemHistory() {
      assertAdmin(user);
      return database.itemHistory;
    },
  } satisfies Partial<Api>;
}
