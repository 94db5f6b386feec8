import type { CatalogItem } from "../../src/catalog/schemas.ts";
import type { DemoCloset, ItemLevels } from "./closets.ts";
import { getSeededInteger } from "./random.ts";

export interface DemoItem extends ItemLevels {
  catalogItem: CatalogItem;
}

const MIN_PAR = 4;
// A well-set par covers one count cycle, the delivery and some safety stock.
const LEAD_TIME_DAYS = 4;
const SAFETY_STOCK_CYCLES = 0.25;

/** One item in 25 is used much more than its par allows for, and one in 25 much less. */
function getUsageFactor(seed: string): number {
  const draw = getSeededInteger(`${seed} usage`, 1, 25);
  if (draw === 1) return 3;
  if (draw === 2) return 0.3;
  return 1;
}

function generateLevels(closet: DemoCloset, { id, packSize }: CatalogItem): ItemLevels {
  const seed = `${closet.qrCode} ${id}`;
  const par = Math.max(packSize * getSeededInteger(`${seed} par`, 1, 2), MIN_PAR);
  const coveredCycles = 1 + LEAD_TIME_DAYS / closet.countFrequencyDays + SAFETY_STOCK_CYCLES;
  return { par, max: par * 2, usagePerCycle: (par / coveredCycles) * getUsageFactor(seed) };
}

/** Returns the closet's items in sequence: its fixed items, then a seeded sample of the catalog. */
export function generateClosetItems(closet: DemoCloset, catalog: CatalogItem[]): DemoItem[] {
  const fixedItems = Object.entries(closet.fixedItems ?? {}).map(([id, levels]) => {
    const catalogItem = catalog.find((item) => item.id === id);
    if (!catalogItem) throw new RangeError(`fixedItems must be in catalog.csv, received ${id}`);
    return { catalogItem, ...levels };
  });

  const getSampleRank = (item: CatalogItem) =>
    getSeededInteger(`${closet.qrCode} ${item.id}`, 0, 1_000_000);
  const sampledItems = catalog
    .filter((item) => item.active && !closet.fixedItems?.[item.id])
    .filter((item) => closet.itemPrefixes.some((prefix) => item.id.startsWith(prefix)))
    .toSorted((a, b) => getSampleRank(a) - getSampleRank(b))
    .slice(0, closet.itemCount - fixedItems.length)
    .toSorted((a, b) => a.id.localeCompare(b.id))
    .map((catalogItem) => ({ catalogItem, ...generateLevels(closet, catalogItem) }));

  return [...fixedItems, ...sampledItems];
}
