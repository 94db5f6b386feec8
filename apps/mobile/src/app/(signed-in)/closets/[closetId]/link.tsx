import { LinkItemScreen } from "@/features/catalog/link-item-screen";
import { ClosetLoader } from "@/features/common/closet-loader";

export default function LinkItemRoute() {
  return <ClosetLoader screen={LinkItemScreen} />;
}
