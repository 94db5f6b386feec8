import type { ParLevels } from "./par-levels";
import { MAX_QUANTITY } from "./quantity-entry";
import {
  estimateUsage,
  type HistoryEntry,
  LEAD_TIME_DAYS,
  type UsageEstimate,
} from "./usage-estimate";

interface ParRecommendationInput extends ParLevels {
  packSize: number;
  countFrequencyDays: number;
  /** Oldest first. */
  history: readonly HistoryEntry[];
}

export interface ParRecommendation extends ParLevels {
  direction: "raise" | "lower";
  /** Whole units used between two counts. 0 means less than half a unit. */
  usagePerCycle: number;
  /** The number of recent counts that found 0. */
  stockOutCount: number;
}

const RECENT_COUNT_LIMIT = 12;
// 1.65 standard deviations cover the usage of 19 cycles in 20.
const SAFETY_STOCK_DEVIATIONS = 1.65;
const MIN_SAFETY_STOCK_CYCLES = 0.25;
const REORDER_CYCLES = 2 / 3;
// Levels between these fractions of their target are right, so that noise proposes no change.
const LOW_PAR_RATIO = 0.75;
const HIGH_MAX_RATIO = 1.75;
// Running out costs more than overstock does, so lowering needs more evidence than raising.
const MIN_INTERVALS_TO_LOWER = 3;

/**
 * Stock just above par is not reordered, so par must last until the next count's order arrives,
 * with safety stock for a busy cycle. Max adds `REORDER_CYCLES` of usage: the smallest order.
 */
function calculateTargetLevels(usage: UsageEstimate, countFrequencyDays: number): ParLevels {
  const usageUntilDelivery = usage.perCycle * (1 + LEAD_TIME_DAYS / countFrequencyDays);
  const safetyStock = Math.max(
    usage.standardDeviation * SAFETY_STOCK_DEVIATIONS,
    usage.perCycle * MIN_SAFETY_STOCK_CYCLES,
    1,
  );
  const par = Math.round(usageUntilDelivery + safetyStock);
  const max = par + Math.max(Math.round(usage.perCycle * REORDER_CYCLES), 1);
  return { par: Math.min(par, MAX_QUANTITY), max: Math.min(max, MAX_QUANTITY) };
}

/** Returns `null` when `history` is too short, or when `par` and `max` already fit the usage. */
export function recommendParLevels({
  par,
  max,
  packSize,
  countFrequencyDays,
  history,
}: ParRecommendationInput): ParRecommendation | null {
  const usage = estimateUsage(history.slice(-RECENT_COUNT_LIMIT), countFrequencyDays);
  if (!usage) return null;

  const target = calculateTargetLevels(usage, countFrequencyDays);
  const shouldRaise = usage.perCycle > 0 && par < target.par * LOW_PAR_RATIO;
  // Orders are whole packs, so lowering max by less than one pack saves nothing.
  const isOverstocked = max > target.max * HIGH_MAX_RATIO && max - target.max >= packSize;
  const shouldLower =
    isOverstocked && usage.stockOutCount === 0 && usage.intervalCount >= MIN_INTERVALS_TO_LOWER;
  if (!shouldRaise && !shouldLower) return null;

  return {
    par: shouldRaise ? target.par : Math.min(par, target.par),
    max: isOverstocked ? target.max : Math.max(max, target.max),
    direction: shouldRaise ? "raise" : "lower",
    usagePerCycle: Math.round(usage.perCycle),
    stockOutCount: usage.stockOutCount,
  };
}
