import type { CountLine } from "@/domain/count-session";

// Every mounted row reads its quantity after each key press. They share one index per edit
// instead of each searching up to 2,500 lines.
const quantityIndexes = new WeakMap<CountLine[], Map<string, number | null>>();

export function getLineQuantity(lines: CountLine[], catalogItemId: string): number | null {
  let quantityIndex = quantityIndexes.get(lines);
  if (!quantityIndex) {
    quantityIndex = new Map(lines.map((line) => [line.catalogItem.id, line.quantity]));
    quantityIndexes.set(lines, quantityIndex);
  }
  return quantityIndex.get(catalogItemId) ?? null;
}
