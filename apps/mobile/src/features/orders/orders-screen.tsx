import { router } from "expo-router";

import { useClosetsToOrder } from "@/data/orders/use-closets-to-order";
import { formatTimeOrDay } from "@/features/common/format-date";
import { joinDetails } from "@/features/common/join-details";
import { useCalendar } from "@/features/common/use-calendar";
import { ListRow } from "@/ui/list-row";
import { Screen } from "@/ui/screen";
import { SectionHeader } from "@/ui/section-header";
import { TabTitle } from "@/ui/tab-title";
import { Text } from "@/ui/text";

import { OrderList } from "./order-list";

function ClosetsToOrder() {
  const calendar = useCalendar();
  const closets = useClosetsToOrder();
  if (closets.length === 0) return null;

  return (
    <>
      <SectionHeader title={`Needs ordering · ${closets.length}`} />
      {closets.map(({ id, name, lastCountedAt, lastCount }) => (
        <ListRow
          key={id}
          accessibilityLabel={`Review order for ${name}`}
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
            {joinDetails(
              lastCountedAt && `Counted ${formatTimeOrDay(lastCountedAt, calendar)}`,
              lastCount?.countedByName,
            )}
          </Text>
        </ListRow>
      ))}
    </>
  );
}

export function OrdersScreen() {
  return (
    <Screen>
      <TabTitle title="Orders" />
      <OrderList header={<ClosetsToOrder />} />
    </Screen>
  );
}
