import type { CatalogItem } from "../../src/catalog/schemas.ts";
import type { DemoItem } from "./closet-items.ts";
import type { DemoCloset } from "./closets.ts";
import { getSeededInteger } from "./random.ts";

interface DemoCountLine {
  catalogItem: CatalogItem;
  quantity: number | null;
  reorderQuantity: number;
}

export interface DemoCount {
  daysAgo: number;
  isLatest: boolean;
  lines: DemoCountLine[];
}

const HISTORY_DAYS = 183;

function calculateReorderQuantity({ par, max, catalogItem }: DemoItem, quantity: number): number {
  if (quantity > par || !catalogItem.active) return 0;
  return Math.ceil((max - quantity) / catalogItem.packSize) * catalogItem.packSize;
}

function listCountDays({ daysSinceLastCount, countFrequencyDays }: DemoCloset): number[] {
  if (daysSinceLastCount === null) return [];
  const countDays: number[] = [];
  for (let daysAgo = daysSinceLastCount; daysAgo <= HISTORY_DAYS; daysAgo += countFrequencyDays) {
    countDays.unshift(daysAgo);
  }
  return countDays;
}

/** Returns the counts, oldest first, of shelves that start at max and receive each reorder. */
export function simulateCounts(closet: DemoCloset, items: DemoItem[]): DemoCount[] {
  const stockByItem = new Map<DemoItem, number>();

  function simulateCycle(item: DemoItem, daysAgo: number): DemoCountLine {
    const usagePercent = getSeededInteger(
      `${closet.qrCode} ${item.catalogItem.id} ${daysAgo}`,
      80,
      120,
    );
    const usedQuantity = Math.round((item.usagePerCycle * usagePercent) / 100);
    const quantity = Math.max((stockByItem.get(item) ?? item.max) - usedQuantity, 0);
    const reorderQuantity = calculateReorderQuantity(item, quantity);
    stockByItem.set(item, quantity + reorderQuantity);
    return { catalogItem: item.catalogItem, quantity, reorderQuantity };
  }

  return listCountDays(closet).map((daysAgo) => {
    const isLatest = daysAgo === closet.daysSinceLastCount;
    const skippedItemCount = isLatest ? (closet.skippedItemCount ?? 0) : 0;
    const lines = items.map((item, index) =>
      index < items.length - skippedItemCount
        ? simulateCycle(item, daysAgo)
        : { catalogItem: item.catalogItem, quantity: null, reorderQuantity: 0 },
    );
    return { daysAgo, isLatest, lines };
  });
}
