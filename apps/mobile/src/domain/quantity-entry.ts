import { submitCountBodyLinesItemQuantityMax } from "@/api/generated/schemas";

/** The API's upper bound, which counted quantities, ordered quantities, par and max share. */
export const MAX_QUANTITY = submitCountBodyLinesItemQuantityMax;

/**
 * A digit that would exceed `MAX_QUANTITY` is ignored. Pass `null` as `quantity` for the first
 * digit of an entry, which replaces the previous value.
 */
export function appendDigit(quantity: number | null, digit: number): number {
  if (quantity === null) return digit;
  const appended = quantity * 10 + digit;
  return appended <= MAX_QUANTITY ? appended : quantity;
}

/** Deleting the only digit returns `null`: the line is uncounted again. */
export function deleteDigit(quantity: number | null): number | null {
  return quantity === null || quantity < 10 ? null : Math.floor(quantity / 10);
}

/** Adds a step (1 or -1) or a pack size, and clamps the result to 0 through `MAX_QUANTITY`. */
export function addToQuantity(quantity: number | null, amount: number): number {
  return Math.min(Math.max((quantity ?? 0) + amount, 0), MAX_QUANTITY);
}
