import type { CountStore } from "@/data/counts/count-store";
import { getElapsedDays } from "@/domain/calendar-date";

const RETENTION_DAYS = 7;
const MAX_SENT_COUNTS = 20;

/** Removes older sent counts: the server has them, and each one is read at every app start. */
export async function pruneSentCounts(counts: CountStore): Promise<void> {
  const sentSessions = counts.store
    .getState()
    .sessions.filter(({ status }) => status === "submitted");
  const surplusCount = sentSessions.length - MAX_SENT_COUNTS;
  const expiredSessions = sentSessions.filter(
    ({ startedAt, submittedAt }, index) =>
      index < surplusCount ||
      getElapsedDays(submittedAt ?? startedAt, new Date()) >= RETENTION_DAYS,
  );
  // A count that cannot be removed now is removed at the next start.
  await Promise.allSettled(expiredSessions.map(({ id }) => counts.removeSession(id, "submitted")));
}
