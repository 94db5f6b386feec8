import { StyleSheet } from "react-native";

import type { Order } from "@/api/generated/model";
import { formatDayAndTime } from "@/features/common/format-date";
import { formatMoney } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { OfflineBanner } from "@/features/common/offline-banner";
import type { RetryableQuery } from "@/features/common/query-fallback";
import { RefreshFailureNotice } from "@/features/common/refresh-failure-notice";
import { useCalendar } from "@/features/common/use-calendar";
import { ListRow } from "@/ui/list-row";
import { Notice } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { describeOrderStatus } from "./order-text";

function DetailRow({ label, value }: { label: string; value: string | null }) {
  if (value === null) return null;
  return (
    <ListRow
      accessibilityLabel={`${label}: ${value}`}
      trailing={
        <Text font="medium" selectable style={styles.value}>
          {value}
        </Text>
      }
    >
      <Text size="label" color="textMuted">
        {label}
      </Text>
    </ListRow>
  );
}

export function OrderSummary({ order, query }: { order: Order; query: RetryableQuery }) {
  const calendar = useCalendar();
  const { label, tone, icon, explanation } = describeOrderStatus(order);
  const placement = joinDetails(formatDayAndTime(order.createdAt, calendar), order.createdByName);

  return (
    <>
      <Section>
        <PageTitle title={order.closetName} subtitle={placement} />
        <OfflineBanner />
        <RefreshFailureNotice query={query} />
        <Notice tone={tone} icon={icon} title={label} message={order.statusReason ?? explanation} />
      </Section>
      <DetailRow
        label="Estimated total"
        value={order.total && formatMoney(order.total, order.currency)}
      />
      <DetailRow label="Order number" value={order.storefrontOrderRef} />
      <DetailRow label="PO number" value={order.purchaseOrderNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "70%" },
});
