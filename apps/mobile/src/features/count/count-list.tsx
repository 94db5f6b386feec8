import { StyleSheet } from "react-native";

import type { CountRow } from "@/domain/count-session";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { DragList } from "@/ui/drag-list";
import { EmptyState } from "@/ui/empty-state";

import { useCountContext, useCountView } from "./count-context";
import { CountItemRow } from "./count-item-row";
import { useListScroll } from "./use-list-scroll";
import { useMoveItem } from "./use-move-item";
import { useRowLayouts } from "./use-row-layouts";

function NoRows({ hasItems }: { hasItems: boolean }) {
  const query = useCountView((state) => state.query);
  if (query) {
    return (
      <EmptyState
        icon="search"
        title="Not on this list"
        message="You can add it from your supplier's catalog."
      />
    );
  }
  if (hasItems) {
    return (
      <EmptyState
        icon="checkCircle"
        tone="success"
        title="Nothing left to count"
        message="Review the count to submit it."
      />
    );
  }
  return (
    <EmptyState
      icon="barcode"
      title="No items yet"
      message="Scan a barcode to add what's on the shelf."
    />
  );
}

interface CountListProps {
  visibleRows: CountRow[];
  totalRowCount: number;
}

export function CountList({ visibleRows, totalRowCount }: CountListProps) {
  const { view } = useCountContext();
  const layouts = useRowLayouts(visibleRows);
  const { listRef, scrollToActiveRow } = useListScroll(visibleRows);
  const { moveItem, refusedMoveCount } = useMoveItem();
  // A position among filtered rows says nothing about the position on the shelf.
  const canReorder = visibleRows.length === totalRowCount;
  const getLayout = (index: number) => layouts[index] ?? { index, offset: 0, length: 0 };

  return (
    <DragList
      ref={listRef}
      data={visibleRows}
      // These rows are never unmounted. The rest of the screen fills during the transition.
      initialNumToRender={5}
      extraData={refusedMoveCount}
      keyExtractor={(row) => row.catalogItem.id}
      getItemLayout={(_, index) => getLayout(index)}
      renderItem={({ item, index }) => (
        <CountItemRow
          {...item}
          index={index}
          height={getLayout(index).length}
          onMove={canReorder ? moveItem : undefined}
        />
      )}
      onReorder={({ from, to }) => moveItem(from, to)}
      onLayout={scrollToActiveRow}
      ListEmptyComponent={<NoRows hasItems={totalRowCount > 0} />}
      ListFooterComponent={
        <Button
          label="Add item from catalog"
          icon="add"
          variant="text"
          size="small"
          onPress={() => view.openOverlay("catalog")}
          style={styles.addItem}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addItem: { margin: spacing.sm },
});
