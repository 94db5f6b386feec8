import type { ClosetItem } from "@/api/generated/model";

import { type CountRow, type CountSession, getCountRows } from "./count-session";
import { isOutlierQuantity } from "./outlier-quantity";
import { calculateReorderQuantity } from "./reorder-quantity";

export interface CountedRow extends CountRow {
  quantity: number;
}

export interface CountedClosetItem {
  closetItem: ClosetItem;
  quantity: number;
}

export interface ReorderSuggestion extends CountedClosetItem {
  reorderQuantity: number;
}

/** Each list is in the count's row order. */
export interface CountSummary {
  counted: CountedRow[];
  uncounted: CountRow[];
  outliers: CountedClosetItem[];
  suggestions: ReorderSuggestion[];
}

export function summarizeCount(
  closetItems: readonly ClosetItem[],
  session: Pick<CountSession, "lines">,
): CountSummary {
  const quantitiesByItemId = new Map(
    session.lines.map((line) => [line.catalogItem.id, line.quantity]),
  );
  const counted: CountedRow[] = [];
  const uncounted: CountRow[] = [];
  for (const row of getCountRows(closetItems, session)) {
    const quantity = quantitiesByItemId.get(row.catalogItem.id) ?? null;
    if (quantity === null) uncounted.push(row);
    else counted.push({ ...row, quantity });
  }

  const countedItems = counted.flatMap(({ closetItem, quantity }) =>
    closetItem ? { closetItem, quantity } : [],
  );
  const outliers = countedItems.filter((item) => isOutlierQuantity(item.closetItem, item.quantity));
  const suggestions = countedItems
    .map((item) => ({
      ...item,
      reorderQuantity: calculateReorderQuantity(item.closetItem, item.quantity),
    }))
    .filter((suggestion) => suggestion.reorderQuantity > 0);

  return { counted, uncounted, outliers, suggestions };
}
