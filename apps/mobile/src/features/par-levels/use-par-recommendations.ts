import type { Closet, ClosetItem } from "@/api/generated/model";
import { useItemHistory } from "@/data/history/hooks";
import { type ParRecommendation, recommendParLevels } from "@/domain/par-recommendation";

/** Returns recommendations by closet item id. It is empty for a counter, who has no history. */
export function useParRecommendations(closet: Closet, closetItems: readonly ClosetItem[]) {
  const itemHistories = useItemHistory(closet.id).data ?? [];
  const historiesByItemId = new Map(
    itemHistories.map((item) => [item.catalogItemId, item.history]),
  );

  const recommendations = new Map<string, ParRecommendation>();
  for (const { id, par, max, catalogItem } of closetItems) {
    const history = historiesByItemId.get(catalogItem.id);
    if (!history || !catalogItem.active) continue;
    const recommendation = recommendParLevels({
      par,
      max,
      packSize: catalogItem.packSize,
      countFrequencyDays: closet.countFrequencyDays,
      history,
    });
    if (recommendation) recommendations.set(id, recommendation);
  }
  return recommendations;
}
