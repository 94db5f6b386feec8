import { useQueries } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { Closet } from "@/api/generated/model";
import { useUserScope } from "@/data/auth/hooks";
import { useClosets } from "@/data/closets/hooks";
import { hasCountWithoutOrder, needsOrdering } from "@/domain/order-draft";

/** Returns the closets with an unresolved order, then those whose latest count needs one. */
export function useClosetsToOrder(): Closet[] {
  const { closets: closetCache, unresolvedOrders, queryClient } = useUserScope();
  const closets = useClosets().data ?? [];
  const orders = useStore(unresolvedOrders.store, (state) => state.records);
  const unresolvedClosets = closets.filter(({ id }) =>
    orders.some((order) => order.closetId === id),
  );

  const candidates = closets.filter(hasCountWithoutOrder);
  const queries = candidates.map((closet) => closetCache.getItemsQuery(closet.id));
  const itemQueries = useQueries({ queries }, queryClient);
  const lowClosets = candidates.filter((closet, index) =>
    needsOrdering(closet, itemQueries[index]?.data?.items ?? []),
  );

  return [...new Set([...unresolvedClosets, ...lowClosets])];
}
