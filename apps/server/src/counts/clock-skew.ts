import type { CountSession, SubmitCountRequest } from "./schemas.ts";

/** A smaller difference may be network delay rather than a wrong clock. */
const MAX_IGNORED_SKEW_MS = 5 * 60 * 1000;

/** Converts a count's times from the phone's clock, limiting each to between 1970 and `receivedAt`. */
export function correctClockSkew(
  { sentAt, ...count }: SubmitCountRequest,
  receivedAt: Date,
): CountSession {
  const skewMs = receivedAt.getTime() - sentAt.getTime();
  const offsetMs = Math.abs(skewMs) > MAX_IGNORED_SKEW_MS ? skewMs : 0;
  const correctTime = (time: Date) =>
    new Date(Math.max(0, Math.min(time.getTime() + offsetMs, receivedAt.getTime())));

  return {
    ...count,
    startedAt: correctTime(count.startedAt),
    submittedAt: correctTime(count.submittedAt),
    lines: count.lines.map((line) => ({
      ...line,
      countedAt: line.countedAt && correctTime(line.countedAt),
    })),
  };
}
