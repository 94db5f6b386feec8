import type { ItemHistory } from "@/api/generated/model";

import { getElapsedDays } from "./calendar-date";

export type HistoryEntry = ItemHistory["history"][number];

export interface UsageEstimate {
  /** Mean units used in one count cycle. */
  perCycle: number;
  /** Standard deviation of the units used in one count cycle. */
  standardDeviation: number;
  intervalCount: number;
  /** The number of counts that found 0. */
  stockOutCount: number;
}

interface UsageInterval {
  days: number;
  usedQuantity: number;
  orderedQuantity: number;
  hasStockOut: boolean;
}

/** The assumed time from an order to its delivery. */
export const LEAD_TIME_DAYS = 4;

// After a count of 0, the measured usage is only a lower bound of the demand.
const STOCK_OUT_FACTOR = 1.25;
const RECOUNT_WINDOW_DAYS = 0.5;

function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A recount replaces the count before it, and inherits its order, which is still in transit. */
function mergeRecounts(history: readonly HistoryEntry[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const entry of history) {
    const previous = entries.at(-1);
    if (previous && getElapsedDays(previous.countedAt, entry.countedAt) < RECOUNT_WINDOW_DAYS) {
      previous.quantity = entry.quantity;
      previous.orderedQuantity += entry.orderedQuantity;
    } else {
      entries.push({ ...entry });
    }
  }
  return entries;
}

function getIntervals(entries: readonly HistoryEntry[]): UsageInterval[] {
  return entries.flatMap((start, index) => {
    const end = entries[index + 1];
    if (!end) return [];
    return {
      days: getElapsedDays(start.countedAt, end.countedAt),
      usedQuantity: start.quantity + start.orderedQuantity - end.quantity,
      orderedQuantity: start.orderedQuantity,
      hasStockOut: end.quantity === 0,
    };
  });
}

/** Whether stock rose during `interval` by an amount that the order of `previous` explains. */
function hasLateDelivery(interval: UsageInterval, previous: UsageInterval): boolean {
  const surplus = -interval.usedQuantity;
  const couldBeInTransit = previous.usedQuantity >= previous.orderedQuantity;
  return surplus > 0 && surplus <= previous.orderedQuantity && couldBeInTransit;
}

/**
 * An order in transit at a count inflates the usage before that count and deflates the usage after
 * it, so only their sum is right. That applies after a short interval, and after a late delivery.
 */
function mergeIncompleteIntervals(intervals: readonly UsageInterval[], minDays: number) {
  const merged: UsageInterval[] = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous && (previous.days < minDays || hasLateDelivery(interval, previous))) {
      previous.days += interval.days;
      previous.usedQuantity += interval.usedQuantity;
      previous.orderedQuantity += interval.orderedQuantity;
      previous.hasStockOut ||= interval.hasStockOut;
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

/** A restock without an order hides the usage, and so does a shelf that stayed empty. */
function isMeasurable({ usedQuantity, hasStockOut }: UsageInterval): boolean {
  return hasStockOut ? usedQuantity > 0 : usedQuantity >= 0;
}

function estimateDemand({ usedQuantity, hasStockOut }: UsageInterval): number {
  return hasStockOut ? usedQuantity * STOCK_OUT_FACTOR : usedQuantity;
}

/** `history` is oldest first. Returns `null` when fewer than two of its intervals show the usage. */
export function estimateUsage(
  history: readonly HistoryEntry[],
  cycleDays: number,
): UsageEstimate | null {
  const entries = mergeRecounts(history);
  const minDays = Math.max(cycleDays / 2, LEAD_TIME_DAYS);
  const intervals = mergeIncompleteIntervals(getIntervals(entries), minDays).filter(
    (interval) => interval.days >= minDays && isMeasurable(interval),
  );
  if (intervals.length < 2) return null;

  const totalDays = calculateSum(intervals.map((interval) => interval.days));
  const perCycle = (calculateSum(intervals.map(estimateDemand)) * cycleDays) / totalDays;
  const squaredDeviations = intervals.map(
    (interval) => ((estimateDemand(interval) * cycleDays) / interval.days - perCycle) ** 2,
  );

  return {
    perCycle,
    standardDeviation: Math.sqrt(calculateSum(squaredDeviations) / (intervals.length - 1)),
    intervalCount: intervals.length,
    stockOutCount: entries.filter((entry) => entry.quantity === 0).length,
  };
}
