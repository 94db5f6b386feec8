import { router } from "expo-router";

import type { Order } from "@/api/generated/model";
import { formatDayOrToday } from "@/features/common/format-date";
import { formatCount, formatMoney } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import { Chip } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

import { describeOrderStatus } from "./order-text";

interface OrderRowProps {
  order: Order;
  showsCloset: boolean;
  calendar: Calendar;
}

export function OrderRow({ order, showsCloset, calendar }: OrderRowProps) {
  const { label, tone, icon } = describeOrderStatus(order);
  const date = formatDayOrToday(order.createdAt, calendar);
  const title = showsCloset ? order.closetName : date;
  const detail = joinDetails(
    showsCloset && date,
    formatCount(order.lines.length, "item"),
    order.total !== null && formatMoney(order.total, order.currency),
  );
  return (
    <ListRow
      trailing={<Chip label={label} tone={tone} icon={icon} />}
      onPress={() => router.navigate(`/orders/${order.id}`)}
    >
      <Text>{title}</Text>
      <Text size="caption" color="textMuted">
        {detail}
      </Text>
    </ListRow>
  );
}
