import { router } from "expo-router";

import type { ClosetScreenProps } from "@/features/common/closet-loader";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { ScreenHeader } from "@/ui/screen-header";

import { OrderList } from "./order-list";

export function ClosetOrdersScreen({ closet }: ClosetScreenProps) {
  return (
    <Screen>
      <ScreenHeader title="Orders" />
      <OrderList closet={closet} />
      <BottomBar>
        <Button
          label="Create order"
          onPress={() => router.navigate(`/closets/${closet.id}/new-order`)}
        />
      </BottomBar>
    </Screen>
  );
}
