import type { Order } from "@/api/generated/model";
import { formatDayAndTime } from "@/features/common/format-date";
import { formatMoney } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { OfflineBanner } from "@/features/common/offline-banner";
import { useCalendar } from "@/features/common/use-calendar";
import { Notice } from "@/ui/notice";
import { PageTitle } from "@/ui/page-title";
import { Section } from "@/ui/section";
import { StatGroup } from "@/ui/stat-group";

import { describeOrderStatus } from "./order-text";

export function OrderSummary({ order }: { order: Order }) {
  const calendar = useCalendar();
  const { label, tone, icon, explanation } = describeOrderStatus(order);
  const stats = [
    {
      label: "Estimated total",
      value: order.total === null ? "Not priced" : formatMoney(order.total, order.currency),
    },
    { label: "Order number", value: order.storefrontOrderRef ?? "None" },
    { label: "PO number", value: order.purchaseOrderNumber ?? "None" },
  ];

  return (
    <Section>
      <PageTitle
        title={order.closetName}
        subtitle={joinDetails(formatDayAndTime(order.createdAt, calendar), order.createdByName)}
      />
      <OfflineBanner />
      <Notice tone={tone} icon={icon} title={label} message={order.statusReason ?? explanation} />
      <StatGroup stats={stats} />
    </Section>
  );
}
