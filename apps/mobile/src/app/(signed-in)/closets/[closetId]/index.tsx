import { ClosetDetailScreen } from "@/features/closets/closet-detail-screen";
import { ClosetLoader } from "@/features/common/closet-loader";

export default function ClosetDetailRoute() {
  return <ClosetLoader screen={ClosetDetailScreen} />;
}
