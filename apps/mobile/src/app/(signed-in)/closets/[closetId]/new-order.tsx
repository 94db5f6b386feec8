import { ClosetLoader } from "@/features/common/closet-loader";
import { OrderReviewScreen } from "@/features/order-review/order-review-screen";

export default function OrderReviewRoute() {
  return <ClosetLoader screen={OrderReviewScreen} />;
}
