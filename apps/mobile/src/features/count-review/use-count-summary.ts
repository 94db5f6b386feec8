import { type CountSummary, summarizeCount } from "@/domain/count-summary";
import { useCountContext, useCountLines } from "@/features/count/count-context";

export function useCountSummary(): CountSummary {
  const { closetItems } = useCountContext();
  const lines = useCountLines((allLines) => allLines);
  return summarizeCount(closetItems, { lines });
}
