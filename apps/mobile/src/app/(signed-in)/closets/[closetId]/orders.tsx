import { ClosetLoader } from "@/features/common/closet-loader";
import { ClosetOrdersScreen } from "@/features/orders/closet-orders-screen";

export default function ClosetOrdersRoute() {
  return <ClosetLoader screen={ClosetOrdersScreen} />;
}
