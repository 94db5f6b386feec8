import { useState } from "react";

import type { OrderDraftLine } from "@/domain/order-draft";
import { roundUpToPacks } from "@/domain/reorder-quantity";

export interface OrderFormLine extends OrderDraftLine {
  /** What the field shows. `quantity` is this value rounded up to whole packs. */
  typedQuantity: number | null;
}

export type OrderForm = ReturnType<typeof useOrderForm>;

/** Holds only the lines that the admin edited or added. A refresh can change only the others. */
export function useOrderForm(
  prefilledLines: readonly OrderDraftLine[],
  initialPurchaseOrderNumber: string,
) {
  const [editedLines, setEditedLines] = useState(new Map<string, OrderFormLine>());
  const [purchaseOrderNumber, setPurchaseOrderNumber] = useState(initialPurchaseOrderNumber);

  const linesByItemId = new Map<string, OrderFormLine>([
    ...prefilledLines.map(
      (line) => [line.catalogItem.id, { ...line, typedQuantity: line.quantity }] as const,
    ),
    ...editedLines,
  ]);
  const lines = [...linesByItemId.values()];

  /** Adds the line if the order lacks it. */
  function setQuantity(
    { catalogItem, onHandQuantity }: Omit<OrderDraftLine, "quantity">,
    typedQuantity: number | null,
  ) {
    const quantity = roundUpToPacks(typedQuantity ?? 0, catalogItem.packSize);
    const line = { catalogItem, onHandQuantity, typedQuantity, quantity };
    setEditedLines((previousLines) => new Map(previousLines).set(catalogItem.id, line));
  }

  return {
    lines,
    /** A line set to 0 stays on screen and is not ordered. */
    orderedLines: lines.filter((line) => line.quantity > 0),
    purchaseOrderNumber,
    hasChanges: editedLines.size > 0 || purchaseOrderNumber !== initialPurchaseOrderNumber,
    setPurchaseOrderNumber,
    setQuantity,
  };
}
