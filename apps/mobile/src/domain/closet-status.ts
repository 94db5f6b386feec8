import type { Closet } from "@/api/generated/model";

import { type CalendarDate, getDaysBetween, getElapsedDays, toCalendarDate } from "./calendar-date";
import { type CountSession, isPendingUpload } from "./count-session";

export type ScheduleStatus = "overdue" | "due" | "upcoming";
export type ClosetStatus = "uploadFailed" | "pendingUpload" | "inProgress" | ScheduleStatus;

type SessionState = Pick<CountSession, "closetId" | "status" | "submittedAt">;

const DUE_WINDOW_DAYS = 7;

function getDueWindowDays({ countFrequencyDays, lastCountedAt }: Closet): number {
  // With the full window, a closet counted weekly or more often would never stop being due.
  const hasShortWindow = countFrequencyDays <= DUE_WINDOW_DAYS && lastCountedAt !== null;
  return hasShortWindow ? Math.floor(countFrequencyDays / 2) : DUE_WINDOW_DAYS;
}

export function getScheduleStatus(closet: Closet, today: CalendarDate): ScheduleStatus {
  const daysUntilDue = getDaysBetween(today, closet.nextDueDate);
  if (daysUntilDue < 0) return "overdue";
  return daysUntilDue <= getDueWindowDays(closet) ? "due" : "upcoming";
}

/** `sessions` may include those of other closets. */
export function getClosetStatus(
  closet: Closet,
  sessions: readonly SessionState[],
  today: CalendarDate,
): ClosetStatus {
  const closetSessions = sessions.filter((session) => session.closetId === closet.id);
  if (closetSessions.some((session) => session.status === "failed")) return "uploadFailed";
  if (closetSessions.some(isPendingUpload)) return "pendingUpload";
  if (closetSessions.some((session) => session.status === "draft")) return "inProgress";
  return getScheduleStatus(closet, today);
}

/** Returns the submit time of the count that already covers the current cycle, or `null`. */
export function getAlreadyCountedAt(
  closet: Closet,
  sessions: readonly SessionState[],
  now: Date,
  timeZone: string,
): string | null {
  const pendingSubmittedAt = sessions
    .filter((session) => session.closetId === closet.id && isPendingUpload(session))
    .flatMap((session) => session.submittedAt ?? [])
    .sort()
    .at(-1);
  if (pendingSubmittedAt !== undefined) return pendingSubmittedAt;
  if (closet.lastCountedAt === null) return null;

  const isUpcoming = getScheduleStatus(closet, toCalendarDate(now, timeZone)) === "upcoming";
  const isRecent = getElapsedDays(closet.lastCountedAt, now) < closet.countFrequencyDays / 2;
  return isUpcoming || isRecent ? closet.lastCountedAt : null;
}
