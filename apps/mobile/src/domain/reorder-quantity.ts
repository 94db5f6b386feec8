import type { ClosetItem } from "@/api/generated/model";

import { MAX_QUANTITY } from "./quantity-entry";

/** A result above `MAX_QUANTITY` is lowered to the last whole pack within it. */
export function roundUpToPacks(quantity: number, packSize: number): number {
  const maxPackCount = Math.floor(MAX_QUANTITY / packSize);
  return Math.min(Math.ceil(quantity / packSize), maxPackCount) * packSize;
}

export function isAtOrBelowPar({ par }: Pick<ClosetItem, "par">, quantity: number | null): boolean {
  return quantity !== null && quantity <= par;
}

/** Returns the units to order: 0 when the item is uncounted, above par or discontinued. */
export function calculateReorderQuantity(closetItem: ClosetItem, quantity: number | null): number {
  const { max, catalogItem } = closetItem;
  if (quantity === null || !isAtOrBelowPar(closetItem, quantity) || !catalogItem.active) return 0;
  return roundUpToPacks(max - quantity, catalogItem.packSize);
}
