import type { CatalogItem } from "@/api/generated/model";
import { useIsAdmin } from "@/data/auth/hooks";
import type { CountedRow, ReorderSuggestion } from "@/domain/count-summary";
import { getUnitName } from "@/domain/unit-of-measure";
import { formatParLevels } from "@/features/common/format-item";
import { formatNumber, formatPacks } from "@/features/common/format-number";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { RowValue } from "@/ui/row-value";
import { Text } from "@/ui/text";

export function UncountedRow({ item, onCount }: { item: CatalogItem; onCount: () => void }) {
  return (
    <ListRow
      accessibilityLabel={joinDetails(item.description, "Count")}
      hasChevron
      onPress={onCount}
      trailing={
        <Text size="label" font="medium">
          Count
        </Text>
      }
    >
      <Text color={item.active ? "text" : "textMuted"}>{item.description}</Text>
    </ListRow>
  );
}

export function SuggestionRow({ suggestion }: { suggestion: ReorderSuggestion }) {
  const { closetItem, quantity, reorderQuantity } = suggestion;
  const { description, packSize, unitOfMeasure } = closetItem.catalogItem;
  const packs = formatPacks(reorderQuantity, packSize);
  const stock = joinDetails(
    getUnitName(unitOfMeasure),
    `${formatNumber(quantity)} on hand`,
    formatParLevels(closetItem),
  );
  return (
    <ListRow
      accessibilityLabel={joinDetails(description, `Reorder ${reorderQuantity}`, packs, stock)}
      trailing={<RowValue value={formatNumber(reorderQuantity)} caption={packs} />}
    >
      <Text>{description}</Text>
      <Text size="caption" color="textMuted">
        {stock}
      </Text>
    </ListRow>
  );
}

export function AddedRow({ row, onLink }: { row: CountedRow; onLink: () => void }) {
  const { id, description, unitOfMeasure, active } = row.catalogItem;
  const canLink = useIsAdmin() && active;
  return (
    <ListRow
      trailing={
        canLink && (
          <Button
            label="Link"
            accessibilityLabel={`Link ${description}`}
            variant="secondary"
            size="small"
            onPress={onLink}
          />
        )
      }
    >
      <Text>{description}</Text>
      <ItemCaption
        itemNumber={id}
        details={[getUnitName(unitOfMeasure), `${formatNumber(row.quantity)} on hand`]}
      />
    </ListRow>
  );
}
