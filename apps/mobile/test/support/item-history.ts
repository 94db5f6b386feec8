import { millisecondsInDay } from "date-fns/constants";

import type { HistoryEntry } from "@/domain/usage-estimate";

const FIRST_COUNT_MS = Date.parse("2026-10-06T15:00:00Z");

/** `day` is the number of days since the first count, and may be fractional. */
export function buildHistory(
  counts: { day: number; quantity: number; ordered?: number }[],
): HistoryEntry[] {
  return counts.map(({ day, quantity, ordered = 0 }) => ({
    countedAt: new Date(FIRST_COUNT_MS + day * millisecondsInDay).toISOString(),
    quantity,
    orderedQuantity: ordered,
  }));
}
