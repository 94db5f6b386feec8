import Big from "big.js";

import type {
  CatalogItem,
  Closet,
  ClosetItem,
  Order,
  OrderedItem,
  OrderLine,
} from "@/api/generated/model";

import { calculateReorderQuantity, isAtOrBelowPar, roundUpToPacks } from "./reorder-quantity";

export interface OrderDraftLine {
  catalogItem: CatalogItem;
  /** Units, in whole packs. */
  quantity: number;
  /** The newest counted quantity, or `null` for an item that was never counted in this closet. */
  onHandQuantity: number | null;
}

export interface OrderDraft {
  /** The closet's latest count. */
  sessionId: string | null;
  lines: OrderDraftLine[];
  /** Items at or below par that were left out because they cannot be ordered. */
  discontinuedItems: CatalogItem[];
}

export function isLater(timestamp: string | null, reference: string | null): boolean {
  if (!timestamp || !reference) return false;
  return Date.parse(timestamp) > Date.parse(reference);
}

function toSuggestedLine(closetItem: ClosetItem): OrderDraftLine {
  return {
    catalogItem: closetItem.catalogItem,
    quantity: calculateReorderQuantity(closetItem, closetItem.lastQuantity),
    onHandQuantity: closetItem.lastQuantity,
  };
}

/**
 * Prefills an order from each item's newest counted quantity. An item that the latest count skipped
 * is included too, unless it was ordered after it was last counted.
 */
export function createOrderDraft(
  closet: Closet,
  closetItems: readonly ClosetItem[],
  orderedItems: readonly OrderedItem[],
): OrderDraft {
  const isQuantityOutdated = ({ catalogItemId, lastCountedAt }: ClosetItem) =>
    isLater(closet.lastCountedAt, lastCountedAt) &&
    orderedItems.some(
      (ordered) =>
        ordered.catalogItemId === catalogItemId && isLater(ordered.orderedAt, lastCountedAt),
    );

  const lowItems = closetItems.filter(
    (item) => isAtOrBelowPar(item, item.lastQuantity) && !isQuantityOutdated(item),
  );

  return {
    sessionId: closet.lastCount?.sessionId ?? null,
    lines: lowItems.map(toSuggestedLine).filter((line) => line.quantity > 0),
    discontinuedItems: lowItems.map((item) => item.catalogItem).filter((item) => !item.active),
  };
}

/** An order keeps no barcodes, and Order Review needs none. */
function toCatalogItem(line: OrderLine): CatalogItem {
  const { catalogItemId: id, description, unitOfMeasure, packSize, unitPrice } = line;
  return {
    id,
    description,
    unitOfMeasure,
    packSize,
    unitPrice,
    barcode: null,
    packBarcode: null,
    active: true,
  };
}

/** Prefills an order with the lines of a failed one, using each linked item's current pack size. */
export function createDraftFromOrder(order: Order, closetItems: readonly ClosetItem[]): OrderDraft {
  const closetItemsById = new Map(closetItems.map((item) => [item.catalogItemId, item]));
  const lines = order.lines.map((line): OrderDraftLine => {
    const closetItem = closetItemsById.get(line.catalogItemId);
    const catalogItem = closetItem?.catalogItem ?? toCatalogItem(line);
    return {
      catalogItem,
      quantity: roundUpToPacks(line.quantity, catalogItem.packSize),
      onHandQuantity: closetItem?.lastQuantity ?? null,
    };
  });

  return {
    sessionId: order.sessionId,
    lines: lines.filter((line) => line.catalogItem.active),
    discontinuedItems: lines.map((line) => line.catalogItem).filter((item) => !item.active),
  };
}

/** Returns the item's line on its newest open order. `orderedItems` is newest first. */
export function findOpenOrderedItem(
  orderedItems: readonly OrderedItem[],
  catalogItemId: string,
): OrderedItem | null {
  return orderedItems.find((item) => item.isOpen && item.catalogItemId === catalogItemId) ?? null;
}

export function hasCountWithoutOrder({ lastCountedAt, lastOrderedAt }: Closet): boolean {
  return lastCountedAt !== null && !isLater(lastOrderedAt, lastCountedAt);
}

/** Whether an item that was counted since the closet's last order has a reorder suggestion. */
export function needsOrdering(closet: Closet, closetItems: readonly ClosetItem[]): boolean {
  return closetItems.some(
    (item) =>
      calculateReorderQuantity(item, item.lastQuantity) > 0 &&
      !isLater(closet.lastOrderedAt, item.lastCountedAt),
  );
}

/** Returns the exact total as a decimal string, or `null` when an ordered line has no price. */
export function calculateOrderTotal(
  lines: readonly Pick<OrderDraftLine, "catalogItem" | "quantity">[],
): string | null {
  let total = new Big(0);
  for (const { catalogItem, quantity } of lines.filter((line) => line.quantity > 0)) {
    if (catalogItem.unitPrice === null) return null;
    total = total.plus(new Big(catalogItem.unitPrice).times(quantity));
  }
  return total.toFixed();
}
