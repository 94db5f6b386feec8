import type { ClosetItem } from "@/api/generated/model";
import { isAtOrBelowPar } from "@/domain/reorder-quantity";
import { getUnitName } from "@/domain/unit-of-measure";
import { formatParLevels } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

import { StockGauge } from "./stock-gauge";

export function ClosetItemRow({ item, onPress }: { item: ClosetItem; onPress?: () => void }) {
  const { catalogItem, par, max, lastQuantity } = item;
  const isLow = catalogItem.active && isAtOrBelowPar(item, lastQuantity);
  const levels = catalogItem.active ? formatParLevels(item) : "Discontinued";
  const details = [getUnitName(catalogItem.unitOfMeasure), levels];
  const stock = lastQuantity === null ? "Not counted" : `${lastQuantity} on hand`;

  return (
    <ListRow
      accessibilityLabel={joinDetails(
        catalogItem.description,
        catalogItem.id,
        ...details,
        isLow && "Low",
        stock,
      )}
      onPress={onPress}
      trailing={
        lastQuantity === null ? (
          <Text size="caption" color="textMuted">
            {stock}
          </Text>
        ) : (
          <StockGauge quantity={lastQuantity} par={par} max={max} isLow={isLow} />
        )
      }
    >
      <Text color={catalogItem.active ? "text" : "textMuted"}>{catalogItem.description}</Text>
      <ItemCaption itemNumber={catalogItem.id} details={details} />
    </ListRow>
  );
}
