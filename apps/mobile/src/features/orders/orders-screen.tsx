import { useClosetsToOrder } from "@/data/orders/use-closets-to-order";
import { useCalendar } from "@/features/common/use-calendar";
import { Screen } from "@/ui/screen";
import { SectionHeader } from "@/ui/section-header";
import { TabTitle } from "@/ui/tab-title";

import { ClosetToOrderRow } from "./closet-to-order-row";
import { OrderList } from "./order-list";

function ClosetsToOrder() {
  const calendar = useCalendar();
  const closets = useClosetsToOrder();
  if (closets.length === 0) return null;

  return (
    <>
      <SectionHeader title={`Needs ordering · ${closets.length}`} />
      {closets.map((closet) => (
        <ClosetToOrderRow key={closet.id} closet={closet} calendar={calendar} />
      ))}
    </>
  );
}

export function OrdersScreen() {
  return (
    <Screen>
      <TabTitle title="Orders" />
      <OrderList>
        <ClosetsToOrder />
      </OrderList>
    </Screen>
  );
}
