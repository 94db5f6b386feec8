import { type CountRow, getCountRows } from "@/domain/count-session";
import { createItemMatcher } from "@/domain/text-search";

import { useCountContext, useCountLines, useCountView } from "./count-context";

/** Returns every row of the count. The result does not change when a quantity is edited. */
export function useCountRows(): CountRow[] {
  const { closetItems } = useCountContext();
  const linkedItemIds = new Set(closetItems.map((item) => item.catalogItemId));
  const unlinkedItems = useCountLines((lines) =>
    lines.map((line) => line.catalogItem).filter((item) => !linkedItemIds.has(item.id)),
  );
  const scannedItemIds = useCountLines(
    (lines) => new Set(lines.filter((line) => line.addedByScan).map((line) => line.catalogItem.id)),
  );
  const unlinkedLines = unlinkedItems.map((catalogItem) => ({
    catalogItem,
    addedByScan: scannedItemIds.has(catalogItem.id),
  }));
  return getCountRows(closetItems, { lines: unlinkedLines });
}

/** Returns the rows that pass the search and the Uncounted filter. */
export function useVisibleRows(rows: CountRow[]): CountRow[] {
  const query = useCountView((state) => state.query);
  const hiddenItemIds = useCountView((state) => state.hiddenItemIds);
  // A scan can reach an item that the filter hides. It shows for as long as it is active.
  const revealedItemId = useCountView(({ activeItemId }) =>
    activeItemId !== null && hiddenItemIds?.has(activeItemId) ? activeItemId : null,
  );
  if (!query && !hiddenItemIds) return rows;

  const matchesQuery = createItemMatcher(query ?? "");
  const isHidden = (itemId: string) => itemId !== revealedItemId && hiddenItemIds?.has(itemId);
  return rows.filter(({ catalogItem }) => !isHidden(catalogItem.id) && matchesQuery(catalogItem));
}
