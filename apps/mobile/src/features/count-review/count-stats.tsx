import type { CountSummary } from "@/domain/count-summary";
import { formatNumber } from "@/features/common/format-number";
import { StatGroup } from "@/ui/stat-group";

export function CountStats({ summary }: { summary: CountSummary }) {
  const stats = [
    { label: "Counted", value: formatNumber(summary.counted.length) },
    { label: "Uncounted", value: formatNumber(summary.uncounted.length) },
    { label: "To reorder", value: formatNumber(summary.suggestions.length) },
  ];
  return <StatGroup stats={stats} valueSize="title" />;
}
