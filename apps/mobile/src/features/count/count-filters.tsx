import { StyleSheet, View } from "react-native";

import { useGetCountSession } from "@/data/counts/hooks";
import { formatNumber } from "@/features/common/format-number";
import { useColors } from "@/theme/colors";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { FilterChip } from "@/ui/filter-chip";
import { IconButton } from "@/ui/icon-button";
import { SearchInput } from "@/ui/search-input";
import { useIsLargeText } from "@/ui/text-scale";

import { useCountContext, useCountedLineCount, useCountView } from "./count-context";
import { getCountedItemIds } from "./next-row";

function UncountedFilter({ rowCount }: { rowCount: number }) {
  const { sessionId, view } = useCountContext();
  const getSession = useGetCountSession();
  const isFiltered = useCountView((state) => state.hiddenItemIds !== null);
  const uncountedCount = rowCount - useCountedLineCount();

  function hideCountedItems() {
    view.setState({ hiddenItemIds: getCountedItemIds(getSession(sessionId).lines) });
  }

  return (
    <View role="radiogroup" aria-label="Items to show" style={styles.chips}>
      <FilterChip
        label="All"
        isSelected={!isFiltered}
        onPress={() => view.setState({ hiddenItemIds: null })}
      />
      <FilterChip
        label={`Uncounted ${formatNumber(uncountedCount)}`}
        isSelected={isFiltered}
        onPress={hideCountedItems}
      />
    </View>
  );
}

export function CountFilters({ rowCount }: { rowCount: number }) {
  const colors = useColors();
  const { view } = useCountContext();
  const query = useCountView((state) => state.query);
  const isKeypadOpen = useCountView((state) => state.activeItemId !== null);
  const isLargeText = useIsLargeText();
  // The system keyboard takes the keypad's space.
  const setQuery = (newQuery: string | null) =>
    view.setState({ query: newQuery, activeItemId: null });

  // With large text, the active row needs all the space above the keypad.
  if (isKeypadOpen && isLargeText && query === null) return null;
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      {query === null ? (
        <>
          <UncountedFilter rowCount={rowCount} />
          <IconButton icon="search" label="Search items" onPress={() => setQuery("")} />
        </>
      ) : (
        <>
          <SearchInput
            label="Search items"
            value={query}
            onChange={setQuery}
            onFocus={() => view.activateItem(null)}
            autoFocus
          />
          <Button label="Cancel" variant="text" size="small" onPress={() => setQuery(null)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
  },
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
