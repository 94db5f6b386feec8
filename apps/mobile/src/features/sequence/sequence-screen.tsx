import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { reorderItems } from "react-native-reorderable-list";

import type { ClosetItem } from "@/api/generated/model";
import { applySequence } from "@/data/closets/pending-sequences";
import { getUnitName } from "@/domain/unit-of-measure";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { ItemCaption } from "@/features/common/item-caption";
import { useServices } from "@/services/services";
import { spacing } from "@/theme/tokens";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { DragList } from "@/ui/drag-list";
import { DraggableRow } from "@/ui/draggable-row";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { navigateBack, ScreenHeader } from "@/ui/screen-header";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { useDiscardConfirmation } from "@/ui/use-discard-confirmation";

import { useSaveSequenceWithToast } from "./use-save-sequence-with-toast";

interface SequenceRowProps {
  item: ClosetItem;
  index: number;
  onMove: (from: number, to: number) => void;
}

function SequenceRow({ item: { catalogItem }, index, onMove }: SequenceRowProps) {
  return (
    <DraggableRow
      label={catalogItem.description}
      onMove={(offset) => onMove(index, index + offset)}
    >
      <View style={styles.description}>
        <Text>{catalogItem.description}</Text>
        <ItemCaption
          itemNumber={catalogItem.id}
          details={[getUnitName(catalogItem.unitOfMeasure)]}
        />
      </View>
      <Text size="label" color="textMuted" tabular>
        {index + 1}
      </Text>
    </DraggableRow>
  );
}

export function SequenceScreen({ closet, closetItems }: ClosetScreenProps) {
  const { haptics } = useServices();
  const saveSequence = useSaveSequenceWithToast(closet.id);
  // Ids rather than items, so that an item linked or removed meanwhile appears or disappears.
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const items = applySequence(closetItems, editedIds);
  const hasChanges = items.some((item, index) => item.id !== closetItems[index]?.id);
  const { discardSheet, disableNavigationGuard } = useDiscardConfirmation(hasChanges);

  function moveItem(from: number, to: number) {
    if (!items[to]) return;
    haptics.play("key");
    setEditedIds(reorderItems(items, from, to).map((item) => item.id));
  }

  async function handleSave() {
    const isSaved = await saveSequence(items.map((item) => item.id));
    if (!isSaved) return;
    disableNavigationGuard();
    navigateBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Reorder sequence" />
      <DragList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <SequenceRow item={item} index={index} onMove={moveItem} />
        )}
        onReorder={({ from, to }) => moveItem(from, to)}
        ListHeaderComponent={
          <Section>
            <Text size="label" color="textMuted">
              Drag the items into shelf order. Everyone who counts {closet.name} gets this order.
            </Text>
          </Section>
        }
        ListEmptyComponent={
          <EmptyState
            icon="sequence"
            title="No items yet"
            message="Items linked to this closet appear here."
          />
        }
      />
      <BottomBar>
        <Button label="Save" disabled={!hasChanges} onPress={handleSave} />
      </BottomBar>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingRight: spacing.md },
});
