import { ClosetLoader } from "@/features/common/closet-loader";
import { ItemSettingsScreen } from "@/features/par-levels/item-settings-screen";

export default function ItemSettingsRoute() {
  return <ClosetLoader screen={ItemSettingsScreen} />;
}
