import { useState } from "react";

import { hasErrorCode } from "@/api/errors";
import type { Closet, Order } from "@/api/generated/model";
import { useTransferBlocker } from "@/data/connection/hooks";
import { useOrderedItems, usePlaceOrder } from "@/data/orders/hooks";
import type { OrderInput } from "@/data/orders/order-sender";
import { findOpenOrderedItem, isLater } from "@/domain/order-draft";
import { formatCount } from "@/features/common/format-number";
import { useIsMounted } from "@/features/common/use-is-mounted";

/** An order that may double another one, held until the admin confirms it. */
interface RepeatOrder {
  title: string;
  message: string;
  input: OrderInput;
}

const MAX_NAMED_ITEMS = 5;

function formatItemList(descriptions: string[]): string {
  const omittedCount = descriptions.length - MAX_NAMED_ITEMS;
  const names = descriptions.slice(0, MAX_NAMED_ITEMS).join("\n");
  return omittedCount > 0 ? `${names}\nand ${omittedCount} more` : names;
}

export function useOrderSubmission(closet: Closet, onPlaced: (order: Order) => void) {
  const placeOrder = usePlaceOrder();
  const orderedItemsQuery = useOrderedItems(closet.id);
  const hasNetwork = useTransferBlocker() !== "offline";
  const isMounted = useIsMounted();
  const [orderAwaitingCheck, setOrderAwaitingCheck] = useState<OrderInput | null>(null);
  const [repeatOrder, setRepeatOrder] = useState<RepeatOrder | null>(null);
  const [error, setError] = useState<Error | null>(null);

  function handleError(requestError: Error, input: OrderInput) {
    if (hasErrorCode(requestError, "order_already_placed")) {
      setRepeatOrder({
        title: "This count already has an order",
        message: "If you submit this one too, both will ship.",
        input: { ...input, allowAdditionalOrder: true },
      });
    } else {
      setError(requestError);
    }
  }

  function sendOrder(input: OrderInput) {
    setRepeatOrder(null);
    setError(null);
    placeOrder.mutate(input, { onSuccess: onPlaced, onError: handleError });
  }

  /** Checks the open orders again first: a colleague may have ordered since this screen opened. */
  async function submitOrder(input: OrderInput) {
    if (!hasNetwork) return sendOrder(input);
    setOrderAwaitingCheck(input);
    const { data: orderedItems = [], error: checkError } = await orderedItemsQuery.refetch();
    // Leaving the screen during the check abandons the order.
    if (!isMounted()) return;
    setOrderAwaitingCheck(null);
    if (checkError) return setError(checkError);

    const repeatedLines = input.lines.flatMap(({ catalogItem }) => {
      const openItem = findOpenOrderedItem(orderedItems, catalogItem.id);
      return openItem
        ? { description: catalogItem.description, orderedAt: openItem.orderedAt }
        : [];
    });
    if (repeatedLines.length === 0) return sendOrder(input);

    // Confirming a repeat of an older order leaves the server's guard for this count in force.
    const allowAdditionalOrder = repeatedLines.some((line) =>
      isLater(line.orderedAt, closet.lastCountedAt),
    );
    setRepeatOrder({
      title: `${formatCount(repeatedLines.length, "item")} already on order`,
      message: formatItemList(repeatedLines.map((line) => line.description)),
      input: { ...input, allowAdditionalOrder },
    });
  }

  return {
    error,
    orderAwaitingCheck,
    repeatOrder,
    // Stays true after a success, so that a tap while the screen closes sends nothing.
    isSending: placeOrder.isPending || placeOrder.isSuccess,
    submitOrder,
    sendOrder,
    cancelRepeatOrder: () => setRepeatOrder(null),
  };
}
