import { useEffect, useEffectEvent, useRef } from "react";
import type { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { CountRow } from "@/domain/count-session";

import { useCountContext, useCountView } from "./count-context";

// Animating a longer jump would render every row on the way.
const MAX_ANIMATED_ROW_DISTANCE = 3;

/** Keeps the active row in view. Call `scrollToActiveRow` when the keypad resizes the list. */
export function useScrollToActiveRow(rows: readonly CountRow[]) {
  const { view } = useCountContext();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<CountRow>>(null);
  const previousIndex = useRef(0);

  function scrollToActiveRow() {
    const { activeItemId } = view.getState();
    const index = rows.findIndex((row) => row.catalogItem.id === activeItemId);
    if (index === -1) return;

    const isNearby = Math.abs(index - previousIndex.current) <= MAX_ANIMATED_ROW_DISTANCE;
    previousIndex.current = index;
    listRef.current?.scrollToIndex({
      index,
      viewPosition: 0.5,
      animated: isNearby && !isMotionReduced,
    });
  }

  const handleActiveRowChange = useEffectEvent(scrollToActiveRow);
  const activeIndex = useCountView(({ activeItemId }) =>
    rows.findIndex((row) => row.catalogItem.id === activeItemId),
  );
  useEffect(() => {
    if (activeIndex !== -1) handleActiveRowChange();
  }, [activeIndex]);

  return { listRef, scrollToActiveRow };
}
