import { memo } from "react";
import { StyleSheet } from "react-native";

import type { CountRow } from "@/domain/count-session";
import { ItemCaption } from "@/features/common/item-caption";
import { DraggableRow } from "@/ui/draggable-row";
import { SplitRow } from "@/ui/split-row";
import { Text } from "@/ui/text";

import { useCountView } from "./count-context";
import { describeLevels, describeRow } from "./count-row-text";
import { QuantityStepper } from "./quantity-stepper";

interface CountItemRowProps extends CountRow {
  index: number;
  height: number;
  /** Absent while the list cannot be reordered. */
  onMove?: (from: number, to: number) => void;
}

export const CountItemRow = memo(function CountItemRow({
  index,
  height,
  onMove,
  ...row
}: CountItemRowProps) {
  const { catalogItem, closetItem } = row;
  const isActive = useCountView((state) => state.activeItemId === catalogItem.id);

  return (
    <DraggableRow
      label={catalogItem.description}
      background={isActive ? "accentSurface" : "background"}
      onMove={onMove && closetItem ? (offset) => onMove(index, index + offset) : undefined}
      style={{ height }}
    >
      <SplitRow
        trailing={<QuantityStepper catalogItem={catalogItem} isActive={isActive} />}
        style={styles.content}
      >
        <Text color={catalogItem.active ? "text" : "textMuted"}>{catalogItem.description}</Text>
        <ItemCaption itemNumber={catalogItem.id} details={[describeRow(row)]} />
        {isActive && (
          <Text size="caption" color="textMuted">
            {describeLevels(row)}
          </Text>
        )}
      </SplitRow>
    </DraggableRow>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
});
