import type { ReactNode } from "react";

import { useRefreshClosets } from "@/data/closets/hooks";
import { useOrders } from "@/data/orders/hooks";
import { loadNextPage, NextPageFooter } from "@/features/common/next-page-footer";
import { OfflineBanner } from "@/features/common/offline-banner";
import { QueryFallback } from "@/features/common/query-fallback";
import { RefreshFailureNotice } from "@/features/common/refresh-failure-notice";
import { useCalendar } from "@/features/common/use-calendar";
import { useRefetchOnFocus } from "@/features/common/use-refetch-on-focus";
import { EmptyState } from "@/ui/empty-state";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";

import { OrderRow } from "./order-row";

/** Lists the orders of one closet, or of the whole account without `closetId`. */
export function OrderList({ closetId, header }: { closetId?: string; header: ReactNode }) {
  const calendar = useCalendar();
  const ordersQuery = useOrders(closetId);
  const refreshClosets = useRefreshClosets();
  useRefetchOnFocus(ordersQuery.refetch);

  return (
    <SectionedList
      sections={[{ title: "Past orders", items: ordersQuery.data ?? [] }]}
      getKey={(order) => order.id}
      renderRow={(order) => (
        <OrderRow order={order} showsCloset={closetId === undefined} calendar={calendar} />
      )}
      onRefresh={() => Promise.all([ordersQuery.refetch(), refreshClosets()])}
      onEndReached={() => loadNextPage(ordersQuery)}
      ListHeaderComponent={
        <>
          {ordersQuery.data && (
            <Section>
              <OfflineBanner />
              <RefreshFailureNotice query={ordersQuery} />
            </Section>
          )}
          {header}
        </>
      }
      ListFooterComponent={<NextPageFooter query={ordersQuery} />}
      ListEmptyComponent={
        ordersQuery.data ? (
          <EmptyState
            icon="order"
            title="No orders yet"
            message="Count a closet, and Parline works out what to reorder."
          />
        ) : (
          <QueryFallback query={ordersQuery} subject="your orders" />
        )
      }
    />
  );
}
