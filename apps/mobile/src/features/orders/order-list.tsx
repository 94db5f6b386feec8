import type { ReactNode } from "react";

import type { Closet } from "@/api/generated/model";
import { useRefreshClosets } from "@/data/closets/hooks";
import { useOrders } from "@/data/orders/hooks";
import { loadNextPage, NextPageFooter } from "@/features/common/next-page-footer";
import { OfflineBanner } from "@/features/common/offline-banner";
import { QueryFallback } from "@/features/common/query-fallback";
import { RefreshFailureNotice } from "@/features/common/refresh-failure-notice";
import { useCalendar } from "@/features/common/use-calendar";
import { useRefetchOnFocus } from "@/features/common/use-refetch-on-focus";
import { EmptyState } from "@/ui/empty-state";
import { PageTitle } from "@/ui/page-title";
import { Section } from "@/ui/section";
import { SectionedList } from "@/ui/sectioned-list";

import { OrderRow } from "./order-row";

interface OrderListProps {
  /** Without it, the list has the orders of the whole account. */
  closet?: Closet;
  /** Shown above the past orders. */
  children?: ReactNode;
}

export function OrderList({ closet, children }: OrderListProps) {
  const calendar = useCalendar();
  const ordersQuery = useOrders(closet?.id);
  const refreshClosets = useRefreshClosets();
  useRefetchOnFocus(ordersQuery.refetch);
  useRefetchOnFocus(refreshClosets);

  return (
    <SectionedList
      sections={[{ title: "Past orders", items: ordersQuery.data ?? [] }]}
      getKey={(order) => order.id}
      renderRow={(order) => <OrderRow order={order} showsCloset={!closet} calendar={calendar} />}
      onRefresh={() => Promise.all([ordersQuery.refetch(), refreshClosets()])}
      onEndReached={() => loadNextPage(ordersQuery)}
      ListHeaderComponent={
        <>
          <Section>
            {closet && <PageTitle title={closet.name} subtitle={closet.locationText} />}
            {ordersQuery.data && <OfflineBanner />}
            {ordersQuery.data && <RefreshFailureNotice query={ordersQuery} />}
          </Section>
          {children}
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
