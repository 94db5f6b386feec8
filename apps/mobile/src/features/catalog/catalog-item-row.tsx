import type { CatalogItem } from "@/api/generated/model";
import { formatPackaging } from "@/features/common/format-item";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { Chip } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

interface CatalogItemRowProps {
  item: CatalogItem;
  /** Why the item cannot be selected, if it cannot. */
  unavailableReason: string | null;
  onSelect: () => void;
}

export function CatalogItemRow({ item, unavailableReason, onSelect }: CatalogItemRowProps) {
  const isAvailable = unavailableReason === null;
  const chipLabel = unavailableReason ?? (item.active ? null : "Discontinued");
  return (
    <ListRow
      accessibilityLabel={joinDetails(item.description, item.id, formatPackaging(item), chipLabel)}
      trailing={chipLabel !== null && <Chip label={chipLabel} tone="neutral" />}
      hasChevron={isAvailable}
      onPress={isAvailable ? onSelect : undefined}
    >
      <Text color={isAvailable && item.active ? "text" : "textMuted"}>{item.description}</Text>
      <ItemCaption itemNumber={item.id} details={[formatPackaging(item)]} />
    </ListRow>
  );
}
