import { ClosetLoader } from "@/features/common/closet-loader";
import { CountHistoryScreen } from "@/features/history/count-history-screen";

export default function CountHistoryRoute() {
  return <ClosetLoader screen={CountHistoryScreen} />;
}
