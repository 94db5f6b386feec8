import { ClosetLoader } from "@/features/common/closet-loader";
import { ParLevelsScreen } from "@/features/par-levels/par-levels-screen";

export default function ParLevelsRoute() {
  return <ClosetLoader screen={ParLevelsScreen} />;
}
