import { ClosetLoader } from "@/features/common/closet-loader";
import { PastCountScreen } from "@/features/history/past-count-screen";

export default function PastCountRoute() {
  return <ClosetLoader screen={PastCountScreen} />;
}
