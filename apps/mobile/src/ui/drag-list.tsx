import { type Ref, useState } from "react";
import type { FlatList } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { type ReorderableListProps } from "react-native-reorderable-list";

import { touchTargets } from "@/theme/tokens";

const DRAGGED_CELL_STYLE = { opacity: 1 };

interface DragListProps<Item> extends ReorderableListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** Limited to the column of handles, so that a pan anywhere else scrolls the list. */
function createHandleGesture() {
  const gesture = Gesture.Pan().hitSlop({ left: 0, width: touchTargets.minimum });
  // The list calls the builder API, but its prop names the type that gesture-handler 3 redefined.
  return gesture as unknown as ReorderableListProps<unknown>["panGesture"];
}

/** A virtualized list of `DraggableRow`s. */
export function DragList<Item>(props: DragListProps<Item>) {
  const [panGesture] = useState(createHandleGesture);
  return (
    <ReorderableList
      panGesture={panGesture}
      cellAnimations={DRAGGED_CELL_STYLE}
      shouldUpdateActiveItem
      keyboardShouldPersistTaps="handled"
      // A jump mounts and unmounts few rows, and no batch is long enough to delay a key press.
      windowSize={3}
      maxToRenderPerBatch={3}
      {...props}
    />
  );
}
