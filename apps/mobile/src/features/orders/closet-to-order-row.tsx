import { router } from "expo-router";

import type { Closet } from "@/api/generated/model";
import { useUnresolvedOrder } from "@/data/orders/hooks";
import { formatTimeOrDay } from "@/features/common/format-date";
import { joinDetails } from "@/features/common/join-details";
import type { Calendar } from "@/features/common/use-calendar";
import { Chip } from "@/ui/chip";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";

export function ClosetToOrderRow({ closet, calendar }: { closet: Closet; calendar: Calendar }) {
  const { id, name, lastCountedAt, lastCount } = closet;
  const warning = useUnresolvedOrder(id) && "Order result unknown";
  const countTime = lastCountedAt
    ? `Counted ${formatTimeOrDay(lastCountedAt, calendar)}`
    : "Never counted";
  const detail = joinDetails(countTime, lastCount?.countedByName);

  return (
    <ListRow
      accessibilityLabel={joinDetails(name, detail, warning, "Review order")}
      hasChevron
      onPress={() => router.navigate(`/closets/${id}/new-order`)}
      trailing={
        <Text size="label" font="medium">
          Review
        </Text>
      }
    >
      <Text font="medium">{name}</Text>
      <Text size="caption" color="textMuted">
        {detail}
      </Text>
      {warning && <Chip label={warning} tone="warning" icon="alert" isBelowText />}
    </ListRow>
  );
}
