import type { Closet } from "@/api/generated/model";
import { useCountSelector } from "@/data/counts/hooks";
import type { CalendarDate } from "@/domain/calendar-date";
import { getClosetStatus } from "@/domain/closet-status";
import { getCountedLineCount, isPendingUpload } from "@/domain/count-session";

/** Returns what this phone's counts add to the server's view of `closet`. */
export function useClosetProgress(closet: Closet, today: CalendarDate) {
  return useCountSelector((allSessions) => {
    const sessions = allSessions.filter((session) => session.closetId === closet.id);
    const draft = sessions.find((session) => session.status === "draft");
    return {
      status: getClosetStatus(closet, sessions, today),
      draftCountedCount: draft ? getCountedLineCount(draft.lines) : null,
      pendingSubmittedAt: sessions.findLast(isPendingUpload)?.submittedAt ?? null,
    };
  });
}
