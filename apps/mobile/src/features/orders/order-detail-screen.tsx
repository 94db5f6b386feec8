import { router, useLocalSearchParams } from "expo-router";

import type { Order, OrderLine } from "@/api/generated/model";
import { useOrder } from "@/data/orders/hooks";
import { getUnitName } from "@/domain/unit-of-measure";
import {
  formatCount,
  formatNumber,
  formatPacks,
  formatUnitPrice,
} from "@/features/common/format-number";
import { ItemCaption } from "@/features/common/item-caption";
import { joinDetails } from "@/features/common/join-details";
import { QueryFallback } from "@/features/common/query-fallback";
import { StatusScreen } from "@/features/common/status-screen";
import { useRefetchOnFocus } from "@/features/common/use-refetch-on-focus";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { ListRow } from "@/ui/list-row";
import { RowValue } from "@/ui/row-value";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";
import { SectionedList } from "@/ui/sectioned-list";
import { Text } from "@/ui/text";

import { OrderSummary } from "./order-summary";

function OrderLineRow({ line, currency }: { line: OrderLine; currency: string }) {
  const quantity = formatNumber(line.quantity);
  const packs = formatPacks(line.quantity, line.packSize);
  const details = [
    getUnitName(line.unitOfMeasure),
    line.unitPrice !== null && formatUnitPrice(line.unitPrice, currency),
  ];
  return (
    <ListRow
      accessibilityLabel={joinDetails(line.description, quantity, packs, ...details)}
      trailing={<RowValue value={quantity} caption={packs} />}
    >
      <Text color={line.rejected ? "textMuted" : "text"}>{line.description}</Text>
      <ItemCaption itemNumber={line.catalogItemId} details={details} />
    </ListRow>
  );
}

function reviewAgain({ id, closetId }: Order) {
  router.replace({
    pathname: "/closets/[closetId]/new-order",
    params: { closetId, failedOrderId: id },
  });
}

export function OrderDetailScreen() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  useRefetchOnFocus(orderQuery.refetch);

  if (!order) {
    return (
      <StatusScreen title="Order">
        <QueryFallback query={orderQuery} subject="this order" />
      </StatusScreen>
    );
  }

  const rejectedLines = order.lines.filter((line) => line.rejected);
  const otherLines = order.lines.filter((line) => !line.rejected);
  return (
    <Screen>
      <ScreenHeader title="Order" />
      <SectionedList
        sections={[
          { title: `${formatCount(rejectedLines.length, "item")} rejected`, items: rejectedLines },
          { title: formatCount(otherLines.length, "item"), items: otherLines },
        ]}
        getKey={(line) => line.catalogItemId}
        renderRow={(line) => <OrderLineRow line={line} currency={order.currency} />}
        onRefresh={() => orderQuery.refetch()}
        ListHeaderComponent={<OrderSummary order={order} query={orderQuery} />}
      />
      {order.status === "failed" && (
        <BottomBar>
          <Button label="Review and submit again" onPress={() => reviewAgain(order)} />
        </BottomBar>
      )}
    </Screen>
  );
}
