import { useQueries } from "@tanstack/react-query";

import type { Closet } from "@/api/generated/model";
import { useUserScope } from "@/data/auth/hooks";
import { useClosets } from "@/data/closets/hooks";
import { hasCountWithoutOrder, needsOrdering } from "@/domain/order-draft";

/** Returns the closets whose latest count needs ordering and has no order. */
export function useClosetsToOrder(): Closet[] {
  const { closets, queryClient } = useUserScope();
  const candidates = useClosets().data?.filter(hasCountWithoutOrder) ?? [];
  const queries = candidates.map((closet) => closets.getItemsQuery(closet.id));
  const itemQueries = useQueries({ queries }, queryClient);

  return candidates.filter((closet, index) =>
    needsOrdering(closet, itemQueries[index]?.data?.items ?? []),
  );
}
