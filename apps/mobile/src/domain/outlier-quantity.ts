import type { ClosetItem } from "@/api/generated/model";

const OUTLIER_RATIO = 2;
// For small levels a ratio alone is too strict: 5 on a shelf with a max of 2 is plausible.
const MIN_EXCESS_QUANTITY = 5;

/** Whether `quantity` is so far above both max and the last count that it is likely mistyped. */
export function isOutlierQuantity(closetItem: ClosetItem, quantity: number): boolean {
  const baseline = Math.max(closetItem.max, closetItem.lastQuantity ?? 0);
  // An order is rounded up to whole packs, so a delivery can exceed max by almost one pack.
  const plausibleExcess = Math.max(closetItem.catalogItem.packSize, MIN_EXCESS_QUANTITY);
  return quantity > baseline * OUTLIER_RATIO && quantity > baseline + plausibleExcess;
}
