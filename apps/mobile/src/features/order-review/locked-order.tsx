import type { UnresolvedOrder } from "@/data/orders/unresolved-orders";
import { formatNumber, formatPacks } from "@/features/common/format-number";
import { OfflineBanner } from "@/features/common/offline-banner";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { List } from "@/ui/list";
import { ListRow } from "@/ui/list-row";
import { Notice, type NoticeContent } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { RowValue } from "@/ui/row-value";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { OrderTotals } from "./order-totals";

const SENDING_NOTICE: NoticeContent = { tone: "info", icon: "order", title: "Sending your order…" };
const RESULT_UNKNOWN_NOTICE: NoticeContent = {
  tone: "warning",
  icon: "alert",
  title: "We don't know if this order went through",
  message: "It's locked until we find out. Trying again is safe: it can't be ordered twice.",
};

interface LockedOrderProps {
  closetName: string;
  order: UnresolvedOrder;
  isSending: boolean;
  onRetry: () => void;
}

/** An order that has been sent and whose result has not arrived. */
export function LockedOrder({ closetName, order, isSending, onRetry }: LockedOrderProps) {
  const subtitle = order.purchaseOrderNumber
    ? `PO number ${order.purchaseOrderNumber}`
    : "No PO number";
  return (
    <>
      <List
        data={order.lines}
        keyExtractor={(line) => line.catalogItem.id}
        renderItem={({ item: { catalogItem, quantity } }) => (
          <ListRow
            trailing={
              <RowValue
                value={formatNumber(quantity)}
                caption={formatPacks(quantity, catalogItem.packSize)}
              />
            }
          >
            <Text>{catalogItem.description}</Text>
          </ListRow>
        )}
        ListHeaderComponent={
          <Section>
            <PageTitle title={closetName} subtitle={subtitle} />
            <Notice {...(isSending ? SENDING_NOTICE : RESULT_UNKNOWN_NOTICE)} />
          </Section>
        }
      />
      <BottomBar>
        <OfflineBanner detail="Ordering needs a connection" />
        <OrderTotals lines={order.lines} />
        <Button label={isSending ? "Sending" : "Try again"} isBusy={isSending} onPress={onRetry} />
      </BottomBar>
    </>
  );
}
