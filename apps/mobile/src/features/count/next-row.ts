import type { CountLine, CountRow } from "@/domain/count-session";

export function getCountedItemIds(lines: readonly CountLine[]): Set<string> {
  return new Set(lines.filter((line) => line.quantity !== null).map((line) => line.catalogItem.id));
}

/** Returns the first uncounted item after the active one, wrapping around to the skipped ones. */
export function findNextUncountedItemId(
  rows: readonly CountRow[],
  activeItemId: string,
  countedItemIds: ReadonlySet<string>,
): string | null {
  const itemIds = rows.map((row) => row.catalogItem.id);
  const activeIndex = itemIds.indexOf(activeItemId);
  const followingIds = [...itemIds.slice(activeIndex + 1), ...itemIds.slice(0, activeIndex)];
  return followingIds.find((itemId) => !countedItemIds.has(itemId)) ?? null;
}
