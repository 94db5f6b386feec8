import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState } from "react";

import { ListCell } from "./list-cell";
import { useBottomPadding } from "./use-bottom-padding";

export interface ListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh" | "refreshing"> {
  /** Enables pull-to-refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

// FlashList otherwise keeps the first visible row in position, which hides rows added above it.
const UNANCHORED = { disabled: true };

export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  const bottomPadding = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      // Lets a hardware keyboard scroll a list that has no button.
      tabIndex={0}
      contentContainerStyle={bottomPadding}
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
      {...props}
    />
  );
}
