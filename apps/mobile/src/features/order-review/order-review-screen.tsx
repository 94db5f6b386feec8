import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import type { OrderedItem } from "@/api/generated/model";
import { useAreClosetItemsCurrent, useClosets } from "@/data/closets/hooks";
import { useOrder, useOrderedItems, useUnresolvedOrder } from "@/data/orders/hooks";
import { createDraftFromOrder, createOrderDraft } from "@/domain/order-draft";
import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { QueryFallback } from "@/features/common/query-fallback";
import { StatusScreen } from "@/features/common/status-screen";

import { OrderEditor } from "./order-editor";

interface FailedOrderReviewProps extends ClosetScreenProps {
  orderId: string;
  orderedItems: OrderedItem[];
}

function FailedOrderReview({ orderId, ...props }: FailedOrderReviewProps) {
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  if (!order) {
    return (
      <StatusScreen title="Review order">
        <QueryFallback query={orderQuery} subject="this order" />
      </StatusScreen>
    );
  }
  const draft = createDraftFromOrder(order, props.closetItems);
  return <OrderEditor {...props} draft={draft} purchaseOrderNumber={order.purchaseOrderNumber} />;
}

/** Prefills the order from the closet's latest count, or from a failed order named in the route. */
export function OrderReviewScreen({ closet, closetItems }: ClosetScreenProps) {
  const { failedOrderId } = useLocalSearchParams<{ failedOrderId?: string }>();
  // The lines need not wait for the open orders, which are checked again at submit.
  const orderedItems = useOrderedItems(closet.id).data ?? [];
  const props = { closet, closetItems, orderedItems };

  const closetsQuery = useClosets();
  const hasUnresolvedOrder = useUnresolvedOrder(closet.id) !== null;
  const areItemsCurrent = useAreClosetItemsCurrent(closet.id);
  // Waits for the latest count's quantities, but only once: unmounting the editor would lose edits.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (areItemsCurrent || hasUnresolvedOrder)) setIsReady(true);

  if (!isReady) {
    return (
      <StatusScreen title="Review order">
        <QueryFallback query={closetsQuery} subject="the latest count" />
      </StatusScreen>
    );
  }
  if (failedOrderId) return <FailedOrderReview {...props} orderId={failedOrderId} />;
  return <OrderEditor {...props} draft={createOrderDraft(closet, closetItems, orderedItems)} />;
}
