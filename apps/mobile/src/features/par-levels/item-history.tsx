import type { Closet, ClosetItem } from "@/api/generated/model";
import { useItemHistory } from "@/data/history/hooks";
import { Notice } from "@/ui/notice";

import { explainRecommendation, formatRecommendation } from "./recommendation-text";
import { StockChart } from "./stock-chart";
import type { ParLevelsForm } from "./use-par-levels-form";
import { useParRecommendations } from "./use-par-recommendations";

interface ItemHistoryProps {
  closet: Closet;
  item: ClosetItem;
  form: ParLevelsForm;
}

/** The chart follows the levels being edited, so that an admin sees their effect before saving. */
export function ItemHistory({ closet, item, form }: ItemHistoryProps) {
  const { data, isError, refetch } = useItemHistory(closet.id);
  const recommendation = useParRecommendations(closet, [item]).get(item.id);
  const history = data?.find((entry) => entry.catalogItemId === item.catalogItemId)?.history ?? [];
  const { par, max } = form.validLevels ?? item;

  if (!data && isError) {
    return (
      <Notice
        icon="history"
        title="Couldn't load past counts"
        actionLabel="Retry"
        onPress={() => void refetch()}
      />
    );
  }
  if (!data) return <Notice icon="history" title="Loading past counts…" />;
  if (history.length === 0) {
    return (
      <Notice
        icon="history"
        title="No counts yet"
        message="After a few counts, Parline can suggest a par and max."
      />
    );
  }

  const isApplied = recommendation?.par === par && recommendation.max === max;
  return (
    <>
      <StockChart history={history} par={par} max={max} />
      {recommendation && (
        <Notice
          tone="accent"
          icon={isApplied ? "check" : "idea"}
          title={formatRecommendation(recommendation)}
          message={explainRecommendation(recommendation)}
          actionLabel={isApplied ? undefined : "Use"}
          onPress={
            isApplied
              ? undefined
              : () => form.editLevels({ par: recommendation.par, max: recommendation.max })
          }
        />
      )}
    </>
  );
}
