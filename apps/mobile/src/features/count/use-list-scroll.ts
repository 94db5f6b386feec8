import { useEffect, useEffectEvent, useRef } from "react";
import type { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { CountRow } from "@/domain/count-session";
import { useIsLargeText } from "@/ui/text-scale";

import { useCountContext, useCountView } from "./count-context";

// Animating a longer jump would render every row on the way.
const MAX_ANIMATED_ROW_DISTANCE = 3;

/**
 * Keeps the active row in view, and starts a newly filtered list at its top. Call
 * `scrollToActiveRow` when the keypad resizes the list.
 */
export function useListScroll(rows: readonly CountRow[]) {
  const { view } = useCountContext();
  const isMotionReduced = useReducedMotion();
  // With large text a row can be taller than the list, and its quantity is at its bottom.
  const viewPosition = useIsLargeText() ? 1 : 0.5;
  const listRef = useRef<FlatList<CountRow>>(null);
  const previousIndex = useRef(0);

  function scrollToActiveRow() {
    const { activeItemId, activeScanText } = view.getState();
    const index = rows.findIndex((row) => row.catalogItem.id === activeItemId);
    if (index === -1) return;

    const isNearby = Math.abs(index - previousIndex.current) <= MAX_ANIMATED_ROW_DISTANCE;
    previousIndex.current = index;
    listRef.current?.scrollToIndex({
      index,
      viewPosition,
      animated: isNearby && activeScanText === null && !isMotionReduced,
    });
  }

  const filter = useCountView(({ query, hiddenItemIds }) => query || hiddenItemIds !== null);
  useEffect(() => {
    if (filter) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const handleScrollRequest = useEffectEvent(scrollToActiveRow);
  const scrollRequestCount = useCountView((state) => state.scrollRequestCount);
  useEffect(() => handleScrollRequest(), [scrollRequestCount, rows]);

  return { listRef, scrollToActiveRow };
}
