import { useState } from "react";

import type { CatalogItem } from "@/api/generated/model";
import type { OrderDraftLine } from "@/domain/order-draft";
import { roundUpToPacks } from "@/domain/reorder-quantity";

export interface OrderFormLine extends OrderDraftLine {
  /** What the field shows. `quantity` is this value rounded up to whole packs. */
  typedQuantity: number | null;
}

export type OrderForm = ReturnType<typeof useOrderForm>;

/** Holds only the admin's edits, so that refreshed `prefilledLines` show without losing them. */
export function useOrderForm(
  prefilledLines: readonly OrderDraftLine[],
  initialPurchaseOrderNumber: string,
) {
  const [typedQuantities, setTypedQuantities] = useState(new Map<string, number | null>());
  const [addedLines, setAddedLines] = useState<OrderDraftLine[]>([]);
  const [purchaseOrderNumber, setPurchaseOrderNumber] = useState(initialPurchaseOrderNumber);

  const addedItemIds = new Set(addedLines.map((line) => line.catalogItem.id));
  const lines = [
    ...prefilledLines.filter((line) => !addedItemIds.has(line.catalogItem.id)),
    ...addedLines,
  ].map((line): OrderFormLine => {
    const { id, packSize } = line.catalogItem;
    const typedQuantity = typedQuantities.get(id);
    if (typedQuantity === undefined) return { ...line, typedQuantity: line.quantity };
    return { ...line, typedQuantity, quantity: roundUpToPacks(typedQuantity ?? 0, packSize) };
  });

  return {
    lines,
    /** A line set to 0 stays on screen and is not ordered. */
    orderedLines: lines.filter((line) => line.quantity > 0),
    purchaseOrderNumber,
    hasChanges:
      typedQuantities.size > 0 ||
      addedLines.length > 0 ||
      purchaseOrderNumber !== initialPurchaseOrderNumber,
    setPurchaseOrderNumber,
    setQuantity: (catalogItemId: string, quantity: number | null) =>
      setTypedQuantities((quantities) => new Map(quantities).set(catalogItemId, quantity)),
    addItem: (catalogItem: CatalogItem, onHandQuantity: number | null) =>
      setAddedLines([
        ...addedLines,
        { catalogItem, quantity: catalogItem.packSize, onHandQuantity },
      ]),
  };
}
