import type { ClosetItem } from "@/api/generated/model";

import type { CountLine } from "./count-session";

const MIN_COUNTED_RATIO = 0.75;
// A few items that were skipped and counted at the end say nothing about the shelves.
const MIN_MOVED_RATIO = 0.25;
const MIN_MOVED_COUNT = 3;

/** The fewest moves that sort `indexes`: its length minus its longest increasing subsequence. */
function countMoves(indexes: readonly number[]): number {
  // smallestEnds[n] is the smallest index that ends an increasing subsequence of length n + 1.
  const smallestEnds: number[] = [];
  for (const index of indexes) {
    const precedingLength = smallestEnds.findLastIndex((end) => end < index) + 1;
    smallestEnds[precedingLength] = index;
  }
  return indexes.length - smallestEnds.length;
}

/** Each uncounted item stays behind the counted item that precedes it in the current sequence. */
function sortByCountingOrder(
  closetItems: readonly ClosetItem[],
  countedIndexes: readonly number[],
): string[] {
  const ranksByIndex = new Map(countedIndexes.map((index, rank) => [index, rank]));
  let rank = -1;
  const rankedItems = closetItems.map(({ id }, index) => {
    rank = ranksByIndex.get(index) ?? rank;
    return { id, rank, index };
  });
  return rankedItems.sort((a, b) => a.rank - b.rank || a.index - b.index).map((item) => item.id);
}

/**
 * Returns the closet item ids in counting order, when most of the closet was counted in an order
 * clearly different from its sequence. `lines` must be in the order of their first edit.
 */
export function suggestSequence(
  closetItems: readonly ClosetItem[],
  lines: readonly CountLine[],
): string[] | null {
  const indexesByItemId = new Map(closetItems.map((item, index) => [item.catalogItemId, index]));
  const countedIndexes = lines
    .filter((line) => line.quantity !== null)
    .flatMap((line) => indexesByItemId.get(line.catalogItem.id) ?? []);
  if (countedIndexes.length < closetItems.length * MIN_COUNTED_RATIO) return null;

  const minMoveCount = Math.max(countedIndexes.length * MIN_MOVED_RATIO, MIN_MOVED_COUNT);
  if (countMoves(countedIndexes) < minMoveCount) return null;

  return sortByCountingOrder(closetItems, countedIndexes);
}
