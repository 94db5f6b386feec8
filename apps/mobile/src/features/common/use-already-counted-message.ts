import type { Closet } from "@/api/generated/model";
import { useCountSelector } from "@/data/counts/hooks";
import { getAlreadyCountedAt } from "@/domain/closet-status";
import { isPendingUpload } from "@/domain/count-session";

import { formatDay } from "./format-date";
import { useCalendar } from "./use-calendar";

/** Returns `null` unless a submitted count already covers the closet's current cycle. */
export function useAlreadyCountedMessage(closet: Closet | undefined): string | null {
  const calendar = useCalendar();
  const pendingSessions = useCountSelector((sessions) => sessions.filter(isPendingUpload));
  if (!closet) return null;

  const countedAt = getAlreadyCountedAt(closet, pendingSessions, calendar.now, calendar.timeZone);
  return countedAt && `Already counted on ${formatDay(countedAt, calendar)}`;
}
