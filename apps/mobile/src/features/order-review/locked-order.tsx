import { hasErrorStatus } from "@/api/errors";
import type { OrderInput } from "@/data/orders/order-sender";
import { formatNumber, formatPacks } from "@/features/common/format-number";
import { OfflineBanner } from "@/features/common/offline-banner";
import { RequestErrorNotice } from "@/features/common/request-error-notice";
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

export type LockPhase = "checking" | "sending" | "resultUnknown";

const PHASE_NOTICES: Record<LockPhase, NoticeContent> = {
  checking: { tone: "info", icon: "clock", title: "Checking what's already on order…" },
  sending: { tone: "info", icon: "order", title: "Sending your order…" },
  resultUnknown: {
    tone: "warning",
    icon: "alert",
    title: "We don't know if this order went through",
    message: "It's locked until we find out. Trying again is safe: it can't be ordered twice.",
  },
};

interface LockedOrderProps {
  closetName: string;
  order: OrderInput;
  phase: LockPhase;
  error: Error | null;
  onRetry: () => void;
}

/** An order that has been submitted and whose result has not arrived. */
export function LockedOrder({ closetName, order, phase, error, onRetry }: LockedOrderProps) {
  const isSending = phase !== "resultUnknown";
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
            <Notice {...PHASE_NOTICES[phase]} />
          </Section>
        }
      />
      <BottomBar>
        <OfflineBanner detail="Ordering needs a connection" />
        {error && hasErrorStatus(error, 403) && <RequestErrorNotice error={error} />}
        <OrderTotals lines={order.lines} />
        <Button label={isSending ? "Sending" : "Try again"} isBusy={isSending} onPress={onRetry} />
      </BottomBar>
    </>
  );
}
