import type { ParRecommendation } from "@/domain/par-recommendation";
import { formatNumber } from "@/features/common/format-number";

function formatOccurrences(count: number): string {
  if (count === 1) return "once";
  return count === 2 ? "twice" : `${count} times`;
}

export function formatRecommendation({ par, max }: ParRecommendation): string {
  return `Try par ${formatNumber(par)}, max ${formatNumber(max)}`;
}

export function explainRecommendation({
  direction,
  usagePerCycle,
  stockOutCount,
}: ParRecommendation): string {
  const usage = usagePerCycle === 0 ? "less than 1" : `about ${formatNumber(usagePerCycle)}`;
  const clause = `You use ${usage} between counts`;
  if (direction === "lower") return `${clause}, so you can keep less on the shelf.`;
  if (stockOutCount > 0) return `${clause} and ran out ${formatOccurrences(stockOutCount)}.`;
  return `${clause}, so this could run out before a delivery.`;
}
