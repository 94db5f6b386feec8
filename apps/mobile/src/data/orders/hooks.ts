import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { Order } from "@/api/generated/model";
import { useUserScope } from "@/data/auth/hooks";
import type { UnresolvedOrder } from "@/data/orders/unresolved-orders";
import { usePagedQuery, useStoredQuery } from "@/data/queries/hooks";
import { findClosetRecord } from "@/data/storage/closet-record-store";

/** `data` holds the orders of one closet or of the whole account, newest first. */
export function useOrders(closetId?: string) {
  return usePagedQuery(["orders", closetId ?? "all"], (api, cursor) =>
    api.listOrders(closetId, cursor),
  );
}

export function useOrder(orderId: string) {
  return useStoredQuery(["order", orderId], (api) => api.getOrder(orderId));
}

export function useOrderedItems(closetId: string) {
  return useStoredQuery(["ordered-items", closetId], (api) => api.listOrderedItems(closetId));
}

/** Returns the closet's order from just before it is sent until its result is known. */
export function useUnresolvedOrder(closetId: string): UnresolvedOrder | null {
  return useStore(useUserScope().unresolvedOrders.store, (state) =>
    findClosetRecord(state, closetId),
  );
}

/**
 * After an error, `useUnresolvedOrder` tells the two cases apart: if it returns an order, the
 * result is unknown, and otherwise nothing was ordered.
 */
export function usePlaceOrder() {
  const { placeOrder, closets, queryClient } = useUserScope();

  function showPlacedOrder(order: Order): void {
    queryClient.setQueryData(["order", order.id], order);
    void queryClient.invalidateQueries({ queryKey: ["orders"] });
    void queryClient.invalidateQueries({ queryKey: ["ordered-items", order.closetId] });
    void queryClient.invalidateQueries({ queryKey: ["item-history", order.closetId] });
  }

  return useMutation(
    {
      mutationFn: placeOrder,
      onSuccess: showPlacedOrder,
      // Updates the closet's `lastOrderedAt`, or after a failure detects that the server is back.
      onSettled: () => void closets.refreshClosets(),
    },
    queryClient,
  );
}
