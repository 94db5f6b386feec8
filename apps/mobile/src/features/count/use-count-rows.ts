import { type CountRow, getCountRows } from "@/domain/count-session";
import { createItemMatcher } from "@/domain/text-search";

import { useCountContext, useCountLines, useCountView } from "./count-context";

/** Returns every row of the count. The result does not change when a listed item is edited. */
export function useCountRows(): CountRow[] {
  const { closetItems } = useCountContext();
  const linkedItemIds = new Set(closetItems.map((item) => item.catalogItemId));
  const unlinkedLines = useCountLines((lines) =>
    lines.filter((line) => !linkedItemIds.has(line.catalogItem.id)),
  );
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
